package slacksync

import (
	"cmp"
	"context"
	"regexp"
	"strings"
	"unicode/utf8"

	"tercet/server/internal/item"
	"tercet/server/internal/validation"
)

// The first character of a control sequence such as <@U123>, <#C123|general> or <!here>.
const (
	userPrefix    = "@"
	channelPrefix = "#"
	commandPrefix = "!"
)

var (
	controlSequence = regexp.MustCompile(`<[^<>]+>`)
	// Slack escapes only these, so html.UnescapeString would alter literal text such as "&copy".
	entityDecoder = strings.NewReplacer("&lt;", "<", "&gt;", ">", "&amp;", "&")
)

// nameResolver returns the name of a reference such as "@U123" or "#C123".
type nameResolver func(ctx context.Context, reference string) (string, error)

// renderMarkup converts a message's markup to plain text.
func renderMarkup(ctx context.Context, markup string, resolveName nameResolver) (string, error) {
	var text strings.Builder
	offset := 0
	for _, match := range controlSequence.FindAllStringIndex(markup, -1) {
		reference, label, _ := strings.Cut(entityDecoder.Replace(markup[match[0]+1:match[1]-1]), "|")
		rendered, err := renderSequence(ctx, reference, label, resolveName)
		if err != nil {
			return "", err
		}
		text.WriteString(entityDecoder.Replace(markup[offset:match[0]]) + rendered)
		offset = match[1]
	}
	return text.String() + entityDecoder.Replace(markup[offset:]), nil
}

func renderSequence(ctx context.Context, reference, label string, resolveName nameResolver) (string, error) {
	switch {
	case strings.HasPrefix(reference, userPrefix), strings.HasPrefix(reference, channelPrefix):
		if label != "" {
			return reference[:1] + label, nil
		}
		name, err := resolveName(ctx, reference)
		return reference[:1] + name, err
	case strings.HasPrefix(reference, commandPrefix+"subteam^"):
		return cmp.Or(label, "@group"), nil
	case strings.HasPrefix(reference, commandPrefix):
		return cmp.Or(label, "@"+reference[1:]), nil
	case label == "" || label == reference:
		return reference, nil
	case reference == "mailto:"+label || reference == "tel:"+label:
		return label, nil
	default:
		return label + " (" + reference + ")", nil
	}
}

// buildItemText returns the title and the body of a message's item, within their limits.
func buildItemText(text, authorName string) (title, body string) {
	text = strings.TrimSpace(text)
	firstLine, _, _ := strings.Cut(text, "\n")
	title = validation.TruncateText(cmp.Or(strings.TrimSpace(firstLine), "Slack message"), item.MaxTitleLength)

	attribution := "\n\nPosted by " + authorName + " in Slack"
	body = validation.TruncateText(text, item.MaxBodyLength-utf8.RuneCountInString(attribution)) + attribution
	return title, strings.TrimSpace(body)
}
