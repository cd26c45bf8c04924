package comment

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
	"tercet/server/internal/idempotency"
	"tercet/server/internal/item"
	"tercet/server/internal/notification"
	"tercet/server/internal/optional"
	"tercet/server/internal/platform"
	"tercet/server/internal/searchtext"
	"tercet/server/internal/validation"
)

// Service serves the comment operations of the API.
type Service struct {
	platform      *platform.Platform
	items         *item.Service
	notifications *notification.Service
}

// NewService returns a Service.
func NewService(p *platform.Platform, items *item.Service, notifications *notification.Service) *Service {
	return &Service{platform: p, items: items, notifications: notifications}
}

// List returns a page of an item's thread, newest first.
func (s *Service) List(ctx context.Context, actor access.Actor, itemID uuid.UUID, cursor *string) (api.CommentPage, error) {
	after, err := database.DecodeCursor[int64](cursor)
	if err != nil {
		return api.CommentPage{}, err
	}
	db := s.platform.DB.WithContext(ctx)
	if err := item.RequireVisible(db, actor.ID, itemID); err != nil {
		return api.CommentPage{}, err
	}

	query := Query(database.CachePlans(db)).Where("comments.item_id = ?", itemID)
	if after != nil {
		query = query.Where("comments.sequence_number < ?", *after)
	}
	query = query.Order("comments.sequence_number DESC").Limit(database.PageSize + 1)
	comments, err := database.ScanRows(query, database.PageSize+1, (*Comment).listFields)
	if err != nil {
		return api.CommentPage{}, fmt.Errorf("list comments of item %s: %w", itemID, err)
	}
	comments, nextCursor := database.CutPage(comments, func(last Comment) int64 { return last.SequenceNumber })
	return api.CommentPage{Data: optional.MapList(comments, Comment.toAPI), NextCursor: nextCursor}, nil
}

// Create adds a comment, and alerts the mentioned users and the item's other participants.
func (s *Service) Create(
	ctx context.Context, actor access.Actor, itemID uuid.UUID, request api.CreateCommentRequest,
) (api.Comment, error) {
	text, err := validation.RequireText("text", request.Text)
	if err != nil {
		return api.Comment{}, err
	}
	commentID := idempotency.ResolveID(ctx, request.ID)

	var response *api.Comment
	err = s.platform.Locker.WriteForItem(ctx, itemID, actor.ID, func(write *access.Write) error {
		participantIDs, err := item.MarkVisibleChanged(write, itemID, item.CountDelta{Comments: 1})
		if err != nil {
			return err
		}
		mentions, skippedIDs, err := resolveMentions(write, itemID, optional.Get(request.MentionIds))
		if err != nil {
			return err
		}
		created := Comment{
			ID:         commentID,
			ItemID:     itemID,
			AuthorID:   actor.ID,
			AuthorName: actor.DisplayName,
			Kind:       api.CommentKindComment,
			Text:       text,
			Mentions:   mentions,
			CreatedAt:  write.Now,
		}
		if err := insertComments(write, []Comment{created}); err != nil {
			return err
		}
		response = buildWriteResponse(created, skippedIDs)
		return s.recordAlerts(write, created, listMentionIDs(mentions), participantIDs)
	})
	if err != nil {
		return api.Comment{}, err
	}
	if response == nil {
		return s.getComment(ctx, actor, commentID)
	}
	return *response, nil
}

