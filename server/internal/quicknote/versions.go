package quicknote

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/optional"
)

type versionRow struct {
	Version    int
	Title      string
	Excerpt    string
	TextLength int
	SavedAt    time.Time
	AuthorID   *uuid.UUID
	AuthorName string
}

func (r versionRow) toAPI() api.QuickNoteVersion {
	return api.QuickNoteVersion{
		Version:    r.Version,
		Title:      r.Title,
		Excerpt:    r.Excerpt,
		TextLength: r.TextLength,
		SavedAt:    r.SavedAt,
		Author:     toAuthor(r.AuthorID, r.AuthorName),
	}
}

// ListVersions returns a page of a note's earlier versions, newest first.
func (s *Service) ListVersions(ctx context.Context, actor access.Actor, noteID uuid.UUID, cursor *string) (api.QuickNoteVersionPage, error) {
	db := s.platform.DB.WithContext(ctx)
	if err := requireHistoryAccess(db, noteID, actor.ID); err != nil {
		return api.QuickNoteVersionPage{}, err
	}
	lastVersion, err := database.DecodeCursor[int32](cursor)
	if err != nil {
		return api.QuickNoteVersionPage{}, err
	}
	query := db.Table("quick_note_versions").
		Select("version, title, excerpt, text_length, saved_at, author_id, coalesce(display_name, '') AS author_name").
		Joins("LEFT JOIN users ON users.id = author_id").
		Where("note_id = ?", noteID)
	if lastVersion != nil {
		query = query.Where("version < ?", *lastVersion)
	}
	var rows []versionRow
	if err := query.Order("version DESC").Limit(database.PageSize + 1).Scan(&rows).Error; err != nil {
		return api.QuickNoteVersionPage{}, fmt.Errorf("list versions of quick note %s: %w", noteID, err)
	}

	rows, nextCursor := database.CutPage(rows, func(row versionRow) int { return row.Version })
	return api.QuickNoteVersionPage{Data: optional.MapList(rows, versionRow.toAPI), NextCursor: nextCursor}, nil
}

// GetVersion returns the title and content of an earlier version.
func (s *Service) GetVersion(ctx context.Context, actor access.Actor, noteID uuid.UUID, version int) (api.QuickNoteContent, error) {
	db := s.platform.DB.WithContext(ctx)
	if err := requireHistoryAccess(db, noteID, actor.ID); err != nil {
		return api.QuickNoteContent{}, err
	}
	return loadVersion(db, noteID, version)
}

// RestoreVersion saves an earlier version as the newest one, and archives the state it replaces.
func (s *Service) RestoreVersion(ctx context.Context, actor access.Actor, noteID uuid.UUID, version int) (api.QuickNote, error) {
	err := s.writeNote(ctx, actor, noteID, func(write *access.Write, note quickNote) error {
		if err := note.getSharing().RequireEdit(actor.ID); err != nil {
			return err
		}
		content, err := loadVersion(write.Tx.DB, noteID, version)
		if err != nil {
			return err
		}
		if err := archiveVersion(write, noteID); err != nil {
			return err
		}
		return storeContent(write, note, content, &actor.ID)
	})
	if err != nil {
		return api.QuickNote{}, err
	}
	return s.Get(ctx, actor, noteID)
}

func requireHistoryAccess(db *gorm.DB, noteID, userID uuid.UUID) error {
	note, err := loadNote(selectVisibleNote(db, noteID, userID), summaryColumns)
	if err != nil {
		return err
	}
	return note.getSharing().RequireEdit(userID)
}

func loadVersion(db *gorm.DB, noteID uuid.UUID, version int) (api.QuickNoteContent, error) {
	var content api.QuickNoteContent
	err := db.Table("quick_note_versions").Select("title, content_html").
		Where("note_id = ? AND version = ?", noteID, version).Take(&content).Error
	return content, err
}
