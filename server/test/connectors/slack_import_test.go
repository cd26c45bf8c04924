package connectors_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/internal/integration/slacksync"
	"tercet/server/test/fakeslack"
	"tercet/server/test/testserver"
)

func TestSlackMessageBecomesInstallersItemWithReadableText(t *testing.T) {
	c := newSlackConnection(t)
	general := fakeslack.GetChannelID(account, "general")

	imported, _ := c.importMessage(t, "Ask <@U0MARTA> &amp; <@U0GONE>\nSee <#"+general+">, <#G0HIDDEN> and <https://example.com|the plan>")

	assert.Equal(t, api.ItemTypeTask, imported.Type)
	assert.Equal(t, c.installer.ID, imported.CreatedBy)
	assert.Equal(t, "Ask @Marta Ruiz & @someone", imported.Title)
	assert.Equal(t, imported.Title+"\nSee #general, #private-channel and the plan (https://example.com)\n\nPosted by Luis Ortega in Slack", imported.Body)
	require.Len(t, imported.ExternalRefs, 1)
	assert.Equal(t, "spring-fair", imported.ExternalRefs[0].Name)
}

func TestSlackEventStartsAtMessageTimeAndLastsOneHour(t *testing.T) {
	c := newUnconnectedSlack(t)
	c.connect(t, api.ItemTypeEvent)
	c.server.Clock.Advance(time.Second)

	imported, _ := c.importMessage(t, "Site walk")

	expectedStart := testserver.StartTime.Add(time.Second)
	assert.WithinDuration(t, expectedStart, imported.StartAt.MustGet(), 0)
	assert.WithinDuration(t, expectedStart.Add(time.Hour), imported.EndAt.MustGet(), 0)
}

func TestSlackFileWithoutTextIsTitledByItsName(t *testing.T) {
	c := newSlackConnection(t)

	c.fake.PostMessage(channelID, fakeslack.Message{User: fakeslack.LuisID, Subtype: "file_share", Files: []fakeslack.File{{Name: "<v2> plan.pdf"}}})
	c.deliverEvents(t)

	assert.Equal(t, "<v2> plan.pdf", c.getOnlyItem(t).Title)
}

func TestSlackBotMessagesJoinsAndRepliesCreateNothing(t *testing.T) {
	c := newSlackConnection(t)
	parent := c.postMessage("Book the hall")

	for _, message := range []fakeslack.Message{
		{BotID: "B0OTHER"}, {Subtype: "bot_message"}, {Subtype: "channel_join"},
		{ThreadTimestamp: parent}, {ThreadTimestamp: parent, Subtype: "thread_broadcast"},
	} {
		message.User, message.Text = fakeslack.LuisID, "Ignored"
		c.editMessage(c.fake.PostMessage(channelID, message), "Still ignored")
	}
	c.deliverEvents(t)
	c.advanceClock(t, slacksync.HistoryScanInterval)

	assert.Equal(t, "Book the hall", c.getOnlyItem(t).Title)
}

func TestSlackMessageOfAnotherChannelCreatesNothing(t *testing.T) {
	c := newSlackConnection(t)
	c.configure(t, JSON{"targetId": fakeslack.GetChannelID(account, "general"), "itemType": "task"})

	c.postMessage("Book the hall")
	c.deliverEvents(t)

	assert.Empty(t, c.listItems(t))
}

func TestSlackMessageFromBeforeConnectionCreatesNothingWhenEdited(t *testing.T) {
	c := newUnconnectedSlack(t)
	c.authorize(t, api.IntegrationProviderSlack)
	c.listTargetNames(t, "")
	timestamp := c.postMessage("Old news")
	c.server.Clock.Advance(time.Minute)
	c.configure(t, JSON{"targetId": channelID, "itemType": "task"})

	c.editMessage(timestamp, "Old news, edited")
	c.deliverEvents(t)

	assert.Empty(t, c.listItems(t))
}

func TestSlackMessageFromRetryAndHistoryIsImportedOnce(t *testing.T) {
	c := newSlackConnection(t)
	c.postMessage("Book the hall")
	events := c.fake.TakeEvents()

	for range 2 {
		require.NoError(t, c.fake.DeliverEvents(events...))
		c.advanceClock(t, slacksync.HistoryScanInterval)
	}

	assert.Len(t, c.listItems(t), 1)
}

func TestSlackEventsInReverseOrderKeepLatestText(t *testing.T) {
	c := newSlackConnection(t)
	timestamp := c.postMessage("First")
	c.editMessage(timestamp, "Second")
	c.editMessage(timestamp, "Third")

	for _, event := range slices.Backward(c.fake.TakeEvents()) {
		require.NoError(t, c.fake.DeliverEvents(event))
		c.server.RunSyncs(t)
	}

	assert.Equal(t, "Third", c.getOnlyItem(t).Title)
}

