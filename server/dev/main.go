// Command dev runs the server and its worker with stand-ins for every external service.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/gin-gonic/gin"
	"golang.org/x/crypto/bcrypt"

	"tercet/server/dev/fakepush"
	"tercet/server/internal/application"
	"tercet/server/internal/clock"
	"tercet/server/internal/config"
	"tercet/server/internal/database"
	"tercet/server/test/mailsink"
)

var defaultVariables = map[string]string{
	"DATABASE_URL":             "postgres://localhost:5432/tercet_dev?sslmode=disable",
	"DATABASE_MAX_CONNECTIONS": "10",
	"REDIS_URL":                "redis://localhost:6379",
	"MAIL_FROM":                "Tercet <tercet@example.com>",
	"PUBLIC_URL":               "http://localhost:8080",
	"LISTEN_ADDRESS":           "localhost:8080",
	"SECRET_KEY":               "a-secret-key-for-development-only",
	"MEDIA_DIRECTORY":          "../.cache/media",
	"ALLOWED_ORIGINS":          "*",
	"AUTH_REQUESTS_PER_IP":     "100000",
}

// environment is what the setUp methods edit before the application is built.
type environment struct {
	config       config.Config
	dependencies application.Dependencies
	// routes serves the paths under /dev/, with patterns such as "GET /dev/api/mail".
	routes *http.ServeMux
	// app is nil during set-up, and set before any route is served.
	app *application.Application
}

func main() {
	dropsDatabase := flag.Bool("drop-database", false, "drop the database on exit")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, *dropsDatabase)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, dropsDatabase bool) (err error) {
	sink, err := mailsink.Start()
	if err != nil {
		return err
	}
	e, err := newEnvironment(sink)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", e.config.ListenAddress)
	if err != nil {
		return err
	}

	if err := createDatabase(ctx, e.config.DatabaseURL); err != nil {
		return err
	}
	if dropsDatabase {
		defer func() { err = errors.Join(err, dropDatabase(context.WithoutCancel(ctx), e.config.DatabaseURL)) }()
	}
	if err := database.MigrateURL(ctx, e.config.DatabaseURL); err != nil {
		return err
	}
	if e.app, err = application.New(e.config, e.dependencies); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, e.app.Close()) }()
	e.app.Router.Any("/dev/*path", gin.WrapH(e.routes))
	return e.app.Run(ctx, application.RunOptions{Listener: listener, HasWorker: true})
}

func newEnvironment(sink *mailsink.Sink) (*environment, error) {
	variables := maps.Clone(defaultVariables)
	maps.Copy(variables, env.ToMap(os.Environ()))
	variables["SMTP_URL"] = sink.URL
	configuration, err := config.Parse(variables)
	if err != nil {
		return nil, fmt.Errorf("invalid configuration: %w", err)
	}
	configuration.BcryptCost = bcrypt.MinCost

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: configuration.LogLevel}))
	e := &environment{
		config:       configuration,
		dependencies: application.Dependencies{Clock: clock.System{}, Logger: logger, WrapPushSender: new(fakepush.Sender).Wrap},
		routes:       http.NewServeMux(),
	}
	e.addMailRoutes(sink)
	e.setUpIntegrations()
	e.setUpConnectors()
	return e, nil
}
