package main

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
)

var commandTime = time.Date(2027, 3, 1, 12, 0, 0, 0, time.UTC)

func TestSubscriptionArgumentsSelectEntitlementAndExpiry(t *testing.T) {
	for commandLine, expected := range map[string]struct {
		entitlement api.Entitlement
		expiresAt   *time.Time
	}{
		"grant ana@example.com":                      {api.EntitlementPro, nil},
		"grant ana@example.com 2028-03-01T12:00:00Z": {api.EntitlementPro, new(commandTime.AddDate(1, 0, 0))},
		"revoke ana@example.com":                     {api.EntitlementFree, nil},
	} {
		entitlement, expiresAt, err := parseSubscriptionArguments(strings.Fields(commandLine), commandTime)

		require.NoError(t, err, commandLine)
		assert.Equal(t, expected.entitlement, entitlement, commandLine)
		assert.Equal(t, expected.expiresAt, expiresAt, commandLine)
	}
}

func TestInvalidSubscriptionArgumentsAreRefused(t *testing.T) {
	for _, commandLine := range []string{"", "grant", "give ana@example.com", "grant ana@example.com tomorrow", "grant ana@example.com 2020-01-01T00:00:00Z"} {
		_, _, err := parseSubscriptionArguments(strings.Fields(commandLine), commandTime)

		assert.Error(t, err, commandLine)
	}
}
