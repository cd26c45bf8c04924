package application

import (
	"tercet/server/internal/quicknote"
	"tercet/server/internal/sharepage"
)

func (a *Application) wireQuickNotes() {
	a.API.QuickNotes = quicknote.NewService(a.Platform)
	quicknote.RegisterHooks(a.Hooks)
	sharepage.RegisterRoutes(a.Router, a.API.QuickNotes, a.Logger)
}
