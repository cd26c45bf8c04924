package reminder

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/item"
)

const (
	// MaxImportedCount is the limit on the imported reminders of one item.
	MaxImportedCount = maxPendingCount
	maxOffsetMinutes = 525_600
)

// Export returns the reminders of itemIDs that userID sees, snoozes aside, by item ID. The caller
// must check that userID sees the items.
func Export(db *gorm.DB, userID uuid.UUID, itemIDs database.UUIDArray) (map[uuid.UUID][]api.ExportedReminder, error) {
	var reminders []reminder
	err := db.Where("item_id = ANY(?) AND NOT is_snooze", itemIDs).Where(buildVisibleCondition(userID)).
		Order("fire_at, id").Find(&reminders).Error
	if err != nil {
		return nil, fmt.Errorf("load reminders for export: %w", err)
	}
	remindersByItemID := map[uuid.UUID][]api.ExportedReminder{}
	for _, row := range reminders {
		exported := api.ExportedReminder{Audience: row.Audience, FireAt: row.FireAt, OffsetMinutes: row.OffsetMinutes, Sent: row.Sent}
		remindersByItemID[row.ItemID] = append(remindersByItemID[row.ItemID], exported)
	}
	return remindersByItemID, nil
}

// CanImport reports whether every value of exported is in range.
func CanImport(exported api.ExportedReminder) bool {
	offset := exported.OffsetMinutes
	return exported.Audience.Valid() && item.ValidateYear("fireAt", exported.FireAt) == nil &&
		(offset == nil || (*offset >= 0 && *offset <= maxOffsetMinutes))
}

// Import adds reminders that satisfy CanImport to items that write has created, with its member as
// their author. One whose time has passed is stored as sent, so that an import causes no alerts.
func Import(write *access.Write, remindersByItemID map[uuid.UUID][]api.ExportedReminder) error {
	var reminders []reminder
	for itemID, imported := range remindersByItemID {
		for _, source := range imported {
			reminders = append(reminders, reminder{
				ID:            uuid.New(),
				ItemID:        itemID,
				UserID:        write.Member.UserID,
				Audience:      source.Audience,
				FireAt:        source.FireAt,
				OffsetMinutes: source.OffsetMinutes,
				Sent:          source.Sent || !source.FireAt.After(write.Now),
			})
		}
	}
	if err := write.Tx.CreateInBatches(reminders, fireBatchSize).Error; err != nil {
		return fmt.Errorf("insert %d reminders: %w", len(reminders), err)
	}
	return nil
}
