// Package account manages users, their credentials and their sessions.
package account

import (
	"context"
	"crypto/rand"
	"errors"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/member"
	"tercet/server/internal/platform"
	"tercet/server/internal/ratelimit"
	"tercet/server/internal/validation"
)

type user struct {
	ID           uuid.UUID
	Email        string
	DisplayName  string
	TimeZone     string
	PasswordHash *string
	CreatedAt    time.Time
}

func (u user) toAPI() api.User {
	return api.User{
		ID:          u.ID,
		Email:       u.Email,
		DisplayName: u.DisplayName,
		TimeZone:    u.TimeZone,
		HasPassword: u.PasswordHash != nil,
		CreatedAt:   u.CreatedAt,
	}
}

// Service implements the account operations.
type Service struct {
	platform *platform.Platform
	members  *member.Service
	tokenKey []byte
	ipLimit  ratelimit.Limit
	// getDummyHash returns a hash that no password matches. Comparing against it makes a sign-in
	// to an unknown email take as long as any other.
	getDummyHash func() (string, error)
}

// NewService returns a Service.
func NewService(p *platform.Platform, members *member.Service) *Service {
	service := &Service{
		platform: p,
		members:  members,
		tokenKey: p.Config.DeriveKey("session token"),
		ipLimit:  ratelimit.Limit{Name: "auth_requests_per_ip", MaxCount: p.Config.AuthRequestsPerIP, Window: 15 * time.Minute},
	}
	service.getDummyHash = sync.OnceValues(func() (string, error) { return service.hashSecret(rand.Text()) })
	return service
}

// DeleteExpired deletes expired codes and sessions.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db, now := s.platform.DB.WithContext(ctx), s.platform.Clock.Now()
	return errors.Join(
		database.DeleteInBatches(db, "sign_in_codes", "expires_at <= ?", now),
		database.DeleteInBatches(db, "sessions", "expires_at <= ?", now),
	)
}

// admitAttempt applies the per-address limit to an unauthenticated request, and returns its
// normalized email.
func (s *Service) admitAttempt(db *gorm.DB, clientIP, rawEmail string) (string, error) {
	email, err := validation.NormalizeEmail("email", rawEmail)
	if err != nil {
		return "", err
	}
	return email, s.ipLimit.Consume(db, s.platform.Clock.Now(), ratelimit.GetIPSubject(clientIP))
}

func findUserByEmail(db *gorm.DB, email string) (found user, exists bool, err error) {
	result := db.Where("email = ?", email).Limit(1).Find(&found)
	return found, result.RowsAffected == 1, result.Error
}
