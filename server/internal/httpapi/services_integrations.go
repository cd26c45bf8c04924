package httpapi

// IntegrationServices holds the services of subscriptions and calendar integrations.
type IntegrationServices struct{}
