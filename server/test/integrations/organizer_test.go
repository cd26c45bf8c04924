package integrations_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/fakecalendar"
)

// linkedMeeting is one item that syncs with both its organizer's event and an invitation to it.
type linkedMeeting struct {
	organizer, attendee *connection
	item                api.Item
	event, invitation   fakecalendar.Event
}

func newLinkedMeeting(t *testing.T) linkedMeeting {
	m := linkedMeeting{}
	m.organizer, m.attendee = connectTwoAttendees(t)
	m.item, m.invitation = m.attendee.importEvent(t, setSharedUID, setInvitation)
	m.event = m.organizer.fake.AddEvent(m.organizer.buildEvent(setSharedUID, setAttendee))
	m.organizer.sync(t)
	m.organizer.server.Clock.Advance(time.Second)
	return m
}

func TestLateUpdateOfInvitationDoesNotRevertOrganizersEdit(t *testing.T) {
	m := newLinkedMeeting(t)
	m.organizer.fake.EditEvent(m.event.ID, setTitle("Second edit"))
	m.organizer.sync(t)
	m.attendee.server.Clock.Advance(time.Second)
	m.attendee.fake.EditEvent(m.invitation.ID, setTitle("First edit"))

	m.attendee.sync(t)

	assert.Equal(t, "Second edit", m.attendee.getOnlyItem(t).Title)
}

func TestEditThatReachesOrganizersEventIsNotReportedAsRefused(t *testing.T) {
	m := newLinkedMeeting(t)

	m.organizer.user.UpdateItem(t, m.item, JSON{"title": "Council visit"})
	m.organizer.server.RunSyncs(t)

	assert.Equal(t, "Council visit", m.organizer.getOnlyEvent(t).Title)
	assert.Empty(t, m.organizer.user.ListComments(t, m.item))
}

func TestEditIsReportedAsRefusedWhileOrganizerIsDisconnected(t *testing.T) {
	m := newLinkedMeeting(t)
	m.organizer.disconnect(t)

	m.organizer.user.UpdateItem(t, m.item, JSON{"title": "Council visit"})
	m.organizer.server.RunSyncs(t)

	assert.Len(t, m.organizer.listCommentTexts(t, m.item, api.CommentKindSystem), 1)
}

func TestPendingUpdateOfInvitationReachesItemWhenOrganizerDisconnects(t *testing.T) {
	m := newLinkedMeeting(t)
	m.attendee.fake.EditEvent(m.invitation.ID, setTitle("Council visit"))
	m.attendee.sync(t)

	m.organizer.disconnect(t)
	m.attendee.advanceClock(t, maxRetryDelay)

	assert.Equal(t, "Council visit", m.attendee.getOnlyItem(t).Title)
}

func TestUpdateOfInvitationReachesItemWhileOrganizersCalendarIsMissing(t *testing.T) {
	m := newLinkedMeeting(t)
	m.organizer.fake.DeleteCalendar(m.organizer.calendarID)
	m.organizer.sync(t)
	m.attendee.fake.EditEvent(m.invitation.ID, setTitle("Council visit"))

	m.attendee.sync(t)

	assert.Equal(t, "Council visit", m.attendee.getOnlyItem(t).Title)
}

func TestOrganizersEventReplacesOutdatedInvitationOnReconnecting(t *testing.T) {
	m := newLinkedMeeting(t)
	m.organizer.disconnect(t)
	m.attendee.fake.EditEvent(m.invitation.ID, setTitle("Outdated title"))
	m.attendee.sync(t)

	m.organizer.connect(t, account)

	assert.Equal(t, m.event.Title, m.organizer.getOnlyItem(t).Title)
}

func TestOrganizersEventReplacesOutdatedInvitationWithLaterModificationTime(t *testing.T) {
	organizer, attendee := connectTwoAttendees(t)
	organizer.disconnect(t)
	organizer.fake.AddEvent(organizer.buildEvent(setSharedUID, setTitle("Council visit")))
	attendee.server.Clock.Advance(time.Second)
	attendee.importEvent(t, setSharedUID, setInvitation)

	organizer.connect(t, account)

	assert.Equal(t, "Council visit", organizer.getOnlyItem(t).Title)
}
