package testserver

import (
	"net/http"
	"testing"

	"tercet/server/internal/api"
)

// GetProjectPath returns the API path of a project.
func GetProjectPath(project api.Project) string {
	return "/projects/" + project.ID.String()
}

// GetMemberPath returns the API path of a membership.
func GetMemberPath(project api.Project, member *Client) string {
	return GetProjectPath(project) + "/members/" + member.ID.String()
}

// CreateProject creates "Spring Fair", which contributors join by invitation.
func (c *Client) CreateProject(t testing.TB, visibility api.ProjectVisibility, contributors ...*Client) api.Project {
	t.Helper()
	project := SendRequest[api.Project](t, c, http.MethodPost, "/projects", JSON{"name": "Spring Fair", "visibility": visibility})
	if len(contributors) == 0 {
		return project
	}
	for _, contributor := range contributors {
		c.AddMember(t, project, contributor)
	}
	return c.GetProject(t, project)
}

// GetProject returns the current state of a project.
func (c *Client) GetProject(t testing.TB, project api.Project) api.Project {
	t.Helper()
	return SendRequest[api.Project](t, c, http.MethodGet, GetProjectPath(project), nil)
}

// DeleteProject deletes a project, restorably.
func (c *Client) DeleteProject(t testing.TB, project api.Project) {
	t.Helper()
	c.Send(t, http.MethodDelete, GetProjectPath(project), nil).RequireSuccess(t)
}

// Invite invites email to a project.
func (c *Client) Invite(t testing.TB, project api.Project, email string) api.Invitation {
	t.Helper()
	return SendRequest[api.Invitation](t, c, http.MethodPost, GetProjectPath(project)+"/invitations", JSON{"email": email})
}

// AddMember invites a user, who accepts.
func (c *Client) AddMember(t testing.TB, project api.Project, invitee *Client) {
	t.Helper()
	invitation := c.Invite(t, project, invitee.Email)
	invitee.Send(t, http.MethodPost, "/invitations/"+invitation.ID.String()+"/accept", nil).RequireSuccess(t)
}

// UpdateMember changes a member's role or permissions.
func (c *Client) UpdateMember(t testing.TB, project api.Project, member *Client, changes JSON) api.Member {
	t.Helper()
	return SendRequest[api.Member](t, c, http.MethodPatch, GetMemberPath(project, member), changes)
}

// RemoveMember removes a member from a project.
func (c *Client) RemoveMember(t testing.TB, project api.Project, member *Client) {
	t.Helper()
	c.Send(t, http.MethodDelete, GetMemberPath(project, member), nil).RequireSuccess(t)
}

// CreateTag creates a tag in a project.
func (c *Client) CreateTag(t testing.TB, project api.Project, name string) api.Tag {
	t.Helper()
	return SendRequest[api.Tag](t, c, http.MethodPost, GetProjectPath(project)+"/tags", JSON{"name": name})
}

// ListChanges reads a project's change feed from cursor.
func (c *Client) ListChanges(t testing.TB, project api.Project, cursor string) api.Changes {
	t.Helper()
	return SendRequest[api.Changes](t, c, http.MethodGet, GetProjectPath(project)+"/changes?cursor="+cursor, nil)
}
