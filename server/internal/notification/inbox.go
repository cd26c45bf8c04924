package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/idempotency"
	"tercet/server/internal/optional"
)

const entryColumns = `notifications.*, projects.name AS project_name, items.title AS item_title,
	items.type AS item_type, actors.display_name AS actor_name, left(comments.text, 140) AS excerpt`

// entry is a notification with the current names of what it refers to.
type entry struct {
	ID             uuid.UUID
	SequenceNumber int64
	UserID         uuid.UUID
	AlertID        string
	Kind           api.NotificationKind
	Read           bool
	ProjectID      uuid.UUID
	ProjectName    string
	ItemID         *uuid.UUID
	ItemTitle      *string
	ItemType       *api.ItemType
	ActorID        *uuid.UUID
	ActorName      *string
	Status         *api.ItemStatus
	Excerpt        *string
	CreatedAt      time.Time
}

func (e entry) toAPI() api.Notification {
	return api.Notification{
		ID:          e.ID,
		AlertID:     e.AlertID,
		Kind:        e.Kind,
		Read:        e.Read,
		ProjectID:   e.ProjectID,
		ProjectName: e.ProjectName,
		ItemID:      optional.ToNullable(e.ItemID),
		ItemTitle:   e.ItemTitle,
		ItemType:    e.ItemType,
		ActorID:     optional.ToNullable(e.ActorID),
		ActorName:   optional.ToNullable(e.ActorName),
		Status:      e.Status,
		Excerpt:     e.Excerpt,
		CreatedAt:   e.CreatedAt,
	}
}

// queryVisible selects the notifications whose subject their user can see now.
func queryVisible(db *gorm.DB) *gorm.DB {
	return db.Table("notifications").
		Joins("JOIN projects ON projects.id = notifications.project_id AND projects.deleted_at IS NULL").
		Joins("LEFT JOIN items ON items.id = notifications.item_id").
		Where("items.deleted_at IS NULL").
		Where("(notifications.item_id IS NULL OR " + access.BuildItemVisibilitySQL("notifications.user_id") + ")")
}

func queryEntries(db *gorm.DB) *gorm.DB {
	return queryVisible(db).Select(entryColumns).
		Joins("LEFT JOIN users actors ON actors.id = notifications.actor_id").
		Joins("LEFT JOIN comments ON comments.id = notifications.comment_id")
}

// List returns a page of actor's inbox, newest first.
func (s *Service) List(ctx context.Context, actor access.Actor, cursor *string) (api.NotificationPage, error) {
	after, err := database.DecodeCursor[int64](cursor)
	if err != nil {
		return api.NotificationPage{}, err
	}
	query := queryEntries(s.platform.DB.WithContext(ctx)).Where("notifications.user_id = ?", actor.ID)
	if after != nil {
		query = query.Where("notifications.sequence_number < ?", *after)
	}
	var entries []entry
	err = query.Order("notifications.sequence_number DESC").Limit(database.PageSize + 1).Find(&entries).Error
	if err != nil {
		return api.NotificationPage{}, fmt.Errorf("list notifications: %w", err)
	}

	entries, nextCursor := database.CutPage(entries, func(last entry) int64 { return last.SequenceNumber })
	unreadCount, err := s.CountUnread(ctx, actor)
	return api.NotificationPage{
		Data:        optional.MapList(entries, entry.toAPI),
		NextCursor:  nextCursor,
		UnreadCount: unreadCount,
	}, err
}

// CountUnread returns the number of unread entries in actor's inbox.
func (s *Service) CountUnread(ctx context.Context, actor access.Actor) (int, error) {
	var unreadCount int64
	err := queryVisible(s.platform.DB.WithContext(ctx)).
		Where("notifications.user_id = ? AND NOT notifications.read", actor.ID).Count(&unreadCount).Error
	if err != nil {
		return 0, fmt.Errorf("count unread notifications: %w", err)
	}
	return int(unreadCount), nil
}

// MarkRead marks the entries that request selects, and returns the number that remain unread.
func (s *Service) MarkRead(ctx context.Context, actor access.Actor, request api.MarkNotificationsReadRequest) (int, error) {
	err := idempotency.Transact(ctx, s.platform.DB, s.platform.Clock.Now(), func(tx *database.Tx) error {
		query := tx.Table("notifications").Where("user_id = ? AND NOT read", actor.ID)
		if request.Ids != nil {
			query = query.Where("id = ANY(?)", database.UUIDArray(*request.Ids))
		}
		if request.ItemID != nil {
			query = query.Where("item_id = ?", *request.ItemID)
		}
		if request.CreatedUntil != nil {
			query = query.Where("created_at <= ?", *request.CreatedUntil)
		}
		result := query.Update("read", true)
		if result.RowsAffected > 0 {
			tx.AfterCommit(func() { s.platform.Live.PublishResourceChange(actor.ID, api.UserResourceNotifications) })
		}
		return result.Error
	})
	if err != nil {
		return 0, fmt.Errorf("mark notifications read: %w", err)
	}
	return s.CountUnread(ctx, actor)
}
