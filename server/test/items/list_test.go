package items_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/item"
	"tercet/server/test/testserver"
)

// createItems creates items titled "Task 0" and so on, in one transaction, as the owner.
func (f fixture) createItems(t *testing.T, itemCount int, template item.Draft) []item.Item {
	t.Helper()
	drafts := make([]item.Draft, itemCount)
	for index := range drafts {
		drafts[index] = template
		drafts[index].Type, drafts[index].Title = api.ItemTypeTask, fmt.Sprint("Task ", index)
	}
	var items []item.Item
	require.NoError(t, f.App.Locker.Write(t.Context(), f.project.ID, f.owner.ID, func(write *access.Write) (err error) {
		items, err = f.App.API.Items.Writer.CreateMany(write, drafts)
		return err
	}))
	return items
}

func TestItemsArePagedBy50(t *testing.T) {
	f := newTransparentFixture(t)
	f.createItems(t, 51, item.Draft{})

	firstPage := testserver.SendRequest[api.ItemPage](t, f.owner, "GET", f.getItemsPath(), nil)
	secondPage := testserver.SendRequest[api.ItemPage](t, f.owner, "GET", f.getItemsPath()+"?cursor="+firstPage.NextCursor.MustGet(), nil)

	assert.Len(t, firstPage.Data, 50)
	assert.Equal(t, []string{"Task 50"}, listTitles(secondPage.Data))
	assert.True(t, secondPage.NextCursor.IsNull())
}

func TestBulkCreateKeepsOrder(t *testing.T) {
	f := newPrivateFixture(t)

	f.createItems(t, 3, item.Draft{AssigneeIDs: listIDs(f.contributor)})

	assert.Equal(t, []string{"Task 0", "Task 1", "Task 2"}, listTitles(f.contributor.ListItems(t, f.project, "")))
}

func TestBulkCreateAlertsNobody(t *testing.T) {
	f := newPrivateFixture(t)

	f.createItems(t, 1, item.Draft{AssigneeIDs: listIDs(f.contributor)})

	assert.Empty(t, listAlertKinds(t, f.contributor))
}

func TestPrivateProjectListsOnlyCreatedAndAssignedItems(t *testing.T) {
	f := newPrivateFixture(t)
	f.owner.CreateItem(t, f.project, JSON{"title": "Hidden"})
	f.owner.CreateItem(t, f.project, JSON{"title": "Assigned", "assigneeIds": listIDs(f.contributor)})
	f.contributor.CreateItem(t, f.project, JSON{"title": "Created"})

	assert.ElementsMatch(t, []string{"Assigned", "Created"}, listTitles(f.contributor.ListItems(t, f.project, "")))
	assert.Len(t, f.owner.ListItems(t, f.project, ""), 3)
}

func TestTagFilterStaysWithinVisibility(t *testing.T) {
	f := newPrivateFixture(t)
	venue, food := f.owner.CreateTag(t, f.project, "venue"), f.owner.CreateTag(t, f.project, "food")
	f.owner.CreateItem(t, f.project, JSON{"title": "Hidden", "tagIds": []uuid.UUID{venue.ID, food.ID}})
	f.contributor.CreateItem(t, f.project, JSON{"title": "Created", "tagIds": []uuid.UUID{food.ID}})

	items := f.contributor.ListItems(t, f.project, fmt.Sprintf("tagId=%s&tagId=%s", venue.ID, food.ID))

	assert.Equal(t, []string{"Created"}, listTitles(items))
}

func TestInvalidListParameterIsRefusedByField(t *testing.T) {
	f := newTransparentFixture(t)
	for query, expectedField := range map[string]string{
		"from=2027-03-01":               "to",
		"from=2027-03-02&to=2027-03-01": "to",
		"cursor=abc":                    "cursor",
		"limit=501":                     "limit",
	} {
		f.owner.Send(t, "GET", f.getItemsPath()+"?"+query, nil).RequireFieldError(t, expectedField)
	}
}
