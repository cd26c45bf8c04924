package calendarsync

import (
	"cmp"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"strings"
	"time"

	"github.com/oapi-codegen/nullable"

	"tercet/server/internal/api"
	"tercet/server/internal/integration/calendar"
	"tercet/server/internal/item"
	"tercet/server/internal/validation"
)

const untitledEventTitle = "(No title)"

// The fields that sync, and merge, independently. They index digest and fieldSet.
const (
	titleField = iota
	bodyField
	scheduleField
	fieldCount
)

// digest holds a hash of each field, ignoring the differences that providers introduce.
type digest [fieldCount]string

type fieldSet [fieldCount]bool

var allFields = fieldSet{true, true, true}

func (s fieldSet) isEmpty() bool {
	return s == fieldSet{}
}

func (d *digest) copyFields(source digest, selected fieldSet) {
	for field := range fieldCount {
		if selected[field] {
			d[field] = source[field]
		}
	}
}

func computeDigest(fields calendar.Fields) digest {
	schedule := fields.Schedule
	return digest{
		titleField:    hashText(normalizeText(fields.Title)),
		bodyField:     hashText(normalizeText(fields.Body)),
		scheduleField: hashText(fmt.Sprintf("%d %d %t", schedule.Start.Unix(), schedule.End.Unix(), schedule.AllDay)),
	}
}

func hashText(text string) string {
	sum := sha256.Sum256([]byte(text))
	return base64.RawURLEncoding.EncodeToString(sum[:16])
}

func normalizeText(text string) string {
	return strings.TrimSpace(strings.NewReplacer("\r\n", "\n", "\x00", "").Replace(text))
}

// normalizeEvent makes a provider's event safe to store.
func normalizeEvent(event calendar.Event) calendar.Event {
	event.Title, event.Body = normalizeText(event.Title), normalizeText(event.Body)
	if event.MeetingKey != "" {
		event.MeetingKey = hashText(event.MeetingKey)
	}
	return event
}

// enforceItemLimits returns a provider's fields as an item can hold them.
func enforceItemLimits(fields calendar.Fields) calendar.Fields {
	fields.Title = cmp.Or(validation.TruncateText(fields.Title, item.MaxTitleLength), untitledEventTitle)
	fields.Body = validation.TruncateText(fields.Body, item.MaxBodyLength)
	return fields
}

// getItemFields requires an item of type event.
func getItemFields(source *item.Item) calendar.Fields {
	return calendar.Fields{
		Title:    source.Title,
		Body:     source.Body,
		Schedule: calendar.Schedule{Start: *source.StartAt, End: *source.EndAt, AllDay: source.AllDay},
	}
}

func buildPatch(fields calendar.Fields, selected fieldSet) calendar.Patch {
	var patch calendar.Patch
	if selected[titleField] {
		patch.Title = &fields.Title
	}
	if selected[bodyField] {
		patch.Body = &fields.Body
	}
	if selected[scheduleField] {
		patch.Schedule = &fields.Schedule
	}
	return patch
}

func buildItemUpdate(target *item.Item, patch calendar.Patch) api.UpdateItemRequest {
	request := api.UpdateItemRequest{Title: patch.Title, Body: patch.Body}
	if schedule := patch.Schedule; schedule != nil {
		request.StartAt = nullable.NewNullableWithValue(schedule.Start)
		request.EndAt = nullable.NewNullableWithValue(schedule.End)
		request.AllDay = &schedule.AllDay
		// The all-day flag covers an item's due date too.
		if schedule.AllDay && target.DueAt != nil {
			request.DueAt = nullable.NewNullableWithValue(target.DueAt.Truncate(24 * time.Hour))
		}
	}
	return request
}
