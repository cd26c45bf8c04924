package integrations_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/server/test/fakecalendar"
)

// linkedSeries is a weekly meeting in both its organizer's calendar and an attendee's.
type linkedSeries struct {
	organizer, attendee    *connection
	seriesID, invitationID string
}

// newLinkedSeries delivers the invitation after Tercet has copied the occurrences to the attendee.
func newLinkedSeries(t *testing.T, organizer *connection, start time.Time, occurrenceCount int) linkedSeries {
	organizer.makeTransparent(t)
	s := linkedSeries{organizer: organizer, attendee: organizer.connectContributor(t)}
	s.seriesID = organizer.fake.AddWeeklySeries(organizer.buildEvent(setSharedUID, setAttendee, setStart(start)), occurrenceCount)
	organizer.sync(t)
	s.invitationID = s.attendee.fake.AddWeeklySeries(s.attendee.buildEvent(setSharedUID, setInvitation, setStart(start)), occurrenceCount)
	s.attendee.sync(t)
	organizer.server.Clock.Advance(time.Second)
	return s
}

func forEachLinkedSeries(t *testing.T, test func(t *testing.T, s linkedSeries)) {
	forEachProvider(t, func(t *testing.T, c *connection) { test(t, newLinkedSeries(t, c, eventStart, 3)) })
}

func (c *connection) listEventValues(getValue func(fakecalendar.Event) string) (values []string) {
	for _, event := range c.listEvents() {
		values = append(values, getValue(event))
	}
	return values
}

func getTitle(event fakecalendar.Event) string    { return event.Title }
func getSeriesID(event fakecalendar.Event) string { return event.SeriesID }

func TestInvitationToSeriesReplacesOurCopyOfEachOccurrence(t *testing.T) {
	forEachLinkedSeries(t, func(t *testing.T, s linkedSeries) {
		assert.Equal(t, []string{s.invitationID, s.invitationID, s.invitationID}, s.attendee.listEventValues(getSeriesID))
	})
}

func TestItemEditIsWrittenOnlyToOrganizersOccurrence(t *testing.T) {
	forEachLinkedSeries(t, func(t *testing.T, s linkedSeries) {
		edited := s.organizer.listItems(t)[1]

		s.organizer.user.UpdateItem(t, edited, JSON{"title": "Council visit"})
		s.organizer.server.RunSyncs(t)

		assert.Equal(t, []string{"Site walk", "Council visit", "Site walk"}, s.organizer.listEventValues(getTitle))
		assert.Empty(t, s.organizer.user.ListComments(t, edited))
	})
}

func TestUpdateOfInvitationToSeriesDoesNotRevertEditedOccurrence(t *testing.T) {
	forEachLinkedSeries(t, func(t *testing.T, s linkedSeries) {
		s.organizer.user.UpdateItem(t, s.organizer.listItems(t)[1], JSON{"title": "Council visit"})
		s.organizer.server.RunSyncs(t)
		s.organizer.fake.EditEvent(s.seriesID, setTitle("Inspection"))
		s.organizer.sync(t)
		s.attendee.fake.EditEvent(s.invitationID, setTitle("Inspection"))

		s.attendee.sync(t)

		assert.Equal(t, []string{"Inspection", "Council visit", "Inspection"}, s.organizer.listItemTitles(t))
	})
}

func TestUpdateOfInvitationToSeriesReachesItemsWhileOrganizerIsDisconnected(t *testing.T) {
	forEachLinkedSeries(t, func(t *testing.T, s linkedSeries) {
		s.organizer.disconnect(t)
		s.attendee.fake.EditEvent(s.invitationID, setTitle("Inspection"))

		s.attendee.sync(t)

		assert.Equal(t, []string{"Inspection", "Inspection", "Inspection"}, s.organizer.listItemTitles(t))
	})
}

func TestRescheduledOccurrenceOfSharedSeriesStaysOneItem(t *testing.T) {
	forEachLinkedSeries(t, func(t *testing.T, s linkedSeries) {
		s.organizer.fake.EditEvent(s.organizer.listEvents()[1].ID, setStart(eventStart.Add(8*day)))
		s.attendee.fake.EditEvent(s.attendee.listEvents()[1].ID, setStart(eventStart.Add(8*day)))

		s.organizer.advanceClock(t, day)

		assert.Len(t, s.organizer.listItems(t), 3)
	})
}

func TestDecliningOccurrenceDoesNotCancelItForOrganizer(t *testing.T) {
	forEachLinkedSeries(t, func(t *testing.T, s linkedSeries) {
		s.attendee.fake.DeleteEvent(s.attendee.listEvents()[1].ID)

		s.attendee.sync(t)
		s.attendee.advancePastUndoPeriod(t)

		assert.Len(t, s.organizer.listEvents(), 3)
	})
}

func TestSharedMeetingMadeRecurringIsOneItemAndEventPerOccurrence(t *testing.T) {
	m := newLinkedMeeting(t)
	m.organizer.fake.AddWeeklySeries(m.event, 3)
	m.organizer.sync(t)
	m.attendee.fake.AddWeeklySeries(m.invitation, 3)

	m.attendee.sync(t)

	assert.Len(t, m.organizer.listItems(t), 3)
	assert.Len(t, m.attendee.listEvents(), 3)
}

// connectHalfDayLater connects a contributor's calendar, whose daily listing then lags that of c by
// 12 hours. start is just past the end of the contributor's occurrence window.
func (c *connection) connectHalfDayLater(t *testing.T) (contributor *connection, start time.Time) {
	c.makeTransparent(t)
	c.advanceClock(t, day/2)
	return c.connectContributor(t), c.server.Clock.Now().Add(180*day + time.Hour)
}

func TestOccurrenceThatEntersWindowIsNotCopiedBesideItsInvitation(t *testing.T) {
	forEachProvider(t, func(t *testing.T, organizer *connection) {
		attendee, start := organizer.connectHalfDayLater(t)
		organizer.fake.AddWeeklySeries(organizer.buildEvent(setSharedUID, setAttendee, setStart(start)), 1)
		attendee.fake.AddWeeklySeries(attendee.buildEvent(setSharedUID, setInvitation, setStart(start)), 1)
		attendee.sync(t)

		organizer.advanceClock(t, day/2)

		assert.Len(t, organizer.listItems(t), 1)
		assert.Len(t, attendee.listEvents(), 1)
	})
}

func TestOccurrenceThatEntersWindowIsCopiedAfterMembersDailyListing(t *testing.T) {
	forEachProvider(t, func(t *testing.T, organizer *connection) {
		member, start := organizer.connectHalfDayLater(t)
		organizer.fake.AddWeeklySeries(organizer.buildEvent(setStart(start)), 1)
		organizer.advanceClock(t, day/2)

		member.advanceClock(t, day/2)

		assert.Len(t, member.listEvents(), 1)
	})
}

func TestSingleEventBeyondWindowIsCopiedToEveryCalendarAtOnce(t *testing.T) {
	forEachProvider(t, func(t *testing.T, owner *connection) {
		owner.makeTransparent(t)
		member := owner.connectContributor(t)
		start := eventStart.AddDate(5, 0, 0)

		owner.createItem(t, JSON{"startAt": start, "endAt": start.Add(time.Hour)})
		owner.server.RunSyncs(t)

		assert.Len(t, owner.listEvents(), 1)
		assert.Len(t, member.listEvents(), 1)
	})
}
