// Package integrations_test runs the production clients and the sync engine against the fake
// providers. A test inside forEachProvider is part of the contract that both providers meet. A rule
// that the engine decides without the provider is tested against one of them.
package integrations_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/integration/calendarsync"
	"tercet/server/test/fakecalendar"
	"tercet/server/test/testserver"
)

type JSON = testserver.JSON

const (
	google  = api.IntegrationProviderGoogleCalendar
	outlook = api.IntegrationProviderOutlookCalendar
	account = "ana@example.com"
	day     = 24 * time.Hour
	// maxRetryDelay is past the longest backoff.
	maxRetryDelay = time.Hour
)

var eventStart = time.Date(2027, 3, 10, 9, 0, 0, 0, time.UTC)

// connection is one user's calendar, connected to a project.
type connection struct {
	server      *testserver.Server
	user        *testserver.Client
	project     api.Project
	kind        api.IntegrationProvider
	fake        *fakecalendar.Server
	calendarID  string
	integration api.Integration
}

func forEachProvider(t *testing.T, test func(t *testing.T, c *connection)) {
	t.Parallel()
	for _, kind := range []api.IntegrationProvider{google, outlook} {
		t.Run(string(kind), func(t *testing.T) { test(t, newConnection(t, kind)) })
	}
}

// newProProject returns a private project and its owner, who has pro.
func newProProject(t *testing.T, options ...testserver.Option) (*testserver.Client, api.Project) {
	t.Parallel()
	owner := testserver.New(t, options...).CreateUser(t)
	owner.GrantPro(t, nil)
	return owner, owner.CreateProject(t, api.ProjectVisibilityPrivate)
}

func newConnection(t *testing.T, kind api.IntegrationProvider) *connection {
	owner, project := newProProject(t)
	return connectCalendar(t, owner, project, kind, account)
}

func connectCalendar(t testing.TB, user *testserver.Client, project api.Project, kind api.IntegrationProvider, account string) *connection {
	c := &connection{server: user.Server, user: user, project: project, kind: kind, fake: user.Server.Google}
	if kind == outlook {
		c.fake = user.Server.Outlook
	}
	c.calendarID = c.fake.AddCalendar(fakecalendar.Calendar{Account: account, Name: "Spring Fair"})
	c.connect(t, account)
	return c
}

// addInstaller adds a contributor who may install integrations.
func addInstaller(t *testing.T, owner *testserver.Client, project api.Project) *testserver.Client {
	contributor := owner.Server.CreateUser(t)
	owner.AddMember(t, project, contributor)
	owner.UpdateMember(t, project, contributor, JSON{"canInstallIntegrations": true})
	return contributor
}

// connectContributor connects a new contributor's calendar to the same project.
func (c *connection) connectContributor(t *testing.T) *connection {
	return connectCalendar(t, addInstaller(t, c.user, c.project), c.project, c.kind, "luis@example.com")
}

func (c *connection) connect(t testing.TB, account string) {
	c.integration = c.user.ConfigureIntegration(t, c.user.Authorize(t, c.project, c.kind, account), JSON{"targetId": c.calendarID})
	c.server.RunSyncs(t)
}

func (c *connection) disconnect(t *testing.T) {
	c.user.Send(t, http.MethodDelete, testserver.GetIntegrationPath(c.integration), nil).RequireSuccess(t)
}

func (c *connection) sync(t testing.TB) {
	t.Helper()
	c.user.SyncIntegration(t, c.integration)
}

// advanceClock moves the clock, and runs the syncs that fall due by themselves.
func (c *connection) advanceClock(t *testing.T, duration time.Duration) {
	t.Helper()
	c.server.Clock.Advance(duration)
	c.server.RunSyncs(t)
}

func (c *connection) advancePastUndoPeriod(t *testing.T) {
	t.Helper()
	c.server.RunSyncs(t)
	c.advanceClock(t, calendarsync.UndoPeriod)
}

