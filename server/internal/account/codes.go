package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/http"
	"time"

	"gorm.io/gorm"

	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
	"tercet/server/internal/mail"
	"tercet/server/internal/ratelimit"
)

const (
	codeLifetime        = 10 * time.Minute
	maxCodeAttemptCount = 5
	possibleCodeCount   = 1_000_000
)

// The daily limit bounds the guesses at one account's codes.
var codeLimits = []ratelimit.Limit{
	{Name: "codes_per_email", MaxCount: 5, Window: 15 * time.Minute},
	{Name: "daily_codes_per_email", MaxCount: 20, Window: 24 * time.Hour},
}

var errInvalidCode = apperror.New(http.StatusUnauthorized, "invalid_code", "code is wrong, expired or already used")

// RequestCode mails a new code to any valid address, whether or not it has an account. The mail is
// sent directly and not through the outbox, so that the code is never stored in plain text.
func (s *Service) RequestCode(ctx context.Context, clientIP, rawEmail string) error {
	db, now := s.platform.DB.WithContext(ctx), s.platform.Clock.Now()
	email, err := s.admitAttempt(db, clientIP, rawEmail)
	if err != nil {
		return err
	}
	for _, limit := range codeLimits {
		if err := limit.Consume(db, now, email); err != nil {
			return err
		}
	}

	number, err := rand.Int(rand.Reader, big.NewInt(possibleCodeCount))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	codeHash, err := s.hashSecret(code)
	if err != nil {
		return err
	}
	if err := s.mailCode(ctx, email, code); err != nil {
		return err
	}
	// Only a mailed code is stored, so a request that the limits refund allows no guess. It is stored
	// even if the client has disconnected meanwhile.
	err = db.WithContext(context.WithoutCancel(ctx)).Exec(`
		INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES (?, ?, ?)
		ON CONFLICT (email) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
		email, codeHash, now.Add(codeLifetime)).Error
	if err != nil {
		return fmt.Errorf("store code: %w", err)
	}
	return nil
}

// mailCode refunds the request's use of codeLimits when SMTP is unavailable, so that retries during
// an outage do not lock the email out after it. It does so even if the client has disconnected.
func (s *Service) mailCode(ctx context.Context, email, code string) error {
	message, err := mail.Compose(email, mail.Content{
		Subject:      code + " is your Tercet code",
		Heading:      "Your Tercet code",
		Introduction: "Enter this code in the app to continue. It works once, and expires in ten minutes.",
		Code:         code,
		Footnote:     "If you didn't ask for it, you can ignore this email. Never share the code with anyone.",
	})
	if err != nil {
		return err
	}
	err = s.platform.Mailer.Send(ctx, message)
	if mail.IsRecipientRejected(err) {
		return apperror.InvalidField("email", "undeliverable", "the mail server rejected this address")
	}
	if err != nil {
		for _, limit := range codeLimits {
			err = errors.Join(err, limit.Refund(s.platform.DB.WithContext(context.WithoutCancel(ctx)), email))
		}
		return errors.Join(apperror.New(http.StatusServiceUnavailable, "mail_unavailable", "the code could not be mailed"), err)
	}
	return nil
}

// redeemCode runs operation in the transaction that uses up a correct code. If operation fails, the
// code stays valid.
func (s *Service) redeemCode(ctx context.Context, email, code string, operation func(tx *database.Tx) error) error {
	codeHash, err := s.checkCode(s.platform.DB.WithContext(ctx), email, code)
	if err != nil {
		return err
	}
	return database.Transact(ctx, s.platform.DB, func(tx *database.Tx) error {
		result := tx.Exec("DELETE FROM sign_in_codes WHERE email = ? AND code_hash = ?", email, codeHash)
		if result.Error != nil {
			return fmt.Errorf("delete code: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return errInvalidCode
		}
		return operation(tx)
	})
}

// checkCode counts the attempt before it compares, so that concurrent guesses cannot exceed the
// limit, and takes it back if the code is correct.
func (s *Service) checkCode(db *gorm.DB, email, code string) (codeHash string, err error) {
	err = db.Raw(`
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE email = ? AND expires_at > ? AND attempt_count < ? RETURNING code_hash`,
		email, s.platform.Clock.Now(), maxCodeAttemptCount).Scan(&codeHash).Error
	if err != nil {
		return "", fmt.Errorf("count code attempt: %w", err)
	}
	if !matchesHash(codeHash, code) {
		return "", errInvalidCode
	}
	err = db.Exec("UPDATE sign_in_codes SET attempt_count = attempt_count - 1 WHERE email = ? AND code_hash = ?", email, codeHash).Error
	return codeHash, err
}
