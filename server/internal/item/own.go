package item

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/database"
)

// BuildOwnCondition selects the items assigned to userID, and the unassigned ones that they created.
func BuildOwnCondition(userID uuid.UUID) clause.Expr {
	return gorm.Expr("(items.responsible_id = ANY(?) AND (items.responsible_id = ? OR ? = ANY(items.assignee_ids)))",
		listResponsibleIDs(userID), userID, userID)
}

// listResponsibleIDs returns the values of items.responsible_id that an own item of userID can have.
func listResponsibleIDs(userID uuid.UUID) database.UUIDArray {
	return database.UUIDArray{userID, uuid.Nil}
}
