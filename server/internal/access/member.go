package access

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
)

// Member is a user's active membership, with the facts of its project that permissions depend on.
type Member struct {
	ProjectID               uuid.UUID
	UserID                  uuid.UUID
	OwnerID                 uuid.UUID
	Visibility              api.ProjectVisibility
	ProjectVersion          int64
	CanManageProjectFilters bool
	CanInstallIntegrations  bool
	AllowedProviders        database.TextArray
	// ResetVersion is the oldest change-feed position that this member can continue from.
	ResetVersion int64
}

// MemberColumns selects the fields of Member from a join of memberships and projects.
const MemberColumns = `memberships.project_id, memberships.user_id, projects.owner_id, projects.visibility,
	projects.version AS project_version, memberships.can_manage_project_filters,
	memberships.can_install_integrations, memberships.allowed_providers,
	greatest(projects.reset_version, memberships.reset_version) AS reset_version`

// listFields returns the scan destinations of MemberColumns, in the same order.
func (m *Member) listFields() []any {
	return []any{
		&m.ProjectID, &m.UserID, &m.OwnerID, &m.Visibility,
		&m.ProjectVersion, &m.CanManageProjectFilters,
		&m.CanInstallIntegrations, &m.AllowedProviders,
		&m.ResetVersion,
	}
}

const selectMember = `SELECT ` + MemberColumns + `
	FROM memberships JOIN projects ON projects.id = memberships.project_id
	WHERE memberships.project_id = ? AND memberships.user_id = ? AND memberships.status = 'active'`

// LoadMember returns a 404 error unless the user is an active member and the project is not deleted.
func LoadMember(db *gorm.DB, projectID, userID uuid.UUID) (Member, error) {
	return scanMember(database.CachePlans(db).Raw(selectMember+" AND projects.deleted_at IS NULL", projectID, userID))
}

// LoadMemberIncludingDeleted is LoadMember for a project that may be deleted.
func LoadMemberIncludingDeleted(db *gorm.DB, projectID, userID uuid.UUID) (Member, error) {
	return scanMember(db.Raw(selectMember, projectID, userID))
}

func scanMember(query *gorm.DB) (Member, error) {
	members, err := database.ScanRows(query, 1, (*Member).listFields)
	if err != nil {
		return Member{}, fmt.Errorf("load membership: %w", err)
	}
	if len(members) == 0 {
		return Member{}, apperror.NotFound("project")
	}
	return members[0], nil
}

// IsOwner reports whether the member owns the project.
func (m Member) IsOwner() bool {
	return m.UserID == m.OwnerID
}

// Role returns the member's role.
func (m Member) Role() api.ProjectRole {
	if m.IsOwner() {
		return api.ProjectRoleOwner
	}
	return api.ProjectRoleContributor
}
