package notification

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/optional"
)

// notificationSettings is a user's row; a user without one has the values of newSettings.
type notificationSettings struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	PushEnabled bool
	MutedKinds  []api.NotificationKind `gorm:"serializer:json"`
}

func newSettings(userID uuid.UUID) notificationSettings {
	return notificationSettings{UserID: userID, PushEnabled: true, MutedKinds: []api.NotificationKind{}}
}

// GetSettings returns the push preferences of userID.
func (s *Service) GetSettings(ctx context.Context, userID uuid.UUID) (api.NotificationSettings, error) {
	settings := newSettings(userID)
	err := database.CachePlans(s.platform.DB.WithContext(ctx)).
		Raw("SELECT push_enabled, muted_kinds FROM notification_settings WHERE user_id = ?", userID).
		Find(&settings).Error
	if err != nil {
		return api.NotificationSettings{}, fmt.Errorf("load notification settings: %w", err)
	}
	return api.NotificationSettings{
		PushEnabled:       settings.PushEnabled,
		MutedKinds:        settings.MutedKinds,
		GatewayConfigured: s.gatewayConfigured,
	}, nil
}

// UpdateSettings stores the preferences that request carries.
func (s *Service) UpdateSettings(
	ctx context.Context, actor access.Actor, request api.UpdateNotificationSettingsRequest,
) (api.NotificationSettings, error) {
	settings := newSettings(actor.ID)
	changedColumns := []string{"user_id"}
	if request.PushEnabled != nil {
		settings.PushEnabled = *request.PushEnabled
		changedColumns = append(changedColumns, "push_enabled")
	}
	if request.MutedKinds != nil {
		settings.MutedKinds = optional.ToList(slices.Compact(slices.Sorted(slices.Values(*request.MutedKinds))))
		changedColumns = append(changedColumns, "muted_kinds")
	}

	err := s.platform.DB.WithContext(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}},
		DoUpdates: clause.AssignmentColumns(changedColumns),
	}).Create(&settings).Error
	if err != nil {
		return api.NotificationSettings{}, fmt.Errorf("store notification settings: %w", err)
	}
	return s.GetSettings(ctx, actor.ID)
}
