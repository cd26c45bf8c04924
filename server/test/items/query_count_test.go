package items_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

func TestQueryCountDoesNotDependOnRowCount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	statementCount := server.CountStatements(t)
	owner, reader := server.CreateUser(t), server.CreateUser(t)
	project := owner.CreateProject(t, api.ProjectVisibilityPrivate, reader)
	projectPath := testserver.GetProjectPath(project)
	thread := owner.CreateItem(t, project, testserver.JSON{"assigneeIds": []uuid.UUID{reader.ID}})
	addRows := func(index int) {
		member := server.CreateUser(t)
		owner.AddMember(t, project, member)
		member.CreateProject(t, api.ProjectVisibilityTransparent, reader)
		tag := owner.CreateTag(t, project, fmt.Sprint("Tag ", index))
		owner.CreateItem(t, project, testserver.JSON{
			"title": "Venue", "dueAt": testserver.StartTime,
			"assigneeIds": []uuid.UUID{reader.ID, member.ID}, "tagIds": []uuid.UUID{tag.ID},
		})
		owner.CreateComment(t, thread, "About the venue")
		reader.Send(t, http.MethodPost, projectPath+"/quick-notes", testserver.JSON{"title": "Venue"}).RequireSuccess(t)
	}
	countByPath := func() map[string]int64 {
		counts := map[string]int64{}
		for _, path := range []string{
			projectPath + "/items", projectPath + "/members", projectPath + "/workloads", projectPath + "/tags",
			projectPath + "/quick-notes", projectPath + "/changes?cursor=" + project.ChangeCursor,
			testserver.GetItemPath(thread) + "/comments", "/projects", "/focus", "/search?query=venue", "/notifications",
		} {
			statementCount.Store(0)
			reader.Send(t, http.MethodGet, path, nil).RequireSuccess(t)
			counts[path] = statementCount.Load()
		}
		return counts
	}
	addRows(0)
	expected := countByPath()

	for index := 1; index < 5; index++ {
		addRows(index)
	}

	assert.Equal(t, expected, countByPath())
}

func TestItemPageTakesAtMostFiveQueries(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	statementCount := server.CountStatements(t)
	owner := server.CreateUser(t)
	project := owner.CreateProject(t, api.ProjectVisibilityPrivate)
	owner.CreateItem(t, project)
	owner.CreateItem(t, project, testserver.JSON{"status": "completed"})
	statementCount.Store(0)

	items := owner.ListItems(t, project, "")

	assert.Len(t, items, 2)
	assert.LessOrEqual(t, statementCount.Load(), int64(5))
}

func TestCommentWithAlertTakesAtMostSevenStatements(t *testing.T) {
	f := newTransparentFixture(t)
	statementCount := f.CountStatements(t)
	path := testserver.GetItemPath(f.assignTask(t)) + "/comments"
	statementCount.Store(0)

	f.owner.Send(t, http.MethodPost, path, JSON{"text": "Any news?"}, testserver.WithHeader("Idempotency-Key", uuid.NewString())).RequireSuccess(t)

	assert.LessOrEqual(t, statementCount.Load(), int64(7))
}
