package dropboxsync

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/dropbox/dropbox-sdk-go-unofficial/v6/dropbox/files"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// fileRecord marks a Dropbox file as handled, so that no later listing imports it into the project.
type fileRecord struct {
	ProjectID uuid.UUID `gorm:"primaryKey"`
	FileID    string    `gorm:"primaryKey"`
	IsSkipped bool
	// IsUpload means that the file is an attachment's copy, which no project may import.
	IsUpload bool
}

func (fileRecord) TableName() string {
	return "dropbox_files"
}

func (r *syncRun) saveFileRecord(db *gorm.DB, record fileRecord) error {
	record.ProjectID = r.session.ProjectID
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&record).Error; err != nil {
		return fmt.Errorf("record Dropbox file %s: %w", record.FileID, err)
	}
	return nil
}

// findFileRecord returns the project's record of fileID, or nil.
func (r *syncRun) findFileRecord(db *gorm.DB, fileID string) (*fileRecord, error) {
	var records []*fileRecord
	if err := db.Find(&records, "project_id = ? AND file_id = ?", r.session.ProjectID, fileID).Error; err != nil || len(records) == 0 {
		return nil, err
	}
	return records[0], nil
}

// isUploadedFile reports whether any project uploaded file, even if the response is outstanding or
// was lost. It reads the pending uploads first, since a finishing upload moves from there to the records.
func (r *syncRun) isUploadedFile(ctx context.Context, file *files.FileMetadata) (bool, error) {
	db := r.platform.DB.WithContext(ctx)
	var attempts []pendingUpload
	err := db.Find(&attempts, "content_hash = ? AND (folder_id = ? OR project_id = ?)", file.ContentHash, r.session.TargetID, r.session.ProjectID).Error
	if err != nil {
		return false, fmt.Errorf("list attempted uploads: %w", err)
	}
	isFileName := func(name string) bool { return strings.EqualFold(name, file.Name) }
	for _, attempt := range attempts {
		if slices.ContainsFunc(listCandidateNames(attempt.FileName, attempt.AttachmentID), isFileName) {
			return true, nil
		}
	}

	var recordCount int64
	err = db.Model(&fileRecord{}).Where("file_id = ? AND is_upload", file.Id).Count(&recordCount).Error
	return recordCount > 0, err
}
