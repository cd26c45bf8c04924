package item

import (
	"time"

	"github.com/oapi-codegen/nullable"

	"tercet/server/internal/api"
	"tercet/server/internal/optional"
)

// adaptStaleUpdate rewrites the dates and the recurrence of a request that was queued before another
// user changed the item's type or removed its date. Refusing it would also discard its other fields.
func (i *Item) adaptStaleUpdate(request api.UpdateItemRequest) api.UpdateItemRequest {
	if request.Type != nil {
		return request
	}
	isStaleSchedule := hasScheduleOfOtherType(request, i.Type)
	if isStaleSchedule {
		request = convertRequestSchedule(request, i.Type)
	}

	hasText := request.Title != nil || request.Body != nil
	canRepeat := i.Type == api.ItemTypeTask && (i.DueAt != nil || request.DueAt.IsSpecified())
	if !canRepeat && (isStaleSchedule || hasText) {
		request.Recurrence = nil
	}
	return request
}

// hasScheduleOfOtherType reports whether request carries all three dates, as an editor sends them,
// in the form of an event when itemType is not one, or the reverse.
func hasScheduleOfOtherType(request api.UpdateItemRequest, itemType api.ItemType) bool {
	isComplete := request.DueAt.IsSpecified() && request.StartAt.IsSpecified() && request.EndAt.IsSpecified()
	return isComplete && request.StartAt.IsNull() == (itemType == api.ItemTypeEvent)
}

func convertRequestSchedule(request api.UpdateItemRequest, itemType api.ItemType) api.UpdateItemRequest {
	converted := Schedule{
		DueAt:   optional.FromNullable(request.DueAt),
		StartAt: optional.FromNullable(request.StartAt),
	}.convertTo(itemType)
	if itemType == api.ItemTypeEvent && converted.StartAt == nil {
		// An event cannot lose its date, so it keeps the stored one.
		request.DueAt, request.StartAt, request.EndAt, request.AllDay = nil, nil, nil, nil
		return request
	}
	request.DueAt, request.StartAt = optional.ToNullable(converted.DueAt), optional.ToNullable(converted.StartAt)
	request.EndAt = nullable.NewNullNullable[time.Time]()
	return request
}
