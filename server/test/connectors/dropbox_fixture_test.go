package connectors_test

import (
	"net/http"
	"path"
	"testing"

	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/fakedropbox"
	"tercet/server/test/testserver"
)

const folderPath = "/Fair"

type dropboxConnection struct {
	connection
	fake     *fakedropbox.Server
	folderID string
}

func newUnconnectedDropbox(t *testing.T) *dropboxConnection {
	base := newConnection(t)
	folder := base.server.Dropbox.AddEntry(fakedropbox.Entry{Account: account, Path: folderPath, IsFolder: true})
	return &dropboxConnection{connection: base, fake: base.server.Dropbox, folderID: folder.ID}
}

func newDropboxConnection(t *testing.T) *dropboxConnection {
	c := newUnconnectedDropbox(t)
	c.connect(t)
	return c
}

func (c *dropboxConnection) connect(t *testing.T) {
	c.authorize(t, api.IntegrationProviderDropbox)
	c.configure(t, JSON{"targetId": c.folderID})
}

// addFile adds a file to the folder, without sending the webhook.
func (c *dropboxConnection) addFile(name, content string) {
	c.fake.AddEntry(fakedropbox.Entry{Account: account, Path: folderPath + "/" + name, Content: []byte(content)})
}

// notify sends the webhook, and runs the syncs that it causes.
func (c *dropboxConnection) notify(t *testing.T) {
	t.Helper()
	require.NoError(t, c.fake.Notify("other@example.com", account))
	c.server.RunSyncs(t)
}

func (c *dropboxConnection) importFile(t *testing.T, name string) {
	t.Helper()
	c.addFile(name, "content of "+name)
	c.notify(t)
}

// attachFile attaches a file to a new task of the owner, and runs the syncs that it causes.
func (c *dropboxConnection) attachFile(t *testing.T, name, content string) (api.Item, api.Attachment) {
	t.Helper()
	task := c.owner.CreateItem(t, c.project)
	added := testserver.DecodeBody[api.Attachment](t, c.owner.UploadFile(t, task, name, []byte(content)).RequireSuccess(t))
	c.server.RunSyncs(t)
	return task, added
}

func (c *dropboxConnection) deleteAttachment(t *testing.T, deleted api.Attachment) {
	c.owner.Send(t, http.MethodDelete, "/attachments/"+deleted.ID.String(), nil).RequireSuccess(t)
}

// readFolder returns the content of the folder's files, by name.
func (c *dropboxConnection) readFolder() map[string]string {
	contents := map[string]string{}
	for _, entry := range c.fake.ListEntries() {
		if path.Dir(entry.Path) == folderPath {
			contents[path.Base(entry.Path)] = string(entry.Content)
		}
	}
	return contents
}

// listInboxFileNames requires that the inbox is the project's only item.
func (c *dropboxConnection) listInboxFileNames(t *testing.T) []string {
	t.Helper()
	var names []string
	for _, listed := range c.owner.ListAttachments(t, c.getOnlyItem(t)) {
		names = append(names, listed.FileName)
	}
	return names
}
