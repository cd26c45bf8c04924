package integrations_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/server/test/fakecalendar"
	"tercet/server/test/testserver"
)

func TestSecondWorkerDoesNotSyncSameIntegration(t *testing.T) {
	c := newConnection(t, google)
	var readCountBefore, readCountAfter int
	c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodPost, BeforeRequest: func() {
		readCountBefore = c.fake.CountRequests(http.MethodGet)
		c.user.Send(t, http.MethodPost, testserver.GetIntegrationPath(c.integration)+"/sync", nil)
		c.server.RunJobs(t)
		readCountAfter = c.fake.CountRequests(http.MethodGet)
	}})

	c.exportItem(t)

	assert.Equal(t, readCountBefore, readCountAfter)
}

func TestSyncOfStalledWorkerIsTakenOverWithoutDuplicate(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodPost, BeforeRequest: func() { c.advanceClock(t, 2*time.Minute) }})

		c.exportItem(t)
		c.sync(t)

		assert.Len(t, c.listEvents(), 1)
		assert.Len(t, c.listItems(t), 1)
	})
}

func TestDisconnectDuringSyncStopsIt(t *testing.T) {
	c := newConnection(t, google)
	c.createItem(t)
	c.createItem(t)
	c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodPost, BeforeRequest: func() { c.disconnect(t) }})

	c.server.RunSyncs(t)

	assert.Len(t, c.listEvents(), 1)
}
