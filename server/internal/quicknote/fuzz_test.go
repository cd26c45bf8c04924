package quicknote

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/net/html"
)

func FuzzSanitizedHTMLHasOnlyEditorMarkup(f *testing.F) {
	allowedElements := strings.Fields("p h1 h2 h3 pre hr blockquote ul ol li strong em u s code br a")
	allowedAttributes := strings.Fields("data-id data-conflict data-type data-checked start type href")
	f.Add(`<ul data-type="taskList"><li data-checked="true"><p data-id="a">Tents</p></li></ul>`)
	f.Add(`<a href="javascript:alert(1)" onclick="x">a</a><a href="https://example.com">b`)
	f.Add(`<svg><style><img src=x onerror=x></style></svg><!--><script>x</script>`)
	f.Add(`<strong><p>a</strong>&#0;</p></pre>`)
	f.Fuzz(func(t *testing.T, contentHTML string) {
		sanitized, err := sanitizeHTML(contentHTML)
		if err != nil {
			return
		}

		tokenizer := html.NewTokenizer(strings.NewReader(sanitized))
		for tokenizer.Next() != html.ErrorToken {
			token := tokenizer.Token()
			if token.Type != html.TextToken {
				require.Contains(t, allowedElements, token.Data)
			}
			for _, attribute := range token.Attr {
				require.Contains(t, allowedAttributes, attribute.Key)
				if attribute.Key == "href" {
					require.Regexp(t, `^(?i:https?://|mailto:|tel:)`, attribute.Val)
				}
			}
		}
	})
}
