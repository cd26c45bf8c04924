package integrations_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
)

// connectToProject connects the same calendar to another project of the same user.
func (c *connection) connectToProject(t *testing.T, project api.Project) *connection {
	other := *c
	other.project = project
	other.connect(t, account)
	return &other
}

func TestProjectDoesNotImportAnotherProjectsEventsFromSharedCalendar(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		other := c.connectToProject(t, c.user.CreateProject(t, api.ProjectVisibilityTransparent))
		c.exportItem(t)

		other.sync(t)

		assert.Empty(t, other.listItems(t))
	})
}

func TestTwoProjectsOnTwoCalendarsDoNotMultiplyEvent(t *testing.T) {
	first := newConnection(t, google)
	second := connectCalendar(t, first.user, first.project, outlook, account)
	otherProject := first.user.CreateProject(t, api.ProjectVisibilityPrivate)
	first.connectToProject(t, otherProject)
	second.connectToProject(t, otherProject)

	first.createItem(t)
	for range 3 {
		first.advanceClock(t, maxRetryDelay)
	}

	assert.Equal(t, []int{1, 1, 1}, []int{first.server.CountRows(t, "items"), len(first.listEvents()), len(second.listEvents())})
}
