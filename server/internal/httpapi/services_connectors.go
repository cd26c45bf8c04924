package httpapi

// ConnectorServices holds the services of Slack and Dropbox.
type ConnectorServices struct{}
