package testserver

import (
	"maps"
	"net/http"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// CreateEmail returns an address that has no account.
func CreateEmail() string {
	return "user-" + uuid.NewString()[:8] + "@example.com"
}

// RequestCode requests a one-time code for email, and returns it from the mail.
func (s *Server) RequestCode(t testing.TB, email string) string {
	t.Helper()
	s.NewAnonymousClient().Send(t, http.MethodPost, "/auth/codes", JSON{"email": email}).RequireSuccess(t)
	messages := s.Mail.ListMessages(email)
	require.NotEmpty(t, messages)
	return codePattern.FindString(messages[0].Text)
}

// CreateUser signs up a user in UTC without a password. overrides replace fields of the sign-up
// request, such as displayName or timeZone.
func (s *Server) CreateUser(t testing.TB, overrides ...JSON) *Client {
	t.Helper()
	body := JSON{"email": CreateEmail(), "displayName": "User " + uuid.NewString()[:4], "timeZone": "UTC"}
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	body["code"] = s.RequestCode(t, body["email"].(string))
	return s.newClient(SendRequest[api.Session](t, s.NewAnonymousClient(), http.MethodPost, "/auth/sign-up", body))
}

// CreateSession signs the same user in again by code, as on another device.
func (c *Client) CreateSession(t testing.TB) *Client {
	t.Helper()
	body := JSON{"email": c.Email, "code": c.Server.RequestCode(t, c.Email)}
	return c.Server.newClient(SendRequest[api.Session](t, c.Server.NewAnonymousClient(), http.MethodPost, "/auth/verify-code", body))
}

func (s *Server) newClient(session api.Session) *Client {
	return &Client{Server: s, ID: session.User.ID, Email: session.User.Email, Token: session.Token}
}
