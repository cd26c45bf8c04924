package quicknote

import (
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/net/html"
)

// listTokens returns the tags and text of source, independent of how it escapes characters.
func listTokens(source string) []string {
	var tokens []string
	tokenizer := html.NewTokenizer(strings.NewReader(source))
	for tokenizer.Next() != html.ErrorToken {
		token := tokenizer.Token()
		if token.Type == html.SelfClosingTagToken {
			token.Type = html.StartTagToken
		}
		tokens = append(tokens, token.String())
	}
	return tokens
}

// An end-to-end test checks that the fixture is the real editor's output and covers its schema.
func TestSanitizerPreservesEverythingTheEditorProduces(t *testing.T) {
	editorOutput, err := os.ReadFile("testdata/editor-output.html")
	require.NoError(t, err)

	sanitized, err := sanitizeHTML(string(editorOutput))

	require.NoError(t, err)
	assert.Equal(t, listTokens(string(editorOutput)), listTokens(sanitized))
}

func TestSanitizerRemovesWhatTheEditorCannotProduce(t *testing.T) {
	cases := map[string]struct{ input, expected string }{
		"script":             {`<p>a<script>alert(1)</script></p>`, `<p>a</p>`},
		"event handler":      {`<p onclick="alert(1)">a</p>`, `<p>a</p>`},
		"javascript link":    {`<a href="javascript:alert(1)">a</a>`, `a`},
		"encoded scheme":     {`<a href="&#106;avascript:alert(1)//https://">a</a>`, `a`},
		"second line scheme": {"<a href=\"javascript:alert(1)//\nhttps://example.com\">a</a>", `a`},
		"data link":          {`<a href="data:text/html,a">a</a>`, `a`},
		"relative link":      {`<a href="/api/v1/me">a</a>`, `a`},
		"image":              {`<p><img src="https://example.com/a.png" onerror="alert(1)">a</p>`, `<p>a</p>`},
		"style":              {`<style>p{}</style><p style="position:fixed" class="notice" id="note-data">a</p>`, `<p>a</p>`},
		"form":               {`<form><input name="password">a</form>`, `a`},
		"page's end tags":    {`</article></main><p><strong>a`, `<p><strong>a</strong></p>`},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			sanitized, err := sanitizeHTML(testCase.input)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, sanitized)
		})
	}
}

func TestSanitizerRefusesExtremeNesting(t *testing.T) {
	_, err := sanitizeHTML(strings.Repeat("<blockquote>", 50_000))

	assert.ErrorContains(t, err, "contentHtml")
}

func TestExtractedTextSeparatesBlocksButNotMarks(t *testing.T) {
	text := extractText(`<p>Tea&amp;<strong>ca</strong>ke</p><p>one<br/>two</p>`)

	assert.Equal(t, []string{"Tea&cake", "one", "two"}, strings.Fields(text))
}

func TestSanitizerKeepsBrowsersEscaping(t *testing.T) {
	const browserOutput = `<p>It's "a/&gt;" &amp;#39; &lt;b&gt;<br><a href="https://example.com/it's?a&amp;b">link</a></p><hr>`

	sanitized, err := sanitizeHTML(browserOutput)

	require.NoError(t, err)
	assert.Equal(t, browserOutput, sanitized)
}

func TestSanitizerKeepsQuotationMarkInsideAttribute(t *testing.T) {
	sanitized, err := sanitizeHTML(`<a href='https://example.com/" onclick="alert(1)'>a</a>`)

	require.NoError(t, err)
	assert.Equal(t, `<a href="https://example.com/&#34; onclick=&#34;alert(1)">a</a>`, sanitized)
}

func TestSanitizerRefusesContentThatEscapingTakesPastLimit(t *testing.T) {
	_, err := sanitizeHTML(strings.Repeat("&", maxContentBytes/2))

	assert.ErrorContains(t, err, "maximum")
}
