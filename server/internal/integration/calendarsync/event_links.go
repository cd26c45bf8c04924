package calendarsync

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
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
	var known, creating, convertedToRecurring []*link
	err := r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error {
		return errors.Join(
			r.selectLinks(tx.DB).Where("event_id IN ?", eventIDs).Find(&known).Error,
			r.selectLinks(tx.DB).Where("event_id = '' AND id IN ?", creationKeys).Find(&creating).Error,
			r.selectLinks(tx.DB).Where("event_id IN ? AND state = ?", seriesIDs, stateLinked).Find(&convertedToRecurring).Error)
	})

	links := map[string]*link{}
	for _, found := range convertedToRecurring {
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

// listResumableItemIDs returns the items of detached links that can be linked again: the events
// that are not deleted and that the installer sees.
func (r *syncRun) listResumableItemIDs(ctx context.Context, links map[string]*link) (resumableIDs []uuid.UUID, err error) {
	var detachedIDs []uuid.UUID
	for _, candidate := range links {
		if candidate.State == stateDetached {
			detachedIDs = append(detachedIDs, candidate.ItemID)
		}
	}
	if len(detachedIDs) == 0 {
		return nil, nil
	}
	err = r.session.Transact(ctx, func(tx *database.Tx, installer access.Member) error {
		return tx.Table("items").Where(installer.VisibleItem()).
			Where("id IN ? AND type = ? AND deleted_at IS NULL", detachedIDs, api.ItemTypeEvent).Pluck("id", &resumableIDs).Error
	})
	return resumableIDs, err
}

// findFirstOccurrence requires that events holds an occurrence of seriesID.
func findFirstOccurrence(events []calendar.Event, seriesID string) calendar.Event {
	occurrences := slices.DeleteFunc(slices.Clone(events), func(event calendar.Event) bool { return event.SeriesID != seriesID })
	return slices.MinFunc(occurrences, func(a, b calendar.Event) int { return a.Schedule.Start.Compare(b.Schedule.Start) })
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
