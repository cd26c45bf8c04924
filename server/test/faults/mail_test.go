//go:build unix

package faults_test

import (
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/test/testserver"
)

// reserveRefusingAddress returns a loopback address that refuses connections. It is the client end
// of an open connection, so no other test can listen on it.
func reserveRefusingAddress(t *testing.T) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	connection, err := net.Dial("tcp", listener.Addr().String())
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	return connection.LocalAddr().String()
}

func (d *deployment) startProcessWithoutSMTP(t *testing.T, arguments ...string) *process {
	t.Helper()
	return startProcess(t, append(d.getEnvironment(), "SMTP_URL=smtp://"+reserveRefusingAddress(t)), binaryPath, arguments...)
}

func TestInvitationIsMailedOnceAfterSMTPRefusedConnection(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	owner, project := d.startServer(t).createProject(t)
	worker := d.startProcessWithoutSMTP(t, "worker")
	owner.Invite(t, project, "luis@example.com")
	waitUntil(t, "an attempt is refused", func() bool {
		return len(d.query(t, "SELECT kind FROM outbox WHERE last_error LIKE '%connection refused%'")) > 0
	})

	worker.kill()
	d.startWorker(t)
	d.waitForJobs(t)

	assert.Len(t, d.mail.ListMessages("luis@example.com"), 1)
}

func TestCodeRequestAnswers503WhileSMTPRefusesConnections(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.attachProcess(t, d.startProcessWithoutSMTP(t, "serve", "-worker=false"))

	response := server.NewAnonymousClient().Send(t, http.MethodPost, "/auth/codes", JSON{"email": testserver.CreateEmail()})

	response.RequireProblem(t, http.StatusServiceUnavailable, "mail_unavailable")
}
