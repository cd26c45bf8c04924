package items_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

func (f fixture) listDeletedTitles(t *testing.T, client *testserver.Client) []string {
	t.Helper()
	path := testserver.GetProjectPath(f.project) + "/deleted-items"
	return listTitles(testserver.SendRequest[api.ItemPage](t, client, "GET", path, nil).Data)
}

func TestAssigneeCannotDeleteItem(t *testing.T) {
	f := newPrivateFixture(t)
	task := f.other.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.contributor)})

	response := f.contributor.Send(t, "DELETE", testserver.GetItemPath(task), nil)

	response.RequireProblem(t, 403, "permission_denied")
	assert.Equal(t, task, f.other.GetItem(t, task))
}

func TestDeletedItemIsListedOnlyForThoseWhoCanRestoreIt(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.contributor.CreateItem(t, f.project)

	f.owner.DeleteItem(t, task)

	assert.Empty(t, f.owner.ListItems(t, f.project, ""))
	assert.Equal(t, []string{task.Title}, f.listDeletedTitles(t, f.owner))
	assert.Equal(t, []string{task.Title}, f.listDeletedTitles(t, f.contributor))
	assert.Empty(t, f.listDeletedTitles(t, f.other))
}

func TestRestoredItemKeepsCommentsAndFiles(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)
	f.owner.CreateComment(t, task, "Called them")
	attached := uploadText(t, f.owner, task)
	f.owner.DeleteItem(t, task)
	f.advanceDays(t, 29)
	f.RunJobs(t)

	restored := testserver.SendRequest[api.Item](t, f.owner, "POST", testserver.GetItemPath(task)+"/restore", nil)

	assert.True(t, restored.DeletedAt.IsNull())
	assert.Len(t, f.owner.ListComments(t, task), 1)
	f.owner.Send(t, "GET", getAttachmentPath(attached)+"/content", nil).RequireSuccess(t)
}

func TestItemCannotBeRestoredAfter30Days(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)
	f.owner.DeleteItem(t, task)
	f.advanceDays(t, 30)

	response := f.owner.Send(t, "POST", testserver.GetItemPath(task)+"/restore", nil)

	response.RequireProblem(t, 404, "not_found")
	assert.Empty(t, f.listDeletedTitles(t, f.owner))
}

func TestPurgeDeletesExpiredItemAndItsFiles(t *testing.T) {
	f := newTransparentFixture(t)
	f.owner.CreateItem(t, f.project, JSON{"title": "Kept"})
	task := f.owner.CreateItem(t, f.project)
	uploadText(t, f.owner, task)
	f.owner.DeleteItem(t, task)
	f.advanceDays(t, 30)

	f.RunJobs(t)

	assert.Equal(t, 1, f.CountRows(t, "items"))
	assert.Empty(t, f.listMediaFiles(t))
}

func TestPurgeResetsFeedOfClientThatMissedDeletion(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)
	cursor := f.contributor.GetProject(t, f.project).ChangeCursor
	f.owner.DeleteItem(t, task)
	f.advanceDays(t, 30)

	f.RunJobs(t)

	assert.True(t, f.contributor.ListChanges(t, f.project, cursor).Reset)
}

func TestProjectPurgeDeletesItemsAndFiles(t *testing.T) {
	f := newTransparentFixture(t)
	uploadText(t, f.owner, f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.other)}))
	f.owner.DeleteProject(t, f.project)
	f.advanceDays(t, 31)

	f.RunJobs(t)

	assert.Zero(t, f.CountRows(t, "items"))
	assert.Empty(t, f.listMediaFiles(t))
}

func TestDeletedTagLeavesItsItems(t *testing.T) {
	f := newTransparentFixture(t)
	tag := f.owner.CreateTag(t, f.project, "venue")
	task := f.owner.CreateItem(t, f.project, JSON{"tagIds": []uuid.UUID{tag.ID}})

	deleteTag(t, f.owner, tag)

	stored := f.owner.GetItem(t, task)
	assert.Empty(t, stored.TagIds)
	assert.Greater(t, stored.Version, task.Version)
}
