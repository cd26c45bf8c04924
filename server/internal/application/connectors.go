package application

import (
	"cmp"
	"errors"

	"tercet/server/internal/integration/dropboxsync"
	"tercet/server/internal/integration/slacksync"
)

// ConnectorDependencies holds the replaceable external systems of Slack and Dropbox.
// Its zero value selects the production ones.
type ConnectorDependencies struct {
	SlackEndpoints   slacksync.Endpoints
	DropboxEndpoints dropboxsync.Endpoints
}

func (a *Application) wireConnectors(dependencies ConnectorDependencies) error {
	settings := a.Config.Connectors
	if settings.Slack.IsConfigured() {
		if settings.SlackSigningSecret == "" {
			return errors.New("SLACK_SIGNING_SECRET is required with SLACK_CLIENT_ID")
		}
		remote := slacksync.NewProvider(settings.Slack, cmp.Or(dependencies.SlackEndpoints, slacksync.ProductionEndpoints))
		a.API.Slack = slacksync.Register(a.Platform, a.API.Integrations, remote, a.API.Items.Writer)
		a.Router.POST(slacksync.WebhookPath, a.API.ReceiveSlackWebhook)
	}
	if settings.Dropbox.IsConfigured() {
		remote := dropboxsync.NewProvider(settings.Dropbox, cmp.Or(dependencies.DropboxEndpoints, dropboxsync.ProductionEndpoints))
		a.API.Dropbox = dropboxsync.Register(a.Platform, a.API.Integrations, remote, a.API.Items.Writer, a.API.Attachments)
		a.Router.GET(dropboxsync.WebhookPath, a.API.ServeDropboxChallenge)
		a.Router.POST(dropboxsync.WebhookPath, a.API.ReceiveDropboxWebhook)
	}
	return nil
}
