package importfile

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"tercet/server/internal/api"
)

var (
	clockPattern = regexp.MustCompile(`(?i)(?:^|,? (?:at )?|t)(\d{1,2}(?::\d\d){1,2}(?:\.\d+)?(?: ?[ap]m)?|\d{1,2} ?[ap]m) ?(z|utc|gmt|[+-]\d\d:?\d\d)?$`)
	// timeRange matches "9:00-10:00", whose end clockPattern would take for a UTC offset.
	timeRange             = regexp.MustCompile(`(?:^| )\d{1,2}:\d\d ?-\d\d:\d\d$`)
	weekdayPrefix         = regexp.MustCompile(`(?i)^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? `)
	ordinalSuffix         = regexp.MustCompile(`(?i)(\d)(st|nd|rd|th)( of)?\b`)
	septemberAbbreviation = regexp.MustCompile(`(?i)\bsept\b`)
	dateSeparators        = regexp.MustCompile(`[\s,./-]+`)
	serialDate            = regexp.MustCompile(`^[3-6]\d{4}(\.\d+)?$`)
	serialDateEpoch       = time.Date(1899, time.December, 30, 0, 0, 0, 0, time.UTC)

	clockLayouts = []string{"15:04", "15:04:05", "3:04PM", "3:04:05PM", "3PM"}
	// The date layouts apply after every separator is replaced by a space.
	unambiguousLayouts = []string{
		"2006 1 2", "20060102", "2 Jan 2006", "2 January 2006", "Jan 2 2006", "January 2 2006",
		"2 Jan 06", "2006 Jan 2", "2 Jan", "2 January", "Jan 2", "January 2",
	}
	dayFirstLayouts   = []string{"2 1 2006", "2 1 06"}
	monthFirstLayouts = []string{"1 2 2006", "1 2 06"}
	relativeDays      = map[string]int{"yesterday": -1, "today": 0, "tomorrow": 1}
)

// dateValue is an instant, or a calendar date carried as 00:00 UTC.
type dateValue struct {
	time     time.Time
	isAllDay bool
}

// getInstant returns the instant of v, placing a calendar date at minuteOfDay in location.
func (v dateValue) getInstant(minuteOfDay int, location *time.Location) *time.Time {
	if !v.isAllDay {
		return &v.time
	}
	return new(time.Date(v.time.Year(), v.time.Month(), v.time.Day(), 0, minuteOfDay, 0, 0, location))
}

// dateParser reads the dates of one file, and records what they show about day and month order.
type dateParser struct {
	now       time.Time
	order     api.DateOrder
	locations map[string]*time.Location

	hasDayFirstDate   bool
	hasMonthFirstDate bool
	ambiguousDate     string
}

func newDateParser(now time.Time, order api.DateOrder) *dateParser {
	return &dateParser{now: now, order: order, locations: map[string]*time.Location{}}
}

// inferOrder returns the order that the dates read so far prove, if they prove exactly one.
func (p *dateParser) inferOrder() (order api.DateOrder, isKnown bool) {
	if p.hasMonthFirstDate {
		return api.DateOrderMonthFirst, !p.hasDayFirstDate
	}
	return api.DateOrderDayFirst, p.hasDayFirstDate
}

// parseDate reads a date with an optional time of day, which is in location unless it has an offset.
func (p *dateParser) parseDate(text string, location *time.Location) (dateValue, bool) {
	text = collapseSpaces(text)
	if serialDate.MatchString(text) {
		text = convertSerialDate(text)
	}
	dayText, clock, offset := splitClock(text)
	day, isValid := p.parseDay(dayText)
	if !isValid {
		return dateValue{}, false
	}
	return combineDayAndClock(day, clock, offset, location)
}

// splitClock separates a trailing time of day and its UTC offset from text.
func splitClock(text string) (rest, clock, offset string) {
	match := clockPattern.FindStringSubmatch(text)
	if match == nil || timeRange.MatchString(text) {
		return text, "", ""
	}
	return strings.TrimSuffix(text, match[0]), match[1], match[2]
}

// isClock reports whether text is only a valid time of day.
func isClock(text string) bool {
	rest, clock, _ := splitClock(" " + collapseSpaces(text))
	_, isValid := parseClock(clock)
	return rest == "" && isValid
}

