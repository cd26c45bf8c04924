package contract

import (
	"errors"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// The accepted years leave room for zone offsets and date arithmetic within RFC 3339's four digits.
const (
	minYear = 1000
	maxYear = 9998
)

const canonicalUUIDLength = 36

func defineStringFormats() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(validateUUID))
	openapi3.DefineStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateDateTime))
}

func validateUUID(value string) error {
	id, err := uuid.Parse(value)
	if err != nil || len(value) != canonicalUUIDLength || id == uuid.Nil {
		return errors.New("must be a non-nil UUID")
	}
	return nil
}

func validateDateTime(value string) error {
	var parsed time.Time
	if err := parsed.UnmarshalText([]byte(value)); err != nil {
		return errors.New("must be an RFC 3339 time")
	}
	// Responses are in UTC, and a value that was returned must be accepted again.
	if year := parsed.UTC().Year(); year < minYear || year > maxYear {
		return errors.New("year must be between 1000 and 9998")
	}
	return nil
}
