package account

import (
	"fmt"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"tercet/server/internal/apperror"
	"tercet/server/internal/ratelimit"
)

const maxPasswordBytes = 72

var passwordAttemptLimit = ratelimit.Limit{Name: "password_attempts_per_email", MaxCount: 10, Window: 15 * time.Minute}

// hashNewPassword returns nil for an absent password.
func (s *Service) hashNewPassword(password *string) (hash *string, err error) {
	if password == nil {
		return hash, nil
	}
	if len(*password) > maxPasswordBytes {
		return nil, apperror.InvalidField("password", "too_long", "must not exceed 72 bytes of UTF-8")
	}
	computed, err := s.hashSecret(*password)
	return &computed, err
}

// checkPassword reports whether password matches passwordHash, which is nil for an unknown email or
// an account without a password. Failures count toward the email's limit.
func (s *Service) checkPassword(db *gorm.DB, email string, passwordHash *string, password string) (bool, error) {
	if err := passwordAttemptLimit.Consume(db, s.platform.Clock.Now(), email); err != nil {
		return false, err
	}
	hash, err := s.getDummyHash()
	if passwordHash != nil {
		hash = *passwordHash
	}
	if err != nil || !matchesHash(hash, password) {
		return false, err
	}
	return true, passwordAttemptLimit.Reset(db, email)
}

func (s *Service) hashSecret(secret string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(secret), s.platform.Config.BcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash secret: %w", err)
	}
	return string(hash), nil
}

// matchesHash checks the length itself, because bcrypt ignores every byte past the 72nd.
func matchesHash(hash, secret string) bool {
	return len(secret) <= maxPasswordBytes && bcrypt.CompareHashAndPassword([]byte(hash), []byte(secret)) == nil
}
