// Package fakeslack is a fake of Slack's OAuth, Web API and Events API. Each account that is entered
// on the consent page is a workspace with a few channels.
package fakeslack

import (
	"net/http"
	"net/url"
	"sync"
	"sync/atomic"
	"time"

	"tercet/server/internal/integration/slacksync"
	"tercet/server/test/fakeoauth"
)

const rotatedTokenSeconds = 43200

type jsonObject = map[string]any

// method serves a Web API method, with the server's mutex held. account is the token's workspace.
type method func(account string, form url.Values) jsonObject

// Server is an http.Handler.
type Server struct {
	http.Handler
	OAuth *fakeoauth.Server
	// RotatesTokens makes new grants expire, with single-use refresh tokens.
	RotatesTokens atomic.Bool
	// FailsAfterPosting makes chat.postMessage store its message and then answer internal_error.
	FailsAfterPosting atomic.Bool
	// ExpiresChannelCursors makes conversations.list answer invalid_cursor after its first page.
	ExpiresChannelCursors atomic.Bool

	now        func() time.Time
	webhookURL string

	mutex         sync.Mutex
	channels      []*Channel
	events        [][]byte
	lastTimestamp time.Time
	errorCodes    map[string]string
	requestCounts map[string]int
	// nextHistoryAt holds each workspace's rate limit.
	nextHistoryAt map[string]time.Time
}

// New returns a fake that is served at baseURL and sends its events to the server at publicURL.
func New(baseURL, publicURL string, now func() time.Time) (*Server, slacksync.Endpoints) {
	mux := http.NewServeMux()
	s := &Server{
		Handler: mux, now: now, webhookURL: publicURL + slacksync.WebhookPath,
		errorCodes: map[string]string{}, requestCounts: map[string]int{}, nextHistoryAt: map[string]time.Time{},
	}
	s.OAuth = fakeoauth.New(fakeoauth.Options{
		ProviderName:             "Slack",
		Now:                      now,
		GrantsRefreshToken:       func(url.Values) bool { return s.RotatesTokens.Load() },
		RotatesRefreshToken:      true,
		HasSingleUseRefreshToken: true,
		ExtendTokenResponse:      s.extendTokenResponse,
		WriteTokenError:          writeTokenError,
	})
	s.OAuth.Register(mux)
	for name, serve := range map[string]method{
		"auth.test":             describeWorkspace,
		"auth.revoke":           s.revokeToken,
		"users.info":            describeUser,
		"conversations.list":    s.listChannels,
		"conversations.info":    s.withChannel(describeChannel),
		"conversations.join":    s.withChannel(joinChannel),
		"conversations.history": s.withChannel(s.listHistory),
		"conversations.replies": s.withChannel(listReplies),
		"chat.postMessage":      s.withChannel(s.postBotMessage),
	} {
		mux.HandleFunc("POST /api/"+name, func(w http.ResponseWriter, request *http.Request) {
			writeResponse(w, s.callMethod(name, serve, request))
		})
	}
	return s, slacksync.Endpoints{OAuth: fakeoauth.BuildEndpoint(baseURL), APIURL: baseURL + "/api/"}
}

// FailMethod answers a method with errorCode, until it is called with "".
func (s *Server) FailMethod(name, errorCode string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.errorCodes[name] = errorCode
}

// CountRequests returns how often a method was called.
func (s *Server) CountRequests(name string) int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.requestCounts[name]
}

func (s *Server) callMethod(name string, serve method, request *http.Request) jsonObject {
	account, isExpired := s.OAuth.Authenticate(request)
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requestCounts[name]++
	switch {
	case request.ParseForm() != nil || request.Form.Has("token"):
		return buildError("invalid_arguments")
	case account == "":
		return buildError("invalid_auth")
	case isExpired:
		return buildError("token_expired")
	case s.errorCodes[name] != "":
		return buildError(s.errorCodes[name])
	default:
		return serve(account, request.Form)
	}
}

func (s *Server) extendTokenResponse(account string, response jsonObject) {
	response["ok"], response["token_type"], response["bot_user_id"] = true, "bot", botUserID
	response["team"] = jsonObject{"id": buildID("T", account), "name": account}
	if s.RotatesTokens.Load() {
		response["expires_in"] = rotatedTokenSeconds
	}
}

func writeTokenError(w http.ResponseWriter, code string) {
	if code == "invalid_grant" {
		code = "invalid_refresh_token"
	}
	writeResponse(w, buildError(code))
}

func buildError(code string) jsonObject {
	return jsonObject{"error": code}
}

// writeResponse sends every error but a rate limit with status 200.
func writeResponse(w http.ResponseWriter, response jsonObject) {
	status := http.StatusOK
	if response["error"] == "ratelimited" {
		status = http.StatusTooManyRequests
		w.Header().Set("Retry-After", "60")
	}
	response["ok"] = response["error"] == nil
	fakeoauth.WriteJSON(w, status, response)
}
