package httpapi

// QuickNoteServices holds the services of quick notes.
type QuickNoteServices struct{}
