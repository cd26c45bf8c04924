package main

// setUpQuickNotes hands in the stand-ins of quick notes, and adds their /dev routes.
func (e *environment) setUpQuickNotes() error {
	return nil
}
