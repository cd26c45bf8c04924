package item

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/localday"
	"tercet/server/internal/sqlexpr"
)

var allTypes = []api.ItemType{api.ItemTypeTask, api.ItemTypeEvent, api.ItemTypeNote}

// Viewer is the user, and the moment, for which a list is evaluated.
type Viewer struct {
	ID    uuid.UUID
	Now   time.Time
	Today localday.Range
}

// NewViewer returns actor as a viewer in their saved time zone.
func NewViewer(actor access.Actor, now time.Time) Viewer {
	return Viewer{ID: actor.ID, Now: now, Today: localday.NewDay(now, actor.Location())}
}

// Criteria selects items. Values of one field combine by OR and fields by AND; an empty field
// selects everything.
type Criteria struct {
	State      api.ItemState
	Types      []api.ItemType
	Statuses   []api.ItemStatus
	TagIDs     []uuid.UUID
	AssigneeID *uuid.UUID
	// ExcludesDone is the state "open" without its exclusion of ended events.
	ExcludesDone bool
}

// BuildCondition selects the items that match for viewer.
func (c Criteria) BuildCondition(viewer Viewer) clause.Expr {
	var alternatives []clause.Expr
	for _, isDone := range []bool{false, true} {
		if condition, canMatch := c.buildStatusCondition(viewer, isDone); canMatch {
			alternatives = append(alternatives, condition)
		}
	}
	return sqlexpr.And(sqlexpr.Or(alternatives...), c.buildArrayCondition())
}

// buildStatusCondition applies State, Types and Statuses to the items that are done, or to those
// that are not. The two groups have different orders and indexes.
func (c Criteria) buildStatusCondition(viewer Viewer, isDone bool) (condition clause.Expr, canMatch bool) {
	types := slices.DeleteFunc(slices.Clone(allTypes), func(itemType api.ItemType) bool {
		return !isSelected(c.Types, itemType) || !isSelected(c.Statuses, getStatus(itemType, isDone))
	})
	isExcluded := c.State == api.ItemStateDone
	if isDone {
		isExcluded = c.State == api.ItemStateOpen || c.ExcludesDone
	}
	if isExcluded || len(types) == 0 {
		return clause.Expr{}, false
	}

	conditions := []clause.Expr{BuildDoneCondition(viewer.ID, isDone)}
	if len(types) < len(allTypes) {
		conditions = append(conditions, gorm.Expr("items.type IN ?", types))
	}
	if c.State == api.ItemStateOpen {
		conditions = append(conditions, gorm.Expr(
			"items.end_at IS NULL OR items.end_at >= CASE WHEN items.all_day THEN ?::timestamptz ELSE ? END",
			viewer.Today.FirstDate, viewer.Now))
	}
	return sqlexpr.And(conditions...), true
}

// buildArrayCondition applies TagIDs and AssigneeID to rows that the query reads anyway.
func (c Criteria) buildArrayCondition() clause.Expr {
	var conditions []clause.Expr
	if len(c.TagIDs) > 0 {
		conditions = append(conditions, gorm.Expr("items.tag_ids && ?", database.UUIDArray(c.TagIDs)))
	}
	if c.AssigneeID != nil {
		conditions = append(conditions, gorm.Expr("? = ANY(items.assignee_ids)", *c.AssigneeID))
	}
	return sqlexpr.And(conditions...)
}

// buildLinkCondition is buildArrayCondition through the join tables, whose indexes find a rare tag
// or assignee without reading the rest of the project.
func (c Criteria) buildLinkCondition() clause.Expr {
	if len(c.TagIDs) == 0 && c.AssigneeID == nil {
		return sqlexpr.And()
	}
	// For a common tag the planner reads items in list order, and the arrays spare it a lookup per
	// row. The CASE keeps it from counting the same selectivity twice.
	conditions := []clause.Expr{gorm.Expr("CASE WHEN ? THEN true END", c.buildArrayCondition())}
	if len(c.TagIDs) > 0 {
		conditions = append(conditions, gorm.Expr(
			"items.id IN (SELECT item_id FROM item_tags WHERE tag_id = ANY(?))", database.UUIDArray(c.TagIDs)))
	}
	if c.AssigneeID != nil {
		conditions = append(conditions, buildAssigneeCondition(*c.AssigneeID))
	}
	return sqlexpr.And(conditions...)
}

func isSelected[T comparable](selection []T, value T) bool {
	return len(selection) == 0 || slices.Contains(selection, value)
}

func buildAssigneeCondition(userID uuid.UUID) clause.Expr {
	return gorm.Expr("items.id IN (SELECT item_id FROM item_assignees WHERE user_id = ?)", userID)
}

// BuildDoneCondition selects the items that are done for viewerID, or those that are not. It
// repeats the predicates of the partial indexes, so that the planner can use them.
func BuildDoneCondition(viewerID uuid.UUID, isDone bool) clause.Expr {
	if isDone {
		return gorm.Expr(
			"(items.is_done OR items.read_by_ids <> '{}') AND (items.is_done OR ? = ANY(items.read_by_ids))", viewerID)
	}
	return gorm.Expr("NOT items.is_done AND ? <> ALL(items.read_by_ids)", viewerID)
}
