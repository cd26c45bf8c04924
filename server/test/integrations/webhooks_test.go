package integrations_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/test/fakecalendar"
)

func (c *connection) getOnlySubscription(t *testing.T) fakecalendar.Subscription {
	t.Helper()
	subscriptions := c.fake.ListSubscriptions(c.calendarID)
	require.Len(t, subscriptions, 1)
	return subscriptions[0]
}

func TestWebhookTriggersPull(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.AddEvent(c.buildEvent())

		require.NoError(t, c.fake.Notify(c.getOnlySubscription(t)))
		c.server.RunSyncs(t)

		assert.Len(t, c.listItems(t), 1)
	})
}

func TestWebhookWithWrongTokenTriggersNothing(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.AddEvent(c.buildEvent())
		subscription := c.getOnlySubscription(t)
		subscription.Token = "wrong"

		err := c.fake.Notify(subscription)
		c.server.RunSyncs(t)

		require.ErrorContains(t, err, "403")
		assert.Empty(t, c.listItems(t))
	})
}

func TestPollingCoversLostWebhook(t *testing.T) {
	c := newConnection(t, google)
	c.fake.AddEvent(c.buildEvent())

	c.advanceClock(t, 5*time.Minute)

	assert.Len(t, c.listItems(t), 1)
}

func TestSubscriptionIsReplacedBeforeItExpires(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		original := c.getOnlySubscription(t)

		c.advanceClock(t, 2*day)

		assert.NotEqual(t, original.ID, c.getOnlySubscription(t).ID)
	})
}

func TestFailedSubscriptionDoesNotStopSync(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodPost, Effect: fakecalendar.Outage})
		c.fake.InjectFault(fakecalendar.Fault{Method: http.MethodPost, Effect: fakecalendar.Outage})
		c.fake.AddEvent(c.buildEvent())

		c.advanceClock(t, 2*day)

		assert.Len(t, c.listItems(t), 1)
	})
}

func TestOutlookReconnectReplacesOldSubscription(t *testing.T) {
	c := newConnection(t, outlook)
	c.disconnect(t)

	c.connect(t, account)

	assert.Contains(t, c.getOnlySubscription(t).URL, c.integration.ID.String())
}

func TestOutlookBatchIsVerifiedPerEntry(t *testing.T) {
	c := newConnection(t, outlook)
	subscription := c.getOnlySubscription(t)
	c.fake.AddEvent(c.buildEvent())

	err := fakecalendar.PostGraphNotifications(subscription.URL,
		JSON{"clientState": "wrong", "lifecycleEvent": "subscriptionRemoved"}, JSON{"clientState": subscription.Token})
	c.server.RunSyncs(t)

	require.NoError(t, err)
	assert.Len(t, c.listItems(t), 1)
	assert.Equal(t, subscription.ID, c.getOnlySubscription(t).ID)
}

func TestOutlookLifecycleEventRenewsSubscription(t *testing.T) {
	c := newConnection(t, outlook)
	original := c.getOnlySubscription(t)

	err := fakecalendar.PostGraphNotifications(original.URL, JSON{"clientState": original.Token, "lifecycleEvent": "reauthorizationRequired"})
	c.server.RunSyncs(t)

	require.NoError(t, err)
	assert.NotEqual(t, original.ID, c.getOnlySubscription(t).ID)
}
