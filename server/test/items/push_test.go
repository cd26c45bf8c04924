package items_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/config"
	"tercet/server/test/testserver"
)

// maxGatewayNotifications is the size above which gorush refuses a request.
const maxGatewayNotifications = 100

// fakeGateway records the notifications of gorush requests.
type fakeGateway struct {
	// failingRequestNumber selects a request to answer with 503, counted from 1.
	failingRequestNumber int

	mutex         sync.Mutex
	requestCount  int
	notifications []JSON
}

func (g *fakeGateway) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	var body struct{ Notifications []JSON }
	g.requestCount++
	if g.requestCount == g.failingRequestNumber || json.NewDecoder(request.Body).Decode(&body) != nil {
		writer.WriteHeader(http.StatusServiceUnavailable)
		return
	}
	if len(body.Notifications) > maxGatewayNotifications {
		writer.WriteHeader(http.StatusBadRequest)
		return
	}
	g.notifications = append(g.notifications, body.Notifications...)
}

func (g *fakeGateway) listNotifications() []JSON {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return g.notifications
}

func newGatewayFixture(t *testing.T, gateway *fakeGateway) fixture {
	t.Helper()
	endpoint := httptest.NewServer(gateway)
	t.Cleanup(endpoint.Close)
	return newTransparentFixture(t, testserver.WithConfig(func(edited *config.Config) {
		edited.Push.GatewayURL = endpoint.URL + "/api/push"
	}))
}

func registerDevice(t *testing.T, client *testserver.Client, device JSON) {
	t.Helper()
	client.Send(t, "PUT", "/device", device).RequireSuccess(t)
}

func updateSettings(t *testing.T, client *testserver.Client, changes JSON) api.NotificationSettings {
	t.Helper()
	return testserver.SendRequest[api.NotificationSettings](t, client, "PATCH", "/notification-settings", changes)
}

func (f fixture) assignTask(t *testing.T) api.Item {
	t.Helper()
	return f.owner.CreateItem(t, f.project, JSON{"assigneeIds": listIDs(f.contributor)})
}

// createAlerts gives the contributor alertCount inbox entries, whose pushes are due together.
func (f fixture) createAlerts(t *testing.T, alertCount int) {
	t.Helper()
	task := f.assignTask(t)
	for range alertCount - 1 {
		f.owner.CreateComment(t, task, "Any news?")
	}
}

func TestAssignmentIsPushedOverWebSocket(t *testing.T) {
	f := newTransparentFixture(t)
	connection := f.contributor.ConnectLive(t)
	task := f.assignTask(t)

	f.RunJobs(t)

	alert := connection.WaitForMessage(t, api.LiveMessageTypeAlert).Alert
	assert.Equal(t, &task.ID, alert.ItemID)
	assert.Equal(t, "Book the hall", alert.Title)
	assert.Equal(t, "Ana assigned this to you in "+f.project.Name, alert.Body)
}

func TestDisabledPushIsStillRecordedInInbox(t *testing.T) {
	for name, settings := range map[string]JSON{
		"muted kind": {"mutedKinds": []string{"assigned"}},
		"all kinds":  {"pushEnabled": false},
	} {
		t.Run(name, func(t *testing.T) {
			f := newTransparentFixture(t)
			updateSettings(t, f.contributor, settings)
			f.assignTask(t)

			f.RunJobs(t)

			assert.Empty(t, f.Push.ListAlerts(f.contributor.ID))
			assert.Equal(t, []string{"assigned"}, listAlertKinds(t, f.contributor))
		})
	}
}

func TestSettingsUpdateKeepsOtherFields(t *testing.T) {
	f := newGatewayFixture(t, &fakeGateway{})
	updateSettings(t, f.owner, JSON{"mutedKinds": []string{"commented"}})

	settings := updateSettings(t, f.owner, JSON{"pushEnabled": false})

	assert.Equal(t, api.NotificationSettings{MutedKinds: []api.NotificationKind{"commented"}, GatewayConfigured: true}, settings)
}

func TestPushIsDroppedWhenAccessIsLostBeforeDelivery(t *testing.T) {
	f := newPrivateFixture(t)
	f.owner.UpdateItem(t, f.assignTask(t), JSON{"removeAssigneeIds": listIDs(f.contributor)})

	f.RunJobs(t)

	assert.Empty(t, f.Push.ListAlerts(f.contributor.ID))
}

