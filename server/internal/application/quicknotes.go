package application

import (
	"tercet/server/internal/quicknote"
	"tercet/server/internal/sharepage"
)

// QuickNoteDependencies is empty: quick notes use no external system.
type QuickNoteDependencies struct{}

func (a *Application) wireQuickNotes(_ QuickNoteDependencies) error {
	a.API.QuickNotes = quicknote.NewService(a.Platform)
	a.API.Search.QuickNotes = a.API.QuickNotes
	quicknote.RegisterHooks(a.Hooks)
	sharepage.RegisterRoutes(a.Router, a.API.QuickNotes, a.Logger)
	return nil
}
