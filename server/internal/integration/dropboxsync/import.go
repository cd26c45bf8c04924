package dropboxsync

import (
	"context"
	"errors"
	"fmt"

	"github.com/dropbox/dropbox-sdk-go-unofficial/v6/dropbox/files"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/attachment"
	"tercet/server/internal/comment"
	"tercet/server/internal/database"
	"tercet/server/internal/integration"
	"tercet/server/internal/integration/provider"
	"tercet/server/internal/media"
)

// importChanges imports the folder's new files. The cursor passes a page only when all of its files
// are handled.
func (r *syncRun) importChanges(ctx context.Context) error {
	page, err := listPage(ctx, r.client, r.session.TargetID, r.session.SyncCursor)
	// A cursor names its folder by path, so it also fails when the folder has moved.
	if r.session.SyncCursor != "" && (errors.Is(err, errCursorReset) || errors.Is(err, provider.ErrTargetMissing)) {
		page, err = listPage(ctx, r.client, r.session.TargetID, "")
	}
	for err == nil {
		if err := r.importPage(ctx, page); err != nil || !page.HasMore {
			return err
		}
		page, err = listPage(ctx, r.client, r.session.TargetID, page.Cursor)
	}
	return err
}

func (r *syncRun) importPage(ctx context.Context, page *files.ListFolderResult) error {
	var listedFiles []*files.FileMetadata
	for _, entry := range page.Entries {
		if file, isFile := entry.(*files.FileMetadata); isFile {
			listedFiles = append(listedFiles, file)
		}
	}
	if err := integration.ProcessEach(ctx, listedFiles, r.importFile); err != nil {
		return err
	}
	return r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error { return r.session.SaveCursor(tx, page.Cursor) })
}

// importFile tries a skipped file again when it changes, but reports it only once.
func (r *syncRun) importFile(ctx context.Context, file *files.FileMetadata) error {
	db := r.platform.DB.WithContext(ctx)
	record, err := r.findFileRecord(db, file.Id)
	if err != nil || (record != nil && !record.IsSkipped) {
		return err
	}
	isUpload, err := r.isUploadedFile(ctx, file)
	if err != nil {
		return err
	}
	if isUpload {
		return r.saveFileRecord(db, fileRecord{FileID: file.Id, IsUpload: true})
	}

	stored, err := r.downloadFile(ctx, file)
	skipReason := describeSkipReason(err)
	switch {
	case err == nil:
		return r.attachFile(ctx, file, stored)
	case errors.Is(err, provider.ErrTargetMissing):
		// The file was deleted after it was listed.
		return nil
	case skipReason == "":
		return err
	case record != nil:
		return nil
	default:
		return r.reportSkippedFile(ctx, file, skipReason)
	}
}

func (r *syncRun) downloadFile(ctx context.Context, file *files.FileMetadata) (media.File, error) {
	switch {
	case !file.IsDownloadable:
		return media.File{}, provider.ErrRejected
	case file.Size > media.MaxFileBytes:
		return media.File{}, media.ErrFileTooLarge
	case media.IsUnsupportedFileName(file.Name):
		return media.File{}, media.ErrUnsupportedFile
	}
	ctx, cancel := context.WithTimeout(ctx, transferTimeout)
	defer cancel()
	_, content, err := r.client.DownloadContext(ctx, files.NewDownloadArg(file.Id))
	if err != nil {
		return media.File{}, err
	}
	defer func() { _ = content.Close() }()
	return r.attachments.Store.Save(ctx, file.Name, content)
}

// describeSkipReason returns an empty string unless err means that the file cannot be imported.
func describeSkipReason(err error) string {
	switch {
	case errors.Is(err, media.ErrFileTooLarge):
		return fmt.Sprintf("it’s larger than %d MB", media.MaxFileBytes>>20)
	case errors.Is(err, media.ErrUnsupportedFile):
		return "programs, installers and scripts can’t be attached"
	case errors.Is(err, provider.ErrRejected):
		return "Dropbox doesn’t allow downloading it"
	default:
		return ""
	}
}

func (r *syncRun) attachFile(ctx context.Context, file *files.FileMetadata, stored media.File) error {
	defer r.attachments.Store.DeleteIfUnattached(ctx, stored.StorageKey)
	return r.session.Write(ctx, func(write *access.Write) error {
		inbox, err := r.loadOrCreateInbox(write)
		if err != nil {
			return err
		}
		if _, err := r.attachments.Add(write, inbox, attachment.Attachment{File: stored, DropboxPath: &file.PathDisplay}, r.origin); err != nil {
			return err
		}
		return r.saveFileRecord(write.Tx.DB, fileRecord{FileID: file.Id})
	})
}

func (r *syncRun) reportSkippedFile(ctx context.Context, file *files.FileMetadata, reason string) error {
	return r.session.Write(ctx, func(write *access.Write) error {
		inbox, err := r.loadOrCreateInbox(write)
		if err != nil {
			return err
		}
		text := fmt.Sprintf("“%s” was skipped because %s.", file.Name, reason)
		if err := comment.Add(write, inbox, comment.Comment{Kind: api.CommentKindSystem, Text: text}); err != nil {
			return err
		}
		return r.saveFileRecord(write.Tx.DB, fileRecord{FileID: file.Id, IsSkipped: true})
	})
}
