//go:build unix

package faults_test

import (
	"io/fs"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/realtime"
	"tercet/server/test/mailsink"
	"tercet/server/test/testserver"
)

type JSON = testserver.JSON

// deployment holds what the processes of one test share.
type deployment struct {
	databaseName   string
	mediaDirectory string
	redis          *redisServer
	mail           *mailsink.Sink
	gateway        *pushGateway
}

// serverProcess is a running "tercet serve".
type serverProcess struct {
	*process
	*testserver.Server
}

func newDeployment(t *testing.T) *deployment {
	t.Helper()
	sink, err := mailsink.Start()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, sink.Close()) })
	return &deployment{
		databaseName:   cluster.createDatabase(t),
		mediaDirectory: t.TempDir(),
		redis:          startRedis(t),
		mail:           sink,
		gateway:        startPushGateway(t),
	}
}

func (d *deployment) getEnvironment() []string {
	return []string{
		"DATABASE_URL=" + cluster.getURL(d.databaseName),
		"DATABASE_MAX_CONNECTIONS=4",
		"REDIS_URL=" + d.redis.getURL(),
		"SMTP_URL=" + d.mail.URL,
		"MAIL_FROM=tercet@example.com",
		"PUBLIC_URL=http://127.0.0.1",
		"LISTEN_ADDRESS=127.0.0.1:0",
		"METRICS_ADDRESS=127.0.0.1:0",
		"SECRET_KEY=a-secret-key-that-only-tests-use",
		"MEDIA_DIRECTORY=" + d.mediaDirectory,
		"PUSH_GATEWAY_URL=" + d.gateway.url,
		"WORKER_CONCURRENCY=1",
	}
}

// startServer starts a process that runs no jobs.
func (d *deployment) startServer(t *testing.T) serverProcess {
	t.Helper()
	return d.attachProcess(t, startProcess(t, d.getEnvironment(), binaryPath, "serve", "-worker=false"))
}

func (d *deployment) attachProcess(t *testing.T, started *process) serverProcess {
	t.Helper()
	return serverProcess{process: started, Server: testserver.Attach(started.waitForURL(t, "api"), d.mail)}
}

func (d *deployment) startWorker(t *testing.T) *process {
	t.Helper()
	return startProcess(t, d.getEnvironment(), binaryPath, "worker")
}

func (d *deployment) query(t *testing.T, statement string) []string {
	t.Helper()
	return cluster.query(t, d.databaseName, statement)
}

func (d *deployment) getNamespace() string {
	return "tercet:" + d.databaseName
}

func (d *deployment) waitForJobs(t *testing.T) {
	t.Helper()
	waitUntil(t, "the outbox is empty", func() bool { return len(d.query(t, "SELECT kind FROM outbox")) == 0 })
}

// waitForSubscribers returns when processCount processes receive each other's live updates.
func (d *deployment) waitForSubscribers(t *testing.T, processCount int64) {
	t.Helper()
	channel := realtime.GetChannelName(d.getNamespace())
	waitUntil(t, "every process has subscribed", func() bool {
		return d.redis.client.PubSubNumSub(t.Context(), channel).Val()[channel] == processCount
	})
}

func (d *deployment) countMediaFiles(t *testing.T) int {
	t.Helper()
	return countFiles(t, d.mediaDirectory)
}

func countFiles(t *testing.T, directory string) (fileCount int) {
	t.Helper()
	require.NoError(t, filepath.WalkDir(directory, func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			fileCount++
		}
		return err
	}))
	return fileCount
}

// createProject returns a new user, whose alerts go to the push gateway, and their project.
func (s serverProcess) createProject(t *testing.T) (*testserver.Client, api.Project) {
	t.Helper()
	owner := s.CreateUser(t)
	owner.Send(t, http.MethodPut, "/device", JSON{"token": owner.ID, "platform": "ios"}).RequireSuccess(t)
	return owner, owner.CreateProject(t, api.ProjectVisibilityTransparent)
}

func (s serverProcess) scrapeMetrics(t *testing.T) string {
	t.Helper()
	return string(s.NewAnonymousClient().SendToURL(t, http.MethodGet, s.waitForURL(t, "metrics")+"/metrics", nil).RequireSuccess(t).Body)
}

// createReminder adds an item whose reminder waits for makeRemindersDue.
func createReminder(t *testing.T, client *testserver.Client, project api.Project, title string) {
	t.Helper()
	item := client.CreateItem(t, project, JSON{"title": title})
	client.Send(t, http.MethodPost, testserver.GetItemPath(item)+"/reminders", JSON{"fireAt": "9000-01-01T00:00:00Z"}).RequireSuccess(t)
}

// makeRemindersDue returns when a worker has turned every reminder into a push job.
func (d *deployment) makeRemindersDue(t *testing.T) {
	t.Helper()
	d.query(t, "UPDATE reminders SET fire_at = now() WHERE NOT sent")
	waitUntil(t, "every reminder is sent", func() bool { return len(d.query(t, "SELECT id::text FROM reminders WHERE NOT sent")) == 0 })
}
