package items_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/item"
	"tercet/server/test/testserver"
)

// runSearch runs query. parameters is empty, or starts with "&".
func runSearch(t *testing.T, client *testserver.Client, query, parameters string) api.SearchResults {
	t.Helper()
	return testserver.SendRequest[api.SearchResults](t, client, "GET", "/search?query="+url.QueryEscape(query)+parameters, nil)
}

// The app's offline search is tested against the same file.
func TestSharedSearchCases(t *testing.T) {
	f := newTransparentFixture(t)
	for _, testCase := range readSharedFixture[[]struct {
		Name, Text, Query string
		Matches           bool
	}](t, "search-cases.json") {
		t.Run(testCase.Name, func(t *testing.T) {
			task := f.owner.CreateItem(t, f.project, JSON{"title": testCase.Text})
			defer f.owner.DeleteItem(t, task)

			assert.Equal(t, testCase.Matches, len(runSearch(t, f.owner, testCase.Query, "").Items.Data) == 1)
		})
	}
}

func TestSearchTreatsWildcardsAsText(t *testing.T) {
	f := newTransparentFixture(t)
	f.owner.CreateItem(t, f.project, JSON{"title": "Plain"})
	f.owner.CreateItem(t, f.project, JSON{"title": `50% a_b \ it's "x"?`})

	for _, query := range []string{"%", "_", `\`, "'", `"`, "?"} {
		assert.Len(t, runSearch(t, f.owner, query, "").Items.Data, 1, query)
	}
}

func TestSearchFindsProjectsBodiesAndComments(t *testing.T) {
	f := newTransparentFixture(t)
	f.owner.Send(t, "PATCH", testserver.GetProjectPath(f.project), JSON{"name": "Café opening"}).RequireSuccess(t)
	task := f.owner.UpdateItem(t, f.owner.CreateItem(t, f.project), JSON{"body": "Next to the café"})
	comment := f.owner.CreateComment(t, task, "The CAFE is closed")

	results := runSearch(t, f.contributor, "cafe", "")

	assert.Equal(t, []api.SearchHit{{ID: f.project.ID, ProjectID: f.project.ID, Title: "Café opening"}}, results.Projects.Data)
	assert.Equal(t, []string{task.Title}, listTitles(results.Items.Data))
	assert.Equal(t,
		[]api.SearchHit{{ID: comment.ID, ProjectID: f.project.ID, ItemID: &task.ID, Title: task.Title, Excerpt: comment.Text}},
		results.Comments.Data)
}

func TestSearchOmitsHiddenItemsAndTheirComments(t *testing.T) {
	f := newPrivateFixture(t)
	f.owner.CreateComment(t, f.owner.CreateItem(t, f.project), "The hall is free")

	results := runSearch(t, f.contributor, "hall", "")

	assert.Empty(t, results.Items.Data)
	assert.Empty(t, results.Comments.Data)
}

func TestSearchCanBeLimitedToOneProject(t *testing.T) {
	f := newTransparentFixture(t)
	task := f.owner.CreateItem(t, f.project)
	f.owner.CreateItem(t, f.owner.CreateProject(t, api.ProjectVisibilityPrivate))

	assert.Len(t, runSearch(t, f.owner, "hall", "").Items.Data, 2)
	assert.Equal(t, []api.Item{task}, runSearch(t, f.owner, "hall", "&projectId="+f.project.ID.String()).Items.Data)
}

func TestSearchSectionContinuesOnNextPage(t *testing.T) {
	f := newTransparentFixture(t)
	f.createItems(t, 21, item.Draft{})
	firstPage := runSearch(t, f.owner, "task", "").Items
	require.Len(t, firstPage.Data, 20)

	secondPage := runSearch(t, f.owner, "task", "&section=items&cursor="+firstPage.NextCursor.MustGet()).Items

	assert.Equal(t, []string{"Task 20"}, listTitles(secondPage.Data))
}
