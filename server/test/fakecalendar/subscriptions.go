package fakecalendar

import (
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"slices"
	"time"
)

var webhookClient = &http.Client{Timeout: 30 * time.Second}

// Subscription is a Google watch channel or a Graph subscription.
type Subscription struct {
	ID         string
	CalendarID string
	URL        string
	Token      string
}

// ListSubscriptions returns the subscriptions to a calendar.
func (s *Server) ListSubscriptions(calendarID string) []Subscription {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.listSubscriptions(calendarID)
}

// NotifySubscribers tells a calendar's subscribers of a change. Edits notify nobody by themselves,
// which is also how a lost notification looks.
func (s *Server) NotifySubscribers(calendarID string) error {
	var failures []error
	for _, subscription := range s.ListSubscriptions(calendarID) {
		failures = append(failures, s.Notify(subscription))
	}
	return errors.Join(failures...)
}

// Notify sends one change notification with subscription's token.
func (s *Server) Notify(subscription Subscription) error {
	return s.dialect.notify(subscription)
}

func (s *Server) listSubscriptions(calendarID string) []Subscription {
	return slices.DeleteFunc(slices.Collect(maps.Values(s.subscriptions)), func(subscription Subscription) bool {
		return subscription.CalendarID != calendarID
	})
}

// postWebhook returns the body of a 2xx response.
func postWebhook(url string, header http.Header, body io.Reader) (string, error) {
	request, err := http.NewRequest(http.MethodPost, url, body)
	if err != nil {
		return "", err
	}
	maps.Copy(request.Header, header)
	response, err := webhookClient.Do(request)
	if err != nil {
		return "", err
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode >= http.StatusMultipleChoices {
		return "", fmt.Errorf("webhook answered status %d", response.StatusCode)
	}
	responseBody, err := io.ReadAll(response.Body)
	return string(responseBody), err
}
