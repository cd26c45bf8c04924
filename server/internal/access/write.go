package access

import (
	"time"

	"github.com/google/uuid"

	"tercet/server/internal/api"
	"tercet/server/internal/database"
)

// Write is a transaction that holds a project's lock.
type Write struct {
	Tx        *database.Tx
	ProjectID uuid.UUID
	// Version is the project's new version. The change feed returns the items that store it.
	Version int64
	// Member is the acting member. It is the zero value unless Locker.Write began the write.
	Member Member
	Now    time.Time
}

// MarkChanged makes the change feed tell members to refetch resources.
func (w *Write) MarkChanged(resources ...api.ProjectResource) error {
	names := make(database.TextArray, len(resources))
	for index, resource := range resources {
		names[index] = string(resource)
	}
	return w.Tx.Exec(`
		INSERT INTO resource_versions (project_id, resource, version)
		SELECT DISTINCT ?::uuid, unnest(?::text[]), ?::bigint
		ON CONFLICT (project_id, resource) DO UPDATE SET version = excluded.version`,
		w.ProjectID, names, w.Version).Error
}

// RecordItemRemovals notes that userIDs may have lost access to an item. The change feed reports it
// to those who can indeed no longer see it.
func (w *Write) RecordItemRemovals(itemID uuid.UUID, userIDs []uuid.UUID) error {
	if len(userIDs) == 0 {
		return nil
	}
	return w.Tx.Exec(`
		INSERT INTO item_removals (project_id, user_id, item_id, version)
		SELECT DISTINCT ?::uuid, unnest(?::uuid[]), ?::uuid, ?::bigint
		ON CONFLICT (user_id, item_id) DO UPDATE SET project_id = excluded.project_id, version = excluded.version`,
		w.ProjectID, database.UUIDArray(userIDs), itemID, w.Version).Error
}

// ResetChangeFeed makes the change feed answer "reset" to every cursor older than version.
func (w *Write) ResetChangeFeed(version int64) error {
	return w.Tx.Exec("UPDATE projects SET reset_version = greatest(reset_version, ?) WHERE id = ?", version, w.ProjectID).Error
}
