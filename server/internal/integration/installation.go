package integration

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"golang.org/x/oauth2"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/integration/provider"
	"tercet/server/internal/subscription"
)

// Disconnect removes an integration. Items, and the provider's data, stay as they are.
func (s *Service) Disconnect(ctx context.Context, actor access.Actor, integrationID uuid.UUID) error {
	integration, err := s.loadVisible(ctx, actor, integrationID)
	if err != nil {
		return err
	}
	return s.platform.Locker.Write(ctx, integration.ProjectID, actor.ID, func(write *access.Write) error {
		if !write.Member.CanSeeIntegration(integration.InstalledBy) {
			return apperror.NotFound("integration")
		}
		return deleteIntegration(write, integration.ID)
	})
}

func (s *Service) getConnector(kind api.IntegrationProvider) (Connector, error) {
	connector, isRegistered := s.connectors[kind]
	if !isRegistered {
		return Connector{}, apperror.Conflict("provider_not_configured", "this server has no credentials for "+string(kind))
	}
	return connector, nil
}

// requireInstallation checks the permission, and the entitlement unless the member is reconnecting.
func (s *Service) requireInstallation(db *gorm.DB, member access.Member, kind api.IntegrationProvider) error {
	if err := member.RequireIntegrationInstall(kind); err != nil {
		return err
	}
	var installedCount int64
	if err := selectInstalledBy(db, member).Where("kind = ?", kind).Count(&installedCount).Error; err != nil || installedCount > 0 {
		return err
	}
	hasEntitlement, err := s.hasEntitlement(db, member)
	if err != nil || hasEntitlement {
		return err
	}
	return apperror.New(http.StatusForbidden, "pro_required", "the installer or the project owner must have the pro entitlement")
}

func (s *Service) hasEntitlement(db *gorm.DB, member access.Member) (bool, error) {
	return subscription.HasPro(db, s.platform.Clock.Now(), member.UserID, member.OwnerID)
}

// install creates the member's integration, or resumes it when the same account reconnects.
func (s *Service) install(write *access.Write, kind api.IntegrationProvider, identity provider.Account, token *oauth2.Token) error {
	if err := s.requireInstallation(write.Tx.DB, write.Member, kind); err != nil {
		return err
	}
	accountID, err := s.storeAccount(write.Tx, kind, identity, token)
	if err != nil {
		return fmt.Errorf("store account: %w", err)
	}
	// Another account cannot be assumed to reach the same target.
	if err := deleteIntegrations(write, selectInstalledBy(write.Tx.DB, write.Member).Where("kind = ? AND account_id <> ?", kind, accountID)); err != nil {
		return err
	}

	err = write.Tx.Exec(`
		INSERT INTO integrations (id, project_id, kind, installed_by, account_id, state, configured_at, next_sync_at)
		VALUES (gen_random_uuid(), ?, ?, ?, ?, 'needs_target', ?, ?)
		ON CONFLICT (project_id, kind, installed_by) DO NOTHING`,
		write.ProjectID, kind, write.Member.UserID, accountID, write.Now, write.Now).Error
	if err != nil {
		return fmt.Errorf("create integration: %w", err)
	}
	// The new token also repairs the member's integrations of this account in other projects.
	err = write.Tx.Exec(`
		UPDATE integrations
		SET state = CASE target_id WHEN '' THEN 'needs_target' ELSE 'connected' END,
			error_reason = NULL, failure_count = 0, next_sync_at = ?
		WHERE account_id = ? AND installed_by = ? AND state = 'error'`,
		write.Now, accountID, write.Member.UserID).Error
	if err != nil {
		return fmt.Errorf("resume integrations: %w", err)
	}
	return write.MarkChanged(api.ProjectResourceIntegrations)
}

func selectInstalledBy(db *gorm.DB, member access.Member) *gorm.DB {
	return db.Model(&Integration{}).Where("project_id = ? AND installed_by = ?", member.ProjectID, member.UserID)
}

func deleteIntegrations(write *access.Write, selection *gorm.DB) error {
	var integrationIDs []uuid.UUID
	if err := selection.Pluck("id", &integrationIDs).Error; err != nil {
		return fmt.Errorf("select integrations: %w", err)
	}
	for _, integrationID := range integrationIDs {
		if err := deleteIntegration(write, integrationID); err != nil {
			return err
		}
	}
	return nil
}

// deleteIntegration leaves the account to deleteUnusedGrants, which may call the provider.
func deleteIntegration(write *access.Write, integrationID uuid.UUID) error {
	if err := write.Tx.Exec("DELETE FROM integrations WHERE id = ?", integrationID).Error; err != nil {
		return fmt.Errorf("delete integration %s: %w", integrationID, err)
	}
	if err := removeAllExternalRefs(write, integrationID); err != nil {
		return err
	}
	return write.MarkChanged(api.ProjectResourceIntegrations)
}
