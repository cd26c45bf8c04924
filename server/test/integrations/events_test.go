package integrations_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/test/fakecalendar"
)

func TestNewEventReachesCalendarWithoutSyncRequest(t *testing.T) {
	c := newConnection(t, google)

	_, event := c.exportItem(t, JSON{"body": "Bring the map.\nMeet at the gate."})

	assert.Equal(t, "Site walk", event.Title)
	assert.Equal(t, "Bring the map.\nMeet at the gate.", event.Body)
	assert.Equal(t, []time.Time{eventStart, eventStart.Add(time.Hour)}, []time.Time{event.Start, event.End})
}

func TestSyncedItemNamesItsCalendar(t *testing.T) {
	c := newConnection(t, google)

	created, _ := c.exportItem(t)

	assert.Equal(t, []api.ExternalRef{{IntegrationID: c.integration.ID, Kind: string(c.kind), Name: "Spring Fair"}}, c.user.GetItem(t, created).ExternalRefs)
}

func TestTasksAndLongPastEventsStayOutOfCalendar(t *testing.T) {
	c := newConnection(t, google)
	c.user.CreateItem(t, c.project, JSON{"dueAt": eventStart})
	c.createItem(t, JSON{"startAt": eventStart.Add(-60 * day), "endAt": eventStart.Add(-60 * day)})

	c.sync(t)

	assert.Empty(t, c.listEvents())
}

func TestProviderEventIsImportedWithInstallerAsCreator(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, _ := c.importEvent(t)

		assert.Equal(t, api.ItemTypeEvent, imported.Type)
		assert.Equal(t, c.user.ID, imported.CreatedBy)
		assert.Equal(t, eventStart, imported.StartAt.MustGet())
		assert.Equal(t, eventStart.Add(time.Hour), imported.EndAt.MustGet())
	})
}

func TestMovingEventAtProviderMovesItem(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		_, event := c.exportItem(t)
		c.fake.EditEvent(event.ID, setStart(eventStart.Add(day)))

		c.sync(t)

		assert.Equal(t, eventStart.Add(day), c.getOnlyItem(t).StartAt.MustGet())
	})
}

func TestUpdateWritesOnlyChangedFields(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		const meetingLink = `<a href="https://meet.example.com/abc">Join</a>`
		imported, _ := c.importEvent(t, func(event *fakecalendar.Event) {
			event.Body, event.IsBodyHTML, event.Attendees = meetingLink, true, []string{"luis@example.com"}
		})

		c.user.UpdateItem(t, imported, JSON{"title": "Council visit"})
		c.server.RunSyncs(t)

		event := c.getOnlyEvent(t)
		assert.Equal(t, "Council visit", event.Title)
		assert.Equal(t, meetingLink, event.Body)
		assert.Equal(t, []string{"luis@example.com"}, event.Attendees)
	})
}

func TestClearingBodyClearsDescription(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		created, _ := c.exportItem(t, JSON{"body": "Bring the map."})

		c.user.UpdateItem(t, created, JSON{"body": ""})
		c.server.RunSyncs(t)

		assert.Empty(t, c.getOnlyEvent(t).Body)
	})
}

func TestHTMLDescriptionBecomesText(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, _ := c.importEvent(t, func(event *fakecalendar.Event) {
			event.Body, event.IsBodyHTML = `<p>Tea &amp; <b>cake</b></p><ul><li><a href="https://example.com/map">Map</a></li></ul>`, true
		})

		assert.Equal(t, "Tea & cake\n• Map (https://example.com/map)", imported.Body)
	})
}

func TestMarkupInBodyRoundTripsAsText(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		const body = "Use <b>bold</b> &amp; more\nAna <ana@example.com>"
		_, event := c.exportItem(t, JSON{"body": body})
		other := connectCalendar(t, c.user, c.user.CreateProject(t, api.ProjectVisibilityPrivate), c.kind, account)

		imported, _ := other.importEvent(t, setBody(event.Body))

		assert.False(t, event.IsBodyHTML)
		assert.Equal(t, body, imported.Body)
	})
}

func TestUntitledEventGetsPlaceholderTitle(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, _ := c.importEvent(t, setTitle(""))

		assert.Equal(t, "(No title)", imported.Title)
	})
}

func TestPlaceholderTitleIsNotWrittenBack(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, _ := c.importEvent(t, setTitle(""))

		c.user.UpdateItem(t, imported, JSON{"body": "Bring the map."})
		c.server.RunSyncs(t)

		assert.Empty(t, c.getOnlyEvent(t).Title)
	})
}

var longTitle, longBody = strings.Repeat("é", 300), strings.Repeat("語", 25000)

func TestLongTextIsCutForItem(t *testing.T) {
	c := newConnection(t, google)

	imported, _ := c.importEvent(t, setTitle(longTitle), setBody(longBody))

	assert.Equal(t, strings.Repeat("é", 199)+"…", imported.Title)
	assert.Len(t, []rune(imported.Body), 20000)
}

