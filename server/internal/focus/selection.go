// Package focus lists what is due today or overdue across a user's projects.
package focus

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/filter"
	"tercet/server/internal/item"
	"tercet/server/internal/sqlexpr"
)

// selection decides which items belong to one user's Focus.
type selection struct {
	viewer item.Viewer
	scope  access.Scope
	// defaultFilter is nil if the user has none; Focus then holds their own items.
	defaultFilter *api.Filter
	criteria      item.Criteria
}

func loadSelection(db *gorm.DB, viewer item.Viewer) (selection, error) {
	scope, err := access.LoadScope(db, viewer.ID)
	if err != nil {
		return selection{}, err
	}
	loaded := selection{viewer: viewer, scope: scope}
	defaultFilter, exists, err := filter.FindDefault(db, viewer.ID)
	if err != nil || !exists {
		return loaded, err
	}
	loaded.defaultFilter = new(defaultFilter.ToAPI(viewer.ID))
	loaded.criteria, err = defaultFilter.BuildCriteria(db, viewer.ID)
	return loaded, err
}

// cachePlans applies to a user's own items only, which are one index range in each project.
func (s selection) cachePlans(db *gorm.DB) *gorm.DB {
	if s.defaultFilter == nil {
		return database.CachePlans(db)
	}
	return db
}

// buildScope narrows the visible items to the candidates, before the default filter's criteria.
func (s selection) buildScope(visible clause.Expr) clause.Expr {
	if s.defaultFilter == nil {
		return sqlexpr.And(visible, item.BuildOwnCondition(s.viewer.ID))
	}
	return visible
}

func (s selection) buildSectionCondition(section api.FocusSection) clause.Expr {
	today := s.viewer.Today
	switch section {
	case api.FocusSectionOverdue:
		return sqlexpr.And(item.BuildDoneCondition(s.viewer.ID, false), item.BuildPastDueCondition(today))
	case api.FocusSectionToday:
		projects := gorm.Expr("items.project_id = ANY(?)", s.scope.ProjectIDs)
		return sqlexpr.And(item.BuildDoneCondition(s.viewer.ID, false), item.BuildIndexedDaysCondition(projects, today))
	default:
		return gorm.Expr("items.actioned_at >= ? AND items.actioned_at < ?", today.Start, today.End)
	}
}

// getDoneCriteria drops the statuses, so that a filter of open items still shows today's progress.
func (s selection) getDoneCriteria() item.Criteria {
	criteria := s.criteria
	criteria.State, criteria.Statuses = api.ItemStateDone, nil
	return criteria
}

func (s selection) listSection(db *gorm.DB, section api.FocusSection, cursor *string) (api.ItemPage, error) {
	query := item.ListQuery{
		Viewer:     s.viewer,
		Scope:      sqlexpr.And(s.buildScope(s.scope.VisibleItem()), s.buildSectionCondition(section)),
		ProjectIDs: &s.scope.ProjectIDs,
		IsOwnOnly:  s.defaultFilter == nil,
		Criteria:   s.criteria,
		Cursor:     cursor,
		PageSize:   database.PageSize,
	}
	if section == api.FocusSectionDoneToday {
		query.Criteria = s.getDoneCriteria()
	} else {
		query.Criteria.ExcludesDone = true
	}
	return item.ListPage(s.cachePlans(db), query)
}

type sectionCounts struct {
	OverdueCount, TodayCount, OwnOverdueCount, HiddenCount, DoneTodayCount int
}

func (s selection) countSections(db *gorm.DB) (sectionCounts, error) {
	db = s.cachePlans(db)
	today := s.viewer.Today
	scope := s.buildScope(s.scope.VisibleItems())
	isPastDue := item.BuildPastDueCondition(today)
	isDue := sqlexpr.And(
		item.BuildDoneCondition(s.viewer.ID, false),
		item.BuildUntilCondition(today),
		sqlexpr.Or(isPastDue, item.BuildDaysCondition(today)),
	)
	var counts sectionCounts
	err := db.Raw(`
		SELECT count(*) FILTER (WHERE is_match AND is_overdue) AS overdue_count,
			count(*) FILTER (WHERE is_match AND is_overdue AND is_own) AS own_overdue_count,
			count(*) FILTER (WHERE is_match AND NOT is_overdue) AS today_count,
			count(*) FILTER (WHERE NOT is_match) AS hidden_count
		FROM (
			SELECT ? AS is_match, ? IS TRUE AS is_overdue, (?) AS is_own FROM items
			WHERE items.deleted_at IS NULL AND ? AND ?) AS due_items`,
		s.criteria.BuildCondition(s.viewer), isPastDue, item.BuildOwnCondition(s.viewer.ID), scope, isDue,
	).Scan(&counts).Error
	if err != nil {
		return counts, fmt.Errorf("count focus items: %w", err)
	}
	counts.DoneTodayCount, err = item.Count(db, scope,
		sqlexpr.And(s.buildSectionCondition(api.FocusSectionDoneToday), s.getDoneCriteria().BuildCondition(s.viewer)))
	return counts, err
}
