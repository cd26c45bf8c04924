// Command tercet is the Tercet server.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime"
	"syscall"

	"github.com/caarlos0/env/v11"

	"tercet/server/internal/application"
	"tercet/server/internal/clock"
	"tercet/server/internal/config"
	"tercet/server/internal/database"
)

const usage = `usage: tercet <command>

  serve [-worker=false]  apply migrations, serve the API, and run background jobs
  worker                 apply migrations, and run background jobs only
  migrate                apply migrations and exit
  subscription           manage a user's subscription

Configuration is read from environment variables; see docs/configuration.md`

type command func(ctx context.Context, app *application.Application, arguments []string) error

var commands = map[string]command{
	"serve":        runServeCommand,
	"worker":       runWorkerCommand,
	"subscription": runSubscriptionCommand,
}

// heapBallastBytes is allocated and never touched, so it takes no physical memory. Without it the
// live heap is so small that garbage collection takes a fifth of the CPU time under load. A higher
// GOGC would also multiply the memory of open sockets.
const heapBallastBytes = 64 << 20

func main() {
	heapBallast := make([]byte, heapBallastBytes)
	defer runtime.KeepAlive(heapBallast)

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := run(ctx, os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, arguments []string) (err error) {
	if len(arguments) == 1 && arguments[0] == "migrate" {
		return runMigrateCommand(ctx)
	}
	if len(arguments) == 0 || commands[arguments[0]] == nil {
		return errors.New(usage)
	}
	configuration, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return fmt.Errorf("invalid configuration: %w", err)
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: configuration.LogLevel}))
	if err := database.MigrateURL(ctx, configuration.DatabaseURL); err != nil {
		return err
	}
	app, err := application.New(configuration, application.Dependencies{Clock: clock.System{}, Logger: logger})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, app.Close()) }()
	return commands[arguments[0]](ctx, app, arguments[1:])
}

// runMigrateCommand needs no other setting than DATABASE_URL.
func runMigrateCommand(ctx context.Context) error {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return errors.New("invalid configuration: DATABASE_URL is not set")
	}
	return database.MigrateURL(ctx, databaseURL)
}

func runServeCommand(ctx context.Context, app *application.Application, arguments []string) error {
	flags := flag.NewFlagSet("serve", flag.ExitOnError)
	hasWorker := flags.Bool("worker", true, "also run background jobs")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	listener, err := net.Listen("tcp", app.Config.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	return app.Run(ctx, application.RunOptions{Listener: listener, HasWorker: *hasWorker})
}

func runWorkerCommand(ctx context.Context, app *application.Application, _ []string) error {
	return app.Run(ctx, application.RunOptions{HasWorker: true})
}
