package fakecalendar

import (
	"net/http"
	"slices"
	"strings"
)

// Effect is how a request fails.
type Effect int

// The effects. LostResponse applies the request and then answers like Outage. Rejection is a 400.
const (
	NoEffect Effect = iota
	Outage
	RateLimit
	LostResponse
	Rejection
)

// Fault affects the next API request that matches Method and PathSuffix. An empty value matches all.
type Fault struct {
	Method     string
	PathSuffix string
	Effect     Effect
	// BeforeRequest runs ahead of the request, and may edit the server to reproduce a race.
	BeforeRequest func()
}

// InjectFault queues fault for one request.
func (s *Server) InjectFault(fault Fault) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.faults = append(s.faults, fault)
}

// ClearFaults discards the faults that no request has met.
func (s *Server) ClearFaults() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.faults = nil
}

// ExpireCursors invalidates every change cursor issued so far.
func (s *Server) ExpireCursors() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.cursorEpoch++
}

// recordRequest counts request and returns its fault, which is the zero value for none.
func (s *Server) recordRequest(request *http.Request) Fault {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requestCounts[request.Method]++
	for index, fault := range s.faults {
		if (fault.Method == "" || fault.Method == request.Method) && strings.HasSuffix(request.URL.Path, fault.PathSuffix) {
			s.faults = slices.Delete(s.faults, index, index+1)
			return fault
		}
	}
	return Fault{}
}
