// Package config reads and validates the server's environment variables.
package config

import (
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"
)

const minSecretKeyLength = 32

// Config is the configuration of one server process. docs/configuration.md describes each variable.
type Config struct {
	DatabaseURL    string `env:"DATABASE_URL,notEmpty"`
	RedisURL       string `env:"REDIS_URL,notEmpty"`
	SMTPURL        string `env:"SMTP_URL,notEmpty"`
	MailFrom       string `env:"MAIL_FROM,notEmpty"`
	PublicURL      string `env:"PUBLIC_URL,notEmpty"`
	ListenAddress  string `env:"LISTEN_ADDRESS,notEmpty"`
	SecretKey      string `env:"SECRET_KEY,notEmpty"`
	MediaDirectory string `env:"MEDIA_DIRECTORY,notEmpty"`

	DatabaseMaxConnections int        `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	WorkerConcurrency      int        `env:"WORKER_CONCURRENCY" envDefault:"10"`
	TrustedProxies         []string   `env:"TRUSTED_PROXIES"`
	AllowedOrigins         []string   `env:"ALLOWED_ORIGINS"`
	AuthRequestsPerIP      int        `env:"AUTH_REQUESTS_PER_IP" envDefault:"300"`
	BcryptCost             int        `env:"BCRYPT_COST" envDefault:"11"`
	MetricsAddress         string     `env:"METRICS_ADDRESS"`
	LogLevel               slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	Push         Push
	Integrations Integrations
	Connectors   Connectors
}

// Parse returns the validated configuration in environment, a map of variable names to values.
func Parse(environment map[string]string) (Config, error) {
	parsed, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if _, isMalformed := errors.AsType[env.ParseError](err); isMalformed {
		return Config{}, nameMalformedVariables(environment)
	}
	if err != nil {
		return Config{}, err
	}
	parsed.PublicURL = strings.TrimRight(parsed.PublicURL, "/")
	return parsed, parsed.validate()
}

// nameMalformedVariables parses each variable alone, because an env.ParseError names only the field
// of Config.
func nameMalformedVariables(environment map[string]string) error {
	var problems []error
	for name, value := range environment {
		_, err := env.ParseAsWithOptions[Config](env.Options{Environment: map[string]string{name: value}})
		if parseErr, isMalformed := errors.AsType[env.ParseError](err); isMalformed {
			problems = append(problems, fmt.Errorf("%s: %w", name, parseErr.Err))
		}
	}
	return errors.Join(problems...)
}

// DeriveKey returns a 32-byte key that depends on SecretKey and is independent for each purpose.
func (c Config) DeriveKey(purpose string) []byte {
	mac := hmac.New(sha256.New, []byte(c.SecretKey))
	mac.Write([]byte(purpose))
	return mac.Sum(nil)
}

func (c Config) validate() error {
	var problems []error
	checkSetting := func(isValid bool, format string, arguments ...any) {
		if !isValid {
			problems = append(problems, fmt.Errorf(format, arguments...))
		}
	}
	_, mailFromErr := mail.ParseAddress(c.MailFrom)

	checkSetting(len(c.SecretKey) >= minSecretKeyLength, "SECRET_KEY must have at least %d characters", minSecretKeyLength)
	checkSetting(isURL(c.PublicURL, "http", "https"), "PUBLIC_URL must be an http:// or https:// URL")
	checkSetting(isURL(c.SMTPURL, "smtp", "smtps"), "SMTP_URL must be an smtp:// or smtps:// URL")
	checkSetting(c.Push.GatewayURL == "" || isURL(c.Push.GatewayURL, "http", "https"), "PUSH_GATEWAY_URL must be an http:// or https:// URL")
	checkSetting(mailFromErr == nil, "MAIL_FROM must be an email address")
	checkSetting(c.DatabaseMaxConnections >= 2, "DATABASE_MAX_CONNECTIONS must be at least 2")
	checkSetting(c.WorkerConcurrency >= 1, "WORKER_CONCURRENCY must be at least 1")
	checkSetting(c.AuthRequestsPerIP >= 1, "AUTH_REQUESTS_PER_IP must be at least 1")
	checkSetting(c.BcryptCost >= bcrypt.DefaultCost && c.BcryptCost <= bcrypt.MaxCost,
		"BCRYPT_COST must be between %d and %d", bcrypt.DefaultCost, bcrypt.MaxCost)
	return errors.Join(problems...)
}

func isURL(value, plainScheme, secureScheme string) bool {
	parsed, err := url.Parse(value)
	return err == nil && parsed.Hostname() != "" && (parsed.Scheme == plainScheme || parsed.Scheme == secureScheme)
}
