// Package recurrence computes the occurrences of a repeating task.
package recurrence

import (
	"fmt"
	"slices"
	"time"

	"github.com/teambition/rrule-go"

	"tercet/server/internal/api"
	"tercet/server/internal/localday"
)

// MaxInterval is the limit of Rule.Interval.
const MaxInterval = 365

const shortestMonthLength = 28

var frequencies = map[api.RecurrenceFrequency]rrule.Frequency{
	api.RecurrenceFrequencyDaily:   rrule.DAILY,
	api.RecurrenceFrequencyWeekly:  rrule.WEEKLY,
	api.RecurrenceFrequencyMonthly: rrule.MONTHLY,
	api.RecurrenceFrequencyYearly:  rrule.YEARLY,
}

var isoWeekdays = []rrule.Weekday{rrule.MO, rrule.TU, rrule.WE, rrule.TH, rrule.FR, rrule.SA, rrule.SU}

// Rule is the stored recurrence of a task.
type Rule struct {
	Frequency      api.RecurrenceFrequency `json:"frequency"`
	Interval       int                     `json:"interval"`
	Weekdays       []int                   `json:"weekdays,omitempty"`
	LastDayOfMonth bool                    `json:"lastDayOfMonth,omitempty"`
	TimeZone       string                  `json:"timeZone"`
	// Anchor is the last due date that a user chose for the series. Occurrences take their day of the
	// month and their local time from it, so a short month or a DST gap does not shift later ones.
	Anchor time.Time `json:"anchor"`
	// PostponedFrom is the due date that the series gave this occurrence. It is set only while the
	// occurrence has been postponed without the series.
	PostponedFrom *time.Time `json:"postponedFrom,omitempty"`
}

// GetSeriesDueAt returns the due date that the series gave the occurrence that is now due at dueAt.
func (r Rule) GetSeriesDueAt(dueAt time.Time) time.Time {
	if r.PostponedFrom != nil {
		return *r.PostponedFrom
	}
	return dueAt
}

// IsValid reports whether the frequency, the interval and the weekdays are in range.
func (r Rule) IsValid() bool {
	_, isKnownFrequency := frequencies[r.Frequency]
	return isKnownFrequency && r.Interval >= 1 && r.Interval <= MaxInterval &&
		!slices.ContainsFunc(r.Weekdays, func(weekday int) bool { return weekday < 1 || weekday > len(isoWeekdays) })
}

// FindNext returns the first occurrence after dueAt that is not on a day before now. It returns
// false when the series ends, which happens only at the year 9999.
func (r Rule) FindNext(dueAt time.Time, allDay bool, now time.Time) (time.Time, bool, error) {
	location, err := time.LoadLocation(r.TimeZone)
	if err != nil {
		return time.Time{}, false, fmt.Errorf("load time zone %q: %w", r.TimeZone, err)
	}
	today, _ := localday.SplitInstant(now, location)
	if allDay {
		location = time.UTC
	}
	anchorDate, timeOfDay := localday.SplitInstant(r.Anchor, location)
	dueDate, _ := localday.SplitInstant(dueAt, location)
	seriesDate, _ := localday.SplitInstant(r.GetSeriesDueAt(dueAt), location)

	dates, err := rrule.NewRRule(r.buildOption(anchorDate, seriesDate))
	if err != nil {
		return time.Time{}, false, fmt.Errorf("build %s recurrence: %w", r.Frequency, err)
	}
	earliestDate := slices.MaxFunc([]time.Time{dueDate.AddDate(0, 0, 1), today}, time.Time.Compare)
	nextDate := dates.After(earliestDate, true)
	return localday.ToInstant(nextDate, timeOfDay, location), !nextDate.IsZero(), nil
}

func (r Rule) buildOption(anchorDate, startDate time.Time) rrule.ROption {
	option := rrule.ROption{Freq: frequencies[r.Frequency], Interval: r.Interval, Dtstart: startDate}
	switch r.Frequency {
	case api.RecurrenceFrequencyDaily:
	case api.RecurrenceFrequencyWeekly:
		for _, weekday := range r.Weekdays {
			option.Byweekday = append(option.Byweekday, isoWeekdays[weekday-1])
		}
	case api.RecurrenceFrequencyMonthly:
		if r.LastDayOfMonth {
			option.Bymonthday = []int{-1}
		} else {
			clampToMonthDay(&option, anchorDate.Day())
		}
	case api.RecurrenceFrequencyYearly:
		option.Bymonth = []int{int(anchorDate.Month())}
		clampToMonthDay(&option, anchorDate.Day())
	}
	return option
}

// clampToMonthDay selects monthDay, or the last day of a shorter month, which a plain BYMONTHDAY
// would skip.
func clampToMonthDay(option *rrule.ROption, monthDay int) {
	for day := min(monthDay, shortestMonthLength); day <= monthDay; day++ {
		option.Bymonthday = append(option.Bymonthday, day)
	}
	option.Bysetpos = []int{-1}
}
