package access

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
)

// AllProviders lists every integration provider, in the order that responses use.
var AllProviders = api.AllowedProviders{
	api.IntegrationProviderGoogleCalendar,
	api.IntegrationProviderOutlookCalendar,
	api.IntegrationProviderSlack,
	api.IntegrationProviderDropbox,
}

// Permissions returns the member's effective permissions. The owner has all of them.
func (m Member) Permissions() api.ProjectPermissions {
	providers := slices.DeleteFunc(slices.Clone(AllProviders), func(provider api.IntegrationProvider) bool {
		return !m.IsOwner() && !slices.Contains(m.AllowedProviders, string(provider))
	})
	return api.ProjectPermissions{
		CanManageProjectFilters: m.IsOwner() || m.CanManageProjectFilters,
		CanInstallIntegrations:  m.IsOwner() || m.CanInstallIntegrations,
		AllowedProviders:        providers,
	}
}

// RequireOwner guards the project's settings, deletion, invitations and memberships.
func (m Member) RequireOwner() error {
	return requirePermission(m.IsOwner(), "only the project owner may do this")
}

// RequireMemberRemoval guards removing userID from the project, which a member may do to themselves.
func (m Member) RequireMemberRemoval(userID uuid.UUID) error {
	return requirePermission(m.IsOwner() || m.UserID == userID, "only the project owner may remove another member")
}

// RequireItemDeletion guards deleting and restoring an item.
func (m Member) RequireItemDeletion(creatorID uuid.UUID) error {
	return requirePermission(m.IsOwner() || m.UserID == creatorID, "only its creator or the project owner may delete or restore an item")
}

// DeletableItems is the condition for the items that pass RequireItemDeletion.
func (m Member) DeletableItems() clause.Expr {
	if m.IsOwner() {
		return m.VisibleItems()
	}
	return gorm.Expr("(items.project_id = ? AND items.created_by = ?)", m.ProjectID, m.UserID)
}

// RequireAttachmentDeletion guards deleting an attachment.
func (m Member) RequireAttachmentDeletion(uploaderID, itemCreatorID uuid.UUID) error {
	return requirePermission(m.IsOwner() || m.UserID == uploaderID || m.UserID == itemCreatorID,
		"only its uploader, the item's creator or the project owner may delete an attachment")
}

// RequireCommentEdit guards editing a comment.
func (m Member) RequireCommentEdit(authorID uuid.UUID) error {
	return requirePermission(m.UserID == authorID, "only its author may edit a comment")
}

// RequireCommentDeletion guards deleting a comment.
func (m Member) RequireCommentDeletion(authorID uuid.UUID) error {
	return requirePermission(m.IsOwner() || m.UserID == authorID, "only its author or the project owner may delete a comment")
}

// RequireProjectFilterManagement guards creating, editing and deleting project-scope filters.
func (m Member) RequireProjectFilterManagement() error {
	return requirePermission(m.Permissions().CanManageProjectFilters, "canManageProjectFilters is required")
}

// RequireIntegrationInstall guards installing an integration with provider.
func (m Member) RequireIntegrationInstall(provider api.IntegrationProvider) error {
	permissions := m.Permissions()
	return requirePermission(permissions.CanInstallIntegrations && slices.Contains(permissions.AllowedProviders, provider),
		"canInstallIntegrations is required for provider "+string(provider))
}

// CanSeeIntegration reports whether the member may see, sync and disconnect an integration.
func (m Member) CanSeeIntegration(installerID uuid.UUID) bool {
	return m.IsOwner() || m.UserID == installerID
}

// RequireIntegrationConfiguration guards browsing the provider account and choosing the target.
func (a Actor) RequireIntegrationConfiguration(installerID uuid.UUID) error {
	return requirePermission(a.ID == installerID, "only its installer may configure an integration")
}

func requirePermission(isAllowed bool, detail string) error {
	if isAllowed {
		return nil
	}
	return apperror.PermissionDenied(detail)
}
