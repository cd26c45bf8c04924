package dropboxsync

import (
	"fmt"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/item"
)

// loadOrCreateInbox returns the installer's inbox note, or a new one if it was deleted.
func (r *syncRun) loadOrCreateInbox(write *access.Write) (*item.Item, error) {
	var existing []item.Item
	err := write.Tx.Select(item.Columns).
		Where("items.id = (SELECT item_id FROM dropbox_inboxes WHERE project_id = ? AND user_id = ?)", write.ProjectID, r.session.InstalledBy).
		Where("deleted_at IS NULL").Find(&existing).Error
	if err != nil {
		return nil, fmt.Errorf("load Dropbox inbox: %w", err)
	}
	if len(existing) > 0 {
		return &existing[0], r.session.AddExternalRefs(write, existing[0].ID)
	}

	created, _, err := r.items.Create(write, item.Draft{
		Type:        api.ItemTypeNote,
		Title:       "Dropbox inbox",
		Body:        "Files added to the connected Dropbox folder are attached here.",
		AssigneeIDs: []uuid.UUID{r.session.InstalledBy},
		Pinned:      true,
	}, r.origin)
	if err != nil {
		return nil, err
	}
	err = write.Tx.Exec(`
		INSERT INTO dropbox_inboxes (project_id, user_id, item_id) VALUES (?, ?, ?)
		ON CONFLICT (project_id, user_id) DO UPDATE SET item_id = excluded.item_id`,
		write.ProjectID, r.session.InstalledBy, created.ID).Error
	if err != nil {
		return nil, fmt.Errorf("store Dropbox inbox: %w", err)
	}
	return created, r.session.AddExternalRefs(write, created.ID)
}
