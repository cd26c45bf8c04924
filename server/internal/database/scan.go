package database

import (
	"database/sql"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"
)

// ScanRows is Find without reflection, for hot queries. listFields returns a pointer to the field
// of row for each selected column, in order.
func ScanRows[R any](query *gorm.DB, capacity int, listFields func(row *R) []any) ([]R, error) {
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	var row, emptyRow R
	fields := listFields(&row)
	result := make([]R, 0, capacity)
	for rows.Next() {
		if err := rows.Scan(fields...); err != nil {
			return nil, err
		}
		result = append(result, row)
		row = emptyRow
	}
	return result, rows.Err()
}

// NewJSONScanner returns a scanner that decodes a jsonb column into target, and skips NULL.
func NewJSONScanner(target any) sql.Scanner {
	return jsonScanner{target}
}

type jsonScanner struct{ target any }

func (s jsonScanner) Scan(source any) error {
	switch encoded := source.(type) {
	case nil:
		return nil
	case []byte:
		return json.Unmarshal(encoded, s.target)
	default:
		return fmt.Errorf("scan jsonb: unexpected source type %T", source)
	}
}
