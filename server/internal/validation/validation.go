// Package validation holds the input rules that the OpenAPI document cannot express.
package validation

import (
	"net/mail"
	"strings"
	"time"
	_ "time/tzdata" // Zone names must not depend on the host's time zone database.
	"unicode/utf8"

	"tercet/server/internal/apperror"
)

// RequireText returns value without surrounding white space, and refuses a blank value.
func RequireText(field, value string) (string, error) {
	trimmed := strings.TrimSpace(value)
	if trimmed == "" {
		return "", apperror.InvalidField(field, "required", "must not be blank")
	}
	return trimmed, nil
}

// NormalizeEmail returns the trimmed, lower-case form of a bare ASCII email address.
func NormalizeEmail(field, value string) (string, error) {
	email := strings.TrimSpace(value)
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || !strings.Contains(domain, ".") {
		return "", apperror.InvalidField(field, "invalid_email", "must be an email address")
	}
	if utf8.RuneCountInString(email) != len(email) {
		return "", apperror.InvalidField(field, "invalid_email", "must be ASCII; write an internationalized domain in Punycode")
	}
	return strings.ToLower(email), nil
}

// RequireTimeZone refuses a name that is not an IANA time zone.
func RequireTimeZone(field, name string) error {
	// LoadLocation also accepts "", "Local" and the host's other files, such as "localtime".
	startsUpperCase := name != "" && name[0] >= 'A' && name[0] <= 'Z'
	if _, err := time.LoadLocation(name); err != nil || name == "Local" || !startsUpperCase {
		return apperror.InvalidField(field, "invalid_time_zone", "must be an IANA time zone name")
	}
	return nil
}
