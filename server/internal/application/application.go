// Package application assembles the server. The production, development and test entry points all
// build it, and differ only in configuration and Dependencies.
package application

import (
	"cmp"
	"errors"
	"fmt"
	"log/slog"

	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"

	"tercet/server/internal/access"
	"tercet/server/internal/clock"
	"tercet/server/internal/config"
	"tercet/server/internal/database"
	"tercet/server/internal/httpapi"
	"tercet/server/internal/jobs"
	"tercet/server/internal/lifecycle"
	"tercet/server/internal/mail"
	"tercet/server/internal/metrics"
	"tercet/server/internal/platform"
	"tercet/server/internal/push"
	"tercet/server/internal/realtime"
	"tercet/server/internal/search"
)

// Dependencies holds what an entry point hands in. Clock and Logger are required.
type Dependencies struct {
	Clock  clock.Clock
	Logger *slog.Logger

	// Timeouts replaces httpapi.DefaultTimeouts unless it is zero.
	Timeouts httpapi.Timeouts
	// WrapPushSender returns the sender to use in place of the production one.
	WrapPushSender func(production push.Sender, logger *slog.Logger) push.Sender
	Integrations   IntegrationDependencies
	Connectors     ConnectorDependencies
}

// Application is an assembled server.
type Application struct {
	*platform.Platform
	// API holds every service.
	API *httpapi.Server
	// Router serves HTTP. A feature adds its routes outside the OpenAPI document here.
	Router *gin.Engine
	Redis  *redis.Client
	// Namespace prefixes this deployment's Redis queue and channel.
	Namespace string
}

func init() {
	// The client logs every failed dial; the worker and the broker report an outage once.
	logging.Disable()
}

// New connects to PostgreSQL and wires every feature. It starts no background work.
func New(configuration config.Config, dependencies Dependencies) (*Application, error) {
	mailer, err := mail.NewSMTPSender(configuration.SMTPURL, configuration.MailFrom)
	if err != nil {
		return nil, err
	}
	redisOptions, err := redis.ParseURL(configuration.RedisURL)
	if err != nil {
		// The parser's message can quote the password.
		return nil, errors.New("REDIS_URL is not a valid redis:// or rediss:// URL")
	}
	redisOptions.ContextTimeoutEnabled = true
	db, err := database.Open(configuration.DatabaseURL, configuration.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}

	processMetrics := metrics.New()
	app := &Application{
		Redis: redis.NewClient(redisOptions),
		Platform: &platform.Platform{
			Config:  configuration,
			DB:      db,
			Clock:   dependencies.Clock,
			Logger:  dependencies.Logger,
			Jobs:    jobs.NewQueue(db, dependencies.Clock, dependencies.Logger, processMetrics),
			Mailer:  mailer,
			Metrics: processMetrics,
			Hooks:   &lifecycle.Hooks{},
		},
	}
	if err := app.wireServices(dependencies); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Close releases the connections to PostgreSQL and Redis.
func (a *Application) Close() error {
	return errors.Join(database.Close(a.DB), a.Redis.Close())
}

func (a *Application) wireServices(dependencies Dependencies) (err error) {
	if err := a.DB.Raw("SELECT 'tercet:' || current_database()").Scan(&a.Namespace).Error; err != nil {
		return fmt.Errorf("read the database name: %w", err)
	}
	hub := realtime.NewHub(a.DB, a.Logger)
	a.Live = realtime.NewBroker(a.Redis, a.Namespace, hub, a.Logger)
	a.Locker = access.NewLocker(a.DB, a.Clock, a.Live)
	a.API = &httpapi.Server{Platform: a.Platform, Hub: hub, Timeouts: cmp.Or(dependencies.Timeouts, httpapi.DefaultTimeouts)}
	if a.Router, err = httpapi.NewRouter(a.API); err != nil {
		return err
	}
	if err := a.wireMetrics(); err != nil {
		return err
	}

	// A feature may use the services of those before it.
	a.wireAccountsAndProjects()
	a.wireNotifications(dependencies)
	a.wireItems()
	a.wireQuickNotes()
	a.API.Search = search.NewService(a.Platform, a.API.QuickNotes)
	if err := a.wireIntegrations(dependencies.Integrations); err != nil {
		return err
	}
	if err := a.wireConnectors(dependencies.Connectors); err != nil {
		return err
	}
	a.wireImportAndExport()
	return nil
}
