package integrations_test

import (
	"testing"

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

func TestOutlookEventMovedToAnotherCalendarLeavesItemUnlinked(t *testing.T) {
	c := newConnection(t, outlook)

	c.importAndMoveEvent(t)

	assert.Empty(t, c.getOnlyItem(t).ExternalRefs)
}

func TestOutlookEventMovedToAnotherCalendarSurvivesItemDeletion(t *testing.T) {
	c := newConnection(t, outlook)
	imported, _ := c.importAndMoveEvent(t)

	c.user.DeleteItem(t, imported)
	c.advancePastUndoPeriod(t)

	assert.Len(t, c.fake.ListEvents(account), 1)
}

func TestOutlookEventMovedBackIsLinkedAgain(t *testing.T) {
	c := newConnection(t, outlook)
	_, moved := c.importAndMoveEvent(t)

	c.fake.MoveEvent(moved, c.calendarID)
	c.sync(t)

	assert.Len(t, c.getOnlyItem(t).ExternalRefs, 1)
}
