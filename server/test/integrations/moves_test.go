package integrations_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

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
	_, event := c.importEvent(t, func(event *fakecalendar.Event) { event.IsInvitation = true })
	c.fake.MoveEvent(event, account)

	c.sync(t)

	assert.Empty(t, c.listItems(t))
}

func TestEventMovedToAnotherConnectedCalendarStaysOneItem(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		other := connectCalendar(t, addInstaller(t, c.user, c.project), c.project, c.kind, account)
		c.makeTransparent(t)
		_, event := c.importEvent(t)
		c.fake.MoveEvent(event, other.calendarID)

		c.sync(t)
		other.sync(t)

		assert.Len(t, c.listItems(t), 1)
	})
}

func TestEditSavedWithMoveToAnotherConnectedCalendarReachesItem(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		other := connectCalendar(t, addInstaller(t, c.user, c.project), c.project, c.kind, account)
		c.makeTransparent(t)
		_, event := c.importEvent(t)
		c.server.Clock.Advance(time.Second)
		c.fake.EditEvent(event.ID, setTitle("Council visit"))
		c.fake.EditEvent(event.ID, setBody("Bring the plans"))
		c.fake.MoveEvent(c.getOnlyEvent(t), other.calendarID)

		c.sync(t)
		other.sync(t)

		actual := c.getOnlyItem(t)
		assert.Equal(t, "Council visit", actual.Title)
		assert.Equal(t, "Bring the plans", actual.Body)
	})
}
