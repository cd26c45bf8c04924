package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/config"
)

func createEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":    "postgres://localhost/tercet",
		"REDIS_URL":       "redis://localhost",
		"SMTP_URL":        "smtps://tercet:password@mail.example.com",
		"MAIL_FROM":       "Tercet <tercet@example.com>",
		"PUBLIC_URL":      "https://tercet.example.com/",
		"LISTEN_ADDRESS":  ":8080",
		"SECRET_KEY":      strings.Repeat("k", 32),
		"MEDIA_DIRECTORY": "/var/lib/tercet",
	}
}

func TestParseTrimsTrailingSlashOfPublicURL(t *testing.T) {
	parsed, err := config.Parse(createEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "https://tercet.example.com", parsed.PublicURL)
}

func TestParseNamesMissingVariable(t *testing.T) {
	for name := range createEnvironment() {
		environment := createEnvironment()
		delete(environment, name)

		_, err := config.Parse(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestParseNamesInvalidVariable(t *testing.T) {
	invalidValues := map[string]string{
		"SECRET_KEY":               strings.Repeat("k", 31),
		"PUBLIC_URL":               "tercet.example.com",
		"SMTP_URL":                 "https://mail.example.com",
		"MAIL_FROM":                "Tercet",
		"PUSH_GATEWAY_URL":         "localhost:8088",
		"BCRYPT_COST":              "4",
		"DATABASE_MAX_CONNECTIONS": "0",
		"WORKER_CONCURRENCY":       "ten",
		"LOG_LEVEL":                "verbose",
		"CHECKOUT_URL":             "checkout.example.com",
		"CHECKOUT_WEBHOOK_SECRET":  "short",
	}
	for name, value := range invalidValues {
		environment := createEnvironment()
		environment[name] = value

		_, err := config.Parse(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestDeriveKeyDiffersByPurpose(t *testing.T) {
	configuration := config.Config{SecretKey: strings.Repeat("k", 32)}

	assert.NotEqual(t, configuration.DeriveKey("sessions"), configuration.DeriveKey("provider tokens"))
}
