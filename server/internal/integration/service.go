// Package integration is the provider-neutral part of every integration: installation by OAuth,
// token storage, and the scheduling of syncs. A Connector adds what is specific to a provider.
package integration

import (
	"context"
	"crypto/cipher"
	"net/http"
	"time"

	"github.com/google/uuid"

	"tercet/server/internal/api"
	"tercet/server/internal/integration/provider"
	"tercet/server/internal/jobs"
	"tercet/server/internal/platform"
)

const (
	// AppReturnURL is where the system browser hands an authorization back to the app.
	AppReturnURL = "tercet://oauth-complete"
	// CallbackPath is the redirect URI's path, for every provider.
	CallbackPath = "/oauth/callback"

	responseHeaderTimeout = 30 * time.Second
	// interactiveTimeout bounds the provider requests that a user waits for.
	interactiveTimeout = 20 * time.Second
)

// Integration connects one member's provider account to a project.
type Integration struct {
	ID          uuid.UUID
	ProjectID   uuid.UUID
	Kind        api.IntegrationProvider
	InstalledBy uuid.UUID
	AccountID   uuid.UUID
	State       api.IntegrationState
	ErrorReason *api.IntegrationErrorReason
	// TargetID is empty until a target is chosen.
	TargetID   string
	TargetName string
	ItemType   *api.ItemType
	// SyncCursor is the connector's own position. Choosing another target clears it.
	SyncCursor string
	// ConfiguredAt is when the current target was chosen.
	ConfiguredAt   time.Time
	LastSyncAt     *time.Time
	NextSyncAt     time.Time
	FailureCount   int
	LeaseID        *uuid.UUID
	LeaseExpiresAt *time.Time
}

// Connector syncs the integrations of one kind.
type Connector struct {
	Provider provider.Provider
	// Sync brings both sides up to date. It runs once at a time per integration, and must be safe to
	// repeat after stopping at any step. Its error is classified as package provider describes.
	Sync func(ctx context.Context, session *Session) error
	// PollInterval is the longest time between two syncs.
	PollInterval time.Duration
	// RequiresItemType makes itemType a required part of the configuration.
	RequiresItemType bool
}

// Service installs integrations and runs their syncs.
type Service struct {
	platform   *platform.Platform
	connectors map[api.IntegrationProvider]Connector
	returnURLs []string
	cipher     cipher.AEAD
	transport  http.RoundTripper
}

// NewService returns a Service without connectors, and registers its jobs and hooks. An
// authorization may end at AppReturnURL or at one of extraReturnURLs.
func NewService(p *platform.Platform, extraReturnURLs []string) (*Service, error) {
	tokenCipher, err := newCipher(p.Config.DeriveKey("integration tokens"))
	if err != nil {
		return nil, err
	}
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.ResponseHeaderTimeout = responseHeaderTimeout

	service := &Service{
		platform:   p,
		connectors: map[api.IntegrationProvider]Connector{},
		returnURLs: append([]string{AppReturnURL}, extraReturnURLs...),
		cipher:     tokenCipher,
		transport:  transport,
	}
	jobs.Register(p.Jobs, syncJobKind, service.runSync)
	p.Jobs.RegisterPeriodic("integration.schedule", time.Second, service.enqueueDueSyncs)
	p.Jobs.RegisterPeriodic("integration.cleanup", 10*time.Second, service.deleteUnusedGrants)
	registerHooks(p.Hooks)
	return service, nil
}

// Register makes kind available. Call it at startup, for providers that have credentials.
func (s *Service) Register(kind api.IntegrationProvider, connector Connector) {
	s.connectors[kind] = connector
}
