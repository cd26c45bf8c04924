package focus

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm/clause"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/idempotency"
	"tercet/server/internal/item"
	"tercet/server/internal/localday"
	"tercet/server/internal/sqlexpr"
)

const moveBatchSize = 100

// MoveOverdue moves actor's own overdue Focus items to today, and returns their number. Each batch
// commits by itself; a retry after a failure moves whatever is still overdue.
func (s *Service) MoveOverdue(ctx context.Context, actor access.Actor) (movedCount int, err error) {
	err = idempotency.RunResumable(ctx, s.platform.DB, s.platform.Clock.Now(), func(ctx context.Context) error {
		movedCount, err = s.moveInBatches(ctx, actor)
		return err
	})
	return movedCount, err
}

func (s *Service) moveInBatches(ctx context.Context, actor access.Actor) (int, error) {
	db := s.platform.DB.WithContext(ctx)
	selected, err := loadSelection(db, item.NewViewer(actor, s.platform.Clock.Now()))
	if err != nil {
		return 0, err
	}
	isMovable := sqlexpr.And(
		item.BuildVisibleCondition(actor.ID),
		selected.buildSectionCondition(api.FocusSectionOverdue),
		item.BuildOwnCondition(actor.ID),
		selected.criteria.BuildCondition(selected.viewer),
	)
	var projects []struct {
		ProjectID uuid.UUID
		ItemIDs   database.UUIDArray `gorm:"column:item_ids"`
	}
	err = db.Raw(`
		SELECT project_id, array_agg(id) AS item_ids FROM items
		WHERE project_id = ANY(?) AND ? GROUP BY project_id`, access.SelectProjectIDs(actor.ID), isMovable).Scan(&projects).Error
	if err != nil {
		return 0, fmt.Errorf("list overdue items: %w", err)
	}

	var movedCount int
	for _, project := range projects {
		for itemIDs := range slices.Chunk(project.ItemIDs, moveBatchSize) {
			err := s.platform.Locker.Write(ctx, project.ProjectID, actor.ID, func(write *access.Write) error {
				batchCount, err := s.moveBatch(write, actor.Location(), itemIDs, isMovable)
				movedCount += batchCount
				return err
			})
			if err != nil {
				return 0, err
			}
		}
	}
	return movedCount, nil
}

func (s *Service) moveBatch(
	write *access.Write, location *time.Location, itemIDs database.UUIDArray, isMovable clause.Expr,
) (int, error) {
	var items []*item.Item
	err := write.Tx.Select(item.Columns).Where("items.id = ANY(?)", itemIDs).Where(isMovable).Find(&items).Error
	if err != nil {
		return 0, fmt.Errorf("load overdue items: %w", err)
	}
	today, _ := localday.SplitInstant(write.Now, location)
	for _, overdue := range items {
		dueAt := today
		if !overdue.AllDay {
			_, timeOfDay := localday.SplitInstant(*overdue.DueAt, location)
			dueAt = localday.ToInstant(today, timeOfDay, location)
		}
		request := api.UpdateItemRequest{DueAt: nullable.NewNullableWithValue(dueAt)}
		if _, err := s.writer.Update(write, overdue, request, item.UserOrigin); err != nil {
			return 0, err
		}
	}
	return len(items), nil
}
