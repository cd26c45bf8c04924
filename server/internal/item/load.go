package item

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/access"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
	"tercet/server/internal/sqlexpr"
)

var notDeleted = gorm.Expr("items.deleted_at IS NULL")

// BuildVisibleCondition selects the items that userID sees in any project, deleted ones aside.
func BuildVisibleCondition(userID uuid.UUID) clause.Expr {
	return sqlexpr.And(notDeleted, access.BuildVisibleItemsCondition(userID))
}

// LoadVisible returns the item if userID sees it and it is not deleted.
func LoadVisible(db *gorm.DB, userID, itemID uuid.UUID) (*Item, error) {
	return loadItem(db, itemID, BuildVisibleCondition(userID))
}

// RequireVisible is LoadVisible for a caller that needs none of the item's fields.
func RequireVisible(db *gorm.DB, userID, itemID uuid.UUID) error {
	var isVisible bool
	err := database.CachePlans(db).Raw("SELECT EXISTS (SELECT FROM items WHERE items.id = ? AND ?)",
		itemID, BuildVisibleCondition(userID)).Scan(&isVisible).Error
	if err != nil {
		return fmt.Errorf("check visibility of item %s: %w", itemID, err)
	}
	if !isVisible {
		return apperror.NotFound("item")
	}
	return nil
}

// LoadForWrite returns the item if the member of write sees it and it is not deleted.
func LoadForWrite(write *access.Write, itemID uuid.UUID) (*Item, error) {
	return loadItem(write.Tx.DB, itemID, sqlexpr.And(notDeleted, write.Member.VisibleItem()))
}

// LoadIncludingDeleted is LoadForWrite for an item that may be deleted.
func LoadIncludingDeleted(write *access.Write, itemID uuid.UUID) (*Item, error) {
	return loadItem(write.Tx.DB, itemID, write.Member.VisibleItem())
}

// loadItem returns an error that wraps gorm.ErrRecordNotFound if the item does not satisfy condition.
func loadItem(db *gorm.DB, itemID uuid.UUID, condition clause.Expr) (*Item, error) {
	query := database.CachePlans(db).Raw("SELECT "+Columns+" FROM items WHERE items.id = ? AND (?)", itemID, condition)
	loaded, err := database.ScanRows(query, 1, (*Item).ListFields)
	if err == nil && len(loaded) == 0 {
		err = gorm.ErrRecordNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("load item %s: %w", itemID, err)
	}
	return &loaded[0], nil
}
