package searchtext_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/searchtext"
)

func TestQueryMatches(t *testing.T) {
	testCases := map[string]struct {
		query, text string
		expected    bool
	}{
		"case and accents":         {"CAFE", "Plan café", true},
		"accent in the query":      {"café", "Plan cafe", true},
		"letter with a stroke":     {"lodz", "Łódź", true},
		"sharp s":                  {"strasse", "Straße", true},
		"full-width letters":       {"abc", "ＡＢＣ", true},
		"words in any order":       {"hall book", "Book the hall", true},
		"missing word":             {"hall keys", "Book the hall", false},
		"Japanese substring":       {"会議", "明日の会議室", true},
		"Japanese voicing differs": {"かき", "がき", false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, searchtext.ParseQuery(testCase.query).Matches(testCase.text))
		})
	}
}

func TestExcerptSurroundsMatchInLongText(t *testing.T) {
	text := strings.Repeat("é ", 500) + "Café\nopens" + strings.Repeat(" z", 500)

	excerpt := searchtext.ParseQuery("cafe").BuildExcerpt(text)

	assert.Regexp(t, "^….{40}Café opens.{110}…$", excerpt)
}

func TestExcerptKeepsShortTextWhole(t *testing.T) {
	assert.Equal(t, "Book the hall", searchtext.ParseQuery("hall").BuildExcerpt("Book the hall"))
}
