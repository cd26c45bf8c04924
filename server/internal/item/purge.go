package item

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/database"
)

const purgeBatchSize = 200

// PurgeExpired permanently deletes the items whose retention period has ended.
func (s *Service) PurgeExpired(ctx context.Context) error {
	db := s.platform.DB.WithContext(ctx)
	cutoff := s.platform.Clock.Now().Add(-retentionPeriod)
	var projectIDs []uuid.UUID
	err := db.Raw("SELECT DISTINCT project_id FROM items WHERE deleted_at <= ?", cutoff).Scan(&projectIDs).Error
	if err != nil {
		return fmt.Errorf("list projects with expired items: %w", err)
	}

	for _, projectID := range projectIDs {
		for purgedCount := purgeBatchSize; purgedCount == purgeBatchSize; {
			err := database.Transact(ctx, s.platform.DB, func(tx *database.Tx) error {
				write, err := s.platform.Locker.Lock(tx, projectID)
				if err != nil {
					return err
				}
				purgedCount, err = purgeBatch(write, cutoff)
				return err
			})
			if err != nil {
				return fmt.Errorf("purge items of project %s: %w", projectID, err)
			}
		}
	}
	return nil
}

func purgeBatch(write *access.Write, cutoff time.Time) (int, error) {
	var versions []int64
	err := write.Tx.Raw(`
		DELETE FROM items
		WHERE id IN (SELECT id FROM items WHERE project_id = ? AND deleted_at <= ? LIMIT ?)
		RETURNING version`, write.ProjectID, cutoff, purgeBatchSize).Scan(&versions).Error
	if err != nil || len(versions) == 0 {
		return 0, err
	}
	// A client whose cursor precedes these deletions can no longer learn of them from the feed.
	return len(versions), write.ResetChangeFeed(slices.Max(versions))
}

// PurgeProject deletes the items of a project that is being purged, in short transactions.
func (s *Service) PurgeProject(ctx context.Context, projectID uuid.UUID) error {
	return database.DeleteInBatches(s.platform.DB.WithContext(ctx), "items", "project_id = ?", projectID)
}
