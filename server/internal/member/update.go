package member

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/lifecycle"
)

// Update changes a contributor's permissions, or makes them the owner.
func (s *Service) Update(ctx context.Context, actor access.Actor, projectID, userID uuid.UUID, request api.UpdateMemberRequest) (api.Member, error) {
	err := s.platform.Locker.Write(ctx, projectID, actor.ID, func(write *access.Write) error {
		if err := write.Member.RequireOwner(); err != nil {
			return err
		}
		if userID == actor.ID {
			return errOwnerMustTransfer
		}
		if _, err := access.LoadMember(write.Tx.DB, projectID, userID); err != nil {
			return err
		}
		if request.Role != nil && *request.Role == api.ProjectRoleOwner {
			return s.transferProject(write, userID)
		}
		return s.changePermissions(write, userID, collectPermissions(request))
	})
	if err != nil {
		return api.Member{}, err
	}

	// An idempotent replay skips the write, and with it the membership check.
	db := s.platform.DB.WithContext(ctx)
	if _, err := access.LoadMember(db, projectID, actor.ID); err != nil {
		return api.Member{}, err
	}
	var updated memberView
	err = selectViews(db, projectID).Take(&updated, "memberships.user_id = ?", userID).Error
	return updated.toAPI(), err
}

func collectPermissions(request api.UpdateMemberRequest) map[string]any {
	columns := map[string]any{}
	if request.CanManageProjectFilters != nil {
		columns["can_manage_project_filters"] = *request.CanManageProjectFilters
	}
	if request.CanInstallIntegrations != nil {
		columns["can_install_integrations"] = *request.CanInstallIntegrations
	}
	if request.AllowedProviders != nil {
		providers := database.TextArray{}
		for _, provider := range *request.AllowedProviders {
			providers = append(providers, string(provider))
		}
		columns["allowed_providers"] = providers
	}
	return columns
}

func (s *Service) changePermissions(write *access.Write, userID uuid.UUID, columns map[string]any) error {
	if len(columns) == 0 {
		return nil
	}
	if err := updateMembership(write, userID, columns); err != nil {
		return err
	}
	changed, err := access.LoadMember(write.Tx.DB, write.ProjectID, userID)
	if err != nil {
		return err
	}
	return lifecycle.Run(s.platform.Hooks.PermissionsChanged, write, changed)
}

// transferProject leaves the previous owner with every contributor permission, so that their
// integrations keep running. What both users see of a private project changes, so their feeds reset.
func (s *Service) transferProject(write *access.Write, newOwnerID uuid.UUID) error {
	if err := write.Tx.Exec("UPDATE projects SET owner_id = ? WHERE id = ?", newOwnerID, write.ProjectID).Error; err != nil {
		return fmt.Errorf("transfer project %s: %w", write.ProjectID, err)
	}
	write.Member.OwnerID = newOwnerID
	for _, userID := range []uuid.UUID{write.Member.UserID, newOwnerID} {
		err := s.changePermissions(write, userID, map[string]any{
			"can_manage_project_filters": true,
			"can_install_integrations":   true,
			"allowed_providers":          gorm.Expr("DEFAULT"),
			"reset_version":              write.Version,
		})
		if err != nil {
			return err
		}
		write.Tx.AfterCommit(func() { s.platform.Live.PublishResourceChange(userID, api.UserResourceProjects) })
	}
	return s.platform.Hooks.RunItemAccessChanged(write)
}
