package integrations_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/fakecalendar"
	"tercet/server/test/testserver"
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

// editItem edits the item in the app, and delivers the organizer's resulting update to the invitation.
func (m linkedMeeting) editItem(t *testing.T, fields JSON) {
	m.organizer.user.UpdateItem(t, m.organizer.getOnlyItem(t), fields)
	m.organizer.server.RunSyncs(t)
	m.organizer.server.Clock.Advance(time.Second)
	event := m.organizer.getOnlyEvent(t)
	m.attendee.fake.EditEvent(m.invitation.ID, func(invitation *fakecalendar.Event) {
		invitation.Title, invitation.Body = event.Title, event.Body+"\n\nInvitation from Google Calendar"
	})
	m.attendee.sync(t)
	m.organizer.server.Clock.Advance(time.Second)
}

func TestDeliveredEditCausesNoCommentWhenOrganizerDisconnects(t *testing.T) {
	m := newLinkedMeeting(t)
	m.editItem(t, JSON{"body": "Agenda"})

	m.organizer.disconnect(t)
	m.attendee.sync(t)

	assert.Empty(t, m.organizer.user.ListComments(t, m.item))
}

func TestDeliveredEditIsNotReformattedWhenOrganizerDisconnects(t *testing.T) {
	m := newLinkedMeeting(t)
	m.editItem(t, JSON{"body": "Agenda"})

	m.organizer.disconnect(t)
	m.attendee.sync(t)

	assert.Equal(t, "Agenda", m.attendee.getOnlyItem(t).Body)
}

func TestRestoringPreviousTitleSurvivesOrganizersRevokedGrant(t *testing.T) {
	m := newLinkedMeeting(t)
	m.editItem(t, JSON{"title": "Council visit"})
	m.organizer.fake.OAuth.RevokeAccount(account)
	m.organizer.sync(t)

	m.organizer.user.UpdateItem(t, m.organizer.getOnlyItem(t), JSON{"title": m.item.Title})
	m.organizer.server.RunSyncs(t)

	assert.Equal(t, m.item.Title, m.attendee.getOnlyItem(t).Title)
}

func TestPendingUpdateOfInvitationReachesItemWhenOrganizersGrantIsRevoked(t *testing.T) {
	m := newLinkedMeeting(t)
	m.organizer.fake.OAuth.RevokeAccount(account)
	m.attendee.fake.EditEvent(m.invitation.ID, setTitle("Council visit"))
	m.attendee.sync(t)

	m.organizer.sync(t)
	m.attendee.sync(t)

	assert.Equal(t, "Council visit", m.attendee.getOnlyItem(t).Title)
}

func TestUpdateOfInvitationReachesItemThatIsHiddenFromOrganizer(t *testing.T) {
	owner := newConnection(t, google)
	owner.makeTransparent(t)
	organizer := owner.connectContributor(t)
	_, invitation := owner.importEvent(t, setSharedUID, setInvitation)
	organizer.importEvent(t, setSharedUID, setAttendee)
	owner.user.Send(t, http.MethodPatch, testserver.GetProjectPath(owner.project), JSON{"visibility": "private"}).RequireSuccess(t)
	owner.server.RunSyncs(t)
	owner.fake.EditEvent(invitation.ID, setTitle("Council visit"))

	owner.sync(t)

	assert.Equal(t, "Council visit", owner.getOnlyItem(t).Title)
}

func TestItemThatBecomesEventAgainIsNotReportedAsRefused(t *testing.T) {
	m := newLinkedMeeting(t)
	m.organizer.user.UpdateItem(t, m.organizer.getOnlyItem(t), JSON{"type": "task"})
	m.organizer.advanceClock(t, maxRetryDelay)
	// The rate limit makes the attendee's calendar sync first.
	m.organizer.fake.InjectFault(fakecalendar.Fault{Effect: fakecalendar.RateLimit})

	m.organizer.user.UpdateItem(t, m.organizer.getOnlyItem(t), JSON{"type": "event", "startAt": eventStart.Add(day), "endAt": eventStart.Add(day + time.Hour)})
	m.organizer.server.RunSyncs(t)

	assert.Empty(t, m.organizer.listCommentTexts(t, m.item, api.CommentKindSystem))
}
