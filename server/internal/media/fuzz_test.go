package media

import (
	"strings"
	"testing"
	"unicode"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func FuzzNormalizedFileNameIsOnePathElement(f *testing.F) {
	for _, seed := range []string{"plan.pdf", `..\..\plan`, "a/..", "\u202egnp.exe\x00", "\xff", strings.Repeat(".", 300), strings.Repeat("é", 300) + ".png"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, fileName string) {
		normalized := normalizeFileName(fileName)

		require.NotContains(t, []string{"", ".", ".."}, normalized)
		require.False(t, strings.ContainsAny(normalized, `/\`))
		require.False(t, strings.ContainsFunc(normalized, unicode.IsControl))
		require.True(t, utf8.ValidString(normalized))
		require.LessOrEqual(t, utf8.RuneCountInString(normalized), maxFileNameLength)
	})
}
