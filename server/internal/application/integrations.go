package application

// IntegrationDependencies holds the replaceable external systems of subscriptions and calendar integrations.
// Its zero value selects the production ones.
type IntegrationDependencies struct{}

func (a *Application) wireIntegrations(_ IntegrationDependencies) error {
	return nil
}
