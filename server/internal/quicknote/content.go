package quicknote

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/optional"
	"tercet/server/internal/searchtext"
)

// contentEdit is a request's change of title or content. A nil field is unchanged.
type contentEdit struct {
	baseVersion int
	title       *string
	contentHTML *string
}

// newContentEdit sanitizes the content, which is too slow to do under the project lock.
func newContentEdit(baseVersion int, title, contentHTML *string) (contentEdit, error) {
	edit := contentEdit{baseVersion: baseVersion, title: title}
	if contentHTML == nil {
		return edit, nil
	}
	sanitized, err := sanitizeHTML(*contentHTML)
	edit.contentHTML = &sanitized
	return edit, err
}

func (e contentEdit) isEmpty() bool {
	return e.title == nil && e.contentHTML == nil
}

// apply saves the edit as the note's next version. authorID is nil for a link visitor.
func (e contentEdit) apply(write *access.Write, note quickNote, authorID *uuid.UUID) error {
	if e.baseVersion != note.Version {
		return apperror.Conflict("version_conflict",
			fmt.Sprintf("version %d is stale; the current version is %d", e.baseVersion, note.Version))
	}
	content := api.QuickNoteContent{
		Title:       optional.GetOrDefault(e.title, note.Title),
		ContentHTML: optional.GetOrDefault(e.contentHTML, note.ContentHTML),
	}
	if content.Title == note.Title && content.ContentHTML == note.ContentHTML {
		return nil
	}
	if shouldArchive(note, content, authorID, write.Now) {
		if err := archiveVersion(write, note.ID); err != nil {
			return err
		}
	}
	return storeContent(write, note, content, authorID)
}

// setContent sets the title, the content and the fields that derive from them.
func (n *quickNote) setContent(content api.QuickNoteContent) {
	text := extractText(content.ContentHTML)
	n.Title = content.Title
	n.ContentHTML = content.ContentHTML
	n.Excerpt = searchtext.Query{}.BuildExcerpt(text)
	n.TextLength = utf8.RuneCountInString(text) - strings.Count(text, "\n")
	n.SearchText = searchtext.Normalize(content.Title, text)
}

func storeContent(write *access.Write, note quickNote, content api.QuickNoteContent, authorID *uuid.UUID) error {
	note.setContent(content)
	return updateColumns(write, note.ID, map[string]any{
		"title":        note.Title,
		"content_html": note.ContentHTML,
		"excerpt":      note.Excerpt,
		"text_length":  note.TextLength,
		"search_text":  note.SearchText,
		"version":      note.Version + 1,
		"updated_at":   write.Now,
		"updated_by":   authorID,
	})
}
