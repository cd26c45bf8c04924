package quicknote

import (
	"context"
	"regexp"
	"time"

	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/ratelimit"
)

// An open share page saves at most 40 times a minute, and resends a save that meets a newer version.
var (
	visitorEditLimit = ratelimit.Limit{Name: "link_edits_per_visitor", MaxCount: 120, Window: time.Minute}
	noteEditLimit    = ratelimit.Limit{Name: "link_edits_per_note", MaxCount: 600, Window: time.Minute}
)

var shareTokenPattern = regexp.MustCompile(`^[\w-]{43,128}$`)

// loadSharedNote returns the same 404 error for a wrong, reset or turned-off link.
func loadSharedNote(db *gorm.DB, shareToken, columns string) (quickNote, error) {
	if !shareTokenPattern.MatchString(shareToken) {
		return quickNote{}, apperror.NotFound("quick note")
	}
	return loadNote(db.Where(`share_token = ? AND view_scope = 'link'
		AND EXISTS (SELECT FROM projects WHERE projects.id = project_id AND deleted_at IS NULL)`, shareToken), columns)
}

func loadEditableSharedNote(db *gorm.DB, shareToken, columns string) (quickNote, error) {
	note, err := loadSharedNote(db, shareToken, columns)
	if err == nil && !note.getSharing().CanVisitorEdit() {
		return quickNote{}, apperror.PermissionDenied("editScope does not include link visitors")
	}
	return note, err
}

// GetShared returns what a link visitor may know of a note.
func (s *Service) GetShared(ctx context.Context, shareToken string) (api.SharedNote, error) {
	note, err := loadSharedNote(s.platform.DB.WithContext(ctx), shareToken, "title, content_html, version, edit_scope")
	return api.SharedNote{
		Title:       note.Title,
		ContentHTML: note.ContentHTML,
		Version:     note.Version,
		CanEdit:     note.getSharing().CanVisitorEdit(),
	}, err
}

// GetSharedStatus is GetShared without the title and content.
func (s *Service) GetSharedStatus(ctx context.Context, shareToken string) (api.SharedNoteStatus, error) {
	note, err := loadSharedNote(s.platform.DB.WithContext(ctx), shareToken, "version, edit_scope")
	return api.SharedNoteStatus{Version: note.Version, CanEdit: note.getSharing().CanVisitorEdit()}, err
}

// UpdateShared saves a link visitor's edit.
func (s *Service) UpdateShared(ctx context.Context, shareToken, clientIP string, request api.UpdateSharedNoteRequest) (api.SharedNote, error) {
	db := s.platform.DB.WithContext(ctx)
	target, err := loadEditableSharedNote(db, shareToken, "id, project_id, edit_scope")
	if err != nil {
		return api.SharedNote{}, err
	}
	if err := visitorEditLimit.Consume(db, s.platform.Clock.Now(), target.ID.String()+" "+ratelimit.GetIPSubject(clientIP)); err != nil {
		return api.SharedNote{}, err
	}
	if err := noteEditLimit.Consume(db, s.platform.Clock.Now(), target.ID.String()); err != nil {
		return api.SharedNote{}, err
	}
	edit, err := newContentEdit(request.Version, request.Title, request.ContentHTML)
	if err != nil {
		return api.SharedNote{}, err
	}

	err = s.platform.Locker.WriteAsSystem(ctx, target.ProjectID, func(write *access.Write) error {
		note, err := loadEditableSharedNote(write.Tx.DB, shareToken, detailColumns)
		if err != nil {
			return err
		}
		if err := edit.apply(write, note, nil); err != nil {
			return err
		}
		return write.MarkChanged(api.ProjectResourceQuickNotes)
	})
	if err != nil {
		return api.SharedNote{}, err
	}
	return s.GetShared(ctx, shareToken)
}
