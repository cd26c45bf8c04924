package reminder

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/notification"
	"tercet/server/internal/optional"
)

const fireBatchSize = 500

// FireDue records the alerts of all due reminders. Workers can run it concurrently: a batch is
// locked, recorded and marked as sent in one transaction.
func (s *Service) FireDue(ctx context.Context) error {
	for firedCount := fireBatchSize; firedCount == fireBatchSize; {
		err := database.Transact(ctx, s.platform.DB, func(tx *database.Tx) (err error) {
			firedCount, err = s.fireBatch(tx)
			return err
		})
		if err != nil {
			return fmt.Errorf("fire reminders: %w", err)
		}
	}
	return nil
}

func (s *Service) fireBatch(tx *database.Tx) (int, error) {
	now := s.platform.Clock.Now()
	var reminders []reminder
	err := queryReminders(tx.DB).Where("NOT reminders.sent AND reminders.fire_at <= ?", now).
		Order("reminders.fire_at, reminders.id").Limit(fireBatchSize).
		Clauses(clause.Locking{
			Strength: clause.LockingStrengthUpdate,
			Table:    clause.Table{Name: "reminders"},
			Options:  clause.LockingOptionsSkipLocked,
		}).Find(&reminders).Error
	if err != nil || len(reminders) == 0 {
		return 0, err
	}

	var drafts []notification.Draft
	for _, due := range reminders {
		if due.CanFire {
			drafts = append(drafts, notification.Draft{
				Kind:      api.NotificationKindReminder,
				ProjectID: due.ProjectID,
				ItemID:    &due.ItemID,
				AlertID:   due.getAlertID(),
			}.AddressTo(due.RecipientIDs)...)
		}
	}
	if err := s.notifications.Record(tx, now, drafts); err != nil {
		return 0, err
	}
	reminderIDs := optional.MapList(reminders, func(due reminder) uuid.UUID { return due.ID })
	return len(reminders), tx.Exec("UPDATE reminders SET sent = true WHERE id = ANY(?)", database.UUIDArray(reminderIDs)).Error
}
