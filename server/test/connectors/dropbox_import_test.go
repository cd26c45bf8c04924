package connectors_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/media"
	"tercet/server/test/fakedropbox"
)

func TestDropboxFileIsAttachedToInstallersPinnedInbox(t *testing.T) {
	c := newUnconnectedDropbox(t)
	c.addInstaller(t)
	c.connect(t)

	c.importFile(t, "Plan 🎪.txt")

	inbox := c.getOnlyItem(t)
	assert.Equal(t, "Dropbox inbox", inbox.Title)
	assert.Equal(t, api.ItemTypeNote, inbox.Type)
	assert.True(t, inbox.Pinned)
	assert.Equal(t, []uuid.UUID{c.installer.ID}, inbox.AssigneeIds)
	attachments := c.installer.ListAttachments(t, inbox)
	require.Len(t, attachments, 1)
	assert.Equal(t, "/Fair/Plan 🎪.txt", attachments[0].DropboxPath.MustGet())
	content := c.installer.Send(t, http.MethodGet, "/attachments/"+attachments[0].ID.String()+"/content", nil)
	assert.Equal(t, "content of Plan 🎪.txt", string(content.Body))
}

func TestDropboxExistingFilesOfEveryPageAreImported(t *testing.T) {
	c := newUnconnectedDropbox(t)
	c.addFile("a.txt", "a")
	c.fake.AddEntry(fakedropbox.Entry{Account: account, Path: folderPath + "/Subfolder", IsFolder: true})
	c.addFile("b.txt", "b")
	c.addFile("empty.txt", "")

	c.connect(t)

	assert.Equal(t, []string{"a.txt", "b.txt", "empty.txt"}, c.listInboxFileNames(t))
}

func TestDropboxImportedFileIsNotUploaded(t *testing.T) {
	c := newDropboxConnection(t)
	c.fake.OverrideRoute("files/upload", fakedropbox.BuildUploadError("insufficient_space"))

	c.importFile(t, "plan.txt")

	assert.Zero(t, c.server.CountRows(t, "dropbox_uploads"))
}

func TestDropboxInboxIsRecreatedAfterDeletion(t *testing.T) {
	c := newDropboxConnection(t)
	c.importFile(t, "first.txt")
	c.owner.DeleteItem(t, c.getOnlyItem(t))

	c.importFile(t, "second.txt")

	assert.Equal(t, []string{"second.txt"}, c.listInboxFileNames(t))
}

func TestDropboxFileIsImportedOnce(t *testing.T) {
	cases := map[string]func(*testing.T, *dropboxConnection){
		"rename": func(_ *testing.T, c *dropboxConnection) {
			c.fake.MoveEntry(account, "/Fair/plan.txt", "/Fair/final.txt")
		},
		"deletion":     func(_ *testing.T, c *dropboxConnection) { c.fake.DeleteEntry(account, "/Fair/plan.txt") },
		"cursor reset": func(_ *testing.T, c *dropboxConnection) { c.fake.ResetCursors() },
		"reconnect": func(t *testing.T, c *dropboxConnection) {
			c.disconnect(t)
			c.connect(t)
		},
	}
	for name, change := range cases {
		t.Run(name, func(t *testing.T) {
			c := newDropboxConnection(t)
			c.importFile(t, "plan.txt")

			change(t, c)
			c.importFile(t, "later.txt")

			assert.Equal(t, []string{"plan.txt", "later.txt"}, c.listInboxFileNames(t))
		})
	}
}

func TestDropboxMovedFolderStaysConnected(t *testing.T) {
	c := newDropboxConnection(t)
	c.addFile("plan.txt", "plan")

	c.fake.MoveEntry(account, folderPath, "/Fair 2027")
	c.notify(t)

	assert.Equal(t, []string{"plan.txt"}, c.listInboxFileNames(t))
}

func TestDropboxFileOfDeletedAttachmentIsKept(t *testing.T) {
	c := newDropboxConnection(t)
	c.importFile(t, "plan.txt")

	c.deleteAttachment(t, c.owner.ListAttachments(t, c.getOnlyItem(t))[0])
	c.notify(t)

	assert.Contains(t, c.readFolder(), "plan.txt")
}

func TestDropboxFileOfDeletedAttachmentIsNotImportedAgain(t *testing.T) {
	c := newDropboxConnection(t)
	c.importFile(t, "plan.txt")

	c.deleteAttachment(t, c.owner.ListAttachments(t, c.getOnlyItem(t))[0])
	c.fake.ResetCursors()
	c.notify(t)

	assert.Empty(t, c.listInboxFileNames(t))
}

func TestDropboxSkippedFilesAreReportedOnce(t *testing.T) {
	c := newDropboxConnection(t)
	c.fake.AddEntry(fakedropbox.Entry{Account: account, Path: "/Fair/video.mov", ReportedSize: media.MaxFileBytes + 1})
	c.fake.AddEntry(fakedropbox.Entry{Account: account, Path: "/Fair/notes.gdoc", IsCloudDocument: true})
	c.addFile("setup.exe", "MZ")

	c.notify(t)
	c.fake.ResetCursors()
	c.importFile(t, "plan.txt")

	assert.Equal(t, []string{"plan.txt"}, c.listInboxFileNames(t))
	assert.ElementsMatch(t, []string{
		"“video.mov” was skipped because it’s larger than 50 MB.",
		"“notes.gdoc” was skipped because Dropbox doesn’t allow downloading it.",
		"“setup.exe” was skipped because programs, installers and scripts can’t be attached.",
	}, c.listCommentTexts(t, c.getOnlyItem(t), api.CommentKindSystem))
}

func TestDropboxSkippedFileIsImportedOnceAcceptable(t *testing.T) {
	c := newDropboxConnection(t)
	c.importFile(t, "notes.bat")

	c.fake.MoveEntry(account, "/Fair/notes.bat", "/Fair/notes.txt")
	c.notify(t)

	assert.Equal(t, []string{"notes.txt"}, c.listInboxFileNames(t))
}

func TestDropboxFileDeletedBeforeItsDownloadIsIgnored(t *testing.T) {
	c := newDropboxConnection(t)
	c.addFile("draft.txt", "draft")
	c.fake.DeleteEntry(account, "/Fair/draft.txt")

	c.importFile(t, "plan.txt")

	assert.Equal(t, []string{"plan.txt"}, c.listInboxFileNames(t))
}

func TestDropboxFileIsImportedAfterOutage(t *testing.T) {
	c := newDropboxConnection(t)
	c.fake.OverrideRoute("files/download", fakedropbox.Response{Status: http.StatusServiceUnavailable, Body: "Unavailable"})
	c.importFile(t, "plan.txt")

	c.fake.ClearOverrides()
	c.advanceClock(t, maxRetryDelay)

	assert.Equal(t, []string{"plan.txt"}, c.listInboxFileNames(t))
}
