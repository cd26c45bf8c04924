package testserver

import (
	"maps"
	"testing"

	"tercet/server/internal/api"
)

// GetItemPath returns the API path of item.
func GetItemPath(item api.Item) string {
	return "/items/" + item.ID.String()
}

// CreateItem creates a task named "Book the hall", unless fields override that.
func (c *Client) CreateItem(t testing.TB, project api.Project, fields ...JSON) api.Item {
	t.Helper()
	body := JSON{"type": "task", "title": "Book the hall"}
	for _, overrides := range fields {
		maps.Copy(body, overrides)
	}
	return SendRequest[api.Item](t, c, "POST", GetProjectPath(project)+"/items", body)
}

// GetItem returns the current state of item.
func (c *Client) GetItem(t testing.TB, item api.Item) api.Item {
	t.Helper()
	return SendRequest[api.Item](t, c, "GET", GetItemPath(item), nil)
}

// UpdateItem applies changes to item.
func (c *Client) UpdateItem(t testing.TB, item api.Item, changes JSON) api.Item {
	t.Helper()
	return SendRequest[api.Item](t, c, "PATCH", GetItemPath(item), changes)
}

// DeleteItem deletes item.
func (c *Client) DeleteItem(t testing.TB, item api.Item) {
	t.Helper()
	c.Send(t, "DELETE", GetItemPath(item), nil).RequireSuccess(t)
}

// ListItems returns the first page of the project's items. query is a URL query without "?".
func (c *Client) ListItems(t testing.TB, project api.Project, query string) []api.Item {
	t.Helper()
	return SendRequest[api.ItemPage](t, c, "GET", GetProjectPath(project)+"/items?"+query, nil).Data
}

// CreateComment adds a comment to item.
func (c *Client) CreateComment(t testing.TB, item api.Item, text string) api.Comment {
	t.Helper()
	return SendRequest[api.Comment](t, c, "POST", GetItemPath(item)+"/comments", JSON{"text": text})
}

// ListComments returns the first page of the item's thread, newest first.
func (c *Client) ListComments(t testing.TB, item api.Item) []api.Comment {
	t.Helper()
	return SendRequest[api.CommentPage](t, c, "GET", GetItemPath(item)+"/comments", nil).Data
}

// ListNotifications returns the first page of the inbox, newest first.
func (c *Client) ListNotifications(t testing.TB) []api.Notification {
	t.Helper()
	return SendRequest[api.NotificationPage](t, c, "GET", "/notifications", nil).Data
}

// UploadFile sends content as an attachment of item.
func (c *Client) UploadFile(t testing.TB, item api.Item, fileName string, content []byte, options ...RequestOption) Response {
	t.Helper()
	body, contentType := EncodeFileUpload(t, fileName, content)
	return c.Send(t, "POST", GetItemPath(item)+"/attachments", body, append(options, contentType)...)
}

// ListAttachments returns the first page of the item's attachments, oldest first.
func (c *Client) ListAttachments(t testing.TB, item api.Item) []api.Attachment {
	t.Helper()
	return SendRequest[api.AttachmentPage](t, c, "GET", GetItemPath(item)+"/attachments", nil).Data
}
