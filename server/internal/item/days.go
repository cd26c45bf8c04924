package item

import (
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/localday"
	"tercet/server/internal/sqlexpr"
)

// BuildDaysCondition selects the items that touch days. The end of a timed event is exclusive.
func BuildDaysCondition(days localday.Range) clause.Expr {
	return gorm.Expr(`CASE WHEN items.all_day
		THEN items.sort_at <= ? AND coalesce(items.end_at, items.due_at) >= ?
		ELSE items.sort_at < ? AND (items.sort_at >= ? OR items.end_at > ?) END`,
		days.LastDate, days.FirstDate, days.End, days.Start, days.Start)
}

// BuildIndexedDaysCondition is BuildDaysCondition as one range of sort_at, which the list indexes
// serve. The range begins with the earliest event of projects that is still running on the first day.
// projects is a condition on items.project_id.
func BuildIndexedDaysCondition(projects clause.Expr, days localday.Range) clause.Expr {
	lowerBound := slices.MinFunc([]time.Time{days.Start, days.FirstDate}, time.Time.Compare)
	return sqlexpr.And(
		gorm.Expr(`items.sort_at >= (
			SELECT least(min(items.sort_at), ?) FROM items
			WHERE ? AND items.type = 'event' AND items.deleted_at IS NULL AND items.end_at >= ?)`,
			lowerBound, projects, lowerBound),
		BuildUntilCondition(days),
		BuildDaysCondition(days),
	)
}

// BuildUntilCondition bounds sort_at from above. Every item that touches days, or an earlier day,
// satisfies it, whether it is timed or all-day.
func BuildUntilCondition(days localday.Range) clause.Expr {
	return gorm.Expr("items.sort_at <= ?", slices.MaxFunc([]time.Time{days.End, days.LastDate}, time.Time.Compare))
}

// BuildPastDueCondition selects the tasks and notes that are due on a day before today.
func BuildPastDueCondition(today localday.Range) clause.Expr {
	return sqlexpr.And(BuildUntilCondition(today), gorm.Expr(
		"items.type <> 'event' AND items.due_at < CASE WHEN items.all_day THEN ?::timestamptz ELSE ? END",
		today.FirstDate, today.Start))
}
