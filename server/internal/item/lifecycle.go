package item

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/lifecycle"
)

// UnassignMember removes a former member from every item, deleted ones included. The CASE is
// updateNoteDone in SQL, since a member can have too many assignments to update one by one.
func UnassignMember(write *access.Write, removal lifecycle.MemberRemoval) error {
	err := write.Tx.Exec(`
		WITH removed AS (
			DELETE FROM item_assignees WHERE user_id = ? AND project_id = ? RETURNING item_id, user_id)
		UPDATE items SET
			version = ?,
			assignee_ids = array_remove(assignee_ids, removed.user_id),
			is_done = CASE WHEN type = 'note'
				THEN cardinality(assignee_ids) > 1 AND array_remove(assignee_ids, removed.user_id) <@ read_by_ids
				ELSE is_done END
		FROM removed WHERE items.id = removed.item_id`,
		removal.UserID, write.ProjectID, write.Version).Error
	if err != nil {
		return fmt.Errorf("unassign user %s: %w", removal.UserID, err)
	}
	return nil
}

// RemoveTag removes a tag that is about to be deleted from every item.
func RemoveTag(write *access.Write, tagID uuid.UUID) error {
	err := write.Tx.Exec(`
		UPDATE items SET version = ?, tag_ids = array_remove(tag_ids, item_tags.tag_id)
		FROM item_tags WHERE item_tags.tag_id = ? AND items.id = item_tags.item_id`,
		write.Version, tagID).Error
	if err != nil {
		return fmt.Errorf("remove tag %s from items: %w", tagID, err)
	}
	return nil
}

// PreviewRemoval counts the items that removing member would unassign.
func PreviewRemoval(db *gorm.DB, _, member access.Member, preview *api.RemovalPreview) (err error) {
	preview.AssignedItemCount, err = Count(db, member.VisibleItems(), buildAssigneeCondition(member.UserID))
	return err
}
