package integration

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/oauth2"

	"tercet/server/internal/integration/provider"
)

// refreshMargin is how long before its expiry an access token is replaced.
const refreshMargin = time.Minute

// accountTransport authenticates requests as one account, and refreshes its token as needed.
type accountTransport struct {
	service   *Service
	accountID uuid.UUID
	settings  provider.OAuth

	mutex sync.Mutex
	token *oauth2.Token
}

func (s *Service) newAccountClient(accountID uuid.UUID, remote provider.Provider) *http.Client {
	return newProviderClient(&accountTransport{service: s, accountID: accountID, settings: remote.OAuth()})
}

// newTokenClient returns a client for a token that has no stored account.
func (s *Service) newTokenClient(token *oauth2.Token) *http.Client {
	source := oauth2.StaticTokenSource(&oauth2.Token{AccessToken: token.AccessToken})
	return newProviderClient(&oauth2.Transport{Source: source, Base: s.transport})
}

// newProviderClient follows no redirect, since transport would add the token for any host.
func newProviderClient(transport http.RoundTripper) *http.Client {
	return &http.Client{
		Transport:     transport,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
}

// withTransport makes package oauth2 send its token requests through the service's transport.
func (s *Service) withTransport(ctx context.Context) context.Context {
	return context.WithValue(ctx, oauth2.HTTPClient, newProviderClient(s.transport))
}

func (s *Service) isExpiring(token *oauth2.Token) bool {
	return !token.Expiry.IsZero() && token.Expiry.Before(s.platform.Clock.Now().Add(refreshMargin))
}

// RoundTrip answers a refused access token with one refresh and one retry.
func (t *accountTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	accessToken, err := t.getAccessToken(request.Context(), "")
	if err != nil {
		return nil, err
	}
	response, err := t.service.transport.RoundTrip(authorizeRequest(request, accessToken))
	if err != nil || !t.isTokenRefused(response) {
		return response, err
	}
	_ = response.Body.Close()

	if accessToken, err = t.getAccessToken(request.Context(), accessToken); err != nil {
		return nil, err
	}
	retry := authorizeRequest(request, accessToken)
	if request.GetBody != nil {
		if retry.Body, err = request.GetBody(); err != nil {
			return nil, err
		}
	} else if request.Body != nil && request.Body != http.NoBody {
		return nil, errors.New("access token was refreshed, but the streamed request body cannot be resent")
	}
	return t.service.transport.RoundTrip(retry)
}

func (t *accountTransport) isTokenRefused(response *http.Response) bool {
	return response.StatusCode == http.StatusUnauthorized || (t.settings.IsTokenExpired != nil && t.settings.IsTokenExpired(response))
}

// getAccessToken returns an unexpired token other than refusedToken.
func (t *accountTransport) getAccessToken(ctx context.Context, refusedToken string) (string, error) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	token := t.token
	var err error
	if token == nil {
		_, token, err = t.service.loadToken(t.service.platform.DB.WithContext(ctx), t.accountID)
	}
	if err == nil && (token.AccessToken == refusedToken || t.service.isExpiring(token)) {
		token, err = t.service.refreshToken(ctx, t.accountID, token.AccessToken)
	}
	if err != nil {
		return "", err
	}
	t.token = token
	return token.AccessToken, nil
}

func authorizeRequest(request *http.Request, accessToken string) *http.Request {
	authorized := request.Clone(request.Context())
	authorized.Header.Set("Authorization", "Bearer "+accessToken)
	return authorized
}
