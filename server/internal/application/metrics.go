package application

import (
	"errors"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"

	"tercet/server/internal/jobs"
)

// wireMetrics registers the metrics that are read at each scrape.
func (a *Application) wireMetrics() error {
	pool, err := a.DB.DB()
	if err != nil {
		return err
	}
	socketCount := prometheus.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "tercet_websockets", Help: "Authenticated WebSockets of this process."},
		func() float64 { return float64(a.API.Hub.CountSockets()) },
	)
	return errors.Join(
		a.Metrics.Register(socketCount),
		a.Metrics.Register(collectors.NewDBStatsCollector(pool, "tercet")),
		a.Metrics.Register(jobs.BacklogCollector{Queue: a.Jobs}),
	)
}
