package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"tercet/server/internal/database"
)

// deletionInterval bounds how long a finished job waits for the rest of its batch to be deleted.
const deletionInterval = 50 * time.Millisecond

type jobOutcome struct {
	id  uuid.UUID
	err error
}

// executeBatch makes one attempt at each job that is not finished, leased or scheduled for later.
// The jobs share the statements that lease and delete them, but run concurrently and fail
// independently. Each holds one of handlerSlots while its handler runs.
func (q *Queue) executeBatch(ctx context.Context, ids []uuid.UUID, handlerSlots *semaphore.Weighted) error {
	leasedJobs, err := q.leaseJobs(ctx, ids)
	if err != nil {
		return fmt.Errorf("lease %d jobs: %w", len(ids), err)
	}
	outcomes := make(chan jobOutcome, len(leasedJobs))
	for _, job := range leasedJobs {
		go func() { outcomes <- jobOutcome{job.ID, q.attemptJob(ctx, job, handlerSlots)} }()
	}

	ticker := time.NewTicker(deletionInterval)
	defer ticker.Stop()
	var finishedIDs []uuid.UUID
	var errs []error
	for runningCount := len(leasedJobs); runningCount > 0; {
		select {
		case outcome := <-outcomes:
			runningCount--
			if outcome.err == nil {
				finishedIDs = append(finishedIDs, outcome.id)
			} else {
				errs = append(errs, outcome.err)
			}
		case <-ticker.C:
			if err := q.deleteJobs(ctx, finishedIDs); err != nil {
				errs = append(errs, err)
			}
			finishedIDs = nil
		}
	}
	return errors.Join(append(errs, q.deleteJobs(ctx, finishedIDs))...)
}

// leaseJobs locks rows in ID order, so that overlapping batches do not deadlock.
func (q *Queue) leaseJobs(ctx context.Context, ids []uuid.UUID) ([]leasedJob, error) {
	now := q.clock.Now()
	var leasedJobs []leasedJob
	err := q.db.WithContext(ctx).Raw(`
		UPDATE outbox SET run_at = ?, attempt_count = attempt_count + 1, dispatched_at = NULL
		WHERE id = ANY(ARRAY(
			SELECT id FROM outbox WHERE id = ANY(?) AND run_at <= ? AND failed_at IS NULL ORDER BY id FOR UPDATE))
		RETURNING id, kind, payload, attempt_count`, now.Add(leaseDuration), database.UUIDArray(ids), now).Scan(&leasedJobs).Error
	return leasedJobs, err
}

// deleteJobs works during shutdown too, so that a finished job is not repeated.
func (q *Queue) deleteJobs(ctx context.Context, ids []uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	return q.db.WithContext(context.WithoutCancel(ctx)).Exec("DELETE FROM outbox WHERE id = ANY(?)", database.UUIDArray(ids)).Error
}
