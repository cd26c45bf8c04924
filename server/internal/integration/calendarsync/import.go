package calendarsync

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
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
	fields := fitToItem(event.Fields)
	return item.Draft{
		ID:       uuid.New(),
		Type:     api.ItemTypeEvent,
		Title:    fields.Title,
		Body:     fields.Body,
		Schedule: item.Schedule{StartAt: &fields.Schedule.Start, EndAt: &fields.Schedule.End, AllDay: fields.Schedule.AllDay},
	}
}

// omitDuplicateMeetings drops the meetings whose item already has another event in this calendar.
func (r *syncRun) omitDuplicateMeetings(ctx context.Context, events []calendar.Event) ([]calendar.Event, error) {
	if len(events) == 0 {
		return nil, nil
	}
	var duplicateKeys []string
	err := r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error {
		return tx.Raw(`
			SELECT meeting.meeting_key FROM calendar_links meeting
			JOIN calendar_links own ON own.item_id = meeting.item_id AND own.id <> meeting.id
			WHERE meeting.project_id = ? AND meeting.meeting_key IN ? AND meeting.state = 'linked'
				AND own.kind = ? AND own.calendar_key = ? AND own.meeting_key <> meeting.meeting_key`,
			r.session.ProjectID, listMeetingKeys(events), r.session.Kind, r.calendarKey).Scan(&duplicateKeys).Error
	})
	return slices.DeleteFunc(events, func(event calendar.Event) bool { return slices.Contains(duplicateKeys, event.MeetingKey) }), err
}

// importEvents creates an item for each event, unless another calendar has brought the same meeting.
func (r *syncRun) importEvents(write *access.Write, events []calendar.Event) error {
	if len(events) == 0 {
		return nil
	}
	meetingItems, err := r.findMeetingItems(write, events)
	if err != nil {
		return err
	}

	var drafts []item.Draft
	var createdIDs []uuid.UUID
	links := make([]*link, len(events))
	for index, event := range events {
		if existing, isKnown := meetingItems[event.MeetingKey]; isKnown {
			delete(meetingItems, event.MeetingKey)
			links[index] = r.newLink(existing.ID)
			links[index].ItemDigest = existing.ItemDigest
		} else {
			draft := buildDraft(event)
			drafts, createdIDs = append(drafts, draft), append(createdIDs, draft.ID)
			links[index] = r.newLink(draft.ID)
			links[index].ItemDigest, links[index].ItemVersion = computeDigest(fitToItem(event.Fields)), write.Version
		}
		links[index].recordEvent(event)
		links[index].EventDigest = computeDigest(event.Fields)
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
		UPDATE items SET content_updated_at = calendar_links.event_updated_at
		FROM calendar_links WHERE calendar_links.item_id = items.id AND items.id IN ?`, createdIDs).Error
}

type meetingItem struct {
	ID         uuid.UUID
	MeetingKey string
	ItemDigest digest `gorm:"serializer:json"`
}

// findMeetingItems maps meeting keys to the visible items that other calendars have linked.
func (r *syncRun) findMeetingItems(write *access.Write, events []calendar.Event) (map[string]meetingItem, error) {
	ownLink := r.selectLinks(write.Tx.Session(&gorm.Session{NewDB: true})).Select("1").Where("calendar_links.item_id = items.id")
	var rows []meetingItem
	err := write.Tx.Raw(`
		SELECT items.id, meeting.meeting_key, meeting.item_digest
		FROM calendar_links meeting JOIN items ON items.id = meeting.item_id
		WHERE meeting.project_id = ? AND meeting.meeting_key IN ? AND items.deleted_at IS NULL
			AND ? AND NOT EXISTS (?)`,
		write.ProjectID, listMeetingKeys(events), write.Member.VisibleItem(), ownLink).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("find items of the same meetings: %w", err)
	}
	meetingItems := map[string]meetingItem{}
	for _, row := range rows {
		meetingItems[row.MeetingKey] = row
	}
	return meetingItems, nil
}

func listMeetingKeys(events []calendar.Event) []string {
	var keys []string
	for _, event := range events {
		if event.MeetingKey != "" {
			keys = append(keys, event.MeetingKey)
		}
	}
	return keys
}
