package permissions_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tercet/server/test/testserver"
)

func sendToMember(method, suffix string, body any) func(*testing.T, *fixture) request {
	return func(_ *testing.T, f *fixture) request {
		return request{method: method, path: testserver.GetMemberPath(f.project, f.contributor) + suffix, body: body}
	}
}

func sendToInvitation(method, suffix string) func(*testing.T, *fixture) request {
	return func(_ *testing.T, f *fixture) request {
		return request{method: method, path: "/invitations/" + f.invitation.ID.String() + suffix}
	}
}

func sendToNewTag(method string, body any) func(*testing.T, *fixture) request {
	return func(t *testing.T, f *fixture) request {
		return request{method: method, path: "/tags/" + f.owner.CreateTag(t, f.project, createTagName()).ID.String(), body: body}
	}
}

// withDeletedProject makes sure that the fixture's project is deleted before prepare runs.
func withDeletedProject(prepare func(*testing.T, *fixture) request) func(*testing.T, *fixture) request {
	return func(t *testing.T, f *fixture) request {
		require.Contains(t, []int{204, 404}, f.owner.Send(t, "DELETE", testserver.GetProjectPath(f.project), nil).Status)
		return prepare(t, f)
	}
}

func createTagName() string {
	return uuid.NewString()[:8]
}

var projectCases = []permissionCase{
	{"listProjects", allowEveryone(200), sendTo("GET", "/projects", nil)},
	{"createProject", allowEveryone(201), sendTo("POST", "/projects", testserver.JSON{"name": "Home"})},
	{"getProject", allowMembers(200), sendToProject("GET", "", nil)},
	{"updateProject", allowOwner(200), sendToProject("PATCH", "", testserver.JSON{"visibility": "transparent"})},
	{"deleteProject", allowOwner(204), sendToProject("DELETE", "", nil)},
	{"restoreProject", statuses{200, 404, 404, 404, 404, 404, 404}, withDeletedProject(sendToProject("POST", "/restore", nil))},
	{"listDeletedProjects", allowEveryone(200), withDeletedProject(sendTo("GET", "/deleted-projects", nil))},
	{"getTransparencyPreview", allowOwner(200), sendToProject("GET", "/transparency-preview", nil)},
	{"listChanges", allowMembers(200), func(t *testing.T, f *fixture) request {
		return sendToProject("GET", "/changes?cursor="+f.project.ChangeCursor, nil)(t, f)
	}},

	{"listMembers", allowMembers(200), sendToProject("GET", "/members", nil)},
	{"updateMember", allowOwner(200), sendToMember("PATCH", "", testserver.JSON{"role": "owner"})},
	{"getRemovalPreview", statuses{200, 403, 403, 200, 404, 404, 404}, sendToMember("GET", "/removal-preview", nil)},
	{"removeMember", allowOwner(204), func(t *testing.T, f *fixture) request {
		member := f.server.CreateUser(t)
		f.owner.AddMember(t, f.project, member)
		return request{method: "DELETE", path: testserver.GetMemberPath(f.project, member)}
	}},

	{"listProjectInvitations", allowMembers(200), sendToProject("GET", "/invitations", nil)},
	{"createInvitation", allowOwner(201), sendToProject("POST", "/invitations", testserver.JSON{"email": "luis@example.com"})},
	{"createInvitations", allowOwner(201), sendToProject("POST", "/invitations/batch", testserver.JSON{"emails": []string{"luis@example.com"}})},
	{"listInvitations", allowEveryone(200), sendTo("GET", "/invitations", nil)},
	{"resendInvitation", allowOwner(200), sendToInvitation("POST", "/resend")},
	{"revokeInvitation", allowOwner(204), sendToInvitation("DELETE", "")},
	{"acceptInvitation", statuses{404, 404, 404, 404, 200, 404, 404}, sendToInvitation("POST", "/accept")},
	{"declineInvitation", statuses{404, 404, 404, 404, 204, 404, 404}, sendToInvitation("POST", "/decline")},

	{"listTags", allowMembers(200), sendToProject("GET", "/tags", nil)},
	{"createTag", allowMembers(201), func(t *testing.T, f *fixture) request {
		return sendToProject("POST", "/tags", testserver.JSON{"name": createTagName()})(t, f)
	}},
	{"updateTag", allowMembers(200), sendToNewTag("PATCH", testserver.JSON{"color": "#F4C724"})},
	{"deleteTag", allowMembers(204), sendToNewTag("DELETE", nil)},
}
