package localday_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/localday"
)

func TestNewDayBounds(t *testing.T) {
	testCases := map[string]struct {
		timeZone, instant, expectedStart string
		expectedLength                   time.Duration
	}{
		"UTC-11":                  {"Pacific/Pago_Pago", "2027-05-14T10:00:00Z", "2027-05-13T11:00:00Z", 24 * time.Hour},
		"UTC+14":                  {"Pacific/Kiritimati", "2027-05-14T10:00:00Z", "2027-05-14T10:00:00Z", 24 * time.Hour},
		"half-hour offset":        {"Asia/Kolkata", "2027-05-14T10:00:00Z", "2027-05-13T18:30:00Z", 24 * time.Hour},
		"start of DST":            {"Europe/Berlin", "2027-03-28T10:00:00Z", "2027-03-27T23:00:00Z", 23 * time.Hour},
		"end of DST":              {"Europe/Berlin", "2027-10-31T10:00:00Z", "2027-10-30T22:00:00Z", 25 * time.Hour},
		"DST that skips midnight": {"America/Havana", "2027-03-14T15:00:00Z", "2027-03-14T05:00:00Z", 23 * time.Hour},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			location, err := time.LoadLocation(testCase.timeZone)
			require.NoError(t, err)
			instant, err := time.Parse(time.RFC3339, testCase.instant)
			require.NoError(t, err)

			day := localday.NewDay(instant, location)

			assert.Equal(t, testCase.expectedStart, day.Start.Format(time.RFC3339))
			assert.Equal(t, testCase.expectedLength, day.End.Sub(day.Start))
		})
	}
}
