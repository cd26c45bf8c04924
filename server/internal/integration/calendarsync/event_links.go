package calendarsync

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/database"
	"tercet/server/internal/integration/calendar"
)

// findEventLinks maps event IDs to links. That includes a link whose creation lost its response, and
// the link of a single event that has become a series, which continues with the first occurrence.
func (r *syncRun) findEventLinks(ctx context.Context, events []calendar.Event) (map[string]*link, error) {
	var seriesIDs []string
	for _, event := range events {
		if event.SeriesID != "" {
			seriesIDs = append(seriesIDs, event.SeriesID)
		}
	}
	eventIDs, creationKeys := listEventIDs(events), listCreationKeys(events)
	var known, creating, madeRecurring []*link
	err := r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error {
		return errors.Join(
			r.selectLinks(tx.DB).Where("event_id IN ?", eventIDs).Find(&known).Error,
			r.selectLinks(tx.DB).Where("event_id = '' AND id IN ?", creationKeys).Find(&creating).Error,
			r.selectLinks(tx.DB).Where("event_id IN ? AND state = ?", seriesIDs, stateLinked).Find(&madeRecurring).Error)
	})

	links := map[string]*link{}
	for _, found := range madeRecurring {
		links[findFirstOccurrence(events, found.EventID).ID] = found
	}
	for _, found := range known {
		links[found.EventID] = found
	}
	for _, found := range creating {
		links[eventIDs[slices.Index(creationKeys, found.ID)]] = found
	}
	return links, err
}

// findFirstOccurrence requires that events holds an occurrence of seriesID.
func findFirstOccurrence(events []calendar.Event, seriesID string) calendar.Event {
	occurrences := slices.DeleteFunc(slices.Clone(events), func(event calendar.Event) bool { return event.SeriesID != seriesID })
	return slices.MinFunc(occurrences, func(a, b calendar.Event) int { return a.Schedule.Start.Compare(b.Schedule.Start) })
}

// omitOtherProjectsEvents drops the events that another project wrote to this calendar. Importing
// them would show them to this project's members, and two projects that share two calendars would
// copy each other's copies without end.
func (r *syncRun) omitOtherProjectsEvents(ctx context.Context, events []calendar.Event) ([]calendar.Event, error) {
	if len(events) == 0 {
		return nil, nil
	}
	var otherProjectKeys []uuid.UUID
	err := r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error {
		return tx.Model(&link{}).Where("id IN ? AND kind = ? AND calendar_key = ? AND project_id <> ?",
			listCreationKeys(events), r.session.Kind, r.calendarKey, r.session.ProjectID).Pluck("id", &otherProjectKeys).Error
	})
	if err != nil {
		return nil, fmt.Errorf("find links of other projects: %w", err)
	}
	return slices.DeleteFunc(events, func(event calendar.Event) bool { return slices.Contains(otherProjectKeys, event.CreationKey) }), nil
}

// omitPurgedItemsEvents drops the events that survived the deletion of an item that is now purged.
// An event that was deleted with its item, and then restored at the provider, is imported anew.
func (r *syncRun) omitPurgedItemsEvents(ctx context.Context, events []calendar.Event) ([]calendar.Event, error) {
	if len(events) == 0 {
		return nil, nil
	}
	eventIDs := listEventIDs(events)
	var purged []link
	err := r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error {
		return r.selectLinksIncludingPurged(tx.DB).
			Where("item_id IS NULL AND state NOT IN ?", []linkState{stateCancelled, stateDeleted}).
			Where("event_id IN ? OR invitation_id IN ? OR id IN ?", eventIDs, eventIDs, listCreationKeys(events)).Find(&purged).Error
	})
	if err != nil {
		return nil, fmt.Errorf("find links of purged items: %w", err)
	}
	return slices.DeleteFunc(events, func(event calendar.Event) bool {
		return slices.ContainsFunc(purged, func(l link) bool {
			return l.EventID == event.ID || l.InvitationID == event.ID || l.ID == event.CreationKey
		})
	}), nil
}

func listEventIDs(events []calendar.Event) []string {
	eventIDs := make([]string, len(events))
	for index, event := range events {
		eventIDs[index] = event.ID
	}
	return eventIDs
}

func listCreationKeys(events []calendar.Event) []uuid.UUID {
	keys := make([]uuid.UUID, len(events))
	for index, event := range events {
		keys[index] = event.CreationKey
	}
	return keys
}
