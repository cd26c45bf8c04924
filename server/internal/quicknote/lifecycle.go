package quicknote

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/lifecycle"
)

// hasSuccessor selects the notes that pass to someone else when their owner leaves. The others
// stay with that user, hidden unless they rejoin.
const hasSuccessor = `(view_scope <> 'contributors' OR EXISTS (SELECT FROM quick_note_editors WHERE note_id = quick_notes.id))`

// RegisterHooks updates quick notes when a membership or an account ends.
func RegisterHooks(hooks *lifecycle.Hooks) {
	hooks.MemberRemoved = append(hooks.MemberRemoved, removeMember)
	hooks.RemovalPreview = append(hooks.RemovalPreview, previewRemoval)
	hooks.AccountDeleted = append(hooks.AccountDeleted, func(tx *database.Tx, userID uuid.UUID) error {
		return tx.Exec("DELETE FROM quick_notes WHERE owner_id = ?", userID).Error
	})
}

func removeMember(write *access.Write, removal lifecycle.MemberRemoval) error {
	// A note's owner also knows the token of a link that is not turned on yet.
	knownTokens := write.Tx.Where("view_scope <> 'link' AND owner_id = ?", removal.UserID)
	if removal.ResetNoteLinks {
		knownTokens = knownTokens.Or("view_scope = 'link'")
	}
	if err := resetShareTokens(write, knownTokens); err != nil {
		return err
	}
	if err := transferNotes(write, removal.UserID); err != nil {
		return err
	}
	// A new owner is no longer a listed contributor either.
	err := write.Tx.Exec(`
		DELETE FROM quick_note_editors USING quick_notes
		WHERE note_id = quick_notes.id AND project_id = ? AND user_id IN (?, owner_id)`,
		write.ProjectID, removal.UserID).Error
	if err != nil {
		return fmt.Errorf("unlist user %s from quick notes: %w", removal.UserID, err)
	}
	return write.MarkChanged(api.ProjectResourceQuickNotes)
}

func resetShareTokens(write *access.Write, condition *gorm.DB) error {
	var noteIDs []uuid.UUID
	err := write.Tx.Table("quick_notes").Where("project_id = ?", write.ProjectID).Where(condition).Pluck("id", &noteIDs).Error
	if err != nil {
		return fmt.Errorf("list quick notes to reset: %w", err)
	}
	for _, noteID := range noteIDs {
		if err := updateColumns(write, noteID, map[string]any{"share_token": generateShareToken()}); err != nil {
			return err
		}
	}
	return nil
}

// transferNotes passes a contributors note to its longest-standing listed member, and any other
// note to the project owner.
func transferNotes(write *access.Write, userID uuid.UUID) error {
	return write.Tx.Exec(`
		UPDATE quick_notes SET owner_id = CASE
			WHEN view_scope = 'contributors' THEN (
				SELECT user_id FROM quick_note_editors JOIN memberships USING (user_id)
				WHERE note_id = quick_notes.id AND memberships.project_id = quick_notes.project_id
				ORDER BY joined_at, user_id LIMIT 1)
			ELSE (SELECT projects.owner_id FROM projects WHERE projects.id = quick_notes.project_id) END
		WHERE project_id = ? AND owner_id = ? AND `+hasSuccessor,
		write.ProjectID, userID).Error
}

// previewRemoval counts only the notes that viewer can see, since a count reveals that a note exists.
func previewRemoval(db *gorm.DB, viewer, member access.Member, preview *api.RemovalPreview) error {
	return db.Raw(`
		SELECT count(*) FILTER (WHERE owner_id = ? AND `+hasSuccessor+`), count(*) FILTER (WHERE view_scope = 'link')
		FROM quick_notes WHERE project_id = ? AND ?`,
		member.UserID, member.ProjectID, access.BuildVisibleNotesCondition(viewer.UserID),
	).Row().Scan(&preview.OwnedNoteCount, &preview.NoteLinkCount)
}
