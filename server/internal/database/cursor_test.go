package database

import (
	"encoding/base64"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func isStorable(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

func FuzzDecodeCursorReturnsStorableText(f *testing.F) {
	for _, seed := range []string{`"venue"`, `"\u0000"`, `"\\\u0000"`, `"\ud800"`, "\"\xff\"", `null`, `{"t":1}`} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		cursor := base64.RawURLEncoding.EncodeToString(content)

		key, _ := DecodeCursor[string](&cursor)

		require.True(t, key == nil || isStorable(*key))
	})
}

func FuzzCursorRoundTrip(f *testing.F) {
	for _, seed := range []string{"venue", `\u0000`, `"<日本語>"`} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, key string) {
		if !isStorable(key) {
			return
		}
		cursor := EncodeCursor(key)

		decoded, err := DecodeCursor[string](&cursor)

		require.NoError(t, err)
		require.Equal(t, key, *decoded)
	})
}
