package importfile

import (
	"slices"
	"strings"
	"time"

	"tercet/server/internal/api"
)

// trimZeroClocks removes the "00:00:00" that pandas and Excel append to a date, from each date cell
// whose time of day has its own column. In any other cell it means midnight.
func (r *spreadsheetRow) trimZeroClocks(columnIndexes [fieldCount]int) {
	hasColumn := func(clock field) bool { return columnIndexes[clock] >= 0 }
	if hasColumn(fieldDueTime) || hasColumn(fieldStartTime) || isClock(r[fieldStart]) {
		r[fieldDue] = trimZeroClock(r[fieldDue])
	}
	if hasColumn(fieldStartTime) {
		r[fieldStart] = trimZeroClock(r[fieldStart])
	}
	if hasColumn(fieldEndTime) {
		r[fieldEnd] = trimZeroClock(r[fieldEnd])
	}
}

func trimZeroClock(cell string) string {
	day, clock, _ := splitClock(collapseSpaces(cell))
	if timeOfDay, isValid := parseClock(clock); isValid && day != "" && timeOfDay.Equal(getCalendarDate(timeOfDay)) {
		return day
	}
	return cell
}

func (d *Draft) setSpreadsheetDates(row spreadsheetRow, dates *dateParser) {
	row[fieldDue], row[fieldDueTime] = d.normalizeDateCells(row[fieldDue], row[fieldDueTime], "Time", dates)
	row[fieldStart], row[fieldStartTime] = d.normalizeDateCells(row[fieldStart], row[fieldStartTime], "Start time", dates)
	row[fieldEnd], row[fieldEndTime] = d.normalizeDateCells(row[fieldEnd], row[fieldEndTime], "End time", dates)
	// "Date, Start time, End time" describes an event on one day.
	if row[fieldStart] == "" && row[fieldStartTime] != "" {
		row[fieldStart], row[fieldDue] = row[fieldDue], ""
	}
	isEndDayImplied := row[fieldEnd] == "" && row[fieldEndTime] != ""
	if isEndDayImplied {
		row[fieldEnd], _, _ = splitClock(collapseSpaces(row[fieldStart]))
	}
	location := dates.now.Location()
	readDate := func(label string, day, clock field) *dateValue {
		return dates.readDate(d, label, strings.TrimSpace(row[day]+" "+row[clock]), location)
	}
	due := readDate("Due", fieldDue, fieldDueTime)
	start := readDate("Start", fieldStart, fieldStartTime)
	end := readDate("End", fieldEnd, fieldEndTime)
	if isEndDayImplied && start != nil && end != nil && isOvernight(start.time, end.time) {
		end.time = end.time.AddDate(0, 0, 1)
	}

	d.AllDay = !slices.ContainsFunc([]*dateValue{due, start, end}, func(date *dateValue) bool {
		return date != nil && !date.isAllDay
	})
	const lastMinute = 24*60 - 1
	d.DueAt = d.alignDate(due, lastMinute, location)
	d.StartAt = d.alignDate(start, 0, location)
	d.EndAt = d.alignDate(end, lastMinute, location)
}

// isOvernight reports whether start and end, read on the same day, are times such as 22:00 and 01:00.
// It excludes 9:00 and 5:00, which can be a working day written without "am" and "pm".
func isOvernight(start, end time.Time) bool {
	const noonHour = 12
	return start.Hour() > noonHour && end.Hour() < noonHour
}

// normalizeDateCells moves a time of day from dayCell to clockCell. It moves an unreadable clockCell,
// such as "TBD", to the body, so that the day is still read.
func (d *Draft) normalizeDateCells(dayCell, clockCell, clockLabel string, dates *dateParser) (day, clock string) {
	if clockCell == "" && isClock(dayCell) {
		return "", dayCell
	}
	if clockCell == "" || isClock(clockCell) {
		return dayCell, clockCell
	}
	// A column such as "Start time" can hold the day too.
	if _, isDate := dates.parseDate(clockCell, dates.now.Location()); isDate && dayCell == "" {
		return clockCell, ""
	}
	d.AppendToBody(api.ImportProblemCodeUnreadableDate, clockLabel, clockCell)
	return dayCell, ""
}

// alignDate returns the time of date. In a timed draft, a date without a time gets minuteOfDay.
func (d *Draft) alignDate(date *dateValue, minuteOfDay int, location *time.Location) *time.Time {
	if date == nil {
		return nil
	}
	if d.AllDay {
		return &date.time
	}
	return date.getInstant(minuteOfDay, location)
}
