package googlecalendar

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
	calendarapi "google.golang.org/api/calendar/v3"
)

func FuzzDecodedEventDoesNotEndBeforeItsStart(f *testing.F) {
	f.Add("2027-03-05T09:00:00+01:00", "2027-03-05T07:00:00Z", false)
	f.Add("2027-03-05", "2027-03-05", true)
	f.Add("0000-01-01", "9999-12-31", true)
	f.Fuzz(func(t *testing.T, start, end string, allDay bool) {
		resource := &calendarapi.Event{Updated: "2027-03-01T12:00:00Z"}
		resource.Start, resource.End = &calendarapi.EventDateTime{DateTime: start}, &calendarapi.EventDateTime{DateTime: end}
		if allDay {
			resource.Start, resource.End = &calendarapi.EventDateTime{Date: start}, &calendarapi.EventDateTime{Date: end}
		}

		event, err := decodeEvent(resource)

		require.True(t, err != nil || !event.Schedule.End.Before(event.Schedule.Start))
	})
}

func FuzzDescriptionRoundTripKeepsEveryWord(f *testing.F) {
	for _, seed := range []string{"Ana <ana@example.com>", "<b>bold</b>\n\nR&amp;D", "a < b\r\nc"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
			return // The API refuses such text.
		}

		decoded := decodeDescription(encodeDescription(text))

		require.Equal(t, strings.Fields(text), strings.Fields(decoded))
	})
}
