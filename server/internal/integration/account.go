package integration

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/oauth2"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/integration/provider"
)

type account struct {
	ID             uuid.UUID
	Kind           api.IntegrationProvider
	ExternalID     string
	Name           string
	EncryptedToken []byte
}

func (account) TableName() string {
	return "integration_accounts"
}

func (a account) getAssociatedData() []byte {
	return []byte(string(a.Kind) + " " + a.ExternalID)
}

// ListAccountIntegrations returns the connected integrations of a provider account, for webhooks
// that name only the account. externalID is provider.Account's ID.
func ListAccountIntegrations(db *gorm.DB, kind api.IntegrationProvider, externalID string) ([]Integration, error) {
	var integrations []Integration
	err := db.Where("state = ?", api.IntegrationStateConnected).
		Where("account_id = (SELECT id FROM integration_accounts WHERE kind = ? AND external_id = ?)", kind, externalID).
		Find(&integrations).Error
	return integrations, err
}

// storeAccount returns the ID of the account's row, whose token it replaces.
func (s *Service) storeAccount(tx *database.Tx, kind api.IntegrationProvider, identity provider.Account, token *oauth2.Token) (uuid.UUID, error) {
	row := account{ID: uuid.New(), Kind: kind, ExternalID: identity.ID, Name: identity.Name}
	var err error
	if row.EncryptedToken, err = s.encryptToken(row, token); err != nil {
		return uuid.Nil, err
	}
	err = tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "kind"}, {Name: "external_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"name", "encrypted_token"}),
	}, clause.Returning{Columns: []clause.Column{{Name: "id"}}}).Create(&row).Error
	return row.ID, err
}

func (s *Service) loadToken(db *gorm.DB, accountID uuid.UUID) (account, *oauth2.Token, error) {
	var row account
	if err := db.Take(&row, "id = ?", accountID).Error; err != nil {
		return account{}, nil, fmt.Errorf("load account %s: %w", accountID, err)
	}
	token, err := s.decryptToken(row)
	return row, token, err
}

// refreshToken replaces staleAccessToken. The row lock spans the request, because a refresh token
// may be single-use; whoever waited for the lock finds the new token and sends nothing.
func (s *Service) refreshToken(ctx context.Context, accountID uuid.UUID, staleAccessToken string) (*oauth2.Token, error) {
	// Once the provider has rotated the refresh token, it must be stored even if the caller gave up.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), interactiveTimeout)
	defer cancel()

	var current *oauth2.Token
	err := database.Transact(ctx, s.platform.DB, func(tx *database.Tx) error {
		row, stored, err := s.loadToken(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), accountID)
		if err != nil || stored.AccessToken != staleAccessToken {
			current = stored
			return err
		}
		refreshed, err := s.requestRefresh(ctx, row.Kind, stored)
		if err != nil {
			return err
		}
		if row.EncryptedToken, err = s.encryptToken(row, refreshed); err != nil {
			return err
		}
		if current, err = s.decryptToken(row); err != nil {
			return err
		}
		return tx.Model(&row).Update("encrypted_token", row.EncryptedToken).Error
	})
	return current, err
}

// requestRefresh keeps the old refresh token when the response has none.
func (s *Service) requestRefresh(ctx context.Context, kind api.IntegrationProvider, token *oauth2.Token) (*oauth2.Token, error) {
	if token.RefreshToken == "" {
		return nil, fmt.Errorf("%w: access token was refused, and there is no refresh token", provider.ErrGrantRevoked)
	}
	settings := s.connectors[kind].Provider.OAuth()
	refreshed, err := settings.Config.TokenSource(s.withTransport(ctx), &oauth2.Token{RefreshToken: token.RefreshToken}).Token()
	return refreshed, classifyTokenError(err, settings)
}

func classifyTokenError(err error, settings provider.OAuth) error {
	response, isResponse := errors.AsType[*oauth2.RetrieveError](err)
	switch {
	case !isResponse:
		return err
	case slices.Contains(settings.InvalidGrantCodes, response.ErrorCode):
		return fmt.Errorf("%w: %s", provider.ErrGrantRevoked, response.ErrorCode)
	case response.Response.StatusCode == http.StatusTooManyRequests:
		return provider.NewRateLimitError(response.Response.Header)
	default:
		return fmt.Errorf("token endpoint answered status %d, error %q", response.Response.StatusCode, response.ErrorCode)
	}
}

// deleteUnusedGrants deletes expired authorizations, and revokes the accounts whose last
// integration is gone. A failed revocation is only logged, since the token is destroyed either way.
func (s *Service) deleteUnusedGrants(ctx context.Context) error {
	db := s.platform.DB.WithContext(ctx)
	if err := database.DeleteInBatches(db, "integration_authorizations", "expires_at < ?", s.platform.Clock.Now()); err != nil {
		return err
	}
	var unused []account
	err := db.Raw(`
		DELETE FROM integration_accounts
		WHERE NOT EXISTS (SELECT FROM integrations WHERE account_id = integration_accounts.id)
		RETURNING *`).Scan(&unused).Error
	for _, row := range unused {
		if err := s.revokeGrant(ctx, row); err != nil && !errors.Is(err, provider.ErrGrantRevoked) {
			s.platform.Logger.Warn("revoke provider grant", "kind", row.Kind, "account", row.ID, "error", err)
		}
	}
	return err
}

func (s *Service) revokeGrant(ctx context.Context, row account) error {
	ctx, cancel := context.WithTimeout(ctx, interactiveTimeout)
	defer cancel()
	connector, err := s.getConnector(row.Kind)
	if err != nil {
		return err
	}
	token, err := s.decryptToken(row)
	if err == nil && s.isExpiring(token) {
		token, err = s.requestRefresh(ctx, row.Kind, token)
	}
	if err != nil {
		return err
	}
	return connector.Provider.RevokeGrant(ctx, s.newTokenClient(token), token)
}
