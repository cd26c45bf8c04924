// Package upgrade_test migrates a database that a released server wrote.
package upgrade_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/config"
	"tercet/server/internal/database"
	"tercet/server/test/testserver"
)

// recording holds a session of the released database, and what the released server answered it.
type recording struct {
	Token string
	// Responses is keyed by the path of a GET request.
	Responses map[string]json.RawMessage
}

func readRecording(t *testing.T) (recorded recording) {
	t.Helper()
	content, err := os.ReadFile("testdata/responses.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &recorded))
	return recorded
}

// restoreReleasedDatabase returns the URL of a database with the released schema and rows.
func restoreReleasedDatabase(t *testing.T) string {
	t.Helper()
	dump, err := os.ReadFile("testdata/database.sql")
	require.NoError(t, err)
	databaseURL := testserver.CreateDatabase(t)
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	_, err = connection.Exec(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public;\n"+string(dump))
	require.NoError(t, err)
	require.NoError(t, connection.Close(t.Context()))
	return databaseURL
}

func TestReleasedDatabaseOpensWholeAfterMigration(t *testing.T) {
	databaseURL, recorded := restoreReleasedDatabase(t), readRecording(t)

	require.NoError(t, database.MigrateURL(t.Context(), databaseURL))

	server := testserver.New(t, testserver.WithConfig(func(c *config.Config) { c.DatabaseURL = databaseURL }))
	client := &testserver.Client{Server: server, Token: recorded.Token}
	for path, expected := range recorded.Responses {
		actual := client.Send(t, "GET", path, nil).RequireSuccess(t).Body
		// Containment lets a later release add properties.
		var isContained bool
		require.NoError(t, server.DB.Raw("SELECT ?::jsonb @> ?::jsonb", string(actual), string(expected)).Scan(&isContained).Error)
		assert.True(t, isContained, "GET %s\nexpected: %s\nactual:   %s", path, expected, actual)
	}
}
