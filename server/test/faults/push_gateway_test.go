//go:build unix

package faults_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
)

// pushGateway records the pushes that jobs send, and can keep a job running.
type pushGateway struct {
	url string
	// isBlocking makes a request wait. A request whose sender disconnects meanwhile is not recorded.
	isBlocking   atomic.Bool
	requestCount atomic.Int32
	unblocked    chan struct{}

	mutex  sync.Mutex
	titles []string
}

func startPushGateway(t *testing.T) *pushGateway {
	gateway := &pushGateway{unblocked: make(chan struct{})}
	server := httptest.NewServer(gateway)
	t.Cleanup(server.Close)
	gateway.url = server.URL
	return gateway
}

func (g *pushGateway) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	var body struct{ Notifications []struct{ Title string } }
	content, err := io.ReadAll(request.Body)
	if err != nil || json.Unmarshal(content, &body) != nil {
		writer.WriteHeader(http.StatusBadRequest)
		return
	}
	isBlocked := g.isBlocking.Load()
	g.requestCount.Add(1)
	if isBlocked {
		select {
		case <-g.unblocked:
		case <-request.Context().Done():
			return
		}
	}

	g.mutex.Lock()
	defer g.mutex.Unlock()
	for _, notification := range body.Notifications {
		g.titles = append(g.titles, notification.Title)
	}
}

func (g *pushGateway) waitForRequest(t *testing.T) {
	t.Helper()
	waitUntil(t, "a job calls the push gateway", func() bool { return g.requestCount.Load() > 0 })
}

func (g *pushGateway) listTitles() []string {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.titles)
}
