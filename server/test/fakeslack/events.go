package fakeslack

import (
	"crypto/rand"
	"encoding/json"
	"net/http"
	"strconv"
	"time"

	"tercet/server/test/fakewebhook"
)

// SigningSecret signs every event.
const SigningSecret = "fake-signing-secret"

func (s *Server) enqueueEvent(account string, event any) {
	body, _ := json.Marshal(jsonObject{
		"type": "event_callback", "team_id": buildID("T", account), "event_id": "Ev" + rand.Text(), "event": event,
	})
	s.events = append(s.events, body)
}

// TakeEvents removes and returns the queued request bodies, oldest first.
func (s *Server) TakeEvents() [][]byte {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	events := s.events
	s.events = nil
	return events
}

// DeliverEvents sends request bodies from TakeEvents, and requires status 200 for each.
func (s *Server) DeliverEvents(bodies ...[]byte) error {
	for _, body := range bodies {
		// The SDK compares the timestamp with the system's clock.
		if err := fakewebhook.Post(s.webhookURL, SignRequest(SigningSecret, time.Now(), body), body); err != nil {
			return err
		}
	}
	return nil
}

// SignRequest returns the headers that authenticate body.
func SignRequest(secret string, sentAt time.Time, body []byte) http.Header {
	timestamp := strconv.FormatInt(sentAt.Unix(), 10)
	return http.Header{
		"X-Slack-Request-Timestamp": {timestamp},
		"X-Slack-Signature":         {"v0=" + fakewebhook.Sign(secret, "v0:"+timestamp+":"+string(body))},
	}
}
