package account

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
	"tercet/server/internal/idempotency"
	"tercet/server/internal/lifecycle"
	"tercet/server/internal/validation"
)

// recentSignInPeriod is how long a new session may replace a forgotten password.
const recentSignInPeriod = 15 * time.Minute

// GetUser returns the actor's account.
func (s *Service) GetUser(ctx context.Context, actor access.Actor) (api.User, error) {
	var found user
	err := s.platform.DB.WithContext(ctx).Take(&found, "id = ?", actor.ID).Error
	return found.toAPI(), err
}

// UpdateUser changes the given fields. A new password revokes the user's other sessions.
func (s *Service) UpdateUser(ctx context.Context, actor access.Actor, request api.UpdateMeRequest) (api.User, error) {
	columns, err := s.collectChanges(s.platform.DB.WithContext(ctx), actor, request)
	if err != nil {
		return api.User{}, err
	}
	err = idempotency.Transact(ctx, s.platform.DB, s.platform.Clock.Now(), func(tx *database.Tx) error {
		if len(columns) == 0 {
			return nil
		}
		if name, isPresent := columns["display_name"]; isPresent && name != actor.DisplayName {
			if err := s.members.AnnounceNameChange(tx, actor.ID); err != nil {
				return err
			}
		}
		if request.TimeZone != nil {
			change := lifecycle.TimeZoneChange{UserID: actor.ID, TimeZone: *request.TimeZone}
			if err := lifecycle.Run(s.platform.Hooks.TimeZoneChanging, tx, change); err != nil {
				return err
			}
		}
		if err := tx.Table("users").Where("id = ? AND deleted_at IS NULL", actor.ID).Updates(columns).Error; err != nil {
			return fmt.Errorf("update user %s: %w", actor.ID, err)
		}
		tx.AfterCommit(func() { s.platform.Live.PublishResourceChange(actor.ID, api.UserResourceMe) })
		if request.Password == nil {
			return nil
		}
		return s.revokeSessions(tx, actor.ID, actor.SessionID)
	})
	if err != nil {
		return api.User{}, err
	}
	return s.GetUser(ctx, actor)
}

func (s *Service) collectChanges(db *gorm.DB, actor access.Actor, request api.UpdateMeRequest) (columns map[string]any, err error) {
	columns = map[string]any{}
	if request.DisplayName != nil {
		if columns["display_name"], err = validation.RequireText("displayName", *request.DisplayName); err != nil {
			return nil, err
		}
	}
	if request.TimeZone != nil {
		if err := validation.RequireTimeZone("timeZone", *request.TimeZone); err != nil {
			return nil, err
		}
		columns["time_zone"] = *request.TimeZone
	}
	if request.Password != nil {
		if err := s.authorizePasswordChange(db, actor, request.CurrentPassword); err != nil {
			return nil, err
		}
		if columns["password_hash"], err = s.hashNewPassword(request.Password); err != nil {
			return nil, err
		}
	}
	return columns, nil
}

func (s *Service) authorizePasswordChange(db *gorm.DB, actor access.Actor, currentPassword *string) error {
	var credentials struct {
		PasswordHash *string
		SignedInAt   time.Time
	}
	err := db.Raw(`
		SELECT users.password_hash, sessions.created_at AS signed_in_at
		FROM sessions JOIN users ON users.id = sessions.user_id WHERE sessions.id = ?`, actor.SessionID).Take(&credentials).Error
	if err != nil || credentials.PasswordHash == nil {
		return err
	}
	if currentPassword == nil || *currentPassword == "" {
		if s.platform.Clock.Now().Sub(credentials.SignedInAt) <= recentSignInPeriod {
			return nil
		}
		return apperror.InvalidField("currentPassword", "required", "is required unless the session began in the last 15 minutes")
	}
	isCorrect, err := s.checkPassword(db, actor.Email, credentials.PasswordHash, *currentPassword)
	if err == nil && !isCorrect {
		return apperror.InvalidField("currentPassword", "incorrect", "does not match the account's password")
	}
	return err
}
