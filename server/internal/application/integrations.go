package application

import (
	"cmp"

	"tercet/server/internal/api"
	"tercet/server/internal/integration"
	"tercet/server/internal/integration/calendarsync"
	"tercet/server/internal/integration/googlecalendar"
	"tercet/server/internal/integration/outlookcalendar"
	"tercet/server/internal/subscription"
)

// IntegrationDependencies holds the replaceable external systems of calendar integrations. Its zero
// value selects the production ones.
type IntegrationDependencies struct {
	GoogleEndpoints  googlecalendar.Endpoints
	OutlookEndpoints outlookcalendar.Endpoints
	// ExtraReturnURLs are where an authorization may end, besides the app's own scheme.
	ExtraReturnURLs []string
}

func (a *Application) wireIntegrations(dependencies IntegrationDependencies) (err error) {
	a.API.Subscriptions = subscription.NewService(a.Platform)
	if a.API.Integrations, err = integration.NewService(a.Platform, dependencies.ExtraReturnURLs); err != nil {
		return err
	}

	a.API.Calendars = calendarsync.NewEngine(a.Platform, a.API.Integrations, a.API.Items.Writer)
	if credentials := a.Config.Integrations.Google; credentials.IsConfigured() {
		endpoints := cmp.Or(dependencies.GoogleEndpoints, googlecalendar.ProductionEndpoints)
		a.API.Calendars.Register(api.IntegrationProviderGoogleCalendar, googlecalendar.New(credentials, endpoints))
	}
	if credentials := a.Config.Integrations.Microsoft; credentials.IsConfigured() {
		endpoints := cmp.Or(dependencies.OutlookEndpoints, outlookcalendar.ProductionEndpoints)
		a.API.Calendars.Register(api.IntegrationProviderOutlookCalendar, outlookcalendar.New(credentials, endpoints))
	}

	a.Router.GET(integration.CallbackPath, a.API.ReceiveOAuthCallback)
	a.Router.POST(calendarsync.WebhookPathPrefix+"/:kind/:id", a.API.ReceiveCalendarWebhook)
	a.Router.POST("/webhooks/subscription", a.API.ReceiveSubscriptionWebhook)
	return nil
}
