//go:build unix

package faults_test

import (
	"bytes"
	"io"
	"net"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

func TestClientThatNeverFinishesItsHeadersIsDropped(t *testing.T) {
	t.Parallel()
	owner, project := newDeployment(t).startServer(t).createProject(t)

	connection := sendRawRequest(t, owner.Server, formatRequestHead(owner, http.MethodGet, "/me"))
	owner.CreateItem(t, project)

	_, err := io.ReadAll(connection)
	assert.NotErrorIs(t, err, os.ErrDeadlineExceeded)
}

func TestStalledJSONBodyAnswers408(t *testing.T) {
	t.Parallel()
	owner, _ := newDeployment(t).startServer(t).createProject(t)
	head := formatRequestHead(owner, http.MethodPost, "/projects") + "Content-Type: application/json\r\nContent-Length: 100\r\n\r\n"

	status, _, _ := readResponse(t, sendRawRequest(t, owner.Server, head+`{"name":`))

	assert.Equal(t, http.StatusRequestTimeout, status)
}

func TestUploadThatStallsBeforeItsFileAnswers408(t *testing.T) {
	t.Parallel()
	owner, project := newDeployment(t).startServer(t).createProject(t)
	head := formatRequestHead(owner, http.MethodPost, testserver.GetItemPath(owner.CreateItem(t, project))+"/attachments") +
		"Content-Type: multipart/form-data; boundary=boundary\r\nContent-Length: 1000\r\n\r\n"

	status, _, _ := readResponse(t, sendRawRequest(t, owner.Server, head))

	assert.Equal(t, http.StatusRequestTimeout, status)
}

func TestStalledUploadsAreDroppedAndBlockNoWrite(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	owner, project := d.startServer(t).createProject(t)
	item := owner.CreateItem(t, project)
	// There are more uploads than database connections.
	connections := make([]net.Conn, 8)
	for index := range connections {
		connections[index] = startPartialUpload(t, owner, item, uuid.NewString())
	}
	waitUntil(t, "every upload has begun", func() bool { return d.countMediaFiles(t) == len(connections) })

	owner.UpdateItem(t, item, JSON{"title": "Book the marquee"})

	assert.Equal(t, len(connections), d.countMediaFiles(t), "the write must not wait for the uploads to end")
	for _, connection := range connections {
		status, _, _ := readResponse(t, connection)
		assert.Equal(t, http.StatusRequestTimeout, status)
	}
	assert.Zero(t, d.countMediaFiles(t))
}

func TestDownloadThatIsNeverReadIsDropped(t *testing.T) {
	t.Parallel()
	server := newDeployment(t).startServer(t)
	owner, project := server.createProject(t)
	// The file is larger than the kernel's socket buffers.
	attachmentPath := uploadFile(t, owner, owner.CreateItem(t, project), bytes.Repeat(fileContent, 800))

	connection := sendRawRequest(t, server.Server, formatRequestHead(owner, http.MethodGet, attachmentPath+"/content")+"\r\n")
	owner.CreateItem(t, project)
	waitUntil(t, "the server logs the end of the download", func() bool { return strings.Contains(server.getOutput(), "/attachments/:id/content") })

	_, _, err := readResponse(t, connection)
	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestExportThatIsNeverReadIsDropped(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startServer(t)
	owner, project := server.createProject(t)
	owner.CreateItem(t, project)
	// The export is larger than the kernel's socket buffers.
	d.query(t, `INSERT INTO comments (id, item_id, project_id, author_id, kind, text, search_text, created_at)
		SELECT gen_random_uuid(), id, project_id, created_by, 'comment', repeat('a', 4000), '', now()
		FROM items, generate_series(1, 9000)`)
	head := formatRequestHead(owner, http.MethodGet, testserver.GetProjectPath(project)+"/export.json")

	connection := sendRawRequest(t, server.Server, head+"\r\n")
	waitUntil(t, "the server logs the end of the export", func() bool {
		return strings.Contains(server.getOutput(), "export aborted")
	})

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
