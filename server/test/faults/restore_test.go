//go:build unix

package faults_test

import (
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// restoreBackup follows "Backup and restore" in docs/operations.md, into a new deployment.
func (d *deployment) restoreBackup(t *testing.T) *deployment {
	t.Helper()
	restored := newDeployment(t)
	dumpName := d.databaseName + ".dump"
	require.NoError(t, cluster.runProgram("pg_dump", "--format=custom", "--file", dumpName, cluster.getURL(d.databaseName)))
	require.NoError(t, runCommand(exec.Command("cp", "-Rp", d.mediaDirectory+"/.", restored.mediaDirectory)))
	require.NoError(t, cluster.runProgram("pg_restore", "--no-owner", "--single-transaction", "--dbname", cluster.getURL(restored.databaseName), dumpName))
	restored.query(t, "UPDATE projects SET version = version + 1000000000, reset_version = version + 1000000000")
	return restored
}

func TestRestoredBackupServesSessionsItemsAndFiles(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	owner, project := d.startServer(t).createProject(t)
	item := owner.CreateItem(t, project)
	uploadFile(t, owner, item, fileContent)

	restoredOwner := owner.WithServer(d.restoreBackup(t).startServer(t).Server)

	assert.Equal(t, owner.GetItem(t, item), restoredOwner.GetItem(t, item))
	assert.Equal(t, fileContent, downloadOnlyAttachment(t, restoredOwner, item))
}

func TestAppThatIsAheadOfRestoredBackupIsReset(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	owner, project := d.startServer(t).createProject(t)
	restoredOwner := owner.WithServer(d.restoreBackup(t).startServer(t).Server)
	owner.CreateItem(t, project, JSON{"title": "Not in the backup"})
	cursor := owner.GetProject(t, project).ChangeCursor

	restoredOwner.CreateItem(t, project, JSON{"title": "After the restore"})

	assert.True(t, restoredOwner.ListChanges(t, project, cursor).Reset)
}
