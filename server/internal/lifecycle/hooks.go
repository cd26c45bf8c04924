// Package lifecycle lets a feature react to changes of accounts, projects and memberships without
// those packages importing it.
package lifecycle

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
)

// Hooks holds the callbacks that features register at startup. A callback with a write or a
// transaction runs inside it, and its error rolls it back.
type Hooks struct {
	// UserInvited runs when a new invitation's email has an account.
	UserInvited []func(write *access.Write, invitation Invitation) error
	// MemberRemoved runs when a contributor is removed, leaves, or deletes their account. The
	// project may be deleted. write.Member is the acting member.
	MemberRemoved []func(write *access.Write, removal MemberRemoval) error
	// RemovalPreview fills in the counts, shown to viewer, of what removing member would affect.
	RemovalPreview []func(db *gorm.DB, viewer, member access.Member, preview *api.RemovalPreview) error
	// PermissionsChanged receives a member's new state, also for both sides of a transfer.
	PermissionsChanged []func(write *access.Write, member access.Member) error
	// ItemAccessChanged runs after a visibility switch, a transfer or a restore.
	ItemAccessChanged []func(write *access.Write) error
	// TagDeleted runs before the tag's row is deleted.
	TagDeleted []func(write *access.Write, tagID uuid.UUID) error
	// TimeZoneChanging runs before the users row is updated, so that it can lock projects first.
	TimeZoneChanging []func(tx *database.Tx, change TimeZoneChange) error
	// AccountDeleted runs after the user has left every project. The users row remains.
	AccountDeleted []func(tx *database.Tx, userID uuid.UUID) error
	// ProjectPurging runs outside any transaction before a project's row is deleted, and may run again.
	ProjectPurging []func(ctx context.Context, projectID uuid.UUID) error
}

// Invitation identifies an invitation to an existing user.
type Invitation struct {
	ID        uuid.UUID
	InviterID uuid.UUID
	InviteeID uuid.UUID
}

// MemberRemoval describes the end of a membership.
type MemberRemoval struct {
	UserID uuid.UUID
	// ResetNoteLinks asks to replace the quick-note links that the member knows.
	ResetNoteLinks bool
}

// TimeZoneChange names the time zone that a user is saving.
type TimeZoneChange struct {
	UserID   uuid.UUID
	TimeZone string
}

// Run calls each hook in order, and stops at the first error.
func Run[Scope, Event any](hooks []func(Scope, Event) error, scope Scope, event Event) error {
	for _, hook := range hooks {
		if err := hook(scope, event); err != nil {
			return err
		}
	}
	return nil
}

// RunItemAccessChanged calls the ItemAccessChanged hooks in order, and stops at the first error.
func (h *Hooks) RunItemAccessChanged(write *access.Write) error {
	for _, hook := range h.ItemAccessChanged {
		if err := hook(write); err != nil {
			return err
		}
	}
	return nil
}