func (c *connection) makeTransparent(t *testing.T) {
	c.user.Send(t, http.MethodPatch, testserver.GetProjectPath(c.project), JSON{"visibility": "transparent"}).RequireSuccess(t)
}

// createItem creates a one-hour event in the app, without syncing.
func (c *connection) createItem(t *testing.T, overrides ...JSON) api.Item {
	fields := JSON{"type": "event", "title": "Site walk", "startAt": eventStart, "endAt": eventStart.Add(time.Hour)}
	for _, override := range overrides {
		maps.Copy(fields, override)
	}
	return c.user.CreateItem(t, c.project, fields)
}

// buildEvent returns a one-hour event for the calendar.
func (c *connection) buildEvent(edits ...func(*fakecalendar.Event)) fakecalendar.Event {
	event := fakecalendar.Event{CalendarID: c.calendarID, Title: "Site walk", Start: eventStart, End: eventStart.Add(time.Hour)}
	for _, edit := range edits {
		edit(&event)
	}
	return event
}

// importEvent adds an event at the provider, and syncs it into the project's only item.
func (c *connection) importEvent(t *testing.T, edits ...func(*fakecalendar.Event)) (api.Item, fakecalendar.Event) {
	t.Helper()
	event := c.fake.AddEvent(c.buildEvent(edits...))
	c.sync(t)
	return c.getOnlyItem(t), event
}

// exportItem creates an event in the app, and syncs it into the calendar's only event.
func (c *connection) exportItem(t *testing.T, overrides ...JSON) (api.Item, fakecalendar.Event) {
	t.Helper()
	created := c.createItem(t, overrides...)
	c.server.RunSyncs(t)
	return created, c.getOnlyEvent(t)
}

func (c *connection) restoreItem(t *testing.T, deleted api.Item) {
	c.user.Send(t, http.MethodPost, testserver.GetItemPath(deleted)+"/restore", nil).RequireSuccess(t)
}

func (c *connection) listItems(t *testing.T) []api.Item {
	return c.user.ListItems(t, c.project, "limit=500")
}

func (c *connection) listEvents() []fakecalendar.Event {
	return c.fake.ListEvents(c.calendarID)
}

func (c *connection) getOnlyItem(t *testing.T) api.Item {
	t.Helper()
	items := c.listItems(t)
	require.Len(t, items, 1)
	return items[0]
}

func (c *connection) getOnlyEvent(t *testing.T) fakecalendar.Event {
	t.Helper()
	events := c.listEvents()
	require.Len(t, events, 1)
	return events[0]
}

func (c *connection) getIntegration(t *testing.T) api.Integration {
	t.Helper()
	for _, listed := range c.user.ListIntegrations(t, c.project).Integrations {
		if listed.ID == c.integration.ID {
			return listed
		}
	}
	require.FailNow(t, "integration is not listed")
	return api.Integration{}
}

func (c *connection) listCommentTexts(t *testing.T, target api.Item, kind api.CommentKind) []string {
	var texts []string
	for _, comment := range c.user.ListComments(t, target) {
		if comment.Kind == kind {
			texts = append(texts, comment.Text)
		}
	}
	return texts
}

func (c *connection) countProviderWrites() int {
	return c.fake.CountRequests(http.MethodPost, http.MethodPatch, http.MethodDelete)
}

func (c *connection) getProjectVersion(t *testing.T) int64 {
	return c.user.ListChanges(t, c.project, "").Version
}

func setTitle(title string) func(*fakecalendar.Event) {
	return func(event *fakecalendar.Event) { event.Title = title }
}

func setBody(body string) func(*fakecalendar.Event) {
	return func(event *fakecalendar.Event) { event.Body = body }
}

func setStart(start time.Time) func(*fakecalendar.Event) {
	return func(event *fakecalendar.Event) { event.Start, event.End = start, start.Add(time.Hour) }
}
