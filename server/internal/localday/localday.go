// Package localday converts between instants and the calendar days of a time zone.
//
// A date is a time.Time at 00:00 UTC, which is also how all-day values are stored.
package localday

import "time"

// Range is a span of whole days in one time zone.
type Range struct {
	// FirstDate and LastDate are inclusive, and bound all-day values.
	FirstDate, LastDate time.Time
	// Start is inclusive and End is exclusive. They bound timed values.
	Start, End time.Time
}

// NewRange returns the days from firstDate through lastDate in location.
func NewRange(firstDate, lastDate time.Time, location *time.Location) Range {
	return Range{
		FirstDate: firstDate,
		LastDate:  lastDate,
		Start:     ToInstant(firstDate, 0, location),
		End:       ToInstant(lastDate.AddDate(0, 0, 1), 0, location),
	}
}

// NewDay returns the day that contains instant in location.
func NewDay(instant time.Time, location *time.Location) Range {
	date, _ := SplitInstant(instant, location)
	return NewRange(date, date, location)
}

// SplitInstant returns the date and the wall-clock time of instant in location.
func SplitInstant(instant time.Time, location *time.Location) (date time.Time, timeOfDay time.Duration) {
	wallClock := ToWallClock(instant, location)
	date = wallClock.Truncate(24 * time.Hour)
	return date, wallClock.Sub(date)
}

// ToWallClock returns the UTC time whose fields equal those of instant in location.
func ToWallClock(instant time.Time, location *time.Location) time.Time {
	_, offsetSeconds := instant.In(location).Zone()
	return instant.UTC().Add(time.Duration(offsetSeconds) * time.Second)
}

// ToInstant returns the instant at which clocks in location show timeOfDay on date. As in RFC 5545,
// a repeated time is its first occurrence, and a skipped time moves forward by the length of the
// gap. time.Date leaves both cases unspecified.
func ToInstant(date time.Time, timeOfDay time.Duration, location *time.Location) time.Time {
	wallClock := date.UTC().Add(timeOfDay)
	applyOffsetAt := func(instant time.Time) time.Time {
		return wallClock.Add(instant.Sub(ToWallClock(instant, location)))
	}
	beforeTransition := applyOffsetAt(wallClock.AddDate(0, 0, -1))
	afterTransition := applyOffsetAt(wallClock.AddDate(0, 0, 1))
	if !ToWallClock(beforeTransition, location).Equal(wallClock) &&
		ToWallClock(afterTransition, location).Equal(wallClock) {
		return afterTransition
	}
	return beforeTransition
}
