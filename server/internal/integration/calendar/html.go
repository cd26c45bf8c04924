package calendar

import (
	"regexp"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

var repeatedBlankLines = regexp.MustCompile(`\n{3,}`)

// ConvertHTMLToText returns the text of an event description, with its line breaks and link targets.
func ConvertHTMLToText(source string) string {
	document, err := html.Parse(strings.NewReader(source))
	if err != nil {
		// The parser fails only past its nesting limit. Items are plain text, so markup is harmless.
		return source
	}
	var text strings.Builder
	writeNodeText(&text, document)
	return strings.TrimSpace(repeatedBlankLines.ReplaceAllString(text.String(), "\n\n"))
}

func writeNodeText(text *strings.Builder, node *html.Node) {
	if node.Type == html.TextNode {
		text.WriteString(strings.ReplaceAll(node.Data, "\u00a0", " "))
		return
	}
	switch node.DataAtom {
	case atom.Head, atom.Script, atom.Style:
	case atom.Br:
		text.WriteByte('\n')
	case atom.A:
		writeLinkText(text, node)
	case atom.P, atom.Div, atom.Li, atom.Tr, atom.H1, atom.H2, atom.H3, atom.Blockquote:
		endLine(text)
		if node.DataAtom == atom.Li {
			text.WriteString("• ")
		}
		writeChildText(text, node)
		endLine(text)
	default:
		writeChildText(text, node)
	}
}

func writeChildText(text *strings.Builder, node *html.Node) {
	for child := range node.ChildNodes() {
		writeNodeText(text, child)
	}
}

func writeLinkText(text *strings.Builder, link *html.Node) {
	labelOffset := text.Len()
	writeChildText(text, link)
	label := text.String()[labelOffset:]
	for _, attribute := range link.Attr {
		if attribute.Key == "href" && strings.HasPrefix(attribute.Val, "http") && attribute.Val != label {
			text.WriteString(" (" + attribute.Val + ")")
		}
	}
}

func endLine(text *strings.Builder) {
	if text.Len() > 0 && !strings.HasSuffix(text.String(), "\n") {
		text.WriteByte('\n')
	}
}
