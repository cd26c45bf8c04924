package items_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"mime"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/media"
	"tercet/server/test/testserver"
)

const fileText = "Opening hours"

func getAttachmentPath(attached api.Attachment) string {
	return "/attachments/" + attached.ID.String()
}

func uploadFile(t *testing.T, client *testserver.Client, target api.Item, fileName string, content []byte) api.Attachment {
	t.Helper()
	return testserver.DecodeBody[api.Attachment](t, client.UploadFile(t, target, fileName, content).RequireSuccess(t))
}

func uploadText(t *testing.T, client *testserver.Client, target api.Item) api.Attachment {
	t.Helper()
	return uploadFile(t, client, target, "hours.txt", []byte(fileText))
}

func (f fixture) listMediaFiles(t *testing.T) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(f.Config.MediaDirectory, "*", "*"))
	require.NoError(t, err)
	return paths
}

// downloadUploadedFile attaches content to a new task, and returns the response to its download.
func (f fixture) downloadUploadedFile(t *testing.T, fileName string, content []byte) testserver.Response {
	t.Helper()
	attached := uploadFile(t, f.owner, f.owner.CreateItem(t, f.project), fileName, content)
	return f.contributor.Send(t, "GET", getAttachmentPath(attached)+"/content", nil).RequireSuccess(t)
}

func TestDownloadKeepsBinaryContent(t *testing.T) {
	f := newTransparentFixture(t)
	content := []byte("%PDF-1.7\n\x00\xff")

	response := f.downloadUploadedFile(t, "plan.pdf", content)

	assert.Equal(t, content, response.Body)
}

func TestDownloadIsAttachmentWithNonASCIIName(t *testing.T) {
	f := newTransparentFixture(t)

	response := f.downloadUploadedFile(t, "Plan café 会議.txt", []byte(fileText))

	disposition, parameters, err := mime.ParseMediaType(response.Header.Get("Content-Disposition"))
	require.NoError(t, err)
	assert.Equal(t, "attachment", disposition)
	assert.Equal(t, "Plan café 会議.txt", parameters["filename"])
}

func TestDownloadHasDetectedTypeWithoutSniffing(t *testing.T) {
	f := newTransparentFixture(t)

	response := f.downloadUploadedFile(t, "plan", []byte("%PDF-1.7\n"))

	assert.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
	assert.Equal(t, "nosniff", response.Header.Get("X-Content-Type-Options"))
}

func TestDownloadIsNotStoredByHTTPCaches(t *testing.T) {
	f := newTransparentFixture(t)

	response := f.downloadUploadedFile(t, "plan.txt", []byte(fileText))

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestFileNameLosesItsDirectories(t *testing.T) {
	f := newTransparentFixture(t)

	attached := uploadFile(t, f.owner, f.owner.CreateItem(t, f.project), `C:\Documents\hours.txt`, []byte(fileText))

	assert.Equal(t, "hours.txt", attached.FileName)
}

func TestDownloadSupportsRanges(t *testing.T) {
	f := newTransparentFixture(t)
	attached := uploadText(t, f.owner, f.owner.CreateItem(t, f.project))

	response := f.owner.Send(t, "GET", getAttachmentPath(attached)+"/content", nil, testserver.WithHeader("Range", "bytes=8-"))

	assert.Equal(t, 206, response.Status)
	assert.Equal(t, "hours", string(response.Body))
}

func TestFileAtSizeLimitIsAccepted(t *testing.T) {
	f := newTransparentFixture(t)

	attached := uploadFile(t, f.owner, f.owner.CreateItem(t, f.project), "video.mov", make([]byte, media.MaxFileBytes))

	assert.EqualValues(t, 52_428_800, attached.SizeBytes)
}

func TestFilePastSizeLimitIsRefusedAndLeavesNoFile(t *testing.T) {
	f := newTransparentFixture(t)

	response := f.owner.UploadFile(t, f.owner.CreateItem(t, f.project), "video.mov", make([]byte, media.MaxFileBytes+1))

	response.RequireProblem(t, 413, "file_too_large")
	assert.Empty(t, f.listMediaFiles(t))
}

func TestExecutableIsRefusedAndLeavesNoFile(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)
	for fileName, content := range map[string]string{
		"setup.EXE":   fileText,
		"setup.bat. ": fileText,
		"notes.txt":   "#!/bin/bash\necho hello\n",
		"photo.jpg":   "\x7fELF\x02\x01\x01" + strings.Repeat("\x00", 9) + "\x02\x00" + strings.Repeat("\x00", 64),
	} {
		f.owner.UploadFile(t, task, fileName, []byte(content)).RequireProblem(t, 415, "unsupported_file")
	}

	assert.Empty(t, f.listMediaFiles(t))
	assert.Zero(t, f.CountRows(t, "media_files"))
}

