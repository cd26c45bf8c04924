package outlookcalendar

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzDecodedEventDoesNotEndBeforeItsStart(f *testing.F) {
	f.Add("2027-03-05T09:00:00.0000000", "2027-03-05T08:00:00.0000000", false, `<div><a href="https://example.com">Map</a><br></div>`)
	f.Add("2027-03-05T00:00:00", "2027-03-05T00:00:00", true, "<ul><li>Tents")
	f.Fuzz(func(t *testing.T, start, end string, allDay bool, bodyHTML string) {
		event, err := decodeEvent(eventResource{
			Start:    dateTimeResource{DateTime: start},
			End:      dateTimeResource{DateTime: end},
			IsAllDay: allDay,
			Body:     bodyResource{ContentType: "html", Content: bodyHTML},
		})

		require.True(t, err != nil || !event.Schedule.End.Before(event.Schedule.Start))
	})
}
