// Package media stores uploaded files in a directory, under generated keys.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"syscall"
	"time"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"

	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
	"tercet/server/internal/platform"
)

// MaxFileBytes is the size limit of a file.
const MaxFileBytes = 52_428_800

const (
	// uploadTimeout is how long a file without an attachment is kept.
	uploadTimeout = 24 * time.Hour
	directoryMode = 0o750
	fileMode      = 0o640
)

// Errors for a refused file.
var (
	ErrFileTooLarge = apperror.New(http.StatusRequestEntityTooLarge, "file_too_large",
		fmt.Sprintf("file must not exceed %d bytes", MaxFileBytes))
	ErrUnsupportedFile = apperror.New(http.StatusUnsupportedMediaType, "unsupported_file",
		"file must not be an executable, an installer or a script")
)

// File describes a stored file.
type File struct {
	StorageKey   uuid.UUID
	FileName     string
	MimeType     string
	SizeBytes    int64
	HasThumbnail bool
}

// Store holds the files in the media directory, and their rows in media_files.
type Store struct {
	platform *platform.Platform
	// decodeSlots limits concurrent image decoding, which holds a whole image in memory.
	decodeSlots chan struct{}
}

// NewStore returns a Store for the configured media directory.
func NewStore(p *platform.Platform) *Store {
	return &Store{platform: p, decodeSlots: make(chan struct{}, maxConcurrentDecodes)}
}

// PrepareDirectory creates directory if it is missing, and fails unless files can be created in it.
func PrepareDirectory(directory string) error {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return err
	}
	probe, err := os.CreateTemp(directory, "write-check-")
	if err != nil {
		return err
	}
	return errors.Join(probe.Close(), os.Remove(probe.Name()))
}

func (s *Store) getPath(storageKey uuid.UUID) string {
	name := storageKey.String()
	return filepath.Join(s.platform.Config.MediaDirectory, name[:2], name)
}

// Save streams content to disk. A refused or failed upload leaves no file. It must not be called
// under a project lock. The file is deleted after a day unless MarkAttached is called.
func (s *Store) Save(ctx context.Context, fileName string, content io.Reader) (File, error) {
	file := File{StorageKey: uuid.New(), FileName: normalizeFileName(fileName)}
	if IsUnsupportedFileName(file.FileName) {
		return File{}, ErrUnsupportedFile
	}
	err := s.platform.DB.WithContext(ctx).Exec("INSERT INTO media_files (storage_key, upload_expires_at) VALUES (?, ?)",
		file.StorageKey, s.platform.Clock.Now().Add(uploadTimeout)).Error
	if err != nil {
		return File{}, fmt.Errorf("insert media file: %w", err)
	}

	if err := s.writeFile(&file, content); err != nil {
		s.DeleteIfUnattached(ctx, file.StorageKey)
		return File{}, s.classifyWriteError(ctx, err)
	}
	return file, nil
}

// classifyWriteError turns a full disk, a quota or a file size limit into a status that apps retry.
func (s *Store) classifyWriteError(ctx context.Context, err error) error {
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) || errors.Is(err, syscall.EFBIG) {
		s.platform.Logger.ErrorContext(ctx, "media directory is full", "error", err)
		return apperror.New(http.StatusServiceUnavailable, "storage_full", "the media directory is full")
	}
	return err
}

// writeFile stores content durably, and fills in the fields of file that depend on it.
func (s *Store) writeFile(file *File, content io.Reader) (err error) {
	path := s.getPath(file.StorageKey)
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return fmt.Errorf("create media directory: %w", err)
	}
	output, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return fmt.Errorf("create media file: %w", err)
	}
	defer func() { err = errors.Join(err, output.Close()) }()

	if file.SizeBytes, err = io.Copy(output, io.LimitReader(content, MaxFileBytes+1)); err != nil {
		return fmt.Errorf("write media file: %w", err)
	}
	if file.SizeBytes > MaxFileBytes {
		return ErrFileTooLarge
	}
	detected, err := mimetype.DetectFile(path)
	if err != nil {
		return fmt.Errorf("detect media type: %w", err)
	}
	if isUnsupportedType(detected) {
		return ErrUnsupportedFile
	}
	file.MimeType, file.HasThumbnail = detected.String(), canDecodeImage(path)
	return errors.Join(output.Sync(), syncDirectory(filepath.Dir(path)))
}

// syncDirectory makes a new directory entry survive a power failure.
func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

// Open returns the content of a stored file.
func (s *Store) Open(storageKey uuid.UUID) (*os.File, error) {
	content, err := os.Open(s.getPath(storageKey))
	if err != nil {
		return nil, fmt.Errorf("open media file %s: %w", storageKey, err)
	}
	return content, nil
}

// MarkAttached ends a file's upload period, in the transaction that stores its attachment. From
// then on the file lasts as long as that row.
func MarkAttached(tx *database.Tx, storageKey uuid.UUID) error {
	return tx.Exec("UPDATE media_files SET upload_expires_at = NULL WHERE storage_key = ?", storageKey).Error
}

func removeIfExists(path string) error {
	if err := os.Remove(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
