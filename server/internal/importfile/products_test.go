package importfile_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
)

func TestTodoistLabelPriorityAndSectionBecomeTags(t *testing.T) {
	draft := parseText(t, readFixture(t, "todoist.csv")).Drafts[0]

	assert.Equal(t, "Book the hall", draft.Title)
	assert.Equal(t, []string{"calls", "p1", "Venue"}, draft.Tags)
}

func TestTodoistEmailAddressIsNotLabel(t *testing.T) {
	draft := parseText(t, readFixture(t, "todoist.csv")).Drafts[2]

	assert.Equal(t, "Mail ana@example.com", draft.Title)
}

func TestTodoistTimeIsInTheRowsZone(t *testing.T) {
	draft := parseText(t, readFixture(t, "todoist.csv")).Drafts[0]

	assert.Equal(t, "2027-03-15T15:00:00Z", formatUTC(draft.DueAt))
}

func TestTodoistIndentedTaskBecomesChecklistEntry(t *testing.T) {
	draft := parseText(t, readFixture(t, "todoist.csv")).Drafts[0]

	assert.Equal(t, []api.ExportedChecklistEntry{{Text: "Pay the deposit"}}, draft.Checklist)
}

func TestTodoistNoteBecomesComment(t *testing.T) {
	draft := parseText(t, readFixture(t, "todoist.csv")).Drafts[0]

	assert.Equal(t, []api.ExportedComment{{Text: "Luis Ortega: They open at nine"}}, draft.Comments)
}

func TestTodoistRepeatingDateStartsAtNextOccurrence(t *testing.T) {
	draft := parseText(t, readFixture(t, "todoist.csv")).Drafts[1]

	assert.Equal(t, []int{1, 5}, *draft.Recurrence.Weekdays)
	assert.Equal(t, "2027-03-12T00:00:00Z", formatUTC(draft.DueAt))
}

func TestAsanaSubtaskBeforeParentBecomesOneChecklistEntry(t *testing.T) {
	drafts := parseText(t, readFixture(t, "asana.csv")).Drafts

	require.Len(t, drafts, 2)
	assert.Equal(t, []api.ExportedChecklistEntry{{Text: "Pay the deposit", Done: true}}, drafts[0].Checklist)
}

func TestAsanaCustomFieldIsKeptInBody(t *testing.T) {
	draft := parseText(t, readFixture(t, "asana.csv")).Drafts[0]

	assert.Equal(t, "Two lines\nof notes\nCost: 250", draft.Body)
}

func TestAsanaTasksThatNameEachOtherAsParentAreBothImported(t *testing.T) {
	result := parseText(t, "Task ID,Completed At,Name,Parent Task\n1,,A,B\n2,,B,A")

	assert.Len(t, result.Drafts, 2)
}

func TestTrelloCardMapsToTask(t *testing.T) {
	draft := parseText(t, readFixture(t, "trello.json")).Drafts[0]

	assert.True(t, draft.IsDone)
	assert.Equal(t, "2027-03-15T16:00:00Z", formatUTC(draft.DueAt))
	assert.Equal(t, []string{"Doing", "venue", "red"}, draft.Tags)
	assert.Equal(t, []api.ExportedChecklistEntry{{Text: "Call", Done: true}, {Text: "Sign"}}, draft.Checklist)
}

func TestTrelloCommentsAreOldestFirst(t *testing.T) {
	comments := parseText(t, readFixture(t, "trello.json")).Drafts[0].Comments

	require.Len(t, comments, 2)
	assert.Equal(t, "Ana Moreno: First", comments[0].Text)
}

func TestTrelloCardInArchivedListIsSkipped(t *testing.T) {
	result := parseText(t, readFixture(t, "trello.json"))

	assert.Equal(t, []api.ImportProblem{{Row: 2, Title: "Last year's plan", Code: api.ImportProblemCodeArchived}}, result.SkippedRows)
}

func TestUnreadableDateOfSubtaskIsReported(t *testing.T) {
	result := parseText(t, "TYPE,CONTENT,INDENT,DATE\ntask,Book the hall,1,\ntask,Call,2,someday")

	assert.Equal(t,
		[]api.ImportProblem{{Row: 3, Title: "Call", Code: api.ImportProblemCodeUnreadableDate, Value: "someday"}},
		result.Drafts[0].Adjustments)
}
