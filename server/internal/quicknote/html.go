package quicknote

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/microcosm-cc/bluemonday"
	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"tercet/server/internal/apperror"
)

const maxContentBytes = 1 << 20

var (
	blockElements = []string{"p", "h1", "h2", "h3", "pre", "hr", "blockquote", "ul", "ol", "li"}
	editorPolicy  = newEditorPolicy()

	textEscaper = strings.NewReplacer("&", "&amp;", "<", "&lt;", ">", "&gt;")
	// Text and attribute values have every "&" and ">" escaped, and the values are in double quotes.
	tagShortener = strings.NewReplacer("/>", ">", "&#39;", "'")
)

// newEditorPolicy allows exactly the markup of editor/extensions.ts.
func newEditorPolicy() *bluemonday.Policy {
	policy := bluemonday.NewPolicy()
	policy.AllowElements(blockElements...)
	policy.AllowElements("strong", "em", "u", "s", "code", "br")

	allowAttribute := func(name, pattern string, elements ...string) {
		policy.AllowAttrs(name).Matching(regexp.MustCompile(pattern)).OnElements(elements...)
	}
	allowAttribute("data-id", `^[\w-]{1,64}$`, blockElements...)
	allowAttribute("data-conflict", `^true$`, "p", "h1", "h2", "h3", "pre")
	allowAttribute("data-type", `^taskList$`, "ul")
	allowAttribute("data-type", `^taskItem$`, "li")
	allowAttribute("data-checked", `^(true|false)$`, "li")
	allowAttribute("start", `^-?\d{1,9}$`, "ol")
	allowAttribute("type", `^[aAiI]$`, "ol")
	// AllowURLSchemes would re-encode the URL, which a client's merge would take for an edit.
	allowAttribute("href", `^(?i:https?://|mailto:|tel:)`, "a")
	return policy
}

// sanitizeHTML returns balanced HTML without the markup that the editor cannot produce. The result
// is within maxContentBytes too, so a client can always send stored content back.
func sanitizeHTML(contentHTML string) (string, error) {
	if err := validateContentSize(contentHTML); err != nil {
		return "", err
	}
	parent := &html.Node{Type: html.ElementNode, DataAtom: atom.Div, Data: "div"}
	// The parser refuses nesting deep enough to overflow a client's stack.
	nodes, err := html.ParseFragment(strings.NewReader(editorPolicy.Sanitize(contentHTML)), parent)
	if err != nil {
		return "", apperror.InvalidField("contentHtml", "invalid", err.Error())
	}
	sanitized, err := renderNodes(nodes)
	if err != nil {
		return "", err
	}
	return sanitized, validateContentSize(sanitized)
}

func validateContentSize(contentHTML string) error {
	if len(contentHTML) > maxContentBytes {
		return apperror.InvalidField("contentHtml", "too_long",
			fmt.Sprintf("has %d bytes; the maximum is %d", len(contentHTML), maxContentBytes))
	}
	return nil
}

// renderNodes writes no more bytes than a browser does for the same nodes. html.Render alone would
// spend five bytes on each quotation mark and apostrophe, and write <br/> for <br>.
func renderNodes(nodes []*html.Node) (string, error) {
	var rendered strings.Builder
	for _, node := range nodes {
		escapeTextNodes(node)
		if err := html.Render(&rendered, node); err != nil {
			return "", fmt.Errorf("render contentHtml: %w", err)
		}
	}
	return tagShortener.Replace(rendered.String()), nil
}

func escapeTextNodes(node *html.Node) {
	if node.Type == html.TextNode {
		node.Type, node.Data = html.RawNode, textEscaper.Replace(node.Data)
	}
	for child := range node.ChildNodes() {
		escapeTextNodes(child)
	}
}

// extractText returns the text of sanitized HTML, with a newline between blocks.
func extractText(contentHTML string) string {
	var text strings.Builder
	tokenizer := html.NewTokenizer(strings.NewReader(contentHTML))
	for tokenizer.Next() != html.ErrorToken {
		token := tokenizer.Token()
		switch {
		case token.Type == html.TextToken:
			text.WriteString(token.Data)
		case token.Data == "br" || slices.Contains(blockElements, token.Data):
			text.WriteByte('\n')
		}
	}
	return text.String()
}
