package item

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/sqlexpr"
)

// ListQuery describes one page of an item list.
type ListQuery struct {
	Viewer Viewer
	// Scope must restrict the items to those that the viewer sees.
	Scope clause.Expr
	// ProjectIDs is set for a list across projects. Otherwise Scope must name one.
	ProjectIDs *database.UUIDArray
	// IsOwnOnly promises that Scope implies BuildOwnCondition, whose index a list across projects uses.
	IsOwnOnly bool
	Criteria  Criteria
	Cursor    *string
	PageSize  int
}

// listKey is the position of an item in a list.
type listKey struct {
	IsDone bool `json:"d,omitempty"`
	// Time is the item's date, or its actionedAt if it is done.
	Time    *time.Time `json:"t,omitempty"`
	Pinned  bool       `json:"p,omitempty"`
	SortKey int64      `json:"k,omitempty"`
	ID      uuid.UUID  `json:"i"`
}

func newListKey(last Item, viewerID uuid.UUID) listKey {
	if last.IsDoneFor(viewerID) {
		return listKey{IsDone: true, Time: last.ActionedAt, ID: last.ID}
	}
	return listKey{Time: last.Date(), Pinned: last.Pinned, SortKey: last.SortKey, ID: last.ID}
}

// buildCondition selects the items of the key's group that follow it.
func (k listKey) buildCondition() clause.Expr {
	if k.IsDone {
		return gorm.Expr("(items.actioned_at, items.id) < (?, ?)", k.Time, k.ID)
	}
	undatedSortAt := "infinity"
	if k.Pinned {
		undatedSortAt = "-infinity"
	}
	return gorm.Expr("(items.sort_at, items.sort_key, items.id) > (coalesce(?, ?::timestamptz), ?, ?)",
		k.Time, undatedSortAt, k.SortKey, k.ID)
}

// ListPage returns the items that are not done by date, followed by the done ones, latest action
// first. It runs one query for each of the two groups that the page reaches.
func ListPage(db *gorm.DB, query ListQuery) (api.ItemPage, error) {
	after, err := database.DecodeCursor[listKey](query.Cursor)
	if err != nil {
		return api.ItemPage{}, err
	}

	var items []Item
	for _, isDone := range []bool{false, true} {
		isBeforeCursor := after != nil && after.IsDone && !isDone
		if isBeforeCursor || len(items) > query.PageSize {
			continue
		}
		group, err := listGroup(db, query, isDone, after, query.PageSize+1-len(items))
		if err != nil {
			return api.ItemPage{}, err
		}
		if items == nil {
			items = group
		} else {
			items = append(items, group...)
		}
	}

	items, nextCursor := database.CutPageAt(items, query.PageSize, func(last Item) listKey {
		return newListKey(last, query.Viewer.ID)
	})
	return api.ItemPage{Data: ToAPIList(items, query.Viewer.ID), NextCursor: nextCursor}, nil
}

func listGroup(db *gorm.DB, query ListQuery, isDone bool, after *listKey, limit int) ([]Item, error) {
	statusCondition, canMatch := query.Criteria.buildStatusCondition(query.Viewer, isDone)
	if !canMatch {
		return nil, nil
	}
	conditions := []clause.Expr{notDeleted, query.Scope, statusCondition}
	if after != nil && after.IsDone == isDone {
		conditions = append(conditions, after.buildCondition())
	}
	order := "items.sort_at, items.sort_key, items.id"
	if isDone {
		order = "items.actioned_at DESC, items.id DESC"
	}

	condition := sqlexpr.And(conditions...)
	source := gorm.Expr("items WHERE ? AND ?", condition, query.Criteria.buildLinkCondition())
	if query.ProjectIDs != nil {
		// An index is in list order only within a partition, so each partition supplies one page.
		partitions := gorm.Expr("unnest(?::uuid[]) AS listed (project_id)", *query.ProjectIDs)
		if query.IsOwnOnly && !isDone {
			partitions = gorm.Expr("?, unnest(?::uuid[]) AS responsible (id)", partitions, listResponsibleIDs(query.Viewer.ID))
			condition = sqlexpr.And(condition, gorm.Expr("items.responsible_id = responsible.id"))
		}
		source = gorm.Expr(`?, LATERAL (
			SELECT * FROM items WHERE items.project_id = listed.project_id AND ? AND ?
			ORDER BY `+order+` LIMIT ?) AS items`,
			partitions, condition, query.Criteria.buildArrayCondition(), limit)
	}

	rows := db.Raw("SELECT "+Columns+" FROM ? ORDER BY "+order+" LIMIT ?", source, limit)
	items, err := database.ScanRows(rows, limit, (*Item).ListFields)
	if err != nil {
		return nil, fmt.Errorf("list items: %w", err)
	}
	return items, nil
}

// Count returns the number of items in scope that satisfy condition, deleted ones aside.
func Count(db *gorm.DB, scope, condition clause.Expr) (int, error) {
	var itemCount int
	err := db.Raw("SELECT count(*) FROM items WHERE ?", sqlexpr.And(notDeleted, scope, condition)).
		Scan(&itemCount).Error
	if err != nil {
		return 0, fmt.Errorf("count items: %w", err)
	}
	return itemCount, nil
}
