package config

import "tercet/server/internal/integration/provider"

// Connectors holds the optional settings of Slack and Dropbox.
type Connectors struct {
	Slack              provider.Credentials `envPrefix:"SLACK_"`
	SlackSigningSecret string               `env:"SLACK_SIGNING_SECRET"`
	Dropbox            provider.Credentials `envPrefix:"DROPBOX_"`
}
