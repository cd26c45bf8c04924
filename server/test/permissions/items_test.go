package permissions_test

import (
	"bytes"
	"image"
	"image/png"
	"testing"

	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

const reminderTime = "2027-03-01T14:00:00Z"

func sendToItem(method, suffix string, body any) func(*testing.T, *fixture) request {
	return func(_ *testing.T, f *fixture) request {
		return request{method: method, path: testserver.GetItemPath(f.item) + suffix, body: body}
	}
}

// sendWithProjectID is the prepare function of a GET that takes the project as a query parameter.
func sendWithProjectID(path string) func(*testing.T, *fixture) request {
	return func(_ *testing.T, f *fixture) request {
		return request{method: "GET", path: path + "?projectId=" + f.project.ID.String()}
	}
}

// sendToNewComment targets a comment by the assignee.
func sendToNewComment(method string, body any) func(*testing.T, *fixture) request {
	return func(t *testing.T, f *fixture) request {
		return request{method: method, path: "/comments/" + f.assignee.CreateComment(t, f.item, privateText).ID.String(), body: body}
	}
}

// sendToNewAttachment targets an image that the item's creator uploaded.
func sendToNewAttachment(method, suffix string) func(*testing.T, *fixture) request {
	return func(t *testing.T, f *fixture) request {
		var content bytes.Buffer
		require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 1, 1))))
		attachment := testserver.DecodeBody[api.Attachment](t, f.creator.UploadFile(t, f.item, "plan.png", content.Bytes()).RequireSuccess(t))
		return request{method: method, path: "/attachments/" + attachment.ID.String() + suffix}
	}
}

// sendToNewFilter targets a project filter by the owner, or a personal filter by the creator.
func sendToNewFilter(method string, scope api.FilterScope, body any) func(*testing.T, *fixture) request {
	return func(t *testing.T, f *fixture) request {
		author := f.creator
		if scope == api.FilterScopeProject {
			author = f.owner
		}
		filter := testserver.SendRequest[api.Filter](t, author, "POST", "/filters", testserver.JSON{"projectId": f.project.ID, "scope": scope, "name": "Venue"})
		return request{method: method, path: "/filters/" + filter.ID.String(), body: body}
	}
}

func createReminder(t *testing.T, f *fixture, audience api.ReminderAudience) api.Reminder {
	t.Helper()
	return testserver.SendRequest[api.Reminder](t, f.creator, "POST", testserver.GetItemPath(f.item)+"/reminders", testserver.JSON{"audience": audience, "fireAt": reminderTime})
}

func sendToNewReminder(audience api.ReminderAudience) func(*testing.T, *fixture) request {
	return func(t *testing.T, f *fixture) request {
		return request{method: "DELETE", path: "/reminders/" + createReminder(t, f, audience).ID.String()}
	}
}

func prepareUpload(t *testing.T, f *fixture) request {
	body, contentType := testserver.EncodeFileUpload(t, "plan.txt", []byte("plan"))
	return request{"POST", testserver.GetItemPath(f.item) + "/attachments", body, []testserver.RequestOption{contentType}}
}

func allowCreator(status int) statuses {
	return statuses{404, status, 404, 404, 404, 404, 404}
}

