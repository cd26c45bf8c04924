// Package changefeed lists what changed in a project since a cursor. Positions are project versions,
// which follow commit order; a timestamp or a sequence would skip a slow transaction.
package changefeed

import (
	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/database"
)

// position follows every change before Version, and those of Version up to the item ItemID.
type position struct {
	ProjectID uuid.UUID `json:"p"`
	Version   int64     `json:"v"`
	ItemID    uuid.UUID `json:"i"`
}

// GetCurrentCursor returns the cursor that follows every change up to member.ProjectVersion.
func GetCurrentCursor(member access.Member) string {
	return database.EncodeCursor(getCurrentPosition(member))
}

func getCurrentPosition(member access.Member) position {
	return position{ProjectID: member.ProjectID, Version: member.ProjectVersion, ItemID: uuid.Max}
}

// canResume reports whether the feed still knows everything that changed for member after p.
func (p position) canResume(member access.Member) bool {
	return p.ProjectID == member.ProjectID && p.Version >= member.ResetVersion && p.Version <= member.ProjectVersion
}
