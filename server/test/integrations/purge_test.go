package integrations_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/fakecalendar"
)

// purgeDeletedItem passes the retention period of the project's only item.
func (c *connection) purgeDeletedItem(t *testing.T) {
	t.Helper()
	c.advanceClock(t, 30*day)
	require.Zero(t, c.server.CountRows(t, "items"))
}

func TestEventThatSurvivedItsPurgedItemIsNotImportedAgain(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, _ := c.importEvent(t)
		c.deleteItemWhileDisconnected(t, imported)
		c.purgeDeletedItem(t)

		c.advanceClock(t, day)

		assert.Empty(t, c.listItems(t))
	})
}

func TestEventOfPurgedItemDoesNotReachAnotherProject(t *testing.T) {
	c := newConnection(t, google)
	created, _ := c.exportItem(t)
	c.deleteItemWhileDisconnected(t, created)
	c.purgeDeletedItem(t)

	other := c.connectToProject(t, c.user.CreateProject(t, api.ProjectVisibilityTransparent))

	assert.Empty(t, other.listItems(t))
}

func TestEventRestoredAfterItsItemWasPurgedIsImported(t *testing.T) {
	c := newConnection(t, google)
	imported, event := c.importEvent(t)
	c.user.DeleteItem(t, imported)
	c.advancePastUndoPeriod(t)
	c.purgeDeletedItem(t)
	c.fake.EditEvent(event.ID, func(event *fakecalendar.Event) { event.IsDeleted = false })

	c.sync(t)

	assert.Len(t, c.listItems(t), 1)
}
