package integrations_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/fakecalendar"
)

func TestCreateWithLostResponseMakesOneEvent(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodPost, Effect: fakecalendar.LostResponse})
		created, _ := c.exportItem(t)

		c.user.UpdateItem(t, created, JSON{"title": "Council visit"})
		c.advanceClock(t, maxRetryDelay)

		assert.Equal(t, "Council visit", c.getOnlyEvent(t).Title)
		assert.Len(t, c.listItems(t), 1)
		assert.Empty(t, c.listCommentTexts(t, created, api.CommentKindConflict))
	})
}

// createUnlistedEvent leaves an event that the next pull does not list, as when a change is late.
func (c *connection) createUnlistedEvent(t *testing.T) api.Item {
	c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodPost, Effect: fakecalendar.LostResponse})
	created, event := c.exportItem(t)
	c.fake.EditEvent(event.ID, func(event *fakecalendar.Event) { event.CalendarID = "" })
	c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodPost, BeforeRequest: func() {
		c.fake.EditEvent(event.ID, func(event *fakecalendar.Event) { event.CalendarID = c.calendarID })
	}})
	return created
}

func TestRepeatedCreateAdoptsExistingEvent(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.createUnlistedEvent(t)

		c.advanceClock(t, maxRetryDelay)
		c.sync(t)

		assert.Len(t, c.listEvents(), 1)
		assert.Len(t, c.listItems(t), 1)
	})
}

func TestRepeatedCreateWithNewFieldsUpdatesExistingEvent(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		created := c.createUnlistedEvent(t)

		c.user.UpdateItem(t, created, JSON{"title": "Council visit"})
		c.server.RunSyncs(t)

		assert.Equal(t, "Council visit", c.getOnlyEvent(t).Title)
		assert.Equal(t, "Council visit", c.getOnlyItem(t).Title)
	})
}

func TestUpdateWithLostResponseDoesNotUndoLaterEdit(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		created, _ := c.exportItem(t)
		c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodPatch, Effect: fakecalendar.LostResponse})
		c.user.UpdateItem(t, created, JSON{"title": "Council visit"})
		c.server.RunSyncs(t)

		c.user.UpdateItem(t, created, JSON{"title": "Site walk"})
		c.server.RunSyncs(t)

		assert.Equal(t, "Site walk", c.getOnlyItem(t).Title)
		assert.Equal(t, "Site walk", c.getOnlyEvent(t).Title)
	})
}

func TestDeleteWithLostResponseDoesNotUndoRestore(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		created, _ := c.exportItem(t)
		c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodDelete, Effect: fakecalendar.LostResponse})
		c.user.DeleteItem(t, created)
		c.advancePastUndoPeriod(t)

		c.restoreItem(t, created)
		c.server.RunSyncs(t)

		assert.Len(t, c.listItems(t), 1)
		assert.Len(t, c.listEvents(), 1)
	})
}

func TestDeletingAlreadyDeletedEventSucceeds(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		created, event := c.exportItem(t)
		c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodDelete, BeforeRequest: func() { c.fake.DeleteEvent(event.ID) }})

		c.user.DeleteItem(t, created)
		c.advancePastUndoPeriod(t)

		assert.Equal(t, new(c.server.Clock.Now()), c.getIntegration(t).LastSyncAt)
	})
}

func TestFailingEventBlocksNoOther(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.createItem(t)
		c.createItem(t)
		c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodPost, Effect: fakecalendar.Outage})

		c.server.RunSyncs(t)

		assert.Len(t, c.listEvents(), 1)
	})
}

func TestFailedCreateIsRetried(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.createItem(t)
		c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodPost, Effect: fakecalendar.Outage})
		c.server.RunSyncs(t)

		c.advanceClock(t, maxRetryDelay)

		assert.Len(t, c.listEvents(), 1)
	})
}

func TestRejectedCreateIsExplained(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodPost, Effect: fakecalendar.Rejection})

		created := c.createItem(t)
		c.advanceClock(t, time.Minute)

		assert.Len(t, c.listCommentTexts(t, created, api.CommentKindSystem), 1)
	})
}

func TestRejectedCreateIsRepeatedAfterEdit(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodPost, Effect: fakecalendar.Rejection})
		created := c.createItem(t)
		c.server.RunSyncs(t)

		c.user.UpdateItem(t, created, JSON{"title": "Council visit"})
		c.server.RunSyncs(t)

		assert.Equal(t, "Council visit", c.getOnlyEvent(t).Title)
	})
}

