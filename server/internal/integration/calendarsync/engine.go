// Package calendarsync syncs a project's events with external calendars, in both directions.
//
// A sync compares both sides with each link's last synced version instead of replaying a log, so it
// can stop at any step and be repeated. It pulls the provider's changes, confirms suspected
// deletions, and then pushes the items that differ.
package calendarsync

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/integration"
	"tercet/server/internal/integration/calendar"
	"tercet/server/internal/integration/provider"
	"tercet/server/internal/item"
	"tercet/server/internal/platform"
)

const (
	pollInterval = 5 * time.Minute
	// batchSize bounds the events that one hold of the project lock applies.
	batchSize = 200
)

var providerNames = map[api.IntegrationProvider]string{
	api.IntegrationProviderGoogleCalendar:  "Google Calendar",
	api.IntegrationProviderOutlookCalendar: "Outlook Calendar",
}

// Engine syncs the integrations of every calendar provider.
type Engine struct {
	platform     *platform.Platform
	integrations *integration.Service
	items        *item.Writer
	providers    map[api.IntegrationProvider]calendar.Provider
}

// NewEngine returns an Engine without providers.
func NewEngine(p *platform.Platform, integrations *integration.Service, items *item.Writer) *Engine {
	return &Engine{platform: p, integrations: integrations, items: items, providers: map[api.IntegrationProvider]calendar.Provider{}}
}

// Register makes a calendar provider available. Call it at startup.
func (e *Engine) Register(kind api.IntegrationProvider, remote calendar.Provider) {
	if len(e.providers) == 0 {
		e.listenToItems()
	}
	e.providers[kind] = remote
	e.integrations.Register(kind, integration.Connector{Provider: remote, Sync: e.sync, PollInterval: pollInterval})
}

func (e *Engine) listenToItems() {
	e.items.AddListener(func(write *access.Write, change item.Change) error {
		return requestSyncForEvents(write, *change.After)
	})
	e.items.AddBulkListener(func(write *access.Write, items []item.Item) error {
		return requestSyncForEvents(write, items...)
	})
}

func requestSyncForEvents(write *access.Write, items ...item.Item) error {
	for index := range items {
		if items[index].Type == api.ItemTypeEvent {
			return integration.RequestProjectSync(write, api.IntegrationProviderGoogleCalendar, api.IntegrationProviderOutlookCalendar)
		}
	}
	return nil
}

// syncRun is one sync of one calendar.
type syncRun struct {
	session  *integration.Session
	calendar calendar.Client
	// calendarKey is a hash of the calendar's ID, which can be an email address, and which links
	// would keep after its owner's account is deleted.
	calendarKey string
	items       *item.Writer
	origin      item.Origin
	logger      *slog.Logger
	now         time.Time
	// listedAt is the time of the calendar's last full listing. pullChanges sets it.
	listedAt time.Time
}

func (e *Engine) sync(ctx context.Context, session *integration.Session) error {
	client, err := e.providers[session.Kind].OpenCalendar(ctx, session.Client, session.TargetID)
	if err != nil {
		return err
	}
	run := &syncRun{
		session:     session,
		calendar:    client,
		calendarKey: hashText(session.TargetID),
		items:       e.items,
		origin:      item.Origin{IntegrationID: session.ID},
		logger:      e.platform.Logger.With("integration", session.ID),
		now:         e.platform.Clock.Now(),
	}
	if err := run.renewSubscription(ctx, e.buildSubscriptionRequest(session.Integration, run.now)); err != nil {
		return err
	}
	// Pushing without a pull could duplicate a meeting that the calendar already has.
	if err := run.pullChanges(ctx); err != nil {
		return err
	}
	steps := []func(context.Context) error{run.checkLinks, run.replaceCopiesWithInvitations, run.detachHiddenDeletedItems, run.pushChanges}
	for _, step := range steps {
		if err = errors.Join(err, step(ctx)); provider.IsIntegrationWide(err) {
			break
		}
	}
	return errors.Join(err, run.updateExternalRefs(ctx))
}
