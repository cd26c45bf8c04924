package item

import (
	"cmp"
	"fmt"
	"time"

	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/localday"
	"tercet/server/internal/optional"
)

// timePrecision is that of a JavaScript Date, so that the app orders items as the server does.
const timePrecision = time.Millisecond

// The years of an item's dates. Both leave room for a zone offset within RFC 3339's four digits.
const (
	minYear = 1000
	maxYear = 9998
)

// Schedule holds an item's dates. StartAt and EndAt are set for events, and only for them.
type Schedule struct {
	DueAt   *time.Time
	StartAt *time.Time
	EndAt   *time.Time
	// AllDay marks the values as calendar dates at 00:00 UTC, with an inclusive end.
	AllDay bool
}

// Date returns the start of an event or the due date of another item, or nil.
func (s Schedule) Date() *time.Time {
	return cmp.Or(s.StartAt, s.DueAt)
}

// Equal reports whether both schedules hold the same values.
func (s Schedule) Equal(other Schedule) bool {
	return isSameTime(s.DueAt, other.DueAt) && s.hasSameSpan(other)
}

func (s Schedule) hasSameSpan(other Schedule) bool {
	return isSameTime(s.StartAt, other.StartAt) && isSameTime(s.EndAt, other.EndAt) &&
		s.AllDay == other.AllDay
}

// getDate returns the calendar date of a schedule's value. Only a timed value depends on location.
func getDate(value time.Time, allDay bool, location *time.Location) time.Time {
	if allDay {
		return value
	}
	date, _ := localday.SplitInstant(value, location)
	return date
}

func isSameTime(first, second *time.Time) bool {
	if first == nil || second == nil {
		return first == second
	}
	return first.Equal(*second)
}

// convertTo moves the date into the fields that itemType uses.
func (s Schedule) convertTo(itemType api.ItemType) Schedule {
	isEvent := s.StartAt != nil
	switch {
	case itemType == api.ItemTypeEvent && !isEvent:
		return Schedule{StartAt: s.DueAt, AllDay: s.AllDay}
	case itemType != api.ItemTypeEvent && isEvent:
		return Schedule{DueAt: cmp.Or(s.DueAt, s.StartAt), AllDay: s.AllDay}
	default:
		return s
	}
}

// applyUpdate returns the schedule with the requested dates, valid for itemType.
func (s Schedule) applyUpdate(itemType api.ItemType, request api.UpdateItemRequest) (Schedule, error) {
	updated := s.convertTo(itemType)
	optional.AssignNullable(&updated.DueAt, request.DueAt)
	optional.AssignNullable(&updated.StartAt, request.StartAt)
	optional.AssignNullable(&updated.EndAt, request.EndAt)
	optional.Assign(&updated.AllDay, request.AllDay)
	return updated.normalize(itemType)
}

// normalize validates the schedule for itemType, and returns it in its stored form.
func (s Schedule) normalize(itemType api.ItemType) (Schedule, error) {
	switch isEvent := itemType == api.ItemTypeEvent; {
	case isEvent && s.StartAt == nil:
		return s, apperror.InvalidField("startAt", "required", "an event requires startAt")
	case !isEvent && s.StartAt != nil:
		return s, apperror.InvalidField("startAt", "not_allowed", "only an event has startAt")
	case !isEvent && s.EndAt != nil:
		return s, apperror.InvalidField("endAt", "not_allowed", "only an event has endAt")
	}

	normalized := Schedule{AllDay: s.AllDay && s.Date() != nil}
	var err error
	if normalized.DueAt, err = normalizeTime("dueAt", s.DueAt, s.AllDay); err != nil {
		return s, err
	}
	if normalized.StartAt, err = normalizeTime("startAt", s.StartAt, s.AllDay); err != nil {
		return s, err
	}
	if normalized.EndAt, err = normalizeTime("endAt", cmp.Or(s.EndAt, s.StartAt), s.AllDay); err != nil {
		return s, err
	}
	if normalized.StartAt != nil && normalized.EndAt.Before(*normalized.StartAt) {
		return s, apperror.InvalidField("endAt", "before_start", "endAt must not precede startAt")
	}
	return normalized, nil
}

// ValidateYear refuses a time that could not be returned as RFC 3339 in every zone.
func ValidateYear(field string, value time.Time) error {
	if year := value.UTC().Year(); year < minYear || year > maxYear {
		return apperror.InvalidField(field, "out_of_range",
			fmt.Sprintf("%s must lie in the years %d to %d", field, minYear, maxYear))
	}
	return nil
}

func normalizeTime(field string, value *time.Time, allDay bool) (*time.Time, error) {
	if value == nil {
		return value, nil
	}
	if err := ValidateYear(field, *value); err != nil {
		return nil, err
	}
	if allDay && !value.Truncate(24*time.Hour).Equal(*value) {
		return nil, apperror.InvalidField(field, "not_midnight", field+" must be 00:00 UTC when allDay is true")
	}
	return new(value.UTC().Truncate(timePrecision)), nil
}
