// Package metrics holds a process's Prometheus metrics. docs/operations.md describes each one.
package metrics

import (
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

var (
	requestBucketsInSeconds = []float64{0.002, 0.01, 0.025, 0.1, 0.3, 1, 5}
	jobBucketsInSeconds     = []float64{0.1, 1, 10, 60}
)

// Metrics is a registry, and the metrics that are recorded as events happen.
type Metrics struct {
	*prometheus.Registry
	requestDurations *prometheus.HistogramVec
	jobDurations     *prometheus.HistogramVec
}

// New returns Metrics that include those of the Go runtime and the process.
func New() *Metrics {
	m := &Metrics{
		Registry: prometheus.NewRegistry(),
		requestDurations: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "tercet_http_request_duration_seconds",
			Help:    "Duration of finished HTTP requests.",
			Buckets: requestBucketsInSeconds,
		}, []string{"method", "route", "status"}),
		jobDurations: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "tercet_job_duration_seconds",
			Help:    "Duration of finished job attempts.",
			Buckets: jobBucketsInSeconds,
		}, []string{"kind", "outcome"}),
	}
	m.MustRegister(m.requestDurations, m.jobDurations,
		collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	return m
}

// ObserveRequest records a finished request. route is a pattern, or empty if no route matched.
func (m *Metrics) ObserveRequest(method, route string, status int, duration time.Duration) {
	if route == "" {
		// A client chooses the method, and must not be able to create series.
		method, route = "other", "unmatched"
	}
	m.requestDurations.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// ObserveJob records a job attempt that returned err.
func (m *Metrics) ObserveJob(kind string, err error, duration time.Duration) {
	outcome := "success"
	if err != nil {
		outcome = "error"
	}
	m.jobDurations.WithLabelValues(kind, outcome).Observe(duration.Seconds())
}

// NewHandler returns a handler for GET /metrics. A failing collector does not hide the others.
func (m *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.Registry, promhttp.HandlerOpts{ErrorHandling: promhttp.ContinueOnError}))
	return mux
}
