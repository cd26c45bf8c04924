package calendarsync

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/api"
	"tercet/server/internal/integration/calendar"
)

type linkState string

const (
	// stateCreating means that the event may or may not exist yet.
	stateCreating linkState = "creating"
	// stateRejected means that the provider refused to create the event from the item's fields.
	stateRejected linkState = "rejected"
	stateLinked   linkState = "linked"
	// stateDetached means that the item stays, although its event is excluded or deleted.
	stateDetached linkState = "detached"
	// stateCancelled means that the event was deleted at the provider, and then the item.
	stateCancelled linkState = "cancelled"
	// stateDeleted means that the item was deleted, and then the event.
	stateDeleted linkState = "deleted"
)

// link pairs an item with its event in one calendar.
type link struct {
	ID          uuid.UUID
	ProjectID   uuid.UUID
	Kind        api.IntegrationProvider
	CalendarKey string
	ItemID      uuid.UUID
	State       linkState

	EventID        string
	SeriesID       string
	MeetingKey     string
	ETag           string `gorm:"column:etag"`
	EventUpdatedAt time.Time
	EventEndsAt    time.Time
	// IsOrganizer is false for an invitation, and for a link that has not recorded the value yet.
	IsOrganizer bool

	// InvitationID names the calendar's own event for the item's meeting, if that arrived after Tercet
	// had created the event in EventID. updateLink does not write it.
	InvitationID string

	// ItemVersion is the item's version that has nothing left to push.
	ItemVersion int64
	// ItemDigest and EventDigest describe each side as last synced. They differ where text was cut
	// for the item or reformatted by the provider, and such a difference is not an edit.
	ItemDigest  digest `gorm:"serializer:json"`
	EventDigest digest `gorm:"serializer:json"`
	// SentDigest holds the fields of a write whose response is outstanding or was lost.
	SentDigest digest `gorm:"serializer:json"`
	// UnmergedEvent waits for the next push, which skips an item that is deleted, not an event, or
	// hidden from the installer, and an invitation whose organizer's event syncs.
	UnmergedEvent *calendar.Event `gorm:"serializer:json"`
	// NeedsCheck means that only reading the event tells whether it exists.
	NeedsCheck bool
	// IsDeleting means that a deletion's response is outstanding or was lost.
	IsDeleting bool
}

func (link) TableName() string {
	return "calendar_links"
}

// isCurrent reports whether the link has already recorded this version of event.
func (l *link) isCurrent(event calendar.Event) bool {
	if l.State != stateLinked || l.EventID != event.ID || l.ETag != event.ETag || event.IsExcluded {
		return false
	}
	if l.UnmergedEvent != nil {
		return computeDigest(l.UnmergedEvent.Fields) == computeDigest(event.Fields)
	}
	return l.EventDigest == computeDigest(event.Fields)
}

// hasUnlinkedInvitation reports whether the link's event duplicates an invitation in its calendar.
func (l *link) hasUnlinkedInvitation() bool {
	return l.InvitationID != "" && l.InvitationID != l.EventID
}

// recordEvent links event, and leaves the digests to the caller.
func (l *link) recordEvent(event calendar.Event) {
	l.State, l.NeedsCheck = stateLinked, false
	l.EventID, l.SeriesID, l.MeetingKey, l.ETag = event.ID, event.SeriesID, event.MeetingKey, event.ETag
	l.EventUpdatedAt, l.EventEndsAt, l.IsOrganizer = event.UpdatedAt, event.Schedule.End, event.IsOrganizer
}

// unlink ends the sync of the link's event.
func (l *link) unlink(state linkState) {
	l.State, l.UnmergedEvent, l.NeedsCheck, l.IsDeleting = state, nil, false, false
}

// listUnsentFields returns the fields that the item has changed, or that a write left in doubt.
func (l *link) listUnsentFields(itemDigest digest) (unsent fieldSet) {
	for field := range fieldCount {
		unsent[field] = itemDigest[field] != l.ItemDigest[field] || l.SentDigest[field] != ""
	}
	return unsent
}

// beginWrite must be stored before the request, so that a pull recognizes the write as our own.
func (l *link) beginWrite(itemDigest digest, written fieldSet) {
	l.SentDigest.copyFields(itemDigest, written)
}

// finishWrite records the provider's response to the write that beginWrite announced.
func (l *link) finishWrite(response calendar.Event) {
	for field, sent := range l.SentDigest {
		if sent != "" {
			l.ItemDigest[field], l.EventDigest[field] = sent, sent
		}
	}
	// Providers reformat and cut bodies. Any other difference in response is merged by the next pull.
	if l.SentDigest[bodyField] != "" {
		l.EventDigest[bodyField] = computeDigest(response.Fields)[bodyField]
	}
	l.SentDigest = digest{}
	l.recordEvent(response)
}

func (r *syncRun) newLink(itemID uuid.UUID) *link {
	return &link{ID: uuid.New(), ProjectID: r.session.ProjectID, Kind: r.session.Kind, CalendarKey: r.calendarKey, ItemID: itemID}
}

func (r *syncRun) selectLinks(db *gorm.DB) *gorm.DB {
	return r.selectAllLinks(db).Where("calendar_links.item_id IS NOT NULL")
}

// selectAllLinks adds the links without an item, which only keep their event from being imported.
func (r *syncRun) selectAllLinks(db *gorm.DB) *gorm.DB {
	return db.Model(&link{}).Where("calendar_links.project_id = ? AND calendar_links.kind = ? AND calendar_links.calendar_key = ?",
		r.session.ProjectID, r.session.Kind, r.calendarKey)
}

// findLink returns the item's link to this calendar, or nil.
func (r *syncRun) findLink(db *gorm.DB, itemID uuid.UUID) (*link, error) {
	var links []*link
	if err := r.selectLinks(db).Where("item_id = ?", itemID).Find(&links).Error; err != nil || len(links) == 0 {
		return nil, err
	}
	return links[0], nil
}

func updateLink(db *gorm.DB, updated *link) error {
	if err := db.Model(updated).Select("*").Omit("item_id", "invitation_id").Updates(updated).Error; err != nil {
		return fmt.Errorf("update calendar link %s: %w", updated.ID, err)
	}
	return nil
}
