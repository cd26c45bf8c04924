package search

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/item"
	"tercet/server/internal/sqlexpr"
)

// source holds the SQL fragments of a search in one table.
type source struct {
	// table has the columns project_id and search_text.
	table string
	// from joins table to items, which decides visibility.
	from    string
	columns string
	// order is newest first, and names output columns.
	order string
}

var (
	itemSource    = source{table: "items", from: "items", columns: item.Columns, order: "sort_key, id"}
	commentSource = source{
		table:   "comments",
		from:    "comments JOIN items ON items.id = comments.item_id",
		columns: "comments.id, comments.project_id, comments.item_id, comments.sequence_number, items.title, comments.text",
		order:   "sequence_number DESC",
	}
)

// selectMatches selects the newest PageSize+1 visible matches that satisfy conditions. A project
// that the user sees entirely is read newest first, so that a common word stops after one page. In
// the other projects, only the user's own items are read.
func (s searcher) selectMatches(searched source, conditions []clause.Expr) *gorm.DB {
	isMatch, patterns := s.query.BuildCondition(searched.table + ".search_text")
	condition := sqlexpr.And(append(conditions, gorm.Expr(isMatch, patterns...), gorm.Expr("items.deleted_at IS NULL"))...)
	selectPage := func(isVisible clause.Expr) clause.Expr {
		// For a limit that it cannot evaluate, the planner prefers the index to sorting all matches.
		return gorm.Expr("(SELECT "+searched.columns+" FROM "+searched.from+" WHERE ? AND ? ORDER BY "+searched.order+
			" LIMIT (SELECT ?::bigint))", isVisible, condition, PageSize+1)
	}

	matches := gorm.Expr("SELECT page.* FROM unnest(?::uuid[]) AS searched (project_id), LATERAL ? AS page",
		s.scope.UnrestrictedIDs, selectPage(gorm.Expr(searched.table+".project_id = searched.project_id")))
	if len(s.scope.RestrictedIDs) > 0 {
		matches = gorm.Expr("? UNION ALL ?", matches, selectPage(s.scope.RestrictedItems()))
	}
	return s.db.Raw("? ORDER BY "+searched.order+" LIMIT ?", matches, PageSize+1)
}
