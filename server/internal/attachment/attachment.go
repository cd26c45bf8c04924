// Package attachment links stored files to items.
package attachment

import (
	"cmp"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/item"
	"tercet/server/internal/media"
	"tercet/server/internal/optional"
)

// Attachment is a row of the attachments table.
type Attachment struct {
	ID             uuid.UUID
	SequenceNumber int64 `gorm:"->"`
	ItemID         uuid.UUID
	media.File
	DropboxPath *string
	UploadedBy  uuid.UUID
	CreatedAt   time.Time `gorm:"autoCreateTime:false"`
}

func (a Attachment) toAPI() api.Attachment {
	return api.Attachment{
		ID:           a.ID,
		ItemID:       a.ItemID,
		StorageKey:   a.StorageKey.String(),
		FileName:     a.FileName,
		MimeType:     a.MimeType,
		SizeBytes:    a.SizeBytes,
		HasThumbnail: a.HasThumbnail,
		DropboxPath:  optional.ToNullable(a.DropboxPath),
		UploadedBy:   a.UploadedBy,
		CreatedAt:    a.CreatedAt,
	}
}

// Listener runs in the transaction that adds an attachment to target.
type Listener func(write *access.Write, target *item.Item, added Attachment, origin item.Origin) error

// AddListener registers listener. It must be called before the server starts.
func (s *Service) AddListener(listener Listener) {
	s.listeners = append(s.listeners, listener)
}

// Add attaches a file from Store.Save to target, as the member of write. added needs only its File.
func (s *Service) Add(write *access.Write, target *item.Item, added Attachment, origin item.Origin) (Attachment, error) {
	added.ID = cmp.Or(added.ID, uuid.New())
	added.ItemID, added.UploadedBy, added.CreatedAt = target.ID, write.Member.UserID, write.Now
	if err := write.Tx.Create(&added).Error; err != nil {
		return Attachment{}, fmt.Errorf("insert attachment %s: %w", added.ID, err)
	}
	if err := media.MarkAttached(write.Tx, added.StorageKey); err != nil {
		return Attachment{}, err
	}
	if err := target.MarkChanged(write, item.CountDelta{Attachments: 1}); err != nil {
		return Attachment{}, err
	}
	for _, listener := range s.listeners {
		if err := listener(write, target, added, origin); err != nil {
			return Attachment{}, err
		}
	}
	return added, nil
}

// LoadVisible returns the attachment if userID sees its item.
func LoadVisible(db *gorm.DB, userID, attachmentID uuid.UUID) (Attachment, error) {
	var loaded Attachment
	err := db.Raw(`
		SELECT attachments.* FROM attachments JOIN items ON items.id = attachments.item_id
		WHERE attachments.id = ? AND ?`, attachmentID, item.BuildVisibleCondition(userID)).Take(&loaded).Error
	if err != nil {
		return Attachment{}, fmt.Errorf("load attachment %s: %w", attachmentID, err)
	}
	return loaded, nil
}
