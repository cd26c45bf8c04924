// Package provider declares what the integration framework needs from an external service's API
// client: its OAuth settings, its targets and a common classification of its errors.
package provider

import (
	"context"
	"net/http"

	"golang.org/x/oauth2"
)

// Credentials identify the operator's OAuth app at a provider.
type Credentials struct {
	ClientID     string `env:"CLIENT_ID"`
	ClientSecret string `env:"CLIENT_SECRET"`
}

// IsConfigured reports whether the operator has registered the OAuth app.
func (c Credentials) IsConfigured() bool {
	return c.ClientID != "" && c.ClientSecret != ""
}

// OAuth describes a provider's authorization code flow.
type OAuth struct {
	// Config omits RedirectURL, which the framework sets.
	Config           oauth2.Config
	AuthorizeOptions []oauth2.AuthCodeOption
	UsesPKCE         bool
	// InvalidGrantCodes are the token endpoint's error codes for a revoked or expired grant.
	InvalidGrantCodes []string
	// IsTokenExpired recognizes an expired access token in a response other than a 401, and must leave
	// the body readable. It may be nil.
	IsTokenExpired func(response *http.Response) bool
}

// Account is the provider-side identity that a grant belongs to.
type Account struct {
	ID   string
	Name string
}

// Target is the calendar, channel or folder that an integration syncs with.
type Target struct {
	ID   string
	Name string
}

// Provider is an external service's API. Every client parameter adds the account's access token.
type Provider interface {
	OAuth() OAuth
	// IdentifyAccount returns the account of a new token, or ErrScopeMissing for partial consent.
	IdentifyAccount(ctx context.Context, client *http.Client, token *oauth2.Token) (Account, error)
	// RevokeGrant invalidates token at the provider, where its API allows that.
	RevokeGrant(ctx context.Context, client *http.Client, token *oauth2.Token) error
	// ListTargets returns the targets under parentID, which is empty for the top level.
	ListTargets(ctx context.Context, client *http.Client, parentID string) ([]Target, error)
	// CreateTarget returns ErrRejected when the provider refuses the name or cannot create targets.
	CreateTarget(ctx context.Context, client *http.Client, parentID, name string) (Target, error)
	// PrepareTarget verifies that targetID can be synced, joins it if necessary, and returns it.
	PrepareTarget(ctx context.Context, client *http.Client, targetID string) (Target, error)
}
