package item

import (
	"cmp"
	"fmt"
	"reflect"
	"slices"
	"time"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/localday"
	"tercet/server/internal/optional"
	"tercet/server/internal/recurrence"
	"tercet/server/internal/validation"
)

func (i *Item) canRepeat() bool {
	return i.Type == api.ItemTypeTask && i.DueAt != nil
}

// setRecurrence validates requested and stores it, in defaultTimeZone unless it names a zone.
func (i *Item) setRecurrence(requested *api.Recurrence, defaultTimeZone string) error {
	if requested == nil {
		i.Recurrence = nil
		return nil
	}
	if !i.canRepeat() {
		return apperror.InvalidField("recurrence", "no_due_date", "only a task with dueAt can have recurrence")
	}
	rule := recurrence.Rule{
		Frequency: requested.Frequency,
		Interval:  requested.Interval,
		TimeZone:  cmp.Or(optional.Get(requested.TimeZone), defaultTimeZone),
		Anchor:    *i.DueAt,
	}
	if rule.Frequency == api.RecurrenceFrequencyWeekly {
		rule.Weekdays = slices.Compact(slices.Sorted(slices.Values(optional.Get(requested.Weekdays))))
	}
	if rule.Frequency == api.RecurrenceFrequencyMonthly {
		rule.LastDayOfMonth = optional.Get(requested.LastDayOfMonth)
	}
	if !rule.IsValid() {
		return apperror.InvalidField("recurrence", "invalid", "recurrence has an invalid frequency, interval or weekday")
	}
	if err := validation.RequireTimeZone("recurrence.timeZone", rule.TimeZone); err != nil {
		return err
	}

	// An unchanged rule keeps its anchor, which a clamped due date would replace.
	if !reflect.DeepEqual(toAPIRecurrence(i.Recurrence), toAPIRecurrence(&rule)) {
		i.Recurrence = &rule
	}
	return nil
}

// continueSeries gives a new rule the state of an exported one. Either time may be nil.
func (i *Item) continueSeries(anchor, postponedFrom *time.Time) (err error) {
	if i.Recurrence == nil {
		return nil
	}
	if anchor, err = normalizeTime("seriesAnchor", anchor, i.AllDay); err != nil {
		return err
	}
	optional.Assign(&i.Recurrence.Anchor, anchor)
	i.Recurrence.PostponedFrom, err = normalizeTime("postponedFrom", postponedFrom, i.AllDay)
	return err
}

// applyRecurrence updates the rule after the type and the schedule have changed.
func (i *Item) applyRecurrence(write *access.Write, request api.UpdateItemRequest, previous Schedule) error {
	previousRule := i.Recurrence
	if request.Recurrence.IsSpecified() {
		timeZone, err := loadActorTimeZone(write)
		if err != nil {
			return err
		}
		if err := i.setRecurrence(optional.FromNullable(request.Recurrence), timeZone); err != nil {
			return err
		}
	}
	if !i.canRepeat() {
		i.Recurrence = nil
	}
	// A new rule is already anchored at the new due date.
	if i.Recurrence == nil || i.Recurrence != previousRule || i.Equal(previous) {
		return nil
	}
	return i.rescheduleSeries(write, previous)
}

// rescheduleSeries anchors the series at the task's new due date, unless that postpones an overdue
// occurrence to today or undoes such a postponement. The dates decide, since "Move to today" reaches
// the server both as one request and as ordinary updates from the app's offline queue.
func (i *Item) rescheduleSeries(write *access.Write, previous Schedule) error {
	timeZone, err := loadActorTimeZone(write)
	if err != nil {
		return err
	}
	location := access.GetLocation(timeZone)
	today, _ := localday.SplitInstant(write.Now, location)
	rule := *i.Recurrence
	seriesDueAt := rule.GetSeriesDueAt(*previous.DueAt)
	seriesDate, dueDate := getDate(seriesDueAt, previous.AllDay, location), getDate(*i.DueAt, i.AllDay, location)

	switch {
	case i.AllDay == previous.AllDay && i.DueAt.Equal(seriesDueAt):
		rule.PostponedFrom = nil
	// A queued update can arrive after the day that it named as today.
	case i.AllDay == previous.AllDay && dueDate.After(seriesDate) && !dueDate.After(today):
		rule.PostponedFrom = &seriesDueAt
	default:
		rule.Anchor, rule.PostponedFrom = *i.DueAt, nil
	}
	i.Recurrence = &rule
	return nil
}

func loadActorTimeZone(write *access.Write) (string, error) {
	var timeZone string
	err := write.Tx.Raw("SELECT time_zone FROM users WHERE id = ?", write.Member.UserID).Scan(&timeZone).Error
	if err != nil {
		return "", fmt.Errorf("load time zone of user %s: %w", write.Member.UserID, err)
	}
	return timeZone, nil
}

func toAPIRecurrence(rule *recurrence.Rule) *api.Recurrence {
	if rule == nil {
		return nil
	}
	converted := api.Recurrence{
		Frequency: rule.Frequency,
		Interval:  rule.Interval,
		Weekdays:  optional.OmitEmpty(rule.Weekdays),
		TimeZone:  new(rule.TimeZone),
	}
	if rule.LastDayOfMonth {
		converted.LastDayOfMonth = new(true)
	}
	return &converted
}
