package items_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/optional"
	"tercet/server/test/testserver"
)

type JSON = testserver.JSON

// fixture is a project with an owner and two contributors. The clock reads Monday 2027-03-01
// 12:00 UTC.
type fixture struct {
	*testserver.Server
	owner, contributor, other *testserver.Client
	project                   api.Project
}

func newFixture(t *testing.T, visibility api.ProjectVisibility, options ...testserver.Option) fixture {
	t.Helper()
	t.Parallel()
	server := testserver.New(t, options...)
	createUser := func(displayName string) *testserver.Client {
		return server.CreateUser(t, JSON{"displayName": displayName, "timeZone": "UTC"})
	}
	f := fixture{Server: server, owner: createUser("Ana"), contributor: createUser("Luis"), other: createUser("Mei")}
	f.project = f.owner.CreateProject(t, visibility, f.contributor, f.other)
	return f
}

func newTransparentFixture(t *testing.T, options ...testserver.Option) fixture {
	t.Helper()
	return newFixture(t, api.ProjectVisibilityTransparent, options...)
}

func newPrivateFixture(t *testing.T) fixture {
	t.Helper()
	return newFixture(t, api.ProjectVisibilityPrivate)
}

func (f fixture) getItemsPath() string {
	return testserver.GetProjectPath(f.project) + "/items"
}

// advanceDays moves the clock, and uses each session on the way so that it does not expire.
func (f fixture) advanceDays(t *testing.T, dayCount int) {
	t.Helper()
	for range 2 {
		f.Clock.Advance(time.Duration(dayCount) * 12 * time.Hour)
		for _, client := range []*testserver.Client{f.owner, f.contributor, f.other} {
			client.Send(t, "GET", "/me", nil).RequireSuccess(t)
		}
	}
}

func listIDs(clients ...*testserver.Client) []uuid.UUID {
	return optional.MapList(clients, func(client *testserver.Client) uuid.UUID { return client.ID })
}

func listTitles(items []api.Item) []string {
	return optional.MapList(items, func(listed api.Item) string { return listed.Title })
}

func listAlertKinds(t *testing.T, client *testserver.Client) []string {
	t.Helper()
	return optional.MapList(client.ListNotifications(t), func(entry api.Notification) string { return string(entry.Kind) })
}

func parseTime(t *testing.T, value string) time.Time {
	t.Helper()
	parsed, err := time.Parse(time.RFC3339, value)
	require.NoError(t, err)
	return parsed
}

func setTimeZone(t *testing.T, client *testserver.Client, timeZone string) {
	t.Helper()
	client.Send(t, "PATCH", "/me", JSON{"timeZone": timeZone}).RequireSuccess(t)
}

func deleteTag(t *testing.T, client *testserver.Client, tag api.Tag) {
	t.Helper()
	client.Send(t, "DELETE", "/tags/"+tag.ID.String(), nil).RequireSuccess(t)
}
