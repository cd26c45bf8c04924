package calendarsync

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/api"
	"tercet/server/internal/integration"
	"tercet/server/internal/item"
)

// hasSyncedOrganizer reports whether itemLink is an invitation whose organizer's event syncs with
// source. Such an invitation is neither merged nor written. The provider derives it from the
// organizer's event, late and reformatted, so merging it could revert the item.
func hasSyncedOrganizer(db *gorm.DB, source *item.Item, itemLink *link) (bool, error) {
	if itemLink.IsOrganizer {
		return false, nil
	}
	meetingLinks, err := listMeetingLinks(db, itemLink, itemLink.MeetingKey)
	if err != nil {
		return false, err
	}
	index := slices.IndexFunc(meetingLinks, func(l link) bool { return l.IsOrganizer && l.State == stateLinked })
	if index < 0 {
		return false, nil
	}
	return isLinkSynced(db, source, meetingLinks[index])
}

// isLinkSynced reports whether a working integration syncs source with the calendar of itemLink. The
// link alone does not tell, since it outlives a disconnect and its installer's access to source.
func isLinkSynced(db *gorm.DB, source *item.Item, itemLink link) (bool, error) {
	integrationIDs := make([]uuid.UUID, len(source.ExternalRefs))
	for index, reference := range source.ExternalRefs {
		integrationIDs[index] = reference.IntegrationID
	}
	var targetIDs []string
	err := db.Model(&integration.Integration{}).
		Where("id IN ? AND kind = ? AND state = ? AND error_reason IS NULL", integrationIDs, itemLink.Kind, api.IntegrationStateConnected).
		Pluck("target_id", &targetIDs).Error
	if err != nil {
		return false, fmt.Errorf("list calendars of item %s: %w", source.ID, err)
	}
	return slices.ContainsFunc(targetIDs, func(targetID string) bool { return hashText(targetID) == itemLink.CalendarKey }), nil
}
