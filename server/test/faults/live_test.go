//go:build unix

package faults_test

import (
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
)

func TestChangeReachesSocketOnAnotherServer(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	owner, project := d.startServer(t).createProject(t)
	socket := owner.WithServer(d.startServer(t).Server).ConnectLive(t)
	d.waitForSubscribers(t, 2)

	owner.CreateItem(t, project)

	assert.Equal(t, project.ID, *socket.WaitForMessage(t, api.LiveMessageTypeProjectChanged).ProjectID)
}

func TestAlertOfWorkerReachesSocketsOnBothServers(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	owner, project := d.startServer(t).createProject(t)
	createReminder(t, owner, project, "Book the hall")
	firstSocket, secondSocket := owner.ConnectLive(t), owner.WithServer(d.startServer(t).Server).ConnectLive(t)
	d.startWorker(t)
	d.waitForSubscribers(t, 3)

	d.makeRemindersDue(t)

	assert.Equal(t, "Book the hall", firstSocket.WaitForMessage(t, api.LiveMessageTypeAlert).Alert.Title)
	assert.Equal(t, "Book the hall", secondSocket.WaitForMessage(t, api.LiveMessageTypeAlert).Alert.Title)
}

func TestLiveUpdatesCrossServersAgainAfterRedisRestarts(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	owner, project := d.startServer(t).createProject(t)
	otherServer := d.startServer(t)
	d.waitForSubscribers(t, 2)
	d.redis.kill()
	socket := owner.WithServer(otherServer.Server).ConnectLive(t)
	owner.CreateItem(t, project)
	var isNotified atomic.Bool
	go func() {
		var message api.LiveMessage
		for socket.SetReadDeadline(time.Time{}) == nil && socket.ReadJSON(&message) == nil {
			isNotified.CompareAndSwap(false, message.Type == api.LiveMessageTypeProjectChanged)
		}
	}()

	d.redis.start(t)
	d.waitForSubscribers(t, 2)

	// An update that is published before the sender has reconnected is lost.
	waitUntil(t, "a change reaches the other server's socket", func() bool {
		owner.CreateItem(t, project)
		return isNotified.Load()
	})
}
