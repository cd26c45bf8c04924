package config

import (
	"errors"
	"fmt"
	"net/url"

	"tercet/server/internal/integration/provider"
)

// Integrations holds the optional settings of subscriptions and calendar integrations.
type Integrations struct {
	Google    provider.Credentials `envPrefix:"GOOGLE_"`
	Microsoft provider.Credentials `envPrefix:"MICROSOFT_"`

	CheckoutURL           *WebURL       `env:"CHECKOUT_URL"`
	CheckoutWebhookSecret WebhookSecret `env:"CHECKOUT_WEBHOOK_SECRET"`
}

// WebURL is an absolute http:// or https:// URL.
type WebURL url.URL

// UnmarshalText implements encoding.TextUnmarshaler.
func (u *WebURL) UnmarshalText(text []byte) error {
	if !isURL(string(text), "http", "https") {
		return errors.New("must be an http:// or https:// URL")
	}
	return (*url.URL)(u).UnmarshalBinary(text)
}

// WebhookSecret is an HMAC key that is too long to guess.
type WebhookSecret string

// UnmarshalText implements encoding.TextUnmarshaler.
func (s *WebhookSecret) UnmarshalText(text []byte) error {
	if len(text) < minSecretKeyLength {
		return fmt.Errorf("must have at least %d characters", minSecretKeyLength)
	}
	*s = WebhookSecret(text)
	return nil
}
