package items_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

// createDueTask returns a task that is assigned to the contributor and due later today.
func (f fixture) createDueTask(t *testing.T) api.Item {
	t.Helper()
	return f.owner.CreateItem(t, f.project, JSON{"title": "Book the hall", "dueAt": "2027-03-01T18:00:00Z", "assigneeIds": listIDs(f.contributor)})
}

func TestDeletedProjectIsAbsentFromFocus(t *testing.T) {
	f := newTransparentFixture(t)
	f.createDueTask(t)

	f.owner.DeleteProject(t, f.project)

	assert.Zero(t, getFocus(t, f.contributor).TodayCount)
}

func TestDeletedProjectIsAbsentFromSearch(t *testing.T) {
	f := newTransparentFixture(t)
	f.createDueTask(t)

	f.owner.DeleteProject(t, f.project)

	assert.Empty(t, runSearch(t, f.contributor, "hall", "").Items.Data)
}

func TestDeletedProjectIsAbsentFromInbox(t *testing.T) {
	f := newTransparentFixture(t)
	f.createDueTask(t)

	f.owner.DeleteProject(t, f.project)

	assert.Empty(t, listAlertKinds(t, f.contributor))
}

func TestDeletedProjectsFiltersAreNotListed(t *testing.T) {
	f := newTransparentFixture(t)
	f.createFilter(t, f.contributor, nil)

	f.owner.DeleteProject(t, f.project)

	assert.Empty(t, listFilters(t, f.contributor))
}

func TestDeletedProjectsFilesAreNotFound(t *testing.T) {
	f := newTransparentFixture(t)
	attached := uploadText(t, f.owner, f.createDueTask(t))

	f.owner.DeleteProject(t, f.project)

	f.owner.Send(t, "GET", getAttachmentPath(attached)+"/content", nil).RequireProblem(t, 404, "not_found")
}

func TestReminderDoesNotFireWhileProjectIsDeleted(t *testing.T) {
	f := newTransparentFixture(t)
	createReminder(t, f.owner, f.createDueTask(t), JSON{"offsetMinutes": 0})
	f.owner.DeleteProject(t, f.project)

	f.runJobsAt(t, "2027-03-01T18:00:00Z")

	f.owner.Send(t, "POST", testserver.GetProjectPath(f.project)+"/restore", nil).RequireSuccess(t)
	assert.Empty(t, listAlertKinds(t, f.owner))
}
