package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/optional"
	"tercet/server/internal/push"
)

const pushJobKind = "push.send"

// pushAllowedCondition matches a notification unless its user has turned off pushes or muted its kind.
const pushAllowedCondition = `NOT EXISTS (
	SELECT FROM notification_settings settings WHERE settings.user_id = notifications.user_id
		AND (NOT settings.push_enabled OR settings.muted_kinds @> to_jsonb(notifications.kind)))`

type pushJob struct {
	NotificationID uuid.UUID `json:"notificationId"`
	UserID         uuid.UUID `json:"userId"`
}

var statusActions = map[api.ItemStatus]string{
	api.ItemStatusCompleted: "completed this",
	api.ItemStatusOpen:      "reopened this",
	api.ItemStatusRead:      "read this",
	api.ItemStatusUnread:    "marked this as unread",
}

// sendPushes sends each notification, unless its user has since read it, muted its kind or lost access.
func (s *Service) sendPushes(ctx context.Context, jobs []pushJob) error {
	notificationIDs := optional.MapList(jobs, func(job pushJob) uuid.UUID { return job.NotificationID })
	var entries []entry
	err := queryEntries(s.platform.DB.WithContext(ctx)).
		Where("notifications.id = ANY(?) AND NOT notifications.read", database.UUIDArray(notificationIDs)).
		Where(pushAllowedCondition).Order("notifications.sequence_number").Find(&entries).Error
	if err != nil {
		return fmt.Errorf("load %d notifications: %w", len(notificationIDs), err)
	}
	if len(entries) == 0 {
		return nil
	}
	sentCount, err := s.sender.Send(ctx, optional.MapList(entries, entry.toDelivery))
	if err == nil || sentCount == 0 {
		return err
	}
	// Returning err would retry every job, and so repeat the pushes that were sent.
	s.platform.Logger.Warn("push batch failed partway", "sentCount", sentCount, "error", err)
	return s.enqueuePushes(ctx, entries[sentCount:])
}

func (s *Service) enqueuePushes(ctx context.Context, entries []entry) error {
	payloads := optional.MapList(entries, func(unsent entry) any {
		return pushJob{NotificationID: unsent.ID, UserID: unsent.UserID}
	})
	return database.Transact(ctx, s.platform.DB, func(tx *database.Tx) error {
		return s.platform.Jobs.Enqueue(tx, pushJobKind, payloads...)
	})
}

func (e entry) toDelivery() push.Delivery {
	return push.Delivery{UserID: e.UserID, Alert: api.PushAlert{
		AlertID:        e.AlertID,
		NotificationID: e.ID,
		Kind:           e.Kind,
		ProjectID:      e.ProjectID,
		ItemID:         e.ItemID,
		Title:          optional.GetOrDefault(e.ItemTitle, e.ProjectName),
		Body:           e.formatBody(),
	}}
}

func (e entry) formatBody() string {
	actorName := optional.Get(e.ActorName)
	switch e.Kind {
	case api.NotificationKindAssigned:
		return fmt.Sprintf("%s assigned this to you in %s", actorName, e.ProjectName)
	case api.NotificationKindActioned:
		return fmt.Sprintf("%s %s in %s", actorName, statusActions[optional.Get(e.Status)], e.ProjectName)
	case api.NotificationKindRescheduled:
		return fmt.Sprintf("%s rescheduled this in %s", actorName, e.ProjectName)
	case api.NotificationKindCommented:
		return fmt.Sprintf("%s: %s", actorName, optional.Get(e.Excerpt))
	case api.NotificationKindMentioned:
		return fmt.Sprintf("%s mentioned you: %s", actorName, optional.Get(e.Excerpt))
	case api.NotificationKindInvited:
		return actorName + " invited you to this project"
	default:
		return "Reminder from " + e.ProjectName
	}
}
