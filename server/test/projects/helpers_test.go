package projects_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"tercet/server/internal/api"
	"tercet/server/internal/optional"
	"tercet/server/test/testserver"
)

const day = 24 * time.Hour

func listProjects(t *testing.T, client *testserver.Client) []api.Project {
	t.Helper()
	return testserver.SendRequest[api.ProjectList](t, client, "GET", "/projects", nil).Data
}

func listInvitations(t *testing.T, client *testserver.Client) []api.Invitation {
	t.Helper()
	return testserver.SendRequest[api.InvitationList](t, client, "GET", "/invitations", nil).Data
}

func getInvitationPath(invitation api.Invitation) string {
	return "/invitations/" + invitation.ID.String()
}

func assignTo(assignee *testserver.Client) testserver.JSON {
	return testserver.JSON{"assigneeIds": []uuid.UUID{assignee.ID}}
}

func getItemIDs(items []api.Item) []uuid.UUID {
	return optional.MapList(items, func(item api.Item) uuid.UUID { return item.ID })
}

// listPageIDs follows nextCursor to the end, and returns the idField of each page's rows.
func listPageIDs(t *testing.T, client *testserver.Client, path, idField string) (pages [][]any) {
	t.Helper()
	type page struct {
		Data       []testserver.JSON
		NextCursor *string
	}
	for cursor := new(""); cursor != nil; {
		current := testserver.SendRequest[page](t, client, "GET", path+"?cursor="+*cursor, nil)
		pages = append(pages, optional.MapList(current.Data, func(row testserver.JSON) any { return row[idField] }))
		cursor = current.NextCursor
	}
	return pages
}
