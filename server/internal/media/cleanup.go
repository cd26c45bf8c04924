package media

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/database"
)

const cleanupBatchSize = 200

// DeleteOrphans deletes the files whose attachment is gone, and those of abandoned uploads.
func (s *Store) DeleteOrphans(ctx context.Context) error {
	isUploadFinished := gorm.Expr("upload_expires_at IS NULL OR upload_expires_at <= ?", s.platform.Clock.Now())
	for {
		deletedCount, err := s.deleteUnattached(ctx, isUploadFinished)
		if err != nil || deletedCount < cleanupBatchSize {
			return err
		}
	}
}

// DeleteIfUnattached deletes a file at once, unless an attachment refers to it. It only logs a
// failure, since DeleteOrphans repeats the attempt.
func (s *Store) DeleteIfUnattached(ctx context.Context, storageKey uuid.UUID) {
	// A disconnected client is the usual reason for an unattached file.
	ctx = context.WithoutCancel(ctx)
	if _, err := s.deleteUnattached(ctx, gorm.Expr("storage_key = ?", storageKey)); err != nil {
		s.platform.Logger.WarnContext(ctx, "media file was not deleted", "storageKey", storageKey, "error", err)
	}
}

// deleteUnattached deletes one batch. The rows go first, but commit last: the foreign key then
// protects a file that is being attached, and a crash leaves the row for another attempt.
func (s *Store) deleteUnattached(ctx context.Context, condition clause.Expr) (int, error) {
	var storageKeys []uuid.UUID
	err := database.Transact(ctx, s.platform.DB, func(tx *database.Tx) error {
		err := tx.Raw(`
			DELETE FROM media_files WHERE storage_key IN (
				SELECT storage_key FROM media_files
				WHERE (?) AND NOT EXISTS (SELECT FROM attachments WHERE storage_key = media_files.storage_key)
				LIMIT ? FOR UPDATE SKIP LOCKED)
			RETURNING storage_key`, condition, cleanupBatchSize).Scan(&storageKeys).Error
		for _, storageKey := range storageKeys {
			err = errors.Join(err, removeIfExists(s.getPath(storageKey)), removeIfExists(s.getThumbnailPath(storageKey)))
		}
		return err
	})
	if err != nil {
		return 0, fmt.Errorf("delete unattached media files: %w", err)
	}
	return len(storageKeys), nil
}
