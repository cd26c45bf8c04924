package integration

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
)

type describedIntegration struct {
	Integration
	AccountName   string
	InstallerName string
}

// GetOverview returns what the actor can install, and the integrations that they can see.
func (s *Service) GetOverview(ctx context.Context, actor access.Actor, projectID uuid.UUID) (api.IntegrationOverview, error) {
	db := s.platform.DB.WithContext(ctx)
	member, err := access.LoadMember(db, projectID, actor.ID)
	if err != nil {
		return api.IntegrationOverview{}, err
	}
	var rows []describedIntegration
	if err := selectDescribed(db).Where("project_id = ?", projectID).Order("users.display_name, integrations.id").Find(&rows).Error; err != nil {
		return api.IntegrationOverview{}, fmt.Errorf("list integrations: %w", err)
	}

	overview := api.IntegrationOverview{Integrations: []api.Integration{}}
	for _, row := range rows {
		if member.CanSeeIntegration(row.InstalledBy) {
			overview.Integrations = append(overview.Integrations, row.toResponse(s.platform.Clock.Now()))
		}
	}
	for _, kind := range access.AllProviders {
		_, isAvailable := s.connectors[kind]
		overview.Providers = append(overview.Providers, api.IntegrationProviderStatus{
			Kind: kind, IsAvailable: isAvailable, IsPermitted: member.RequireIntegrationInstall(kind) == nil,
		})
	}
	overview.HasEntitlement, err = s.hasEntitlement(db, member)
	return overview, err
}

// loadVisible returns a 404 error unless the actor can see the integration.
func (s *Service) loadVisible(ctx context.Context, actor access.Actor, integrationID uuid.UUID) (Integration, error) {
	db := s.platform.DB.WithContext(ctx)
	var integration Integration
	if err := db.Take(&integration, "id = ?", integrationID).Error; err != nil {
		return Integration{}, err
	}
	member, err := access.LoadMember(db, integration.ProjectID, actor.ID)
	if err != nil {
		return Integration{}, err
	}
	if !member.CanSeeIntegration(integration.InstalledBy) {
		return Integration{}, apperror.NotFound("integration")
	}
	return integration, nil
}

func (s *Service) loadResponse(ctx context.Context, condition string, arguments ...any) (api.Integration, error) {
	var row describedIntegration
	err := selectDescribed(s.platform.DB.WithContext(ctx)).Where(condition, arguments...).Take(&row).Error
	return row.toResponse(s.platform.Clock.Now()), err
}

func selectDescribed(db *gorm.DB) *gorm.DB {
	return db.Table("integrations").
		Select("integrations.*, integration_accounts.name AS account_name, users.display_name AS installer_name").
		Joins("JOIN integration_accounts ON integration_accounts.id = account_id").
		Joins("JOIN users ON users.id = installed_by")
}

func (row describedIntegration) toResponse(now time.Time) api.Integration {
	response := api.Integration{
		ID:          row.ID,
		ProjectID:   row.ProjectID,
		Kind:        row.Kind,
		InstalledBy: api.UserSummary{ID: row.InstalledBy, DisplayName: row.InstallerName},
		AccountName: row.AccountName,
		State:       row.State,
		ErrorReason: row.ErrorReason,
		ItemType:    row.ItemType,
		LastSyncAt:  row.LastSyncAt,
		IsSyncing:   row.State == api.IntegrationStateConnected && (row.LeaseExpiresAt != nil || !row.NextSyncAt.After(now)),
	}
	if row.TargetID != "" {
		response.Target = &api.IntegrationTarget{ID: row.TargetID, Name: row.TargetName}
	}
	return response
}
