// Package fakeoauth is an OAuth 2.0 authorization server for the fake providers.
package fakeoauth

import (
	"crypto/rand"
	"maps"
	"net/http"
	"net/url"
	"strings"
	"sync"
	"time"

	"golang.org/x/oauth2"

	"tercet/server/internal/integration/provider"
)

// Credentials are the only ones that the server accepts.
var Credentials = provider.Credentials{ClientID: "fake-client-id", ClientSecret: "fake-client-secret"}

// Options hold what differs between providers.
type Options struct {
	ProviderName string
	Now          func() time.Time
	RequiresPKCE bool
	// AccessTokenLifetime is zero for tokens that never expire.
	AccessTokenLifetime time.Duration
	// GrantsRefreshToken decides from the authorization request's query.
	GrantsRefreshToken func(query url.Values) bool
	// RotatesRefreshToken returns a new refresh token from every refresh.
	RotatesRefreshToken bool
	// HasSingleUseRefreshToken invalidates a rotated refresh token.
	HasSingleUseRefreshToken bool
	// ExtendTokenResponse adds or replaces fields of a successful token response. It may be nil.
	ExtendTokenResponse func(account string, response map[string]any)
	// WriteTokenError replaces the standard 400 response for an error code. It may be nil.
	WriteTokenError func(w http.ResponseWriter, code string)
}

type authorizationCode struct {
	account string
	query   url.Values
}

type accessToken struct {
	account   string
	expiresAt time.Time
}

// Server issues and verifies tokens. An account is any name that was entered on the consent page.
type Server struct {
	options Options
	// DefaultAccount prefills the consent page. It differs per process, as the fakes' data does.
	DefaultAccount string

	mutex           sync.Mutex
	codes           map[string]authorizationCode
	accessTokens    map[string]accessToken
	refreshTokens   map[string]string
	refreshCount    int
	forcedErrorCode string
}

// New returns a server without grants.
func New(options Options) *Server {
	return &Server{
		options:        options,
		DefaultAccount: "demo-" + strings.ToLower(rand.Text()[:4]) + "@example.com",
		codes:          map[string]authorizationCode{},
		accessTokens:   map[string]accessToken{},
		refreshTokens:  map[string]string{},
	}
}

// Register adds /oauth/authorize and /oauth/token to mux.
func (s *Server) Register(mux *http.ServeMux) {
	mux.HandleFunc("GET /oauth/authorize", s.showConsentPage)
	mux.HandleFunc("POST /oauth/authorize", s.submitConsent)
	mux.HandleFunc("POST /oauth/token", s.issueToken)
}

// BuildEndpoint returns the URLs of a server whose mux is served at baseURL.
func BuildEndpoint(baseURL string) oauth2.Endpoint {
	return oauth2.Endpoint{
		AuthURL:   baseURL + "/oauth/authorize",
		TokenURL:  baseURL + "/oauth/token",
		AuthStyle: oauth2.AuthStyleInParams,
	}
}

// Authenticate returns the account of the request's bearer token, which is empty for an unknown or
// revoked token.
func (s *Server) Authenticate(request *http.Request) (account string, isExpired bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	token := s.accessTokens[strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer ")]
	return token.account, !token.expiresAt.IsZero() && !s.options.Now().Before(token.expiresAt)
}

// ExpireAccessTokens ends every access token before the expiry that its client was told.
func (s *Server) ExpireAccessTokens() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for value, token := range s.accessTokens {
		s.accessTokens[value] = accessToken{account: token.account, expiresAt: s.options.Now()}
	}
}

// RevokeAccount invalidates every token of account.
func (s *Server) RevokeAccount(account string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	maps.DeleteFunc(s.accessTokens, func(_ string, token accessToken) bool { return token.account == account })
	maps.DeleteFunc(s.refreshTokens, func(_, owner string) bool { return owner == account })
}

// FindRefreshTokenAccount returns the account of a valid refresh token, or an empty string.
func (s *Server) FindRefreshTokenAccount(refreshToken string) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.refreshTokens[refreshToken]
}

// ListRefreshTokens returns the valid refresh tokens of account.
func (s *Server) ListRefreshTokens(account string) []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var tokens []string
	for token, owner := range s.refreshTokens {
		if owner == account {
			tokens = append(tokens, token)
		}
	}
	return tokens
}

// CountRefreshes returns the number of successful refreshes.
func (s *Server) CountRefreshes() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.refreshCount
}

// FailTokenRequests answers every token request with errorCode, until it is called with "".
func (s *Server) FailTokenRequests(errorCode string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.forcedErrorCode = errorCode
}

// RevokeRefreshToken invalidates one refresh token.
func (s *Server) RevokeRefreshToken(refreshToken string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	delete(s.refreshTokens, refreshToken)
}
