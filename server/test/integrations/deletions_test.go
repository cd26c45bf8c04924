package integrations_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/fakecalendar"
)

func TestDeletionReachesCalendarOnlyAfterUndoPeriod(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		created, _ := c.exportItem(t)

		c.user.DeleteItem(t, created)
		c.sync(t)
		eventsDuringUndoPeriod := c.listEvents()
		c.advancePastUndoPeriod(t)

		assert.Len(t, eventsDuringUndoPeriod, 1)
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

func TestProviderDeletionIsRestorableAndRestoringRecreatesEvent(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		created, event := c.exportItem(t)
		c.fake.DeleteEvent(event.ID)

		c.sync(t)
		itemsAfterDeletion := c.listItems(t)
		c.restoreItem(t, created)
		c.server.RunSyncs(t)

		assert.Empty(t, itemsAfterDeletion)
		assert.Equal(t, created.ID, c.getOnlyItem(t).ID)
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

	assert.Empty(t, c.listEvents())
	c.restoreItem(t, created)
	assert.Contains(t, strings.Join(c.listCommentTexts(t, created, api.CommentKindConflict), ""), "Edited at the provider")
}

func TestEventLeavingWindowAndReturningDeletesNothing(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, event := c.importEvent(t)
		c.user.CreateComment(t, imported, "Bring the map.")
		farFuture := eventStart.AddDate(5, 0, 0)

		c.fake.EditEvent(event.ID, setStart(farFuture))
		c.sync(t)
		c.advanceClock(t, day)
		movedOut := c.getOnlyItem(t)
		c.fake.EditEvent(event.ID, setStart(eventStart))
		c.sync(t)

		assert.Equal(t, farFuture, movedOut.StartAt.MustGet())
		assert.Equal(t, eventStart, c.getOnlyItem(t).StartAt.MustGet())
		assert.Equal(t, []string{"Bring the map."}, c.listCommentTexts(t, imported, api.CommentKindComment))
	})
}

func TestExpiredCursorReconcilesByEventID(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		kept, keptEvent := c.importEvent(t)
		deletedEvent := c.fake.AddEvent(c.buildEvent())
		c.sync(t)

		// Graph reports successive expiries with different errors.
		for _, title := range []string{"First edit", "Second edit"} {
			c.fake.EditEvent(keptEvent.ID, setTitle(title))
			c.fake.DeleteEvent(deletedEvent.ID)
			c.fake.ExpireCursors()
			c.sync(t)

			remaining := c.getOnlyItem(t)
			assert.Equal(t, kept.ID, remaining.ID)
			assert.Equal(t, title, remaining.Title)
		}
	})
}

func TestChangingTypeDeletesNothingOnEitherSide(t *testing.T) {
	c := newConnection(t, google)
	created, event := c.exportItem(t)

	c.user.UpdateItem(t, created, JSON{"type": "task"})
	c.advanceClock(t, maxRetryDelay)
	eventsAfterChange := c.listEvents()
	c.fake.DeleteEvent(event.ID)
	c.sync(t)

	assert.Len(t, eventsAfterChange, 1)
	assert.Len(t, c.listItems(t), 1)
}

func TestDeletingProjectStopsSyncAndKeepsEvents(t *testing.T) {
	c := newConnection(t, google)
	c.exportItem(t)
	c.user.DeleteProject(t, c.project)
	readCount := c.fake.CountRequests(http.MethodGet)

	c.advanceClock(t, maxRetryDelay)

	assert.Len(t, c.listEvents(), 1)
	assert.Equal(t, readCount, c.fake.CountRequests(http.MethodGet))
}

func TestDeletedCalendarIsReportedAndDeletesNoItem(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.importEvent(t)
		c.fake.DeleteCalendar(c.calendarID)

		c.sync(t)

		assert.Len(t, c.listItems(t), 1)
		current := c.getIntegration(t)
		assert.Equal(t, api.IntegrationStateConnected, current.State)
		assert.Equal(t, new(api.IntegrationErrorReasonTargetMissing), current.ErrorReason)
	})
}

func TestCalendarDeletedDuringPushDeletesNoItem(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, _ := c.importEvent(t)
		c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodPatch, Before: func() { c.fake.DeleteCalendar(c.calendarID) }})

		c.user.UpdateItem(t, imported, JSON{"title": "Council visit"})
		c.server.RunSyncs(t)

		assert.Len(t, c.listItems(t), 1)
	})
}

func TestDisconnectingDeletesNothingAndReconnectingDuplicatesNothing(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.AddEvent(c.buildEvent())
		created := c.createItem(t)
		c.sync(t)

		c.disconnect(t)
		c.advanceClock(t, maxRetryDelay)
		refsWhileDisconnected := c.user.GetItem(t, created).ExternalRefs
		c.connect(t, account)

		assert.Empty(t, refsWhileDisconnected)
		assert.Len(t, c.user.GetItem(t, created).ExternalRefs, 1)
		assert.Len(t, c.listItems(t), 2)
		assert.Len(t, c.listEvents(), 2)
	})
}

func TestDeletionWhileDisconnectedDoesNotReachCalendar(t *testing.T) {
	c := newConnection(t, google)
	created, _ := c.exportItem(t)
	c.disconnect(t)
	c.user.DeleteItem(t, created)
	c.advanceClock(t, time.Minute)

	c.connect(t, account)
	c.advancePastUndoPeriod(t)

	assert.Len(t, c.listEvents(), 1)
	assert.Empty(t, c.listItems(t))
}

func TestTwoCalendarsHoldOneCopyEachAndThenNone(t *testing.T) {
	first := newConnection(t, google)
	second := connectCalendar(t, first.user, first.project, outlook, account)
	syncFiveTimes := func() {
		for range 5 {
			first.advanceClock(t, maxRetryDelay)
		}
	}

	created := first.createItem(t)
	syncFiveTimes()
	countsAfterCreation := []int{len(first.listItems(t)), len(first.listEvents()), len(second.listEvents())}
	first.user.DeleteItem(t, created)
	syncFiveTimes()

	assert.Equal(t, []int{1, 1, 1}, countsAfterCreation)
	assert.Equal(t, []int{0, 0, 0}, []int{len(first.listItems(t)), len(first.listEvents()), len(second.listEvents())})
}
