//go:build unix

package faults_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestMetricsReportRequestsSocketsPoolAndBacklog(t *testing.T) {
	t.Parallel()
	server := newDeployment(t).startServer(t)
	owner, project := server.createProject(t)
	owner.Invite(t, project, "luis@example.com")
	owner.ConnectLive(t)

	metrics := server.scrapeMetrics(t)

	assert.Contains(t, metrics, `tercet_http_request_duration_seconds_count{method="POST",route="/api/v1/projects/:id/invitations",status="201"} 1`)
	assert.Contains(t, metrics, "tercet_websockets 1")
	assert.Contains(t, metrics, `go_sql_max_open_connections{db_name="tercet"} 4`)
	assert.Contains(t, metrics, `tercet_jobs{state="due"} 1`)
}

func TestMetricsReportJobAttempts(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.attachProcess(t, startProcess(t, d.getEnvironment(), binaryPath, "serve"))
	owner, project := server.createProject(t)

	owner.Invite(t, project, "luis@example.com")
	d.waitForJobs(t)

	assert.Contains(t, server.scrapeMetrics(t), `tercet_job_duration_seconds_count{kind="invitation.mail",outcome="success"} 1`)
}

func TestUnmatchedRequestAddsNoLabelValue(t *testing.T) {
	t.Parallel()
	server := newDeployment(t).startServer(t)

	server.NewAnonymousClient().SendToURL(t, "INVENTED", server.URL+"/invented", nil)

	assert.NotContains(t, strings.ToLower(server.scrapeMetrics(t)), "invented")
}

func TestPublicListenerServesNoMetrics(t *testing.T) {
	t.Parallel()
	server := newDeployment(t).startServer(t)

	response := server.NewAnonymousClient().SendToURL(t, http.MethodGet, server.URL+"/metrics", nil)

	assert.Equal(t, http.StatusNotFound, response.Status)
}
