package connectors_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/fakedropbox"
)

func TestDropboxUploadKeepsNonASCIIName(t *testing.T) {
	c := newDropboxConnection(t)

	task, _ := c.attachFile(t, "Café 会議 🎪.txt", "plan")

	assert.Equal(t, map[string]string{"Café 会議 🎪.txt": "plan"}, c.readFolder())
	assert.Equal(t, "/Fair/Café 会議 🎪.txt", c.owner.ListAttachments(t, task)[0].DropboxPath.MustGet())
}

func TestDropboxUploadNeverOverwrites(t *testing.T) {
	c := newDropboxConnection(t)
	c.importFile(t, "a.txt")

	_, added := c.attachFile(t, "A.txt", "other content")

	shortID := added.ID.String()[28:]
	assert.Equal(t, map[string]string{"a.txt": "content of a.txt", "A (" + shortID + ").txt": "other content"}, c.readFolder())
}

func TestDropboxUploadWorksWithAnyName(t *testing.T) {
	c := newDropboxConnection(t)
	longName := strings.Repeat("n", 251) + ".txt"

	c.attachFile(t, "Thumbs.db", "disallowed name")
	c.attachFile(t, longName, "long name")
	c.attachFile(t, longName, "long name that is taken")

	assert.ElementsMatch(t, []string{"disallowed name", "long name", "long name that is taken"}, slices.Collect(maps.Values(c.readFolder())))
}

func TestDropboxUploadDoesNotComeBack(t *testing.T) {
	c := newDropboxConnection(t)
	task, _ := c.attachFile(t, "plan.txt", "plan")

	c.notify(t)

	assert.Equal(t, task.ID, c.getOnlyItem(t).ID)
}

func TestDropboxUploadWithLostResponseIsNeitherRepeatedNorImported(t *testing.T) {
	c := newDropboxConnection(t)
	c.fake.FailsAfterUploading.Store(true)
	task, _ := c.attachFile(t, "plan.txt", "plan")

	c.fake.FailsAfterUploading.Store(false)
	c.advanceClock(t, maxRetryDelay)

	assert.Equal(t, map[string]string{"plan.txt": "plan"}, c.readFolder())
	assert.Equal(t, task.ID, c.getOnlyItem(t).ID)
	assert.Zero(t, c.server.CountRows(t, "dropbox_uploads"))
}

func TestDropboxUploadWithLostResponseIsNotImportedAfterItsDeletion(t *testing.T) {
	c := newDropboxConnection(t)
	c.fake.FailsAfterUploading.Store(true)
	task, added := c.attachFile(t, "plan.txt", "plan")

	c.deleteAttachment(t, added)
	c.advanceClock(t, maxRetryDelay)

	assert.Equal(t, task.ID, c.getOnlyItem(t).ID)
	assert.Zero(t, c.server.CountRows(t, "dropbox_uploads"))
}

func TestDropboxGetsNoAttachmentOfItemHiddenFromInstaller(t *testing.T) {
	c := newUnconnectedDropbox(t)
	c.addInstaller(t)
	c.connect(t)

	c.attachFile(t, "salaries.txt", "confidential")

	assert.Empty(t, c.readFolder())
}

func TestDropboxGetsAttachmentOnceInstallerSeesItem(t *testing.T) {
	c := newUnconnectedDropbox(t)
	c.addInstaller(t)
	c.connect(t)
	task, _ := c.attachFile(t, "salaries.txt", "confidential")

	c.owner.UpdateItem(t, task, JSON{"addAssigneeIds": []any{c.installer.ID}})
	c.notify(t)

	assert.Contains(t, c.readFolder(), "salaries.txt")
}

func TestDropboxUploadForDeletedFolderReachesItsReplacement(t *testing.T) {
	c := newDropboxConnection(t)
	c.fake.DeleteEntry(account, folderPath)
	c.attachFile(t, "plan.txt", "plan")

	replacement := c.fake.AddEntry(fakedropbox.Entry{Account: account, Path: folderPath, IsFolder: true})
	c.configure(t, JSON{"targetId": replacement.ID})

	assert.Equal(t, map[string]string{"plan.txt": "plan"}, c.readFolder())
}

func TestDropboxUploadIsRetriedAfterFailure(t *testing.T) {
	cases := map[string]struct {
		response fakedropbox.Response
		reason   api.IntegrationErrorReason
	}{
		"full account":     {fakedropbox.BuildUploadError("insufficient_space"), api.IntegrationErrorReasonStorageFull},
		"read-only folder": {fakedropbox.BuildUploadError("no_write_permission"), api.IntegrationErrorReasonTargetForbidden},
		"write contention": {fakedropbox.BuildUploadError("too_many_write_operations"), ""},
		"unknown tag":      {fakedropbox.BuildUploadError("added_next_year"), ""},
		"hash mismatch":    {fakedropbox.Response{Status: http.StatusConflict, Body: JSON{"error": JSON{".tag": "content_hash_mismatch"}}}, ""},
		"plain-text 400":   {fakedropbox.Response{Status: http.StatusBadRequest, Body: "Error in call"}, ""},
	}
	c := newDropboxConnection(t)
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			c.fake.OverrideRoute("files/upload", testCase.response)
			c.attachFile(t, name, "plan")
			c.requireStatus(t, api.IntegrationStateConnected, testCase.reason)

			c.fake.ClearOverrides()
			c.advanceClock(t, maxRetryDelay)

			assert.Contains(t, c.readFolder(), name)
			c.requireStatus(t, api.IntegrationStateConnected, "")
		})
	}
}

func TestDropboxRejectedUploadIsReportedOnItsItem(t *testing.T) {
	c := newDropboxConnection(t)
	c.fake.OverrideRoute("files/upload", fakedropbox.BuildUploadError("disallowed_name"))

	task, _ := c.attachFile(t, "plan.txt", "plan")
	c.advanceClock(t, maxRetryDelay)

	assert.Equal(t, []string{"Dropbox refused “plan.txt”, so it wasn’t copied there."}, c.listCommentTexts(t, task, api.CommentKindSystem))
}
