//go:build unix

package faults_test

import (
	"fmt"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestJobOfKilledWorkerIsFinishedByAnother(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	owner, project := d.startServer(t).createProject(t)
	createReminder(t, owner, project, "Book the hall")
	d.gateway.isBlocking.Store(true)
	worker := d.startWorker(t)
	d.makeRemindersDue(t)
	d.gateway.waitForRequest(t)

	worker.kill()
	d.gateway.isBlocking.Store(false)
	d.startWorker(t)
	d.waitForJobs(t)

	assert.Equal(t, []string{"Book the hall"}, d.gateway.listTitles())
	assert.Len(t, owner.ListNotifications(t), 1)
}

func TestJobsRunOnceAfterRedisIsFlushed(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	owner, project := d.startServer(t).createProject(t)
	createReminder(t, owner, project, "First")
	d.gateway.isBlocking.Store(true)
	d.startWorker(t)
	d.makeRemindersDue(t)
	d.gateway.waitForRequest(t)
	createReminder(t, owner, project, "Second")
	d.makeRemindersDue(t)
	waitUntil(t, "Redis holds the other job", func() bool {
		tasks, err := asynq.NewInspectorFromRedisClient(d.redis.client).ListPendingTasks(d.getNamespace())
		return err == nil && len(tasks) > 0
	})

	require.NoError(t, d.redis.client.FlushAll(t.Context()).Err())
	close(d.gateway.unblocked)
	d.waitForJobs(t)

	assert.ElementsMatch(t, []string{"First", "Second"}, d.gateway.listTitles())
	assert.Len(t, owner.ListItems(t, project, ""), 2)
}

func TestReadsWritesAndJobsContinueWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	owner, project := d.startServer(t).createProject(t)
	d.startWorker(t)
	d.waitForSubscribers(t, 2)

	d.redis.kill()
	createReminder(t, owner, project, "Book the hall")
	d.makeRemindersDue(t)
	d.waitForJobs(t)

	assert.Len(t, owner.ListItems(t, project, ""), 1)
	assert.Equal(t, []string{"Book the hall"}, d.gateway.listTitles())
}

func TestTwoWorkersFireEachReminderOnce(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	owner, project := d.startServer(t).createProject(t)
	d.startServer(t)
	d.startWorker(t)
	d.startWorker(t)
	titles := make([]string, 30)
	for index := range titles {
		titles[index] = fmt.Sprint("Task ", index)
		createReminder(t, owner, project, titles[index])
	}
	d.waitForSubscribers(t, 4)

	d.makeRemindersDue(t)
	d.waitForJobs(t)

	assert.ElementsMatch(t, titles, d.gateway.listTitles())
	assert.Len(t, owner.ListNotifications(t), len(titles))
}
