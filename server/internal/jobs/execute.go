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

	"tercet/server/internal/database"
	"tercet/server/internal/optional"
)

const (
	// leaseDuration bounds how long the job of a killed worker waits for another attempt.
	leaseDuration        = 15 * time.Second
	leaseRenewalInterval = leaseDuration / 3
	jobTimeout           = 10 * time.Minute
)

// outboxJob is a row of the outbox table. Its JSON form is an element of a task's payload, which is
// also the task's identity.
type outboxJob struct {
	ID      uuid.UUID
	Kind    string `json:"-"`
	Payload string `json:"-"`
	// AttemptCount keeps the attempt after a killed worker's from being taken for a duplicate task.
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

// RunDueJobs makes one handler call at a time, without Redis, until no job is due. It returns their
// errors.
func (q *Queue) RunDueJobs(ctx context.Context) error {
	var errs []error
	var attemptedIDs database.UUIDArray
	for {
		var dueJobs []outboxJob
		err := q.db.WithContext(ctx).Table("outbox").Select("id, kind").
			Where("run_at <= ? AND failed_at IS NULL AND id <> ALL(?)", q.clock.Now(), attemptedIDs).
			Order("run_at, ctid").Find(&dueJobs).Error
		if err != nil || len(dueJobs) == 0 {
			return errors.Join(append(errs, err)...)
		}
		for _, jobs := range q.splitJobs(dueJobs, 1) {
			errs = append(errs, q.executeBatch(ctx, listIDs(jobs), semaphore.NewWeighted(1)))
		}
		attemptedIDs = append(attemptedIDs, listIDs(dueJobs)...)
	}
}

// attemptJobs passes leased jobs of one kind to one handler call. After a failure it schedules their
// retries; after a success the caller must delete them.
func (q *Queue) attemptJobs(ctx context.Context, jobs []outboxJob, handlerSlots *semaphore.Weighted) error {
	first := jobs[0]
	handlerErr := q.renewLeasesDuring(ctx, jobs, func() error {
		if err := handlerSlots.Acquire(ctx, 1); err != nil {
			return err
		}
		defer handlerSlots.Release(1)
		start := time.Now()
		err := q.callHandler(ctx, jobs)
		for range jobs {
			q.metrics.ObserveJob(first.Kind, err, time.Since(start))
		}
		return err
	})
	if handlerErr == nil {
		return nil
	}
	errs := []error{fmt.Errorf("job %s %s (1 of %d), attempt %d: %w", first.Kind, first.ID, len(jobs), first.AttemptCount, handlerErr)}
	for _, job := range jobs {
		// The failure is recorded during shutdown too.
		columns := planRetry(handlerErr, job.AttemptCount, q.clock.Now())
		errs = append(errs, q.selectLeased(context.WithoutCancel(ctx), job).Updates(columns).Error)
	}
	return errors.Join(errs...)
}

func (q *Queue) callHandler(ctx context.Context, jobs []outboxJob) error {
	registered, ok := q.handlers[jobs[0].Kind]
	if !ok {
		// During a deployment, a newer worker may know the kind.
		return errors.New("no handler is registered")
	}
	ctx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	return recoverPanic(func() error { return registered.run(ctx, jobs) })
}

// renewLeasesDuring calls run, and renews the leases of jobs until it returns.
func (q *Queue) renewLeasesDuring(ctx context.Context, jobs []outboxJob, run func() error) error {
	outcome := make(chan error, 1)
	go func() { outcome <- run() }()

	for {
		select {
		case err := <-outcome:
			return err
		case <-time.After(leaseRenewalInterval):
			if err := q.selectLeased(ctx, jobs...).Update("run_at", q.clock.Now().Add(leaseDuration)).Error; err != nil {
				q.logger.Warn("renew job leases", "kind", jobs[0].Kind, "error", err)
			}
		}
	}
}

// selectLeased matches the row of each job unless a later attempt has taken over its lease.
func (q *Queue) selectLeased(ctx context.Context, jobs ...outboxJob) *gorm.DB {
	leases := optional.MapList(jobs, func(job outboxJob) []any { return []any{job.ID, job.AttemptCount} })
	return q.db.WithContext(ctx).Table("outbox").Where("(id, attempt_count) IN ?", leases)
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
