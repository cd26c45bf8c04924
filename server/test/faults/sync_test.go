//go:build unix

package faults_test

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"os"
	"sync/atomic"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/application"
	"tercet/server/internal/config"
	"tercet/server/test/fakecalendar"
	"tercet/server/test/testserver"
)

// googleEndpointsVariable makes the test binary run runSyncServer instead of the tests.
const googleEndpointsVariable = "TEST_GOOGLE_ENDPOINTS"

// runSyncServer is the entry point of a process that syncs with a fake provider. The production
// binary cannot, since it has no setting for a provider's address.
func runSyncServer() error {
	configuration, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	dependencies := application.Dependencies{Clock: testserver.NewClock(), Logger: slog.Default()}
	if err := json.Unmarshal([]byte(os.Getenv(googleEndpointsVariable)), &dependencies.Integrations.GoogleEndpoints); err != nil {
		return err
	}
	app, err := application.New(configuration, dependencies)
	if err != nil {
		return err
	}
	return app.Run(context.Background(), application.RunOptions{HasWorker: true})
}

func startSyncServer(t *testing.T, server *testserver.Server) *process {
	t.Helper()
	endpoints, err := json.Marshal(server.Dependencies.Integrations.GoogleEndpoints)
	require.NoError(t, err)
	testBinaryPath, err := os.Executable()
	require.NoError(t, err)
	return startProcess(t, []string{
		googleEndpointsVariable + "=" + string(endpoints),
		"GOOGLE_CLIENT_ID=" + server.Config.Integrations.Google.ClientID,
		"GOOGLE_CLIENT_SECRET=" + server.Config.Integrations.Google.ClientSecret,
		"DATABASE_URL=" + server.Config.DatabaseURL,
		"REDIS_URL=" + server.Config.RedisURL,
		"SMTP_URL=" + server.Config.SMTPURL,
		"MAIL_FROM=" + server.Config.MailFrom,
		"PUBLIC_URL=" + server.Config.PublicURL,
		"LISTEN_ADDRESS=" + server.Config.ListenAddress,
		"SECRET_KEY=" + server.Config.SecretKey,
		"MEDIA_DIRECTORY=" + server.Config.MediaDirectory,
	}, testBinaryPath)
}

func TestSyncOfKilledServerIsFinishedWithoutDuplicates(t *testing.T) {
	t.Parallel()
	redisURL := startRedis(t).getURL()
	server := testserver.New(t, testserver.WithConfig(func(c *config.Config) { c.RedisURL = redisURL }))
	owner := server.CreateUser(t)
	owner.GrantPro(t, nil)
	project := owner.CreateProject(t, api.ProjectVisibilityPrivate)
	calendarID := server.Google.AddCalendar(fakecalendar.Calendar{Account: "ana@example.com", Name: "Spring Fair"})
	integration := owner.Authorize(t, project, api.IntegrationProviderGoogleCalendar, "ana@example.com")
	owner.ConfigureIntegration(t, integration, JSON{"targetId": calendarID})
	server.RunSyncs(t)
	start, end := testserver.StartTime.Add(24*time.Hour), testserver.StartTime.Add(25*time.Hour)
	server.Google.AddEvent(fakecalendar.Event{CalendarID: calendarID, Title: "Imported", Start: start, End: end})
	for _, title := range []string{"Rehearsal", "Site walk"} {
		owner.CreateItem(t, project, JSON{"type": "event", "title": title, "startAt": start, "endAt": end})
	}

	// The provider creates the first event, and the process dies before it learns of that.
	var isRequestReceived atomic.Bool
	killed, markKilled := context.WithCancel(t.Context())
	defer markKilled()
	server.Google.InjectFault(fakecalendar.Fault{Method: http.MethodPost, PathSuffix: "/events", BeforeRequest: func() {
		isRequestReceived.Store(true)
		<-killed.Done()
	}})
	syncServer := startSyncServer(t, server)
	waitUntil(t, "the sync creates an event", isRequestReceived.Load)
	syncServer.kill()
	markKilled()
	waitUntil(t, "the provider has stored the event", func() bool { return len(server.Google.ListEvents(calendarID)) == 2 })
	server.Clock.Advance(2 * time.Minute)
	server.RunSyncs(t)

	var itemTitles, eventTitles []string
	for _, item := range owner.ListItems(t, project, "") {
		itemTitles = append(itemTitles, item.Title)
	}
	for _, event := range server.Google.ListEvents(calendarID) {
		eventTitles = append(eventTitles, event.Title)
	}
	assert.ElementsMatch(t, []string{"Imported", "Rehearsal", "Site walk"}, itemTitles)
	assert.ElementsMatch(t, itemTitles, eventTitles)
}
