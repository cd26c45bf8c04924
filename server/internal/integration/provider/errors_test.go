package provider_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/integration/provider"
)

func TestRetryAfterIsReadAsBoundedSeconds(t *testing.T) {
	for value, expected := range map[string]time.Duration{
		"60":        time.Minute,
		"2.128":     2128 * time.Millisecond,
		"":          0,
		"soon":      0,
		"-5":        0,
		"999999999": 24 * time.Hour,
	} {
		actual := provider.NewRateLimitError(http.Header{"Retry-After": {value}})

		assert.Equal(t, expected, actual.RetryAfter, "Retry-After: %s", value)
	}
}
