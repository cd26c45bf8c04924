package jobs

import (
	"context"
	"time"

	"github.com/prometheus/client_golang/prometheus"
)

const backlogQueryTimeout = 2 * time.Second

var (
	jobCountDescriptor = prometheus.NewDesc("tercet_jobs", "Jobs in the outbox.", []string{"state"}, nil)
	jobDelayDescriptor = prometheus.NewDesc("tercet_job_delay_seconds", "How long the oldest due job has waited.", nil, nil)
)

// BacklogCollector is a prometheus.Collector that reads the outbox at each scrape.
type BacklogCollector struct {
	Queue *Queue
}

// Describe implements prometheus.Collector.
func (BacklogCollector) Describe(descriptors chan<- *prometheus.Desc) {
	descriptors <- jobCountDescriptor
	descriptors <- jobDelayDescriptor
}

// Collect implements prometheus.Collector.
func (c BacklogCollector) Collect(collected chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), backlogQueryTimeout)
	defer cancel()
	now := c.Queue.clock.Now()
	var backlog struct {
		DueCount, ScheduledCount, FailedCount int64
		OldestRunAt                           time.Time
	}
	err := c.Queue.db.WithContext(ctx).Raw(`
		SELECT count(*) FILTER (WHERE failed_at IS NULL AND run_at <= ?) AS due_count,
			count(*) FILTER (WHERE failed_at IS NULL AND run_at > ?) AS scheduled_count,
			count(failed_at) AS failed_count,
			least(min(run_at) FILTER (WHERE failed_at IS NULL), ?) AS oldest_run_at
		FROM outbox`, now, now, now).Scan(&backlog).Error
	if err != nil {
		collected <- prometheus.NewInvalidMetric(jobCountDescriptor, err)
		return
	}

	countsByState := map[string]int64{"due": backlog.DueCount, "scheduled": backlog.ScheduledCount, "failed": backlog.FailedCount}
	for state, count := range countsByState {
		collected <- prometheus.MustNewConstMetric(jobCountDescriptor, prometheus.GaugeValue, float64(count), state)
	}
	collected <- prometheus.MustNewConstMetric(jobDelayDescriptor, prometheus.GaugeValue, now.Sub(backlog.OldestRunAt).Seconds())
}
