//go:build unix

package faults_test

import (
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// process is a child process that ends with its test.
type process struct {
	// kill sends SIGKILL, and waits for the exit.
	kill func()
	outputBuffer
}

// outputBuffer collects a log that a test reads while it is being written.
type outputBuffer struct {
	mutex  sync.Mutex
	output strings.Builder
}

func (b *outputBuffer) Write(content []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.output.Write(content)
}

func (b *outputBuffer) getOutput() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.output.String()
}

func startProcess(t *testing.T, environment []string, program string, arguments ...string) *process {
	t.Helper()
	started := &process{}
	command := exec.Command(program, arguments...)
	command.Env, command.Stdout, command.Stderr = environment, started, started
	require.NoError(t, command.Start())
	started.kill = sync.OnceFunc(func() {
		_ = command.Process.Kill()
		_ = command.Wait() // It reports the signal as an error.
	})
	t.Cleanup(func() {
		started.kill()
		if t.Failed() {
			t.Logf("output of %s:\n%s", command, started.getOutput())
		}
	})
	return started
}

// waitForURL returns the URL of the listener named "api" or "metrics", whose port the system chose.
func (p *process) waitForURL(t *testing.T, listenerName string) string {
	t.Helper()
	pattern := regexp.MustCompile(`"listener":"` + listenerName + `","address":"([^"]+)"`)
	waitUntil(t, "the process listens", func() bool { return pattern.MatchString(p.getOutput()) })
	return "http://" + pattern.FindStringSubmatch(p.getOutput())[1]
}

// redisServer listens only on a Unix socket, and stores nothing on disk.
type redisServer struct {
	*process
	socketPath string
	client     *redis.Client
}

func startRedis(t *testing.T) *redisServer {
	t.Helper()
	server := &redisServer{socketPath: filepath.Join(workDirectory, uuid.NewString()[:8]+".sock")}
	server.client = redis.NewClient(&redis.Options{Network: "unix", Addr: server.socketPath})
	t.Cleanup(func() { _ = server.client.Close() })
	server.start(t)
	return server
}

func (r *redisServer) start(t *testing.T) {
	t.Helper()
	r.process = startProcess(t, os.Environ(), "redis-server", "--port", "0", "--unixsocket", r.socketPath, "--save", "", "--dir", workDirectory)
	waitUntil(t, "Redis answers", func() bool { return r.client.Ping(t.Context()).Err() == nil })
}

func (r *redisServer) getURL() string {
	return "unix://" + r.socketPath
}
