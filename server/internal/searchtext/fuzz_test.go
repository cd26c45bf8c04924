package searchtext

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func FuzzTextMatchesItself(f *testing.F) {
	for _, seed := range []string{"Café Straße", `100%_\`, "がぎ ﷺ İı", "a\u0301\u0345 ΐ"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		require.True(t, ParseQuery(text).Matches(text))
	})
}

func FuzzExcerptIsBounded(f *testing.F) {
	f.Add("cafe", "Meet at the Café")
	f.Add("ﷺ", "ﷺ")
	f.Add("", "")
	f.Fuzz(func(t *testing.T, query, text string) {
		const ellipsisCount = 2

		excerpt := ParseQuery(query).BuildExcerpt(text)

		require.True(t, utf8.ValidString(excerpt))
		require.LessOrEqual(t, utf8.RuneCountInString(excerpt), excerptLength+ellipsisCount)
	})
}
