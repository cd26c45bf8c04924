package connectors_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/fakeslack"
)

var channelID = fakeslack.GetChannelID(account, "spring-fair")

type slackConnection struct {
	connection
	fake *fakeslack.Server
}

func newUnconnectedSlack(t *testing.T) *slackConnection {
	base := newConnection(t)
	return &slackConnection{connection: base, fake: base.server.Slack}
}

func newSlackConnection(t *testing.T) *slackConnection {
	c := newUnconnectedSlack(t)
	c.connect(t, api.ItemTypeTask)
	return c
}

func (c *slackConnection) connect(t *testing.T, itemType api.ItemType) {
	c.authorize(t, api.IntegrationProviderSlack)
	c.configure(t, JSON{"targetId": channelID, "itemType": itemType})
}

// postMessage posts as Luis, without delivering the event.
func (c *slackConnection) postMessage(text string) (timestamp string) {
	return c.fake.PostMessage(channelID, fakeslack.Message{User: fakeslack.LuisID, Text: text})
}

func (c *slackConnection) editMessage(timestamp, text string) {
	c.fake.EditMessage(channelID, timestamp, func(message *fakeslack.Message) { message.Text = text })
}

// deliverEvents sends the queued events, and runs the syncs that they cause.
func (c *slackConnection) deliverEvents(t *testing.T) {
	t.Helper()
	require.NoError(t, c.fake.DeliverEvents(c.fake.TakeEvents()...))
	c.server.RunSyncs(t)
}

// importMessage posts a message, which becomes the project's only item.
func (c *slackConnection) importMessage(t *testing.T, text string) (imported api.Item, timestamp string) {
	t.Helper()
	timestamp = c.postMessage(text)
	c.deliverEvents(t)
	return c.getOnlyItem(t), timestamp
}

func (c *slackConnection) updateItem(t *testing.T, target api.Item, changes JSON) {
	t.Helper()
	c.owner.UpdateItem(t, target, changes)
	c.server.RunSyncs(t)
}

func (c *slackConnection) listReplyTexts(threadTimestamp string) []string {
	var texts []string
	for _, channel := range c.fake.ListChannels() {
		for _, message := range channel.Messages {
			if message.ThreadTimestamp == threadTimestamp {
				texts = append(texts, message.Text)
			}
		}
	}
	return texts
}
