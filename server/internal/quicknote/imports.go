package quicknote

import (
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
)

const maxImportedTitleLength = 200

// Draft is a sanitized note that awaits import.
type Draft struct {
	note quickNote
}

// NewDraft validates and sanitizes a note, which is too slow to do under the project lock.
func NewDraft(title, contentHTML string) (Draft, error) {
	if utf8.RuneCountInString(title) > maxImportedTitleLength {
		return Draft{}, apperror.InvalidField("title", "too_long", fmt.Sprintf("title exceeds %d characters", maxImportedTitleLength))
	}
	sanitized, err := sanitizeHTML(contentHTML)
	var draft Draft
	draft.note.setContent(api.QuickNoteContent{Title: title, ContentHTML: sanitized})
	return draft, err
}

// Import stores draft as a note that only the member of write sees, since a file does not say who
// could see the original.
func Import(write *access.Write, draft Draft, tagIDs []uuid.UUID) error {
	note := draft.note
	note.ID, note.ProjectID, note.OwnerID = uuid.New(), write.ProjectID, write.Member.UserID
	note.ViewScope, note.EditScope = api.QuickNoteViewScopeContributors, api.QuickNoteEditScopeOwner
	note.ShareToken, note.Version = generateShareToken(), 1
	note.UpdatedAt, note.ArchivedAt, note.UpdatedBy = write.Now, write.Now, &note.OwnerID
	if err := write.Tx.Create(&note).Error; err != nil {
		return fmt.Errorf("import quick note: %w", err)
	}
	if _, err := addTags(write, note.ID, tagIDs); err != nil {
		return err
	}
	return write.MarkChanged(api.ProjectResourceQuickNotes)
}
