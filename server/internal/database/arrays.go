package database

import (
	"context"
	"database/sql/driver"
	"fmt"
	"strings"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// UUIDArray is a uuid[] column or parameter. GORM would expand a plain slice into a value list.
type UUIDArray []uuid.UUID

// GormDataType implements schema.GormDataTypeInterface.
func (UUIDArray) GormDataType() string { return "uuid[]" }

// Value implements driver.Valuer. A nil slice is the empty array.
func (a UUIDArray) Value() (driver.Value, error) {
	return a.formatLiteral(), nil
}

// GormValue implements gorm.Valuer. pgx sends a string as it is, but parses the result of Value again.
func (a UUIDArray) GormValue(context.Context, *gorm.DB) clause.Expr {
	return gorm.Expr("?", a.formatLiteral())
}

func (a UUIDArray) formatLiteral() string {
	return "{" + strings.Join(uuid.UUIDs(a).Strings(), ",") + "}"
}

// Scan implements sql.Scanner. The result is never nil, so it encodes as a JSON array.
func (a *UUIDArray) Scan(source any) error {
	*a = UUIDArray{}
	literal, ok := source.(string)
	if !ok && source != nil {
		return fmt.Errorf("scan uuid[]: unexpected source type %T", source)
	}
	for element := range strings.FieldsFuncSeq(strings.Trim(literal, "{}"), func(r rune) bool { return r == ',' }) {
		id, err := uuid.Parse(element)
		if err != nil {
			return fmt.Errorf("scan uuid[]: %w", err)
		}
		*a = append(*a, id)
	}
	return nil
}

// TextArray is a text[] column or parameter.
type TextArray []string

// A pgtype.Map is expensive to create and not safe for concurrent use.
var typeMaps = sync.Pool{New: func() any { return pgtype.NewMap() }}

// GormDataType implements schema.GormDataTypeInterface.
func (TextArray) GormDataType() string { return "text[]" }

// Value implements driver.Valuer. A nil slice is the empty array.
func (a TextArray) Value() (driver.Value, error) {
	typeMap := typeMaps.Get().(*pgtype.Map)
	defer typeMaps.Put(typeMap)
	literal, err := typeMap.Encode(pgtype.TextArrayOID, pgtype.TextFormatCode, append([]string{}, a...), nil)
	return string(literal), err
}

// Scan implements sql.Scanner.
func (a *TextArray) Scan(source any) error {
	typeMap := typeMaps.Get().(*pgtype.Map)
	defer typeMaps.Put(typeMap)
	return typeMap.SQLScanner((*[]string)(a)).Scan(source)
}