func TestSlackEditUpdatesItemWithoutReply(t *testing.T) {
	c := newSlackConnection(t)
	_, timestamp := c.importMessage(t, "Book the hall")

	c.editMessage(timestamp, "Book the gym")
	c.deliverEvents(t)

	assert.Equal(t, "Book the gym", c.getOnlyItem(t).Title)
	assert.Empty(t, c.listReplyTexts(timestamp))
}

func TestSlackEditKeepsAppTitleWhenFirstLineIsUnchanged(t *testing.T) {
	c := newSlackConnection(t)
	imported, timestamp := c.importMessage(t, "Book the hall")
	c.updateItem(t, imported, JSON{"title": "Edited in the app"})

	c.editMessage(timestamp, "Book the hall")
	c.deliverEvents(t)
	c.editMessage(timestamp, "Book the hall\nBy Friday")
	c.deliverEvents(t)

	assert.Equal(t, "Edited in the app", c.getOnlyItem(t).Title)
	assert.Contains(t, c.getOnlyItem(t).Body, "By Friday")
}

func TestSlackEditSavesOverwrittenAppTextAsComment(t *testing.T) {
	c := newSlackConnection(t)
	imported, timestamp := c.importMessage(t, "Book the hall")
	c.updateItem(t, imported, JSON{"body": "Ask for 80 chairs"})

	c.editMessage(timestamp, "Book the gym")
	c.deliverEvents(t)

	assert.Equal(t, []string{"Ask for 80 chairs"}, c.listCommentTexts(t, imported, api.CommentKindConflict))
}

func TestSlackEditDoesNotRecreateDeletedItem(t *testing.T) {
	c := newSlackConnection(t)
	imported, timestamp := c.importMessage(t, "Book the hall")
	c.owner.DeleteItem(t, imported)

	c.editMessage(timestamp, "Book the gym")
	c.deliverEvents(t)

	assert.Empty(t, c.listItems(t))
}

func TestSlackTombstoneKeepsItem(t *testing.T) {
	c := newSlackConnection(t)
	_, timestamp := c.importMessage(t, "Book the hall")

	c.fake.EditMessage(channelID, timestamp, func(message *fakeslack.Message) {
		message.Subtype, message.Text = "tombstone", "This message was deleted."
	})
	c.deliverEvents(t)

	assert.Equal(t, "Book the hall", c.getOnlyItem(t).Title)
}

func TestSlackMessageDeletionKeepsItem(t *testing.T) {
	c := newSlackConnection(t)
	_, timestamp := c.importMessage(t, "Book the hall")

	c.fake.DeleteMessage(channelID, timestamp)
	c.deliverEvents(t)

	assert.Equal(t, "Book the hall", c.getOnlyItem(t).Title)
}

func TestSlackHistoryRecoversMissedMessagesAtOnePagePerMinute(t *testing.T) {
	c := newSlackConnection(t)
	const messageCount = fakeslack.HistoryPageSize + 2
	for index := range messageCount {
		c.postMessage(fmt.Sprint("Missed ", index))
	}

	c.advanceClock(t, slacksync.HistoryScanInterval)
	c.owner.SyncIntegration(t, c.integration)
	firstPageCount := len(c.listItems(t))
	c.advanceClock(t, time.Minute)

	assert.Equal(t, fakeslack.HistoryPageSize, firstPageCount)
	assert.Len(t, c.listItems(t), messageCount)
	assert.Equal(t, 3, c.fake.CountRequests("conversations.history"), "one request on connecting, and one per page")
}

func TestSlackHistoryRecoversMissedEditOfRecentMessage(t *testing.T) {
	c := newSlackConnection(t)
	_, timestamp := c.importMessage(t, "Book the hall")
	c.server.Clock.Advance(time.Minute)
	c.editMessage(timestamp, "Book the gym")

	c.advanceClock(t, slacksync.HistoryScanInterval)

	assert.Equal(t, "Book the gym", c.getOnlyItem(t).Title)
}

func TestSlackHistoryRateLimitDoesNotDelayEvents(t *testing.T) {
	c := newSlackConnection(t)
	c.fake.FailMethod("conversations.history", "ratelimited")
	c.advanceClock(t, slacksync.HistoryScanInterval)

	imported, _ := c.importMessage(t, "Book the hall")

	assert.Equal(t, "Book the hall", imported.Title)
}

func TestSlackLinkOutlivesDisconnect(t *testing.T) {
	c := newSlackConnection(t)
	_, timestamp := c.importMessage(t, "Book the hall")
	c.disconnect(t)
	c.server.Clock.Advance(time.Hour)
	c.connect(t, api.ItemTypeTask)

	c.editMessage(timestamp, "Book the gym")
	c.deliverEvents(t)

	assert.Equal(t, "Book the gym", c.getOnlyItem(t).Title)
}
