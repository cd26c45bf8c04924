package mail

import (
	_ "embed"
	"fmt"
	"html/template"
	"slices"
	"strings"
)

//go:embed layout.html
var layoutSource string

var layout = template.Must(template.New("layout").Parse(layoutSource))

// Content is what a message says. Every field is plain text, and is escaped in the HTML body.
type Content struct {
	Subject      string
	Heading      string
	Introduction string
	// Code is shown prominently, if set.
	Code string
	// ActionURL is the target of a button labeled ActionLabel, if set.
	ActionLabel string
	ActionURL   string
	Footnote    string
}

// Compose returns the message that presents content to the address to.
func Compose(to string, content Content) (Message, error) {
	content.Subject = strings.Join(strings.Fields(content.Subject), " ")
	var html strings.Builder
	if err := layout.Execute(&html, content); err != nil {
		return Message{}, fmt.Errorf("render mail: %w", err)
	}

	action := ""
	if content.ActionURL != "" {
		action = content.ActionLabel + ": " + content.ActionURL
	}
	paragraphs := []string{content.Heading, content.Introduction, content.Code, action, content.Footnote}
	paragraphs = slices.DeleteFunc(paragraphs, func(paragraph string) bool { return paragraph == "" })
	return Message{To: to, Subject: content.Subject, Text: strings.Join(paragraphs, "\n\n") + "\n", HTML: html.String()}, nil
}
