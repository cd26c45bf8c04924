package reminder

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/database"
	"tercet/server/internal/item"
	"tercet/server/internal/lifecycle"
)

// FollowTimeZoneChange recomputes the unsent relative reminders that a user set, since they count
// back from a local time. One that moves into the past fires at once; a sent one does not fire again.
func (s *Service) FollowTimeZoneChange(tx *database.Tx, change lifecycle.TimeZoneChange) error {
	var projectIDs []uuid.UUID
	err := queryUnsentRelative(tx.DB, change.UserID).
		Distinct().Order("items.project_id").Pluck("items.project_id", &projectIDs).Error
	if err != nil {
		return fmt.Errorf("list projects with reminders of user %s: %w", change.UserID, err)
	}
	for _, projectID := range projectIDs {
		write, err := s.platform.Locker.Lock(tx, projectID)
		if err != nil {
			return err
		}
		if err := moveToTimeZone(write, change); err != nil {
			return err
		}
	}
	return nil
}

func queryUnsentRelative(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Table("reminders").Joins("JOIN items ON items.id = reminders.item_id").
		Where("reminders.user_id = ? AND reminders.offset_minutes IS NOT NULL AND NOT reminders.sent", userID).
		Where("coalesce(items.start_at, items.due_at) IS NOT NULL")
}

func moveToTimeZone(write *access.Write, change lifecycle.TimeZoneChange) error {
	var reminders []struct {
		ID, ItemID    uuid.UUID
		OffsetMinutes int
		item.Schedule
	}
	err := queryUnsentRelative(write.Tx.DB, change.UserID).Where("items.project_id = ?", write.ProjectID).
		Select("reminders.id, item_id, offset_minutes, items.due_at, items.start_at, items.all_day").Scan(&reminders).Error
	if err != nil {
		return fmt.Errorf("list reminders of user %s: %w", change.UserID, err)
	}
	location := access.GetLocation(change.TimeZone)
	for _, current := range reminders {
		fireAt := computeFireAt(current.Schedule, current.OffsetMinutes, location)
		result := write.Tx.Exec("UPDATE reminders SET fire_at = ? WHERE id = ? AND NOT sent AND fire_at <> ?", fireAt, current.ID, fireAt)
		if result.Error != nil {
			return fmt.Errorf("move reminder %s: %w", current.ID, result.Error)
		}
		if result.RowsAffected == 0 {
			continue
		}
		changed := item.Item{ID: current.ItemID}
		if err := changed.MarkChanged(write, item.CountDelta{}); err != nil {
			return err
		}
	}
	return nil
}
