package account

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
	"tercet/server/internal/validation"
)

var errInvalidCredentials = apperror.New(http.StatusUnauthorized, "invalid_credentials", "email or password is wrong")

// forShare makes a concurrent password change or account deletion wait for the new session, which
// it then revokes.
var forShare = clause.Locking{Strength: clause.LockingStrengthShare}

// SignUp creates an account for an email that a code has verified, and starts its first session.
func (s *Service) SignUp(ctx context.Context, clientIP string, request api.SignUpRequest) (session api.Session, err error) {
	email, err := s.admitAttempt(s.platform.DB.WithContext(ctx), clientIP, request.Email)
	if err != nil {
		return session, err
	}
	created := user{ID: uuid.New(), Email: email, TimeZone: request.TimeZone, CreatedAt: s.platform.Clock.Now()}
	if created.DisplayName, err = validation.RequireText("displayName", request.DisplayName); err != nil {
		return session, err
	}
	if err := validation.RequireTimeZone("timeZone", request.TimeZone); err != nil {
		return session, err
	}
	if created.PasswordHash, err = s.hashNewPassword(request.Password); err != nil {
		return session, err
	}

	err = s.redeemCode(ctx, email, request.Code, func(tx *database.Tx) error {
		err := tx.Create(&created).Error
		if errors.Is(err, gorm.ErrDuplicatedKey) {
			return apperror.Conflict("email_taken", "this email already has an account")
		}
		if err != nil {
			return fmt.Errorf("create user: %w", err)
		}
		session, err = s.startSession(tx, created)
		return err
	})
	return session, err
}

// VerifyCode starts a session for the account whose email a code has verified.
func (s *Service) VerifyCode(ctx context.Context, clientIP string, request api.VerifyCodeRequest) (session api.Session, err error) {
	email, err := s.admitAttempt(s.platform.DB.WithContext(ctx), clientIP, request.Email)
	if err != nil {
		return session, err
	}
	err = s.redeemCode(ctx, email, request.Code, func(tx *database.Tx) error {
		found, exists, err := findUserByEmail(tx.Clauses(forShare), email)
		if err != nil {
			return err
		}
		if !exists {
			return apperror.Conflict("sign_up_required", "this email has no account")
		}
		session, err = s.startSession(tx, found)
		return err
	})
	return session, err
}

// SignIn starts a session for a correct email and password.
func (s *Service) SignIn(ctx context.Context, clientIP string, request api.SignInRequest) (session api.Session, err error) {
	db := s.platform.DB.WithContext(ctx)
	email, err := s.admitAttempt(db, clientIP, request.Email)
	if err != nil {
		return session, err
	}
	found, _, err := findUserByEmail(db, email)
	if err != nil {
		return session, err
	}
	isCorrect, err := s.checkPassword(db, email, found.PasswordHash, request.Password)
	if err != nil {
		return session, err
	}
	if !isCorrect {
		return session, errInvalidCredentials
	}

	err = database.Transact(ctx, s.platform.DB, func(tx *database.Tx) error {
		_, isUnchanged, err := findUserByEmail(tx.Clauses(forShare).Where("password_hash = ?", found.PasswordHash), email)
		if err != nil {
			return err
		}
		if !isUnchanged {
			return errInvalidCredentials
		}
		session, err = s.startSession(tx, found)
		return err
	})
	return session, err
}
