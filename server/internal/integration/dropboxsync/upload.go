package dropboxsync

import (
	"context"
	"errors"
	"fmt"
	"io"
	"path"
	"strings"

	"github.com/dropbox/dropbox-sdk-go-unofficial/v6/dropbox/contenthash"
	"github.com/dropbox/dropbox-sdk-go-unofficial/v6/dropbox/files"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/attachment"
	"tercet/server/internal/comment"
	"tercet/server/internal/database"
	"tercet/server/internal/integration"
	"tercet/server/internal/integration/provider"
	"tercet/server/internal/item"
)

const shortIDLength = 8

func (r *syncRun) uploadAttachments(ctx context.Context) error {
	attachmentIDs, err := r.listUploadIDs(ctx)
	if err != nil {
		return err
	}
	return integration.ProcessEach(ctx, attachmentIDs, func(ctx context.Context, attachmentID uuid.UUID) error {
		err := r.uploadAttachment(ctx, attachmentID)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			// The attachment was deleted or hidden during the sync.
			return nil
		}
		return err
	})
}

func (r *syncRun) uploadAttachment(ctx context.Context, attachmentID uuid.UUID) error {
	source, content, err := r.attachments.OpenContent(ctx, access.Actor{ID: r.session.InstalledBy}, attachmentID)
	if err != nil {
		return err
	}
	defer func() { _ = content.Close() }()
	contentHash, err := contenthash.Compute(content)
	if err != nil {
		return fmt.Errorf("hash attachment %s: %w", attachmentID, err)
	}
	err = r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error {
		return r.selectUploads(tx.DB).Where("attachment_id = ?", attachmentID).
			Updates(map[string]any{"content_hash": contentHash, "folder_id": r.session.TargetID}).Error
	})
	if err != nil {
		return err
	}

	for _, name := range listCandidateNames(source.FileName, attachmentID) {
		uploaded, err := r.uploadFile(ctx, name, contentHash, io.NewSectionReader(content, 0, source.SizeBytes))
		if err == nil {
			return r.finishUpload(ctx, source, uploaded)
		}
		if !errors.Is(err, provider.ErrRejected) {
			return err
		}
	}
	return r.reportRejectedUpload(ctx, source)
}

// listCandidateNames returns the names to try in turn: for the usual case, for a name that is taken,
// and for one that Dropbox refuses. Unlike autorename they repeat on a retry, where identical content
// writes nothing.
func listCandidateNames(fileName string, attachmentID uuid.UUID) []string {
	id := attachmentID.String()
	// The first digits of a time-ordered UUID are not random.
	shortID := id[len(id)-shortIDLength:]
	extension := path.Ext(fileName)
	return []string{
		fileName,
		fmt.Sprintf("%s (%s)%s", strings.TrimSuffix(fileName, extension), shortID, extension),
		"Attachment " + shortID + extension,
	}
}

// uploadFile uses the mode "add", which never overwrites.
func (r *syncRun) uploadFile(ctx context.Context, name, contentHash string, content io.Reader) (*files.FileMetadata, error) {
	ctx, cancel := context.WithTimeout(ctx, transferTimeout)
	defer cancel()
	argument := files.NewUploadArg(r.session.TargetID + "/" + name)
	argument.ContentHash = contentHash
	return r.client.UploadContext(ctx, argument, content)
}

func (r *syncRun) finishUpload(ctx context.Context, source attachment.Attachment, uploaded *files.FileMetadata) error {
	return r.dequeueUpload(ctx, source, func(write *access.Write, target *item.Item) error {
		if err := r.saveFileRecord(write.Tx.DB, fileRecord{FileID: uploaded.Id, IsUpload: true}); err != nil {
			return err
		}
		if err := write.Tx.Model(&source).Where("dropbox_path IS NULL").Update("dropbox_path", uploaded.PathDisplay).Error; err != nil {
			return fmt.Errorf("store Dropbox path of attachment %s: %w", source.ID, err)
		}
		return target.MarkChanged(write, item.CountDelta{})
	})
}

func (r *syncRun) reportRejectedUpload(ctx context.Context, source attachment.Attachment) error {
	return r.dequeueUpload(ctx, source, func(write *access.Write, target *item.Item) error {
		text := fmt.Sprintf("Dropbox refused “%s”, so it wasn’t copied there.", source.FileName)
		return comment.Add(write, target, comment.Comment{Kind: api.CommentKindSystem, Text: text})
	})
}

// dequeueUpload deletes the upload's row in the transaction that records its outcome.
func (r *syncRun) dequeueUpload(ctx context.Context, source attachment.Attachment, recordOutcome func(*access.Write, *item.Item) error) error {
	return r.session.Write(ctx, func(write *access.Write) error {
		target, err := item.LoadIncludingDeleted(write, source.ItemID)
		if err != nil {
			return err
		}
		if err := recordOutcome(write, target); err != nil {
			return err
		}
		return r.selectUploads(write.Tx.DB).Where("attachment_id = ?", source.ID).Delete(&pendingUpload{}).Error
	})
}
