package badinput_test

import (
	"bytes"
	"image"
	"image/png"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/config"
	"tercet/server/internal/integration"
	"tercet/server/test/fakecalendar"
	"tercet/server/test/testserver"
)

type JSON = testserver.JSON

const validTime = "2027-03-10T00:00:00Z"

// fixture holds one of every entity, so that generated requests pass the lookups of a handler.
type fixture struct {
	owner, invitee *testserver.Client
	// idsByResource is keyed by a path's first segment, or by "users" or "checklist".
	idsByResource map[string][]uuid.UUID
	// valuesByName holds valid values for the parameters and properties that need particular ones.
	valuesByName map[string][]any
}

func withCheckout(server *testserver.Server) {
	server.Config.Integrations.CheckoutURL = &config.WebURL{Scheme: "https", Host: "checkout.example.com"}
	server.Config.Integrations.CheckoutWebhookSecret = "a-webhook-secret-that-only-tests-use"
}

func newFixture(t *testing.T, server *testserver.Server) *fixture {
	t.Helper()
	owner, contributor, invitee := server.CreateUser(t), server.CreateUser(t), server.CreateUser(t)
	project, deletedProject := owner.CreateProject(t, api.ProjectVisibilityPrivate, contributor), owner.CreateProject(t, api.ProjectVisibilityPrivate)
	owner.DeleteProject(t, deletedProject)
	tag := owner.CreateTag(t, project, "venue")
	note := owner.CreateQuickNote(t, project, JSON{"title": "Draft", "viewScope": "link", "editScope": "link"})
	server.NewAnonymousClient().Send(t, "PATCH", "/shared-notes/"+*note.ShareToken, JSON{"version": 1, "title": "Plan"}).RequireSuccess(t)
	filter := testserver.SendRequest[api.Filter](t, owner, "POST", "/filters", JSON{"projectId": project.ID, "scope": "project", "name": "Venue"})

	f := &fixture{
		owner:   owner,
		invitee: invitee,
		idsByResource: map[string][]uuid.UUID{
			"users":       {contributor.ID, owner.ID},
			"projects":    {project.ID, project.ID, project.ID, deletedProject.ID},
			"invitations": {owner.Invite(t, project, invitee.Email).ID},
			"tags":        {tag.ID},
			"quick-notes": {note.ID},
			"filters":     {filter.ID},
		},
		valuesByName: map[string][]any{
			"email":      {testserver.CreateEmail(), testserver.CreateEmail(), invitee.Email},
			"emails":     {testserver.CreateEmail(), invitee.Email},
			"code":       {"000000"},
			"timeZone":   {"UTC", "Pacific/Kiritimati", "Etc/GMT+12", "Australia/Lord_Howe"},
			"color":      {"#F4C724"},
			"shareToken": {*note.ShareToken},
			"version":    {1, 2, 3, 4},
			"returnUrl":  {integration.AppReturnURL},
			"parentId":   {""},
			"cursor":     {""},
		},
	}
	f.addItems(t, project, tag)
	f.addIntegration(t, project)
	return f
}

func (f *fixture) addItems(t *testing.T, project api.Project, tag api.Tag) {
	entryID := uuid.New()
	task := f.owner.CreateItem(t, project, JSON{
		"dueAt":       validTime,
		"assigneeIds": f.idsByResource["users"],
		"tagIds":      []any{tag.ID},
		"checklist":   []JSON{{"id": entryID, "text": "Tents", "done": false}},
		"recurrence":  JSON{"frequency": "monthly", "interval": 1},
	})
	event := f.owner.CreateItem(t, project, JSON{"type": "event", "startAt": validTime, "endAt": validTime})
	deletedNote := f.owner.CreateItem(t, project, JSON{"type": "note"})
	f.owner.DeleteItem(t, deletedNote)
	var photo bytes.Buffer
	require.NoError(t, png.Encode(&photo, image.NewGray(image.Rect(0, 0, 1, 1))))
	attachment := testserver.DecodeBody[api.Attachment](t, f.owner.UploadFile(t, task, "plan.png", photo.Bytes()).RequireSuccess(t))
	reminder := testserver.SendRequest[api.Reminder](t, f.owner, "POST", testserver.GetItemPath(task)+"/reminders", JSON{"offsetMinutes": 10})

	f.idsByResource["items"] = []uuid.UUID{task.ID, task.ID, event.ID, deletedNote.ID}
	f.idsByResource["checklist"] = []uuid.UUID{entryID}
	f.idsByResource["comments"] = []uuid.UUID{f.owner.CreateComment(t, task, "Agreed").ID}
	f.idsByResource["attachments"] = []uuid.UUID{attachment.ID}
	f.idsByResource["reminders"] = []uuid.UUID{reminder.ID}
}

func (f *fixture) addIntegration(t *testing.T, project api.Project) {
	f.owner.GrantPro(t, nil)
	calendarID := f.owner.Server.Google.AddCalendar(fakecalendar.Calendar{Account: f.owner.Email, Name: "Spring Fair"})
	f.idsByResource["integrations"] = []uuid.UUID{f.owner.Authorize(t, project, api.IntegrationProviderGoogleCalendar, f.owner.Email).ID}
	f.valuesByName["targetId"] = []any{calendarID}
}

// getSender returns a user who may perform the operation.
func (f *fixture) getSender(tested operation) *testserver.Client {
	if tested.OperationID == "acceptInvitation" || tested.OperationID == "declineInvitation" {
		return f.invitee
	}
	return f.owner
}
