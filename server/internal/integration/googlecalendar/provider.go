// Package googlecalendar is the client for the Google Calendar API v3.
package googlecalendar

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/endpoints"
	calendarapi "google.golang.org/api/calendar/v3"
	"google.golang.org/api/option"

	"tercet/server/internal/integration/calendar"
	"tercet/server/internal/integration/provider"
)

var requiredScopes = []string{
	calendarapi.CalendarEventsScope,
	calendarapi.CalendarCalendarlistReadonlyScope,
	calendarapi.CalendarAppCreatedScope,
}

// Endpoints are the URLs that the client calls.
type Endpoints struct {
	OAuth     oauth2.Endpoint
	RevokeURL string
	// APIURL ends with a slash.
	APIURL string
}

// ProductionEndpoints are Google's.
var ProductionEndpoints = Endpoints{
	OAuth:     endpoints.Google,
	RevokeURL: "https://oauth2.googleapis.com/revoke",
	APIURL:    "https://www.googleapis.com/calendar/v3/",
}

// Provider implements calendar.Provider.
type Provider struct {
	credentials provider.Credentials
	endpoints   Endpoints
}

// New returns the provider for an OAuth app.
func New(credentials provider.Credentials, endpoints Endpoints) *Provider {
	return &Provider{credentials: credentials, endpoints: endpoints}
}

// OAuth forces the consent screen, without which a reconnect returns no refresh token.
func (p *Provider) OAuth() provider.OAuth {
	return provider.OAuth{
		Config: oauth2.Config{
			ClientID:     p.credentials.ClientID,
			ClientSecret: p.credentials.ClientSecret,
			Endpoint:     p.endpoints.OAuth,
			Scopes:       requiredScopes,
		},
		AuthorizeOptions:  []oauth2.AuthCodeOption{oauth2.AccessTypeOffline, oauth2.ApprovalForce},
		UsesPKCE:          true,
		InvalidGrantCodes: []string{"invalid_grant"},
	}
}

// IdentifyAccount uses the primary calendar's ID, which is the account's email address.
func (p *Provider) IdentifyAccount(ctx context.Context, client *http.Client, token *oauth2.Token) (provider.Account, error) {
	if err := provider.RequireScopes(token, requiredScopes); err != nil {
		return provider.Account{}, err
	}
	primary, err := p.PrepareTarget(ctx, client, "primary")
	return provider.Account{ID: primary.ID, Name: primary.ID}, err
}

// RevokeGrant invalidates every token that the account has issued to the OAuth app.
func (p *Provider) RevokeGrant(ctx context.Context, client *http.Client, token *oauth2.Token) error {
	form := url.Values{"token": {token.RefreshToken}}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, p.endpoints.RevokeURL, strings.NewReader(form.Encode()))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := client.Do(request)
	if err != nil {
		return err
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("revoke Google token: status %d", response.StatusCode)
	}
	return nil
}

// ListTargets returns the calendars that the account can write to.
func (p *Provider) ListTargets(ctx context.Context, client *http.Client, _ string) ([]provider.Target, error) {
	service, err := p.newService(ctx, client)
	if err != nil {
		return nil, err
	}
	return listWritableCalendars(ctx, service)
}

func listWritableCalendars(ctx context.Context, service *calendarapi.Service) ([]provider.Target, error) {
	var targets []provider.Target
	err := service.CalendarList.List().MinAccessRole("writer").Pages(ctx, func(page *calendarapi.CalendarList) error {
		for _, entry := range page.Items {
			targets = append(targets, provider.Target{ID: entry.Id, Name: entry.Summary})
		}
		return nil
	})
	return targets, classifyError(err, provider.ErrTargetMissing)
}

// CreateTarget creates a secondary calendar.
func (p *Provider) CreateTarget(ctx context.Context, client *http.Client, _, name string) (provider.Target, error) {
	service, err := p.newService(ctx, client)
	if err != nil {
		return provider.Target{}, err
	}
	created, err := service.Calendars.Insert(&calendarapi.Calendar{Summary: name}).Context(ctx).Do()
	if err != nil {
		return provider.Target{}, classifyError(err, provider.ErrRejected)
	}
	return provider.Target{ID: created.Id, Name: created.Summary}, nil
}

// PrepareTarget verifies write access, and resolves the alias "primary".
func (p *Provider) PrepareTarget(ctx context.Context, client *http.Client, calendarID string) (provider.Target, error) {
	service, err := p.newService(ctx, client)
	if err != nil {
		return provider.Target{}, err
	}
	entry, err := service.CalendarList.Get(calendarID).Context(ctx).Do()
	if err != nil {
		return provider.Target{}, classifyError(err, provider.ErrTargetMissing)
	}
	if !slices.Contains([]string{"owner", "writer", "writerWithoutPrivateAccess"}, entry.AccessRole) {
		return provider.Target{}, fmt.Errorf("%w: accessRole is %s", provider.ErrTargetForbidden, entry.AccessRole)
	}
	return provider.Target{ID: entry.Id, Name: entry.Summary}, nil
}

// OpenCalendar returns the client for one calendar.
func (p *Provider) OpenCalendar(ctx context.Context, client *http.Client, calendarID string) (calendar.Client, error) {
	service, err := p.newService(ctx, client)
	if err != nil {
		return nil, err
	}
	return &calendarClient{service: service, calendarID: calendarID}, nil
}

// ParseNotifications reads the channel token. Google's notifications have no body.
func (p *Provider) ParseNotifications(request *http.Request) ([]calendar.Notification, error) {
	return []calendar.Notification{{Token: request.Header.Get("X-Goog-Channel-Token")}}, nil
}

func (p *Provider) newService(ctx context.Context, client *http.Client) (*calendarapi.Service, error) {
	return calendarapi.NewService(ctx, option.WithHTTPClient(client), option.WithEndpoint(p.endpoints.APIURL))
}
