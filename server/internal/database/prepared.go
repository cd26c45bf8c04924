package database

import (
	"context"
	"database/sql"
	"database/sql/driver"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

// CachePlans returns a handle that prepares its statements, so that PostgreSQL can reuse a plan
// instead of making one for each execution. A reused plan ignores parameter values: use it for
// lookups by key and index ranges, and not where the best plan depends on how common a value is.
func CachePlans(db *gorm.DB) *gorm.DB {
	if _, isCaching := db.Statement.ConnPool.(preparingPool); isCaching {
		return db
	}
	session := db.WithContext(db.Statement.Context)
	session.Statement.ConnPool = preparingPool{session.Statement.ConnPool}
	return session
}

// preparingPool overrides the connection's default mode, which pgx takes as a first argument.
type preparingPool struct{ gorm.ConnPool }

func (p preparingPool) ExecContext(ctx context.Context, query string, arguments ...any) (sql.Result, error) {
	return p.ConnPool.ExecContext(ctx, query, buildArguments(arguments)...)
}

func (p preparingPool) QueryContext(ctx context.Context, query string, arguments ...any) (*sql.Rows, error) {
	return p.ConnPool.QueryContext(ctx, query, buildArguments(arguments)...)
}

func (p preparingPool) QueryRowContext(ctx context.Context, query string, arguments ...any) *sql.Row {
	return p.ConnPool.QueryRowContext(ctx, query, buildArguments(arguments)...)
}

// buildArguments prepends the mode, and resolves each driver.Valuer. For a UUID, pgx
// would resolve it only after failing to encode it in the binary format.
func buildArguments(arguments []any) []any {
	built := append(make([]any, 0, 1+len(arguments)), pgx.QueryExecModeCacheStatement)
	for _, argument := range arguments {
		if _, isValuer := argument.(driver.Valuer); isValuer {
			// On an error pgx receives the original, and reports it.
			if value, err := driver.DefaultParameterConverter.ConvertValue(argument); err == nil {
				argument = value
			}
		}
		built = append(built, argument)
	}
	return built
}
