// Package sqlexpr combines SQL conditions. Every operand is parenthesized, so an OR inside one
// cannot escape a visibility condition beside it.
package sqlexpr

import (
	"slices"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// And returns the conjunction of conditions, which is true for none.
func And(conditions ...clause.Expr) clause.Expr {
	return joinConditions(conditions, " AND ", "TRUE")
}

// Or returns the disjunction of conditions, which is false for none.
func Or(conditions ...clause.Expr) clause.Expr {
	return joinConditions(conditions, " OR ", "FALSE")
}

func joinConditions(conditions []clause.Expr, operator, identity string) clause.Expr {
	if len(conditions) == 0 {
		return gorm.Expr(identity)
	}
	operands := make([]any, len(conditions))
	for index, condition := range conditions {
		operands[index] = condition
	}
	return gorm.Expr("("+strings.Join(slices.Repeat([]string{"(?)"}, len(operands)), operator)+")", operands...)
}
