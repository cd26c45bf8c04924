package database

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"tercet/server/internal/apperror"
	"tercet/server/internal/validation"
)

// PageSize is the maximum number of rows in a page.
const PageSize = 50

// TimeKey is the keyset position in a list that is ordered by a time and an ID.
type TimeKey struct {
	Time time.Time `json:"t"`
	ID   uuid.UUID `json:"i"`
}

// EncodeCursor returns the opaque form of a keyset position. It panics if key has no JSON form.
func EncodeCursor[K any](key K) string {
	var encoded bytes.Buffer
	encoder := json.NewEncoder(&encoded)
	encoder.SetEscapeHTML(false)
	if err := encoder.Encode(key); err != nil {
		panic(fmt.Errorf("encode cursor of type %T: %w", key, err))
	}
	return base64.RawURLEncoding.EncodeToString(bytes.TrimSpace(encoded.Bytes()))
}

// DecodeCursor returns the keyset position in cursor, or nil when cursor is absent or empty.
func DecodeCursor[K any](cursor *string) (*K, error) {
	var key *K
	if cursor == nil || *cursor == "" {
		return key, nil
	}
	decoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || validation.HasEscapedNUL(decoded) || json.Unmarshal(decoded, &key) != nil {
		return nil, apperror.InvalidField("cursor", "invalid", "must be the nextCursor of a previous page")
	}
	return key, nil
}

// CutPage takes the result of a query with LIMIT PageSize+1, and returns the page and the cursor
// of the next one. The page is never nil.
func CutPage[R, K any](rows []R, getKey func(row R) K) ([]R, nullable.Nullable[string]) {
	return CutPageAt(rows, PageSize, getKey)
}

// CutPageAt is CutPage for a query with LIMIT pageSize+1.
func CutPageAt[R, K any](rows []R, pageSize int, getKey func(row R) K) ([]R, nullable.Nullable[string]) {
	if rows == nil {
		rows = []R{}
	}
	if len(rows) <= pageSize {
		return rows, nullable.NewNullNullable[string]()
	}
	return rows[:pageSize], nullable.NewNullableWithValue(EncodeCursor(getKey(rows[pageSize-1])))
}
