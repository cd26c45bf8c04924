package quicknote

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
)

// quickNote is a row of quick_notes. The read-only fields come from summaryColumns.
type quickNote struct {
	ID            uuid.UUID
	ProjectID     uuid.UUID
	OwnerID       uuid.UUID
	Title         string
	ContentHTML   string
	Excerpt       string
	TextLength    int
	SearchText    string
	ViewScope     api.QuickNoteViewScope
	EditScope     api.QuickNoteEditScope
	ShareToken    string
	Version       int
	UpdatedAt     time.Time
	UpdatedBy     *uuid.UUID
	ArchivedAt    time.Time
	UpdatedByName string             `gorm:"->"`
	EditorIDs     database.UUIDArray `gorm:"->;column:editor_ids"`
	TagIDs        database.UUIDArray `gorm:"->;column:tag_ids"`
}

const (
	summaryColumns = `id, project_id, owner_id, title, excerpt, view_scope, edit_scope, share_token,
		version, updated_at, updated_by, archived_at,
		coalesce((SELECT display_name FROM users WHERE users.id = updated_by), '') AS updated_by_name,
		ARRAY(SELECT user_id FROM quick_note_editors WHERE note_id = quick_notes.id ORDER BY user_id) AS editor_ids,
		ARRAY(SELECT tag_id FROM quick_note_tags WHERE note_id = quick_notes.id ORDER BY tag_id) AS tag_ids`
	detailColumns = summaryColumns + ", content_html"
)

// selectVisibleNote returns the query for one note, which is empty unless the user can view it.
func selectVisibleNote(db *gorm.DB, noteID, userID uuid.UUID) *gorm.DB {
	return db.Where("id = ?", noteID).Where(access.BuildVisibleNotesCondition(userID))
}

// loadNote returns the note that query selects, or a 404 error.
func loadNote(query *gorm.DB, columns string) (quickNote, error) {
	var note quickNote
	result := query.Select(columns).Limit(1).Find(&note)
	if result.Error != nil {
		return quickNote{}, fmt.Errorf("load quick note: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return quickNote{}, apperror.NotFound("quick note")
	}
	return note, nil
}

func updateColumns(write *access.Write, noteID uuid.UUID, values map[string]any) error {
	return write.Tx.Table("quick_notes").Where("id = ?", noteID).Updates(values).Error
}

func (n quickNote) getSharing() access.QuickNoteSharing {
	return access.QuickNoteSharing{OwnerID: n.OwnerID, ViewScope: n.ViewScope, EditScope: n.EditScope, EditorIDs: n.EditorIDs}
}

func (n quickNote) getPageKey() database.TimeKey {
	return database.TimeKey{Time: n.UpdatedAt, ID: n.ID}
}

func (n quickNote) toSummary(viewerID uuid.UUID) api.QuickNoteSummary {
	summary := api.QuickNoteSummary{
		ID:        n.ID,
		ProjectID: n.ProjectID,
		OwnerID:   n.OwnerID,
		Title:     n.Title,
		Excerpt:   n.Excerpt,
		ViewScope: n.ViewScope,
		EditScope: n.EditScope,
		EditorIds: n.EditorIDs,
		TagIds:    n.TagIDs,
		CanEdit:   n.getSharing().CanEdit(viewerID),
		Version:   n.Version,
		UpdatedAt: n.UpdatedAt,
		UpdatedBy: toAuthor(n.UpdatedBy, n.UpdatedByName),
	}
	if n.getSharing().CanSeeShareToken(viewerID) {
		summary.ShareToken = &n.ShareToken
	}
	return summary
}

func (n quickNote) toDetail(viewerID uuid.UUID) api.QuickNote {
	summary := n.toSummary(viewerID)
	return api.QuickNote{
		ID:          summary.ID,
		ProjectID:   summary.ProjectID,
		OwnerID:     summary.OwnerID,
		Title:       summary.Title,
		Excerpt:     summary.Excerpt,
		ViewScope:   summary.ViewScope,
		EditScope:   summary.EditScope,
		EditorIds:   summary.EditorIds,
		TagIds:      summary.TagIds,
		CanEdit:     summary.CanEdit,
		Version:     summary.Version,
		UpdatedAt:   summary.UpdatedAt,
		UpdatedBy:   summary.UpdatedBy,
		ShareToken:  summary.ShareToken,
		ContentHTML: n.ContentHTML,
	}
}

// toAuthor returns nil for a link visitor.
func toAuthor(userID *uuid.UUID, displayName string) *api.UserSummary {
	if userID == nil {
		return nil
	}
	return &api.UserSummary{ID: *userID, DisplayName: displayName}
}
