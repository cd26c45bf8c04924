package calendarsync

import (
	"slices"

	"tercet/server/internal/integration/calendar"
)

// inheritDigests sets the last synced version of a link that is joining a known meeting with event,
// so that a merge finds the edits made since the meeting last synced. meetingLinks are the item's
// other links to that meeting.
func (l *link) inheritDigests(meetingLinks []link, event calendar.Event) {
	l.EventDigest = computeDigest(event.Fields)
	if len(meetingLinks) == 0 {
		return
	}
	previous := selectPreviousLink(meetingLinks, event)
	l.ItemDigest, l.SentDigest = previous.ItemDigest, previous.SentDigest

	// An event that is no newer than the last merged version holds no edit, and would revert the item.
	if previous.UnmergedEvent == nil && !event.UpdatedAt.After(previous.EventUpdatedAt) {
		return
	}
	l.EventDigest.copyFields(previous.EventDigest, fieldSet{titleField: true, scheduleField: true, bodyField: isBodyComparable(previous, event)})
}

// selectPreviousLink returns the link of the calendar that an organizer's event has left, which is
// detached once that calendar has synced, or else the link with the newest event.
func selectPreviousLink(meetingLinks []link, event calendar.Event) link {
	detached := slices.DeleteFunc(slices.Clone(meetingLinks), func(l link) bool { return l.State != stateDetached })
	if event.IsOrganizer && len(detached) > 0 {
		meetingLinks = detached
	}
	return slices.MaxFunc(meetingLinks, func(a, b link) int { return a.EventUpdatedAt.Compare(b.EventUpdatedAt) })
}

// isBodyComparable reports whether a body that differs from previous counts as an edit. Providers
// reformat the body of an invitation. A previous link that is not detached may be an invitation's, so
// the organizer's body must not replace an edit that was refused there.
func isBodyComparable(previous link, event calendar.Event) bool {
	return event.IsOrganizer && (previous.State == stateDetached || previous.ItemDigest[bodyField] == previous.EventDigest[bodyField])
}
