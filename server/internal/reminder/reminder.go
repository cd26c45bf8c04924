// Package reminder stores reminders, moves them with their items, and fires them.
package reminder

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/item"
	"tercet/server/internal/localday"
	"tercet/server/internal/optional"
)

// allDayTime is the local time that an offset counts back from when the item's date has no time.
const allDayTime = 9 * time.Hour

// canFireSQL holds unless the item is deleted or completed. A note that was read still reminds.
const canFireSQL = "items.deleted_at IS NULL AND (NOT items.is_done OR items.type = 'note')"

// recipientsSQL is the array of users that a reminder alerts.
const recipientsSQL = `CASE WHEN reminders.audience = 'assignees' AND items.assignee_ids <> '{}'
	THEN items.assignee_ids ELSE ARRAY[reminders.user_id] END`

// reminder is a row of the reminders table.
type reminder struct {
	ID            uuid.UUID
	ItemID        uuid.UUID
	UserID        uuid.UUID
	Audience      api.ReminderAudience
	FireAt        time.Time
	OffsetMinutes *int
	Sent          bool
	// IsSnooze keeps the reminder from being copied to a task's next occurrence.
	IsSnooze bool

	// The remaining fields are filled by queryReminders.
	ProjectID    uuid.UUID          `gorm:"->"`
	ItemTitle    string             `gorm:"->"`
	ItemType     api.ItemType       `gorm:"->"`
	RecipientIDs database.UUIDArray `gorm:"->;column:recipient_ids"`
	CanFire      bool               `gorm:"->"`
	// TimeZone is the author's.
	TimeZone string `gorm:"->"`
}

func queryReminders(db *gorm.DB) *gorm.DB {
	return db.Table("reminders").
		Select(`reminders.*, items.project_id, items.title AS item_title, items.type AS item_type,
			authors.time_zone, ` + recipientsSQL + ` AS recipient_ids, ` + canFireSQL + ` AS can_fire`).
		Joins("JOIN items ON items.id = reminders.item_id").
		Joins("JOIN users authors ON authors.id = reminders.user_id")
}

// getAlertID changes with FireAt, so that a rescheduled reminder is shown again.
func (r reminder) getAlertID() string {
	return fmt.Sprintf("reminder:%s:%d", r.ID, r.FireAt.UnixMilli())
}

func (r reminder) toAPI() api.Reminder {
	return api.Reminder{
		ID:            r.ID,
		ItemID:        r.ItemID,
		ProjectID:     r.ProjectID,
		ItemTitle:     r.ItemTitle,
		ItemType:      r.ItemType,
		UserID:        r.UserID,
		Audience:      r.Audience,
		RecipientIds:  r.RecipientIDs,
		FireAt:        r.FireAt,
		OffsetMinutes: optional.ToNullable(r.OffsetMinutes),
		Sent:          r.Sent,
		AlertID:       r.getAlertID(),
	}
}

// computeFireAt returns the time offsetMinutes before the date of schedule, which must have one.
// Whole days of the offset are calendar days, so "1 day before" keeps its local time across DST.
func computeFireAt(schedule item.Schedule, offsetMinutes int, location *time.Location) time.Time {
	date, timeOfDay := *schedule.Date(), allDayTime
	offset := time.Duration(offsetMinutes) * time.Minute
	wholeDays := offset.Truncate(24 * time.Hour)
	if !schedule.AllDay {
		if wholeDays == 0 {
			return date.Add(-offset)
		}
		date, timeOfDay = localday.SplitInstant(date, location)
	}
	return localday.ToInstant(date.Add(-wholeDays), timeOfDay, location).Add(wholeDays - offset)
}
