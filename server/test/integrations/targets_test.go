package integrations_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/fakecalendar"
	"tercet/server/test/testserver"
)

func (c *connection) chooseTarget(t *testing.T, targetID string) testserver.Response {
	return c.user.Send(t, http.MethodPut, testserver.GetIntegrationPath(c.integration)+"/target", JSON{"targetId": targetID})
}

func TestOnlyWritableCalendarsAreOffered(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.AddCalendar(fakecalendar.Calendar{Account: account, Name: "Holidays", IsReadOnly: true})

		targets := testserver.SendRequest[api.IntegrationTargetList](t, c.user, http.MethodGet, testserver.GetIntegrationPath(c.integration)+"/targets", nil)

		assert.ElementsMatch(t, []api.IntegrationTarget{{ID: c.calendarID, Name: "Spring Fair"}, {ID: account, Name: "Personal"}}, targets.Data)
	})
}

func TestReadOnlyCalendarIsRefused(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		readOnlyID := c.fake.AddCalendar(fakecalendar.Calendar{Account: account, Name: "Holidays", IsReadOnly: true})

		c.chooseTarget(t, readOnlyID).RequireProblem(t, http.StatusConflict, "target_forbidden")
	})
}

func TestUnknownCalendarIsRefused(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.chooseTarget(t, "unknown").RequireProblem(t, http.StatusConflict, "target_missing")
	})
}

func TestItemSyncsWithNewlyChosenCalendar(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		created, _ := c.exportItem(t)
		target := testserver.SendRequest[api.IntegrationTarget](t, c.user, http.MethodPost, testserver.GetIntegrationPath(c.integration)+"/targets", JSON{"name": "Fair 2027"})

		c.chooseTarget(t, target.ID).RequireSuccess(t)
		c.server.RunSyncs(t)

		assert.Len(t, c.fake.ListEvents(target.ID), 1)
		refs := c.user.GetItem(t, created).ExternalRefs
		require.Len(t, refs, 1)
		assert.Equal(t, "Fair 2027", refs[0].Name)
	})
}

func TestPreviousCalendarKeepsItsEvents(t *testing.T) {
	c := newConnection(t, google)
	c.exportItem(t)

	c.chooseTarget(t, account).RequireSuccess(t)
	c.advanceClock(t, maxRetryDelay)

	assert.Len(t, c.listEvents(), 1)
}

func TestCalendarServesOneIntegrationPerProject(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		contributor := &connection{user: addInstaller(t, c.user, c.project)}
		contributor.integration = contributor.user.Authorize(t, c.project, c.kind, account)

		contributor.chooseTarget(t, c.calendarID).RequireProblem(t, http.StatusConflict, "target_in_use")
	})
}

func TestOutageWhileListingIsBadGateway(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.InjectFault(fakecalendar.Fault{Effect: fakecalendar.Outage})

		response := c.user.Send(t, http.MethodGet, testserver.GetIntegrationPath(c.integration)+"/targets", nil)

		response.RequireProblem(t, http.StatusBadGateway, "provider_unavailable")
	})
}

func TestOutlookRefusesDuplicateCalendarName(t *testing.T) {
	c := newConnection(t, outlook)

	response := c.user.Send(t, http.MethodPost, testserver.GetIntegrationPath(c.integration)+"/targets", JSON{"name": "Spring Fair"})

	response.RequireProblem(t, http.StatusConflict, "target_rejected")
}

func TestDeletedCalendarIsReportedAsMissing(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.DeleteCalendar(c.calendarID)

		c.sync(t)

		current := c.getIntegration(t)
		assert.Equal(t, api.IntegrationStateConnected, current.State)
		assert.Equal(t, new(api.IntegrationErrorReasonTargetMissing), current.ErrorReason)
	})
}

func TestChoiceRefusedForRevokedGrantIsAppliedWhenRetriedAfterReconnect(t *testing.T) {
	c := newConnection(t, google)
	path, key := testserver.GetIntegrationPath(c.integration)+"/target", testserver.WithNewIdempotencyKey()
	c.fake.OAuth.RevokeAccount(account)
	c.user.Send(t, http.MethodPut, path, JSON{"targetId": account}, key).RequireProblem(t, http.StatusConflict, "grant_revoked")
	c.user.Authorize(t, c.project, google, account)

	c.user.Send(t, http.MethodPut, path, JSON{"targetId": account}, key).RequireSuccess(t)

	assert.Equal(t, "Personal", c.getIntegration(t).Target.Name)
}

func TestRevokedGrantWhileListingRequiresReconnect(t *testing.T) {
	c := newConnection(t, google)
	c.fake.OAuth.RevokeAccount(account)

	response := c.user.Send(t, http.MethodGet, testserver.GetIntegrationPath(c.integration)+"/targets", nil)

	response.RequireProblem(t, http.StatusConflict, "grant_revoked")
	assert.Equal(t, api.IntegrationStateError, c.getIntegration(t).State)
}
