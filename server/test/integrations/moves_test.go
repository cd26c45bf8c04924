package integrations_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/fakecalendar"
)

// importAndMoveEvent imports an event, which its user then moves to the account's default calendar.
func (c *connection) importAndMoveEvent(t *testing.T) (api.Item, fakecalendar.Event) {
	imported, event := c.importEvent(t)
	c.fake.MoveEvent(event, account)
	c.sync(t)
	return imported, c.fake.ListEvents(account)[0]
}

func TestEventMovedToAnotherCalendarLeavesItemUnlinked(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.importAndMoveEvent(t)

		assert.Empty(t, c.getOnlyItem(t).ExternalRefs)
	})
}

func TestEventMovedToAnotherCalendarSurvivesItemDeletion(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, _ := c.importAndMoveEvent(t)

		c.user.DeleteItem(t, imported)
		c.advancePastUndoPeriod(t)

		assert.Len(t, c.fake.ListEvents(account), 1)
	})
}

func TestEventMovedBackIsLinkedAgain(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		_, moved := c.importAndMoveEvent(t)

		c.fake.MoveEvent(moved, c.calendarID)
		c.sync(t)

		assert.Len(t, c.getOnlyItem(t).ExternalRefs, 1)
	})
}

func TestGoogleAttendeeCopyInAnotherCalendarDoesNotCountAsMove(t *testing.T) {
	c := newConnection(t, google)
	_, event := c.importEvent(t, setInvitation)
	c.fake.MoveEvent(event, account)

	c.sync(t)

	assert.Empty(t, c.listItems(t))
}

// forEachCalendarPair connects two calendars of one account to a project whose items sync with both.
func forEachCalendarPair(t *testing.T, test func(t *testing.T, source, destination *connection)) {
	forEachProvider(t, func(t *testing.T, source *connection) {
		destination := connectCalendar(t, addInstaller(t, source.user, source.project), source.project, source.kind, account)
		source.makeTransparent(t)
		test(t, source, destination)
	})
}

// moveOnlyEvent applies edit to the calendar's only event and moves it, without syncing.
func (c *connection) moveOnlyEvent(t *testing.T, destination *connection, edit func(*fakecalendar.Event)) {
	c.server.Clock.Advance(time.Second)
	c.fake.EditEvent(c.getOnlyEvent(t).ID, edit)
	c.fake.MoveEvent(c.getOnlyEvent(t), destination.calendarID)
}

func TestEventMovedToAnotherConnectedCalendarStaysOneItem(t *testing.T) {
	forEachCalendarPair(t, func(t *testing.T, source, destination *connection) {
		_, event := source.importEvent(t)
		source.fake.MoveEvent(event, destination.calendarID)

		source.sync(t)
		destination.sync(t)

		assert.Len(t, source.listItems(t), 1)
	})
}

func TestEditSavedWithMoveToAnotherConnectedCalendarReachesItem(t *testing.T) {
	forEachCalendarPair(t, func(t *testing.T, source, destination *connection) {
		source.importEvent(t)
		source.moveOnlyEvent(t, destination, setTitle("Council visit"))

		source.sync(t)
		destination.sync(t)

		assert.Equal(t, "Council visit", source.getOnlyItem(t).Title)
	})
}

func TestDescriptionSavedWithMoveOfMeetingReachesItem(t *testing.T) {
	forEachCalendarPair(t, func(t *testing.T, source, destination *connection) {
		source.importEvent(t, setAttendee)
		source.moveOnlyEvent(t, destination, setBody("Bring the plans"))

		source.sync(t)
		destination.sync(t)

		assert.Equal(t, "Bring the plans", source.getOnlyItem(t).Body)
	})
}

func TestUnsentItemEditReachesMovedEvent(t *testing.T) {
	forEachCalendarPair(t, func(t *testing.T, source, destination *connection) {
		imported, event := source.importEvent(t)
		source.fake.MoveEvent(event, destination.calendarID)
		source.user.UpdateItem(t, imported, JSON{"title": "Council visit"})

		source.server.RunSyncs(t)

		assert.Equal(t, "Council visit", destination.getOnlyEvent(t).Title)
	})
}

func TestEditSavedWithMoveCombinesWithLaterItemEdit(t *testing.T) {
	forEachCalendarPair(t, func(t *testing.T, source, destination *connection) {
		imported, _ := source.importEvent(t)
		source.moveOnlyEvent(t, destination, setBody("Bring the plans"))
		source.server.Clock.Advance(time.Second)
		source.user.UpdateItem(t, imported, JSON{"title": "Council visit"})

		source.server.RunSyncs(t)

		actual := source.getOnlyItem(t)
		assert.Equal(t, "Council visit", actual.Title)
		assert.Equal(t, "Bring the plans", actual.Body)
	})
}

func TestItemEditMadeWhileEventWasUnlinkedReachesMovedEvent(t *testing.T) {
	forEachCalendarPair(t, func(t *testing.T, source, destination *connection) {
		imported, moved := source.importAndMoveEvent(t)
		source.user.UpdateItem(t, imported, JSON{"title": "Council visit"})
		source.server.RunSyncs(t)
		source.fake.MoveEvent(moved, destination.calendarID)

		destination.sync(t)

		assert.Equal(t, "Council visit", destination.getOnlyEvent(t).Title)
	})
}

func TestDescriptionSavedWithMoveFromPreviouslyConnectedCalendarReachesItem(t *testing.T) {
	forEachProvider(t, func(t *testing.T, source *connection) {
		// longBody is truncated for the item, so the link's body digests differ, as after reformatting.
		source.importEvent(t, setBody(longBody))
		destination := *source
		destination.calendarID = account
		source.user.ConfigureIntegration(t, source.integration, JSON{"targetId": destination.calendarID})
		source.server.RunSyncs(t)
		source.moveOnlyEvent(t, &destination, setBody("Bring the plans"))

		destination.sync(t)

		assert.Equal(t, "Bring the plans", destination.getOnlyItem(t).Body)
	})
}

func TestDescriptionSavedWithMoveReachesItemWhenLinkHasDefaultIsOrganizer(t *testing.T) {
	forEachCalendarPair(t, func(t *testing.T, source, destination *connection) {
		source.importEvent(t)
		require.NoError(t, source.server.DB.Exec("UPDATE calendar_links SET is_organizer = DEFAULT WHERE project_id = ?", source.project.ID).Error)
		source.moveOnlyEvent(t, destination, setBody("Bring the plans"))

		source.sync(t)
		destination.sync(t)

		assert.Equal(t, "Bring the plans", source.getOnlyItem(t).Body)
	})
}
