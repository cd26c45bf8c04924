package quicknote

import (
	"fmt"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/database"
	"tercet/server/internal/item"
)

// skippedIDs lists requested IDs that became stale while a write was queued on a device.
type skippedIDs struct {
	editorIDs []uuid.UUID
	tagIDs    []uuid.UUID
}

// replaceEditors sets the note's listed contributors, and returns those who are no longer members.
func replaceEditors(write *access.Write, note quickNote, editorIDs []uuid.UUID) ([]uuid.UUID, error) {
	removedIDs, err := item.FindRemovedMemberIDs(write, "editorIds", editorIDs)
	if err != nil {
		return nil, err
	}
	if err := write.Tx.Exec("DELETE FROM quick_note_editors WHERE note_id = ?", note.ID).Error; err != nil {
		return nil, fmt.Errorf("delete contributors of quick note %s: %w", note.ID, err)
	}
	listedIDs := item.SubtractIDs(item.SubtractIDs(editorIDs, removedIDs...), note.OwnerID)
	return removedIDs, write.Tx.Exec(
		"INSERT INTO quick_note_editors (note_id, user_id) SELECT DISTINCT ?::uuid, unnest(?::uuid[])",
		note.ID, database.UUIDArray(listedIDs)).Error
}

// addTags returns the tagIDs that no longer exist.
func addTags(write *access.Write, noteID uuid.UUID, tagIDs []uuid.UUID) ([]uuid.UUID, error) {
	if len(tagIDs) == 0 {
		return nil, nil
	}
	deletedIDs, err := item.FindDeletedTagIDs(write, tagIDs)
	if err != nil {
		return nil, err
	}
	return deletedIDs, write.Tx.Exec(
		"INSERT INTO quick_note_tags (note_id, tag_id) SELECT ?::uuid, unnest(?::uuid[]) ON CONFLICT DO NOTHING",
		noteID, database.UUIDArray(item.SubtractIDs(tagIDs, deletedIDs...))).Error
}

func removeTags(write *access.Write, noteID uuid.UUID, tagIDs []uuid.UUID) error {
	if len(tagIDs) == 0 {
		return nil
	}
	return write.Tx.Exec("DELETE FROM quick_note_tags WHERE note_id = ? AND tag_id = ANY(?)",
		noteID, database.UUIDArray(tagIDs)).Error
}
