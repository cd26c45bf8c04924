package integrations_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/internal/integration/calendarsync"
	"tercet/server/test/fakecalendar"
)

func TestEventSurvivesUndoPeriodOfItsDeletedItem(t *testing.T) {
	c := newConnection(t, google)
	created, _ := c.exportItem(t)

	c.user.DeleteItem(t, created)
	c.advanceClock(t, calendarsync.UndoPeriod-time.Second)

	assert.Len(t, c.listEvents(), 1)
}

func TestDeletionReachesCalendarAfterUndoPeriod(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		created, _ := c.exportItem(t)

		c.user.DeleteItem(t, created)
		c.advancePastUndoPeriod(t)

		assert.Empty(t, c.listEvents())
	})
}

func TestUndoKeepsSameEvent(t *testing.T) {
	c := newConnection(t, google)
	created, event := c.exportItem(t)
	c.user.DeleteItem(t, created)
	c.sync(t)

	c.restoreItem(t, created)
	c.advancePastUndoPeriod(t)

	assert.Equal(t, event.ID, c.getOnlyEvent(t).ID)
}

func TestProviderDeletionDeletesItem(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		_, event := c.exportItem(t)
		c.fake.DeleteEvent(event.ID)

		c.sync(t)

		assert.Empty(t, c.listItems(t))
	})
}

func TestOutlookEventInDeletedItemsDeletesItem(t *testing.T) {
	c := newConnection(t, outlook)
	_, event := c.exportItem(t)
	c.fake.EditEvent(event.ID, func(event *fakecalendar.Event) { event.IsDeleted, event.IsInDeletedItems = true, true })

	c.sync(t)

	assert.Empty(t, c.listItems(t))
}

func TestRestoringItemRecreatesEventThatProviderDeleted(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		created, event := c.exportItem(t)
		c.fake.DeleteEvent(event.ID)
		c.sync(t)

		c.restoreItem(t, created)
		c.server.RunSyncs(t)

		assert.Len(t, c.listEvents(), 1)
	})
}

func TestCancelledMeetingDeletesItem(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		_, event := c.importEvent(t)
		c.fake.EditEvent(event.ID, func(event *fakecalendar.Event) { event.IsCancelled = true })

		c.sync(t)

		assert.Empty(t, c.listItems(t))
	})
}

func TestEventRestoredAtProviderRestoresItem(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, event := c.importEvent(t)
		c.fake.DeleteEvent(event.ID)
		c.sync(t)
		c.fake.EditEvent(event.ID, func(event *fakecalendar.Event) { event.IsDeleted = false })

		c.sync(t)

		assert.Equal(t, imported.ID, c.getOnlyItem(t).ID)
		assert.Len(t, c.listEvents(), 1)
	})
}

func TestReplayedEventDoesNotRestoreDeletedItem(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, event := c.importEvent(t)
		c.user.DeleteItem(t, imported)
		c.advancePastUndoPeriod(t)
		c.fake.ReplayEvent(event)

		c.sync(t)

		assert.Empty(t, c.listItems(t))
	})
}

func TestTombstoneOfUnknownEventChangesNothing(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.importEvent(t)
		c.fake.DeleteEvent(c.fake.AddEvent(c.buildEvent()).ID)

		c.sync(t)

		assert.Len(t, c.listItems(t), 1)
	})
}

func TestProviderDeletionOnlyUnlinksItemThatInstallerMayNotDelete(t *testing.T) {
	c := newConnection(t, google)
	contributor := c.connectContributor(t)
	c.makeTransparent(t)
	c.exportItem(t)
	contributor.fake.DeleteEvent(contributor.getOnlyEvent(t).ID)

	contributor.sync(t)
	c.advanceClock(t, maxRetryDelay)

	assert.Len(t, c.getOnlyItem(t).ExternalRefs, 1)
	assert.Len(t, c.listEvents(), 1)
	assert.Empty(t, contributor.listEvents())
}

func TestProviderEditDuringUndoPeriodIsKeptAsComment(t *testing.T) {
	c := newConnection(t, google)
	created, event := c.exportItem(t)
	c.user.DeleteItem(t, created)
	c.fake.EditEvent(event.ID, setTitle("Edited at the provider"))

	c.advancePastUndoPeriod(t)
	c.restoreItem(t, created)

	assert.Contains(t, strings.Join(c.listCommentTexts(t, created, api.CommentKindConflict), ""), "Edited at the provider")
}

func TestItemFollowsEventOutOfWindow(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		_, event := c.importEvent(t)
		farFuture := eventStart.AddDate(5, 0, 0)
		c.fake.EditEvent(event.ID, setStart(farFuture))

		c.advanceClock(t, day)

		assert.Equal(t, farFuture, c.getOnlyItem(t).StartAt.MustGet())
	})
}

