package dropboxsync

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/attachment"
	"tercet/server/internal/database"
	"tercet/server/internal/integration"
	"tercet/server/internal/item"
)

// pendingUpload is a row of dropbox_uploads.
type pendingUpload struct {
	AttachmentID uuid.UUID
	FileName     string
}

func (pendingUpload) TableName() string {
	return "dropbox_uploads"
}

// enqueueUpload is an attachment.Listener. It also enqueues for an integration that awaits
// reconnection, and never for a file that came from Dropbox.
func enqueueUpload(write *access.Write, _ *item.Item, added attachment.Attachment, _ item.Origin) error {
	if added.DropboxPath != nil {
		return nil
	}
	result := write.Tx.Exec(`
		INSERT INTO dropbox_uploads (project_id, installed_by, attachment_id, file_name)
		SELECT project_id, installed_by, ?, ? FROM integrations
		WHERE project_id = ? AND kind = 'dropbox' AND target_id <> ''
		ON CONFLICT DO NOTHING`, added.ID, added.FileName, write.ProjectID)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return integration.RequestProjectSync(write, api.IntegrationProviderDropbox)
}

func (r *syncRun) selectUploads(db *gorm.DB) *gorm.DB {
	return db.Model(&pendingUpload{}).Where("dropbox_uploads.project_id = ? AND installed_by = ?", r.session.ProjectID, r.session.InstalledBy)
}

// listUploadIDs returns the attachments to upload, oldest first. An upload waits while its item is
// deleted or hidden from the installer.
func (r *syncRun) listUploadIDs(ctx context.Context) (attachmentIDs []uuid.UUID, err error) {
	err = r.session.Transact(ctx, func(tx *database.Tx, installer access.Member) error {
		return r.selectUploads(tx.DB).
			Joins("JOIN attachments ON attachments.id = attachment_id JOIN items ON items.id = item_id").
			Where("items.deleted_at IS NULL AND ?", installer.VisibleItem()).
			Order("attachments.sequence_number").Pluck("attachment_id", &attachmentIDs).Error
	})
	if err != nil {
		return nil, fmt.Errorf("list pending uploads: %w", err)
	}
	return attachmentIDs, nil
}

// deleteOrphanedUploads deletes the uploads whose attachment is gone.
func (r *syncRun) deleteOrphanedUploads(ctx context.Context) error {
	return r.selectUploads(r.platform.DB.WithContext(ctx)).
		Where("NOT EXISTS (SELECT FROM attachments WHERE id = attachment_id)").Delete(&pendingUpload{}).Error
}
