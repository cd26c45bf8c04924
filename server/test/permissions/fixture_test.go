package permissions_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

const (
	// privateText is the title of every fixture item. No response to a role that cannot see the
	// item may contain it.
	privateText = "Confidential budget"
	dueAt       = "2027-03-01T15:00:00Z"
)

// fixture is a private project with one user in each role, and an item.
type fixture struct {
	// server is shared by every case, so a case must not move its clock.
	server *testserver.Server
	// creator created item, and assignee is assigned to it. contributor is neither. removed was
	// assigned to it until their removal.
	owner, creator, assignee, contributor, invitee, removed, nonMember *testserver.Client

	project    api.Project
	invitation api.Invitation
	item       api.Item
}

type role struct {
	name           string
	client         *testserver.Client
	expectedStatus int
	hiddenTexts    []string
}

func newFixture(t *testing.T, server *testserver.Server) *fixture {
	t.Helper()
	f := &fixture{server: server}
	for _, client := range []**testserver.Client{&f.owner, &f.creator, &f.assignee, &f.contributor, &f.invitee, &f.removed, &f.nonMember} {
		*client = f.server.CreateUser(t)
	}
	f.project = f.owner.CreateProject(t, api.ProjectVisibilityPrivate, f.creator, f.assignee, f.contributor, f.removed)
	f.invitation = f.owner.Invite(t, f.project, f.invitee.Email)
	f.item = f.createItem(t, f.removed.ID)
	f.owner.RemoveMember(t, f.project, f.removed)
	return f
}

// createItem creates another item that only owner, creator and assignee can see.
func (f *fixture) createItem(t *testing.T, otherAssigneeIDs ...uuid.UUID) api.Item {
	t.Helper()
	assigneeIDs := append(otherAssigneeIDs, f.assignee.ID)
	return f.creator.CreateItem(t, f.project, testserver.JSON{"title": privateText, "dueAt": dueAt, "assigneeIds": assigneeIDs})
}

// listRoles returns the refused roles first, and the owner last among the others.
func (f *fixture) listRoles(expected statuses) []role {
	itemTexts, projectTexts := []string{privateText}, []string{privateText, f.project.Name}
	roles := []role{
		{"non-member", f.nonMember, expected.nonMember, projectTexts},
		{"removed member", f.removed, expected.removed, projectTexts},
		{"invitee", f.invitee, expected.invitee, itemTexts},
		{"other contributor", f.contributor, expected.contributor, itemTexts},
		{"assignee", f.assignee, expected.assignee, nil},
		{"creator", f.creator, expected.creator, nil},
		{"owner", f.owner, expected.owner, nil},
	}
	slices.SortStableFunc(roles, func(a, b role) int { return b.expectedStatus/100 - a.expectedStatus/100 })
	return roles
}

func (f *fixture) getProjectVersion(t *testing.T) (version int64) {
	t.Helper()
	require.NoError(t, f.server.DB.Raw("SELECT version FROM projects WHERE id = ?", f.project.ID).Scan(&version).Error)
	return version
}