func parseClock(clock string) (time.Time, bool) {
	return parseLayouts(strings.ToUpper(strings.ReplaceAll(clock, " ", "")), clockLayouts)
}

func combineDayAndClock(day time.Time, clock, offset string, location *time.Location) (dateValue, bool) {
	if clock == "" {
		return dateValue{time: day, isAllDay: true}, true
	}
	timeOfDay, isValid := parseClock(clock)
	if offset != "" {
		location = time.UTC
		if zoned, hasOffset := parseLayouts(offset, []string{"-07:00", "-0700"}); hasOffset {
			_, offsetSeconds := zoned.Zone()
			location = time.FixedZone("", offsetSeconds)
		}
	}
	hour, minute, second := timeOfDay.Clock()
	return dateValue{time: time.Date(day.Year(), day.Month(), day.Day(), hour, minute, second, 0, location)}, isValid
}

func (p *dateParser) parseDay(text string) (time.Time, bool) {
	if dayOffset, isRelative := relativeDays[strings.ToLower(text)]; isRelative {
		return getCalendarDate(p.now).AddDate(0, 0, dayOffset), true
	}
	normalized := ordinalSuffix.ReplaceAllString(weekdayPrefix.ReplaceAllString(text, ""), "$1")
	normalized = septemberAbbreviation.ReplaceAllString(normalized, "Sep")
	normalized = strings.TrimSpace(dateSeparators.ReplaceAllString(normalized, " "))
	if day, isValid := parseLayouts(normalized, unambiguousLayouts); isValid {
		if day.Year() != 0 {
			return day, true
		}
		// 29 February rolls over in a common year.
		dayInCurrentYear := day.AddDate(p.now.Year(), 0, 0)
		return dayInCurrentYear, dayInCurrentYear.Day() == day.Day()
	}

	dayFirst, isDayFirst := parseLayouts(normalized, dayFirstLayouts)
	monthFirst, isMonthFirst := parseLayouts(normalized, monthFirstLayouts)
	switch {
	case !isMonthFirst:
		p.hasDayFirstDate = p.hasDayFirstDate || isDayFirst
		return dayFirst, isDayFirst
	case !isDayFirst:
		p.hasMonthFirstDate = true
		return monthFirst, true
	case p.ambiguousDate == "" && !dayFirst.Equal(monthFirst):
		p.ambiguousDate = text
	}
	if p.order == api.DateOrderMonthFirst {
		return monthFirst, true
	}
	return dayFirst, true
}

func parseLayouts(text string, layouts []string) (time.Time, bool) {
	for _, layout := range layouts {
		if parsed, err := time.Parse(layout, text); err == nil {
			return parsed, true
		}
	}
	return time.Time{}, false
}

// convertSerialDate spells out a spreadsheet's day count, whose fraction is the time of day.
func convertSerialDate(text string) string {
	dayCount, _ := strconv.ParseFloat(text, 64) // serialDate admits only decimal numbers.
	date := serialDateEpoch.Add(time.Duration(dayCount * float64(24*time.Hour))).Round(time.Minute)
	if date.Equal(getCalendarDate(date)) {
		return date.Format(time.DateOnly)
	}
	return date.Format(time.DateTime)
}

// getCalendarDate returns the date of instant in its own location, as 00:00 UTC.
func getCalendarDate(instant time.Time) time.Time {
	return time.Date(instant.Year(), instant.Month(), instant.Day(), 0, 0, 0, 0, time.UTC)
}

// readDate parses a cell of draft. It returns nil for an empty cell, and for an unreadable one,
// which it keeps in the body.
func (p *dateParser) readDate(draft *Draft, label, text string, location *time.Location) *dateValue {
	if text == "" {
		return nil
	}
	date, isValid := p.parseDate(text, location)
	if !isValid {
		draft.AppendToBody(api.ImportProblemCodeUnreadableDate, label, text)
		return nil
	}
	return &date
}

func (d *Draft) setDueDate(date *dateValue) {
	if date != nil {
		d.DueAt, d.AllDay = &date.time, date.isAllDay
	}
}