func TestEventThatReturnsToWindowKeepsItsItem(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, event := c.importEvent(t)
		c.user.CreateComment(t, imported, "Bring the map.")
		c.fake.EditEvent(event.ID, setStart(eventStart.AddDate(5, 0, 0)))
		c.advanceClock(t, day)

		c.fake.EditEvent(event.ID, setStart(eventStart))
		c.sync(t)

		returned := c.getOnlyItem(t)
		assert.Equal(t, eventStart, returned.StartAt.MustGet())
		assert.Equal(t, []string{"Bring the map."}, c.listCommentTexts(t, returned, api.CommentKindComment))
	})
}

func TestExpiredCursorReconcilesByEventID(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		retained, retainedEvent := c.importEvent(t)
		deletedEvent := c.fake.AddEvent(c.buildEvent())
		c.sync(t)

		// Graph reports successive expiries with different errors.
		for _, title := range []string{"First edit", "Second edit"} {
			c.fake.EditEvent(retainedEvent.ID, setTitle(title))
			c.fake.DeleteEvent(deletedEvent.ID)
			c.fake.ExpireCursors()
			c.sync(t)

			remaining := c.getOnlyItem(t)
			assert.Equal(t, retained.ID, remaining.ID)
			assert.Equal(t, title, remaining.Title)
		}
	})
}

func TestChangingTypeKeepsEvent(t *testing.T) {
	c := newConnection(t, google)
	created, _ := c.exportItem(t)

	c.user.UpdateItem(t, created, JSON{"type": "task"})
	c.advanceClock(t, maxRetryDelay)

	assert.Len(t, c.listEvents(), 1)
}

func TestProviderDeletionKeepsItemThatChangedType(t *testing.T) {
	c := newConnection(t, google)
	created, event := c.exportItem(t)
	c.user.UpdateItem(t, created, JSON{"type": "task"})

	c.fake.DeleteEvent(event.ID)
	c.sync(t)

	assert.Len(t, c.listItems(t), 1)
}

func TestDeletedProjectSendsNoRequest(t *testing.T) {
	c := newConnection(t, google)
	c.exportItem(t)
	c.user.DeleteProject(t, c.project)
	readCount, writeCount := c.fake.CountRequests(http.MethodGet), c.countProviderWrites()

	c.advanceClock(t, maxRetryDelay)

	assert.Equal(t, readCount, c.fake.CountRequests(http.MethodGet))
	assert.Equal(t, writeCount, c.countProviderWrites())
}

func TestDeletedCalendarDeletesNoItem(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.importEvent(t)
		c.fake.DeleteCalendar(c.calendarID)

		c.sync(t)

		assert.Len(t, c.listItems(t), 1)
	})
}

func TestCalendarDeletedDuringPushDeletesNoItem(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, _ := c.importEvent(t)
		c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodPatch, BeforeRequest: func() { c.fake.DeleteCalendar(c.calendarID) }})

		c.user.UpdateItem(t, imported, JSON{"title": "Council visit"})
		c.server.RunSyncs(t)

		assert.Len(t, c.listItems(t), 1)
	})
}

func (c *connection) pollFiveTimes(t *testing.T) {
	for range 5 {
		c.advanceClock(t, maxRetryDelay)
	}
}

func TestTwoCalendarsHoldOneCopyEach(t *testing.T) {
	c := newConnection(t, google)
	other := connectCalendar(t, c.user, c.project, outlook, account)

	c.createItem(t)
	c.pollFiveTimes(t)

	assert.Len(t, c.listItems(t), 1)
	assert.Len(t, c.listEvents(), 1)
	assert.Len(t, other.listEvents(), 1)
}

func TestDeletionEmptiesBothCalendars(t *testing.T) {
	c := newConnection(t, google)
	other := connectCalendar(t, c.user, c.project, outlook, account)
	created, _ := c.exportItem(t)

	c.user.DeleteItem(t, created)
	c.pollFiveTimes(t)

	assert.Empty(t, c.listItems(t))
	assert.Empty(t, c.listEvents())
	assert.Empty(t, other.listEvents())
}

func TestProviderEditDuringUndoPeriodReachesRestoredItem(t *testing.T) {
	c := newConnection(t, google)
	created, event := c.exportItem(t)
	c.user.DeleteItem(t, created)
	c.fake.EditEvent(event.ID, setTitle("Edited at the provider"))
	c.sync(t)

	c.restoreItem(t, created)
	c.server.RunSyncs(t)

	assert.Equal(t, "Edited at the provider", c.getOnlyItem(t).Title)
}
