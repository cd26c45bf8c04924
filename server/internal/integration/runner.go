package integration

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/integration/provider"
)

const (
	// leaseDuration bounds how long the sync of a killed worker waits for another.
	leaseDuration        = time.Minute
	leaseRenewalInterval = leaseDuration / 4
	minRetryDelay        = 5 * time.Second
	maxRetryDelay        = 30 * time.Minute
	// silentFailureCount is how many consecutive outages pass before users are told.
	silentFailureCount = 2
)

// runSync handles a sync job. The integration's row schedules retries, so a failed sync is a
// finished job.
func (s *Service) runSync(ctx context.Context, integrationID uuid.UUID) error {
	session, err := s.acquireSession(ctx, integrationID)
	if err != nil || session == nil {
		return err
	}
	syncCtx, stopRenewing := context.WithCancel(ctx)
	defer stopRenewing()
	go session.renewLease(syncCtx, stopRenewing)

	syncErr := s.connectors[session.Kind].Sync(syncCtx, session)
	err = s.finishSync(context.WithoutCancel(ctx), session, syncErr)
	if errors.Is(err, errLeaseLost) || apperror.HasStatus(err, http.StatusNotFound) {
		// The integration was disconnected or reconfigured, or its project deleted.
		return nil
	}
	return err
}

// acquireSession takes the lease that the scheduler reserved. It returns nil if another job has it.
func (s *Service) acquireSession(ctx context.Context, integrationID uuid.UUID) (*Session, error) {
	db := s.platform.DB.WithContext(ctx)
	var rows []Integration
	if err := db.Find(&rows, "id = ?", integrationID).Error; err != nil || len(rows) == 0 {
		return nil, err
	}
	connector, err := s.getConnector(rows[0].Kind)
	if err != nil {
		return nil, err
	}

	now := s.platform.Clock.Now()
	var leased Integration
	result := db.Raw(`
		UPDATE integrations SET lease_id = gen_random_uuid(), lease_expires_at = ?, next_sync_at = ?
		WHERE id = ? AND state = 'connected' AND lease_id IS NULL AND lease_expires_at IS NOT NULL
		RETURNING *`, now.Add(leaseDuration), now.Add(connector.PollInterval), integrationID).Scan(&leased)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &Session{Integration: leased, Client: s.newAccountClient(leased.AccountID, connector.Provider), platform: s.platform}, nil
}

// finishSync releases the lease and records the outcome.
func (s *Service) finishSync(ctx context.Context, session *Session, syncErr error) error {
	if errors.Is(syncErr, errLeaseLost) {
		return syncErr
	}
	if syncErr != nil {
		s.platform.Logger.Warn("sync failed", "kind", session.Kind, "integration", session.ID, "error", syncErr)
	}
	if errors.Is(syncErr, provider.ErrGrantRevoked) {
		return s.markRevoked(ctx, session.Integration)
	}

	changes, reason := planNextSync(session.Integration, syncErr, s.platform.Clock.Now())
	changes["error_reason"], changes["lease_id"], changes["lease_expires_at"] = reason, nil, nil
	if err := session.updateLeased(s.platform.DB.WithContext(ctx), changes); err != nil {
		return err
	}
	// An uneventful sync leaves the project's version alone, so that no app refetches.
	if formatReason(reason) == formatReason(session.ErrorReason) {
		return nil
	}
	return s.platform.Locker.WriteAsSystem(ctx, session.ProjectID, func(write *access.Write) error {
		return write.MarkChanged(api.ProjectResourceIntegrations)
	})
}

func planNextSync(integration Integration, syncErr error, now time.Time) (changes map[string]any, reason *api.IntegrationErrorReason) {
	if syncErr == nil {
		return map[string]any{"last_sync_at": now, "failure_count": 0}, nil
	}
	retryAt := now.Add(min(minRetryDelay<<min(integration.FailureCount, 16), maxRetryDelay))
	// An earlier next_sync_at is the next poll, or a request made during this sync. Keeping it stops
	// one event that always fails from delaying the others.
	changes = map[string]any{"failure_count": integration.FailureCount + 1, "next_sync_at": gorm.Expr("least(next_sync_at, ?)", retryAt)}
	if rateLimit, isRateLimit := errors.AsType[*provider.RateLimitError](syncErr); isRateLimit {
		if rateLimit.RetryAfter > 0 {
			retryAt = now.Add(rateLimit.RetryAfter)
		}
		changes["next_sync_at"], changes["rate_limited_until"] = retryAt, retryAt
		return changes, integration.ErrorReason
	}

	failure := classifyFailure(syncErr)
	if failure == api.IntegrationErrorReasonProviderUnavailable && integration.FailureCount < silentFailureCount {
		return changes, integration.ErrorReason
	}
	return changes, &failure
}

func formatReason(reason *api.IntegrationErrorReason) string {
	if reason == nil {
		return ""
	}
	return string(*reason)
}

// renewLease extends the lease until ctx ends, and calls cancel when the lease is lost.
func (s *Session) renewLease(ctx context.Context, cancel context.CancelFunc) {
	ticker := time.NewTicker(leaseRenewalInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
		changes := map[string]any{"lease_expires_at": s.platform.Clock.Now().Add(leaseDuration)}
		if err := s.updateLeased(s.platform.DB.WithContext(ctx), changes); err != nil {
			cancel()
		}
	}
}

func (s *Session) updateLeased(db *gorm.DB, changes map[string]any) error {
	result := s.selectLeased(db).Updates(changes)
	if result.Error != nil {
		return fmt.Errorf("update integration %s: %w", s.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return errLeaseLost
	}
	return nil
}
