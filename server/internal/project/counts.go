package project

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/item"
	"tercet/server/internal/sqlexpr"
)

type itemCounts struct {
	ProjectID    uuid.UUID
	OpenCount    int
	OverdueCount int
	DoneCount    int
	TotalCount   int
}

// countItems counts the items that the actor sees in each of their projects.
func countItems(db *gorm.DB, actor access.Actor, members []access.Member, now time.Time) (map[uuid.UUID]itemCounts, error) {
	viewer := item.NewViewer(actor, now)
	isDone := item.Criteria{State: api.ItemStateDone}.BuildCondition(viewer)
	isOpen := item.Criteria{State: api.ItemStateOpen}.BuildCondition(viewer)
	isOverdue := sqlexpr.And(isOpen, item.BuildPastDueCondition(viewer.Today))

	countsByProject := map[uuid.UUID]itemCounts{}
	for _, isVisible := range access.NewScope(actor.ID, members...).PartitionVisibleItems() {
		var rows []itemCounts
		err := db.Raw(`
			SELECT project_id, count(*) AS total_count, count(*) FILTER (WHERE ?) AS done_count,
				count(*) FILTER (WHERE ?) AS open_count, count(*) FILTER (WHERE ?) AS overdue_count
			FROM items WHERE ? AND deleted_at IS NULL GROUP BY project_id`,
			isDone, isOpen, isOverdue, isVisible).Scan(&rows).Error
		if err != nil {
			return nil, fmt.Errorf("count items: %w", err)
		}
		for _, row := range rows {
			countsByProject[row.ProjectID] = row
		}
	}
	return countsByProject, nil
}

// PreviewTransparency counts the items that at least one active member cannot see.
func (s *Service) PreviewTransparency(ctx context.Context, actor access.Actor, projectID uuid.UUID) (preview api.TransparencyPreview, err error) {
	db := s.platform.DB.WithContext(ctx)
	member, err := access.LoadMember(db, projectID, actor.ID)
	if err != nil {
		return preview, err
	}
	if err := member.RequireOwner(); err != nil {
		return preview, err
	}
	err = db.Raw("SELECT count(*) FROM items WHERE deleted_at IS NULL AND ?", access.BuildHiddenItemsCondition(member)).
		Scan(&preview.RevealedItemCount).Error
	return preview, err
}
