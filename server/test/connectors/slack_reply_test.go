package connectors_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/fakeslack"
)

func TestSlackReplyIsEscapedAndOmitsUneditedField(t *testing.T) {
	c := newSlackConnection(t)
	imported, timestamp := c.importMessage(t, "Book the hall")

	c.updateItem(t, imported, JSON{"title": `<!channel> "tea" & cake`})

	replies := c.listReplyTexts(timestamp)
	require.Len(t, replies, 1)
	assert.Regexp(t, `^.+ edited this in Tercet\.\nTitle: &lt;!channel&gt; "tea" &amp; cake$`, replies[0])
}

func TestSlackReplyLabelsBodyAsTheAppDoes(t *testing.T) {
	c := newSlackConnection(t)
	imported, timestamp := c.importMessage(t, "Book the hall")

	c.updateItem(t, imported, JSON{"body": "Ask for 80 chairs"})

	replies := c.listReplyTexts(timestamp)
	require.Len(t, replies, 1)
	assert.Contains(t, replies[0], "\nDetails: Ask for 80 chairs")
}

func TestSlackReplyDoesNotComeBackAsItem(t *testing.T) {
	c := newSlackConnection(t)
	imported, _ := c.importMessage(t, "Book the hall")
	c.updateItem(t, imported, JSON{"body": "Ask for 80 chairs"})

	c.deliverEvents(t)

	assert.Equal(t, "Ask for 80 chairs", c.getOnlyItem(t).Body)
}

func TestSlackGetsNoReplyForStatusChange(t *testing.T) {
	c := newSlackConnection(t)
	imported, timestamp := c.importMessage(t, "Book the hall")

	c.updateItem(t, imported, JSON{"status": "completed"})

	assert.Empty(t, c.listReplyTexts(timestamp))
}

func TestSlackGetsNoReplyForDeletedMessage(t *testing.T) {
	c := newSlackConnection(t)
	imported, timestamp := c.importMessage(t, "Book the hall")
	c.fake.DeleteMessage(channelID, timestamp)
	c.deliverEvents(t)

	c.updateItem(t, imported, JSON{"title": "Book the gym"})

	assert.Zero(t, c.fake.CountRequests("chat.postMessage"))
}

func TestSlackGetsNoReplyForItemHiddenFromInstaller(t *testing.T) {
	c := newSlackConnection(t)
	imported, timestamp := c.importMessage(t, "Book the hall")
	c.disconnect(t)
	c.addInstaller(t)
	c.connect(t, api.ItemTypeTask)

	c.updateItem(t, imported, JSON{"title": "Confidential"})

	assert.Empty(t, c.listReplyTexts(timestamp))
}

func TestSlackRepliesArePostedInOrderAfterOutage(t *testing.T) {
	c := newSlackConnection(t)
	imported, timestamp := c.importMessage(t, "Book the hall")
	c.fake.FailMethod("chat.postMessage", "service_unavailable")
	c.updateItem(t, imported, JSON{"title": "First"})
	c.updateItem(t, imported, JSON{"title": "Second"})

	c.fake.FailMethod("chat.postMessage", "")
	c.advanceClock(t, maxRetryDelay)

	replies := c.listReplyTexts(timestamp)
	require.Len(t, replies, 2)
	assert.Contains(t, replies[0], "First")
	assert.Contains(t, replies[1], "Second")
}

func TestSlackReplyThatSucceedsWithErrorIsNotRepeated(t *testing.T) {
	c := newSlackConnection(t)
	imported, timestamp := c.importMessage(t, "Book the hall")
	c.fake.FailsAfterPosting.Store(true)

	c.updateItem(t, imported, JSON{"title": "Book the gym"})
	c.advanceClock(t, maxRetryDelay)

	assert.Len(t, c.listReplyTexts(timestamp), 1)
	assert.Zero(t, c.server.CountRows(t, "slack_replies"))
}

func TestSlackReplyWaitsForRetryAfter(t *testing.T) {
	c := newSlackConnection(t)
	imported, timestamp := c.importMessage(t, "Book the hall")
	c.fake.FailMethod("chat.postMessage", "ratelimited")
	c.updateItem(t, imported, JSON{"title": "Book the gym"})
	c.fake.FailMethod("chat.postMessage", "")

	c.advanceClock(t, time.Minute-time.Second)
	earlyReplies := c.listReplyTexts(timestamp)
	c.advanceClock(t, time.Second)

	assert.Empty(t, earlyReplies)
	assert.Len(t, c.listReplyTexts(timestamp), 1)
}

func TestSlackRejectedReplyDoesNotBlockLaterOne(t *testing.T) {
	c := newSlackConnection(t)
	imported, timestamp := c.importMessage(t, "Book the hall")
	c.fake.FailMethod("chat.postMessage", "restricted_action_thread_locked")
	c.updateItem(t, imported, JSON{"title": "First"})
	c.fake.FailMethod("chat.postMessage", "")

	c.updateItem(t, imported, JSON{"title": "Second"})

	replies := c.listReplyTexts(timestamp)
	require.Len(t, replies, 1)
	assert.Contains(t, replies[0], "Second")
}

func TestSlackReplyWaitsUntilBotIsBackInChannel(t *testing.T) {
	c := newSlackConnection(t)
	imported, timestamp := c.importMessage(t, "Book the hall")
	c.fake.EditChannel(channelID, "channel_left", func(channel *fakeslack.Channel) { channel.HasBot = false })
	c.updateItem(t, imported, JSON{"title": "Book the gym"})
	c.advanceClock(t, maxRetryDelay)

	c.fake.EditChannel(channelID, "member_joined_channel", func(channel *fakeslack.Channel) { channel.HasBot = true })
	c.advanceClock(t, maxRetryDelay)

	assert.Len(t, c.listReplyTexts(timestamp), 1)
}
