package media

import (
	"context"
	"errors"
	"fmt"
	"image"
	"image/color"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	_ "golang.org/x/image/webp" // imaging registers the other formats.

	"tercet/server/internal/apperror"
)

const (
	thumbnailSize        = 480
	thumbnailQuality     = 80
	maxImagePixels       = 50_000_000
	maxConcurrentDecodes = 1
)

// canDecodeImage reads only the header, so an image of excessive dimensions is never decoded.
func canDecodeImage(path string) bool {
	content, err := os.Open(path)
	if err != nil {
		return false
	}
	defer content.Close()
	config, _, err := image.DecodeConfig(content)
	return err == nil && config.Width > 0 && config.Height > 0 && config.Width <= maxImagePixels/config.Height
}

func (s *Store) getThumbnailPath(storageKey uuid.UUID) string {
	return s.getPath(storageKey) + ".thumbnail"
}

// OpenThumbnail returns a JPEG preview of file, which it creates on first use.
func (s *Store) OpenThumbnail(ctx context.Context, file File) (*os.File, error) {
	if !file.HasThumbnail {
		return nil, apperror.NotFound("thumbnail")
	}
	path := s.getThumbnailPath(file.StorageKey)
	if thumbnail, err := os.Open(path); !errors.Is(err, fs.ErrNotExist) {
		return thumbnail, err
	}

	select {
	case s.decodeSlots <- struct{}{}:
		defer func() { <-s.decodeSlots }()
	case <-ctx.Done():
		return nil, ctx.Err()
	}
	// The members of a project request a new image's thumbnail together, and the first creates it.
	if thumbnail, err := os.Open(path); !errors.Is(err, fs.ErrNotExist) {
		return thumbnail, err
	}
	original, err := imaging.Open(s.getPath(file.StorageKey), imaging.AutoOrientation(true))
	if err != nil {
		s.platform.Logger.WarnContext(ctx, "image is not decodable", "storageKey", file.StorageKey, "error", err)
		return nil, apperror.NotFound("thumbnail")
	}
	if err := writeThumbnail(path, original); err != nil {
		return nil, s.classifyWriteError(ctx, fmt.Errorf("write thumbnail of %s: %w", file.StorageKey, err))
	}
	return os.Open(path)
}

// writeThumbnail renames a complete file into place, so that no reader sees a partial one.
func writeThumbnail(path string, original image.Image) error {
	scaled := imaging.Fit(original, thumbnailSize, thumbnailSize, imaging.Linear)
	// JPEG has no transparency, and would show it as black.
	opaque := imaging.OverlayCenter(imaging.New(scaled.Rect.Dx(), scaled.Rect.Dy(), color.White), scaled, 1)

	output, err := os.CreateTemp(filepath.Dir(path), "thumbnail-*")
	if err != nil {
		return err
	}
	err = errors.Join(imaging.Encode(output, opaque, imaging.JPEG, imaging.JPEGQuality(thumbnailQuality)), output.Close())
	if err != nil {
		return errors.Join(err, os.Remove(output.Name()))
	}
	return os.Rename(output.Name(), path)
}
