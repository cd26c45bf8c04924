package application

// ConnectorDependencies holds the replaceable external systems of Slack and Dropbox.
// Its zero value selects the production ones.
type ConnectorDependencies struct{}

func (a *Application) wireConnectors(_ ConnectorDependencies) error {
	return nil
}
