package jobs

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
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
				errs = append(errs, q.executeBatch(ctx, []uuid.UUID{id}, semaphore.NewWeighted(1)))
			}
		}
		if err != nil || len(attemptedIDs) == previousCount {
			return errors.Join(append(errs, err)...)
		}
	}
}

// attemptJob runs a leased job. After a failure it schedules the retry; after a success the caller
// must delete the job.
func (q *Queue) attemptJob(ctx context.Context, job leasedJob, handlerSlots *semaphore.Weighted) error {
	handlerErr := q.renewLeaseDuring(ctx, job, func() error {
		if err := handlerSlots.Acquire(ctx, 1); err != nil {
			return err
		}
		defer handlerSlots.Release(1)
		start := time.Now()
		err := q.callHandler(ctx, job)
		q.metrics.ObserveJob(job.Kind, err, time.Since(start))
		return err
	})
	if handlerErr == nil {
		return nil
	}
	// The failure is recorded during shutdown too.
	err := q.selectLeased(context.WithoutCancel(ctx), job).Updates(planRetry(handlerErr, job.AttemptCount, q.clock.Now())).Error
	return errors.Join(fmt.Errorf("job %s %s, attempt %d: %w", job.Kind, job.ID, job.AttemptCount, handlerErr), err)
}

func (q *Queue) callHandler(ctx context.Context, job leasedJob) error {
	handle, ok := q.handlers[job.Kind]
	if !ok {
		// During a deployment, a newer worker may know the kind.
		return errors.New("no handler is registered")
	}
	ctx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	return recoverPanic(func() error { return handle(ctx, []byte(job.Payload)) })
}

// renewLeaseDuring calls run, and renews the job's lease until it returns.
func (q *Queue) renewLeaseDuring(ctx context.Context, job leasedJob, run func() error) error {
	outcome := make(chan error, 1)
	go func() { outcome <- run() }()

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
