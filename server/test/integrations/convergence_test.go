package integrations_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/fakecalendar"
)

const (
	convergenceSeedCount = 12
	convergenceStepCount = 70
)

// snapshot holds the synced fields of an event, with an exclusive end.
type snapshot struct {
	Title, Body string
	Start, End  time.Time
	AllDay      bool
}

// scenario makes random changes to a project and its two calendars. An event's body is a marker
// that never changes, which tells a duplicate from another event.
type scenario struct {
	t          *testing.T
	random     *rand.Rand
	app        *connection
	calendars  []*connection
	nextNumber int
	deleted    []api.Item
	// undeletedMarkers are the events that nobody has deleted, on any side.
	undeletedMarkers map[string]bool
}

func TestRandomEditsWithFaultsConverge(t *testing.T) {
	t.Parallel()
	for seed := range uint64(convergenceSeedCount) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			s := newScenario(t, seed)
			actions := []func(){
				s.createItem, s.editItem, s.editItem, s.deleteItem, s.restoreItem,
				s.createEvent, s.editEvent, s.editEvent, s.deleteEvent,
				s.injectFault, s.injectFault, s.expireCursorsOrTokens, s.runSyncs, s.runSyncs, s.runSyncs,
			}
			for range convergenceStepCount {
				s.app.server.Clock.Advance(time.Duration(1+s.random.IntN(10)) * time.Second)
				pickRandom(s, actions)()
			}

			s.syncWithoutFaults()

			s.assertConverged()
			s.assertIdle()
		})
	}
}

func newScenario(t *testing.T, seed uint64) *scenario {
	first := newConnection(t, google)
	second := connectCalendar(t, first.user, first.project, outlook, account)
	first.fake.SetPageSize(3)
	second.fake.SetPageSize(3)
	return &scenario{
		t: t, random: rand.New(rand.NewPCG(seed, 0)), app: first, calendars: []*connection{first, second},
		undeletedMarkers: map[string]bool{},
	}
}

func pickRandom[T any](s *scenario, values []T) T {
	return values[s.random.IntN(len(values))]
}

func (s *scenario) buildSnapshot() snapshot {
	s.nextNumber++
	built := snapshot{Title: fmt.Sprint("Title ", s.nextNumber), Body: fmt.Sprint("Marker ", s.nextNumber), AllDay: s.random.IntN(4) == 0}
	built.Start = eventStart.Add(time.Duration(s.nextNumber) * day)
	built.End = built.Start.Add(time.Hour)
	if built.AllDay {
		built.Start, built.End = built.Start.Truncate(day), built.Start.Truncate(day).Add(day)
	}
	return built
}

// buildMove returns new times, one in five of them beyond the sync window.
func (s *scenario) buildMove() snapshot {
	moved := s.buildSnapshot()
	if s.random.IntN(5) == 0 {
		moved.Start, moved.End = moved.Start.Add(1000*day), moved.End.Add(1000*day)
	}
	return moved
}

func (v snapshot) buildItemTimes() JSON {
	if v.AllDay {
		return JSON{"startAt": v.Start, "endAt": v.End.Add(-day), "allDay": true}
	}
	return JSON{"startAt": v.Start, "endAt": v.End, "allDay": false}
}

func (s *scenario) createItem() {
	created := s.buildSnapshot()
	s.app.createItem(s.t, created.buildItemTimes(), JSON{"title": created.Title, "body": created.Body})
	s.undeletedMarkers[created.Body] = true
}

func (s *scenario) createEvent() {
	created, calendar := s.buildSnapshot(), pickRandom(s, s.calendars)
	calendar.fake.AddEvent(fakecalendar.Event{
		CalendarID: calendar.calendarID, Title: created.Title, Body: created.Body, Start: created.Start, End: created.End, AllDay: created.AllDay,
	})
	s.undeletedMarkers[created.Body] = true
}

func (s *scenario) changeRandomItem(change func(api.Item)) {
	if items := s.app.listItems(s.t); len(items) > 0 {
		change(pickRandom(s, items))
	}
}

