package application

// QuickNoteDependencies holds the replaceable external systems of quick notes.
// Its zero value selects the production ones.
type QuickNoteDependencies struct{}

func (a *Application) wireQuickNotes(_ QuickNoteDependencies) error {
	return nil
}
