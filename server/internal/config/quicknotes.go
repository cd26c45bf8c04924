package config

// QuickNotes holds the optional settings of quick notes.
type QuickNotes struct{}