func TestCutTextIsNeverWrittenBack(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, _ := c.importEvent(t, setTitle(longTitle), setBody(longBody))

		c.user.UpdateItem(t, imported, JSON{"endAt": eventStart.Add(2 * time.Hour)})
		c.server.RunSyncs(t)

		event := c.getOnlyEvent(t)
		require.Equal(t, eventStart.Add(2*time.Hour), event.End)
		assert.True(t, event.Title == longTitle && event.Body == longBody, "provider text must be unchanged")
	})
}

var april6 = time.Date(2027, 4, 6, 0, 0, 0, 0, time.UTC)

func setAllDayOnApril6(event *fakecalendar.Event) {
	event.Start, event.End, event.AllDay = april6, april6.Add(day), true
}

func TestExclusiveAllDayEndIsImportedAsOneDay(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.user.Send(t, http.MethodPatch, "/me", JSON{"timeZone": "America/Denver"}).RequireSuccess(t)

		imported, _ := c.importEvent(t, setAllDayOnApril6)

		assert.True(t, imported.AllDay)
		assert.Equal(t, []time.Time{april6, april6}, []time.Time{imported.StartAt.MustGet(), imported.EndAt.MustGet()})
	})
}

func TestAllDayDatesSurviveItemEdit(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, _ := c.importEvent(t, setAllDayOnApril6)

		c.user.UpdateItem(t, imported, JSON{"title": "Fair day"})
		c.server.RunSyncs(t)

		event := c.getOnlyEvent(t)
		assert.Equal(t, []time.Time{april6, april6.Add(day)}, []time.Time{event.Start, event.End})
	})
}

func TestTimedEventBecomesAllDay(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		created, _ := c.exportItem(t)

		c.user.UpdateItem(t, created, JSON{"allDay": true, "startAt": april6, "endAt": april6.Add(day)})
		c.server.RunSyncs(t)

		event := c.getOnlyEvent(t)
		assert.True(t, event.AllDay)
		assert.Equal(t, april6.Add(2*day), event.End)
	})
}

func TestAllDayEventBecomesTimed(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		imported, _ := c.importEvent(t, setAllDayOnApril6)

		c.user.UpdateItem(t, imported, JSON{"allDay": false, "startAt": eventStart, "endAt": eventStart})
		c.server.RunSyncs(t)

		assert.False(t, c.getOnlyEvent(t).AllDay)
	})
}

func TestEventMadeAllDayAtProviderKeepsItemsDueDate(t *testing.T) {
	c := newConnection(t, google)
	_, event := c.exportItem(t, JSON{"dueAt": eventStart})
	c.fake.EditEvent(event.ID, setAllDayOnApril6)

	c.sync(t)

	assert.Equal(t, eventStart.Truncate(day), c.getOnlyItem(t).DueAt.MustGet())
}

func TestPrivateEventIsNotImported(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.AddEvent(c.buildEvent(func(event *fakecalendar.Event) { event.IsPrivate = true }))

		c.sync(t)

		assert.Empty(t, c.listItems(t))
	})
}

func TestEventMadePrivateLeavesItemUnlinked(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		_, event := c.importEvent(t)
		c.fake.EditEvent(event.ID, func(event *fakecalendar.Event) { event.IsPrivate, event.Title = true, "Doctor" })

		c.sync(t)

		retained := c.getOnlyItem(t)
		assert.Equal(t, "Site walk", retained.Title)
		assert.Empty(t, retained.ExternalRefs)
		assert.Len(t, c.listEvents(), 1)
	})
}

func TestIdleSyncWritesNothing(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.AddEvent(c.buildEvent())
		c.createItem(t, JSON{"body": "Line one\nLine two"})
		c.sync(t)
		version, writeCount := c.getProjectVersion(t), c.countProviderWrites()

		c.sync(t)
		c.fake.ExpireCursors()
		c.sync(t)

		assert.Equal(t, version, c.getProjectVersion(t))
		assert.Equal(t, writeCount, c.countProviderWrites())
	})
}

func TestStatusChangeIsNotPushed(t *testing.T) {
	c := newConnection(t, google)
	created, _ := c.exportItem(t)
	writeCount := c.countProviderWrites()

	c.user.UpdateItem(t, created, JSON{"status": "completed"})
	c.server.RunSyncs(t)

	assert.Equal(t, writeCount, c.countProviderWrites())
}

func TestChangesSpanningSeveralPagesAllArrive(t *testing.T) {
	forEachProvider(t, func(t *testing.T, c *connection) {
		c.fake.SetPageSize(2)
		for index := range 7 {
			c.fake.AddEvent(c.buildEvent(setTitle(fmt.Sprint("Event ", index))))
		}

		c.sync(t)

		assert.Len(t, c.listItems(t), 7)
	})
}

func TestGoogleWorkingLocationIsNotImported(t *testing.T) {
	c := newConnection(t, google)
	c.fake.AddEvent(c.buildEvent(func(event *fakecalendar.Event) { event.IsWorkingLocation = true }))

	c.sync(t)

	assert.Empty(t, c.listItems(t))
}
