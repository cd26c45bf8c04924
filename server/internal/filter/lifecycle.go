package filter

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/lifecycle"
)

const personalCondition = "scope = 'personal' AND owner_id = ?"

// DeleteForMember deletes a former member's personal filters for the project, and their choice of
// one of its project filters as default.
func DeleteForMember(write *access.Write, removal lifecycle.MemberRemoval) error {
	return errors.Join(
		write.Tx.Exec(`
			DELETE FROM default_filters USING filters
			WHERE user_id = ? AND filters.id = filter_id AND filters.project_id = ?`, removal.UserID, write.ProjectID).Error,
		write.Tx.Exec("DELETE FROM filters WHERE project_id = ? AND "+personalCondition, write.ProjectID, removal.UserID).Error,
	)
}

// PreviewRemoval counts the personal filters that removing member would delete.
func PreviewRemoval(db *gorm.DB, _, member access.Member, preview *api.RemovalPreview) error {
	return db.Raw("SELECT count(*) FROM filters WHERE project_id = ? AND "+personalCondition, member.ProjectID, member.UserID).
		Scan(&preview.PersonalFilterCount).Error
}

// DeleteForAccount deletes a user's personal filters across projects.
func DeleteForAccount(tx *database.Tx, userID uuid.UUID) error {
	return tx.Exec("DELETE FROM filters WHERE "+personalCondition, userID).Error
}
