// Package outlookcalendar is the client for Outlook calendars in Microsoft Graph v1.0.
package outlookcalendar

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"

	"golang.org/x/oauth2"

	"tercet/server/internal/integration/calendar"
	"tercet/server/internal/integration/provider"
)

// Endpoints are the URLs that the client calls.
type Endpoints struct {
	OAuth oauth2.Endpoint
	// APIURL has no trailing slash.
	APIURL string
}

// ProductionEndpoints are Microsoft's, for work, school and personal accounts.
var ProductionEndpoints = Endpoints{
	OAuth: oauth2.Endpoint{
		AuthURL:   "https://login.microsoftonline.com/common/oauth2/v2.0/authorize",
		TokenURL:  "https://login.microsoftonline.com/common/oauth2/v2.0/token",
		AuthStyle: oauth2.AuthStyleInParams,
	},
	APIURL: "https://graph.microsoft.com/v1.0",
}

// Provider implements calendar.Provider.
type Provider struct {
	credentials provider.Credentials
	endpoints   Endpoints
}

type calendarResource struct {
	ID      string `json:"id"`
	Name    string `json:"name"`
	CanEdit bool   `json:"canEdit"`
	Owner   struct {
		Address string `json:"address"`
	} `json:"owner"`
}

// New returns the provider for an OAuth app.
func New(credentials provider.Credentials, endpoints Endpoints) *Provider {
	return &Provider{credentials: credentials, endpoints: endpoints}
}

// OAuth asks for offline_access, without which there is no refresh token.
func (p *Provider) OAuth() provider.OAuth {
	return provider.OAuth{
		Config: oauth2.Config{
			ClientID:     p.credentials.ClientID,
			ClientSecret: p.credentials.ClientSecret,
			Endpoint:     p.endpoints.OAuth,
			Scopes:       []string{"offline_access", "Calendars.ReadWrite"},
		},
		AuthorizeOptions:  []oauth2.AuthCodeOption{oauth2.SetAuthURLParam("prompt", "select_account")},
		UsesPKCE:          true,
		InvalidGrantCodes: []string{"invalid_grant", "interaction_required"},
	}
}

// IdentifyAccount uses the default calendar, which needs no scope for the user's profile.
func (p *Provider) IdentifyAccount(ctx context.Context, client *http.Client, token *oauth2.Token) (provider.Account, error) {
	if token.RefreshToken == "" {
		return provider.Account{}, fmt.Errorf("%w: offline_access", provider.ErrScopeMissing)
	}
	var resource calendarResource
	err := p.newGraphClient(client).send(ctx, graphRequest{method: http.MethodGet, path: "/me/calendar"}, &resource)
	return provider.Account{ID: resource.ID, Name: resource.Owner.Address}, err
}

// RevokeGrant does nothing: Microsoft has no endpoint that revokes one app's delegated token.
func (p *Provider) RevokeGrant(context.Context, *http.Client, *oauth2.Token) error {
	return nil
}

// ListTargets returns the calendars that the account can write to.
func (p *Provider) ListTargets(ctx context.Context, client *http.Client, _ string) ([]provider.Target, error) {
	return p.newGraphClient(client).listWritableCalendars(ctx)
}

func (c graphClient) listWritableCalendars(ctx context.Context) ([]provider.Target, error) {
	resources, _, err := listAll[calendarResource](ctx, c, c.baseURL+"/me/calendars")
	var targets []provider.Target
	for _, resource := range resources {
		if resource.CanEdit {
			targets = append(targets, provider.Target{ID: resource.ID, Name: resource.Name})
		}
	}
	return targets, err
}

// CreateTarget creates a calendar. Outlook rejects a name that is in use.
func (p *Provider) CreateTarget(ctx context.Context, client *http.Client, _, name string) (provider.Target, error) {
	var resource calendarResource
	request := graphRequest{method: http.MethodPost, path: "/me/calendars", body: map[string]string{"name": name}}
	err := p.newGraphClient(client).send(ctx, request, &resource)
	return provider.Target{ID: resource.ID, Name: resource.Name}, err
}

// PrepareTarget verifies write access.
func (p *Provider) PrepareTarget(ctx context.Context, client *http.Client, calendarID string) (provider.Target, error) {
	resource, err := p.newGraphClient(client).getCalendar(ctx, calendarID)
	if err != nil {
		return provider.Target{}, err
	}
	if !resource.CanEdit {
		return provider.Target{}, fmt.Errorf("%w: canEdit is false", provider.ErrTargetForbidden)
	}
	return provider.Target{ID: resource.ID, Name: resource.Name}, nil
}

// OpenCalendar returns the client for one calendar.
func (p *Provider) OpenCalendar(_ context.Context, client *http.Client, calendarID string) (calendar.Client, error) {
	return &calendarClient{graph: p.newGraphClient(client), calendarID: calendarID}, nil
}

// ParseNotifications decodes a batch of change and lifecycle notifications.
func (p *Provider) ParseNotifications(request *http.Request) ([]calendar.Notification, error) {
	var batch graphPage[struct {
		ClientState    string `json:"clientState"`
		LifecycleEvent string `json:"lifecycleEvent"`
	}]
	if err := json.NewDecoder(request.Body).Decode(&batch); err != nil {
		return nil, fmt.Errorf("decode notification batch: %w", err)
	}
	notifications := make([]calendar.Notification, len(batch.Value))
	for index, entry := range batch.Value {
		notifications[index] = calendar.Notification{
			Token:        entry.ClientState,
			NeedsRenewal: entry.LifecycleEvent == "reauthorizationRequired" || entry.LifecycleEvent == "subscriptionRemoved",
		}
	}
	return notifications, nil
}

func (p *Provider) newGraphClient(client *http.Client) graphClient {
	return graphClient{httpClient: client, baseURL: p.endpoints.APIURL}
}

func buildCalendarPath(calendarID string) string {
	return "/me/calendars/" + url.PathEscape(calendarID)
}

func buildEventPath(eventID string) string {
	return "/me/events/" + url.PathEscape(eventID)
}
