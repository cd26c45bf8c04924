package item

import (
	"fmt"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
)

// Skipped lists requested IDs that became stale while a write was queued on a device.
type Skipped struct {
	AssigneeIDs []uuid.UUID
	TagIDs      []uuid.UUID
}

// findSkipped checks assigneeIDs and tagIDs against the project of write.
func findSkipped(write *access.Write, assigneeIDs, tagIDs []uuid.UUID) (skipped Skipped, err error) {
	if skipped.AssigneeIDs, err = FindRemovedMemberIDs(write, "assigneeIds", assigneeIDs); err != nil {
		return skipped, err
	}
	skipped.TagIDs, err = FindDeletedTagIDs(write, tagIDs)
	return skipped, err
}

// FindRemovedMemberIDs returns the userIDs that are no longer members of the project of write.
// A user who never was one is an error on field.
func FindRemovedMemberIDs(write *access.Write, field string, userIDs []uuid.UUID) ([]uuid.UUID, error) {
	if len(userIDs) == 0 {
		return nil, nil
	}
	var memberships []struct {
		UserID   uuid.UUID
		IsActive bool
	}
	err := write.Tx.Raw(`
		SELECT user_id, status = 'active' AS is_active FROM memberships
		WHERE project_id = ? AND user_id = ANY(?)`,
		write.ProjectID, database.UUIDArray(userIDs)).Scan(&memberships).Error
	if err != nil {
		return nil, fmt.Errorf("load memberships for %s: %w", field, err)
	}

	var knownIDs, removedIDs []uuid.UUID
	for _, membership := range memberships {
		knownIDs = append(knownIDs, membership.UserID)
		if !membership.IsActive {
			removedIDs = append(removedIDs, membership.UserID)
		}
	}
	if unknownIDs := SubtractIDs(userIDs, knownIDs...); len(unknownIDs) > 0 {
		return nil, apperror.InvalidField(field, "not_member",
			fmt.Sprintf("user %s was never a member of the project", unknownIDs[0]))
	}
	return removedIDs, nil
}

// FindDeletedTagIDs returns the tagIDs that no longer exist. A tag of another project than that of
// write is an error.
func FindDeletedTagIDs(write *access.Write, tagIDs []uuid.UUID) ([]uuid.UUID, error) {
	if len(tagIDs) == 0 {
		return nil, nil
	}
	var tags []struct{ ID, ProjectID uuid.UUID }
	err := write.Tx.Raw("SELECT id, project_id FROM tags WHERE id = ANY(?)", database.UUIDArray(tagIDs)).
		Scan(&tags).Error
	if err != nil {
		return nil, fmt.Errorf("load tags: %w", err)
	}

	existingIDs := make([]uuid.UUID, len(tags))
	for index, tag := range tags {
		if tag.ProjectID != write.ProjectID {
			return nil, apperror.InvalidField("tagIds", "foreign_id",
				fmt.Sprintf("tag %s belongs to another project", tag.ID))
		}
		existingIDs[index] = tag.ID
	}
	return SubtractIDs(tagIDs, existingIDs...), nil
}

// links collects rows for item_assignees or item_tags, as parallel arrays.
type links struct{ itemIDs, targetIDs database.UUIDArray }

func (l *links) addAll(itemID uuid.UUID, targetIDs []uuid.UUID) {
	for _, targetID := range targetIDs {
		l.itemIDs = append(l.itemIDs, itemID)
		l.targetIDs = append(l.targetIDs, targetID)
	}
}

func insertLinks(write *access.Write, assignees, tags links) error {
	if len(assignees.itemIDs) == 0 && len(tags.itemIDs) == 0 {
		return nil
	}
	err := write.Tx.Exec(`
		WITH inserted_tags AS (
			INSERT INTO item_tags (item_id, tag_id) SELECT * FROM unnest(?::uuid[], ?::uuid[]))
		INSERT INTO item_assignees (item_id, user_id, project_id)
		SELECT *, ?::uuid FROM unnest(?::uuid[], ?::uuid[])`,
		tags.itemIDs, tags.targetIDs, write.ProjectID, assignees.itemIDs, assignees.targetIDs).Error
	if err != nil {
		return fmt.Errorf("insert assignees and tags: %w", err)
	}
	return nil
}

// updateLinks makes item_assignees and item_tags match the arrays of after.
func updateLinks(write *access.Write, before, after *Item) error {
	var assignees, tags links
	assignees.addAll(after.ID, SubtractIDs(after.AssigneeIDs, before.AssigneeIDs...))
	tags.addAll(after.ID, SubtractIDs(after.TagIDs, before.TagIDs...))
	if err := insertLinks(write, assignees, tags); err != nil {
		return err
	}

	removedAssigneeIDs := SubtractIDs(before.AssigneeIDs, after.AssigneeIDs...)
	removedTagIDs := SubtractIDs(before.TagIDs, after.TagIDs...)
	if len(removedAssigneeIDs) == 0 && len(removedTagIDs) == 0 {
		return nil
	}
	err := write.Tx.Exec(`
		WITH deleted_tags AS (DELETE FROM item_tags WHERE item_id = ? AND tag_id = ANY(?))
		DELETE FROM item_assignees WHERE item_id = ? AND user_id = ANY(?)`,
		after.ID, database.UUIDArray(removedTagIDs), after.ID, database.UUIDArray(removedAssigneeIDs)).Error
	if err != nil {
		return fmt.Errorf("delete assignees and tags of item %s: %w", after.ID, err)
	}
	return write.RecordItemRemovals(after.ID, removedAssigneeIDs)
}
