//go:build unix

package faults_test

import (
	"errors"
	"fmt"
	"net/url"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// postgresCluster listens only on a Unix socket in its own directory.
type postgresCluster struct {
	programDirectory string
	directory        string
	// credential is nil unless the tests run as root, which PostgreSQL refuses.
	credential *syscall.Credential
}

func createCluster() (*postgresCluster, error) {
	programDirectory, err := findPostgresPrograms()
	if err != nil {
		return nil, err
	}
	directory, err := os.MkdirTemp("", "postgres")
	if err != nil {
		return nil, err
	}
	created := &postgresCluster{programDirectory: programDirectory, directory: directory}
	if os.Geteuid() == 0 {
		if err := created.dropPrivileges(); err != nil {
			return nil, err
		}
	}
	return created, created.runProgram("initdb", "--pgdata=data", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--locale=C", "--no-sync")
}

func findPostgresPrograms() (string, error) {
	if path, err := exec.LookPath("initdb"); err == nil {
		target, err := filepath.EvalSymlinks(path)
		return filepath.Dir(target), err
	}
	output, err := exec.Command("pg_config", "--bindir").Output()
	if err != nil {
		return "", fmt.Errorf("PATH must contain PostgreSQL's initdb or pg_config: %w", err)
	}
	return strings.TrimSpace(string(output)), nil
}

func (c *postgresCluster) dropPrivileges() error {
	nobody, err := user.Lookup("nobody")
	if err != nil {
		return err
	}
	userID, userErr := strconv.Atoi(nobody.Uid)
	groupID, groupErr := strconv.Atoi(nobody.Gid)
	c.credential = &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}
	return errors.Join(userErr, groupErr, os.Chown(c.directory, userID, groupID))
}

// runProgram runs one of PostgreSQL's programs in the cluster's directory.
func (c *postgresCluster) runProgram(program string, arguments ...string) error {
	command := exec.Command(filepath.Join(c.programDirectory, program), arguments...)
	command.Dir = c.directory
	command.SysProcAttr = &syscall.SysProcAttr{Credential: c.credential}
	return runCommand(command)
}

// start returns when the cluster accepts connections. fsync matters only if the machine crashes.
func (c *postgresCluster) start() error {
	options := fmt.Sprintf("-h '' -k '%s' -p 5432 -c fsync=off", c.directory)
	return c.runProgram("pg_ctl", "start", "--pgdata=data", "--log=postgres.log", "--options", options)
}

// crash stops the cluster without a checkpoint, so that the next start replays its log.
func (c *postgresCluster) crash() error {
	return c.runProgram("pg_ctl", "stop", "--pgdata=data", "--mode=immediate")
}

func (c *postgresCluster) remove() error {
	return errors.Join(c.crash(), os.RemoveAll(c.directory))
}

func (c *postgresCluster) getURL(databaseName string) string {
	return "postgres://postgres@/" + databaseName + "?port=5432&host=" + url.QueryEscape(c.directory)
}

// createDatabase returns the name of a new, empty database.
func (c *postgresCluster) createDatabase(t *testing.T) string {
	t.Helper()
	name := "tercet_" + uuid.NewString()[:8]
	c.query(t, "postgres", "CREATE DATABASE "+name)
	return name
}

// query returns the only column of a statement's rows. It opens a connection that no crash has broken.
func (c *postgresCluster) query(t *testing.T, databaseName, statement string) []string {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), c.getURL(databaseName))
	require.NoError(t, err)
	defer func() { _ = connection.Close(t.Context()) }()
	rows, err := connection.Query(t.Context(), statement)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return values
}
