package attachment

import (
	"context"
	"fmt"
	"io"
	"os"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/idempotency"
	"tercet/server/internal/item"
	"tercet/server/internal/media"
	"tercet/server/internal/optional"
	"tercet/server/internal/platform"
)

// Service serves the attachment operations of the API.
type Service struct {
	Store     *media.Store
	platform  *platform.Platform
	items     *item.Service
	listeners []Listener
}

// NewService returns a Service without listeners.
func NewService(p *platform.Platform, items *item.Service, store *media.Store) *Service {
	return &Service{Store: store, platform: p, items: items}
}

// Upload is a file that a client is sending.
type Upload struct {
	// ID is the client's ID for the attachment, if it sent one.
	ID       *uuid.UUID
	FileName string
	Content  io.Reader
}

// List returns a page of an item's attachments, oldest first.
func (s *Service) List(ctx context.Context, actor access.Actor, itemID uuid.UUID, cursor *string) (api.AttachmentPage, error) {
	after, err := database.DecodeCursor[int64](cursor)
	if err != nil {
		return api.AttachmentPage{}, err
	}
	db := s.platform.DB.WithContext(ctx)
	if err := item.RequireVisible(db, actor.ID, itemID); err != nil {
		return api.AttachmentPage{}, err
	}

	var attachments []Attachment
	err = db.Where("item_id = ? AND sequence_number > ?", itemID, optional.Get(after)).
		Order("sequence_number").Limit(database.PageSize + 1).Find(&attachments).Error
	if err != nil {
		return api.AttachmentPage{}, fmt.Errorf("list attachments of item %s: %w", itemID, err)
	}
	attachments, nextCursor := database.CutPage(attachments, func(last Attachment) int64 { return last.SequenceNumber })
	return api.AttachmentPage{Data: optional.MapList(attachments, Attachment.toAPI), NextCursor: nextCursor}, nil
}

// Create stores upload and attaches it. Access is checked before the file is read, and again under
// the project lock.
func (s *Service) Create(ctx context.Context, actor access.Actor, itemID uuid.UUID, upload Upload) (api.Attachment, error) {
	db := s.platform.DB.WithContext(ctx)
	if err := item.RequireVisible(db, actor.ID, itemID); err != nil {
		return api.Attachment{}, err
	}
	file, err := s.Store.Save(ctx, upload.FileName, upload.Content)
	if err != nil {
		return api.Attachment{}, err
	}
	// The file stays unattached after a refusal or an idempotent replay.
	defer s.Store.DeleteIfUnattached(ctx, file.StorageKey)

	attachmentID := idempotency.ResolveID(ctx, upload.ID)
	err = s.items.Write(ctx, actor.ID, itemID, func(write *access.Write, target *item.Item) error {
		_, err := s.Add(write, target, Attachment{ID: attachmentID, File: file}, item.UserOrigin)
		return err
	})
	if err != nil {
		return api.Attachment{}, err
	}
	created, err := LoadVisible(db, actor.ID, attachmentID)
	return created.toAPI(), err
}

// Delete deletes an attachment and its file.
func (s *Service) Delete(ctx context.Context, actor access.Actor, attachmentID uuid.UUID) error {
	return s.items.WriteChild(ctx, actor.ID, "attachments", attachmentID, func(write *access.Write, target *item.Item) error {
		deleted, err := LoadVisible(write.Tx.DB, actor.ID, attachmentID)
		if err != nil {
			return err
		}
		if err := write.Member.RequireAttachmentDeletion(deleted.UploadedBy, target.CreatedBy); err != nil {
			return err
		}
		if err := write.Tx.Exec("DELETE FROM attachments WHERE id = ?", attachmentID).Error; err != nil {
			return fmt.Errorf("delete attachment %s: %w", attachmentID, err)
		}
		write.Tx.AfterCommit(func() { s.Store.DeleteIfUnattached(ctx, deleted.StorageKey) })
		return target.MarkChanged(write, item.CountDelta{Attachments: -1})
	})
}

// OpenContent returns an attachment that actor sees, and its file, which the caller must close.
func (s *Service) OpenContent(ctx context.Context, actor access.Actor, attachmentID uuid.UUID) (Attachment, *os.File, error) {
	loaded, err := LoadVisible(s.platform.DB.WithContext(ctx), actor.ID, attachmentID)
	if err != nil {
		return Attachment{}, nil, err
	}
	content, err := s.Store.Open(loaded.StorageKey)
	return loaded, content, err
}

// OpenThumbnail is OpenContent for the attachment's JPEG preview.
func (s *Service) OpenThumbnail(ctx context.Context, actor access.Actor, attachmentID uuid.UUID) (Attachment, *os.File, error) {
	loaded, err := LoadVisible(s.platform.DB.WithContext(ctx), actor.ID, attachmentID)
	if err != nil {
		return Attachment{}, nil, err
	}
	content, err := s.Store.OpenThumbnail(ctx, loaded.File)
	return loaded, content, err
}
