package account

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
)

const (
	sessionLifetime = 90 * 24 * time.Hour
	// sessionRenewalInterval keeps renewal from making every request a write.
	sessionRenewalInterval = 24 * time.Hour
)

var tokenParser = jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}))

// Authenticate returns the user whose stored session the token names, and renews that session.
func (s *Service) Authenticate(ctx context.Context, token string) (access.Actor, error) {
	var claims jwt.RegisteredClaims
	_, tokenErr := tokenParser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.tokenKey, nil })
	sessionID, idErr := uuid.Parse(claims.ID)
	if tokenErr != nil || idErr != nil {
		return access.Actor{}, apperror.Unauthenticated()
	}

	db, now := s.platform.DB.WithContext(ctx), s.platform.Clock.Now()
	actor := access.Actor{SessionID: sessionID}
	var expiresAt time.Time
	err := database.CachePlans(db).Raw(`
		SELECT users.id, users.email, users.display_name, users.time_zone, sessions.expires_at
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = ? AND sessions.expires_at > ?`, sessionID, now).
		Row().Scan(&actor.ID, &actor.Email, &actor.DisplayName, &actor.TimeZone, &expiresAt)
	if errors.Is(err, sql.ErrNoRows) {
		return access.Actor{}, apperror.Unauthenticated()
	}
	if err != nil {
		return access.Actor{}, fmt.Errorf("load session: %w", err)
	}

	if renewedExpiry := now.Add(sessionLifetime); renewedExpiry.Sub(expiresAt) >= sessionRenewalInterval {
		if err := db.Exec("UPDATE sessions SET expires_at = ? WHERE id = ?", renewedExpiry, sessionID).Error; err != nil {
			return access.Actor{}, fmt.Errorf("renew session: %w", err)
		}
	}
	return actor, nil
}

// SignOut revokes the actor's session.
func (s *Service) SignOut(ctx context.Context, actor access.Actor) error {
	if err := s.platform.DB.WithContext(ctx).Exec("DELETE FROM sessions WHERE id = ?", actor.SessionID).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	s.platform.Live.PublishSessionRevocation(actor.ID)
	return nil
}

// startSession issues a token without an expiry of its own, since use extends the stored session.
func (s *Service) startSession(tx *database.Tx, owner user) (api.Session, error) {
	sessionID, now := uuid.New(), s.platform.Clock.Now()
	err := tx.Exec("INSERT INTO sessions (id, user_id, created_at, expires_at) VALUES (?, ?, ?, ?)",
		sessionID, owner.ID, now, now.Add(sessionLifetime)).Error
	if err != nil {
		return api.Session{}, fmt.Errorf("create session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: sessionID.String(), Subject: owner.ID.String(), IssuedAt: jwt.NewNumericDate(now)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.tokenKey)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign session token: %w", err)
	}
	return api.Session{Token: token, User: owner.toAPI()}, nil
}

// revokeSessions revokes the user's sessions except exemptSessionID, which may be uuid.Nil.
func (s *Service) revokeSessions(tx *database.Tx, userID, exemptSessionID uuid.UUID) error {
	tx.AfterCommit(func() { s.platform.Live.PublishSessionRevocation(userID) })
	return tx.Exec("DELETE FROM sessions WHERE user_id = ? AND id <> ?", userID, exemptSessionID).Error
}
