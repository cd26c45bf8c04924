package item

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
)

// retentionPeriod is how long a deleted item can be restored.
const retentionPeriod = 30 * 24 * time.Hour

// Delete marks the item as deleted, if the member of write may delete it.
func (w *Writer) Delete(write *access.Write, target *Item, origin Origin) error {
	if err := write.Member.RequireItemDeletion(target.CreatedBy); err != nil {
		return err
	}
	if target.DeletedAt != nil {
		return nil
	}
	before := *target
	target.DeletedAt = new(write.Now)
	return w.saveChange(write, Change{Before: &before, After: target, Origin: origin})
}

// Restore reverses Delete within the retention period.
func (w *Writer) Restore(write *access.Write, target *Item, origin Origin) error {
	if err := write.Member.RequireItemDeletion(target.CreatedBy); err != nil {
		return err
	}
	if target.DeletedAt == nil {
		return nil
	}
	if target.IsRetracted || write.Now.Sub(*target.DeletedAt) >= retentionPeriod {
		return apperror.NotFound("item")
	}
	before := *target
	target.DeletedAt = nil
	return w.saveChange(write, Change{Before: &before, After: target, Origin: origin})
}

// Delete deletes an item for the retention period.
func (s *Service) Delete(ctx context.Context, actor access.Actor, itemID uuid.UUID) error {
	return s.Write(ctx, actor.ID, itemID, func(write *access.Write, target *Item) error {
		return s.Writer.Delete(write, target, UserOrigin)
	})
}

// Restore restores a deleted item, with its comments and attachments.
func (s *Service) Restore(ctx context.Context, actor access.Actor, itemID uuid.UUID) (api.Item, error) {
	err := s.platform.Locker.WriteForItem(ctx, itemID, actor.ID, func(write *access.Write) error {
		target, err := LoadIncludingDeleted(write, itemID)
		if err != nil {
			return err
		}
		return s.Writer.Restore(write, target, UserOrigin)
	})
	if err != nil {
		return api.Item{}, err
	}
	return s.Get(ctx, actor, itemID)
}

// ListDeleted returns the items that actor can restore, most recently deleted first.
func (s *Service) ListDeleted(
	ctx context.Context, actor access.Actor, projectID uuid.UUID, cursor *string,
) (api.ItemPage, error) {
	after, err := database.DecodeCursor[database.TimeKey](cursor)
	if err != nil {
		return api.ItemPage{}, err
	}
	db := s.platform.DB.WithContext(ctx)
	member, err := access.LoadMember(db, projectID, actor.ID)
	if err != nil {
		return api.ItemPage{}, err
	}

	query := db.Select(Columns).Where(member.DeletableItems()).
		Where("deleted_at > ? AND NOT is_retracted", s.platform.Clock.Now().Add(-retentionPeriod))
	if after != nil {
		query = query.Where("(deleted_at, id) < (?, ?)", after.Time, after.ID)
	}
	var items []Item
	if err := query.Order("deleted_at DESC, id DESC").Limit(database.PageSize + 1).Find(&items).Error; err != nil {
		return api.ItemPage{}, fmt.Errorf("list deleted items of project %s: %w", projectID, err)
	}
	items, nextCursor := database.CutPage(items, func(last Item) database.TimeKey {
		return database.TimeKey{Time: *last.DeletedAt, ID: last.ID}
	})
	return api.ItemPage{Data: ToAPIList(items, actor.ID), NextCursor: nextCursor}, nil
}
