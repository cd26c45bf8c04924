// Package idempotency makes a write that carries an Idempotency-Key take effect once.
package idempotency

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/database"
)

const retention = 90 * 24 * time.Hour

type contextKey struct{}

type requestKey struct {
	id uuid.UUID
	// isStored is set once a transaction of this request has committed the key, so that the
	// request's later transactions are not taken for replays.
	isStored bool
}

// WithKey returns a context for a request with an Idempotency-Key. A key is scoped to its user,
// method and path, so one that is reused elsewhere cannot suppress another write.
func WithKey(ctx context.Context, userID uuid.UUID, method, path, key string) context.Context {
	id := uuid.NewSHA1(userID, []byte(method+" "+path+" "+key))
	return context.WithValue(ctx, contextKey{}, &requestKey{id: id})
}

// WithoutKey returns a context whose transactions neither store nor check the request's key.
func WithoutKey(ctx context.Context) context.Context {
	return context.WithValue(ctx, contextKey{}, nil)
}

// ResolveID returns the ID for a new entity: the client's if it sent one, else one that a replay
// of the request resolves to as well.
func ResolveID(ctx context.Context, clientID *uuid.UUID) uuid.UUID {
	if clientID != nil {
		return *clientID
	}
	if key, ok := ctx.Value(contextKey{}).(*requestKey); ok {
		return key.id
	}
	return uuid.New()
}

// Transact runs operation in a transaction that first stores the request's key. On a replay it
// returns nil without calling operation.
func Transact(ctx context.Context, db *gorm.DB, now time.Time, operation func(tx *database.Tx) error) error {
	return database.Transact(ctx, db, func(tx *database.Tx) error {
		key, ok := ctx.Value(contextKey{}).(*requestKey)
		if !ok || key.isStored {
			return operation(tx)
		}
		// A concurrent request with the same key waits here until this transaction ends.
		result := tx.Exec("INSERT INTO idempotency_keys (id, created_at) VALUES (?, ?) ON CONFLICT DO NOTHING", key.id, now)
		if result.Error != nil {
			return fmt.Errorf("store idempotency key: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return nil
		}
		tx.AfterCommit(func() { key.isStored = true })
		return operation(tx)
	})
}

// RunResumable is Transact for an operation that commits in several transactions, and whose
// repetition does only the remaining work. It stores the key last, so that a retry after a failure
// is not taken for a replay.
func RunResumable(ctx context.Context, db *gorm.DB, now time.Time, operation func(ctx context.Context) error) error {
	key, ok := ctx.Value(contextKey{}).(*requestKey)
	if !ok {
		return operation(ctx)
	}
	var isReplay bool
	err := db.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM idempotency_keys WHERE id = ?)", key.id).Scan(&isReplay).Error
	if err != nil {
		return fmt.Errorf("look up idempotency key: %w", err)
	}
	if isReplay {
		return nil
	}
	if err := operation(WithoutKey(ctx)); err != nil {
		return err
	}
	return Transact(ctx, db, now, func(*database.Tx) error { return nil })
}

// DeleteExpired deletes the keys that are past their retention period.
func DeleteExpired(db *gorm.DB, now time.Time) error {
	return database.DeleteInBatches(db, "idempotency_keys", "created_at < ?", now.Add(-retention))
}
