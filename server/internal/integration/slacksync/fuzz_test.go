package slacksync

import (
	"context"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"tercet/server/internal/item"
)

func FuzzMessageFitsAnItem(f *testing.F) {
	for _, seed := range []string{"Ask <@U1> in <#C1|general>", "<!subteam^S1> <!> <|> <https://example.com|a &lt; b>", " \n", strings.Repeat("é", 300)} {
		f.Add(seed)
	}
	resolveName := func(context.Context, string) (string, error) { return "Luis", nil }
	f.Fuzz(func(t *testing.T, markup string) {
		text, err := renderMarkup(t.Context(), markup, resolveName)
		require.NoError(t, err)

		title, body := buildItemText(text, "Ana")

		require.NotEmpty(t, strings.TrimSpace(title))
		require.LessOrEqual(t, utf8.RuneCountInString(title), item.MaxTitleLength)
		require.LessOrEqual(t, utf8.RuneCountInString(body), item.MaxBodyLength)
	})
}
