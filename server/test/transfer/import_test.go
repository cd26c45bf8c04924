package transfer_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/importfile"
	"tercet/server/test/testserver"
)

func TestPreviewCreatesNothing(t *testing.T) {
	f := newFixture(t)

	preview := f.previewFile(t, "Title,Tags\nBook the hall,venue")

	assert.Equal(t, 1, preview.TaskCount)
	assert.Zero(t, f.server.CountRows(t, "items")+f.server.CountRows(t, "tags"))
}

func TestPreviewListsRowThatCannotBeImported(t *testing.T) {
	f := newFixture(t)

	preview := f.previewFile(t, "Title,Due\nAncient,0001-01-01")

	assert.Equal(t, []api.ImportProblem{{Row: 2, Title: "Ancient", Code: api.ImportProblemCodeInvalidItem}}, preview.SkippedRows)
}

func TestImportAssignsMemberByName(t *testing.T) {
	f := newFixture(t)

	f.importFile(t, "Title,Assignee\nBook the hall,luis ortega")

	assert.Equal(t, []uuid.UUID{f.contributor.ID}, f.owner.ListItems(t, f.project, "")[0].AssigneeIds)
}

func TestImportKeepsUnknownAssigneeInBody(t *testing.T) {
	f := newFixture(t)

	f.importFile(t, "Title,Assignee\nBook the hall,Sam")

	assert.Equal(t, "Assignee: Sam", f.owner.ListItems(t, f.project, "")[0].Body)
}

func TestImportSendsNoAlerts(t *testing.T) {
	f := newFixture(t)
	notificationsBefore := f.contributor.ListNotifications(t)

	f.importFile(t, "Title,Assignee\nBook the hall,"+f.contributor.Email)

	assert.Equal(t, notificationsBefore, f.contributor.ListNotifications(t))
}

func TestImportReusesTagWithoutLetterCase(t *testing.T) {
	f := newFixture(t)
	venue := f.owner.CreateTag(t, f.project, "Venue")

	f.importFile(t, "Title,Tags\nBook the hall,VENUE")

	assert.Equal(t, []uuid.UUID{venue.ID}, f.owner.ListItems(t, f.project, "")[0].TagIds)
}

func TestSpreadsheetAddsAtMostTwoHundredTags(t *testing.T) {
	f := newFixture(t)
	rows := []string{"Title,Tags"}
	for index := range 201 {
		rows = append(rows, fmt.Sprint("Book the hall,Tag ", index))
	}

	preview := f.previewFile(t, strings.Join(rows, "\n"))

	assert.Len(t, preview.NewTagNames, 200)
	assert.Equal(t, []api.ImportProblem{{Row: 202, Title: "Book the hall", Code: api.ImportProblemCodeTagNotKept, Value: "Tag 200"}}, preview.AdjustedRows)
}

func TestImportStatementCountIsIndependentOfTagCount(t *testing.T) {
	f := newFixture(t)
	statementCount := f.server.CountStatements(t)
	f.importFile(t, "Title,Tags\nBook the hall,venue")
	expectedCount := statementCount.Swap(0)

	f.importFile(t, "Title,Tags\nPrint posters,design;budget;urgent")

	assert.Equal(t, expectedCount, statementCount.Load())
}

func TestImportStatementCountIsIndependentOfQuickNoteCount(t *testing.T) {
	f := newFixture(t)
	f.owner.CreateTag(t, f.project, "venue")
	note := `{"title": "Handbook", "tags": ["venue"]}`
	statementCount := f.server.CountStatements(t)
	f.importFile(t, `{"tercetExportVersion": 1, "quickNotes": [`+note+`]}`)
	expectedCount := statementCount.Swap(0)

	f.importFile(t, `{"tercetExportVersion": 1, "quickNotes": [`+note+","+note+`]}`)

	assert.Equal(t, expectedCount, statementCount.Load())
}

func TestImportedQuickNotesKeepTheirOwnTags(t *testing.T) {
	f := newFixture(t)

	f.importFile(t, `{"tercetExportVersion": 1, "quickNotes": [
		{"title": "Handbook", "tags": ["venue", "Venue"]}, {"title": "Prices", "tags": ["budget"]}]}`)

	assert.ElementsMatch(t, []api.ExportedQuickNote{
		{Title: "Handbook", Tags: []string{"venue"}},
		{Title: "Prices", Tags: []string{"budget"}},
	}, exportJSON(t, f.owner, f.path).QuickNotes)
}

func TestImportNeedsOrderOfAmbiguousDates(t *testing.T) {
	f := newFixture(t)

	response := sendFile(t, f.owner, f.path+"/imports", "Title,Due\nBook the hall,03/04/2027")

	response.RequireProblem(t, 422, "import_ambiguous_dates")
}

func TestReplayedImportCreatesItemsOnce(t *testing.T) {
	f := newFixture(t)
	key := testserver.WithNewIdempotencyKey()

	for range 2 {
		sendFile(t, f.owner, f.path+"/imports", "Title\nBook the hall", key).RequireSuccess(t)
	}

	assert.Len(t, f.owner.ListItems(t, f.project, ""), 1)
}

func TestFailedImportCreatesNothing(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.server.DB.Exec("ALTER TABLE comments ADD CHECK (false) NOT VALID").Error)

	response := sendFile(t, f.owner, f.path+"/imports", "TYPE,CONTENT,INDENT\ntask,Book the hall @venue,1\nnote,A comment,")

	assert.Equal(t, 500, response.Status)
	assert.Zero(t, f.server.CountRows(t, "items")+f.server.CountRows(t, "tags"))
}

func TestOversizedImportIsRefused(t *testing.T) {
	f := newFixture(t)

	response := sendFile(t, f.owner, f.path+"/imports", strings.Repeat("a", importfile.MaxSizeBytes+1))

	response.RequireProblem(t, 413, "import_too_large")
}
