package calendarsync

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/database"
	"tercet/server/internal/integration/calendar"
)

// omitIgnoredEvents drops the events whose link has no item: those that survived the deletion of an
// item that is now purged, and those of other projects. An event that was deleted with its item, and
// then restored at the provider, is imported anew.
func (r *syncRun) omitIgnoredEvents(ctx context.Context, events []calendar.Event) ([]calendar.Event, error) {
	if len(events) == 0 {
		return nil, nil
	}
	eventIDs := listEventIDs(events)
	var ignored []link
	err := r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error {
		return r.selectAllLinks(tx.DB).
			Where("item_id IS NULL AND state NOT IN ?", []linkState{stateCancelled, stateDeleted}).
			Where("event_id IN ? OR invitation_id IN ? OR id IN ?", eventIDs, eventIDs, listCreationKeys(events)).Find(&ignored).Error
	})
	if err != nil {
		return nil, fmt.Errorf("find links without an item: %w", err)
	}
	return slices.DeleteFunc(events, func(event calendar.Event) bool {
		return slices.ContainsFunc(ignored, func(l link) bool {
			return l.EventID == event.ID || l.InvitationID == event.ID || (l.EventID == "" && l.ID == event.CreationKey)
		})
	}), nil
}

// omitOtherProjectsEvents drops the events that another project wrote. Importing them would show them
// to this project's members, and two projects that share two calendars would copy each other's copies
// without end. Each gets a link without an item, because the other project's links are purged with it.
func (r *syncRun) omitOtherProjectsEvents(ctx context.Context, events []calendar.Event) (remaining []calendar.Event, err error) {
	if len(events) == 0 {
		return nil, nil
	}
	err = r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error {
		var origins []link
		err := tx.Select("id, calendar_key").Find(&origins, "id IN ? AND project_id <> ?", listCreationKeys(events), r.session.ProjectID).Error
		if err != nil {
			return err
		}
		for _, event := range events {
			if !slices.ContainsFunc(origins, func(origin link) bool { return r.isWrittenBy(event, origin) }) {
				remaining = append(remaining, event)
				continue
			}
			ignored := r.newLink(uuid.Nil)
			ignored.State, ignored.EventID = stateDetached, event.ID
			if err := tx.Omit("item_id").Create(ignored).Error; err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("omit events of other projects: %w", err)
	}
	return remaining, nil
}

// isWrittenBy reports whether event is the one that origin created. Its calendar's ID can differ, since
// events move, and an Outlook calendar has one ID per mailbox. An invitation to it does not count.
func (r *syncRun) isWrittenBy(event calendar.Event, origin link) bool {
	return event.CreationKey == origin.ID && (origin.CalendarKey == r.calendarKey || !event.HasAttendees)
}
