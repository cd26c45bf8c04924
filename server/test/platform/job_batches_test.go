package platform_test

import (
	"context"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/database"
	"tercet/server/internal/jobs"
	"tercet/server/test/testserver"
)

// startBacklog runs handle for each of payloads, on a worker with the given concurrency.
func startBacklog(t *testing.T, concurrency int, handle func(context.Context, string) error, payloads ...any) *testserver.Server {
	t.Helper()
	server := testserver.New(t)
	jobs.Register(server.App.Jobs, jobKind, handle)
	startWorker(t, server, concurrency, payloads...)
	return server
}

// startBulkBacklog is startBacklog for a bulk handler, with a concurrency of 1.
func startBulkBacklog(t *testing.T, handle func(context.Context, []string) error, payloads ...any) *testserver.Server {
	t.Helper()
	server := testserver.New(t)
	jobs.RegisterBulk(server.App.Jobs, jobKind, handle)
	startWorker(t, server, 1, payloads...)
	return server
}

// startWorker first enqueues payloads in one transaction, so that one dispatch finds them all.
func startWorker(t *testing.T, server *testserver.Server, concurrency int, payloads ...any) {
	t.Helper()
	require.NoError(t, database.Transact(t.Context(), server.DB, func(tx *database.Tx) error {
		return server.App.Jobs.Enqueue(tx, jobKind, payloads...)
	}))

	worker := jobs.NewWorker(server.App.Jobs, server.App.Redis, server.App.Namespace, concurrency)
	outcome := make(chan error, 1)
	go func() { outcome <- worker.Run(t.Context()) }()
	t.Cleanup(func() { assert.NoError(t, <-outcome) })
}

// waitForOutbox returns when the payloads of the rows that match condition are the expected ones.
func waitForOutbox(t *testing.T, server *testserver.Server, condition string, expected ...string) {
	t.Helper()
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		var payloads []string
		require.NoError(collect, server.DB.Raw("SELECT payload #>> '{}' FROM outbox WHERE "+condition).Scan(&payloads).Error)
		assert.ElementsMatch(collect, expected, payloads)
	}, testserver.WaitTimeout, 10*time.Millisecond)
}

func TestBacklogOfSeveralBatchesRunsEachJobOnce(t *testing.T) {
	t.Parallel()
	const jobCount = 25
	var attemptCount atomic.Int32
	server := startBacklog(t, 10, func(context.Context, string) error {
		attemptCount.Add(1)
		return nil
	}, slices.Repeat([]any{"payload"}, jobCount)...)

	waitForOutbox(t, server, "true")

	assert.EqualValues(t, jobCount, attemptCount.Load())
}

func TestSlowJobDoesNotDelayItsBatch(t *testing.T) {
	t.Parallel()
	server := startBacklog(t, 3, func(_ context.Context, payload string) error {
		if payload == "slow" {
			<-t.Context().Done()
		}
		return nil
	}, "fast", "slow", "fast")

	waitForOutbox(t, server, "true", "slow")
}

func TestFailedJobIsRetriedWithoutItsBatch(t *testing.T) {
	t.Parallel()
	server := startBacklog(t, 3, func(_ context.Context, payload string) error {
		if payload == "failing" {
			return errJobFailed
		}
		return nil
	}, "succeeding", "failing", "succeeding")

	waitForOutbox(t, server, "last_error IS NOT NULL", "failing")
	waitForOutbox(t, server, "true", "failing")
}

func TestBatchesShareWorkerConcurrency(t *testing.T) {
	t.Parallel()
	const concurrency = 2
	var startedCount atomic.Int32
	server := startBacklog(t, concurrency, func(context.Context, string) error {
		startedCount.Add(1)
		<-t.Context().Done()
		return nil
	}, "a", "b", "c", "d")

	waitForOutbox(t, server, "attempt_count = 1", "a", "b", "c", "d")
	require.Eventually(t, func() bool { return startedCount.Load() >= concurrency }, testserver.WaitTimeout, 10*time.Millisecond)

	assert.EqualValues(t, concurrency, startedCount.Load())
}

func TestBulkHandlerGetsDueJobsInOneCall(t *testing.T) {
	t.Parallel()
	calls := make(chan []string, 3)
	server := startBulkBacklog(t, func(_ context.Context, payloads []string) error {
		calls <- payloads
		return nil
	}, "a", "b", "c")

	waitForOutbox(t, server, "true")

	assert.ElementsMatch(t, []string{"a", "b", "c"}, <-calls)
}

func TestFailedBulkCallSchedulesRetryOfEachJob(t *testing.T) {
	t.Parallel()
	server := startBulkBacklog(t, func(context.Context, []string) error { return errJobFailed }, "a", "b")

	waitForOutbox(t, server, "last_error IS NOT NULL AND failed_at IS NULL", "a", "b")
}
