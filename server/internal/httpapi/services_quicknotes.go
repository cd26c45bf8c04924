package httpapi

import "tercet/server/internal/quicknote"

// QuickNoteServices holds the services of quick notes.
type QuickNoteServices struct {
	QuickNotes *quicknote.Service
}
