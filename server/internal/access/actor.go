// Package access holds every permission rule, the item visibility predicate and the project lock.
package access

import (
	"sync"
	"time"

	"github.com/google/uuid"

	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
)

// Actor is the signed-in user of a request.
type Actor struct {
	ID          uuid.UUID
	SessionID   uuid.UUID
	Email       string
	DisplayName string
	TimeZone    string
}

// Location returns the user's time zone.
func (a Actor) Location() *time.Location {
	return GetLocation(a.TimeZone)
}

// LockAccount keeps the user's account from being deleted until tx ends, and fails if it already
// is. A write that creates a membership calls it, so that no deleted account is left in a project.
func (a Actor) LockAccount(tx *database.Tx) error {
	result := tx.Exec("SELECT FROM users WHERE id = ? AND deleted_at IS NULL FOR KEY SHARE", a.ID)
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.Unauthenticated()
	}
	return result.Error
}

// locations caches time.LoadLocation, which reads and parses a file on every call.
var locations sync.Map

// GetLocation returns the location of a stored time zone name, or UTC if the name is unknown.
func GetLocation(timeZone string) *time.Location {
	if cached, ok := locations.Load(timeZone); ok {
		return cached.(*time.Location)
	}
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return time.UTC
	}
	locations.Store(timeZone, location)
	return location
}
