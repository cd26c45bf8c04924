package fakecalendar

import (
	"encoding/base64"
	"encoding/json"
	"slices"
	"time"
)

// cursor is the content of page tokens and sync tokens.
type cursor struct {
	Epoch    int
	Revision int
	// IsInitial is set on the pages of a full listing, which has no tombstones.
	IsInitial   bool
	WindowStart time.Time
	WindowEnd   time.Time
}

func (c cursor) encode() string {
	encoded, _ := json.Marshal(c)
	return base64.RawURLEncoding.EncodeToString(encoded)
}

func (c cursor) containsEvent(event Event) bool {
	return event.isMaster || (!event.End.Before(c.WindowStart) && event.Start.Before(c.WindowEnd))
}

func (s *Server) newCursor(windowStart, windowEnd string) (position cursor, isValid bool) {
	start, startErr := time.Parse(time.RFC3339, windowStart)
	end, endErr := time.Parse(time.RFC3339, windowEnd)
	return cursor{Epoch: s.cursorEpoch, IsInitial: true, WindowStart: start, WindowEnd: end}, startErr == nil && endErr == nil
}

func (s *Server) decodeCursor(token string) (position cursor, isValid bool) {
	decoded, err := base64.RawURLEncoding.DecodeString(token)
	isValid = err == nil && json.Unmarshal(decoded, &position) == nil && position.Epoch == s.cursorEpoch
	return position, isValid
}

// readPage returns the events that changed after position, and the position that follows them.
func (s *Server) readPage(calendar *Calendar, position cursor) (events []Event, next cursor, isLastPage bool) {
	for _, event := range s.events {
		isOmitted := position.IsInitial && (event.IsDeleted || !position.containsEvent(*event))
		if event.CalendarID == calendar.ID && event.revision > position.Revision && !isOmitted {
			events = append(events, *event)
		}
	}
	slices.SortFunc(events, func(a, b Event) int { return a.revision - b.revision })

	next = position
	if len(events) > s.pageSize {
		events = events[:s.pageSize]
		next.Revision = events[len(events)-1].revision
		return events, next, false
	}
	if !position.IsInitial {
		events, calendar.replays = append(events, calendar.replays...), nil
	}
	next.Revision, next.IsInitial = s.revision, false
	return events, next, true
}
