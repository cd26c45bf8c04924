// Package testserver runs the application over real HTTP, PostgreSQL, Redis and SMTP for tests.
package testserver

import (
	"cmp"
	"context"
	"log/slog"
	"net"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"tercet/server/dev/fakepush"
	"tercet/server/internal/application"
	"tercet/server/internal/config"
	"tercet/server/test/fakecalendar"
	"tercet/server/test/fakedropbox"
	"tercet/server/test/fakeslack"
	"tercet/server/test/mailsink"
)

// Server is a running application with its own database.
type Server struct {
	// URL has no trailing slash and no base path.
	URL   string
	App   *application.Application
	DB    *gorm.DB
	Clock *Clock
	Mail  *mailsink.Sink
	// Config, Dependencies and HasWorker take effect when the application is built, after the options.
	Config       config.Config
	Dependencies application.Dependencies
	HasWorker    bool

	Push    *fakepush.Sender
	Google  *fakecalendar.Server
	Outlook *fakecalendar.Server
	Slack   *fakeslack.Server
	Dropbox *fakedropbox.Server

	httpClient *http.Client
}

// Option adjusts a Server before its application is built.
type Option func(*Server)

// WithConfig edits the configuration.
func WithConfig(edit func(*config.Config)) Option {
	return func(s *Server) { edit(&s.Config) }
}

// WithWorker runs a real worker. Without one, jobs run only in RunJobs.
func WithWorker() Option {
	return func(s *Server) { s.HasWorker = true }
}

// New starts a server on an empty database, and stops it when the test ends.
func New(t testing.TB, options ...Option) *Server {
	t.Helper()
	sink, err := mailsink.Start()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, sink.Close()) })
	listener := openListener(t)

	server := &Server{Clock: NewClock(), Mail: sink, Push: &fakepush.Sender{}}
	server.Config, err = config.Parse(map[string]string{
		"DATABASE_URL":             CreateDatabase(t),
		"DATABASE_MAX_CONNECTIONS": "5",
		"REDIS_URL":                cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379"),
		"SMTP_URL":                 sink.URL,
		"MAIL_FROM":                "Tercet <tercet@example.com>",
		"PUBLIC_URL":               "http://" + listener.Addr().String(),
		"LISTEN_ADDRESS":           listener.Addr().String(),
		"SECRET_KEY":               "a-secret-key-that-only-tests-use",
		"MEDIA_DIRECTORY":          t.TempDir(),
		"AUTH_REQUESTS_PER_IP":     "10000",
	})
	require.NoError(t, err)
	server.Config.BcryptCost = bcrypt.MinCost
	server.Dependencies = application.Dependencies{
		Clock:          server.Clock,
		Logger:         slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		WrapPushSender: server.Push.Wrap,
	}
	server.startFakeProviders(t)
	server.start(t, listener, options)
	return server
}

// Attach returns a Server for an application in another process, which mails to sink. It serves
// clients only: App, DB, Clock and the fakes are nil.
func Attach(url string, sink *mailsink.Sink) *Server {
	return &Server{URL: url, Mail: sink, httpClient: newHTTPClient()}
}

// StartReplica starts a second application on the same database, Redis, clock and fakes.
func (s *Server) StartReplica(t testing.TB, options ...Option) *Server {
	t.Helper()
	replica := *s
	replica.HasWorker = false
	replica.start(t, openListener(t), options)
	return &replica
}

// RunJobs runs each periodic task once and then every due job, and fails the test if one fails.
func (s *Server) RunJobs(t testing.TB) {
	t.Helper()
	require.NoError(t, s.App.Jobs.RunPeriodicTasks(t.Context()))
	require.NoError(t, s.App.Jobs.RunDueJobs(t.Context()))
}

// CountRows returns the number of rows in a table.
func (s *Server) CountRows(t testing.TB, table string) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

func (s *Server) start(t testing.TB, listener net.Listener, options []Option) {
	t.Helper()
	for _, option := range options {
		option(s)
	}
	app, err := application.New(s.Config, s.Dependencies)
	require.NoError(t, err)
	s.App, s.DB, s.URL = app, app.DB, "http://"+listener.Addr().String()
	s.httpClient = newHTTPClient()

	ctx, stop := context.WithCancel(context.Background())
	outcome := make(chan error, 1)
	go func() { outcome <- app.Run(ctx, application.RunOptions{Listener: listener, HasWorker: s.HasWorker}) }()
	t.Cleanup(func() {
		stop()
		assert.NoError(t, <-outcome)
		assert.NoError(t, app.Close())
	})
}

func newHTTPClient() *http.Client {
	return &http.Client{
		Transport:     &http.Transport{DisableKeepAlives: true},
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
}

func openListener(t testing.TB) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}
