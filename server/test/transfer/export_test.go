package transfer_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

func (f fixture) createItemOfEachType(t *testing.T) {
	t.Helper()
	venue := f.owner.CreateTag(t, f.project, "venue")
	f.owner.CreateItem(t, f.project, testserver.JSON{
		"title": "=Book the hall", "body": "Two\nlines, \"quoted\"", "dueAt": "2027-03-15T08:00:00Z",
		"assigneeIds": []uuid.UUID{f.owner.ID}, "tagIds": []uuid.UUID{venue.ID},
		"checklist":  []testserver.JSON{{"id": uuid.New(), "text": "Call", "done": true}},
		"recurrence": testserver.JSON{"frequency": "weekly", "interval": 2},
	})
	f.server.Clock.Advance(time.Second)
	f.owner.CreateItem(t, f.project, testserver.JSON{
		"type": "event", "title": "Fair", "allDay": true, "startAt": "2027-04-17T00:00:00Z", "endAt": "2027-04-18T00:00:00Z",
	})
	f.server.Clock.Advance(time.Second)
	f.owner.CreateItem(t, f.project, testserver.JSON{"type": "note", "title": "会議", "status": "read"})
}

// importIntoNewProject returns the API path of a new project that holds content.
func (f fixture) importIntoNewProject(t *testing.T, content string) string {
	t.Helper()
	path := testserver.GetProjectPath(f.owner.CreateProject(t, api.ProjectVisibilityPrivate))
	sendFile(t, f.owner, path+"/imports", content).RequireSuccess(t)
	return path
}

func exportJSON(t *testing.T, client *testserver.Client, projectPath string) api.ProjectExport {
	t.Helper()
	return testserver.SendRequest[api.ProjectExport](t, client, "GET", projectPath+"/export.json", nil)
}

func TestJSONExportImportsBack(t *testing.T) {
	f := newFixture(t)
	f.createItemOfEachType(t)

	copyPath := f.importIntoNewProject(t, downloadText(t, f.owner, f.path+"/export.json"))

	assert.Equal(t, exportJSON(t, f.owner, f.path).Items, exportJSON(t, f.owner, copyPath).Items)
}

func TestUnusedTagImportsBack(t *testing.T) {
	f := newFixture(t)
	f.owner.Send(t, "POST", f.path+"/tags", testserver.JSON{"name": "someday", "color": "#123456"}).RequireSuccess(t)

	copyPath := f.importIntoNewProject(t, downloadText(t, f.owner, f.path+"/export.json"))

	assert.Equal(t, []api.ExportedTag{{Name: "someday", Color: "#123456"}}, exportJSON(t, f.owner, copyPath).Tags)
}

func TestCSVExportImportsBack(t *testing.T) {
	f := newFixture(t)
	f.createItemOfEachType(t)
	expected := downloadText(t, f.owner, f.path+"/export.csv")

	copyPath := f.importIntoNewProject(t, expected)

	assert.Equal(t, expected, downloadText(t, f.owner, copyPath+"/export.csv"))
}

func TestImportedCommentNamesItsAuthor(t *testing.T) {
	f := newFixture(t)
	f.contributor.CreateComment(t, f.contributor.CreateItem(t, f.project), "On my way")

	copyPath := f.importIntoNewProject(t, downloadText(t, f.owner, f.path+"/export.json"))

	assert.Equal(t, "Luis Ortega: On my way", exportJSON(t, f.owner, copyPath).Items[0].Comments[0].Text)
}

func TestTagsPastLimitOfOtherFormatsImportBack(t *testing.T) {
	f := newFixture(t)
	for index := range 201 {
		f.owner.CreateTag(t, f.project, fmt.Sprint("Tag ", index))
	}

	copyPath := f.importIntoNewProject(t, downloadText(t, f.owner, f.path+"/export.json"))

	assert.Len(t, exportJSON(t, f.owner, copyPath).Tags, 201)
}

func TestQuickNoteImportsBack(t *testing.T) {
	f := newFixture(t)
	f.owner.Send(t, "POST", f.path+"/quick-notes", testserver.JSON{"id": uuid.New(), "title": "Handbook", "contentHtml": "<p>Hello</p>"}).RequireSuccess(t)

	copyPath := f.importIntoNewProject(t, downloadText(t, f.owner, f.path+"/export.json"))

	expected := []api.ExportedQuickNote{{Title: "Handbook", ContentHTML: "<p>Hello</p>", Tags: []string{}}}
	assert.Equal(t, expected, exportJSON(t, f.owner, copyPath).QuickNotes)
}

func TestCSVExportKeepsFormulaAsText(t *testing.T) {
	f := newFixture(t)
	f.owner.CreateItem(t, f.project, testserver.JSON{"title": "=1+1", "body": "@SUM(A1)"})

	rows := strings.Split(downloadText(t, f.owner, f.path+"/export.csv"), "\r\n")

	assert.Equal(t, "'=1+1,task,Open,,,,,,'@SUM(A1),", rows[1])
}

func TestExportOmitsWhatTheMemberCannotSee(t *testing.T) {
	f := newFixture(t)
	f.owner.CreateItem(t, f.project)
	f.owner.Send(t, "POST", f.path+"/quick-notes", testserver.JSON{"id": uuid.New()}).RequireSuccess(t)

	export := exportJSON(t, f.contributor, f.path)

	assert.Empty(t, export.Items)
	assert.Empty(t, export.QuickNotes)
}

func TestExportSpansBatches(t *testing.T) {
	f := newFixture(t)
	f.importFile(t, "Title\n"+strings.Repeat("A task\n", 501))

	export := exportJSON(t, f.owner, f.path)

	require.Len(t, export.Items, 501)
}

func TestExportsAreLimitedToSixtyPerHour(t *testing.T) {
	f := newFixture(t)
	for range 60 {
		downloadText(t, f.owner, f.path+"/export.csv")
	}

	f.owner.Send(t, "GET", f.path+"/export.json", nil).RequireProblem(t, 429, "rate_limited")
}
