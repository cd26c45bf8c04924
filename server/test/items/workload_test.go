package items_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/optional"
	"tercet/server/test/testserver"
)

func (f fixture) getWorkload(t *testing.T, viewer, member *testserver.Client) api.Workload {
	t.Helper()
	path := testserver.GetProjectPath(f.project) + "/workloads?userId=" + member.ID.String()
	page := testserver.SendRequest[api.WorkloadPage](t, viewer, "GET", path, nil)
	require.Len(t, page.Data, 1)
	return page.Data[0]
}

func TestWorkloadCountsEverythingAssignedByType(t *testing.T) {
	f := newTransparentFixture(t)
	assigned := JSON{"assigneeIds": listIDs(f.contributor)}
	f.owner.CreateItem(t, f.project, assigned)
	f.owner.CreateItem(t, f.project, assigned, JSON{"status": "completed"})
	f.owner.CreateItem(t, f.project, assigned, JSON{"type": "event", "startAt": yesterdayNoon})
	f.owner.DeleteItem(t, f.owner.CreateItem(t, f.project, assigned, JSON{"type": "note"}))

	workload := f.getWorkload(t, f.owner, f.contributor)

	assert.Equal(t, []int{2, 1, 0}, []int{workload.TaskCount, workload.EventCount, workload.NoteCount})
}

func TestWorkloadCountsOnlyItemsThatViewerSees(t *testing.T) {
	f := newPrivateFixture(t)
	f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.contributor)})
	f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.contributor, f.other)})

	assert.Equal(t, 1, f.getWorkload(t, f.other, f.contributor).TaskCount)
}

func TestWeekGridMatchesListOfEachDay(t *testing.T) {
	f := newTransparentFixture(t)
	setTimeZone(t, f.owner, "Pacific/Kiritimati")
	assigned := JSON{"assigneeIds": listIDs(f.contributor)}
	f.owner.CreateItem(t, f.project, assigned, JSON{"dueAt": "2027-03-01T00:00:00Z", "allDay": true, "status": "completed"})
	f.owner.CreateItem(t, f.project, assigned, JSON{"dueAt": "2027-03-01T11:00:00Z"})
	f.owner.CreateItem(t, f.project, assigned, JSON{"type": "event", "startAt": "2027-03-06T08:00:00+14:00", "endAt": "2027-03-09T08:00:00+14:00"})

	days := f.getWorkload(t, f.owner, f.contributor).Days

	assert.Equal(t,
		[][3]int{{1, 0, 0}, {0, 1, 0}, {}, {}, {}, {0, 0, 1}, {0, 0, 1}},
		optional.MapList(days, func(day api.WorkloadDay) [3]int { return [3]int{day.DoneCount, day.OpenCount, day.ScheduledCount} }))
	for _, day := range days {
		items := f.owner.ListItems(t, f.project, fmt.Sprintf("assigneeId=%s&from=%s&to=%[2]s", f.contributor.ID, day.Date))
		assert.Len(t, items, day.DoneCount+day.OpenCount+day.ScheduledCount)
	}
}