// Update edits actor's own comment, and alerts the newly mentioned users.
func (s *Service) Update(
	ctx context.Context, actor access.Actor, commentID uuid.UUID, request api.UpdateCommentRequest,
) (api.Comment, error) {
	text, err := validation.RequireText("text", request.Text)
	if err != nil {
		return api.Comment{}, err
	}

	var response *api.Comment
	err = s.writeComment(ctx, actor, commentID, func(write *access.Write, target *item.Item, edited Comment) error {
		if edited.Kind != api.CommentKindComment {
			return apperror.PermissionDenied(fmt.Sprintf("an entry of kind %s cannot be edited", edited.Kind))
		}
		if err := write.Member.RequireCommentEdit(edited.AuthorID); err != nil {
			return err
		}
		previousMentionIDs := listMentionIDs(edited.Mentions)
		var skippedIDs []uuid.UUID
		if request.MentionIds != nil {
			if edited.Mentions, skippedIDs, err = resolveMentions(write, target.ID, *request.MentionIds); err != nil {
				return err
			}
		}
		edited.Text, edited.SearchText, edited.EditedAt = text, searchtext.Normalize(text), new(write.Now)
		err := write.Tx.Model(&Comment{}).Where("id = ?", commentID).
			Select("text", "search_text", "mentions", "edited_at").Updates(&edited).Error
		if err != nil {
			return fmt.Errorf("update comment %s: %w", commentID, err)
		}
		if err := target.MarkChanged(write, item.CountDelta{}); err != nil {
			return err
		}
		if err := s.notifications.AnnounceCommentChange(write.Tx, commentID); err != nil {
			return err
		}
		response = buildWriteResponse(edited, skippedIDs)
		return s.recordAlerts(write, edited, item.SubtractIDs(listMentionIDs(edited.Mentions), previousMentionIDs...), nil)
	})
	if err != nil {
		return api.Comment{}, err
	}
	if response == nil {
		return s.getComment(ctx, actor, commentID)
	}
	return *response, nil
}

// Delete deletes a comment, together with the inbox entries that quote it.
func (s *Service) Delete(ctx context.Context, actor access.Actor, commentID uuid.UUID) error {
	return s.writeComment(ctx, actor, commentID, func(write *access.Write, target *item.Item, deleted Comment) error {
		if deleted.Kind == api.CommentKindActivity {
			return apperror.PermissionDenied("an entry of kind activity cannot be deleted")
		}
		if err := write.Member.RequireCommentDeletion(deleted.AuthorID); err != nil {
			return err
		}
		if err := s.notifications.AnnounceCommentChange(write.Tx, commentID); err != nil {
			return err
		}
		if err := write.Tx.Exec("DELETE FROM comments WHERE id = ?", commentID).Error; err != nil {
			return fmt.Errorf("delete comment %s: %w", commentID, err)
		}
		return target.MarkChanged(write, item.CountDelta{Comments: -1})
	})
}

// writeComment calls apply with the comment and its item, as they are under the project lock.
func (s *Service) writeComment(
	ctx context.Context, actor access.Actor, commentID uuid.UUID, apply func(*access.Write, *item.Item, Comment) error,
) error {
	return s.items.WriteChild(ctx, actor.ID, "comments", commentID, func(write *access.Write, target *item.Item) error {
		locked, err := loadComment(write.Tx.DB, commentID)
		if err != nil {
			return err
		}
		return apply(write, target, locked)
	})
}

// recordAlerts gives each user one alert: a mentioned participant is told of the mention alone.
func (s *Service) recordAlerts(write *access.Write, subject Comment, mentionedIDs, participantIDs []uuid.UUID) error {
	draft := notification.NewItemDraft(write, api.NotificationKindMentioned, subject.ItemID)
	draft.CommentID = &subject.ID
	drafts := draft.AddressTo(mentionedIDs)
	draft.Kind = api.NotificationKindCommented
	drafts = append(drafts, draft.AddressTo(item.SubtractIDs(participantIDs, mentionedIDs...))...)
	return s.notifications.Record(write.Tx, write.Now, drafts)
}

func buildWriteResponse(written Comment, skippedMentionIDs []uuid.UUID) *api.Comment {
	response := written.toAPI()
	response.SkippedMentionIds = optional.OmitEmpty(skippedMentionIDs)
	return &response
}

// getComment returns a comment that actor sees, which is the response to an idempotent replay.
func (s *Service) getComment(ctx context.Context, actor access.Actor, commentID uuid.UUID) (api.Comment, error) {
	db := s.platform.DB.WithContext(ctx)
	loaded, err := loadComment(db, commentID)
	if err != nil {
		return api.Comment{}, err
	}
	if err := item.RequireVisible(db, actor.ID, loaded.ItemID); err != nil {
		return api.Comment{}, err
	}
	return loaded.toAPI(), nil
}
