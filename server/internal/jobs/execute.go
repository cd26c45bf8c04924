package jobs

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	// leaseDuration bounds how long the job of a killed worker waits for another attempt.
	leaseDuration        = 15 * time.Second
	leaseRenewalInterval = leaseDuration / 3
	jobTimeout           = 10 * time.Minute
)

type leasedJob struct {
	ID           uuid.UUID
	Kind         string
	Payload      string
	AttemptCount int
}

// RunPeriodicTasks runs each periodic task once, and returns their errors.
func (q *Queue) RunPeriodicTasks(ctx context.Context) error {
	var errs []error
	for _, task := range q.periodicTasks {
		errs = append(errs, task.execute(ctx))
	}
	return errors.Join(errs...)
}

// RunDueJobs runs jobs one at a time, without Redis, until none is due. It returns their errors.
func (q *Queue) RunDueJobs(ctx context.Context) error {
	var errs []error
	attemptedIDs := map[uuid.UUID]bool{}
	for {
		var dueIDs []uuid.UUID
		err := q.db.WithContext(ctx).Table("outbox").Where("run_at <= ? AND failed_at IS NULL", q.clock.Now()).
			Order("run_at, ctid").Pluck("id", &dueIDs).Error
		previousCount := len(attemptedIDs)
		for _, id := range dueIDs {
			if !attemptedIDs[id] {
				attemptedIDs[id] = true
				errs = append(errs, q.executeJob(ctx, id))
			}
		}
		if err != nil || len(attemptedIDs) == previousCount {
			return errors.Join(append(errs, err)...)
		}
	}
}

// executeJob makes one attempt at a job, unless it is finished, leased or not due.
func (q *Queue) executeJob(ctx context.Context, id uuid.UUID) error {
	now := q.clock.Now()
	var job leasedJob
	result := q.db.WithContext(ctx).Raw(`
		UPDATE outbox SET run_at = ?, attempt_count = attempt_count + 1, dispatched_at = NULL
		WHERE id = ? AND run_at <= ? AND failed_at IS NULL
		RETURNING id, kind, payload, attempt_count`, now.Add(leaseDuration), id, now).Scan(&job)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}

	start := time.Now()
	handlerErr := q.callHandler(ctx, job)
	q.metrics.ObserveJob(job.Kind, handlerErr, time.Since(start))
	// The outcome is recorded during shutdown too, so that a finished job is not repeated.
	ctx = context.WithoutCancel(ctx)
	if handlerErr == nil {
		return q.db.WithContext(ctx).Exec("DELETE FROM outbox WHERE id = ?", id).Error
	}
	err := q.selectLeased(ctx, job).Updates(planRetry(handlerErr, job.AttemptCount, q.clock.Now())).Error
	return errors.Join(fmt.Errorf("job %s %s, attempt %d: %w", job.Kind, id, job.AttemptCount, handlerErr), err)
}

// callHandler runs the job's handler, and renews the lease until it returns.
func (q *Queue) callHandler(ctx context.Context, job leasedJob) error {
	handle, ok := q.handlers[job.Kind]
	if !ok {
		// During a deployment, a newer worker may know the kind.
		return errors.New("no handler is registered")
	}
	handlerCtx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	outcome := make(chan error, 1)
	go func() {
		outcome <- recoverPanic(func() error { return handle(handlerCtx, []byte(job.Payload)) })
	}()

	for {
		select {
		case err := <-outcome:
			return err
		case <-time.After(leaseRenewalInterval):
			if err := q.selectLeased(ctx, job).Update("run_at", q.clock.Now().Add(leaseDuration)).Error; err != nil {
				q.logger.Warn("renew job lease", "job", job.ID, "error", err)
			}
		}
	}
}

// selectLeased matches the job's row unless a later attempt has taken over its lease.
func (q *Queue) selectLeased(ctx context.Context, job leasedJob) *gorm.DB {
	return q.db.WithContext(ctx).Table("outbox").Where("id = ? AND attempt_count = ?", job.ID, job.AttemptCount)
}

func (t periodicTask) execute(ctx context.Context) error {
	if err := recoverPanic(func() error { return t.run(ctx) }); err != nil {
		return fmt.Errorf("periodic task %s: %w", t.name, err)
	}
	return nil
}

func recoverPanic(run func() error) (err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	return run()
}
