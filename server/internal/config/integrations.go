package config

// Integrations holds the optional settings of subscriptions and calendar integrations.
type Integrations struct{}
