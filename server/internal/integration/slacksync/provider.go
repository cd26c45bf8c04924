package slacksync

import (
	"cmp"
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/slack-go/slack"
	"golang.org/x/oauth2"

	"tercet/server/internal/integration/provider"
)

const pageSize = 200

// scopes omit private channels. A workspace has one bot for all of its installers, so a private
// channel that the bot joined for one of them would be readable by the others.
var scopes = []string{"channels:history", "channels:join", "channels:read", "chat:write", "users:read"}

// Endpoints are Slack's URLs.
type Endpoints struct {
	OAuth oauth2.Endpoint
	// APIURL ends with a slash.
	APIURL string
}

// ProductionEndpoints are those of the real service.
var ProductionEndpoints = Endpoints{
	OAuth: oauth2.Endpoint{
		AuthURL:   "https://slack.com/oauth/v2/authorize",
		TokenURL:  "https://slack.com/api/oauth.v2.access",
		AuthStyle: oauth2.AuthStyleInHeader,
	},
	APIURL: slack.APIURL,
}

// Provider implements provider.Provider. An account is a workspace, and a target a public channel.
type Provider struct {
	credentials provider.Credentials
	endpoints   Endpoints
}

// NewProvider returns a Provider for the operator's Slack app.
func NewProvider(credentials provider.Credentials, endpoints Endpoints) *Provider {
	return &Provider{credentials: credentials, endpoints: endpoints}
}

// OAuth leaves PKCE off, since Slack would treat the app as a public client.
func (p *Provider) OAuth() provider.OAuth {
	return provider.OAuth{
		Config:            oauth2.Config{ClientID: p.credentials.ClientID, ClientSecret: p.credentials.ClientSecret, Endpoint: p.endpoints.OAuth},
		AuthorizeOptions:  []oauth2.AuthCodeOption{oauth2.SetAuthURLParam("scope", strings.Join(scopes, ","))},
		InvalidGrantCodes: []string{"invalid_code", "code_already_used", "invalid_refresh_token", "token_revoked"},
		IsTokenExpired:    isTokenExpired,
	}
}

// IdentifyAccount returns the workspace.
func (p *Provider) IdentifyAccount(ctx context.Context, client *http.Client, token *oauth2.Token) (provider.Account, error) {
	if err := provider.RequireScopes(token, scopes); err != nil {
		return provider.Account{}, err
	}
	identity, err := p.newClient(client).AuthTestContext(ctx)
	if err != nil {
		return provider.Account{}, classifyError(err)
	}
	return provider.Account{ID: identity.TeamID, Name: identity.Team}, nil
}

// RevokeGrant revokes the bot token.
func (p *Provider) RevokeGrant(ctx context.Context, client *http.Client, _ *oauth2.Token) error {
	_, err := p.newClient(client).SendAuthRevokeContext(ctx, "")
	return classifyError(err)
}

// ListTargets returns the public channels that are not archived, by name.
func (p *Provider) ListTargets(ctx context.Context, client *http.Client, _ string) ([]provider.Target, error) {
	remote := p.newClient(client)
	parameters := slack.GetConversationsParameters{Types: []string{"public_channel"}, ExcludeArchived: true, Limit: pageSize}
	var targets []provider.Target
	for hasMore := true; hasMore; hasMore = parameters.Cursor != "" {
		channels, nextCursor, err := remote.GetConversationsContext(ctx, &parameters)
		if err != nil {
			return nil, classifyError(err)
		}
		for index := range channels {
			targets = append(targets, provider.Target{ID: channels[index].ID, Name: channels[index].Name})
		}
		parameters.Cursor = nextCursor
	}
	slices.SortFunc(targets, func(first, second provider.Target) int { return cmp.Compare(first.Name, second.Name) })
	return targets, nil
}

// CreateTarget always refuses.
func (p *Provider) CreateTarget(context.Context, *http.Client, string, string) (provider.Target, error) {
	return provider.Target{}, fmt.Errorf("%w: channels are created in Slack", provider.ErrRejected)
}

// PrepareTarget joins the channel, since the bot receives only the messages of its own channels.
func (p *Provider) PrepareTarget(ctx context.Context, client *http.Client, targetID string) (provider.Target, error) {
	channel, _, _, err := p.newClient(client).JoinConversationContext(ctx, targetID)
	if err != nil {
		return provider.Target{}, classifyError(err)
	}
	return provider.Target{ID: channel.ID, Name: channel.Name}, nil
}
