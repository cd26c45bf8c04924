package integrations_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
)

// deleteItemWhileDisconnected ends with the calendar connected again.
func (c *connection) deleteItemWhileDisconnected(t *testing.T, target api.Item) {
	c.disconnect(t)
	c.user.DeleteItem(t, target)
	c.advanceClock(t, time.Minute)
	c.connect(t, account)
}

func TestDisconnectingKeepsEvents(t *testing.T) {
	c := newConnection(t, google)
	c.exportItem(t)

	c.disconnect(t)
	c.advanceClock(t, maxRetryDelay)

	assert.Len(t, c.listEvents(), 1)
}

func TestDisconnectingLeavesItemsUnlinked(t *testing.T) {
	c := newConnection(t, google)
	c.importEvent(t)

	c.disconnect(t)
	c.advanceClock(t, maxRetryDelay)

	assert.Empty(t, c.getOnlyItem(t).ExternalRefs)
}

func TestConnectingAgainLinksItemsWithoutDuplicates(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.AddEvent(c.buildEvent())
		created := c.createItem(t)
		c.sync(t)
		c.disconnect(t)

		c.connect(t, account)

		assert.Len(t, c.user.GetItem(t, created).ExternalRefs, 1)
		assert.Len(t, c.listItems(t), 2)
		assert.Len(t, c.listEvents(), 2)
	})
}

func TestDeletionWhileDisconnectedDoesNotReachCalendar(t *testing.T) {
	c := newConnection(t, google)
	created, _ := c.exportItem(t)

	c.deleteItemWhileDisconnected(t, created)
	c.advancePastUndoPeriod(t)

	assert.Len(t, c.listEvents(), 1)
	assert.Empty(t, c.listItems(t))
}
