// Package platform groups the infrastructure that every feature's service is built on.
package platform

import (
	"log/slog"

	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/clock"
	"tercet/server/internal/config"
	"tercet/server/internal/jobs"
	"tercet/server/internal/lifecycle"
	"tercet/server/internal/mail"
	"tercet/server/internal/metrics"
	"tercet/server/internal/realtime"
)

// Platform is the shared infrastructure of one server process.
type Platform struct {
	Config  config.Config
	DB      *gorm.DB
	Clock   clock.Clock
	Logger  *slog.Logger
	Locker  *access.Locker
	Jobs    *jobs.Queue
	Live    *realtime.Broker
	Mailer  mail.Sender
	Metrics *metrics.Metrics
	Hooks   *lifecycle.Hooks
}
