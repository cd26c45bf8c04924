package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
	"golang.org/x/sync/semaphore"
)

const (
	taskType          = "outbox"
	pollInterval      = 250 * time.Millisecond
	taskCheckInterval = 100 * time.Millisecond
	enqueueTimeout    = time.Second
	// redisRetryDelay is how long a worker runs jobs itself after Redis has failed.
	redisRetryDelay = 5 * time.Second
	// redispatchDelay is how long a job that Redis has lost waits to be dispatched again.
	redispatchDelay   = 10 * time.Second
	dispatchBatchSize = 200
	// uniquenessPeriod is how long a batch that still waits in Redis is not queued a second time.
	uniquenessPeriod = time.Minute
	// coalescingDelay lets the jobs of many requests share one dispatch.
	coalescingDelay = 50 * time.Millisecond
)

// Worker runs a queue's jobs and periodic tasks. Any number of workers can share a database.
type Worker struct {
	queue       *Queue
	redis       redis.UniversalClient
	client      *asynq.Client
	queueName   string
	concurrency int
	// handlerSlots limits the running handlers of all batches to concurrency.
	handlerSlots *semaphore.Weighted
	redisRetryAt time.Time
}

// NewWorker returns a Worker. namespace separates deployments that share one Redis.
func NewWorker(queue *Queue, redisClient redis.UniversalClient, namespace string, concurrency int) *Worker {
	return &Worker{
		queue:        queue,
		redis:        redisClient,
		client:       asynq.NewClientFromRedisClient(redisClient),
		queueName:    namespace,
		concurrency:  concurrency,
		handlerSlots: semaphore.NewWeighted(int64(concurrency)),
	}
}

// Run executes jobs until ctx is canceled, and then waits for the running jobs.
func (w *Worker) Run(ctx context.Context) error {
	server := asynq.NewServerFromRedisClient(w.redis, asynq.Config{
		Concurrency:       w.concurrency,
		Queues:            map[string]int{w.queueName: 1},
		TaskCheckInterval: taskCheckInterval,
		// dispatch reports a Redis outage through the structured logger.
		LogLevel: asynq.FatalLevel,
	})
	if err := server.Start(asynq.HandlerFunc(w.handleTask)); err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}
	defer server.Shutdown()

	var loops sync.WaitGroup
	for _, task := range w.queue.periodicTasks {
		loops.Go(func() { w.runPeriodically(ctx, task.interval, nil, task.execute) })
	}
	w.runPeriodically(ctx, pollInterval, w.queue.enqueued, w.dispatchDueJobs)
	loops.Wait()
	return nil
}

// runPeriodically calls run at once, and again on each tick and each signal, until ctx is canceled.
func (w *Worker) runPeriodically(ctx context.Context, interval time.Duration, signal <-chan struct{}, run func(context.Context) error) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for ctx.Err() == nil {
		if err := run(ctx); err != nil && ctx.Err() == nil {
			w.queue.logger.Error("background work failed", "error", err)
		}
		select {
		case <-ctx.Done():
		case <-ticker.C:
		case <-signal:
		}
	}
}

func (w *Worker) dispatchDueJobs(ctx context.Context) error {
	for {
		var dueJobs []outboxJob
		err := w.queue.db.WithContext(ctx).Raw(`
			UPDATE outbox SET dispatched_at = now() WHERE id = ANY(ARRAY(
				SELECT id FROM outbox
				WHERE run_at <= ? AND failed_at IS NULL
					AND (dispatched_at IS NULL OR dispatched_at < now() - make_interval(secs => ?))
				ORDER BY run_at LIMIT ? FOR UPDATE SKIP LOCKED))
			RETURNING id, kind, attempt_count`, w.queue.clock.Now(), redispatchDelay.Seconds(), dispatchBatchSize).Scan(&dueJobs).Error
		if err != nil {
			return fmt.Errorf("select due jobs: %w", err)
		}
		w.dispatch(ctx, dueJobs)
		if len(dueJobs) < dispatchBatchSize {
			time.Sleep(coalescingDelay)
			return nil
		}
	}
}

// dispatch hands jobs to asynq, and runs them in this process while Redis is unavailable. A batch
// needs no more handler calls than an idle worker starts at once.
func (w *Worker) dispatch(ctx context.Context, dueJobs []outboxJob) {
	var localBatches errgroup.Group
	localBatches.SetLimit(w.concurrency)
	for _, batch := range w.queue.splitJobs(dueJobs, w.concurrency) {
		if !w.tryEnqueue(ctx, batch) {
			localBatches.Go(func() error { return w.runBatch(ctx, batch) })
		}
	}
	_ = localBatches.Wait() // runBatch logs its errors.
}

func (w *Worker) tryEnqueue(ctx context.Context, batch []outboxJob) bool {
	if time.Now().Before(w.redisRetryAt) {
		return false
	}
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	payload, _ := json.Marshal(batch) // UUIDs and integers always encode.
	task := asynq.NewTask(taskType, payload)
	_, err := w.client.EnqueueContext(ctx, task, asynq.Queue(w.queueName), asynq.MaxRetry(0), asynq.Unique(uniquenessPeriod))
	if errors.Is(err, asynq.ErrDuplicateTask) {
		return true
	}
	if err != nil {
		w.queue.logger.Warn("Redis is unavailable; running jobs locally", "error", err)
		w.redisRetryAt = time.Now().Add(redisRetryDelay)
	}
	return err == nil
}

func (w *Worker) handleTask(ctx context.Context, task *asynq.Task) error {
	var batch []outboxJob
	if err := json.Unmarshal(task.Payload(), &batch); err != nil {
		return fmt.Errorf("decode job batch: %w", err)
	}
	return w.runBatch(ctx, batch)
}

// runBatch always returns nil, since the outbox and not its caller retries a failed job.
func (w *Worker) runBatch(ctx context.Context, batch []outboxJob) error {
	if err := w.queue.executeBatch(ctx, listIDs(batch), w.handlerSlots); err != nil {
		w.queue.logger.Warn("job attempt failed", "error", err)
	}
	return nil
}
