package access

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/api"
)

// BuildVisibleNotesCondition is the condition on the table quick_notes for the notes that a user can view.
// The project's visibility plays no part, and the project owner has no special right.
func BuildVisibleNotesCondition(userID uuid.UUID) clause.Expr {
	return gorm.Expr(`(quick_notes.project_id = ANY(?)
		AND (quick_notes.view_scope <> 'contributors' OR quick_notes.owner_id = ? OR EXISTS (
			SELECT FROM quick_note_editors WHERE note_id = quick_notes.id AND user_id = ?)))`,
		SelectProjectIDs(userID), userID, userID)
}

// QuickNoteSharing holds the facts of a quick note that permissions depend on. Its methods take a
// user who can view the note.
type QuickNoteSharing struct {
	OwnerID   uuid.UUID
	ViewScope api.QuickNoteViewScope
	EditScope api.QuickNoteEditScope
	EditorIDs []uuid.UUID
}

// CanEdit reports whether the user can change the title, content and tags, and use the history.
func (s QuickNoteSharing) CanEdit(userID uuid.UUID) bool {
	return userID == s.OwnerID || s.CanVisitorEdit() ||
		s.EditScope == api.QuickNoteEditScopeListed && slices.Contains(s.EditorIDs, userID)
}

// CanVisitorEdit reports whether anyone with the link can edit.
func (s QuickNoteSharing) CanVisitorEdit() bool {
	return s.EditScope == api.QuickNoteEditScopeLink
}

// HasLink reports whether the share link is turned on.
func (s QuickNoteSharing) HasLink() bool {
	return s.ViewScope == api.QuickNoteViewScopeLink
}

// CanSeeShareToken reports whether responses to the user include the share token.
func (s QuickNoteSharing) CanSeeShareToken(userID uuid.UUID) bool {
	return userID == s.OwnerID || s.HasLink()
}

// RequireEdit returns a 403 error unless the user can edit.
func (s QuickNoteSharing) RequireEdit(userID uuid.UUID) error {
	return requirePermission(s.CanEdit(userID), "editScope "+string(s.EditScope)+" does not include this user")
}

// RequireNoteOwner returns a 403 error unless the user owns the note.
func (s QuickNoteSharing) RequireNoteOwner(userID uuid.UUID) error {
	return requirePermission(userID == s.OwnerID, "only the note's owner can change its permissions or delete it")
}

// RequireLinkControl returns a 403 error unless the member can reset or turn off the link.
func (s QuickNoteSharing) RequireLinkControl(member Member) error {
	if member.IsOwner() && s.HasLink() {
		return nil
	}
	return s.RequireNoteOwner(member.UserID)
}
