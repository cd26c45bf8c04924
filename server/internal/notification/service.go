// Package notification records alerts in users' inboxes and schedules their pushes.
package notification

import (
	"cmp"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/jobs"
	"tercet/server/internal/platform"
	"tercet/server/internal/push"
)

// Service owns the inbox and the push preferences.
type Service struct {
	platform          *platform.Platform
	sender            push.Sender
	gatewayConfigured bool
}

// NewService returns a Service, and registers the job that hands its pushes to sender.
func NewService(p *platform.Platform, sender push.Sender, gatewayConfigured bool) *Service {
	service := &Service{platform: p, sender: sender, gatewayConfigured: gatewayConfigured}
	jobs.RegisterBulk(p.Jobs, pushJobKind, service.sendPushes)
	return service
}

// Draft is a notification for one user. Its JSON names are the column names.
type Draft struct {
	UserID       uuid.UUID            `json:"user_id"`
	Kind         api.NotificationKind `json:"kind"`
	ProjectID    uuid.UUID            `json:"project_id"`
	ItemID       *uuid.UUID           `json:"item_id"`
	CommentID    *uuid.UUID           `json:"comment_id"`
	InvitationID *uuid.UUID           `json:"invitation_id"`
	ActorID      *uuid.UUID           `json:"actor_id"`
	Status       *api.ItemStatus      `json:"status"`
	// AlertID defaults to the notification's ID.
	AlertID string `json:"alert_id"`
}

// AddressTo returns a copy of the draft for each of userIDs.
func (d Draft) AddressTo(userIDs []uuid.UUID) []Draft {
	drafts := make([]Draft, len(userIDs))
	for index, userID := range userIDs {
		drafts[index] = d
		drafts[index].UserID = userID
	}
	return drafts
}

// Record stores drafts and schedules their pushes. It drops those that are addressed to their own
// actor, or to a user who cannot see their item.
func (s *Service) Record(tx *database.Tx, now time.Time, drafts []Draft) error {
	type record struct {
		Draft
		ID uuid.UUID `json:"id"`
	}
	var records []record
	for _, draft := range drafts {
		if draft.ActorID == nil || *draft.ActorID != draft.UserID {
			id := uuid.New()
			draft.AlertID = cmp.Or(draft.AlertID, id.String())
			records = append(records, record{Draft: draft, ID: id})
		}
	}
	if len(records) == 0 {
		return nil
	}
	encodedRecords, err := json.Marshal(records)
	if err != nil {
		return fmt.Errorf("encode notifications: %w", err)
	}

	pushJobs, err := jobs.EnqueueReturning[pushJob](s.platform.Jobs, tx, pushJobKind, gorm.Expr(`
		INSERT INTO notifications
			(id, user_id, kind, project_id, item_id, comment_id, invitation_id, actor_id, status, alert_id, created_at)
		SELECT id, user_id, kind, project_id, item_id, comment_id, invitation_id, actor_id, status, alert_id, ?
		FROM json_populate_recordset(NULL::notifications, ?::json) AS draft
		WHERE item_id IS NULL OR (
			SELECT `+access.BuildItemVisibilitySQL("draft.user_id")+` FROM items
			WHERE items.id = draft.item_id AND items.deleted_at IS NULL)
		RETURNING id AS "notificationId", user_id AS "userId"`, now, string(encodedRecords)))
	if err != nil {
		return fmt.Errorf("insert %d notifications: %w", len(records), err)
	}
	tx.AfterCommit(func() { s.publishInboxChanges(pushJobs) })
	return nil
}

func (s *Service) publishInboxChanges(pushJobs []pushJob) {
	recipientIDs := map[uuid.UUID]struct{}{}
	for _, job := range pushJobs {
		recipientIDs[job.UserID] = struct{}{}
	}
	for userID := range recipientIDs {
		s.platform.Live.PublishResourceChange(userID, api.UserResourceNotifications)
	}
}