func TestHEICIsAcceptedWithoutThumbnail(t *testing.T) {
	f := newTransparentFixture(t)

	attached := uploadFile(t, f.owner, f.owner.CreateItem(t, f.project), "photo.heic", []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"))

	assert.Equal(t, "image/heic", attached.MimeType)
	assert.False(t, attached.HasThumbnail)
}

func TestImageHasScaledThumbnail(t *testing.T) {
	f := newTransparentFixture(t)
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 960, 600))))
	attached := uploadFile(t, f.owner, f.owner.CreateItem(t, f.project), "plan.png", content.Bytes())

	response := f.other.Send(t, "GET", getAttachmentPath(attached)+"/thumbnail", nil).RequireSuccess(t)

	thumbnail, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	assert.Equal(t, image.Rect(0, 0, 480, 300), thumbnail.Bounds())
}

func TestTruncatedImageHasNoThumbnail(t *testing.T) {
	f := newTransparentFixture(t)
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 960, 600))))
	attached := uploadFile(t, f.owner, f.owner.CreateItem(t, f.project), "plan.png", content.Bytes()[:content.Len()/2])

	response := f.owner.Send(t, "GET", getAttachmentPath(attached)+"/thumbnail", nil)

	response.RequireProblem(t, 404, "not_found")
}

func TestImagePastFiftyMegapixelsHasNoThumbnail(t *testing.T) {
	f := newTransparentFixture(t)
	// A GIF header gives the width and the height, here 8,000 each, in little-endian order.
	header := []byte("GIF89a\x40\x1f\x40\x1f\x00\x00\x00")

	attached := uploadFile(t, f.owner, f.owner.CreateItem(t, f.project), "poster.gif", header)

	assert.False(t, attached.HasThumbnail)
}

func TestRetriedUploadStoresOneFile(t *testing.T) {
	f := newTransparentFixture(t)
	task, key := f.owner.CreateItem(t, f.project), testserver.WithNewIdempotencyKey()

	for range 2 {
		f.owner.UploadFile(t, task, "hours.txt", []byte(fileText), key).RequireSuccess(t)
	}

	assert.Equal(t, 1, f.owner.GetItem(t, task).AttachmentCount)
	assert.Len(t, f.listMediaFiles(t), 1)
}

func TestTruncatedUploadIsRetryableAndLeavesNoFile(t *testing.T) {
	f := newTransparentFixture(t)
	path := testserver.GetItemPath(f.owner.CreateItem(t, f.project)) + "/attachments"
	body, contentType := testserver.EncodeFileUpload(t, "hours.txt", []byte(fileText))
	truncatedBody, _, _ := bytes.Cut(body, []byte(" hours"))

	response := f.owner.Send(t, "POST", path, truncatedBody, contentType)

	response.RequireProblem(t, 408, "incomplete_upload")
	assert.Empty(t, f.listMediaFiles(t))
}

func TestAttachmentOfHiddenItemIsNotFound(t *testing.T) {
	f := newPrivateFixture(t)
	task := f.owner.CreateItem(t, f.project)
	attached := uploadText(t, f.owner, task)

	f.contributor.Send(t, "GET", getAttachmentPath(attached)+"/content", nil).RequireProblem(t, 404, "not_found")
	f.contributor.UploadFile(t, task, "hours.txt", []byte(fileText)).RequireProblem(t, 404, "not_found")
}

func TestDeletingAttachmentDeletesItsFile(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)
	attached := uploadText(t, f.contributor, task)

	f.contributor.Send(t, "DELETE", getAttachmentPath(attached), nil).RequireSuccess(t)

	assert.Empty(t, f.owner.ListAttachments(t, task))
	assert.Zero(t, f.owner.GetItem(t, task).AttachmentCount)
	assert.Empty(t, f.listMediaFiles(t))
}

func TestOtherContributorCannotDeleteAttachment(t *testing.T) {
	f := newTransparentFixture(t)
	attached := uploadText(t, f.contributor, f.owner.CreateItem(t, f.project))

	f.other.Send(t, "DELETE", getAttachmentPath(attached), nil).RequireProblem(t, 403, "permission_denied")
}

func TestAbandonedUploadIsDeletedAfterOneDay(t *testing.T) {
	f := newTransparentFixture(t)
	_, err := f.App.API.Attachments.Store.Save(t.Context(), "hours.txt", strings.NewReader(fileText))
	require.NoError(t, err)

	f.runJobsAt(t, "2027-03-02T11:59:00Z")
	assert.Len(t, f.listMediaFiles(t), 1)
	f.runJobsAt(t, "2027-03-02T12:00:00Z")
	assert.Empty(t, f.listMediaFiles(t))
}
