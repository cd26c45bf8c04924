package integrations_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/server/test/fakecalendar"
)

var rescheduledStart = eventStart.Add(day)

// connectWithEvent connects a new contributor's calendar, which already holds the shared meeting.
func (c *connection) connectWithEvent(t *testing.T, edits ...func(*fakecalendar.Event)) {
	const contributorAccount = "marta@example.com"
	contributor := *c
	contributor.user = addInstaller(t, c.user, c.project)
	contributor.calendarID = c.fake.AddCalendar(fakecalendar.Calendar{Account: contributorAccount, Name: "Meetings"})
	c.makeTransparent(t)
	c.server.Clock.Advance(time.Second)
	c.fake.AddEvent(contributor.buildEvent(append(edits, setSharedUID)...))
	contributor.connect(t, contributorAccount)
}

func TestEventRescheduledInUnconnectedCalendarUpdatesItemOnceConnected(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		_, moved := c.importAndMoveEvent(t)
		c.server.Clock.Advance(time.Second)
		c.fake.EditEvent(moved.ID, setStart(rescheduledStart))

		c.user.ConfigureIntegration(t, c.integration, JSON{"targetId": moved.CalendarID})
		c.server.RunSyncs(t)

		assert.Equal(t, rescheduledStart, c.getOnlyItem(t).StartAt.MustGet().UTC())
	})
}

func TestRescheduledInvitationThatReplacesOurCopyUpdatesItem(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		firstAttendee := c.connectContributor(t)
		firstAttendee.importEvent(t, setSharedUID, setInvitation)
		firstAttendee.disconnect(t)
		c.server.Clock.Advance(time.Second)

		actual, _ := c.importEvent(t, setSharedUID, setInvitation, setStart(rescheduledStart))

		assert.Equal(t, rescheduledStart, actual.StartAt.MustGet().UTC())
	})
}

func TestRescheduledInvitationInNewlyConnectedCalendarUpdatesItem(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.importEvent(t, setSharedUID, setInvitation)
		c.disconnect(t)

		c.connectWithEvent(t, setInvitation, setStart(rescheduledStart))

		assert.Equal(t, rescheduledStart, c.getOnlyItem(t).StartAt.MustGet().UTC())
	})
}

func TestInvitationInNewlyConnectedCalendarKeepsItemBody(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.importEvent(t, setSharedUID, setBody("Agenda"))

		c.connectWithEvent(t, setInvitation, setBody("Agenda\n\nInvitation from Ana"))

		assert.Equal(t, "Agenda", c.getOnlyItem(t).Body)
	})
}

func TestStaleInvitationDoesNotRevertItem(t *testing.T) {
	forEachLateInvitation(t, func(t *testing.T, m lateInvitation) {
		m.organizer.server.Clock.Advance(time.Second)
		m.organizer.fake.EditEvent(m.organizer.getOnlyEvent(t).ID, setStart(rescheduledStart))

		m.organizer.sync(t)
		m.attendee.sync(t)

		assert.Equal(t, rescheduledStart, m.attendee.getOnlyItem(t).StartAt.MustGet().UTC())
	})
}

func TestRefusedBodyEditSurvivesConnectingOrganizersCalendar(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, _ := c.importEvent(t, setSharedUID, setInvitation, setBody("Agenda\n\nInvitation from Marta"))
		c.user.UpdateItem(t, imported, JSON{"body": "Bring the plans"})
		c.server.RunSyncs(t)

		c.connectWithEvent(t, setBody("Agenda"))

		assert.Equal(t, "Bring the plans", c.getOnlyItem(t).Body)
	})
}

func TestRefusedBodyEditOfDetachedInvitationSurvivesConnectingOrganizersCalendar(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, invitation := c.importEvent(t, setSharedUID, setInvitation, setBody("Agenda\n\nInvitation from Marta"))
		c.user.UpdateItem(t, imported, JSON{"body": "Bring the plans"})
		c.server.RunSyncs(t)
		c.fake.EditEvent(invitation.ID, func(event *fakecalendar.Event) { event.IsPrivate = true })
		c.sync(t)

		c.connectWithEvent(t, setBody("Agenda"))

		assert.Equal(t, "Bring the plans", c.getOnlyItem(t).Body)
	})
}
