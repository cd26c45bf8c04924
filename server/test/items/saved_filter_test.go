package items_test

import (
	"maps"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

// createFilter creates a personal filter for the project, unless fields override that.
func (f fixture) createFilter(t *testing.T, client *testserver.Client, fields JSON) api.Filter {
	t.Helper()
	body := JSON{"projectId": f.project.ID, "scope": "personal", "name": "Venue tasks"}
	maps.Copy(body, fields)
	return testserver.SendRequest[api.Filter](t, client, "POST", "/filters", body)
}

func getFilterPath(filter api.Filter) string {
	return "/filters/" + filter.ID.String()
}

func updateFilter(t *testing.T, client *testserver.Client, filter api.Filter, changes JSON) api.Filter {
	t.Helper()
	return testserver.SendRequest[api.Filter](t, client, "PATCH", getFilterPath(filter), changes)
}

func listFilters(t *testing.T, client *testserver.Client) []api.Filter {
	t.Helper()
	return testserver.SendRequest[api.FilterPage](t, client, "GET", "/filters", nil).Data
}

func TestPersonalFilterIsHiddenEvenFromProjectOwner(t *testing.T) {
	f := newTransparentFixture(t)

	filter := f.createFilter(t, f.contributor, nil)

	assert.Equal(t, []api.Filter{filter}, listFilters(t, f.contributor))
	assert.Empty(t, listFilters(t, f.owner))
	f.owner.Send(t, "DELETE", getFilterPath(filter), nil).RequireProblem(t, 404, "not_found")
}

func TestProjectFilterIsVisibleToMembersOnly(t *testing.T) {
	f := newPrivateFixture(t)

	filter := f.createFilter(t, f.owner, JSON{"scope": "project", "types": []string{"task"}})

	filter.CanEdit = false
	assert.Equal(t, []api.Filter{filter}, listFilters(t, f.contributor))
	assert.Empty(t, listFilters(t, f.CreateUser(t)))
}

func TestProjectFiltersNeedPermission(t *testing.T) {
	f := newTransparentFixture(t)
	shared, personal := f.createFilter(t, f.owner, JSON{"scope": "project"}), f.createFilter(t, f.contributor, nil)

	for _, response := range []testserver.Response{
		f.contributor.Send(t, "POST", "/filters", JSON{"projectId": f.project.ID, "scope": "project", "name": "Mine"}),
		f.contributor.Send(t, "PATCH", getFilterPath(personal), JSON{"scope": "project"}),
		f.contributor.Send(t, "PATCH", getFilterPath(shared), JSON{"scope": "personal"}),
		f.contributor.Send(t, "DELETE", getFilterPath(shared), nil),
	} {
		response.RequireProblem(t, 403, "permission_denied")
	}
}

func TestPermittedContributorEditsProjectFilter(t *testing.T) {
	f := newTransparentFixture(t)
	filter := f.createFilter(t, f.owner, JSON{"scope": "project", "types": []string{"task"}})
	f.owner.UpdateMember(t, f.project, f.contributor, JSON{"canManageProjectFilters": true})

	updated := updateFilter(t, f.contributor, filter, JSON{"name": "Renamed"})

	filter.Name = "Renamed"
	assert.Equal(t, filter, updated)
}

func TestDefaultFilterIsChosenPerUser(t *testing.T) {
	f := newTransparentFixture(t)
	filter := f.createFilter(t, f.owner, JSON{"scope": "project"})

	assert.True(t, updateFilter(t, f.contributor, filter, JSON{"isDefault": true}).IsDefault)

	assert.False(t, listFilters(t, f.owner)[0].IsDefault)
}

func TestNewDefaultFilterReplacesPrevious(t *testing.T) {
	f := newTransparentFixture(t)
	f.createFilter(t, f.owner, JSON{"isDefault": true})

	f.createFilter(t, f.owner, JSON{"projectId": nil, "isDefault": true})

	filters := listFilters(t, f.owner)
	require.Len(t, filters, 2)
	assert.False(t, filters[0].IsDefault)
	assert.True(t, filters[1].IsDefault)
}

func TestFilterKeepsIDOfDeletedTag(t *testing.T) {
	f := newTransparentFixture(t)
	venue, food := f.owner.CreateTag(t, f.project, "venue"), f.owner.CreateTag(t, f.project, "food")
	filter := f.createFilter(t, f.owner, JSON{"tagIds": []uuid.UUID{venue.ID, food.ID}})

	deleteTag(t, f.owner, venue)

	filter.TagNames = []string{"food"}
	assert.Equal(t, []api.Filter{filter}, listFilters(t, f.owner))
}

func TestFilterRefusesNonMembersTag(t *testing.T) {
	f := newTransparentFixture(t)
	nonMember := f.CreateUser(t)
	tag := nonMember.CreateTag(t, nonMember.CreateProject(t, api.ProjectVisibilityPrivate), "secret")

	for _, projectID := range []*uuid.UUID{&f.project.ID, nil} {
		body := JSON{"projectId": projectID, "scope": "personal", "name": "Theirs", "tagIds": []uuid.UUID{tag.ID}}
		f.owner.Send(t, "POST", "/filters", body).RequireFieldError(t, "tagIds")
	}
}

func TestProjectScopeRequiresProject(t *testing.T) {
	f := newTransparentFixture(t)

	f.owner.Send(t, "POST", "/filters", JSON{"scope": "project", "name": "Shared"}).RequireFieldError(t, "projectId")
}

func TestFilterAcrossProjectsHidesTagNamesOfLostProject(t *testing.T) {
	f := newTransparentFixture(t)
	venue := f.owner.CreateTag(t, f.project, "venue")
	f.createFilter(t, f.contributor, JSON{"projectId": nil, "tagIds": []uuid.UUID{venue.ID}})

	f.owner.RemoveMember(t, f.project, f.contributor)

	assert.Empty(t, listFilters(t, f.contributor)[0].TagNames)
}
