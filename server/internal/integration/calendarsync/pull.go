package calendarsync

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"tercet/server/internal/access"
	"tercet/server/internal/database"
	"tercet/server/internal/integration/calendar"
	"tercet/server/internal/integration/provider"
)

// The sync window, in days from now.
const (
	pastDayCount        = 30
	occurrenceDayCount  = 180
	singleEventDayCount = 730
)

// fullListInterval advances the window, which a provider's cursor never does.
const fullListInterval = 24 * time.Hour

type syncCursor struct {
	Token string `json:"token"`
	// ListedAt is the time of the full listing that Token continues.
	ListedAt time.Time `json:"listedAt"`
}

func buildWindow(now time.Time, futureDayCount int) calendar.Window {
	return calendar.Window{Start: now.AddDate(0, 0, -pastDayCount), End: now.AddDate(0, 0, futureDayCount)}
}

func (r *syncRun) pullChanges(ctx context.Context) error {
	if r.session.SyncCursor != "" {
		var cursor syncCursor
		if err := json.Unmarshal([]byte(r.session.SyncCursor), &cursor); err != nil {
			return fmt.Errorf("decode sync cursor: %w", err)
		}
		err := r.pullFrom(ctx, cursor)
		// Providers also answer an unusable cursor with an undocumented 400, which no retry repairs.
		isCursorInvalid := errors.Is(err, calendar.ErrCursorExpired) || errors.Is(err, provider.ErrRejected)
		needsFullList := isCursorInvalid || (err == nil && r.now.Sub(cursor.ListedAt) >= fullListInterval)
		if !needsFullList {
			return err
		}
	}
	return r.pullFrom(ctx, syncCursor{ListedAt: r.now})
}

// pullFrom stores the next cursor last. Applying the same changes again changes nothing.
func (r *syncRun) pullFrom(ctx context.Context, cursor syncCursor) error {
	r.listedAt = cursor.ListedAt
	changes, err := r.calendar.ListChanges(ctx, cursor.Token, buildWindow(cursor.ListedAt, singleEventDayCount))
	if err != nil {
		return fmt.Errorf("list changes: %w", err)
	}
	for batch := range slices.Chunk(selectLatestVersions(changes.Events), batchSize) {
		if err := r.applyListedEvents(ctx, batch); err != nil {
			return err
		}
	}

	nextCursor, err := json.Marshal(syncCursor{Token: changes.Cursor, ListedAt: cursor.ListedAt})
	if err != nil {
		return fmt.Errorf("encode sync cursor: %w", err)
	}
	return r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error {
		if err := r.markUncertainLinks(tx, changes, cursor.Token == ""); err != nil {
			return err
		}
		return r.session.SaveCursor(tx, string(nextCursor))
	})
}

// selectLatestVersions returns each event once, normalized.
func selectLatestVersions(events []calendar.Event) []calendar.Event {
	var latest []calendar.Event
	indexByID := map[string]int{}
	for _, event := range events {
		index, isRepeated := indexByID[event.ID]
		if !isRepeated {
			indexByID[event.ID] = len(latest)
			latest = append(latest, normalizeEvent(event))
		} else if !event.UpdatedAt.Before(latest[index].UpdatedAt) {
			latest[index] = normalizeEvent(event)
		}
	}
	return latest
}

// applyListedEvents takes the project lock only if an event is new or changed.
func (r *syncRun) applyListedEvents(ctx context.Context, events []calendar.Event) error {
	links, err := r.findEventLinks(ctx, events)
	if err != nil {
		return err
	}
	resumableIDs, err := r.listResumableItemIDs(ctx, links)
	if err != nil {
		return err
	}
	var unlinked, changed []calendar.Event
	for _, event := range events {
		switch eventLink := links[event.ID]; {
		case eventLink == nil && r.isImportable(event):
			unlinked = append(unlinked, event)
		case eventLink == nil, eventLink.isCurrent(event):
		case eventLink.State == stateDetached && (event.IsExcluded || !slices.Contains(resumableIDs, eventLink.ItemID)):
		default:
			changed = append(changed, event)
		}
	}
	if unlinked, err = r.omitIgnoredEvents(ctx, unlinked); err != nil {
		return err
	}
	if unlinked, err = r.omitOtherProjectsEvents(ctx, unlinked); err != nil {
		return err
	}
	if unlinked, err = r.omitDuplicateMeetings(ctx, unlinked); err != nil || len(unlinked)+len(changed) == 0 {
		return err
	}

	return r.session.Write(ctx, func(write *access.Write) error {
		for _, event := range changed {
			if err := r.applyListedEvent(write, links[event.ID], event); err != nil {
				return err
			}
		}
		return r.importEvents(write, unlinked)
	})
}

// applyListedEvent distrusts a version that may be a replay: one older than the link's, or one of
// an event known to be deleted.
func (r *syncRun) applyListedEvent(write *access.Write, eventLink *link, event calendar.Event) error {
	isActive := eventLink.State == stateLinked || eventLink.State == stateCreating
	if isActive && !event.UpdatedAt.Before(eventLink.EventUpdatedAt) {
		return r.applyEvent(write, eventLink, event)
	}
	eventLink.EventID, eventLink.NeedsCheck = event.ID, true
	return updateLink(write.Tx.DB, eventLink)
}

// markUncertainLinks flags the links whose event may be deleted: those that changes names, and
// those in the window that a full listing, or a changed series, no longer includes.
func (r *syncRun) markUncertainLinks(tx *database.Tx, changes calendar.Changes, isFullList bool) error {
	if !isFullList && len(changes.UncertainIDs) == 0 {
		return nil
	}
	isListed, isUncertain := map[string]bool{}, map[string]bool{}
	for _, event := range changes.Events {
		isListed[event.ID] = true
	}
	for _, id := range changes.UncertainIDs {
		isUncertain[id] = true
	}
	var links []link
	if err := r.selectLinks(tx.DB).Select("id, event_id, series_id, event_ends_at").Where("state = ?", stateLinked).Find(&links).Error; err != nil {
		return fmt.Errorf("list calendar links: %w", err)
	}

	windowStart := buildWindow(r.now, singleEventDayCount).Start
	var uncertainLinkIDs database.UUIDArray
	for _, candidate := range links {
		isMissing := !isListed[candidate.EventID] && !candidate.EventEndsAt.Before(windowStart)
		if isUncertain[candidate.EventID] || (isMissing && (isFullList || isUncertain[candidate.SeriesID])) {
			uncertainLinkIDs = append(uncertainLinkIDs, candidate.ID)
		}
	}
	return tx.Model(&link{}).Where("id = ANY(?::uuid[])", uncertainLinkIDs).Update("needs_check", true).Error
}
