package integrations_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/fakecalendar"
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

func TestProjectDoesNotImportEventsOfPurgedProject(t *testing.T) {
	c := newConnection(t, google)
	other := c.connectToProject(t, c.user.CreateProject(t, api.ProjectVisibilityTransparent))
	c.exportItem(t)
	other.sync(t)
	c.user.DeleteProject(t, c.project)
	c.advanceClock(t, 30*day)
	require.Equal(t, 1, c.server.CountRows(t, "projects"))

	other.advanceClock(t, day)

	assert.Empty(t, other.listItems(t))
}

func TestProjectDoesNotImportAnotherProjectsEventThatBecameRecurring(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		_, event := c.exportItem(t)
		c.fake.AddWeeklySeries(event, 3)

		other := c.connectToProject(t, c.user.CreateProject(t, api.ProjectVisibilityTransparent))

		assert.Empty(t, other.listItems(t))
	})
}

func TestProjectDoesNotImportAnotherProjectsEventUnderAnotherCalendarID(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		other := connectCalendar(t, c.user, c.user.CreateProject(t, api.ProjectVisibilityTransparent), c.kind, account)
		_, event := c.exportItem(t)
		c.fake.MoveEvent(event, other.calendarID)

		other.sync(t)

		assert.Empty(t, other.listItems(t))
	})
}

func TestProjectImportsInvitationToAnotherProjectsEvent(t *testing.T) {
	c := newConnection(t, google)
	other := connectCalendar(t, c.user, c.user.CreateProject(t, api.ProjectVisibilityTransparent), google, account)
	_, event := c.exportItem(t)

	// Google gives an attendee's copy the ID of the organizer's event.
	other.fake.AddEvent(other.buildEvent(setAttendee, func(invitation *fakecalendar.Event) { invitation.ID = event.ID }))
	other.sync(t)

	assert.Len(t, other.listItems(t), 1)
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
