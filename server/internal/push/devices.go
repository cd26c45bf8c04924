package push

import (
	"context"
	"fmt"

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
	UserID    uuid.UUID `gorm:"->"`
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

// listByUser returns the signed-in devices of userIDs.
func (s *DeviceService) listByUser(ctx context.Context, userIDs []uuid.UUID) (map[uuid.UUID][]device, error) {
	var devices []device
	err := s.platform.DB.WithContext(ctx).Raw(`
		SELECT devices.*, sessions.user_id FROM devices JOIN sessions ON sessions.id = devices.session_id
		WHERE sessions.user_id = ANY(?) AND sessions.expires_at > ? ORDER BY devices.token`,
		database.UUIDArray(userIDs), s.platform.Clock.Now()).Scan(&devices).Error
	if err != nil {
		return nil, fmt.Errorf("list devices of %d users: %w", len(userIDs), err)
	}
	devicesByUser := map[uuid.UUID][]device{}
	for _, listed := range devices {
		devicesByUser[listed.UserID] = append(devicesByUser[listed.UserID], listed)
	}
	return devicesByUser, nil
}
