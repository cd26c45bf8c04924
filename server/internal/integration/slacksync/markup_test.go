package slacksync

import (
	"context"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/item"
)

func TestRenderMarkup(t *testing.T) {
	names := map[string]string{"@U1": "Luis &amp; Co", "#C1": "general"}
	resolveName := func(_ context.Context, reference string) (string, error) { return names[reference], nil }
	cases := map[string]struct{ markup, expected string }{
		"user name stays literal": {"Ask <@U1>", "Ask @Luis &amp; Co"},
		"channel":                 {"<#C1> <#C1|> <#C2|design>", "#general #general #design"},
		"broadcast":               {"<!here> <!channel|@channel>", "@here @channel"},
		"user group":              {"<!subteam^S1|@crew> <!subteam^S1>", "@crew @group"},
		"bare link":               {"<https://example.com/?a=1&amp;b=2>", "https://example.com/?a=1&b=2"},
		"labeled link":            {"<https://example.com|the plan>", "the plan (https://example.com)"},
		"email address":           {"<mailto:a@example.com|a@example.com>", "a@example.com"},
		"entities decoded once":   {"&amp;lt; &lt;@U1&gt; &copy;", "&lt; <@U1> &copy;"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			actual, err := renderMarkup(t.Context(), testCase.markup, resolveName)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestLongTextIsTruncatedAndKeepsItsAuthor(t *testing.T) {
	title, body := buildItemText(strings.Repeat("é", 40_000), "Luis")

	assert.Equal(t, strings.Repeat("é", item.MaxTitleLength-1)+"…", title)
	assert.Equal(t, item.MaxBodyLength, utf8.RuneCountInString(body))
	assert.True(t, strings.HasSuffix(body, "…\n\nPosted by Luis in Slack"))
}
