package integration

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
)

const (
	syncJobKind       = "integration.sync"
	scheduleBatchSize = 200
)

// RequestSync schedules an integration's sync for syncAt at the latest, or for the end of its rate
// limit. A request during a sync causes another one.
func RequestSync(db *gorm.DB, integrationID uuid.UUID, syncAt time.Time) error {
	return advanceNextSync(db.Where("id = ?", integrationID), syncAt)
}

// RequestProjectSync is RequestSync, for now, for a project's integrations of the given kinds.
func RequestProjectSync(write *access.Write, kinds ...api.IntegrationProvider) error {
	return advanceNextSync(write.Tx.Where("project_id = ? AND kind IN ?", write.ProjectID, kinds), write.Now)
}

// SyncNow requests a sync on behalf of the installer or the project owner.
func (s *Service) SyncNow(ctx context.Context, actor access.Actor, integrationID uuid.UUID) (api.Integration, error) {
	if _, err := s.loadVisible(ctx, actor, integrationID); err != nil {
		return api.Integration{}, err
	}
	if err := RequestSync(s.platform.DB.WithContext(ctx), integrationID, s.platform.Clock.Now()); err != nil {
		return api.Integration{}, err
	}
	return s.loadResponse(ctx, "integrations.id = ?", integrationID)
}

func advanceNextSync(selection *gorm.DB, syncAt time.Time) error {
	err := selection.Model(&Integration{}).Where("next_sync_at > greatest(?, rate_limited_until)", syncAt).
		Update("next_sync_at", gorm.Expr("greatest(?, rate_limited_until)", syncAt)).Error
	if err != nil {
		return fmt.Errorf("request sync: %w", err)
	}
	return nil
}

// enqueueDueSyncs queues a job for each integration that is due, or whose worker has died.
func (s *Service) enqueueDueSyncs(ctx context.Context) error {
	if len(s.connectors) == 0 {
		return nil
	}
	now := s.platform.Clock.Now()
	return database.Transact(ctx, s.platform.DB, func(tx *database.Tx) error {
		var dueIDs []uuid.UUID
		err := tx.Raw(`
			UPDATE integrations SET lease_id = NULL, lease_expires_at = ? WHERE id = ANY(ARRAY(
				SELECT integrations.id FROM integrations JOIN projects ON projects.id = project_id
				WHERE state = 'connected' AND coalesce(lease_expires_at, next_sync_at) <= ?
					AND kind IN ? AND projects.deleted_at IS NULL
				ORDER BY coalesce(lease_expires_at, next_sync_at) LIMIT ?
				FOR NO KEY UPDATE OF integrations SKIP LOCKED))
			RETURNING id`,
			now.Add(leaseDuration), now, slices.Collect(maps.Keys(s.connectors)), scheduleBatchSize).Scan(&dueIDs).Error
		if err != nil {
			return fmt.Errorf("select due integrations: %w", err)
		}
		payloads := make([]any, len(dueIDs))
		for index, integrationID := range dueIDs {
			payloads[index] = integrationID
		}
		return s.platform.Jobs.Enqueue(tx, syncJobKind, payloads...)
	})
}
