package fakecalendar

import (
	"crypto/rand"
	"maps"
	"slices"
)

// Calendar belongs to one account. The default calendar's ID is the account's name.
type Calendar struct {
	ID         string `json:"id"`
	Account    string `json:"account"`
	Name       string `json:"name"`
	IsReadOnly bool   `json:"isReadOnly"`
	// IsFreeBusyOnly applies to Google only, which then lists events without their text.
	IsFreeBusyOnly bool `json:"-"`

	// replays are old event versions that the next incremental list repeats.
	replays []Event
}

// AddCalendar stores calendar under a new ID, which it returns.
func (s *Server) AddCalendar(calendar Calendar) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.addCalendar(calendar).ID
}

// EditCalendar changes a calendar as its owner would.
func (s *Server) EditCalendar(calendarID string, edit func(*Calendar)) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, calendar := range s.calendars {
		if calendar.ID == calendarID {
			edit(calendar)
		}
	}
}

// DeleteCalendar removes a calendar and its events, without tombstones.
func (s *Server) DeleteCalendar(calendarID string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.calendars = slices.DeleteFunc(s.calendars, func(calendar *Calendar) bool { return calendar.ID == calendarID })
	maps.DeleteFunc(s.events, func(_ string, event *Event) bool { return event.CalendarID == calendarID })
}

// ListCalendars returns the calendars of every account.
func (s *Server) ListCalendars() []Calendar {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	calendars := make([]Calendar, len(s.calendars))
	for index, calendar := range s.calendars {
		calendars[index] = *calendar
	}
	return calendars
}

func (s *Server) addCalendar(calendar Calendar) *Calendar {
	// The ID has characters that a client must percent-encode.
	calendar.ID = rand.Text() + "#team=@group.example.com"
	s.calendars = append(s.calendars, &calendar)
	return &calendar
}

func (s *Server) ensureDefaultCalendar(account string) {
	if s.findCalendar(account, account) == nil {
		s.calendars = append(s.calendars, &Calendar{ID: account, Account: account, Name: "Personal"})
	}
}

func (s *Server) findCalendar(account, calendarID string) *Calendar {
	for _, calendar := range s.listAccountCalendars(account) {
		if calendar.ID == calendarID {
			return calendar
		}
	}
	return nil
}

func (s *Server) listAccountCalendars(account string) []*Calendar {
	return slices.DeleteFunc(slices.Clone(s.calendars), func(calendar *Calendar) bool { return calendar.Account != account })
}
