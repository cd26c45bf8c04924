//go:build unix

package faults_test

import (
	"net/http"
	"os"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

func TestSubscriptionCommandGrantsPro(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	user := d.startServer(t).CreateUser(t)
	command := exec.Command(binaryPath, "subscription", "grant", user.Email)
	command.Env = d.getEnvironment()

	require.NoError(t, runCommand(command))

	subscription := testserver.SendRequest[api.Subscription](t, user, http.MethodGet, "/subscription", nil)
	assert.Equal(t, api.EntitlementPro, subscription.Entitlement)
}

func TestSubscriptionCommandNotifiesOpenApps(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	user := d.startServer(t).CreateUser(t)
	socket := user.ConnectLive(t)
	d.waitForSubscribers(t, 1)
	command := exec.Command(binaryPath, "subscription", "grant", user.Email)
	command.Env = d.getEnvironment()

	require.NoError(t, runCommand(command))

	message := socket.WaitForMessage(t, api.LiveMessageTypeResourceChanged)
	assert.Equal(t, new(api.UserResourceSubscription), message.Resource)
}

func TestMigrateCommandNeedsOnlyDatabaseURL(t *testing.T) {
	t.Parallel()
	databaseName := cluster.createDatabase(t)
	command := exec.Command(binaryPath, "migrate")
	command.Env = []string{"DATABASE_URL=" + cluster.getURL(databaseName)}

	require.NoError(t, runCommand(command))

	assert.Equal(t, []string{"0"}, cluster.query(t, databaseName, "SELECT count(*)::text FROM items"))
}

func TestUnusableMediaDirectoryStopsTheStart(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.mediaDirectory = os.DevNull
	command := exec.Command(binaryPath, "worker")
	command.Env = d.getEnvironment()

	err := runCommand(command)

	assert.ErrorContains(t, err, "MEDIA_DIRECTORY")
}
