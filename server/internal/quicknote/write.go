package quicknote

import (
	"context"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/idempotency"
	"tercet/server/internal/optional"
)

// Create adds a note that the actor owns.
func (s *Service) Create(ctx context.Context, actor access.Actor, projectID uuid.UUID, request api.CreateQuickNoteRequest) (api.QuickNote, error) {
	contentHTML, err := sanitizeHTML(optional.Get(request.ContentHTML))
	if err != nil {
		return api.QuickNote{}, err
	}
	note := quickNote{
		ID:         idempotency.ResolveID(ctx, request.ID),
		ProjectID:  projectID,
		OwnerID:    actor.ID,
		EditScope:  optional.GetOrDefault(request.EditScope, api.QuickNoteEditScopeOwner),
		ShareToken: optional.GetOrDefault(request.ShareToken, generateShareToken()),
		Version:    1,
		UpdatedBy:  &actor.ID,
	}
	note.setContent(api.QuickNoteContent{Title: optional.Get(request.Title), ContentHTML: contentHTML})

	var skipped skippedIDs
	err = s.platform.Locker.Write(ctx, projectID, actor.ID, func(write *access.Write) error {
		note.ViewScope = optional.GetOrDefault(request.ViewScope, getDefaultViewScope(write.Member.Visibility))
		note.UpdatedAt, note.ArchivedAt = write.Now, write.Now
		if err := validateScopes(note.ViewScope, note.EditScope); err != nil {
			return err
		}
		if err := write.Tx.Create(&note).Error; err != nil {
			return err
		}
		if skipped.editorIDs, err = replaceEditors(write, note, optional.Get(request.EditorIds)); err != nil {
			return err
		}
		if skipped.tagIDs, err = addTags(write, note.ID, optional.Get(request.TagIds)); err != nil {
			return err
		}
		return write.MarkChanged(api.ProjectResourceQuickNotes)
	})
	if err != nil {
		return api.QuickNote{}, err
	}
	return s.loadResponse(ctx, actor, note.ID, skipped)
}

// Update changes a note's content, tags or sharing, each under its own permission.
func (s *Service) Update(ctx context.Context, actor access.Actor, noteID uuid.UUID, request api.UpdateQuickNoteRequest) (api.QuickNote, error) {
	edit, err := newContentEdit(optional.Get(request.Version), request.Title, request.ContentHTML)
	if err != nil {
		return api.QuickNote{}, err
	}
	if !edit.isEmpty() && request.Version == nil {
		return api.QuickNote{}, apperror.InvalidField("version", "required", "is required with title or contentHtml")
	}

	var skipped skippedIDs
	err = s.writeNote(ctx, actor, noteID, func(write *access.Write, note quickNote) error {
		if !edit.isEmpty() || request.AddTagIds != nil || request.RemoveTagIds != nil {
			if err := note.getSharing().RequireEdit(actor.ID); err != nil {
				return err
			}
		}
		if skipped.editorIDs, err = updateSharing(write, note, request); err != nil {
			return err
		}
		if err := removeTags(write, noteID, optional.Get(request.RemoveTagIds)); err != nil {
			return err
		}
		if skipped.tagIDs, err = addTags(write, noteID, optional.Get(request.AddTagIds)); err != nil {
			return err
		}
		if edit.isEmpty() {
			return nil
		}
		return edit.apply(write, note, &actor.ID)
	})
	if err != nil {
		return api.QuickNote{}, err
	}
	return s.loadResponse(ctx, actor, noteID, skipped)
}

// Delete removes a note that the actor owns, with its history.
func (s *Service) Delete(ctx context.Context, actor access.Actor, noteID uuid.UUID) error {
	return s.writeNote(ctx, actor, noteID, func(write *access.Write, note quickNote) error {
		if err := note.getSharing().RequireNoteOwner(actor.ID); err != nil {
			return err
		}
		return write.Tx.Exec("DELETE FROM quick_notes WHERE id = ?", noteID).Error
	})
}

// writeNote runs operation on a note that the actor can view, loaded under its project's lock.
func (s *Service) writeNote(ctx context.Context, actor access.Actor, noteID uuid.UUID, operation func(write *access.Write, note quickNote) error) error {
	target, err := loadNote(selectVisibleNote(s.platform.DB.WithContext(ctx), noteID, actor.ID), "project_id")
	if err != nil {
		return err
	}
	return s.platform.Locker.Write(ctx, target.ProjectID, actor.ID, func(write *access.Write) error {
		note, err := loadNote(selectVisibleNote(write.Tx.DB, noteID, actor.ID), detailColumns)
		if err != nil {
			return err
		}
		if err := operation(write, note); err != nil {
			return err
		}
		return write.MarkChanged(api.ProjectResourceQuickNotes)
	})
}

func (s *Service) loadResponse(ctx context.Context, actor access.Actor, noteID uuid.UUID, skipped skippedIDs) (api.QuickNote, error) {
	note, err := s.Get(ctx, actor, noteID)
	note.SkippedEditorIds = optional.OmitEmpty(skipped.editorIDs)
	note.SkippedTagIds = optional.OmitEmpty(skipped.tagIDs)
	return note, err
}
