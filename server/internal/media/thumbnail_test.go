package media

import (
	"log/slog"
	"os"
	"path/filepath"
	"testing"
	"testing/synctest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/config"
	"tercet/server/internal/platform"
)

func TestWaitingRequestUsesThumbnailThatAnotherCreated(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		store := NewStore(&platform.Platform{Config: config.Config{MediaDirectory: t.TempDir()}, Logger: slog.New(slog.DiscardHandler)})
		// The original is missing, so decoding it would fail.
		file := File{StorageKey: uuid.New(), HasThumbnail: true}
		path := store.getThumbnailPath(file.StorageKey)
		store.decodeSlots <- struct{}{}
		var thumbnail *os.File
		var err error
		go func() { thumbnail, err = store.OpenThumbnail(t.Context(), file) }()
		synctest.Wait()

		require.NoError(t, os.MkdirAll(filepath.Dir(path), directoryMode))
		require.NoError(t, os.WriteFile(path, []byte("thumbnail"), fileMode))
		<-store.decodeSlots
		synctest.Wait()

		require.NoError(t, err)
		assert.NoError(t, thumbnail.Close())
	})
}
