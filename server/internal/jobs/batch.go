package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"tercet/server/internal/database"
	"tercet/server/internal/optional"
)

// deletionInterval bounds how long a finished job waits for the rest of its batch to be deleted.
const deletionInterval = 50 * time.Millisecond

// attemptOutcome is the result of one handler call.
type attemptOutcome struct {
	jobs []outboxJob
	err  error
}

// executeBatch makes one attempt at each job that is not finished, leased or scheduled for later.
// The jobs share the statements that lease and delete them, but their handler calls run concurrently
// and fail independently. Each call holds one of handlerSlots.
func (q *Queue) executeBatch(ctx context.Context, ids []uuid.UUID, handlerSlots *semaphore.Weighted) error {
	leasedJobs, err := q.leaseJobs(ctx, ids)
	if err != nil {
		return fmt.Errorf("lease %d jobs: %w", len(ids), err)
	}
	calls := q.splitJobs(leasedJobs, 1)
	outcomes := make(chan attemptOutcome, len(calls))
	for _, jobs := range calls {
		go func() { outcomes <- attemptOutcome{jobs, q.attemptJobs(ctx, jobs, handlerSlots)} }()
	}

	ticker := time.NewTicker(deletionInterval)
	defer ticker.Stop()
	var finishedIDs []uuid.UUID
	var errs []error
	for runningCount := len(calls); runningCount > 0; {
		select {
		case outcome := <-outcomes:
			runningCount--
			if outcome.err == nil {
				finishedIDs = append(finishedIDs, listIDs(outcome.jobs)...)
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

// splitJobs returns groups of one kind each, in the order of their first jobs. A group has all the
// jobs of a bulk kind, or up to maxSize of another.
func (q *Queue) splitJobs(jobs []outboxJob, maxSize int) [][]outboxJob {
	var groups [][]outboxJob
	lastIndexByKind := map[string]int{}
	for _, job := range jobs {
		index, exists := lastIndexByKind[job.Kind]
		if exists && (q.handlers[job.Kind].isBulk || len(groups[index]) < maxSize) {
			groups[index] = append(groups[index], job)
		} else {
			lastIndexByKind[job.Kind] = len(groups)
			groups = append(groups, []outboxJob{job})
		}
	}
	return groups
}

func listIDs(jobs []outboxJob) []uuid.UUID {
	return optional.MapList(jobs, func(job outboxJob) uuid.UUID { return job.ID })
}

// leaseJobs locks rows in ID order, so that overlapping batches do not deadlock.
func (q *Queue) leaseJobs(ctx context.Context, ids []uuid.UUID) ([]outboxJob, error) {
	now := q.clock.Now()
	var leasedJobs []outboxJob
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
