package transfer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

func (f fixture) resetFeed(t *testing.T, client *testserver.Client) (url string) {
	t.Helper()
	return testserver.SendRequest[api.CalendarFeed](t, client, "POST", f.path+"/calendar-feed", nil).URL.MustGet()
}

func (f fixture) fetchFeed(t *testing.T, url string) testserver.Response {
	t.Helper()
	return f.server.NewAnonymousClient().SendToURL(t, "GET", url, nil)
}

func TestFeedGivesAllDayEventExclusiveEnd(t *testing.T) {
	f := newFixture(t)
	f.owner.CreateItem(t, f.project, testserver.JSON{"type": "event", "allDay": true, "startAt": "2027-04-06T00:00:00Z"})

	calendar := string(f.fetchFeed(t, f.resetFeed(t, f.owner)).Body)

	assert.Contains(t, calendar, "DTSTART;VALUE=DATE:20270406\r\nDTEND;VALUE=DATE:20270407\r\n")
}

func TestFeedKeepsLineBreaksInsideDescription(t *testing.T) {
	f := newFixture(t)
	f.owner.CreateItem(t, f.project, testserver.JSON{"body": "One\rATTENDEE:x; y", "dueAt": "2027-04-06T09:00:00Z"})

	calendar := string(f.fetchFeed(t, f.resetFeed(t, f.owner)).Body)

	assert.Contains(t, calendar, `DESCRIPTION:One\nATTENDEE:x\; y`)
}

func TestFeedOmitsItemsThatItsOwnerCannotSee(t *testing.T) {
	f := newFixture(t)
	f.owner.CreateItem(t, f.project, testserver.JSON{"dueAt": "2027-04-06T09:00:00Z"})

	calendar := string(f.fetchFeed(t, f.resetFeed(t, f.contributor)).RequireSuccess(t).Body)

	assert.NotContains(t, calendar, "VEVENT")
}

func TestResetVoidsPreviousFeedURL(t *testing.T) {
	f := newFixture(t)
	previousURL := f.resetFeed(t, f.owner)

	f.resetFeed(t, f.owner)

	f.fetchFeed(t, previousURL).RequireProblem(t, 404, "not_found")
}

func TestTurningFeedOffVoidsItsURL(t *testing.T) {
	f := newFixture(t)
	url := f.resetFeed(t, f.owner)

	f.owner.Send(t, "DELETE", f.path+"/calendar-feed", nil).RequireSuccess(t)

	f.fetchFeed(t, url).RequireProblem(t, 404, "not_found")
}

func TestRemovedMembersFeedStaysVoidAfterRejoining(t *testing.T) {
	f := newFixture(t)
	url := f.resetFeed(t, f.contributor)

	f.owner.RemoveMember(t, f.project, f.contributor)
	f.owner.AddMember(t, f.project, f.contributor)

	f.fetchFeed(t, url).RequireProblem(t, 404, "not_found")
}

func TestDeletedProjectHasNoFeed(t *testing.T) {
	f := newFixture(t)
	url := f.resetFeed(t, f.owner)

	f.owner.Send(t, "DELETE", f.path, nil).RequireSuccess(t)

	f.fetchFeed(t, url).RequireProblem(t, 404, "not_found")
}
