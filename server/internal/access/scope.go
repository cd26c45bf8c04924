package access

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/database"
)

// Scope is what Member is to one project, for several. Loading it first keeps a query across
// projects from looking up a membership for every row that it reads.
type Scope struct {
	UserID     uuid.UUID
	ProjectIDs database.UUIDArray
	// ProjectIDs is split by whether the user sees all of a project's items.
	UnrestrictedIDs, RestrictedIDs database.UUIDArray
}

// LoadScope returns the scope of all the projects that userID can open.
func LoadScope(db *gorm.DB, userID uuid.UUID) (Scope, error) {
	query := database.CachePlans(db).Raw(`
		SELECT memberships.project_id, memberships.user_id, projects.owner_id, projects.visibility
		FROM memberships JOIN projects ON projects.id = memberships.project_id
		WHERE memberships.user_id = ? AND memberships.status = 'active' AND projects.deleted_at IS NULL`, userID)
	members, err := database.ScanRows(query, 0, func(member *Member) []any {
		return []any{&member.ProjectID, &member.UserID, &member.OwnerID, &member.Visibility}
	})
	if err != nil {
		return Scope{}, fmt.Errorf("load projects of user %s: %w", userID, err)
	}
	return NewScope(userID, members...), nil
}

// NewScope returns the scope of some memberships of userID.
func NewScope(userID uuid.UUID, members ...Member) Scope {
	scope := Scope{UserID: userID}
	for _, member := range members {
		scope.ProjectIDs = append(scope.ProjectIDs, member.ProjectID)
		if member.CanSeeAllItems() {
			scope.UnrestrictedIDs = append(scope.UnrestrictedIDs, member.ProjectID)
		} else {
			scope.RestrictedIDs = append(scope.RestrictedIDs, member.ProjectID)
		}
	}
	return scope
}

// VisibleItem is Member.VisibleItem for the scope. The CASE keeps the planner from treating it as
// an index condition, so the query must select its projects itself.
func (s Scope) VisibleItem() clause.Expr {
	return gorm.Expr("CASE WHEN items.project_id = ANY(?) THEN ? ELSE items.project_id = ANY(?) END",
		s.RestrictedIDs, buildParticipantCondition(s.UserID), s.ProjectIDs)
}

// VisibleItems is VisibleItem for a query that has no other way into the items table.
func (s Scope) VisibleItems() clause.Expr {
	return gorm.Expr("(items.project_id = ANY(?) AND ?)", s.ProjectIDs, s.VisibleItem())
}

// RestrictedItems selects the visible items of RestrictedIDs. It starts from the user's own items,
// so its cost does not depend on the size of those projects.
func (s Scope) RestrictedItems() clause.Expr {
	return buildCreatedOrAssignedCondition(s.UserID, s.RestrictedIDs)
}

// PartitionVisibleItems is VisibleItems as up to two disjoint conditions, for a query that reads
// all of them. PostgreSQL would plan their disjunction as a scan of every project.
func (s Scope) PartitionVisibleItems() []clause.Expr {
	var conditions []clause.Expr
	if len(s.UnrestrictedIDs) > 0 {
		conditions = append(conditions, gorm.Expr("items.project_id = ANY(?)", s.UnrestrictedIDs))
	}
	if len(s.RestrictedIDs) > 0 {
		conditions = append(conditions, s.RestrictedItems())
	}
	return conditions
}
