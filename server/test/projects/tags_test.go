package projects_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

func listTags(t *testing.T, client *testserver.Client, project api.Project) []api.Tag {
	t.Helper()
	return testserver.SendRequest[api.TagList](t, client, "GET", testserver.GetProjectPath(project)+"/tags", nil).Data
}

func TestTagsAreListedByNameWithoutLetterCase(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateUser(t)
	project := owner.CreateProject(t, api.ProjectVisibilityPrivate)
	venue, budget := owner.CreateTag(t, project, "Venue"), owner.CreateTag(t, project, "budget")

	assert.Equal(t, []api.Tag{budget, venue}, listTags(t, owner, project))
}

func TestTagNameIsUniqueWithoutLetterCase(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateUser(t)
	project := owner.CreateProject(t, api.ProjectVisibilityPrivate)
	owner.CreateTag(t, project, "Café")
	other := owner.CreateTag(t, project, "Venue")

	created := owner.Send(t, "POST", testserver.GetProjectPath(project)+"/tags", testserver.JSON{"name": " CAFÉ "})
	renamed := owner.Send(t, "PATCH", "/tags/"+other.ID.String(), testserver.JSON{"name": "café"})

	assert.Equal(t, "duplicate", created.RequireFieldError(t, "name").Code)
	assert.Equal(t, "duplicate", renamed.RequireFieldError(t, "name").Code)
}

func TestTagNameMayRepeatAcrossProjects(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateUser(t)
	project := owner.CreateProject(t, api.ProjectVisibilityPrivate)
	owner.CreateTag(t, project, "Venue")

	tag := owner.CreateTag(t, owner.CreateProject(t, api.ProjectVisibilityPrivate), "Venue")

	assert.NotEqual(t, project.ID, tag.ProjectID)
}

func TestTagIsRenamedAndRecolored(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateUser(t)
	project := owner.CreateProject(t, api.ProjectVisibilityPrivate)
	tag := owner.CreateTag(t, project, "venue")

	owner.Send(t, "PATCH", "/tags/"+tag.ID.String(), testserver.JSON{"name": "Venue", "color": "#F4C724"}).RequireSuccess(t)

	assert.Equal(t, []api.Tag{{ID: tag.ID, ProjectID: project.ID, Name: "Venue", Color: "#F4C724"}}, listTags(t, owner, project))
}

func TestDeletedTagComesOffItems(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateUser(t)
	project := owner.CreateProject(t, api.ProjectVisibilityPrivate)
	tag := owner.CreateTag(t, project, "Venue")
	task := owner.CreateItem(t, project, testserver.JSON{"tagIds": []uuid.UUID{tag.ID}})

	owner.Send(t, "DELETE", "/tags/"+tag.ID.String(), nil).RequireSuccess(t)

	assert.Empty(t, owner.GetItem(t, task).TagIds)
	assert.Empty(t, listTags(t, owner, project))
}

func TestTagNamePastThirtyCodePointsIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateUser(t)
	path := testserver.GetProjectPath(owner.CreateProject(t, api.ProjectVisibilityPrivate)) + "/tags"

	response := owner.Send(t, "POST", path, testserver.JSON{"name": strings.Repeat("a", 31)})

	assert.Equal(t, "too_long", response.RequireFieldError(t, "name").Code)
}
