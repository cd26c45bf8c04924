package application

// ItemDependencies holds the replaceable external systems of items, attachments and notifications.
// Its zero value selects the production ones.
type ItemDependencies struct{}

func (a *Application) wireItems(_ ItemDependencies) error {
	return nil
}
