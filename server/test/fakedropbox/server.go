// Package fakedropbox is a fake of Dropbox's OAuth, API v2 and webhook. Each account that is entered
// on the consent page starts with a few folders.
package fakedropbox

import (
	"cmp"
	"encoding/json"
	"io"
	"net/http"
	"net/url"
	"strings"
	"sync"
	"sync/atomic"
	"time"
	"unicode"

	"tercet/server/internal/integration/dropboxsync"
	"tercet/server/test/fakeoauth"
	"tercet/server/test/fakewebhook"
)

type jsonObject = map[string]any

// Response is a route's answer. Body is sent as it is when a string, and otherwise as JSON.
type Response struct {
	Status int
	Header http.Header
	Body   any
}

// call is a parsed request, with the arguments of every route.
type call struct {
	Path        string `json:"path"`
	Cursor      string `json:"cursor"`
	ContentHash string `json:"content_hash"`
	Autorename  bool   `json:"autorename"`
	Mode        struct {
		Tag string `json:".tag"`
	} `json:"mode"`

	account string
	content []byte
}

// Server is an http.Handler.
type Server struct {
	http.Handler
	OAuth *fakeoauth.Server
	// FailsAfterUploading makes files/upload store its file and then answer status 500.
	FailsAfterUploading atomic.Bool

	webhookURL string

	mutex     sync.Mutex
	entries   []*Entry
	changes   []change
	cursors   map[string]listing
	overrides map[string]Response
}

// New returns a fake that is served at baseURL and notifies the server at publicURL.
func New(baseURL, publicURL string, now func() time.Time) (*Server, dropboxsync.Endpoints) {
	mux := http.NewServeMux()
	s := &Server{Handler: mux, webhookURL: publicURL + dropboxsync.WebhookPath, cursors: map[string]listing{}, overrides: map[string]Response{}}
	s.OAuth = fakeoauth.New(fakeoauth.Options{
		ProviderName:        "Dropbox",
		Now:                 now,
		RequiresPKCE:        true,
		AccessTokenLifetime: 4 * time.Hour,
		GrantsRefreshToken:  func(query url.Values) bool { return query.Get("token_access_type") == "offline" },
	})
	s.OAuth.Register(mux)
	for path, serve := range map[string]func(call) Response{
		"api/auth/token/revoke":          s.revokeToken,
		"api/users/get_current_account":  s.describeAccount,
		"api/files/get_metadata":         s.describeEntry,
		"api/files/create_folder_v2":     s.createFolder,
		"api/files/list_folder":          s.listFolder,
		"api/files/list_folder/continue": s.continueListing,
		"content/files/upload":           s.uploadFile,
		"content/files/download":         s.downloadFile,
	} {
		_, route, _ := strings.Cut(path, "/")
		mux.HandleFunc("POST /"+path, func(w http.ResponseWriter, request *http.Request) {
			s.callRoute(route, serve, request).write(w)
		})
	}
	return s, dropboxsync.Endpoints{OAuth: fakeoauth.BuildEndpoint(baseURL), APIURL: baseURL + "/api", ContentURL: baseURL + "/content"}
}

// OverrideRoute answers a route such as "files/upload" with response, until ClearOverrides.
func (s *Server) OverrideRoute(route string, response Response) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.overrides[route] = response
}

// ClearOverrides restores every route.
func (s *Server) ClearOverrides() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	clear(s.overrides)
}

// Notify sends one webhook for the accounts.
func (s *Server) Notify(accounts ...string) error {
	var accountIDs []string
	for _, account := range accounts {
		accountIDs = append(accountIDs, getAccountID(account))
	}
	body, _ := json.Marshal(jsonObject{"list_folder": jsonObject{"accounts": accountIDs}})
	signature := fakewebhook.Sign(fakeoauth.Credentials.ClientSecret, string(body))
	return fakewebhook.Post(s.webhookURL, http.Header{"X-Dropbox-Signature": {signature}}, body)
}

func getAccountID(account string) string {
	return "dbid:" + account
}

func (s *Server) callRoute(route string, serve func(call) Response, request *http.Request) Response {
	account, isExpired := s.OAuth.Authenticate(request)
	body, err := io.ReadAll(request.Body)
	header := request.Header.Get("Dropbox-API-Arg")
	parsed := call{account: account, content: body}

	s.mutex.Lock()
	defer s.mutex.Unlock()
	switch {
	case account == "":
		return buildError(http.StatusUnauthorized, jsonObject{".tag": "invalid_access_token"})
	case isExpired:
		return buildError(http.StatusUnauthorized, jsonObject{".tag": "expired_access_token"})
	case s.overrides[route].Status != 0:
		return s.overrides[route]
	case strings.ContainsFunc(header, func(r rune) bool { return r >= unicode.MaxASCII }):
		return Response{Status: http.StatusBadRequest, Body: `Error in call: HTTP header "Dropbox-API-Arg" must be ASCII`}
	case err != nil || json.Unmarshal([]byte(cmp.Or(header, string(body), "null")), &parsed) != nil || parsed.Path == "/":
		return Response{Status: http.StatusBadRequest, Body: "Error in call: invalid argument"}
	default:
		return serve(parsed)
	}
}

func buildError(status int, union jsonObject) Response {
	return Response{Status: status, Body: jsonObject{"error_summary": "error/..", "error": union}}
}

func buildPathError(tag string) Response {
	return buildError(http.StatusConflict, jsonObject{".tag": "path", "path": jsonObject{".tag": tag}})
}

// BuildUploadError returns the response of files/upload for a reason such as "insufficient_space".
func BuildUploadError(reason string) Response {
	return buildError(http.StatusConflict, jsonObject{".tag": "path", "reason": jsonObject{".tag": reason}, "upload_session_id": "session"})
}

func (r Response) write(w http.ResponseWriter) {
	for name, values := range r.Header {
		w.Header()[name] = values
	}
	status := cmp.Or(r.Status, http.StatusOK)
	if text, isText := r.Body.(string); isText {
		w.Header().Set("Content-Type", "text/plain")
		w.WriteHeader(status)
		_, _ = io.WriteString(w, text)
		return
	}
	fakeoauth.WriteJSON(w, status, r.Body)
}
