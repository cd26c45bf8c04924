package platform_test

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/jobs"
	"tercet/server/test/testserver"
)

const jobKind = "test.job"

var errJobFailed = errors.New("job failed")

func enqueueJob(t *testing.T, server *testserver.Server) {
	t.Helper()
	require.NoError(t, database.Transact(t.Context(), server.DB, func(tx *database.Tx) error {
		return server.App.Jobs.Enqueue(tx, jobKind, "payload")
	}))
}

// registerHandler makes every attempt return result, and returns the number of attempts.
func registerHandler(server *testserver.Server, result error) *atomic.Int32 {
	var attemptCount atomic.Int32
	jobs.Register(server.App.Jobs, jobKind, func(context.Context, string) error {
		attemptCount.Add(1)
		return result
	})
	return &attemptCount
}

func waitForMail(t *testing.T, server *testserver.Server, email string) {
	t.Helper()
	require.Eventually(t, func() bool { return len(server.Mail.ListMessages(email)) > 0 }, testserver.WaitTimeout, 10*time.Millisecond)
}

func TestJobOfRolledBackTransactionNeverRuns(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	attemptCount := registerHandler(server, nil)

	err := database.Transact(t.Context(), server.DB, func(tx *database.Tx) error {
		return errors.Join(server.App.Jobs.Enqueue(tx, jobKind, "payload"), errJobFailed)
	})
	server.RunJobs(t)

	require.ErrorIs(t, err, errJobFailed)
	assert.Zero(t, attemptCount.Load())
}

func TestConcurrentWorkersRunJobOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	attemptCount := registerHandler(server, nil)
	enqueueJob(t, server)

	var workers sync.WaitGroup
	for range 4 {
		workers.Go(func() { assert.NoError(t, server.App.Jobs.RunDueJobs(t.Context())) })
	}
	workers.Wait()

	assert.EqualValues(t, 1, attemptCount.Load())
	assert.Zero(t, server.CountRows(t, "outbox"))
}

func TestFailedJobIsRetriedOnlyWhenDue(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	registerHandler(server, errJobFailed)
	enqueueJob(t, server)
	require.ErrorIs(t, server.App.Jobs.RunDueJobs(t.Context()), errJobFailed)

	server.Clock.Advance(2*time.Second - time.Millisecond)
	require.NoError(t, server.App.Jobs.RunDueJobs(t.Context()))
	server.Clock.Advance(time.Millisecond)
	assert.ErrorIs(t, server.App.Jobs.RunDueJobs(t.Context()), errJobFailed)
}

func TestPermanentFailureIsNotRetried(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	attemptCount := registerHandler(server, jobs.MarkPermanent(errJobFailed))
	enqueueJob(t, server)
	require.ErrorIs(t, server.App.Jobs.RunDueJobs(t.Context()), errJobFailed)

	server.Clock.Advance(time.Hour)
	server.RunJobs(t)

	assert.EqualValues(t, 1, attemptCount.Load())
}

func TestPanickingJobIsKeptForRetry(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	jobs.Register(server.App.Jobs, jobKind, func(context.Context, string) error { panic("unexpected state") })
	enqueueJob(t, server)

	err := server.App.Jobs.RunDueJobs(t.Context())

	require.ErrorContains(t, err, "unexpected state")
	assert.Equal(t, 1, server.CountRows(t, "outbox"))
}

func TestWorkerInAnotherProcessRunsJob(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.StartReplica(t, testserver.WithWorker())
	owner := server.CreateUser(t)
	project := owner.CreateProject(t, api.ProjectVisibilityPrivate)

	owner.Invite(t, project, "luis@example.com")

	waitForMail(t, server, "luis@example.com")
}

func TestWorkerRunsJobWithoutRedis(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, testserver.WithWorker(), withoutRedis(t))
	owner := server.CreateUser(t)
	project := owner.CreateProject(t, api.ProjectVisibilityPrivate)

	owner.Invite(t, project, "luis@example.com")

	waitForMail(t, server, "luis@example.com")
}

func TestWorkerRedispatchesJobThatRedisLost(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateUser(t)
	project := owner.CreateProject(t, api.ProjectVisibilityPrivate)
	owner.Invite(t, project, "luis@example.com")
	require.NoError(t, server.DB.Exec("UPDATE outbox SET dispatched_at = now() - interval '1 minute'").Error)

	server.StartReplica(t, testserver.WithWorker())

	waitForMail(t, server, "luis@example.com")
}
