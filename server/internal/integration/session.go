package integration

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/database"
	"tercet/server/internal/platform"
)

var errLeaseLost = errors.New("integration was disconnected or reconfigured, or its lease expired")

// Session is one sync of an integration. Its transactions fail once the integration is
// disconnected or its installer has left the project, which ends the sync.
type Session struct {
	Integration
	// Client authenticates as the integration's account.
	Client *http.Client

	platform *platform.Platform
}

// Write runs operation under the project lock, as the installer.
func (s *Session) Write(ctx context.Context, operation func(write *access.Write) error) error {
	return s.platform.Locker.Write(ctx, s.ProjectID, s.InstalledBy, func(write *access.Write) error {
		if err := s.verifyLease(write.Tx.DB); err != nil {
			return err
		}
		return operation(write)
	})
}

// Transact runs operation without the project lock, for reads and for the connector's own tables.
// It leaves the project's version alone. installer decides which items the integration can see.
func (s *Session) Transact(ctx context.Context, operation func(tx *database.Tx, installer access.Member) error) error {
	return database.Transact(ctx, s.platform.DB, func(tx *database.Tx) error {
		if err := s.verifyLease(tx.DB); err != nil {
			return err
		}
		installer, err := access.LoadMember(tx.DB, s.ProjectID, s.InstalledBy)
		if err != nil {
			return err
		}
		return operation(tx, installer)
	})
}

// SaveCursor stores the connector's position. Pass the transaction of the changes that it covers,
// or a later one if applying them again is harmless.
func (s *Session) SaveCursor(tx *database.Tx, cursor string) error {
	if cursor == s.SyncCursor {
		return nil
	}
	tx.AfterCommit(func() { s.SyncCursor = cursor })
	return s.updateLeased(tx.DB, map[string]any{"sync_cursor": cursor})
}

func (s *Session) verifyLease(db *gorm.DB) error {
	var count int64
	if err := s.selectLeased(db).Count(&count).Error; err != nil {
		return fmt.Errorf("verify lease of integration %s: %w", s.ID, err)
	}
	if count == 0 {
		return errLeaseLost
	}
	return nil
}

func (s *Session) selectLeased(db *gorm.DB) *gorm.DB {
	return db.Model(&Integration{}).Where("id = ? AND lease_id = ?", s.ID, s.LeaseID)
}
