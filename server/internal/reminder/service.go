package reminder

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
	"tercet/server/internal/idempotency"
	"tercet/server/internal/item"
	"tercet/server/internal/notification"
	"tercet/server/internal/optional"
	"tercet/server/internal/platform"
)

// maxPendingCount limits the unsent reminders of one user on one item.
const maxPendingCount = 20

// Service serves the reminder operations of the API, and fires due reminders.
type Service struct {
	platform      *platform.Platform
	items         *item.Service
	notifications *notification.Service
}

// NewService returns a Service.
func NewService(p *platform.Platform, items *item.Service, notifications *notification.Service) *Service {
	return &Service{platform: p, items: items, notifications: notifications}
}

// buildVisibleCondition hides other users' personal reminders.
func buildVisibleCondition(userID uuid.UUID) clause.Expr {
	return gorm.Expr("(reminders.user_id = ? OR reminders.audience = 'assignees')", userID)
}

// List returns the reminders of an item that actor sees, by firing time.
func (s *Service) List(ctx context.Context, actor access.Actor, itemID uuid.UUID, cursor *string) (api.ReminderPage, error) {
	db := s.platform.DB.WithContext(ctx)
	if err := item.RequireVisible(db, actor.ID, itemID); err != nil {
		return api.ReminderPage{}, err
	}
	return listPage(queryReminders(db).Where("reminders.item_id = ?", itemID).Where(buildVisibleCondition(actor.ID)), cursor)
}

// ListUpcoming returns the unsent reminders that would alert actor, soonest first.
func (s *Service) ListUpcoming(ctx context.Context, actor access.Actor, cursor *string) (api.ReminderPage, error) {
	query := queryReminders(s.platform.DB.WithContext(ctx)).
		Where(buildUnsentCandidatesCondition(actor.ID)).
		Where(canFireSQL).Where("? = ANY("+recipientsSQL+")", actor.ID).
		Where(access.BuildVisibleItemsCondition(actor.ID))
	return listPage(query, cursor)
}

// buildUnsentCandidatesCondition selects the unsent reminders that userID set, or whose item they
// are assigned to. recipientsSQL has no index, so without this a query reads every user's reminders.
func buildUnsentCandidatesCondition(userID uuid.UUID) clause.Expr {
	return gorm.Expr(`reminders.id = ANY(ARRAY(
		SELECT id FROM reminders WHERE user_id = ? AND NOT sent
		UNION SELECT id FROM item_assignees JOIN reminders USING (item_id) WHERE item_assignees.user_id = ? AND NOT sent))`,
		userID, userID)
}

func listPage(query *gorm.DB, cursor *string) (api.ReminderPage, error) {
	after, err := database.DecodeCursor[database.TimeKey](cursor)
	if err != nil {
		return api.ReminderPage{}, err
	}
	if after != nil {
		query = query.Where("(reminders.fire_at, reminders.id) > (?, ?)", after.Time, after.ID)
	}
	var reminders []reminder
	if err := query.Order("reminders.fire_at, reminders.id").Limit(database.PageSize + 1).Find(&reminders).Error; err != nil {
		return api.ReminderPage{}, fmt.Errorf("list reminders: %w", err)
	}
	reminders, nextCursor := database.CutPage(reminders, func(last reminder) database.TimeKey {
		return database.TimeKey{Time: last.FireAt, ID: last.ID}
	})
	return api.ReminderPage{Data: optional.MapList(reminders, reminder.toAPI), NextCursor: nextCursor}, nil
}

// Create adds a reminder, which must lie in the future.
func (s *Service) Create(
	ctx context.Context, actor access.Actor, itemID uuid.UUID, request api.CreateReminderRequest,
) (api.Reminder, error) {
	reminderID := idempotency.ResolveID(ctx, request.ID)
	err := s.items.Write(ctx, actor.ID, itemID, func(write *access.Write, target *item.Item) error {
		fireAt, err := resolveFireAt(request, target.Schedule, actor.Location())
		if err != nil {
			return err
		}
		if !fireAt.After(write.Now) {
			return apperror.InvalidField("fireAt", "in_past", "fireAt must lie in the future")
		}
		if err := checkPendingLimit(write, itemID); err != nil {
			return err
		}
		err = write.Tx.Create(&reminder{
			ID:            reminderID,
			ItemID:        itemID,
			UserID:        actor.ID,
			Audience:      cmp.Or(optional.Get(request.Audience), api.ReminderAudienceMe),
			FireAt:        fireAt,
			OffsetMinutes: request.OffsetMinutes,
			IsSnooze:      optional.Get(request.IsSnooze),
		}).Error
		if err != nil {
			return fmt.Errorf("insert reminder %s: %w", reminderID, err)
		}
		return target.MarkChanged(write, item.CountDelta{})
	})
	if err != nil {
		return api.Reminder{}, err
	}

	var created reminder
	err = queryReminders(s.platform.DB.WithContext(ctx)).Where("reminders.id = ?", reminderID).
		Where(buildVisibleCondition(actor.ID)).Where(item.BuildVisibleCondition(actor.ID)).Take(&created).Error
	if err != nil {
		return api.Reminder{}, fmt.Errorf("load reminder %s: %w", reminderID, err)
	}
	return created.toAPI(), nil
}

func resolveFireAt(request api.CreateReminderRequest, schedule item.Schedule, location *time.Location) (time.Time, error) {
	switch {
	case request.OffsetMinutes != nil && schedule.Date() == nil:
		return time.Time{}, apperror.InvalidField("offsetMinutes", "no_date", "offsetMinutes requires an item with a date")
	case request.OffsetMinutes != nil:
		return computeFireAt(schedule, *request.OffsetMinutes, location), nil
	case request.FireAt == nil:
		return time.Time{}, apperror.InvalidField("fireAt", "required", "fireAt or offsetMinutes is required")
	default:
		return request.FireAt.Truncate(time.Millisecond), item.ValidateYear("fireAt", *request.FireAt)
	}
}

func checkPendingLimit(write *access.Write, itemID uuid.UUID) error {
	var pendingCount int64
	err := write.Tx.Model(&reminder{}).
		Where("item_id = ? AND user_id = ? AND NOT sent", itemID, write.Member.UserID).Count(&pendingCount).Error
	if err != nil {
		return fmt.Errorf("count reminders of item %s: %w", itemID, err)
	}
	if pendingCount >= maxPendingCount {
		return apperror.InvalidField("fireAt", "too_many",
			fmt.Sprintf("a user can have at most %d unsent reminders on an item", maxPendingCount))
	}
	return nil
}

// Delete deletes a reminder that actor sees.
func (s *Service) Delete(ctx context.Context, actor access.Actor, reminderID uuid.UUID) error {
	return s.items.WriteChild(ctx, actor.ID, "reminders", reminderID, func(write *access.Write, target *item.Item) error {
		result := write.Tx.Exec("DELETE FROM reminders WHERE id = ? AND ?", reminderID, buildVisibleCondition(actor.ID))
		if result.Error != nil {
			return fmt.Errorf("delete reminder %s: %w", reminderID, result.Error)
		}
		if result.RowsAffected == 0 {
			return apperror.NotFound("reminder")
		}
		return target.MarkChanged(write, item.CountDelta{})
	})
}
