package items_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/comment"
	"tercet/server/test/testserver"
)

func getCommentPath(target api.Comment) string {
	return "/comments/" + target.ID.String()
}

func createMention(t *testing.T, author *testserver.Client, task api.Item, mentioned ...*testserver.Client) api.Comment {
	t.Helper()
	body := JSON{"text": "Please check", "mentionIds": listIDs(mentioned...)}
	return testserver.SendRequest[api.Comment](t, author, "POST", testserver.GetItemPath(task)+"/comments", body)
}

func TestCommentAdvancesItemVersionAndCount(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)

	f.contributor.CreateComment(t, task, "Called them")

	stored := f.owner.GetItem(t, task)
	assert.Equal(t, 1, stored.CommentCount)
	assert.Greater(t, stored.Version, task.Version)
}

func TestImportedThreadIsCountedAndPagedNewestFirst(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)
	comments := make([]comment.Comment, 51)
	for index := range comments {
		comments[index] = comment.Comment{ItemID: task.ID, Kind: api.CommentKindComment, Text: fmt.Sprint(index)}
	}
	require.NoError(t, f.App.Locker.Write(t.Context(), f.project.ID, f.owner.ID, func(write *access.Write) error {
		return comment.AddMany(write, comments)
	}))
	path := testserver.GetItemPath(task) + "/comments"

	firstPage := testserver.SendRequest[api.CommentPage](t, f.owner, "GET", path, nil)
	secondPage := testserver.SendRequest[api.CommentPage](t, f.owner, "GET", path+"?cursor="+firstPage.NextCursor.MustGet(), nil)

	assert.Equal(t, "50", firstPage.Data[0].Text)
	require.Len(t, secondPage.Data, 1)
	assert.Equal(t, "0", secondPage.Data[0].Text)
	assert.Equal(t, 51, f.owner.GetItem(t, task).CommentCount)
}

func TestRetriedCommentIsStoredOnce(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)
	path, key := testserver.GetItemPath(task)+"/comments", testserver.WithNewIdempotencyKey()
	created := testserver.SendRequest[api.Comment](t, f.other, "POST", path, JSON{"text": "Called them"}, key)

	replayed := testserver.SendRequest[api.Comment](t, f.other, "POST", path, JSON{"text": "Called them"}, key)

	assert.Equal(t, created, replayed)
	assert.Equal(t, []string{"commented"}, listAlertKinds(t, f.owner))
}

func TestAuthorEditsComment(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)
	created := f.contributor.CreateComment(t, task, "Caled")

	edited := testserver.SendRequest[api.Comment](t, f.contributor, "PATCH", getCommentPath(created), JSON{"text": "Called"})

	assert.Equal(t, "Called", edited.Text)
	assert.Equal(t, f.Clock.Now(), edited.EditedAt.MustGet())
	assert.Equal(t, []api.Comment{edited}, f.owner.ListComments(t, task))
}

func TestOwnerCannotEditAnothersComment(t *testing.T) {
	f := newTransparentFixture(t)
	created := f.contributor.CreateComment(t, f.owner.CreateItem(t, f.project), "Called them")

	f.owner.Send(t, "PATCH", getCommentPath(created), JSON{"text": "Did not"}).RequireProblem(t, 403, "permission_denied")
}

func TestItemCreatorCannotDeleteAnothersComment(t *testing.T) {
	f := newTransparentFixture(t)
	created := f.contributor.CreateComment(t, f.other.CreateItem(t, f.project), "Called them")

	f.other.Send(t, "DELETE", getCommentPath(created), nil).RequireProblem(t, 403, "permission_denied")
}

func TestDeletedCommentLeavesThreadCountAndInbox(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.other.CreateItem(t, f.project)
	created := f.contributor.CreateComment(t, task, "Called them")

	f.owner.Send(t, "DELETE", getCommentPath(created), nil).RequireSuccess(t)

	assert.Empty(t, f.owner.ListComments(t, task))
	assert.Zero(t, f.owner.GetItem(t, task).CommentCount)
	assert.Empty(t, listAlertKinds(t, f.other))
}

func TestDeletingCommentNotifiesOpenInboxes(t *testing.T) {
	f := newTransparentFixture(t)
	created := f.contributor.CreateComment(t, f.other.CreateItem(t, f.project), "Called them")
	connection := f.other.ConnectLive(t)

	f.contributor.Send(t, "DELETE", getCommentPath(created), nil).RequireSuccess(t)

	message := connection.WaitForMessage(t, api.LiveMessageTypeResourceChanged)
	assert.Equal(t, new(api.UserResourceNotifications), message.Resource)
}

