package integrations_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/fakecalendar"
)

func TestNewerProviderEditWinsAndItemVersionBecomesComment(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		created, event := c.exportItem(t, JSON{"body": "Bring the map."})
		c.user.UpdateItem(t, created, JSON{"title": "Edited in the app"})
		c.server.Clock.Advance(time.Minute)
		c.fake.EditEvent(event.ID, setTitle("Edited at the provider"))

		c.sync(t)

		assert.Equal(t, "Edited at the provider", c.getOnlyItem(t).Title)
		assert.Equal(t, "Edited at the provider", c.getOnlyEvent(t).Title)
		comments := c.listCommentTexts(t, created, api.CommentKindConflict)
		require.Len(t, comments, 1)
		assert.Regexp(t, `(?s)Edited in the app\nWed 10 Mar 2027, .*\n\nBring the map\.$`, comments[0])
	})
}

func TestNewerItemEditWinsAndProviderVersionBecomesComment(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		created, event := c.exportItem(t)
		c.fake.EditEvent(event.ID, setTitle("Edited at the provider"))
		c.server.Clock.Advance(time.Minute)
		c.user.UpdateItem(t, created, JSON{"title": "Edited in the app"})

		c.sync(t)

		assert.Equal(t, "Edited in the app", c.getOnlyItem(t).Title)
		assert.Equal(t, "Edited in the app", c.getOnlyEvent(t).Title)
		comments := c.listCommentTexts(t, created, api.CommentKindConflict)
		require.Len(t, comments, 1)
		assert.Contains(t, comments[0], "Edited at the provider")
	})
}

func TestLaterStatusChangeDoesNotWinConflict(t *testing.T) {
	c := newConnection(t, google)
	created, event := c.exportItem(t)
	c.user.UpdateItem(t, created, JSON{"title": "Edited in the app"})
	c.server.Clock.Advance(time.Minute)
	c.fake.EditEvent(event.ID, setTitle("Edited at the provider"))
	c.server.Clock.Advance(time.Minute)
	c.user.UpdateItem(t, created, JSON{"status": "completed"})

	c.sync(t)

	assert.Equal(t, "Edited at the provider", c.getOnlyItem(t).Title)
}

func TestEditsToDifferentFieldsCombineWithoutComment(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		created, event := c.exportItem(t)
		c.user.UpdateItem(t, created, JSON{"title": "Council visit"})
		c.fake.EditEvent(event.ID, setStart(eventStart.Add(day)))

		c.sync(t)

		assert.Equal(t, eventStart.Add(day), c.getOnlyItem(t).StartAt.MustGet())
		assert.Equal(t, "Council visit", c.getOnlyEvent(t).Title)
		assert.Empty(t, c.listCommentTexts(t, created, api.CommentKindConflict))
	})
}

func TestProviderEditDuringPushIsMergedNotOverwritten(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		created, event := c.exportItem(t)
		c.user.UpdateItem(t, created, JSON{"title": "Edited in the app"})
		c.server.Clock.Advance(time.Minute)
		c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodPatch, BeforeRequest: func() { c.fake.EditEvent(event.ID, setTitle("Edited at the provider")) }})

		c.server.RunSyncs(t)

		assert.Equal(t, "Edited at the provider", c.getOnlyItem(t).Title)
		assert.Len(t, c.listCommentTexts(t, created, api.CommentKindConflict), 1)
	})
}

func TestReplayedOldVersionDoesNotRevertItem(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		_, oldVersion := c.importEvent(t)
		c.fake.EditEvent(oldVersion.ID, setTitle("Council visit"))
		c.sync(t)
		c.fake.ReplayEvent(oldVersion)

		c.sync(t)

		assert.Equal(t, "Council visit", c.getOnlyItem(t).Title)
	})
}

func TestRejectedEditStaysWithExplanation(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, _ := c.importEvent(t, setInvitation)

		c.user.UpdateItem(t, imported, JSON{"title": "Council visit"})
		c.advanceClock(t, maxRetryDelay)

		assert.Equal(t, "Council visit", c.getOnlyItem(t).Title)
		assert.Len(t, c.listCommentTexts(t, imported, api.CommentKindSystem), 1)
	})
}

func TestRejectedEditIsKeptAsCommentAfterOrganizersEdit(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, invitation := c.importEvent(t, setInvitation)
		c.user.UpdateItem(t, imported, JSON{"body": "Bring the plans"})
		c.server.RunSyncs(t)
		c.fake.EditEvent(invitation.ID, setBody("New agenda"))

		c.sync(t)

		comments := c.listCommentTexts(t, imported, api.CommentKindConflict)
		require.Len(t, comments, 1)
		assert.Contains(t, comments[0], "Bring the plans")
	})
}

func TestRejectedEditIsNotRetried(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, _ := c.importEvent(t, setInvitation)
		c.user.UpdateItem(t, imported, JSON{"title": "Council visit"})
		c.server.RunSyncs(t)
		writeCount := c.countProviderWrites()

		c.advanceClock(t, maxRetryDelay)

		assert.Equal(t, writeCount, c.countProviderWrites())
		assert.Nil(t, c.getIntegration(t).ErrorReason)
	})
}

func TestNewerOfTwoCalendarEditsWinsWhicheverSyncsLast(t *testing.T) {
	first := newConnection(t, google)
	second := connectCalendar(t, first.user, first.project, outlook, account)
	_, olderEdit := first.exportItem(t)
	first.server.Clock.Advance(time.Second)
	first.fake.EditEvent(olderEdit.ID, setTitle("Older edit"))
	first.server.Clock.Advance(time.Second)
	second.fake.EditEvent(second.getOnlyEvent(t).ID, setTitle("Newer edit"))
	first.server.Clock.Advance(time.Second)

	first.sync(t)

	assert.Equal(t, "Newer edit", first.getOnlyItem(t).Title)
	assert.Equal(t, "Newer edit", first.getOnlyEvent(t).Title)
}

func TestProviderEditThatItemCannotStoreIsNotReverted(t *testing.T) {
	c := newConnection(t, google)
	imported, event := c.importEvent(t)
	unstorableEnd := time.Date(9999, 6, 1, 0, 0, 0, 0, time.UTC)
	c.fake.EditEvent(event.ID, func(event *fakecalendar.Event) { event.End = unstorableEnd })

	c.sync(t)

	assert.Equal(t, unstorableEnd, c.getOnlyEvent(t).End)
	assert.Len(t, c.listCommentTexts(t, imported, api.CommentKindSystem), 1)
}
