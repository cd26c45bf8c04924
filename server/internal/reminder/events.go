package reminder

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/item"
	"tercet/server/internal/lifecycle"
	"tercet/server/internal/localday"
)

// FollowItemChange is an item.Listener. It moves relative reminders with their item's date, and
// copies reminders to the next occurrence of a repeating task.
func FollowItemChange(write *access.Write, change item.Change) error {
	switch {
	case change.PreviousOccurrence != nil:
		return copyToOccurrence(write, change.PreviousOccurrence, change.After)
	case change.IsRescheduled() && change.After.Date() != nil:
		return moveWithItem(write, change.After)
	case change.IsRescheduled():
		// Without a date there is nothing to count back from. A new date makes them fire again.
		return write.Tx.Exec("UPDATE reminders SET sent = true WHERE item_id = ? AND offset_minutes IS NOT NULL", change.After.ID).Error
	default:
		return nil
	}
}

func listForItem(write *access.Write, itemID uuid.UUID) ([]reminder, error) {
	var reminders []reminder
	if err := queryReminders(write.Tx.DB).Where("reminders.item_id = ?", itemID).Find(&reminders).Error; err != nil {
		return nil, fmt.Errorf("list reminders of item %s: %w", itemID, err)
	}
	return reminders, nil
}

// moveWithItem makes a reminder that moves into the future fire again. An unsent one that moves
// into the past fires at once, unless the item's date has passed too.
func moveWithItem(write *access.Write, moved *item.Item) error {
	reminders, err := listForItem(write, moved.ID)
	if err != nil {
		return err
	}
	for _, current := range reminders {
		if current.OffsetMinutes == nil {
			continue
		}
		location := access.GetLocation(current.TimeZone)
		fireAt := computeFireAt(moved.Schedule, *current.OffsetMinutes, location)
		if item.ValidateYear("fireAt", fireAt) != nil {
			// The offset reaches back past the earliest time that the API returns.
			fireAt = *moved.Date()
		}
		hasDatePassed := !computeFireAt(moved.Schedule, 0, location).After(write.Now)
		// sent is derived in SQL, since a worker can fire the reminder after it was read above.
		err := write.Tx.Exec("UPDATE reminders SET fire_at = ?, sent = ? AND (sent OR ?) WHERE id = ? AND (sent OR fire_at <> ?)",
			fireAt, !fireAt.After(write.Now), hasDatePassed, current.ID, fireAt).Error
		if err != nil {
			return fmt.Errorf("move reminder %s: %w", current.ID, err)
		}
	}
	return nil
}

func copyToOccurrence(write *access.Write, previous, next *item.Item) error {
	reminders, err := listForItem(write, previous.ID)
	if err != nil || len(reminders) == 0 {
		return err
	}
	seriesDistance := next.DueAt.Sub(previous.Recurrence.GetSeriesDueAt(*previous.DueAt))
	var copies []reminder
	for _, copied := range reminders {
		if copied.IsSnooze {
			continue
		}
		location := access.GetLocation(copied.TimeZone)
		if copied.OffsetMinutes != nil {
			copied.FireAt = computeFireAt(next.Schedule, *copied.OffsetMinutes, location)
		} else {
			copied.FireAt = shiftByDays(copied.FireAt, seriesDistance, location)
		}
		if item.ValidateYear("fireAt", copied.FireAt) != nil {
			continue
		}
		copied.ID, copied.ItemID, copied.Sent = uuid.New(), next.ID, !copied.FireAt.After(write.Now)
		copies = append(copies, copied)
	}
	if err := write.Tx.CreateInBatches(copies, fireBatchSize).Error; err != nil {
		return fmt.Errorf("copy reminders to item %s: %w", next.ID, err)
	}
	return nil
}

// shiftByDays moves instant by the whole days nearest to distance, and keeps its local time.
func shiftByDays(instant time.Time, distance time.Duration, location *time.Location) time.Time {
	date, timeOfDay := localday.SplitInstant(instant, location)
	return localday.ToInstant(date.Add(distance.Round(24*time.Hour)), timeOfDay, location)
}

const memberCondition = `user_id = ? AND
	EXISTS (SELECT FROM items WHERE items.id = reminders.item_id AND items.project_id = ?)`

// DeleteForMember deletes the reminders that a former member set in the project, and puts their items
// into the change feed.
func DeleteForMember(write *access.Write, removal lifecycle.MemberRemoval) error {
	return write.Tx.Exec(`
		WITH deleted AS (DELETE FROM reminders WHERE `+memberCondition+` RETURNING item_id)
		UPDATE items SET version = ? WHERE id IN (SELECT item_id FROM deleted)`,
		removal.UserID, write.ProjectID, write.Version).Error
}

// PreviewRemoval counts the unsent reminders that removing member would delete.
func PreviewRemoval(db *gorm.DB, _, member access.Member, preview *api.RemovalPreview) error {
	return db.Raw("SELECT count(*) FROM reminders WHERE NOT sent AND "+memberCondition, member.UserID, member.ProjectID).
		Scan(&preview.ReminderCount).Error
}
