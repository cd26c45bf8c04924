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
	// The organizer's event is never behind an invitation, whose time also advances with each reply.
	isAuthoritative := event.IsOrganizer && !previous.IsOrganizer
	if !isAuthoritative && previous.UnmergedEvent == nil && !event.UpdatedAt.After(previous.EventUpdatedAt) {
		return
	}
	l.EventDigest.copyFields(previous.EventDigest, fieldSet{titleField: true, scheduleField: true, bodyField: isBodyComparable(previous, event)})
}

// selectPreviousLink returns the link with the newest event. For an organizer's event it prefers the
// calendar that the event has left: an organizer's link, which is detached once that calendar has synced.
func selectPreviousLink(meetingLinks []link, event calendar.Event) link {
	if event.IsOrganizer {
		meetingLinks = preferLinks(meetingLinks, func(l link) bool { return l.IsOrganizer })
		meetingLinks = preferLinks(meetingLinks, func(l link) bool { return l.State == stateDetached })
	}
	return slices.MaxFunc(meetingLinks, func(a, b link) int { return a.EventUpdatedAt.Compare(b.EventUpdatedAt) })
}

// preferLinks returns the links that satisfy isPreferred, or all links if none does.
func preferLinks(links []link, isPreferred func(link) bool) []link {
	if !slices.ContainsFunc(links, isPreferred) {
		return links
	}
	return slices.DeleteFunc(slices.Clone(links), func(l link) bool { return !isPreferred(l) })
}

// isBodyComparable reports whether a body that differs from previous counts as an edit. Providers
// reformat the body of an invitation. If previous is an invitation's link whose body digests differ,
// the item may hold an edit that was refused there, which the organizer's body must not replace.
func isBodyComparable(previous link, event calendar.Event) bool {
	return event.IsOrganizer && (previous.IsOrganizer || previous.ItemDigest[bodyField] == previous.EventDigest[bodyField])
}
