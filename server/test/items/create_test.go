package items_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

func TestCreatedItemIsReturnedUnchanged(t *testing.T) {
	f := newTransparentFixture(t)
	tag := f.owner.CreateTag(t, f.project, "venue")

	created := f.owner.CreateItem(t, f.project, JSON{
		"body":        "Ask about the kitchen",
		"dueAt":       "2027-03-05T17:00:00.123456+01:00",
		"assigneeIds": listIDs(f.contributor),
		"tagIds":      []uuid.UUID{tag.ID},
		"checklist":   []JSON{{"id": uuid.New(), "text": "Call", "done": false}},
		"recurrence":  JSON{"frequency": "weekly", "interval": 1},
	})

	assert.Equal(t, created, f.contributor.GetItem(t, created))
	assert.Equal(t, parseTime(t, "2027-03-05T16:00:00.123Z"), created.DueAt.MustGet())
	assert.Equal(t, -created.CreatedAt.UnixMilli(), created.SortKey)
}

func TestTitleLengthCountsCodePoints(t *testing.T) {
	f := newTransparentFixture(t)
	title := strings.Repeat("🎪", 200)

	created := f.owner.CreateItem(t, f.project, JSON{"title": title})

	assert.Equal(t, title, created.Title)
}

func TestInvalidItemIsRefusedByField(t *testing.T) {
	f := newTransparentFixture(t)
	nonMember := f.CreateUser(t)
	foreignTag := nonMember.CreateTag(t, nonMember.CreateProject(t, api.ProjectVisibilityPrivate), "venue")
	entry := JSON{"id": uuid.New(), "text": "Call", "done": false}
	testCases := map[string]struct {
		fields        JSON
		expectedField string
	}{
		"blank title":            {JSON{"title": " \n"}, "title"},
		"long title":             {JSON{"title": strings.Repeat("a", 201)}, "title"},
		"long body":              {JSON{"body": strings.Repeat("a", 20001)}, "body"},
		"NUL":                    {JSON{"body": "a\x00"}, "body"},
		"event without start":    {JSON{"type": "event"}, "startAt"},
		"task with start":        {JSON{"startAt": "2027-03-05T10:00:00Z"}, "startAt"},
		"end before start":       {JSON{"type": "event", "startAt": "2027-03-05T10:00:00Z", "endAt": "2027-03-05T09:00:00Z"}, "endAt"},
		"all-day with a time":    {JSON{"allDay": true, "dueAt": "2027-03-05T00:00:00+01:00"}, "dueAt"},
		"year 10000 in UTC":      {JSON{"dueAt": "9999-12-31T23:00:00-05:00"}, "dueAt"},
		"non-member as assignee": {JSON{"assigneeIds": listIDs(nonMember)}, "assigneeIds"},
		"foreign tag":            {JSON{"tagIds": []uuid.UUID{foreignTag.ID}}, "tagIds"},
		"repeated checklist ID":  {JSON{"checklist": []JSON{entry, entry}}, "checklist"},
		"recurrence without due": {JSON{"recurrence": JSON{"frequency": "daily", "interval": 1}}, "recurrence"},
		"unknown time zone": {
			JSON{"dueAt": "2027-03-05T10:00:00Z", "recurrence": JSON{"frequency": "daily", "interval": 1, "timeZone": "Mars/Base"}},
			"recurrence.timeZone",
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			body := JSON{"type": "task", "title": "Book the hall"}
			maps.Copy(body, testCase.fields)

			response := f.owner.Send(t, "POST", f.getItemsPath(), body)

			response.RequireFieldError(t, testCase.expectedField)
			assert.Zero(t, f.CountRows(t, "items"))
		})
	}
}

func TestInviteeCannotBeAssigned(t *testing.T) {
	f := newTransparentFixture(t)
	invitee := f.CreateUser(t)
	f.owner.Invite(t, f.project, invitee.Email)

	response := f.owner.Send(t, "POST", f.getItemsPath(), JSON{"type": "task", "title": "Book the hall", "assigneeIds": listIDs(invitee)})

	assert.Equal(t, "not_member", response.RequireFieldError(t, "assigneeIds").Code)
}

func TestStaleAssigneeAndTagAreSkippedAndReported(t *testing.T) {
	f := newTransparentFixture(t)
	tag := f.owner.CreateTag(t, f.project, "venue")
	deleteTag(t, f.owner, tag)
	f.owner.RemoveMember(t, f.project, f.other)

	created := f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.other, f.contributor), "tagIds": []uuid.UUID{tag.ID}})

	assert.Equal(t, listIDs(f.contributor), created.AssigneeIds)
	assert.Equal(t, new(listIDs(f.other)), created.SkippedAssigneeIds)
	assert.Empty(t, created.TagIds)
	assert.Equal(t, &[]uuid.UUID{tag.ID}, created.SkippedTagIds)
}

func TestRetriedCreateMakesOneItemAndOneAlert(t *testing.T) {
	f := newTransparentFixture(t)
	key := testserver.WithNewIdempotencyKey()
	body := JSON{"id": uuid.New(), "type": "task", "title": "Book the hall", "assigneeIds": listIDs(f.contributor)}
	created := testserver.SendRequest[api.Item](t, f.owner, "POST", f.getItemsPath(), body, key)

	for range 2 {
		assert.Equal(t, created, testserver.SendRequest[api.Item](t, f.owner, "POST", f.getItemsPath(), body, key))
	}

	assert.Equal(t, 1, f.CountRows(t, "items"))
	assert.Equal(t, []string{"assigned"}, listAlertKinds(t, f.contributor))
}

func TestCreateWithExistingIDOverwritesNothing(t *testing.T) {
	f := newPrivateFixture(t)
	existing := f.owner.CreateItem(t, f.project)

	response := f.contributor.Send(t, "POST", f.getItemsPath(), JSON{"id": existing.ID, "type": "note", "title": "Mine now"})

	response.RequireProblem(t, 409, "id_conflict")
	assert.Equal(t, existing, f.owner.GetItem(t, existing))
}
