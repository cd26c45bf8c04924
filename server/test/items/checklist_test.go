package items_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

func newEntry(text string) api.ChecklistEntry {
	return api.ChecklistEntry{ID: uuid.New(), Text: text}
}

func TestTwoPeoplesTicksCombine(t *testing.T) {
	f := newTransparentFixture(t)
	call, pay := newEntry("Call"), newEntry("Pay")
	task := f.owner.CreateItem(t, f.project, JSON{"checklist": []api.ChecklistEntry{call, pay}})

	f.owner.UpdateItem(t, task, JSON{"checklistOperations": []JSON{{"kind": "update", "id": call.ID, "done": true}}})
	f.other.UpdateItem(t, task, JSON{"checklistOperations": []JSON{{"kind": "update", "id": pay.ID, "done": true}}})

	call.Done, pay.Done = true, true
	assert.Equal(t, []api.ChecklistEntry{call, pay}, f.owner.GetItem(t, task).Checklist)
}

func TestChecklistOperations(t *testing.T) {
	f := newTransparentFixture(t)
	call, pay, sign := newEntry("Call"), newEntry("Pay"), newEntry("Sign")
	testCases := map[string]struct {
		operation JSON
		expected  []api.ChecklistEntry
	}{
		"add at the end":             {JSON{"kind": "add", "id": sign.ID, "text": "Sign"}, []api.ChecklistEntry{call, pay, sign}},
		"add before an entry":        {JSON{"kind": "add", "id": sign.ID, "text": "Sign", "beforeId": pay.ID}, []api.ChecklistEntry{call, sign, pay}},
		"add an existing entry":      {JSON{"kind": "add", "id": call.ID, "text": "Again"}, []api.ChecklistEntry{call, pay}},
		"move before an entry":       {JSON{"kind": "move", "id": pay.ID, "beforeId": call.ID}, []api.ChecklistEntry{pay, call}},
		"move before a deleted one":  {JSON{"kind": "move", "id": call.ID, "beforeId": sign.ID}, []api.ChecklistEntry{pay, call}},
		"remove an entry":            {JSON{"kind": "remove", "id": call.ID}, []api.ChecklistEntry{pay}},
		"tick an entry that is gone": {JSON{"kind": "update", "id": sign.ID, "done": true}, []api.ChecklistEntry{call, pay}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			task := f.owner.CreateItem(t, f.project, JSON{"checklist": []api.ChecklistEntry{call, pay}})

			updated := f.owner.UpdateItem(t, task, JSON{"checklistOperations": []JSON{testCase.operation}})

			assert.Equal(t, testCase.expected, updated.Checklist)
		})
	}
}

func TestChecklistPastItsLimitIsRefused(t *testing.T) {
	f := newTransparentFixture(t)
	entries := make([]api.ChecklistEntry, 200)
	for index := range entries {
		entries[index] = newEntry("Call")
	}
	task := f.owner.CreateItem(t, f.project, JSON{"checklist": entries})

	response := f.owner.Send(t, "PATCH", testserver.GetItemPath(task),
		JSON{"checklistOperations": []JSON{{"kind": "add", "id": uuid.New(), "text": "Pay"}}})

	assert.Equal(t, "too_many", response.RequireFieldError(t, "checklist").Code)
}

func TestTextEditRestoresEntryThatWasDeletedMeanwhile(t *testing.T) {
	f := newTransparentFixture(t)
	call, pay := newEntry("Call"), newEntry("Pay")
	task := f.owner.CreateItem(t, f.project, JSON{"checklist": []api.ChecklistEntry{call, pay}})
	f.owner.UpdateItem(t, task, JSON{"checklistOperations": []JSON{{"kind": "remove", "id": call.ID}}})

	f.other.UpdateItem(t, task, JSON{"checklistOperations": []JSON{{"kind": "update", "id": call.ID, "text": "Call before noon"}}})

	assert.Equal(t, []api.ChecklistEntry{pay, {ID: call.ID, Text: "Call before noon"}}, f.owner.GetItem(t, task).Checklist)
}

func newTextEdit(entry api.ChecklistEntry, text string) JSON {
	return JSON{"kind": "update", "id": entry.ID, "text": text, "baseText": entry.Text}
}

func TestOverwrittenEntryIsSavedAsConflictComment(t *testing.T) {
	f := newTransparentFixture(t)
	call := newEntry("Call")
	task := f.owner.CreateItem(t, f.project, JSON{"checklist": []api.ChecklistEntry{call}})
	f.owner.UpdateItem(t, task, JSON{"checklistOperations": []JSON{newTextEdit(call, "Call the hall")}})

	f.other.UpdateItem(t, task, JSON{"checklistOperations": []JSON{newTextEdit(call, "Call before noon")}})

	comments := f.owner.ListComments(t, task)
	require.Len(t, comments, 1)
	assert.Equal(t, api.CommentKindConflict, comments[0].Kind)
	assert.Equal(t, "Call the hall", comments[0].Text)
}

func TestEditingEntryTwiceInOneUpdateMakesNoConflict(t *testing.T) {
	f := newTransparentFixture(t)
	call := newEntry("Call")
	task := f.owner.CreateItem(t, f.project, JSON{"checklist": []api.ChecklistEntry{call}})
	editedCall := api.ChecklistEntry{ID: call.ID, Text: "Call the hall"}

	f.owner.UpdateItem(t, task, JSON{"checklistOperations": []JSON{newTextEdit(call, editedCall.Text), newTextEdit(editedCall, "Call before noon")}})

	assert.Empty(t, f.owner.ListComments(t, task))
}
