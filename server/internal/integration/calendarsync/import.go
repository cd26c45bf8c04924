package calendarsync

import (
	"fmt"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/integration/calendar"
	"tercet/server/internal/item"
)

func (r *syncRun) isImportable(event calendar.Event) bool {
	futureDayCount := singleEventDayCount
	if event.SeriesID != "" {
		futureDayCount = occurrenceDayCount
	}
	return !event.IsExcluded && buildWindow(r.now, futureDayCount).Overlaps(event.Schedule) && buildDraft(event).Validate() == nil
}

func buildDraft(event calendar.Event) item.Draft {
	fields := enforceItemLimits(event.Fields)
	return item.Draft{
		ID:       uuid.New(),
		Type:     api.ItemTypeEvent,
		Title:    fields.Title,
		Body:     fields.Body,
		Schedule: item.Schedule{StartAt: &fields.Schedule.Start, EndAt: &fields.Schedule.End, AllDay: fields.Schedule.AllDay},
	}
}

// newMeetingLink returns a link to the item of meetingLinks. If event has edits, pushChanges merges them.
func (r *syncRun) newMeetingLink(meetingLinks []link, event calendar.Event) *link {
	created := r.newLink(meetingLinks[0].ItemID)
	created.inheritDigests(meetingLinks, event)
	if created.EventDigest != computeDigest(event.Fields) {
		created.UnmergedEvent = &event
	}
	return created
}

// importEvents creates an item for each event, unless another calendar has brought the same meeting.
func (r *syncRun) importEvents(write *access.Write, events []calendar.Event) error {
	if len(events) == 0 {
		return nil
	}
	meetingLinks, err := r.findLinkableMeetings(write, events)
	if err != nil {
		return err
	}

	var drafts []item.Draft
	var createdIDs []uuid.UUID
	links := make([]*link, len(events))
	for index, event := range events {
		if existing, isKnown := meetingLinks[event.MeetingKey]; isKnown {
			delete(meetingLinks, event.MeetingKey)
			links[index] = r.newMeetingLink(existing, event)
		} else {
			draft := buildDraft(event)
			drafts, createdIDs = append(drafts, draft), append(createdIDs, draft.ID)
			links[index] = r.newLink(draft.ID)
			links[index].ItemDigest, links[index].ItemVersion = computeDigest(enforceItemLimits(event.Fields)), write.Version
			links[index].EventDigest = computeDigest(event.Fields)
		}
		links[index].recordEvent(event)
	}

	if len(drafts) > 0 {
		if _, err := r.items.CreateMany(write, drafts); err != nil {
			return err
		}
	}
	if err := write.Tx.Create(links).Error; err != nil {
		return fmt.Errorf("create calendar links: %w", err)
	}
	return write.Tx.Exec(`
		UPDATE items SET content_updated_at = (SELECT event_updated_at FROM calendar_links WHERE item_id = items.id)
		WHERE id IN ?`, createdIDs).Error
}
