package items_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/url"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

// filterCases is the file that the app's offline filter is tested against too.
type filterCases struct {
	Now     time.Time
	UserIDs []string
	TagIDs  []uuid.UUID
	Items   []api.Item
	Cases   []struct {
		Name, TimeZone string
		Query          map[string]any
		ExpectedTitles []string
	}
}

func readSharedFixture[T any](t *testing.T, fileName string) T {
	t.Helper()
	content, err := os.ReadFile("../../../test/fixtures/" + fileName)
	require.NoError(t, err)
	var decoded T
	require.NoError(t, json.Unmarshal(content, &decoded))
	return decoded
}

// createFixtureItem replays the history of an item through the API. clients stand for the file's users.
func (f fixture) createFixtureItem(t *testing.T, source api.Item, clients map[string]*testserver.Client) {
	t.Helper()
	assigneeIDs := []uuid.UUID{}
	for _, userID := range source.AssigneeIds {
		assigneeIDs = append(assigneeIDs, clients[userID.String()].ID)
	}
	f.Clock.Set(source.CreatedAt)
	created := f.owner.CreateItem(t, f.project, JSON{
		"id": source.ID, "type": source.Type, "title": source.Title, "allDay": source.AllDay,
		"dueAt": source.DueAt, "startAt": source.StartAt, "endAt": source.EndAt,
		"assigneeIds": assigneeIDs, "tagIds": source.TagIds,
	})
	require.Equal(t, source.SortKey, created.SortKey)
	require.NoError(t, f.DB.Exec("UPDATE items SET pinned = ? WHERE id = ?", source.Pinned, source.ID).Error)

	if actionedAt, err := source.ActionedAt.Get(); err == nil {
		f.Clock.Set(actionedAt)
	}
	if source.Status == api.ItemStatusCompleted {
		f.owner.UpdateItem(t, created, JSON{"status": "completed"})
	}
	for _, userID := range source.ReadByIds {
		clients[userID.String()].UpdateItem(t, created, JSON{"status": "read"})
	}
}

func encodeQuery(query map[string]any, clients map[string]*testserver.Client) url.Values {
	values := url.Values{}
	for name, value := range query {
		elements, isList := value.([]any)
		if !isList {
			elements = []any{value}
		}
		for _, element := range elements {
			values.Add(name, fmt.Sprint(element))
		}
	}
	if assignee, ok := clients[values.Get("assigneeId")]; ok {
		values.Set("assigneeId", assignee.ID.String())
	}
	return values
}

// listAllPages returns every item of a list, two to a page, so that each kind of cursor is used.
func (f fixture) listAllPages(t *testing.T, query url.Values) []api.Item {
	t.Helper()
	query = maps.Clone(query)
	query.Set("limit", "2")
	var items []api.Item
	for {
		page := testserver.SendRequest[api.ItemPage](t, f.owner, "GET", f.getItemsPath()+"?"+query.Encode(), nil)
		items = slices.Concat(items, page.Data)
		if page.NextCursor.IsNull() {
			return items
		}
		query.Set("cursor", page.NextCursor.MustGet())
	}
}

func TestSharedFilterCases(t *testing.T) {
	f := newTransparentFixture(t)
	shared := readSharedFixture[filterCases](t, "item-filter-cases.json")
	clients := map[string]*testserver.Client{shared.UserIDs[0]: f.owner, shared.UserIDs[1]: f.contributor}
	for index, tagID := range shared.TagIDs {
		body := JSON{"id": tagID, "name": fmt.Sprint("tag ", index), "color": "#4CCFCF"}
		f.owner.Send(t, "POST", testserver.GetProjectPath(f.project)+"/tags", body).RequireSuccess(t)
	}
	for _, source := range shared.Items {
		f.createFixtureItem(t, source, clients)
	}
	f.Clock.Set(shared.Now)

	for _, testCase := range shared.Cases {
		t.Run(testCase.Name, func(t *testing.T) {
			setTimeZone(t, f.owner, testCase.TimeZone)
			query := encodeQuery(testCase.Query, clients)

			assert.Equal(t, testCase.ExpectedTitles, listTitles(f.listAllPages(t, query)))
			if !query.Has("from") {
				query.Set("projectId", f.project.ID.String())
				matches := testserver.SendRequest[api.ItemCount](t, f.owner, "GET", "/item-count?"+query.Encode(), nil)
				assert.Len(t, testCase.ExpectedTitles, matches.Count)
			}
		})
	}
}