func TestEditingCommentNotifiesOpenInboxes(t *testing.T) {
	f := newTransparentFixture(t)
	created := f.contributor.CreateComment(t, f.other.CreateItem(t, f.project), "Called them")
	connection := f.other.ConnectLive(t)

	f.contributor.Send(t, "PATCH", getCommentPath(created), JSON{"text": "Wrote to them"}).RequireSuccess(t)

	message := connection.WaitForMessage(t, api.LiveMessageTypeResourceChanged)
	assert.Equal(t, new(api.UserResourceNotifications), message.Resource)
}

func TestMentionedParticipantGetsOnlyMentionAlert(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)

	created := createMention(t, f.contributor, task, f.owner)

	assert.Equal(t, []api.Mention{{ID: f.owner.ID, DisplayName: "Ana"}}, created.Mentions)
	assert.Equal(t, []string{"mentioned"}, listAlertKinds(t, f.owner))
}

func TestMemberWhoCannotSeeItemIsNotMentioned(t *testing.T) {
	f := newPrivateFixture(t)
	task := f.contributor.CreateItem(t, f.project)

	created := createMention(t, f.contributor, task, f.other)

	assert.Empty(t, created.Mentions)
	assert.Equal(t, new(listIDs(f.other)), created.SkippedMentionIds)
	assert.Zero(t, f.CountRows(t, "notifications"))
}

func TestEditAlertsOnlyNewlyMentionedUsers(t *testing.T) {
	f := newTransparentFixture(t)
	created := createMention(t, f.owner, f.owner.CreateItem(t, f.project), f.contributor)

	body := JSON{"text": "Please both check", "mentionIds": listIDs(f.contributor, f.other)}
	f.owner.Send(t, "PATCH", getCommentPath(created), body).RequireSuccess(t)

	assert.Equal(t, []string{"mentioned"}, listAlertKinds(t, f.contributor))
	assert.Equal(t, []string{"mentioned"}, listAlertKinds(t, f.other))
}

func TestThreadShowsWhoChangedStatusDatesAndAssignees(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.owner)})
	dueAt := parseTime(t, "2027-03-05T10:00:00Z")

	updated := f.contributor.UpdateItem(t, task, JSON{
		"status": "completed", "dueAt": dueAt, "addAssigneeIds": listIDs(f.other), "removeAssigneeIds": listIDs(f.owner),
	})

	thread := f.owner.ListComments(t, task)
	require.Len(t, thread, 1)
	assert.Equal(t, "Luis", thread[0].AuthorName)
	assert.Equal(t, &api.Activity{
		Status:             new(api.ItemStatusCompleted),
		PreviousSchedule:   &api.ItemSchedule{},
		Schedule:           &api.ItemSchedule{DueAt: &dueAt},
		AddedAssigneeIds:   new(listIDs(f.other)),
		RemovedAssigneeIds: new(listIDs(f.owner)),
	}, thread[0].Activity)
	assert.Zero(t, updated.CommentCount)
}

func TestActivityEntryCannotBeChanged(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.UpdateItem(t, f.owner.CreateItem(t, f.project), JSON{"status": "completed"})
	path := getCommentPath(f.owner.ListComments(t, task)[0])

	f.owner.Send(t, "PATCH", path, JSON{"text": "Edited"}).RequireProblem(t, 403, "permission_denied")
	f.owner.Send(t, "DELETE", path, nil).RequireProblem(t, 403, "permission_denied")
}

func TestCommentAtLengthLimitIsAccepted(t *testing.T) {
	f := newTransparentFixture(t)
	text := strings.Repeat("🎪", 4000)

	created := f.owner.CreateComment(t, f.owner.CreateItem(t, f.project), text)

	assert.Equal(t, text, created.Text)
}

func TestCommentPastLengthLimitIsRefused(t *testing.T) {
	f := newTransparentFixture(t)
	path := testserver.GetItemPath(f.owner.CreateItem(t, f.project)) + "/comments"

	response := f.owner.Send(t, "POST", path, JSON{"text": strings.Repeat("a", 4001)})

	assert.Equal(t, "too_long", response.RequireFieldError(t, "text").Code)
}
