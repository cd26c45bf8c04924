package integration

import (
	"context"
	"crypto/rand"
	"encoding/base64"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/oauth2"
	"gorm.io/gorm/clause"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/integration/provider"
)

const authorizationLifetime = 15 * time.Minute

var errAuthorizationInvalid = apperror.New(http.StatusConflict, "authorization_invalid",
	"state or grant is unknown, expired, already used, or another user's")

// authorization is an OAuth flow that has begun.
type authorization struct {
	State        string
	ProjectID    uuid.UUID
	Kind         api.IntegrationProvider
	UserID       uuid.UUID
	CodeVerifier string
	ReturnURL    string
	ExpiresAt    time.Time
}

func (authorization) TableName() string {
	return "integration_authorizations"
}

// BeginAuthorization returns the provider's consent URL. It replaces the actor's unfinished
// authorization for the same project and kind.
func (s *Service) BeginAuthorization(ctx context.Context, actor access.Actor, projectID uuid.UUID, request api.BeginAuthorizationRequest) (api.IntegrationAuthorization, error) {
	db := s.platform.DB.WithContext(ctx)
	member, err := access.LoadMember(db, projectID, actor.ID)
	if err != nil {
		return api.IntegrationAuthorization{}, err
	}
	if err := s.requireInstallation(db, member, request.Kind); err != nil {
		return api.IntegrationAuthorization{}, err
	}
	if !slices.Contains(s.returnURLs, request.ReturnURL) {
		return api.IntegrationAuthorization{}, apperror.InvalidField("returnUrl", "invalid", "returnUrl must be "+AppReturnURL)
	}
	settings, err := s.getOAuthSettings(request.Kind)
	if err != nil {
		return api.IntegrationAuthorization{}, err
	}

	pending := authorization{
		State:        rand.Text(),
		ProjectID:    projectID,
		Kind:         request.Kind,
		UserID:       actor.ID,
		CodeVerifier: oauth2.GenerateVerifier(),
		ReturnURL:    request.ReturnURL,
		ExpiresAt:    s.platform.Clock.Now().Add(authorizationLifetime),
	}
	err = db.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "project_id"}, {Name: "kind"}, {Name: "user_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"state", "code_verifier", "return_url", "expires_at"}),
	}).Create(&pending).Error
	if err != nil {
		return api.IntegrationAuthorization{}, fmt.Errorf("store authorization: %w", err)
	}

	options := slices.Clone(settings.AuthorizeOptions)
	if settings.UsesPKCE {
		options = append(options, oauth2.S256ChallengeOption(pending.CodeVerifier))
	}
	return api.IntegrationAuthorization{URL: settings.Config.AuthCodeURL(pending.State, options...)}, nil
}

// BuildReturnURL returns where the browser goes after the provider's redirect, whose query it takes.
// The browser installs nothing: otherwise a consent link sent to someone else would connect their
// account to the sender's project. The code travels encrypted and bound to state, so an app that
// intercepts the URL cannot use it with a state of its own.
func (s *Service) BuildReturnURL(ctx context.Context, callback url.Values) (string, error) {
	var pending []authorization
	// PostgreSQL refuses NUL and invalid UTF-8. Escaping removes both, and changes no state that we issue.
	if err := s.platform.DB.WithContext(ctx).Find(&pending, "state = ?", url.QueryEscape(callback.Get("state"))).Error; err != nil {
		return "", fmt.Errorf("load authorization: %w", err)
	}
	if len(pending) == 0 {
		return AppReturnURL + "?error=authorization_invalid", nil
	}

	result := url.Values{"state": {pending[0].State}}
	if code := callback.Get("code"); code != "" {
		result.Set("grant", base64.RawURLEncoding.EncodeToString(s.cipher.Seal(nil, nil, []byte(code), []byte(pending[0].State))))
	} else {
		result.Set("error", "access_denied")
	}
	return pending[0].ReturnURL + "?" + result.Encode(), nil
}

// CompleteAuthorization exchanges the code, and installs or reconnects the actor's integration.
func (s *Service) CompleteAuthorization(ctx context.Context, actor access.Actor, projectID uuid.UUID, request api.CompleteAuthorizationRequest) (api.Integration, error) {
	db := s.platform.DB.WithContext(ctx)
	if _, err := access.LoadMember(db, projectID, actor.ID); err != nil {
		return api.Integration{}, err
	}
	var pending authorization
	result := db.Raw(`
		DELETE FROM integration_authorizations
		WHERE state = ? AND project_id = ? AND user_id = ? AND expires_at > ? RETURNING *`,
		request.State, projectID, actor.ID, s.platform.Clock.Now()).Scan(&pending)
	if result.Error != nil {
		return api.Integration{}, fmt.Errorf("consume authorization: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return api.Integration{}, errAuthorizationInvalid
	}

	identity, token, err := s.exchangeGrant(ctx, pending, request.Grant)
	if err != nil {
		return api.Integration{}, err
	}
	err = s.platform.Locker.Write(ctx, projectID, actor.ID, func(write *access.Write) error {
		return s.install(write, pending.Kind, identity, token)
	})
	if err != nil {
		return api.Integration{}, err
	}
	return s.loadResponse(ctx, "project_id = ? AND integrations.kind = ? AND installed_by = ?", projectID, pending.Kind, actor.ID)
}

func (s *Service) exchangeGrant(ctx context.Context, pending authorization, grant string) (provider.Account, *oauth2.Token, error) {
	ctx, cancel := context.WithTimeout(ctx, interactiveTimeout)
	defer cancel()
	ciphertext, decodeErr := base64.RawURLEncoding.DecodeString(grant)
	code, decryptErr := s.cipher.Open(nil, nil, ciphertext, []byte(pending.State))
	if decodeErr != nil || decryptErr != nil {
		return provider.Account{}, nil, errAuthorizationInvalid
	}
	settings, err := s.getOAuthSettings(pending.Kind)
	if err != nil {
		return provider.Account{}, nil, err
	}

	var options []oauth2.AuthCodeOption
	if settings.UsesPKCE {
		options = append(options, oauth2.VerifierOption(pending.CodeVerifier))
	}
	token, err := settings.Config.Exchange(s.withTransport(ctx), string(code), options...)
	err = classifyTokenError(err, settings)
	if errors.Is(err, provider.ErrGrantRevoked) {
		return provider.Account{}, nil, errAuthorizationInvalid
	}
	if err != nil {
		return provider.Account{}, nil, s.convertProviderError(pending.Kind, err)
	}
	identity, err := s.connectors[pending.Kind].Provider.IdentifyAccount(ctx, s.newTokenClient(token), token)
	if err != nil {
		return provider.Account{}, nil, s.convertProviderError(pending.Kind, err)
	}
	return identity, token, nil
}

func (s *Service) getOAuthSettings(kind api.IntegrationProvider) (provider.OAuth, error) {
	connector, err := s.getConnector(kind)
	if err != nil {
		return provider.OAuth{}, err
	}
	settings := connector.Provider.OAuth()
	settings.Config.RedirectURL = s.platform.Config.PublicURL + CallbackPath
	return settings, nil
}
