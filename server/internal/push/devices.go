package push

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/optional"
	"tercet/server/internal/platform"
)

type device struct {
	SessionID uuid.UUID
	Token     string
	Platform  api.DevicePlatform
	// ScheduledAlertIDs are the reminders that the device shows by itself.
	ScheduledAlertIDs database.TextArray `gorm:"column:scheduled_alert_ids"`
}

// DeviceService stores device tokens. A registration belongs to a session, and ends with it.
type DeviceService struct {
	platform *platform.Platform
}

// NewDeviceService returns a DeviceService.
func NewDeviceService(p *platform.Platform) *DeviceService {
	return &DeviceService{platform: p}
}

// Register replaces the session's token, and takes the token over from any other session.
func (s *DeviceService) Register(ctx context.Context, actor access.Actor, request api.RegisterDeviceRequest) error {
	return database.Transact(ctx, s.platform.DB, func(tx *database.Tx) error {
		if err := deleteDevice(tx.DB, actor.SessionID); err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "token"}}, UpdateAll: true}).
			Create(&device{
				SessionID:         actor.SessionID,
				Token:             request.Token,
				Platform:          request.Platform,
				ScheduledAlertIDs: optional.Get(request.ScheduledAlertIds),
			}).Error
	})
}

// Unregister removes the session's token, if it has one.
func (s *DeviceService) Unregister(ctx context.Context, actor access.Actor) error {
	return deleteDevice(s.platform.DB.WithContext(ctx), actor.SessionID)
}

func deleteDevice(db *gorm.DB, sessionID uuid.UUID) error {
	return db.Exec("DELETE FROM devices WHERE session_id = ?", sessionID).Error
}

// listRecipients returns the signed-in devices of userID that have not scheduled alertID.
func (s *DeviceService) listRecipients(ctx context.Context, userID uuid.UUID, alertID string) ([]device, error) {
	var devices []device
	err := s.platform.DB.WithContext(ctx).Raw(`
		SELECT devices.* FROM devices JOIN sessions ON sessions.id = devices.session_id
		WHERE sessions.user_id = ? AND sessions.expires_at > ? ORDER BY devices.token`,
		userID, s.platform.Clock.Now()).Scan(&devices).Error
	if err != nil {
		return nil, fmt.Errorf("list devices of user %s: %w", userID, err)
	}
	return slices.DeleteFunc(devices, func(candidate device) bool {
		return slices.Contains(candidate.ScheduledAlertIDs, alertID)
	}), nil
}
