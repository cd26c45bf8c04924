package recurrence_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/recurrence"
)

func parseTime(t *testing.T, value string) time.Time {
	t.Helper()
	parsed, err := time.Parse("2006-01-02 15:04", value)
	require.NoError(t, err)
	return parsed
}

func TestFindNextFollowsSeries(t *testing.T) {
	testCases := map[string]struct {
		rule   recurrence.Rule
		allDay bool
		// occurrences are in UTC, and start with the anchor.
		occurrences []string
	}{
		"every third day": {
			rule:        recurrence.Rule{Frequency: "daily", Interval: 3},
			occurrences: []string{"2027-02-26 09:00", "2027-03-01 09:00"},
		},
		"weekdays skip the weekend": {
			rule:        recurrence.Rule{Frequency: "weekly", Interval: 1, Weekdays: []int{1, 2, 3, 4, 5}},
			occurrences: []string{"2027-01-14 09:00", "2027-01-15 09:00", "2027-01-18 09:00"},
		},
		"chosen days of every second week": {
			rule:        recurrence.Rule{Frequency: "weekly", Interval: 2, Weekdays: []int{1, 4}},
			occurrences: []string{"2027-01-11 09:00", "2027-01-14 09:00", "2027-01-25 09:00"},
		},
		"weekday is local at UTC+14": {
			rule:        recurrence.Rule{Frequency: "weekly", Interval: 1, Weekdays: []int{1, 2}, TimeZone: "Pacific/Kiritimati"},
			occurrences: []string{"2027-01-10 19:00", "2027-01-11 19:00", "2027-01-17 19:00"},
		},
		"local time holds at the start of DST": {
			rule:        recurrence.Rule{Frequency: "weekly", Interval: 1, TimeZone: "Europe/Berlin"},
			occurrences: []string{"2027-03-21 08:00", "2027-03-28 07:00"},
		},
		"local time holds at the end of DST": {
			rule:        recurrence.Rule{Frequency: "daily", Interval: 1, TimeZone: "America/New_York"},
			occurrences: []string{"2027-11-06 13:00", "2027-11-07 14:00"},
		},
		"local time returns after a DST gap": {
			rule:        recurrence.Rule{Frequency: "daily", Interval: 1, TimeZone: "Europe/Berlin"},
			occurrences: []string{"2027-03-27 01:30", "2027-03-28 01:30", "2027-03-29 00:30"},
		},
		"monthly returns to the 30th after February": {
			rule:        recurrence.Rule{Frequency: "monthly", Interval: 1, TimeZone: "Pacific/Pago_Pago"},
			allDay:      true,
			occurrences: []string{"2027-01-30 00:00", "2027-02-28 00:00", "2027-03-30 00:00"},
		},
		"last day of the month": {
			rule:        recurrence.Rule{Frequency: "monthly", Interval: 1, LastDayOfMonth: true, TimeZone: "Asia/Kolkata"},
			occurrences: []string{"2027-02-27 19:00", "2027-03-30 19:00", "2027-04-29 19:00"},
		},
		"yearly returns to 29 February": {
			rule:        recurrence.Rule{Frequency: "yearly", Interval: 2},
			allDay:      true,
			occurrences: []string{"2028-02-29 00:00", "2030-02-28 00:00", "2032-02-29 00:00"},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			rule := testCase.rule
			rule.Anchor = parseTime(t, testCase.occurrences[0])

			for index, expected := range testCase.occurrences[1:] {
				dueAt := parseTime(t, testCase.occurrences[index])
				actual, _, err := rule.FindNext(dueAt, testCase.allDay, dueAt)

				require.NoError(t, err)
				assert.Equal(t, parseTime(t, expected), actual)
			}
		})
	}
}

func TestFindNextSkipsMissedOccurrences(t *testing.T) {
	dueAt := parseTime(t, "2027-01-04 09:00")
	rule := recurrence.Rule{Frequency: "weekly", Interval: 1, Anchor: dueAt}

	actual, _, err := rule.FindNext(dueAt, false, parseTime(t, "2027-01-25 17:00"))

	require.NoError(t, err)
	assert.Equal(t, parseTime(t, "2027-01-25 09:00"), actual)
}

func TestFindNextEndsSeriesAtYear9999(t *testing.T) {
	dueAt := parseTime(t, "9999-06-01 09:00")
	rule := recurrence.Rule{Frequency: "yearly", Interval: 1, Anchor: dueAt}

	_, isFound, err := rule.FindNext(dueAt, false, dueAt)

	require.NoError(t, err)
	assert.False(t, isFound)
}
