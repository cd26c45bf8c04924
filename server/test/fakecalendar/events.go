package fakecalendar

import (
	"cmp"
	"crypto/rand"
	"slices"
	"strings"
	"time"
)

// Event is a single event, a series master or an occurrence.
type Event struct {
	ID         string `json:"id"`
	CalendarID string `json:"calendarId"`
	// UID is the iCalendar UID, which the copies of one meeting share.
	UID   string    `json:"uid"`
	Title string    `json:"title"`
	Body  string    `json:"body"`
	Start time.Time `json:"start"`
	// End is exclusive.
	End       time.Time `json:"end"`
	AllDay    bool      `json:"allDay"`
	Attendees []string  `json:"attendees"`
	SeriesID  string    `json:"seriesId"`
	UpdatedAt time.Time `json:"updatedAt"`

	// IsBodyHTML makes Graph return the body as an HTML document, whatever was preferred.
	IsBodyHTML bool `json:"-"`
	IsPrivate  bool `json:"isPrivate"`
	// IsInvitation means that someone else organizes the event, so updates are refused.
	IsInvitation bool `json:"-"`
	// IsWorkingLocation applies to Google only.
	IsWorkingLocation bool `json:"-"`
	// IsCancelled keeps the event in Graph's lists with isCancelled. Google reports a deletion.
	IsCancelled bool `json:"-"`
	IsDeleted   bool `json:"-"`
	// IsInDeletedItems makes Graph find a deleted event by its ID, although no calendar lists it.
	IsInDeletedItems bool `json:"-"`

	isMaster      bool
	isException   bool
	originalStart time.Time
	transactionID string
	// creationDigest is the body of the Graph request that created the event.
	creationDigest string
	// formerCalendarID is the calendar that the event was last moved from.
	formerCalendarID string
	revision         int
}

// AddEvent stores event as if the calendar's user had created it, and returns it with its ID.
func (s *Server) AddEvent(event Event) Event {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return *s.addEvent(event)
}

// AddWeeklySeries stores a series whose first occurrence is first, and returns the series' ID.
func (s *Server) AddWeeklySeries(first Event, occurrenceCount int) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	first.isMaster = true
	master := s.addEvent(first)
	for week := range occurrenceCount {
		occurrence := *master
		occurrence.Start, occurrence.End = first.Start.AddDate(0, 0, 7*week), first.End.AddDate(0, 0, 7*week)
		occurrence.ID = master.ID + "_" + occurrence.Start.Format("20060102T150405Z")
		occurrence.isMaster, occurrence.SeriesID, occurrence.originalStart = false, master.ID, occurrence.Start
		s.addEvent(occurrence)
		// The master is listed between its occurrences, since Graph promises no order.
		if week == 0 {
			s.touchEvent(master)
		}
	}
	return master.ID
}

// EditEvent changes an event as its user would. An edit to a series applies to its occurrences,
// exceptions aside, and an edited occurrence becomes an exception.
func (s *Server) EditEvent(eventID string, edit func(*Event)) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if event := s.events[eventID]; event != nil {
		s.editEvent(event, edit)
	}
}

// DeleteEvent deletes an event, an occurrence or a whole series.
func (s *Server) DeleteEvent(eventID string) {
	s.EditEvent(eventID, markDeleted)
}

// MoveEvent moves a single event to another calendar. It keeps its ID, and its old calendar lists a
// tombstone.
func (s *Server) MoveEvent(event Event, calendarID string) {
	s.EditEvent(event.ID, func(moved *Event) { moved.formerCalendarID, moved.CalendarID = moved.CalendarID, calendarID })
	event.IsDeleted = true
	s.ReplayEvent(event)
}

// ReplayEvent makes the next incremental list repeat version, an earlier copy of an event.
func (s *Server) ReplayEvent(version Event) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, calendar := range s.calendars {
		if calendar.ID == version.CalendarID {
			calendar.replays = append(calendar.replays, version)
		}
	}
}

// ListEvents returns a calendar's live single events and occurrences, by start time and title.
func (s *Server) ListEvents(calendarID string) []Event {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	events := []Event{}
	for _, event := range s.events {
		if event.CalendarID == calendarID && !event.IsDeleted && !event.isMaster {
			events = append(events, *event)
		}
	}
	slices.SortFunc(events, func(a, b Event) int { return cmp.Or(a.Start.Compare(b.Start), cmp.Compare(a.Title, b.Title)) })
	return events
}

func markDeleted(event *Event) {
	event.IsDeleted = true
}

func (s *Server) addEvent(event Event) *Event {
	event.ID = cmp.Or(event.ID, "event"+strings.ToLower(rand.Text()))
	event.UID = cmp.Or(event.UID, event.ID+"@example.com")
	s.events[event.ID] = &event
	s.touchEvent(&event)
	return &event
}

func (s *Server) editEvent(event *Event, edit func(*Event)) {
	edit(event)
	s.touchEvent(event)
	if event.SeriesID != "" {
		event.isException = true
		s.touchEvent(s.events[event.SeriesID])
	}
	if event.isMaster {
		for _, occurrence := range s.listOccurrences(event.ID) {
			if !occurrence.isException || event.IsDeleted {
				edit(occurrence)
				s.touchEvent(occurrence)
			}
		}
	}
}

// touchEvent gives event a new ETag and a later modification time, also when the clock stands still.
func (s *Server) touchEvent(event *Event) {
	s.revision++
	event.revision = s.revision
	s.lastUpdatedAt = s.lastUpdatedAt.Add(time.Millisecond)
	if now := s.now().Truncate(time.Millisecond); now.After(s.lastUpdatedAt) {
		s.lastUpdatedAt = now
	}
	event.UpdatedAt = s.lastUpdatedAt
}

func (s *Server) listOccurrences(seriesID string) []*Event {
	var occurrences []*Event
	for _, event := range s.events {
		if event.SeriesID == seriesID && !event.IsDeleted {
			occurrences = append(occurrences, event)
		}
	}
	return occurrences
}
