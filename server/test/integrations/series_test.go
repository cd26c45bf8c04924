package integrations_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
)

func (c *connection) importWeeklySeries(t *testing.T, occurrenceCount int) (seriesID string) {
	seriesID = c.fake.AddWeeklySeries(c.buildEvent(setTitle("Rehearsal")), occurrenceCount)
	c.sync(t)
	return seriesID
}

func (c *connection) listItemTitles(t *testing.T) (titles []string) {
	for _, listed := range c.listItems(t) {
		titles = append(titles, listed.Title)
	}
	return titles
}

func TestOccurrencesAreImportedFrom30DaysBackTo180DaysAhead(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		now := c.server.Clock.Now()
		c.fake.AddWeeklySeries(c.buildEvent(setStart(now.Add(-70*day))), 52)

		c.sync(t)

		items := c.listItems(t)
		require.Len(t, items, 30)
		assert.Equal(t, now.Add(-28*day), items[0].StartAt.MustGet())
		assert.Equal(t, now.Add(175*day), items[29].StartAt.MustGet())
	})
}

func TestWindowAdvancesWithoutDeletingPastOccurrences(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.AddWeeklySeries(c.buildEvent(setStart(c.server.Clock.Now().Add(-28*day))), 52)
		c.sync(t)

		c.advanceClock(t, 14*day)

		assert.Len(t, c.listItems(t), 32)
	})
}

func TestSeriesEditReachesEveryOccurrenceButExceptions(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		seriesID := c.importWeeklySeries(t, 3)
		c.fake.EditEvent(c.listEvents()[1].ID, setTitle("Dress rehearsal"))
		c.fake.EditEvent(seriesID, setTitle("Choir"))

		c.sync(t)

		assert.Equal(t, []string{"Choir", "Dress rehearsal", "Choir"}, c.listItemTitles(t))
	})
}

func TestDeletedOccurrenceDeletesOnlyItsItem(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.importWeeklySeries(t, 3)
		c.fake.DeleteEvent(c.listEvents()[0].ID)

		c.sync(t)

		items := c.listItems(t)
		require.Len(t, items, 2)
		assert.Equal(t, eventStart.Add(7*day), items[0].StartAt.MustGet())
	})
}

func TestDeletedSeriesDeletesEveryOccurrence(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.DeleteEvent(c.importWeeklySeries(t, 3))

		c.sync(t)

		assert.Empty(t, c.listItems(t))
	})
}

func TestItemEditChangesOnlyItsOccurrence(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.importWeeklySeries(t, 2)

		c.user.UpdateItem(t, c.listItems(t)[1], JSON{"title": "Dress rehearsal"})
		c.sync(t)
		c.sync(t)

		events := c.listEvents()
		assert.Equal(t, []string{"Rehearsal", "Dress rehearsal"}, []string{events[0].Title, events[1].Title})
		assert.Equal(t, []string{"Rehearsal", "Dress rehearsal"}, c.listItemTitles(t))
	})
}

func TestSingleEventMadeRecurringKeepsItsItemAsFirstOccurrence(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, event := c.importEvent(t)
		c.fake.AddWeeklySeries(event, 3)

		c.advanceClock(t, day)

		items := c.listItems(t)
		require.Len(t, items, 3)
		assert.Equal(t, imported.ID, items[0].ID)
	})
}

func TestOutlookOccurrenceMovedPastAnotherIsExplained(t *testing.T) {
	c := newConnection(t, outlook)
	c.importWeeklySeries(t, 3)
	first := c.listItems(t)[0]

	c.user.UpdateItem(t, first, JSON{"startAt": eventStart.Add(8 * day), "endAt": eventStart.Add(8 * day)})
	c.server.RunSyncs(t)

	assert.Len(t, c.listCommentTexts(t, first, api.CommentKindSystem), 1)
	assert.Equal(t, eventStart, c.listEvents()[0].Start)
}