var itemCases = []permissionCase{
	{"listItems", allowMembers(200), sendToProject("GET", "/items", nil)},
	{"createItem", allowMembers(201), sendToProject("POST", "/items", testserver.JSON{"type": "task", "title": "Book the hall"})},
	{"getItem", allowItemViewers(200), sendToItem("GET", "", nil)},
	{"updateItem", allowItemViewers(200), sendToItem("PATCH", "", testserver.JSON{"body": "By Friday"})},
	{"deleteItem", allowItemCreatorAndOwner(204), func(t *testing.T, f *fixture) request {
		return request{method: "DELETE", path: testserver.GetItemPath(f.createItem(t))}
	}},
	{"restoreItem", allowItemCreatorAndOwner(200), func(t *testing.T, f *fixture) request {
		item := f.createItem(t)
		f.creator.DeleteItem(t, item)
		return request{method: "POST", path: testserver.GetItemPath(item) + "/restore"}
	}},
	{"listDeletedItems", allowMembers(200), func(t *testing.T, f *fixture) request {
		f.creator.DeleteItem(t, f.createItem(t))
		return sendToProject("GET", "/deleted-items", nil)(t, f)
	}},

	{"listComments", allowItemViewers(200), sendToItem("GET", "/comments", nil)},
	{"createComment", allowItemViewers(201), sendToItem("POST", "/comments", testserver.JSON{"text": "Agreed"})},
	{"updateComment", statuses{403, 403, 200, 404, 404, 404, 404}, sendToNewComment("PATCH", testserver.JSON{"text": "Agreed"})},
	{"deleteComment", statuses{204, 403, 204, 404, 404, 404, 404}, sendToNewComment("DELETE", nil)},

	{"listAttachments", allowItemViewers(200), sendToItem("GET", "/attachments", nil)},
	{"uploadAttachment", allowItemViewers(201), prepareUpload},
	{"downloadAttachment", allowItemViewers(200), sendToNewAttachment("GET", "/content")},
	{"downloadThumbnail", allowItemViewers(200), sendToNewAttachment("GET", "/thumbnail")},
	{"deleteAttachment", allowItemCreatorAndOwner(204), sendToNewAttachment("DELETE", "")},

	{"listReminders", allowItemViewers(200), sendToItem("GET", "/reminders", nil)},
	{"createReminder", allowItemViewers(201), sendToItem("POST", "/reminders", testserver.JSON{"fireAt": reminderTime})},
	{"deleteReminder", allowCreator(204), sendToNewReminder(api.ReminderAudienceMe)},
	{"deleteReminder", allowItemViewers(204), sendToNewReminder(api.ReminderAudienceAssignees)},
	{"listUpcomingReminders", allowEveryone(200), func(t *testing.T, f *fixture) request {
		createReminder(t, f, api.ReminderAudienceAssignees)
		return request{method: "GET", path: "/reminders"}
	}},

	{"listFilters", allowMembers(200), sendWithProjectID("/filters")},
	{"createFilter", allowOwner(201), func(_ *testing.T, f *fixture) request {
		return request{method: "POST", path: "/filters", body: testserver.JSON{"projectId": f.project.ID, "scope": "project", "name": "Venue"}}
	}},
	{"updateFilter", allowOwner(200), sendToNewFilter("PATCH", api.FilterScopeProject, testserver.JSON{"name": "Hall"})},
	{"updateFilter", allowCreator(200), sendToNewFilter("PATCH", api.FilterScopePersonal, testserver.JSON{"name": "Hall"})},
	{"deleteFilter", allowOwner(204), sendToNewFilter("DELETE", api.FilterScopeProject, nil)},
	{"deleteFilter", allowCreator(204), sendToNewFilter("DELETE", api.FilterScopePersonal, nil)},
	{"countItems", allowMembers(200), sendWithProjectID("/item-count")},
	{"listWorkloads", allowMembers(200), sendToProject("GET", "/workloads", nil)},

	{"getFocus", allowEveryone(200), sendTo("GET", "/focus", nil)},
	{"listFocusItems", allowEveryone(200), sendTo("GET", "/focus/items?section=today", nil)},
	{"moveOverdueItems", allowEveryone(200), sendTo("POST", "/focus/move-overdue", nil)},
	{"searchContent", allowEveryone(200), sendTo("GET", "/search?query=i", nil)},

	{"listNotifications", allowEveryone(200), sendTo("GET", "/notifications", nil)},
	{"getUnreadNotificationCount", allowEveryone(200), sendTo("GET", "/notifications/unread-count", nil)},
	{"markNotificationsRead", allowEveryone(200), sendTo("POST", "/notifications/read", testserver.JSON{})},
	{"getNotificationSettings", allowEveryone(200), sendTo("GET", "/notification-settings", nil)},
	{"updateNotificationSettings", allowEveryone(200), sendTo("PATCH", "/notification-settings", testserver.JSON{"pushEnabled": false})},
	{"registerDevice", allowEveryone(204), sendTo("PUT", "/device", testserver.JSON{"token": "device-token", "platform": "ios"})},
	{"unregisterDevice", allowEveryone(204), sendTo("DELETE", "/device", nil)},
}
