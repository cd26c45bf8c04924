//go:build unix

// Package faults_test kills and starves real processes, and checks that no acknowledged write is
// lost and nothing is doubled. It starts its own PostgreSQL cluster and Redis servers.
package faults_test

import (
	"errors"
	"flag"
	"fmt"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	// waitTimeout is well above the longest timeout of the server that a test waits for.
	waitTimeout  = 2 * time.Minute
	pollInterval = 50 * time.Millisecond
	// parallelTestCount exceeds a small machine's cores, since the slow tests only wait for timeouts.
	parallelTestCount = "6"
)

var (
	// workDirectory has a short path, because it holds Unix sockets.
	workDirectory string
	binaryPath    string
	cluster       *postgresCluster
)

func TestMain(m *testing.M) {
	run := func() error { return runTests(m) }
	if os.Getenv(googleEndpointsVariable) != "" {
		run = runSyncServer
	}
	if err := run(); err != nil {
		log.Fatal(err)
	}
}

func runTests(m *testing.M) (err error) {
	if workDirectory, err = os.MkdirTemp("", "tercet"); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(workDirectory)) }()

	binaryPath = filepath.Join(workDirectory, "tercet")
	if err := runCommand(exec.Command("go", "build", "-o", binaryPath, "tercet/server/cmd/tercet")); err != nil {
		return err
	}
	if cluster, err = createCluster(); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, cluster.remove()) }()

	// testserver.New creates its databases at DATABASE_URL.
	err = errors.Join(cluster.start(), os.Setenv("DATABASE_URL", cluster.getURL("postgres")), flag.Set("test.parallel", parallelTestCount))
	if err == nil {
		m.Run()
	}
	return err
}

func runCommand(command *exec.Cmd) error {
	if output, err := command.CombinedOutput(); err != nil {
		return fmt.Errorf("%s: %w\n%s", command, err, output)
	}
	return nil
}

// waitUntil calls isMet on the test's goroutine, so that isMet may fail the test.
func waitUntil(t *testing.T, condition string, isMet func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !isMet() {
		require.True(t, time.Now().Before(deadline), "timeout waiting until %s", condition)
		time.Sleep(pollInterval)
	}
}
