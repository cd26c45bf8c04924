package access

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// DeletableItems is the condition for the items that pass RequireItemDeletion.
func (m Member) DeletableItems() clause.Expr {
	if m.IsOwner() {
		return m.VisibleItems()
	}
	return gorm.Expr("(items.project_id = ? AND items.created_by = ?)", m.ProjectID, m.UserID)
}

// RequireAttachmentDeletion guards deleting an attachment.
func (m Member) RequireAttachmentDeletion(uploaderID, itemCreatorID uuid.UUID) error {
	return require(m.IsOwner() || m.UserID == uploaderID || m.UserID == itemCreatorID,
		"only its uploader, the item's creator or the project owner may delete an attachment")
}

// SelectProjectIDs is the uuid[] of the projects that userID can open.
func SelectProjectIDs(userID uuid.UUID) clause.Expr {
	return gorm.Expr(`ARRAY(
		SELECT memberships.project_id FROM memberships JOIN projects ON projects.id = memberships.project_id
		WHERE memberships.user_id = ? AND memberships.status = 'active' AND projects.deleted_at IS NULL)`, userID)
}

// BuildProjectItemsCondition is BuildVisibleItemsCondition for a query that has no other way into the items table. The
// redundant project condition lets it use the indexes that start with project_id.
func BuildProjectItemsCondition(userID uuid.UUID) clause.Expr {
	return gorm.Expr("(items.project_id = ANY(?) AND ?)", SelectProjectIDs(userID), BuildVisibleItemsCondition(userID))
}
