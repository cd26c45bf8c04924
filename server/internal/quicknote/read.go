package quicknote

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/optional"
)

// Get returns a note that the actor can view.
func (s *Service) Get(ctx context.Context, actor access.Actor, noteID uuid.UUID) (api.QuickNote, error) {
	note, err := loadNote(selectVisibleNote(s.platform.DB.WithContext(ctx), noteID, actor.ID), detailColumns)
	return note.toDetail(actor.ID), err
}

// List returns a page of the project's notes that the actor can view.
func (s *Service) List(ctx context.Context, actor access.Actor, projectID uuid.UUID, params api.ListQuickNotesParams) (api.QuickNotePage, error) {
	db := s.platform.DB.WithContext(ctx)
	if _, err := access.LoadMember(db, projectID, actor.ID); err != nil {
		return api.QuickNotePage{}, err
	}
	query := db.Select(summaryColumns).Where("project_id = ?", projectID)
	if params.TagID != nil {
		query = query.Where("id IN (SELECT note_id FROM quick_note_tags WHERE tag_id = ?)", params.TagID)
	}
	notes, err := listVisibleNotes(query, actor.ID, params.Cursor, database.PageSize+1)
	if err != nil {
		return api.QuickNotePage{}, err
	}

	notes, nextCursor := database.CutPage(notes, quickNote.getPageKey)
	summaries := optional.MapList(notes, func(note quickNote) api.QuickNoteSummary { return note.toSummary(actor.ID) })
	return api.QuickNotePage{Data: summaries, NextCursor: nextCursor}, nil
}

// listVisibleNotes returns up to limit notes of query after cursor, most recently edited first.
func listVisibleNotes(query *gorm.DB, userID uuid.UUID, cursor *string, limit int) ([]quickNote, error) {
	key, err := database.DecodeCursor[database.TimeKey](cursor)
	if err != nil {
		return nil, err
	}
	if key != nil {
		query = query.Where("(updated_at, id) < (?, ?)", key.Time, key.ID)
	}
	var notes []quickNote
	err = query.Where(access.BuildVisibleNotesCondition(userID)).Order("updated_at DESC, id DESC").Limit(limit).Find(&notes).Error
	if err != nil {
		return nil, fmt.Errorf("list quick notes: %w", err)
	}
	return notes, nil
}
