package httpapi

import (
	"tercet/server/internal/integration"
	"tercet/server/internal/integration/calendarsync"
	"tercet/server/internal/subscription"
)

// IntegrationServices holds the services of subscriptions and calendar integrations.
type IntegrationServices struct {
	Subscriptions *subscription.Service
	Integrations  *integration.Service
	Calendars     *calendarsync.Engine
}
