package items_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/item"
	"tercet/server/test/testserver"
)

const (
	yesterdayNoon = "2027-02-28T12:00:00Z"
	todayMorning  = "2027-03-01T08:00:00Z"
	tomorrowNoon  = "2027-03-02T12:00:00Z"
)

func getFocus(t *testing.T, client *testserver.Client) api.Focus {
	t.Helper()
	return testserver.SendRequest[api.Focus](t, client, "GET", "/focus", nil)
}

func moveOverdue(t *testing.T, client *testserver.Client) (movedCount int) {
	t.Helper()
	return testserver.SendRequest[api.ItemCount](t, client, "POST", "/focus/move-overdue", nil, testserver.WithNewIdempotencyKey()).Count
}

func TestFocusSections(t *testing.T) {
	f := newTransparentFixture(t)
	for _, fields := range []JSON{
		{"title": "Overdue", "dueAt": yesterdayNoon},
		{"title": "Earlier today", "dueAt": todayMorning},
		{"title": "Running event", "type": "event", "startAt": yesterdayNoon, "endAt": tomorrowNoon},
		{"title": "Done", "dueAt": yesterdayNoon, "status": "completed"},
		{"title": "Ended event", "type": "event", "startAt": yesterdayNoon},
		{"title": "Tomorrow", "dueAt": tomorrowNoon},
		{"title": "Undated"},
	} {
		f.owner.CreateItem(t, f.project, fields)
	}

	focus := getFocus(t, f.owner)

	assert.Equal(t, []string{"Overdue"}, listTitles(focus.Overdue.Data))
	assert.Equal(t, []string{"Running event", "Earlier today"}, listTitles(focus.Today.Data))
	assert.Equal(t, []string{"Done"}, listTitles(focus.DoneToday.Data))
	assert.Equal(t, []int{1, 2, 1}, []int{focus.OverdueCount, focus.TodayCount, focus.DoneTodayCount})
}

func TestFocusWithoutDefaultFilterShowsOwnItems(t *testing.T) {
	f := newTransparentFixture(t)
	dueToday := JSON{"dueAt": todayMorning}
	f.owner.CreateItem(t, f.project, dueToday, JSON{"title": "Assigned", "assigneeIds": listIDs(f.contributor)})
	f.contributor.CreateItem(t, f.project, dueToday, JSON{"title": "Created"})
	f.contributor.CreateItem(t, f.project, dueToday, JSON{"title": "Delegated", "assigneeIds": listIDs(f.other)})
	f.owner.CreateItem(t, f.project, dueToday, JSON{"title": "Unrelated"})

	focus := getFocus(t, f.contributor)

	assert.ElementsMatch(t, []string{"Assigned", "Created"}, listTitles(focus.Today.Data))
}

func TestDateOnlyTaskIsOverdueOnlyAfterItsLocalDay(t *testing.T) {
	f := newTransparentFixture(t)
	f.owner.CreateItem(t, f.project, JSON{"dueAt": "2027-03-14T00:00:00Z", "allDay": true})
	for timeZone, lastSecond := range map[string]string{
		"Pacific/Pago_Pago":  "2027-03-14T23:59:59-11:00",
		"Pacific/Kiritimati": "2027-03-14T23:59:59+14:00",
		"Asia/Kolkata":       "2027-03-14T23:59:59+05:30",
		"Asia/Tokyo":         "2027-03-14T23:59:59+09:00",
		"America/Denver":     "2027-03-14T23:59:59-06:00",
	} {
		t.Run(timeZone, func(t *testing.T) {
			setTimeZone(t, f.owner, timeZone)
			f.Clock.Set(parseTime(t, lastSecond).UTC())
			beforeMidnight := getFocus(t, f.owner)
			f.Clock.Advance(time.Second)
			afterMidnight := getFocus(t, f.owner)

			assert.Equal(t, []int{0, 1}, []int{beforeMidnight.OverdueCount, beforeMidnight.TodayCount})
			assert.Equal(t, []int{1, 0}, []int{afterMidnight.OverdueCount, afterMidnight.TodayCount})
		})
	}
}

func TestDefaultFilterMatchesTagsByNameAcrossProjects(t *testing.T) {
	f := newTransparentFixture(t)
	otherProject := f.other.CreateProject(t, api.ProjectVisibilityTransparent, f.owner)
	tag, equallyNamedTag := f.owner.CreateTag(t, f.project, "venue"), f.other.CreateTag(t, otherProject, "Venue")
	f.other.CreateItem(t, otherProject, JSON{"title": "Tagged", "dueAt": todayMorning, "tagIds": []uuid.UUID{equallyNamedTag.ID}})
	f.owner.CreateItem(t, f.project, JSON{"title": "Untagged", "dueAt": todayMorning})
	f.createFilter(t, f.owner, JSON{"tagIds": []uuid.UUID{tag.ID}, "isDefault": true})

	focus := getFocus(t, f.owner)

	assert.Equal(t, []string{"Tagged"}, listTitles(focus.Today.Data))
	assert.Equal(t, 1, focus.HiddenCount)
}

