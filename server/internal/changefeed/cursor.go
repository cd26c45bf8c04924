// Package changefeed lists what changed in a project since a cursor. Positions are project versions,
// which follow commit order; a timestamp or a sequence would skip a slow transaction.
package changefeed

import (
	"github.com/google/uuid"

	"tercet/server/internal/database"
)

// position follows every change up to Version or, within a page boundary, those of Version up to
// ItemID.
type position struct {
	Version int64      `json:"v"`
	ItemID  *uuid.UUID `json:"i,omitempty"`
}

// EncodeCursor returns the cursor that follows every change up to version.
func EncodeCursor(version int64) string {
	return database.EncodeCursor(position{Version: version})
}
