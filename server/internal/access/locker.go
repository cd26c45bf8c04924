package access

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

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
	return l.WriteAsSystem(ctx, projectID, func(write *Write) error {
		// A statement of its own sees a removal that committed while this one waited for the lock.
		member, err := LoadMember(write.Tx.DB, projectID, userID)
		if err != nil {
			return err
		}
		write.Member = member
		return operation(write)
	})
}

// WriteAsSystem is Write without a member, for workers, invitees and link visitors.
func (l *Locker) WriteAsSystem(ctx context.Context, projectID uuid.UUID, operation func(write *Write) error) error {
	return idempotency.Transact(ctx, l.db, l.clock.Now(), func(tx *database.Tx) error {
		write, err := l.lock(tx, "UPDATE projects SET version = version + 1 WHERE id = ? AND deleted_at IS NULL RETURNING version", projectID)
		if err != nil {
			return err
		}
		return operation(write)
	})
}

// Lock takes the lock of a project, deleted or not, in the caller's transaction. A transaction that
// locks several projects must do so in ID order.
func (l *Locker) Lock(tx *database.Tx, projectID uuid.UUID) (*Write, error) {
	return l.lock(tx, "UPDATE projects SET version = version + 1 WHERE id = ? RETURNING version", projectID)
}

func (l *Locker) lock(tx *database.Tx, statement string, projectID uuid.UUID) (*Write, error) {
	var version int64
	result := tx.Raw(statement, projectID).Scan(&version)
	if result.Error != nil {
		return nil, fmt.Errorf("lock project %s: %w", projectID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, apperror.NotFound("project")
	}
	tx.AfterCommit(func() { l.publisher.PublishProjectChange(projectID, version) })
	return &Write{Tx: tx, ProjectID: projectID, Version: version, Now: l.clock.Now()}, nil
}