func TestGatewayGetsNotificationForEachDevice(t *testing.T) {
	gateway := &fakeGateway{}
	f := newGatewayFixture(t, gateway)
	registerDevice(t, f.owner, JSON{"token": "apns-token", "platform": "ios"})
	registerDevice(t, f.owner.CreateSession(t), JSON{"token": "fcm-token", "platform": "android"})
	reminder := createReminder(t, f.owner, f.owner.CreateItem(t, f.project), JSON{"fireAt": "2027-03-01T13:00:00Z"})
	f.Clock.Advance(time.Hour)

	f.RunJobs(t)

	notifications := gateway.listNotifications()
	require.Len(t, notifications, 2)
	ios, android := notifications[0], notifications[1]
	assert.Subset(t, ios, JSON{
		"tokens": []any{"apns-token"}, "platform": 1.0, "topic": "app.tercet", "title": "Book the hall",
		"category": "reminder", "collapse_id": reminder.AlertID,
	})
	assert.Subset(t, android, JSON{"tokens": []any{"fcm-token"}, "platform": 2.0})
	assert.Subset(t, android["data"], JSON{"title": "Book the hall", "categoryId": "reminder", "tag": reminder.AlertID})
}

func TestPushesSentTogetherReachOnlyTheirOwnUsersDevices(t *testing.T) {
	gateway := &fakeGateway{}
	f := newGatewayFixture(t, gateway)
	registerDevice(t, f.contributor, JSON{"token": "first-phone", "platform": "ios"})
	registerDevice(t, f.other, JSON{"token": "second-phone", "platform": "ios"})
	f.owner.CreateItem(t, f.project, JSON{"title": "First", "assigneeIds": listIDs(f.contributor)})
	f.owner.CreateItem(t, f.project, JSON{"title": "Second", "assigneeIds": listIDs(f.other)})

	f.RunJobs(t)

	notifications := gateway.listNotifications()
	require.Len(t, notifications, 2)
	assert.Subset(t, notifications[0], JSON{"tokens": []any{"first-phone"}, "title": "First"})
	assert.Subset(t, notifications[1], JSON{"tokens": []any{"second-phone"}, "title": "Second"})
}

func TestPushesAboveGatewayLimitAreSplitIntoRequests(t *testing.T) {
	gateway := &fakeGateway{}
	f := newGatewayFixture(t, gateway)
	registerDevice(t, f.contributor, JSON{"token": "phone", "platform": "ios"})
	f.createAlerts(t, maxGatewayNotifications+1)

	f.RunJobs(t)

	assert.Len(t, gateway.listNotifications(), maxGatewayNotifications+1)
}

func TestRetryAfterPartialFailureSendsEachPushOnce(t *testing.T) {
	const alertCount, deviceCount = 60, 2
	gateway := &fakeGateway{failingRequestNumber: 2}
	f := newGatewayFixture(t, gateway)
	registerDevice(t, f.contributor, JSON{"token": "phone", "platform": "ios"})
	registerDevice(t, f.contributor.CreateSession(t), JSON{"token": "tablet", "platform": "ios"})
	f.createAlerts(t, alertCount)
	_ = f.App.Jobs.RunDueJobs(t.Context())
	f.Clock.Advance(time.Hour)

	f.RunJobs(t)

	assert.Len(t, gateway.listNotifications(), alertCount*deviceCount)
}

func TestGatewaySkipsReminderThatDeviceScheduled(t *testing.T) {
	gateway := &fakeGateway{}
	f := newGatewayFixture(t, gateway)
	reminder := createReminder(t, f.owner, f.owner.CreateItem(t, f.project), JSON{"fireAt": "2027-03-01T13:00:00Z"})
	registerDevice(t, f.owner, JSON{"token": "phone", "platform": "ios", "scheduledAlertIds": []string{reminder.AlertID}})
	f.Clock.Advance(time.Hour)

	f.RunJobs(t)

	assert.Empty(t, gateway.listNotifications())
}

func TestTokenBelongsToLastAccountThatRegisteredIt(t *testing.T) {
	gateway := &fakeGateway{}
	f := newGatewayFixture(t, gateway)
	registerDevice(t, f.contributor, JSON{"token": "phone", "platform": "ios"})
	registerDevice(t, f.other, JSON{"token": "phone", "platform": "ios"})
	f.assignTask(t)

	f.RunJobs(t)

	assert.Empty(t, gateway.listNotifications())
}

func TestSignOutEndsDeviceRegistration(t *testing.T) {
	f := newTransparentFixture(t)
	registerDevice(t, f.owner, JSON{"token": "phone", "platform": "ios"})

	f.owner.Send(t, "POST", "/auth/sign-out", nil).RequireSuccess(t)

	assert.Zero(t, f.CountRows(t, "devices"))
}

func TestGatewayOutageIsRetried(t *testing.T) {
	gateway := &fakeGateway{failingRequestNumber: 1}
	f := newGatewayFixture(t, gateway)
	registerDevice(t, f.contributor, JSON{"token": "phone", "platform": "ios"})
	f.assignTask(t)
	require.Error(t, f.App.Jobs.RunDueJobs(t.Context()))
	f.Clock.Advance(time.Hour)

	f.RunJobs(t)

	assert.Len(t, gateway.listNotifications(), 1)
}
