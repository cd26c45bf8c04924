package transfer_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

func (f fixture) createRepeatingTask(t *testing.T, frequency, dueDate string) api.Item {
	t.Helper()
	return f.owner.CreateItem(t, f.project, testserver.JSON{
		"allDay": true, "dueAt": dueDate + "T00:00:00Z", "recurrence": testserver.JSON{"frequency": frequency, "interval": 1},
	})
}

func (f fixture) listItems(t *testing.T, projectPath, status string) []api.Item {
	t.Helper()
	return testserver.SendRequest[api.ItemPage](t, f.owner, "GET", projectPath+"/items?status="+status, nil).Data
}

// completeOpenTask completes the only open task of a project, and returns the next due date.
func (f fixture) completeOpenTask(t *testing.T, projectPath string) string {
	t.Helper()
	tasks := f.listItems(t, projectPath, "open")
	require.Len(t, tasks, 1)
	completed := f.owner.UpdateItem(t, tasks[0], testserver.JSON{"status": "completed"})
	next := f.owner.GetItem(t, api.Item{ID: completed.NextOccurrenceID.MustGet()})
	return next.DueAt.MustGet().UTC().Format(time.DateOnly)
}

func TestMonthlyTaskInShortMonthImportsBackWithItsDay(t *testing.T) {
	f := newFixture(t)
	f.createRepeatingTask(t, "monthly", "2029-01-31")
	require.Equal(t, "2029-02-28", f.completeOpenTask(t, f.path))

	copyPath := f.importIntoNewProject(t, downloadText(t, f.owner, f.path+"/export.json"))

	assert.Equal(t, "2029-03-31", f.completeOpenTask(t, copyPath))
}

func TestPostponedWeeklyTaskImportsBackWithItsWeekday(t *testing.T) {
	f := newFixture(t)
	today := testserver.StartTime.Truncate(24 * time.Hour)
	task := f.createRepeatingTask(t, "weekly", today.AddDate(0, 0, -2).Format(time.DateOnly))
	f.owner.UpdateItem(t, task, testserver.JSON{"dueAt": today})

	copyPath := f.importIntoNewProject(t, downloadText(t, f.owner, f.path+"/export.json"))

	assert.Equal(t, today.AddDate(0, 0, 5).Format(time.DateOnly), f.completeOpenTask(t, copyPath))
}

func TestImportedEarlierOccurrenceStartsNoSecondSeries(t *testing.T) {
	f := newFixture(t)
	f.createRepeatingTask(t, "monthly", "2029-01-31")
	f.completeOpenTask(t, f.path)
	copyPath := f.importIntoNewProject(t, downloadText(t, f.owner, f.path+"/export.json"))
	earlier := f.listItems(t, copyPath, "completed")[0]

	f.owner.UpdateItem(t, earlier, testserver.JSON{"status": "open"})
	f.owner.UpdateItem(t, earlier, testserver.JSON{"status": "completed"})

	assert.Len(t, f.listItems(t, copyPath, "open"), 1)
}