// changeRandomEvent picks an event that has been imported, since one that leaves the window before
// its first sync is never seen.
func (s *scenario) changeRandomEvent(change func(*fakecalendar.Server, fakecalendar.Event)) {
	calendar := pickRandom(s, s.calendars)
	s.changeRandomItem(func(target api.Item) {
		for _, event := range calendar.listEvents() {
			if event.Body == target.Body {
				change(calendar.fake, event)
			}
		}
	})
}

func (s *scenario) editItem() {
	s.changeRandomItem(func(target api.Item) {
		edit := s.buildMove()
		s.app.user.UpdateItem(s.t, target, pickRandom(s, []JSON{{"title": edit.Title}, edit.buildItemTimes()}))
	})
}

func (s *scenario) editEvent() {
	s.changeRandomEvent(func(fake *fakecalendar.Server, target fakecalendar.Event) {
		edit := s.buildMove()
		moveEvent := func(event *fakecalendar.Event) {
			event.Start, event.End, event.AllDay = edit.Start, edit.End, edit.AllDay
		}
		fake.EditEvent(target.ID, pickRandom(s, []func(*fakecalendar.Event){setTitle(edit.Title), moveEvent}))
	})
}

func (s *scenario) deleteItem() {
	s.changeRandomItem(func(target api.Item) {
		s.app.user.DeleteItem(s.t, target)
		s.deleted = append(s.deleted, target)
		delete(s.undeletedMarkers, target.Body)
	})
}

func (s *scenario) restoreItem() {
	if len(s.deleted) > 0 {
		s.app.restoreItem(s.t, pickRandom(s, s.deleted))
	}
}

func (s *scenario) deleteEvent() {
	s.changeRandomEvent(func(fake *fakecalendar.Server, target fakecalendar.Event) {
		fake.DeleteEvent(target.ID)
		delete(s.undeletedMarkers, target.Body)
	})
}

func (s *scenario) injectFault() {
	pickRandom(s, s.calendars).fake.InjectFault(fakecalendar.Fault{
		Method: pickRandom(s, []string{http.MethodGet, http.MethodPost, http.MethodPatch, http.MethodDelete}),
		Effect: pickRandom(s, []fakecalendar.Effect{fakecalendar.Outage, fakecalendar.RateLimit, fakecalendar.LostResponse, fakecalendar.LostResponse}),
	})
}

func (s *scenario) expireCursorsOrTokens() {
	calendar := pickRandom(s, s.calendars)
	pickRandom(s, []func(){calendar.fake.ExpireCursors, calendar.fake.OAuth.ExpireAccessTokens})()
}

func (s *scenario) runSyncs() {
	pickRandom(s, s.calendars).sync(s.t)
}

func (s *scenario) syncWithoutFaults() {
	for _, calendar := range s.calendars {
		calendar.fake.ClearFaults()
	}
	for range 3 {
		s.app.advanceClock(s.t, maxRetryDelay)
	}
}

func (s *scenario) assertConverged() {
	expected, countByMarker := []snapshot{}, map[string]int{}
	for _, listed := range s.app.listItems(s.t) {
		end := listed.EndAt.MustGet()
		if listed.AllDay {
			end = end.Add(day)
		}
		expected = append(expected, snapshot{listed.Title, listed.Body, listed.StartAt.MustGet(), end, listed.AllDay})
		countByMarker[listed.Body]++
	}
	for _, calendar := range s.calendars {
		actual := []snapshot{}
		for _, event := range calendar.listEvents() {
			actual = append(actual, snapshot{event.Title, event.Body, event.Start, event.End, event.AllDay})
		}
		assert.ElementsMatch(s.t, expected, actual, "%s differs from the project", calendar.kind)
	}
	assert.Len(s.t, countByMarker, len(expected), "an event is duplicated")
	for marker := range s.undeletedMarkers {
		assert.Contains(s.t, countByMarker, marker, "an event that nobody deleted is lost")
	}
}

func (s *scenario) assertIdle() {
	countWrites := func() []int {
		return []int{int(s.app.getProjectVersion(s.t)), s.calendars[0].countProviderWrites(), s.calendars[1].countProviderWrites()}
	}
	expected := countWrites()
	s.app.advanceClock(s.t, maxRetryDelay)
	assert.Equal(s.t, expected, countWrites())
}
