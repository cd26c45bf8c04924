package integrations_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/server/test/fakecalendar"
)

// lateInvitation is a meeting that Tercet copied to an attendee's calendar before its invitation
// arrived there. The attendee's calendar has not synced since.
type lateInvitation struct {
	organizer, attendee *connection
	copied, invitation  fakecalendar.Event
}

// newLateInvitation takes the project's owner as the attendee, so that they may delete the item.
func newLateInvitation(t *testing.T, attendee *connection) lateInvitation {
	organizer := attendee.connectContributor(t)
	organizer.importEvent(t, setSharedUID)
	copied := attendee.getOnlyEvent(t)
	invitation := attendee.fake.AddEvent(attendee.buildEvent(setSharedUID, setInvitation, setAttendee, setBody("Invitation from Luis")))
	return lateInvitation{organizer, attendee, copied, invitation}
}

func forEachLateInvitation(t *testing.T, test func(t *testing.T, m lateInvitation)) {
	forEachProvider(t, func(t *testing.T, attendee *connection) { test(t, newLateInvitation(t, attendee)) })
}

func TestLateInvitationReplacesOurCopy(t *testing.T) {
	forEachLateInvitation(t, func(t *testing.T, m lateInvitation) {
		m.attendee.sync(t)

		assert.Equal(t, m.invitation.ID, m.attendee.getOnlyEvent(t).ID)
	})
}

func TestLateOutlookInvitationReplacesOurCopyAfterOutage(t *testing.T) {
	m := newLateInvitation(t, newConnection(t, outlook))
	m.attendee.fake.InjectFault(fakecalendar.Fault{PathSuffix: m.invitation.ID, BeforeRequest: func() {
		m.attendee.fake.InjectFault(fakecalendar.Fault{PathSuffix: "/calendarView", Effect: fakecalendar.Outage})
	}})

	m.attendee.sync(t)
	m.attendee.advanceClock(t, maxRetryDelay)

	assert.Equal(t, m.invitation.ID, m.attendee.getOnlyEvent(t).ID)
}

func TestLateInvitationIsLinkedWithoutChangingItem(t *testing.T) {
	forEachLateInvitation(t, func(t *testing.T, m lateInvitation) {
		expected := m.attendee.getOnlyItem(t)

		m.attendee.sync(t)
		m.attendee.advanceClock(t, maxRetryDelay)

		assert.Equal(t, expected, m.attendee.getOnlyItem(t))
	})
}

// inviteAfterRefusedEdit imports another attendee's invitation, retitles its item, which only
// Tercet's copy accepts, and then invites the calendar of c. It returns that copy.
func (c *connection) inviteAfterRefusedEdit(t *testing.T, title string) fakecalendar.Event {
	imported, _ := c.connectContributor(t).importEvent(t, setSharedUID, setInvitation, setAttendee)
	c.user.UpdateItem(t, imported, JSON{"title": title})
	c.server.RunSyncs(t)
	copied := c.getOnlyEvent(t)
	c.server.Clock.Advance(time.Second)
	c.fake.AddEvent(c.buildEvent(setSharedUID, setInvitation, setAttendee))
	return copied
}

func TestRefusedEditSurvivesLateInvitation(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.inviteAfterRefusedEdit(t, "Council visit")

		c.sync(t)

		assert.Equal(t, "Council visit", c.getOnlyItem(t).Title)
	})
}

func TestRefusedEditSurvivesRemovingOurCopyBesideInvitation(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		copied := c.inviteAfterRefusedEdit(t, "Council visit")
		c.fake.DeleteEvent(copied.ID)

		c.sync(t)

		assert.Equal(t, "Council visit", c.getOnlyItem(t).Title)
	})
}

func TestOrganizersEditIsNotPushedToLateInvitation(t *testing.T) {
	forEachLateInvitation(t, func(t *testing.T, m lateInvitation) {
		m.organizer.fake.EditEvent(m.organizer.getOnlyEvent(t).ID, setTitle("Council visit"))

		m.organizer.sync(t)

		assert.Zero(t, m.attendee.fake.CountRequests(http.MethodPatch))
	})
}

func TestLostResponseWhileReplacingOurCopyDoesNotCancelMeeting(t *testing.T) {
	forEachLateInvitation(t, func(t *testing.T, m lateInvitation) {
		m.attendee.fake.InjectFault(fakecalendar.Fault{Method: http.MethodDelete, Effect: fakecalendar.LostResponse})

		m.attendee.sync(t)
		m.attendee.advanceClock(t, maxRetryDelay)
		m.attendee.advancePastUndoPeriod(t)

		assert.Len(t, m.organizer.listEvents(), 1)
	})
}

func TestOurCopyWithAttendeesStaysBesideLateInvitation(t *testing.T) {
	forEachLateInvitation(t, func(t *testing.T, m lateInvitation) {
		m.attendee.fake.EditEvent(m.copied.ID, setAttendee)

		m.attendee.sync(t)

		assert.Len(t, m.attendee.listEvents(), 2)
	})
}

func TestOurCopyStaysWhenLateInvitationIsDeletedFirst(t *testing.T) {
	forEachLateInvitation(t, func(t *testing.T, m lateInvitation) {
		m.attendee.fake.InjectFault(fakecalendar.Fault{PathSuffix: m.invitation.ID, BeforeRequest: func() { m.attendee.fake.DeleteEvent(m.invitation.ID) }})

		m.attendee.sync(t)

		assert.Equal(t, m.copied.ID, m.attendee.getOnlyEvent(t).ID)
	})
}

func TestRemovingOurCopyBesideInvitationDoesNotCancelMeeting(t *testing.T) {
	forEachLateInvitation(t, func(t *testing.T, m lateInvitation) {
		m.attendee.fake.DeleteEvent(m.copied.ID)

		m.attendee.sync(t)
		m.attendee.advancePastUndoPeriod(t)

		assert.Len(t, m.organizer.listEvents(), 1)
	})
}

func TestInvitationToOurCopyDoesNotDeleteOriginalEvent(t *testing.T) {
	author := newConnection(t, google)
	author.makeTransparent(t)
	member := author.connectContributor(t)
	_, original := author.importEvent(t)
	author.fake.AddEvent(author.buildEvent(func(event *fakecalendar.Event) { event.UID = member.getOnlyEvent(t).UID }))

	author.sync(t)

	assert.Contains(t, author.listEvents(), original)
}

func TestInvitationThatIsSentAgainAfterDecliningIsLinkedToSameItem(t *testing.T) {
	organizer, attendee := connectTwoAttendees(t)
	organizer.importEvent(t, setSharedUID, setAttendee)
	_, declined := attendee.importEvent(t, setSharedUID, setInvitation)
	attendee.fake.DeleteEvent(declined.ID)
	attendee.sync(t)
	attendee.fake.AddEvent(attendee.buildEvent(setSharedUID, setInvitation))

	attendee.sync(t)

	assert.Len(t, attendee.getOnlyItem(t).ExternalRefs, 2)
}

func TestInvitationThatArrivesAfterOurCopyWasRemovedIsLinked(t *testing.T) {
	organizer, attendee := connectTwoAttendees(t)
	organizer.importEvent(t, setSharedUID, setAttendee)
	attendee.fake.DeleteEvent(attendee.getOnlyEvent(t).ID)
	attendee.sync(t)
	attendee.fake.AddEvent(attendee.buildEvent(setSharedUID, setInvitation))

	attendee.sync(t)

	assert.Len(t, attendee.getOnlyItem(t).ExternalRefs, 2)
}
