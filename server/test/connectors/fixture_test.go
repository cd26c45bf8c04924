// Package connectors_test runs the production Slack and Dropbox clients and syncs against the fakes.
package connectors_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/optional"
	"tercet/server/test/testserver"
)

type JSON = testserver.JSON

const (
	account = "ana@example.com"
	// maxRetryDelay is past the longest backoff.
	maxRetryDelay = time.Hour
)

// connection is one user's integration in a private project.
type connection struct {
	server      *testserver.Server
	owner       *testserver.Client
	installer   *testserver.Client
	project     api.Project
	integration api.Integration
}

func newConnection(t *testing.T) connection {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateUser(t)
	owner.GrantPro(t, nil)
	return connection{server: server, owner: owner, installer: owner, project: owner.CreateProject(t, api.ProjectVisibilityPrivate)}
}

// addInstaller adds a contributor, who makes the next installation.
func (c *connection) addInstaller(t *testing.T) {
	c.installer = c.server.CreateUser(t)
	c.owner.AddMember(t, c.project, c.installer)
	c.owner.UpdateMember(t, c.project, c.installer, JSON{"canInstallIntegrations": true})
}

func (c *connection) authorize(t *testing.T, kind api.IntegrationProvider) {
	c.integration = c.installer.Authorize(t, c.project, kind, account)
}

func (c *connection) configure(t *testing.T, body JSON) {
	c.integration = c.installer.ConfigureIntegration(t, c.integration, body)
	c.server.RunSyncs(t)
}

func (c *connection) chooseTarget(t *testing.T, body JSON) testserver.Response {
	return c.installer.Send(t, http.MethodPut, testserver.GetIntegrationPath(c.integration)+"/target", body)
}

func (c *connection) disconnect(t *testing.T) {
	c.owner.Send(t, http.MethodDelete, testserver.GetIntegrationPath(c.integration), nil).RequireSuccess(t)
	c.server.RunJobs(t)
}

// advanceClock moves the clock, and runs the syncs that fall due by themselves.
func (c *connection) advanceClock(t *testing.T, duration time.Duration) {
	t.Helper()
	c.server.Clock.Advance(duration)
	c.server.RunSyncs(t)
}

func (c *connection) getTargetsPath() string {
	return testserver.GetIntegrationPath(c.integration) + "/targets"
}

func (c *connection) listTargetNames(t *testing.T, parentID string) []string {
	path := c.getTargetsPath()
	if parentID != "" {
		path += "?parentId=" + parentID
	}
	var names []string
	for _, target := range testserver.SendRequest[api.IntegrationTargetList](t, c.installer, http.MethodGet, path, nil).Data {
		names = append(names, target.Name)
	}
	return names
}

func (c *connection) listItems(t *testing.T) []api.Item {
	return c.owner.ListItems(t, c.project, "limit=500")
}

func (c *connection) getOnlyItem(t *testing.T) api.Item {
	t.Helper()
	items := c.listItems(t)
	require.Len(t, items, 1)
	return items[0]
}

func (c *connection) listCommentTexts(t *testing.T, target api.Item, kind api.CommentKind) []string {
	var texts []string
	for _, comment := range c.owner.ListComments(t, target) {
		if comment.Kind == kind {
			texts = append(texts, comment.Text)
		}
	}
	return texts
}

// requireStatus takes an empty reason for an integration without a problem.
func (c *connection) requireStatus(t *testing.T, state api.IntegrationState, reason api.IntegrationErrorReason) {
	t.Helper()
	integrations := c.installer.ListIntegrations(t, c.project).Integrations
	require.Len(t, integrations, 1)
	require.Equal(t, state, integrations[0].State)
	require.Equal(t, reason, optional.Get(integrations[0].ErrorReason))
}
