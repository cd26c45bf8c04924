package quicknote

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/optional"
)

const (
	archiveInterval = 10 * time.Minute
	// largeDeletionBytes is about one short paragraph with its markup.
	largeDeletionBytes = 200
	recentVersionCount = 50
)

// shouldArchive reports whether the state that a save replaces belongs in the history. Autosave
// makes a version every second, so one author's continuous typing is archived only at intervals.
func shouldArchive(note quickNote, content api.QuickNoteContent, authorID *uuid.UUID, now time.Time) bool {
	if note.Title == "" && note.Excerpt == "" {
		return false
	}
	deletedBytes := countReplacedBytes(note.ContentHTML, content.ContentHTML)
	return optional.GetOrDefault(note.UpdatedBy, uuid.Nil) != optional.GetOrDefault(authorID, uuid.Nil) ||
		now.Sub(note.ArchivedAt) >= archiveInterval ||
		deletedBytes > min(largeDeletionBytes, len(note.ContentHTML)/2)
}

// countReplacedBytes returns the length of previous without the prefix and the suffix that next
// shares with it. A difference in length would miss text that is overwritten by as much other text.
func countReplacedBytes(previous, next string) int {
	for previous != "" && next != "" && previous[0] == next[0] {
		previous, next = previous[1:], next[1:]
	}
	for previous != "" && next != "" && previous[len(previous)-1] == next[len(next)-1] {
		previous, next = previous[:len(previous)-1], next[:len(next)-1]
	}
	return len(previous)
}

// archiveVersion copies the note's current state into its history, which keeps the most recent
// versions and the last one of each day. Members' and visitors' versions are counted apart, so
// that no number of saves through a link can evict a member's version.
func archiveVersion(write *access.Write, noteID uuid.UUID) error {
	err := write.Tx.Exec(`
		WITH archived AS (UPDATE quick_notes SET archived_at = ? WHERE id = ? RETURNING *)
		INSERT INTO quick_note_versions (note_id, version, title, content_html, excerpt, text_length, author_id, saved_at)
		SELECT id, version, title, content_html, excerpt, text_length, updated_by, updated_at FROM archived`,
		write.Now, noteID).Error
	if err != nil {
		return fmt.Errorf("archive quick note %s: %w", noteID, err)
	}
	return write.Tx.Exec(`
		DELETE FROM quick_note_versions WHERE note_id = ? AND version IN (
			SELECT version FROM (
				SELECT version,
					row_number() OVER (PARTITION BY author_id IS NULL ORDER BY version DESC) AS overall_rank,
					row_number() OVER (PARTITION BY author_id IS NULL, (saved_at AT TIME ZONE 'UTC')::date
						ORDER BY version DESC) AS daily_rank
				FROM quick_note_versions WHERE note_id = ?) AS ranked
			WHERE overall_rank > ? AND daily_rank > 1)`,
		noteID, noteID, recentVersionCount).Error
}