func TestDefaultFilterWithoutItsTagsMatchesNothing(t *testing.T) {
	f := newTransparentFixture(t)
	tag := f.owner.CreateTag(t, f.project, "venue")
	f.owner.CreateItem(t, f.project, JSON{"dueAt": todayMorning})
	f.createFilter(t, f.owner, JSON{"tagIds": []uuid.UUID{tag.ID}, "isDefault": true})

	deleteTag(t, f.owner, tag)

	assert.Empty(t, getFocus(t, f.owner).Today.Data)
}

func TestFocusNeitherShowsNorCountsInvisibleItems(t *testing.T) {
	f := newPrivateFixture(t)
	f.owner.CreateItem(t, f.project, JSON{"dueAt": todayMorning})
	f.owner.CreateItem(t, f.project, JSON{"dueAt": todayMorning, "type": "note"})
	f.createFilter(t, f.contributor, JSON{"types": []string{"task"}, "isDefault": true})

	focus := getFocus(t, f.contributor)

	assert.Zero(t, focus.TodayCount)
	assert.Zero(t, focus.HiddenCount)
}

func TestFocusSectionContinuesOnNextPage(t *testing.T) {
	f := newTransparentFixture(t)
	f.createItems(t, 51, item.Draft{Schedule: item.Schedule{DueAt: new(parseTime(t, yesterdayNoon))}})
	focus := getFocus(t, f.owner)

	page := testserver.SendRequest[api.ItemPage](t, f.owner, "GET", "/focus/items?section=overdue&cursor="+focus.Overdue.NextCursor.MustGet(), nil)

	assert.Equal(t, 51, focus.OverdueCount)
	assert.Equal(t, []string{"Task 50"}, listTitles(page.Data))
}

func TestMoveToTodayKeepsLocalTimeAcrossDST(t *testing.T) {
	f := newTransparentFixture(t)
	setTimeZone(t, f.owner, "America/New_York")
	f.Clock.Set(parseTime(t, "2027-03-15T12:00:00Z"))
	timed := f.owner.CreateItem(t, f.project, JSON{"dueAt": "2027-03-12T17:00:00-05:00"})
	dateOnly := f.owner.CreateItem(t, f.project, JSON{"dueAt": "2027-03-12T00:00:00Z", "allDay": true})

	moveOverdue(t, f.owner)

	assert.Equal(t, parseTime(t, "2027-03-15T21:00:00Z"), f.owner.GetItem(t, timed).DueAt.MustGet())
	assert.Equal(t, parseTime(t, "2027-03-15T00:00:00Z"), f.owner.GetItem(t, dateOnly).DueAt.MustGet())
}

func TestMoveToTodayMovesOnlyOwnItemsInEveryProject(t *testing.T) {
	f := newTransparentFixture(t)
	f.owner.CreateItem(t, f.project, JSON{"dueAt": yesterdayNoon})
	f.owner.CreateItem(t, f.owner.CreateProject(t, api.ProjectVisibilityPrivate), JSON{"dueAt": yesterdayNoon})
	f.owner.CreateItem(t, f.project, JSON{"title": "Delegated", "dueAt": yesterdayNoon, "assigneeIds": listIDs(f.other)})
	f.createFilter(t, f.owner, JSON{"isDefault": true})
	assert.Equal(t, 2, getFocus(t, f.owner).OwnOverdueCount)

	movedCount := moveOverdue(t, f.owner)

	assert.Equal(t, 2, movedCount)
	assert.Equal(t, []string{"Delegated"}, listTitles(getFocus(t, f.owner).Overdue.Data))
}

func TestRetriedMoveToTodayMovesRemainingItems(t *testing.T) {
	f := newTransparentFixture(t)
	f.owner.CreateItem(t, f.project, JSON{"dueAt": yesterdayNoon})
	f.owner.CreateItem(t, f.owner.CreateProject(t, api.ProjectVisibilityPrivate), JSON{"dueAt": yesterdayNoon})
	key := testserver.WithNewIdempotencyKey()
	// The index refuses the second project's activity entry, after the first project has committed.
	require.NoError(t, f.DB.Exec("CREATE UNIQUE INDEX one_entry ON comments (kind)").Error)
	f.owner.Send(t, "POST", "/focus/move-overdue", nil, key).RequireProblem(t, 409, "id_conflict")
	require.NoError(t, f.DB.Exec("DROP INDEX one_entry").Error)

	retried := testserver.SendRequest[api.ItemCount](t, f.owner, "POST", "/focus/move-overdue", nil, key)

	assert.Equal(t, 1, retried.Count)
}

func TestReplayedMoveToTodayMovesNothing(t *testing.T) {
	f := newTransparentFixture(t)
	f.owner.CreateItem(t, f.project, JSON{"dueAt": yesterdayNoon})
	key := testserver.WithNewIdempotencyKey()
	f.owner.Send(t, "POST", "/focus/move-overdue", nil, key).RequireSuccess(t)
	f.owner.CreateItem(t, f.project, JSON{"title": "Added later", "dueAt": yesterdayNoon})

	f.owner.Send(t, "POST", "/focus/move-overdue", nil, key).RequireSuccess(t)

	assert.Equal(t, []string{"Added later"}, listTitles(getFocus(t, f.owner).Overdue.Data))
}
