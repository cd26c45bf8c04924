package changefeed

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/item"
)

const (
	pageSize = 100
	// Past maxChangeCount, refetching the lists costs a client less than reading the feed.
	maxChangeCount = 1000
)

// Service reads the change feed.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// List returns the changes that the actor can see after cursor. It reads the project's version
// first and nothing past it, so a write that commits meanwhile belongs to the next response.
func (s *Service) List(ctx context.Context, actor access.Actor, projectID uuid.UUID, cursor *string) (api.Changes, error) {
	db := s.db.WithContext(ctx)
	member, err := access.LoadMember(db, projectID, actor.ID)
	if err != nil {
		return api.Changes{}, err
	}
	start, err := database.DecodeCursor[position](cursor)
	switch {
	case err != nil || (start != nil && !start.canResume(member)):
		return newReset(member), nil //nolint:nilerr // An unknown cursor is answered with a reset.
	case start == nil || *start == getCurrentPosition(member):
		return newEmptyChanges(member), nil
	default:
		return loadChanges(db, member, *start)
	}
}

func newEmptyChanges(member access.Member) api.Changes {
	return api.Changes{
		Cursor:           GetCurrentCursor(member),
		Version:          member.ProjectVersion,
		Items:            []api.Item{},
		RemovedItemIds:   []uuid.UUID{},
		ChangedResources: []api.ProjectResource{},
	}
}

func newReset(member access.Member) api.Changes {
	changes := newEmptyChanges(member)
	changes.Reset = true
	return changes
}

func loadChanges(db *gorm.DB, member access.Member, start position) (api.Changes, error) {
	var items []item.Item
	if err := selectChangedItems(db, member, start).Select(item.Columns).Limit(pageSize + 1).Find(&items).Error; err != nil {
		return api.Changes{}, fmt.Errorf("list changed items: %w", err)
	}
	changes, end, changedCount := newEmptyChanges(member), getCurrentPosition(member), int64(len(items))
	if len(items) > pageSize {
		changedIDs := selectChangedItems(db, member, start).Select("id").Limit(maxChangeCount + 1)
		if err := db.Table("(?) AS changed", changedIDs).Count(&changedCount).Error; err != nil {
			return api.Changes{}, fmt.Errorf("count changed items: %w", err)
		}
		items = items[:pageSize]
		end.Version, end.ItemID = items[pageSize-1].Version, items[pageSize-1].ID
		changes.Cursor, changes.HasMore = database.EncodeCursor(end), true
	}

	// Removals and resources are paged by whole versions.
	err := db.Raw(`
		SELECT item_id FROM item_removals WHERE project_id = ? AND user_id = ? AND version > ? AND version <= ?
			AND NOT EXISTS (SELECT FROM items WHERE items.id = item_removals.item_id AND ?) LIMIT ?`,
		member.ProjectID, member.UserID, start.Version, end.Version, member.VisibleItem(), maxChangeCount+1).
		Scan(&changes.RemovedItemIds).Error
	if err != nil {
		return api.Changes{}, fmt.Errorf("list item removals: %w", err)
	}
	if int(changedCount)+len(changes.RemovedItemIds) > maxChangeCount {
		return newReset(member), nil
	}
	err = db.Raw("SELECT resource FROM resource_versions WHERE project_id = ? AND version > ? AND version <= ? ORDER BY resource",
		member.ProjectID, start.Version, end.Version).Scan(&changes.ChangedResources).Error
	if err != nil {
		return api.Changes{}, fmt.Errorf("list changed resources: %w", err)
	}

	for _, changed := range items {
		if changed.DeletedAt != nil {
			changes.RemovedItemIds = append(changes.RemovedItemIds, changed.ID)
		} else {
			changes.Items = append(changes.Items, changed.ToAPI(member.UserID))
		}
	}
	return changes, nil
}

func selectChangedItems(db *gorm.DB, member access.Member, start position) *gorm.DB {
	return db.Table("items").Where(member.VisibleItem()).
		Where("(items.version, items.id) > (?, ?) AND items.version <= ?", start.Version, start.ItemID, member.ProjectVersion).
		Order("items.version, items.id")
}
