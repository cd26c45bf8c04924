package calendarsync

import (
	"fmt"
	"slices"

	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/integration"
)

// findSyncedOrganizer returns the organizer's link if itemLink is an invitation whose organizer's
// event syncs, or else nil. Such an invitation is neither merged nor written. The provider derives it
// from the organizer's event, late and reformatted, so merging it could revert the item.
func findSyncedOrganizer(db *gorm.DB, itemLink *link) (*link, error) {
	if itemLink.IsOrganizer {
		return nil, nil
	}
	meetingLinks, err := listMeetingLinks(db, itemLink, itemLink.MeetingKey)
	if err != nil {
		return nil, err
	}
	index := slices.IndexFunc(meetingLinks, func(l link) bool { return l.IsOrganizer && l.State == stateLinked })
	if index < 0 {
		return nil, nil
	}
	if isSynced, err := isLinkSynced(db, meetingLinks[index]); err != nil || !isSynced {
		return nil, err
	}
	return &meetingLinks[index], nil
}

// isLinkSynced reports whether a working integration syncs the item of itemLink with its calendar. The
// link alone does not tell, since it outlives a disconnect and its installer's access to the item.
func isLinkSynced(db *gorm.DB, itemLink link) (bool, error) {
	var integrations []integration.Integration
	err := db.Where("project_id = ? AND kind = ? AND state = ? AND error_reason IS NULL", itemLink.ProjectID, itemLink.Kind, api.IntegrationStateConnected).
		Find(&integrations).Error
	if err != nil {
		return false, fmt.Errorf("list integrations of project %s: %w", itemLink.ProjectID, err)
	}
	for _, candidate := range integrations {
		if hashText(candidate.TargetID) != itemLink.CalendarKey {
			continue
		}
		installer, err := access.LoadMember(db, candidate.ProjectID, candidate.InstalledBy)
		if err != nil {
			return false, err
		}
		if visible, err := findEventItem(db, installer, itemLink.ItemID); visible != nil || err != nil {
			return visible != nil, err
		}
	}
	return false, nil
}

// advanceToOrganizer makes what organizer has synced the last synced version of the invitation l, so
// that only later changes count as edits once organizer stops syncing. Providers reformat the body, so
// the title and the schedule decide whether the unmerged event is the organizer's version.
func (l *link) advanceToOrganizer(organizer *link) {
	l.ItemDigest = organizer.ItemDigest
	if l.UnmergedEvent == nil {
		return
	}
	unmerged := computeDigest(l.UnmergedEvent.Fields)
	if unmerged[titleField] == organizer.EventDigest[titleField] && unmerged[scheduleField] == organizer.EventDigest[scheduleField] {
		l.EventDigest, l.UnmergedEvent = unmerged, nil
	}
}
