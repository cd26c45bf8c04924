package integrations_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/fakecalendar"
)

func setSharedUID(event *fakecalendar.Event) {
	event.UID = "meeting@example.com"
}

func setAttendee(event *fakecalendar.Event) {
	event.Attendees = []string{"marta@example.com"}
}

func setInvitation(event *fakecalendar.Event) {
	event.IsInvitation = true
}

func connectTwoAttendees(t *testing.T) (owner, contributor *connection) {
	owner = newConnection(t, google)
	owner.makeTransparent(t)
	return owner, connectCalendar(t, addInstaller(t, owner.user, owner.project), owner.project, outlook, "luis@example.com")
}

func TestMeetingInTwoCalendarsIsOneItem(t *testing.T) {
	organizer, attendee := connectTwoAttendees(t)

	importSharedMeeting(t, organizer, attendee)

	assert.Len(t, organizer.getOnlyItem(t).ExternalRefs, 2)
	assert.Len(t, organizer.listEvents(), 1)
	assert.Len(t, attendee.listEvents(), 1)
}

func TestSeriesInTwoCalendarsIsOneItemPerOccurrence(t *testing.T) {
	organizer, attendee := connectTwoAttendees(t)
	organizer.fake.AddWeeklySeries(organizer.buildEvent(setSharedUID), 3)
	attendee.fake.AddWeeklySeries(attendee.buildEvent(setSharedUID), 3)

	organizer.advanceClock(t, maxRetryDelay)

	assert.Len(t, organizer.listItems(t), 3)
	assert.Len(t, attendee.listEvents(), 3)
}

func TestDecliningMeetingDoesNotCancelItForOrganizer(t *testing.T) {
	organizer, attendee := connectTwoAttendees(t)
	organizer.fake.AddEvent(organizer.buildEvent(setSharedUID))
	_, invitation := attendee.importEvent(t, setSharedUID)

	attendee.fake.DeleteEvent(invitation.ID)
	attendee.sync(t)
	organizer.advancePastUndoPeriod(t)

	assert.Len(t, organizer.listEvents(), 1)
}

func TestDeletingOurCopyAtProviderDoesNotCancelMeeting(t *testing.T) {
	forEachProvider(t, func(t *testing.T, owner *connection) {
		organizer := owner.connectContributor(t)
		organizer.importEvent(t, setAttendee)
		owner.fake.DeleteEvent(owner.getOnlyEvent(t).ID)

		owner.sync(t)
		owner.advancePastUndoPeriod(t)

		assert.Len(t, organizer.listEvents(), 1)
	})
}

func TestDeletionAtProviderReachesOtherEventWithoutAttendees(t *testing.T) {
	owner := newConnection(t, google)
	contributor := owner.connectContributor(t)
	contributor.importEvent(t)
	owner.fake.DeleteEvent(owner.getOnlyEvent(t).ID)

	owner.sync(t)
	owner.advancePastUndoPeriod(t)

	assert.Empty(t, contributor.listEvents())
}

func TestDeletingItemCancelsMeeting(t *testing.T) {
	c := newConnection(t, google)
	imported, _ := c.importEvent(t, setAttendee)

	c.user.DeleteItem(t, imported)
	c.advancePastUndoPeriod(t)

	assert.Empty(t, c.listEvents())
}

func TestMatchingMeetingGivesNoAccessToHiddenItem(t *testing.T) {
	c := newConnection(t, google)
	contributor := c.connectContributor(t)
	hidden, _ := c.importEvent(t, setSharedUID)

	own, _ := contributor.importEvent(t, setSharedUID)

	assert.NotEqual(t, hidden.ID, own.ID)
}

func TestMeetingThatIsTwoItemsIsNotCopiedBesideItself(t *testing.T) {
	c := newConnection(t, google)
	contributor := c.connectContributor(t)
	c.importEvent(t, setSharedUID)

	contributor.importEvent(t, setSharedUID)

	assert.Len(t, c.listEvents(), 1)
}

func TestMeetingThatIsTwoItemsIsNotCopiedBesideItsPrivateEvent(t *testing.T) {
	c := newConnection(t, google)
	contributor := c.connectContributor(t)
	_, meeting := c.importEvent(t, setSharedUID)
	c.fake.EditEvent(meeting.ID, func(event *fakecalendar.Event) { event.IsPrivate = true })
	c.sync(t)

	contributor.importEvent(t, setSharedUID)

	assert.Len(t, c.listEvents(), 1)
}

// importSharedMeeting returns each calendar's copy of a meeting that is one item.
func importSharedMeeting(t *testing.T, organizer, attendee *connection) (meeting, invitation fakecalendar.Event) {
	meeting = organizer.fake.AddEvent(organizer.buildEvent(setSharedUID))
	invitation = attendee.fake.AddEvent(attendee.buildEvent(setSharedUID))
	organizer.advanceClock(t, maxRetryDelay)
	return meeting, invitation
}

func TestInvitationTextIsNotWrittenBackToOrganizersMeeting(t *testing.T) {
	organizer, attendee := connectTwoAttendees(t)
	meeting, invitation := importSharedMeeting(t, organizer, attendee)
	writeCounts := []int{organizer.countProviderWrites(), attendee.countProviderWrites()}

	organizer.fake.EditEvent(meeting.ID, setBody("Agenda"))
	organizer.sync(t)
	attendee.fake.EditEvent(invitation.ID, setBody("Agenda\n\nInvitation from Google Calendar"))
	attendee.sync(t)

	assert.Equal(t, writeCounts, []int{organizer.countProviderWrites(), attendee.countProviderWrites()})
	assert.Empty(t, organizer.listCommentTexts(t, organizer.getOnlyItem(t), api.CommentKindConflict))
}

func TestItemEditReachesOrganizersMeetingAfterInvitationChanged(t *testing.T) {
	organizer, attendee := connectTwoAttendees(t)
	_, invitation := importSharedMeeting(t, organizer, attendee)
	attendee.fake.EditEvent(invitation.ID, setTitle("Updated invitation"))
	attendee.sync(t)

	organizer.user.UpdateItem(t, organizer.getOnlyItem(t), JSON{"title": "Council visit"})
	organizer.server.RunSyncs(t)

	assert.Equal(t, "Council visit", organizer.getOnlyEvent(t).Title)
}
