package application

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"tercet/server/internal/jobs"
	"tercet/server/internal/media"
)

const (
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 64 << 10
)

// RunOptions selects what a process does.
type RunOptions struct {
	// Listener accepts HTTP connections. It is nil in a worker-only process.
	Listener  net.Listener
	HasWorker bool
}

// Run serves HTTP and runs jobs until ctx is canceled, and then waits for the requests and jobs in progress.
func (a *Application) Run(ctx context.Context, options RunOptions) error {
	if err := media.PrepareDirectory(a.Config.MediaDirectory); err != nil {
		return fmt.Errorf("write to MEDIA_DIRECTORY: %w", err)
	}

	// Live updates outlast the requests and jobs that publish them.
	liveCtx, stopLive := context.WithCancel(context.WithoutCancel(ctx))
	var live sync.WaitGroup
	live.Go(func() { a.Live.Run(liveCtx) })
	live.Go(func() { a.API.Hub.Run(liveCtx) })
	defer live.Wait()
	defer stopLive()

	group, ctx := errgroup.WithContext(ctx)
	if a.Config.MetricsAddress != "" {
		listener, err := net.Listen("tcp", a.Config.MetricsAddress)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
		}
		group.Go(func() error { return a.serveHTTP(ctx, "metrics", listener, a.Metrics.NewHandler()) })
	}
	if options.Listener != nil {
		group.Go(func() error { return a.serveHTTP(ctx, "api", options.Listener, a.Router) })
	}
	if options.HasWorker {
		worker := jobs.NewWorker(a.Jobs, a.Redis, a.Namespace, a.Config.WorkerConcurrency)
		group.Go(func() error { return worker.Run(ctx) })
	}
	return group.Wait()
}

func (a *Application) serveHTTP(ctx context.Context, name string, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: a.API.Timeouts.Header,
		ReadTimeout:       a.API.Timeouts.Transfer,
		WriteTimeout:      a.API.Timeouts.Transfer,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}
	a.Logger.Info("listening", "listener", name, "address", listener.Addr().String())
	failure := make(chan error, 1)
	go func() { failure <- server.Serve(listener) }()
	select {
	case err := <-failure:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("finish requests: %w", err), server.Close())
	}
	return nil
}
