//go:build unix

package faults_test

import (
	"bytes"
	"cmp"
	"io"
	"log/slog"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/httpapi"
	"tercet/server/test/testserver"
)

const shortTimeout = 500 * time.Millisecond

// timeoutFixture has a server with the default timeouts to arrange a test, and a replica with one
// short timeout for its slow client.
type timeoutFixture struct {
	owner      *testserver.Client
	project    api.Project
	item       api.Item
	replica    *testserver.Server
	replicaLog *outputBuffer
}

// newTimeoutFixture gives the replica each timeout that is set in timeouts, and disables the others.
func newTimeoutFixture(t *testing.T, timeouts httpapi.Timeouts) timeoutFixture {
	t.Helper()
	t.Parallel()
	server := testserver.New(t)
	f := timeoutFixture{owner: server.CreateUser(t), replicaLog: &outputBuffer{}}
	f.project = f.owner.CreateProject(t, api.ProjectVisibilityPrivate)
	f.item = f.owner.CreateItem(t, f.project)
	f.replica = server.StartReplica(t, func(replica *testserver.Server) {
		replica.Dependencies.Logger = slog.New(slog.NewJSONHandler(f.replicaLog, nil))
		replica.Dependencies.Timeouts = httpapi.Timeouts{
			Header:   cmp.Or(timeouts.Header, time.Hour),
			Body:     cmp.Or(timeouts.Body, time.Hour),
			Stall:    cmp.Or(timeouts.Stall, time.Hour),
			Transfer: cmp.Or(timeouts.Transfer, time.Hour),
		}
	})
	return f
}

func (f timeoutFixture) waitForLog(t *testing.T, text string) {
	t.Helper()
	waitUntil(t, "the server logs "+text, func() bool { return strings.Contains(f.replicaLog.getOutput(), text) })
}

func TestClientThatNeverFinishesItsHeadersIsDropped(t *testing.T) {
	f := newTimeoutFixture(t, httpapi.Timeouts{Header: shortTimeout})

	_, err := io.ReadAll(sendRawRequest(t, f.replica, formatRequestHead(f.owner, http.MethodGet, "/me")))

	assert.NotErrorIs(t, err, os.ErrDeadlineExceeded)
}

func TestStalledJSONBodyAnswers408(t *testing.T) {
	f := newTimeoutFixture(t, httpapi.Timeouts{Body: shortTimeout})
	head := formatRequestHead(f.owner, http.MethodPost, "/projects") + "Content-Type: application/json\r\nContent-Length: 100\r\n\r\n"

	status, _, _ := readResponse(t, sendRawRequest(t, f.replica, head+`{"name":`))

	assert.Equal(t, http.StatusRequestTimeout, status)
}

func TestUploadThatStallsBeforeItsFileAnswers408(t *testing.T) {
	f := newTimeoutFixture(t, httpapi.Timeouts{Stall: shortTimeout})
	head := formatRequestHead(f.owner, http.MethodPost, testserver.GetItemPath(f.item)+"/attachments") +
		"Content-Type: multipart/form-data; boundary=boundary\r\nContent-Length: 1000\r\n\r\n"

	status, _, _ := readResponse(t, sendRawRequest(t, f.replica, head))

	assert.Equal(t, http.StatusRequestTimeout, status)
}

func TestUploadThatStallsInItsFileAnswers408AndLeavesNoFile(t *testing.T) {
	f := newTimeoutFixture(t, httpapi.Timeouts{Stall: shortTimeout})

	status, _, _ := readResponse(t, startPartialUpload(t, f.owner.WithServer(f.replica), f.item, uuid.NewString()))

	assert.Equal(t, http.StatusRequestTimeout, status)
	assert.Zero(t, countFiles(t, f.replica.Config.MediaDirectory))
}

func TestStalledUploadsBlockNoWrite(t *testing.T) {
	t.Parallel()
	// There are more uploads than database connections.
	const uploadCount = 8
	d := newDeployment(t)
	owner, project := d.startServer(t).createProject(t)
	item := owner.CreateItem(t, project)
	for range uploadCount {
		startPartialUpload(t, owner, item, uuid.NewString())
	}
	waitUntil(t, "every upload has begun", func() bool { return d.countMediaFiles(t) == uploadCount })

	owner.UpdateItem(t, item, JSON{"title": "Book the marquee"})

	assert.Equal(t, uploadCount, d.countMediaFiles(t), "the write must not wait for the uploads to end")
}

func TestDownloadThatIsNeverReadIsDropped(t *testing.T) {
	f := newTimeoutFixture(t, httpapi.Timeouts{Stall: shortTimeout})
	// The file is larger than the kernel's socket buffers.
	attachmentPath := uploadFile(t, f.owner, f.item, bytes.Repeat(fileContent, 800))

	connection := sendRawRequest(t, f.replica, formatRequestHead(f.owner, http.MethodGet, attachmentPath+"/content")+"\r\n")
	f.waitForLog(t, "/attachments/:id/content")

	_, _, err := readResponse(t, connection)
	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestExportThatIsNeverReadIsDropped(t *testing.T) {
	f := newTimeoutFixture(t, httpapi.Timeouts{Stall: shortTimeout})
	// The export is larger than the kernel's socket buffers.
	require.NoError(t, f.replica.DB.Exec(`INSERT INTO comments (id, item_id, project_id, author_id, kind, text, search_text, created_at)
		SELECT gen_random_uuid(), id, project_id, created_by, 'comment', repeat('a', 4000), '', now()
		FROM items, generate_series(1, 9000)`).Error)
	head := formatRequestHead(f.owner, http.MethodGet, testserver.GetProjectPath(f.project)+"/export.json")

	connection := sendRawRequest(t, f.replica, head+"\r\n")
	f.waitForLog(t, "export aborted")

	_, _, err := readResponse(t, connection)
	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestSocketThatNeverReadsIsDroppedWithoutAffectingOthers(t *testing.T) {
	t.Parallel()
	owner, project := newDeployment(t).startServer(t).createProject(t)
	stalledSocket, readingSocket := owner.ConnectLive(t), owner.ConnectLive(t)
	require.NoError(t, stalledSocket.SetWriteDeadline(time.Now().Add(waitTimeout)))

	// Each ping makes the server queue a pong.
	var err error
	for err == nil {
		err = stalledSocket.WriteJSON(api.LiveClientMessage{Type: api.LiveClientMessageTypePing})
	}
	owner.CreateItem(t, project)

	assert.False(t, os.IsTimeout(err), "the server must close the socket")
	assert.Equal(t, project.ID, *readingSocket.WaitForMessage(t, api.LiveMessageTypeProjectChanged).ProjectID)
}
