//go:build unix

package faults_test

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	contract "tercet/server/api"
	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

const (
	writerCount = 6
	// writeCountBeforeFault is how many writes are acknowledged before a fault is injected.
	writeCountBeforeFault = 30
)

// writeLoad creates items concurrently. An item's title is its request's idempotency key.
type writeLoad struct {
	writers sync.WaitGroup

	mutex            sync.Mutex
	acknowledgedKeys []string
	// failureStatuses has 0 for a request without a response.
	failureStatuses []int
	sentKeys        []string
}

// startWriteLoad returns while writes are in progress. Each writer stops at its first failure.
func startWriteLoad(t *testing.T, client *testserver.Client, project api.Project) *writeLoad {
	load := &writeLoad{}
	t.Cleanup(load.writers.Wait)
	for range writerCount {
		load.writers.Go(func() {
			for status := http.StatusCreated; status == http.StatusCreated; {
				key := uuid.NewString()
				status = sendWrite(t.Context(), client, project, key)
				load.record(key, status)
			}
		})
	}
	waitUntil(t, "writes are acknowledged", func() bool {
		load.mutex.Lock()
		defer load.mutex.Unlock()
		return len(load.acknowledgedKeys) >= writeCountBeforeFault
	})
	return load
}

func (l *writeLoad) record(key string, status int) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.sentKeys = append(l.sentKeys, key)
	if status == http.StatusCreated {
		l.acknowledgedKeys = append(l.acknowledgedKeys, key)
	} else {
		l.failureStatuses = append(l.failureStatuses, status)
	}
}

// replay repeats every write, as an app does that has received none of the responses.
func (l *writeLoad) replay(t *testing.T, client *testserver.Client, project api.Project) {
	for _, key := range l.sentKeys {
		waitUntil(t, "the write is accepted", func() bool {
			status := sendWrite(t.Context(), client, project, key)
			require.Contains(t, []int{http.StatusCreated, http.StatusServiceUnavailable}, status)
			return status == http.StatusCreated
		})
	}
}

// sendWrite returns the response's status, or 0 if there is no response.
func sendWrite(ctx context.Context, client *testserver.Client, project api.Project, key string) int {
	url := client.Server.URL + contract.BasePath + testserver.GetProjectPath(project) + "/items"
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, url, strings.NewReader(fmt.Sprintf(`{"type":"task","title":%q}`, key)))
	if err != nil {
		return 0
	}
	request.Header = http.Header{"Authorization": {"Bearer " + client.Token}, "Content-Type": {"application/json"}, "Idempotency-Key": {key}}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return 0
	}
	_ = response.Body.Close()
	return response.StatusCode
}

func TestServerKilledDuringWritesLosesAndDoublesNone(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startServer(t)
	owner, project := server.createProject(t)
	load := startWriteLoad(t, owner, project)

	server.kill()
	load.writers.Wait()
	storedTitles := d.query(t, "SELECT title FROM items")
	load.replay(t, owner.WithServer(d.startServer(t).Server), project)

	assert.Subset(t, storedTitles, load.acknowledgedKeys)
	assert.ElementsMatch(t, load.sentKeys, d.query(t, "SELECT title FROM items"))
}

// This test is not parallel, because every test shares the cluster.
func TestPostgresCrashAnswers503AndRecoversWithoutRestart(t *testing.T) {
	d := newDeployment(t)
	server := d.startServer(t)
	d.startWorker(t).waitForURL(t, "metrics")
	owner, project := server.createProject(t)
	load := startWriteLoad(t, owner, project)

	require.NoError(t, cluster.crash())
	load.writers.Wait()
	readDuringOutage := owner.Send(t, http.MethodGet, "/projects", nil)
	readinessDuringOutage := owner.SendToURL(t, http.MethodGet, server.URL+"/readyz", nil)
	require.NoError(t, cluster.start())
	storedTitles := d.query(t, "SELECT title FROM items")
	load.replay(t, owner, project)

	assert.Subset(t, []int{http.StatusServiceUnavailable}, load.failureStatuses)
	readDuringOutage.RequireProblem(t, http.StatusServiceUnavailable, "unavailable")
	assert.Equal(t, http.StatusServiceUnavailable, readinessDuringOutage.Status)
	assert.Subset(t, storedTitles, load.acknowledgedKeys)
	assert.ElementsMatch(t, load.sentKeys, d.query(t, "SELECT title FROM items"))

	createReminder(t, owner, project, "After the crash")
	d.makeRemindersDue(t)
	d.waitForJobs(t)
	assert.Equal(t, []string{"After the crash"}, d.gateway.listTitles())
}
