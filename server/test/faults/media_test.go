//go:build unix

package faults_test

import (
	"bufio"
	"bytes"
	"fmt"
	"image"
	"image/png"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	contract "tercet/server/api"
	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

var fileContent = bytes.Repeat([]byte("floor plan\n"), 4000)

// sendRawRequest opens a connection and writes text, which need not be a whole request.
func sendRawRequest(t *testing.T, server *testserver.Server, text string) net.Conn {
	t.Helper()
	connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.SetDeadline(time.Now().Add(waitTimeout)))
	_, err = connection.Write([]byte(text))
	require.NoError(t, err)
	return connection
}

// formatRequestHead returns a request line and headers, without the empty line that ends them.
func formatRequestHead(client *testserver.Client, method, path string) string {
	return fmt.Sprintf("%s %s HTTP/1.1\r\nHost: 127.0.0.1\r\nAuthorization: Bearer %s\r\n", method, contract.BasePath+path, client.Token)
}

func readResponse(t *testing.T, connection net.Conn) (status int, body []byte, bodyErr error) {
	t.Helper()
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer func() { _ = response.Body.Close() }()
	body, bodyErr = io.ReadAll(response.Body)
	return response.StatusCode, body, bodyErr
}

// startPartialUpload sends the first half of fileContent, and leaves the connection open.
func startPartialUpload(t *testing.T, client *testserver.Client, item api.Item, key string) net.Conn {
	t.Helper()
	body := "--boundary\r\nContent-Disposition: form-data; name=\"file\"; filename=\"plan.txt\"\r\n\r\n" + string(fileContent)
	head := formatRequestHead(client, http.MethodPost, testserver.GetItemPath(item)+"/attachments") +
		fmt.Sprintf("Idempotency-Key: %s\r\nContent-Type: multipart/form-data; boundary=boundary\r\nContent-Length: %d\r\n", key, len(body))
	return sendRawRequest(t, client.Server, head+"\r\n"+body[:len(body)/2])
}

func uploadFile(t *testing.T, client *testserver.Client, item api.Item, content []byte) (attachmentPath string) {
	t.Helper()
	attachment := testserver.DecodeBody[api.Attachment](t, client.UploadFile(t, item, "plan", content).RequireSuccess(t))
	return "/attachments/" + attachment.ID.String()
}

func downloadOnlyAttachment(t *testing.T, client *testserver.Client, item api.Item) []byte {
	t.Helper()
	attachments := client.ListAttachments(t, item)
	require.Len(t, attachments, 1)
	return client.Send(t, http.MethodGet, "/attachments/"+attachments[0].ID.String()+"/content", nil).RequireSuccess(t).Body
}

// startServerWithFullDisk starts a server that cannot write more than 512 bytes to a file.
func (d *deployment) startServerWithFullDisk(t *testing.T) serverProcess {
	t.Helper()
	return d.attachProcess(t, startProcess(t, d.getEnvironment(), "sh", "-c", `ulimit -f 1 && exec "$0" serve -worker=false`, binaryPath))
}

func TestUploadToKilledServerIsStoredOnceByItsRetry(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startServer(t)
	owner, project := server.createProject(t)
	item, key := owner.CreateItem(t, project), uuid.NewString()
	startPartialUpload(t, owner, item, key)
	waitUntil(t, "the partial file exists", func() bool { return d.countMediaFiles(t) == 1 })

	server.kill()
	owner = owner.WithServer(d.startServer(t).Server)
	attachmentsBeforeRetry := owner.ListAttachments(t, item)
	owner.UploadFile(t, item, "plan.txt", fileContent, testserver.WithHeader("Idempotency-Key", key)).RequireSuccess(t)
	d.query(t, "UPDATE media_files SET upload_expires_at = upload_expires_at - interval '1 day'")
	d.startWorker(t)
	waitUntil(t, "the partial file is deleted", func() bool { return d.countMediaFiles(t) == 1 })

	assert.Empty(t, attachmentsBeforeRetry)
	assert.Equal(t, fileContent, downloadOnlyAttachment(t, owner, item))
}

func TestFullDiskRefusesUploadUntilThereIsSpace(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	owner, project := d.startServerWithFullDisk(t).createProject(t)
	item, withKey := owner.CreateItem(t, project), testserver.WithNewIdempotencyKey()

	refused := owner.UploadFile(t, item, "plan.txt", fileContent, withKey)
	fileCountAfterRefusal := d.countMediaFiles(t)
	owner.WithServer(d.startServer(t).Server).UploadFile(t, item, "plan.txt", fileContent, withKey).RequireSuccess(t)

	refused.RequireProblem(t, http.StatusServiceUnavailable, "storage_full")
	assert.Zero(t, fileCountAfterRefusal)
	assert.Equal(t, fileContent, downloadOnlyAttachment(t, owner, item))
}

func TestFullDiskLeavesNoPartialThumbnail(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	owner, project := d.startServer(t).createProject(t)
	var photo bytes.Buffer
	require.NoError(t, png.Encode(&photo, image.NewGray(image.Rect(0, 0, 256, 256))))
	attachmentPath := uploadFile(t, owner, owner.CreateItem(t, project), photo.Bytes())

	response := owner.WithServer(d.startServerWithFullDisk(t).Server).Send(t, http.MethodGet, attachmentPath+"/thumbnail", nil)

	response.RequireProblem(t, http.StatusServiceUnavailable, "storage_full")
	assert.Equal(t, 1, d.countMediaFiles(t))
}
