// Package ratelimit counts uses in fixed windows in PostgreSQL, so that limits span processes.
package ratelimit

import (
	"fmt"
	"net/http"
	"net/netip"
	"time"

	"gorm.io/gorm"

	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
)

const ipv6SubnetBits = 64

// Limit allows each subject MaxCount uses in a Window that starts at its first use.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// Consume counts one use by subject, and returns a 429 error if that exceeds the limit. If db is a
// transaction, a rollback returns the use.
func (l Limit) Consume(db *gorm.DB, now time.Time, subject string) error {
	var counter struct {
		UseCount  int
		ExpiresAt time.Time
	}
	err := db.Raw(`
		INSERT INTO rate_limits AS counter (name, subject, use_count, expires_at) VALUES (?, ?, 1, ?)
		ON CONFLICT (name, subject) DO UPDATE SET
			use_count = CASE WHEN counter.expires_at <= ? THEN 1 ELSE counter.use_count + 1 END,
			expires_at = CASE WHEN counter.expires_at <= ? THEN excluded.expires_at ELSE counter.expires_at END
		RETURNING use_count, expires_at`,
		l.Name, subject, now.Add(l.Window), now, now).Scan(&counter).Error
	if err != nil {
		return fmt.Errorf("count use of rate limit %s: %w", l.Name, err)
	}
	if counter.UseCount <= l.MaxCount {
		return nil
	}
	limitErr := apperror.New(http.StatusTooManyRequests, "rate_limited",
		fmt.Sprintf("limit %s of %d per %s exceeded", l.Name, l.MaxCount, l.Window))
	limitErr.RetryAfter = counter.ExpiresAt.Sub(now)
	return limitErr
}

// Refund takes back one use by subject.
func (l Limit) Refund(db *gorm.DB, subject string) error {
	return db.Exec("UPDATE rate_limits SET use_count = use_count - 1 WHERE name = ? AND subject = ? AND use_count > 0", l.Name, subject).Error
}

// Reset clears the uses by subject.
func (l Limit) Reset(db *gorm.DB, subject string) error {
	return db.Exec("DELETE FROM rate_limits WHERE name = ? AND subject = ?", l.Name, subject).Error
}

// GetIPSubject returns the subject for a client address. An IPv6 client controls a whole /64.
func GetIPSubject(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6SubnetBits).Masked().String()
}

// DeleteExpired deletes the counters whose window has ended.
func DeleteExpired(db *gorm.DB, now time.Time) error {
	return database.DeleteInBatches(db, "rate_limits", "expires_at <= ?", now)
}
