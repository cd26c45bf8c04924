package integrations_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

func (c *connection) addEvents(eventCount int) {
	for index := range eventCount {
		c.fake.AddEvent(c.buildEvent(setStart(eventStart.Add(time.Duration(index) * time.Hour))))
	}
}

func TestFirstSyncOf5000EventsWorksInBatches(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		const eventCount = 5000
		c.addEvents(eventCount)
		c.fake.ExpireCursors()
		statementCount, writeCount := c.server.CountStatements(t), c.countProviderWrites()

		c.sync(t)

		assert.Less(t, statementCount.Load(), int64(eventCount/5))
		assert.Less(t, c.fake.CountRequests(http.MethodGet), eventCount/100)
		assert.Equal(t, writeCount, c.countProviderWrites())
		assert.Equal(t, eventCount, c.server.CountRows(t, "items"))
	})
}

func BenchmarkFirstSync(b *testing.B) {
	for _, eventCount := range []int{1250, 2500, 5000} {
		b.Run(fmt.Sprint(eventCount, " events"), func(b *testing.B) {
			user := testserver.New(b).CreateUser(b)
			user.GrantPro(b, nil)
			for b.Loop() {
				b.StopTimer()
				c := connectCalendar(b, user, user.CreateProject(b, api.ProjectVisibilityPrivate), google, account)
				c.addEvents(eventCount)
				b.StartTimer()
				c.sync(b)
			}
		})
	}
}
