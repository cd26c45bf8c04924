package projects_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/config"
	"tercet/server/test/testserver"
)

// holdProjectLock runs operation in a write that stays uncommitted until commit is called.
func holdProjectLock(t *testing.T, server *testserver.Server, project api.Project, operation func(*access.Write) error) (commit func()) {
	t.Helper()
	locked, released, outcome := make(chan error, 1), make(chan struct{}), make(chan error, 1)
	go func() {
		outcome <- server.App.Locker.WriteAsSystem(context.Background(), project.ID, func(write *access.Write) error {
			locked <- operation(write)
			<-released
			return nil
		})
	}()
	commit = sync.OnceFunc(func() {
		close(released)
		require.NoError(t, <-outcome)
	})
	t.Cleanup(commit)
	require.NoError(t, <-locked)
	return commit
}

func waitForBlockedWriter(t *testing.T, server *testserver.Server) {
	t.Helper()
	require.Eventually(t, func() bool {
		query := server.DB.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")
		return query.RowsAffected > 0
	}, testserver.WaitTimeout, 5*time.Millisecond)
}

func TestLockTimeoutAnswersServiceUnavailable(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateUser(t)
	project := owner.CreateProject(t, api.ProjectVisibilityPrivate)
	replica := server.StartReplica(t, testserver.WithConfig(func(c *config.Config) { c.DatabaseURL += "&lock_timeout=10ms" }))
	holdProjectLock(t, server, project, func(*access.Write) error { return nil })

	response := owner.WithServer(replica).Send(t, "POST", testserver.GetProjectPath(project)+"/tags", testserver.JSON{"name": "Venue"})

	response.RequireProblem(t, 503, "unavailable")
}
