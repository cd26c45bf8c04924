package access

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/api"
	"tercet/server/internal/database"
)

// The item visibility rule: the owner and the members of a transparent project see every item, and
// other members see the items that they created or are assigned to. This file and scope.go state it
// in the form that each kind of query needs. Every form refers to the table name "items", and none
// tests items.deleted_at.

// CanSeeAllItems reports whether no item of the project is hidden from the member.
func (m Member) CanSeeAllItems() bool {
	return m.IsOwner() || m.Visibility == api.ProjectVisibilityTransparent
}

// VisibleItems is the condition for lists and counts. It starts from the member's own items, so its
// cost does not depend on the size of a private project.
func (m Member) VisibleItems() clause.Expr {
	if m.CanSeeAllItems() {
		return gorm.Expr("items.project_id = ?", m.ProjectID)
	}
	return gorm.Expr("(items.project_id = ? AND ?)", m.ProjectID, buildCreatedOrAssignedCondition(m.UserID, database.UUIDArray{m.ProjectID}))
}

// VisibleItem is the condition for rows that another condition has already selected, such as by ID.
func (m Member) VisibleItem() clause.Expr {
	if m.CanSeeAllItems() {
		return m.VisibleItems()
	}
	return gorm.Expr("(items.project_id = ? AND ?)", m.ProjectID, buildParticipantCondition(m.UserID))
}

func buildParticipantCondition(userID uuid.UUID) clause.Expr {
	return gorm.Expr("(items.created_by = ? OR ? = ANY(items.assignee_ids))", userID, userID)
}

// BuildVisibleItemsCondition is the condition for queries across projects. It also requires an active
// membership and a project that is not deleted.
func BuildVisibleItemsCondition(userID uuid.UUID) clause.Expr {
	return gorm.Expr(BuildItemVisibilitySQL("?"), userID)
}

// BuildItemVisibilitySQL is BuildVisibleItemsCondition for a user given by a constant SQL expression, such as a column.
func BuildItemVisibilitySQL(userIDExpression string) string {
	return `EXISTS (
		SELECT FROM memberships viewer JOIN projects viewer_project ON viewer_project.id = viewer.project_id
		WHERE viewer.project_id = items.project_id AND viewer.user_id = ` + userIDExpression + `
			AND viewer.status = 'active' AND viewer_project.deleted_at IS NULL
			AND (viewer_project.owner_id = viewer.user_id OR viewer_project.visibility = 'transparent'
				OR items.created_by = viewer.user_id OR viewer.user_id = ANY(items.assignee_ids)))`
}

// SelectProjectIDs is the uuid[] of the projects that userID can open.
func SelectProjectIDs(userID uuid.UUID) clause.Expr {
	return gorm.Expr(`ARRAY(
		SELECT memberships.project_id FROM memberships JOIN projects ON projects.id = memberships.project_id
		WHERE memberships.user_id = ? AND memberships.status = 'active' AND projects.deleted_at IS NULL)`, userID)
}

// BuildProjectItemsCondition is BuildVisibleItemsCondition for a query that has no other way into
// the items table. The redundant project condition lets it use the indexes that start with project_id.
func BuildProjectItemsCondition(userID uuid.UUID) clause.Expr {
	return gorm.Expr("(items.project_id = ANY(?) AND ?)", SelectProjectIDs(userID), BuildVisibleItemsCondition(userID))
}

// BuildHiddenItemsCondition matches the items of member's project that some active member cannot see.
func BuildHiddenItemsCondition(member Member) clause.Expr {
	if member.Visibility == api.ProjectVisibilityTransparent {
		return gorm.Expr("false")
	}
	return gorm.Expr(`(items.project_id = ? AND NOT (items.assignee_ids || items.created_by) @> ARRAY(
		SELECT user_id FROM memberships WHERE project_id = ? AND status = 'active' AND user_id <> ?))`,
		member.ProjectID, member.ProjectID, member.OwnerID)
}

func buildCreatedOrAssignedCondition(userID uuid.UUID, projectIDs database.UUIDArray) clause.Expr {
	return gorm.Expr(`items.id IN (
		SELECT created.id FROM items created WHERE created.created_by = ? AND created.project_id = ANY(?)
		UNION SELECT item_id FROM item_assignees WHERE user_id = ? AND project_id = ANY(?))`,
		userID, projectIDs, userID, projectIDs)
}
