// Package jobs runs background work. A job is a row of the outbox table, written in the transaction
// that causes it. The outbox owns leases and retries; asynq only carries row IDs to workers, so
// losing Redis loses no job.
package jobs

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/clock"
	"tercet/server/internal/database"
	"tercet/server/internal/metrics"
)

type handler struct {
	// isBulk lets one call of run take many jobs. Otherwise it gets exactly one.
	isBulk bool
	run    func(ctx context.Context, jobs []outboxJob) error
}

type periodicTask struct {
	name     string
	interval time.Duration
	run      func(ctx context.Context) error
}

// Queue stores jobs, and holds the handlers and periodic tasks that are registered at startup.
type Queue struct {
	db            *gorm.DB
	clock         clock.Clock
	logger        *slog.Logger
	metrics       *metrics.Metrics
	handlers      map[string]handler
	periodicTasks []periodicTask
	// enqueued wakes this process's worker ahead of its next poll.
	enqueued chan struct{}
}

// NewQueue returns a Queue without handlers.
func NewQueue(db *gorm.DB, clock clock.Clock, logger *slog.Logger, metrics *metrics.Metrics) *Queue {
	return &Queue{db: db, clock: clock, logger: logger, metrics: metrics, handlers: map[string]handler{}, enqueued: make(chan struct{}, 1)}
}

// Register sets the handler of a job kind. A job runs at least once, so handle must tolerate a
// repeat, and must read current state instead of trusting its payload.
func Register[Payload any](queue *Queue, kind string, handle func(ctx context.Context, payload Payload) error) {
	queue.handlers[kind] = newHandler(false, func(ctx context.Context, payloads []Payload) error {
		return handle(ctx, payloads[0])
	})
}

// RegisterBulk is Register for a handler that takes the jobs that are due together in one call.
// After an error, all of them are retried.
func RegisterBulk[Payload any](queue *Queue, kind string, handle func(ctx context.Context, payloads []Payload) error) {
	queue.handlers[kind] = newHandler(true, handle)
}

func newHandler[Payload any](isBulk bool, handle func(ctx context.Context, payloads []Payload) error) handler {
	return handler{isBulk: isBulk, run: func(ctx context.Context, jobs []outboxJob) error {
		payloads := make([]Payload, len(jobs))
		for index, job := range jobs {
			if err := json.Unmarshal([]byte(job.Payload), &payloads[index]); err != nil {
				return MarkPermanent(fmt.Errorf("decode payload of job %s: %w", job.ID, err))
			}
		}
		return handle(ctx, payloads)
	}}
}

// RegisterPeriodic makes every worker call run at its start and then once per interval. Workers do
// not coordinate, so run must be safe to run concurrently.
func (q *Queue) RegisterPeriodic(name string, interval time.Duration, run func(ctx context.Context) error) {
	q.periodicTasks = append(q.periodicTasks, periodicTask{name: name, interval: interval, run: run})
}

// Enqueue stores one job per payload, due as soon as tx commits.
func (q *Queue) Enqueue(tx *database.Tx, kind string, payloads ...any) error {
	if len(payloads) == 0 {
		return nil
	}
	encoded, err := json.Marshal(payloads)
	if err != nil {
		return fmt.Errorf("encode %s payloads: %w", kind, err)
	}
	err = tx.Exec(`
		INSERT INTO outbox (id, kind, payload, run_at)
		SELECT gen_random_uuid(), ?, jsonb_array_elements(?::jsonb), ?`, kind, string(encoded), q.clock.Now()).Error
	if err != nil {
		return fmt.Errorf("enqueue %s: %w", kind, err)
	}
	tx.AfterCommit(q.wakeWorker)
	return nil
}

// EnqueueReturning executes statement and, in the same round trip, stores one job per row that it
// returns. It returns the payloads, whose JSON names must be the names of the returned columns.
func EnqueueReturning[Payload any](queue *Queue, tx *database.Tx, kind string, statement clause.Expr) ([]Payload, error) {
	query := tx.Raw(`
		WITH returned AS (?)
		INSERT INTO outbox (id, kind, payload, run_at)
		SELECT gen_random_uuid(), ?, to_jsonb(returned), ? FROM returned
		RETURNING payload`, statement, kind, queue.clock.Now())
	payloads, err := database.ScanRows(query, 1, func(payload *Payload) []any { return []any{database.NewJSONScanner(payload)} })
	if len(payloads) > 0 {
		tx.AfterCommit(queue.wakeWorker)
	}
	return payloads, err
}

func (q *Queue) wakeWorker() {
	select {
	case q.enqueued <- struct{}{}:
	default:
	}
}

// DeleteExpired deletes the failed jobs that are past their retention period.
func DeleteExpired(db *gorm.DB, now time.Time) error {
	return database.DeleteInBatches(db, "outbox", "failed_at < ?", now.Add(-failedJobRetention))
}
