// Package fakecalendar serves the wire formats of Google Calendar v3 and Microsoft Graph v1.0 from
// one in-memory model, so that a test edits either provider through the same methods.
package fakecalendar

import (
	"net/http"
	"net/http/httptest"
	"sync"
	"time"

	"tercet/server/test/fakeoauth"
)

// Server is one fake provider.
type Server struct {
	OAuth *fakeoauth.Server

	baseURL string
	now     func() time.Time
	mux     *http.ServeMux
	dialect dialect

	mutex     sync.Mutex
	calendars []*Calendar
	events    map[string]*Event
	// revision counts changes. A cursor holds the revision that it has reached.
	revision      int
	lastUpdatedAt time.Time
	cursorEpoch   int
	pageSize      int
	faults        []Fault
	subscriptions map[string]Subscription
	requestCounts map[string]int
}

// dialect holds the provider-specific behavior outside the API handlers.
type dialect struct {
	writeUnauthorized func(w http.ResponseWriter)
	writeRateLimit    func(w http.ResponseWriter)
	writeOutage       func(w http.ResponseWriter)
	writeRejection    func(w http.ResponseWriter)
	notify            func(subscription Subscription) error
}

// apiHandler runs with the server's mutex held.
type apiHandler func(w http.ResponseWriter, request *http.Request, account string)

func newServer(baseURL string, options fakeoauth.Options, dialect dialect) *Server {
	server := &Server{
		OAuth:         fakeoauth.New(options),
		baseURL:       baseURL,
		now:           options.Now,
		mux:           http.NewServeMux(),
		dialect:       dialect,
		events:        map[string]*Event{},
		pageSize:      250,
		subscriptions: map[string]Subscription{},
		requestCounts: map[string]int{},
	}
	server.OAuth.Register(server.mux)
	return server
}

func (s *Server) ServeHTTP(w http.ResponseWriter, request *http.Request) {
	s.mux.ServeHTTP(w, request)
}

// handleAPI adds authentication and fault injection to handler.
func (s *Server) handleAPI(pattern string, handler apiHandler) {
	s.mux.HandleFunc(pattern, func(w http.ResponseWriter, request *http.Request) {
		account, isExpired := s.OAuth.Authenticate(request)
		if account == "" || isExpired {
			s.dialect.writeUnauthorized(w)
			return
		}
		fault := s.recordRequest(request)
		if fault.BeforeRequest != nil {
			fault.BeforeRequest()
		}
		s.mutex.Lock()
		defer s.mutex.Unlock()
		s.ensureDefaultCalendar(account)
		switch fault.Effect {
		case RateLimit:
			s.dialect.writeRateLimit(w)
		case Outage:
			s.dialect.writeOutage(w)
		case LostResponse:
			handler(httptest.NewRecorder(), request, account)
			s.dialect.writeOutage(w)
		case Rejection:
			s.dialect.writeRejection(w)
		case NoEffect:
			handler(w, request, account)
		}
	})
}

// SetPageSize limits the entries of a list response.
func (s *Server) SetPageSize(pageSize int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.pageSize = pageSize
}

// CountRequests returns the number of authenticated API requests so far with any of methods.
func (s *Server) CountRequests(methods ...string) int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	count := 0
	for _, method := range methods {
		count += s.requestCounts[method]
	}
	return count
}
