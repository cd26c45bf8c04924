package connectors_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/api"
	"tercet/server/migrations"
)

// connectOtherProject connects the same folder to a new project of the same owner.
func (c *dropboxConnection) connectOtherProject(t *testing.T) *dropboxConnection {
	other := *c
	other.project = c.owner.CreateProject(t, api.ProjectVisibilityTransparent)
	other.connect(t)
	return &other
}

// reapplyMigration takes the stored rows through a migration, from the shape that preceded it.
func (c *dropboxConnection) reapplyMigration(t *testing.T, fileName string) {
	source, err := migrations.Files.ReadFile(fileName)
	require.NoError(t, err)
	up, down, _ := strings.Cut(string(source), "-- +goose Down")
	pool, err := c.server.DB.DB()
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), down+up)
	require.NoError(t, err)
}

func TestDropboxUploadDoesNotReachOtherProjectOfSameFolder(t *testing.T) {
	c := newDropboxConnection(t)
	other := c.connectOtherProject(t)

	c.attachFile(t, "salaries.txt", "confidential")
	c.notify(t)

	assert.Empty(t, other.listItems(t))
}

func TestDropboxUploadWithLostResponseDoesNotReachOtherProject(t *testing.T) {
	c := newDropboxConnection(t)
	c.fake.FailsAfterUploading.Store(true)
	c.attachFile(t, "salaries.txt", "confidential")
	c.disconnect(t)

	other := c.connectOtherProject(t)

	assert.Empty(t, other.listItems(t))
}

func TestDropboxUploadOfEarlierReleaseDoesNotReachOtherProject(t *testing.T) {
	c := newDropboxConnection(t)
	c.attachFile(t, "salaries.txt", "confidential")
	c.reapplyMigration(t, "00050_dropbox_upload_origin.sql")

	other := c.connectOtherProject(t)

	assert.Empty(t, other.listItems(t))
}

func TestDropboxAddedFileReachesEveryProjectOfItsFolder(t *testing.T) {
	c := newDropboxConnection(t)
	other := c.connectOtherProject(t)

	c.importFile(t, "plan.txt")

	assert.Equal(t, []string{"plan.txt"}, c.listInboxFileNames(t))
	assert.Equal(t, []string{"plan.txt"}, other.listInboxFileNames(t))
}
