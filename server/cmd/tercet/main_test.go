package main

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/server/test/testserver"
)

func TestUnusableMediaDirectoryStopsTheStart(t *testing.T) {
	t.Parallel()
	app := testserver.New(t).App
	app.Config.MediaDirectory = os.DevNull

	err := runWorkerCommand(t.Context(), app, nil)

	assert.ErrorContains(t, err, "MEDIA_DIRECTORY")
}
