package access

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/apperror"
	"tercet/server/internal/clock"
	"tercet/server/internal/database"
	"tercet/server/internal/idempotency"
)

// ChangePublisher announces a committed project version. It must not block.
type ChangePublisher interface {
	PublishProjectChange(projectID uuid.UUID, version int64)
}

// Locker starts every write to a project. Writes to one project are serialized by its row lock, so
// their versions follow commit order, which the change feed relies on.
type Locker struct {
	db        *gorm.DB
	clock     clock.Clock
	publisher ChangePublisher
}

// NewLocker returns a Locker.
func NewLocker(db *gorm.DB, clock clock.Clock, publisher ChangePublisher) *Locker {
	return &Locker{db: db, clock: clock, publisher: publisher}
}

// Write runs operation under the project lock on behalf of an active member. operation must do no
// network or file I/O, and must query through write.Tx only. On an idempotent replay Write returns
// nil without calling operation.
func (l *Locker) Write(ctx context.Context, projectID, userID uuid.UUID, operation func(write *Write) error) error {
	return l.WriteAsSystem(ctx, projectID, requireMember(userID, operation))
}

// WriteForItem is Write for the project of an item. operation must check that userID sees the item.
func (l *Locker) WriteForItem(ctx context.Context, itemID, userID uuid.UUID, operation func(write *Write) error) error {
	condition := gorm.Expr("id = (SELECT project_id FROM items WHERE items.id = ?) AND deleted_at IS NULL", itemID)
	return l.transact(ctx, condition, requireMember(userID, operation))
}

// WriteAsSystem is Write without a member, for workers, invitees and link visitors.
func (l *Locker) WriteAsSystem(ctx context.Context, projectID uuid.UUID, operation func(write *Write) error) error {
	return l.transact(ctx, gorm.Expr("id = ? AND deleted_at IS NULL", projectID), operation)
}

// Lock takes the lock of a project, deleted or not, in the caller's transaction. A transaction that
// locks several projects must do so in ID order.
func (l *Locker) Lock(tx *database.Tx, projectID uuid.UUID) (*Write, error) {
	return l.lock(tx, gorm.Expr("id = ?", projectID))
}

func (l *Locker) transact(ctx context.Context, projectCondition clause.Expr, operation func(write *Write) error) error {
	return idempotency.Transact(ctx, l.db, l.clock.Now(), func(tx *database.Tx) error {
		write, err := l.lock(tx, projectCondition)
		if err != nil {
			return err
		}
		return operation(write)
	})
}

func (l *Locker) lock(tx *database.Tx, projectCondition clause.Expr) (*Write, error) {
	write := &Write{Tx: tx}
	err := tx.Raw("UPDATE projects SET version = version + 1 WHERE ? RETURNING id, version", projectCondition).
		Row().Scan(&write.ProjectID, &write.Version)
	if errors.Is(err, sql.ErrNoRows) {
		return nil, apperror.NotFound("project")
	}
	if err != nil {
		return nil, fmt.Errorf("lock project: %w", err)
	}
	write.Now = l.clock.Now()
	tx.AfterCommit(func() { l.publisher.PublishProjectChange(write.ProjectID, write.Version) })
	return write, nil
}

// requireMember returns operation preceded by the membership check. As a statement of its own, the
// check sees a removal that committed while the write waited for the lock.
func requireMember(userID uuid.UUID, operation func(write *Write) error) func(write *Write) error {
	return func(write *Write) (err error) {
		if write.Member, err = LoadMember(write.Tx.DB, write.ProjectID, userID); err != nil {
			return err
		}
		return operation(write)
	}
}
