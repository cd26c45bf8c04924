package item

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"tercet/server/internal/apperror"
	"tercet/server/internal/validation"
)

// setText validates and stores the title and the body. The API contract checks lengths too, but
// imports and integrations do not pass through it.
func (i *Item) setText(title, body string) error {
	title, err := validation.RequireText("title", title)
	if err != nil {
		return err
	}
	if err := validateText("title", title, MaxTitleLength); err != nil {
		return err
	}
	if err := validateText("body", body, MaxBodyLength); err != nil {
		return err
	}
	i.Title, i.Body = title, body
	return nil
}

func validateText(field, text string, maxLength int) error {
	if !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
		return apperror.InvalidField(field, "invalid_character", field+" must be UTF-8 without NUL")
	}
	if utf8.RuneCountInString(text) > maxLength {
		return apperror.InvalidField(field, "too_long",
			fmt.Sprintf("%s must not exceed %d code points", field, maxLength))
	}
	return nil
}

// findOverwrittenText returns stored if an editor that started from base replaces it unseen.
func findOverwrittenText(stored, updated string, base *string) string {
	if base == nil || *base == stored || updated == stored {
		return ""
	}
	return stored
}
