package httpapi

import (
	"tercet/server/internal/integration/dropboxsync"
	"tercet/server/internal/integration/slacksync"
)

// ConnectorServices holds the services of Slack and Dropbox. Each is nil without credentials.
type ConnectorServices struct {
	Slack   *slacksync.Engine
	Dropbox *dropboxsync.Engine
}
