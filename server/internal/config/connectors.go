package config

// Connectors holds the optional settings of Slack and Dropbox.
type Connectors struct{}