func TestFailingEventDoesNotDelayDeletionOfAnother(t *testing.T) {
	c := newConnection(t, google)
	deleted, _ := c.exportItem(t)
	c.createItem(t, JSON{"title": "Always fails"})
	for range 20 {
		c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodPost, Effect: fakecalendar.Outage})
	}
	for range 4 {
		c.sync(t)
	}

	c.user.DeleteItem(t, deleted)
	c.advancePastUndoPeriod(t)

	assert.Empty(t, c.listEvents())
}

func TestRejectedCursorIsReplacedByFullListing(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.AddEvent(c.buildEvent())
		c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodGet, Effect: fakecalendar.Rejection})

		c.sync(t)

		assert.Len(t, c.listItems(t), 1)
	})
}

func TestGoogleFreeBusyAccessErasesNoTitle(t *testing.T) {
	c := newConnection(t, google)
	c.importEvent(t)
	c.fake.EditCalendar(c.calendarID, func(calendar *fakecalendar.Calendar) { calendar.IsFreeBusyOnly = true })

	c.advanceClock(t, day)

	assert.Equal(t, "Site walk", c.getOnlyItem(t).Title)
	assert.Equal(t, new(api.IntegrationErrorReasonTargetForbidden), c.getIntegration(t).ErrorReason)
}

func TestReadOnlyCalendarIsReportedAsForbidden(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.EditCalendar(c.calendarID, func(calendar *fakecalendar.Calendar) { calendar.IsReadOnly = true })

		c.createItem(t)
		c.server.RunSyncs(t)

		assert.Equal(t, new(api.IntegrationErrorReasonTargetForbidden), c.getIntegration(t).ErrorReason)
	})
}

func TestReadOnlyCalendarReceivesEventOnceWritable(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.EditCalendar(c.calendarID, func(calendar *fakecalendar.Calendar) { calendar.IsReadOnly = true })
		c.createItem(t)
		c.server.RunSyncs(t)

		c.fake.EditCalendar(c.calendarID, func(calendar *fakecalendar.Calendar) { calendar.IsReadOnly = false })
		c.advanceClock(t, maxRetryDelay)

		assert.Len(t, c.listEvents(), 1)
	})
}

func TestUnstorableEventBlocksNoOther(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.AddEvent(c.buildEvent(func(event *fakecalendar.Event) { event.End = time.Date(9999, 6, 1, 0, 0, 0, 0, time.UTC) }))

		imported, _ := c.importEvent(t, setTitle("Site\x00 walk"))

		assert.Equal(t, "Site walk", imported.Title)
	})
}

func TestNoRequestIsSentDuringRateLimit(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.InjectFault(fakecalendar.Fault{Effect: fakecalendar.RateLimit})
		c.sync(t)
		readCount := c.fake.CountRequests(http.MethodGet)

		c.server.Clock.Advance(2 * time.Second)
		c.sync(t)

		assert.Equal(t, readCount, c.fake.CountRequests(http.MethodGet))
	})
}

func TestSyncResumesAfterRateLimit(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.InjectFault(fakecalendar.Fault{Effect: fakecalendar.RateLimit})
		c.createItem(t)
		c.server.RunSyncs(t)

		c.advanceClock(t, 5*time.Second)

		assert.Len(t, c.listEvents(), 1)
	})
}

func TestRepeatedRateLimitIsNotReported(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		for range 3 {
			c.fake.InjectFault(fakecalendar.Fault{Effect: fakecalendar.RateLimit})
			c.advanceClock(t, 5*time.Minute)
		}

		assert.Nil(t, c.getIntegration(t).ErrorReason)
	})
}

func (c *connection) failThreeSyncs(t *testing.T) {
	for range 3 {
		c.fake.InjectFault(fakecalendar.Fault{Effect: fakecalendar.Outage})
		c.sync(t)
	}
}

func TestLastingOutageIsReportedWithoutRequiringReconnect(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.failThreeSyncs(t)

		current := c.getIntegration(t)
		assert.Equal(t, api.IntegrationStateConnected, current.State)
		assert.Equal(t, new(api.IntegrationErrorReasonProviderUnavailable), current.ErrorReason)
	})
}

func TestSuccessfulSyncClearsReportedOutage(t *testing.T) {
	c := newConnection(t, google)
	c.failThreeSyncs(t)

	c.advanceClock(t, maxRetryDelay)

	assert.Nil(t, c.getIntegration(t).ErrorReason)
}

func TestRejectedDeletionIsNotRetried(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		created, _ := c.exportItem(t)
		c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodDelete, Effect: fakecalendar.Rejection})
		c.user.DeleteItem(t, created)
		c.advancePastUndoPeriod(t)

		c.advanceClock(t, maxRetryDelay)

		assert.Len(t, c.listEvents(), 1)
	})
}
