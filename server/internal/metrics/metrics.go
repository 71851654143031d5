// Package metrics collects the server's Prometheus metrics.
package metrics

import (
	"database/sql"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Metrics holds the collectors of one server instance.
type Metrics struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
	jobDuration     *prometheus.HistogramVec
}

// New returns metrics that include the Go runtime's, the process's and those of pool.
func New(pool *sql.DB, countSockets func() int) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "safarsouq"),
	)
	factory := promauto.With(registry)
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "safarsouq_open_sockets", Help: "Number of open WebSockets."},
		func() float64 { return float64(countSockets()) },
	)
	return &Metrics{
		registry: registry,
		requestDuration: factory.NewHistogramVec(
			prometheus.HistogramOpts{Name: "safarsouq_http_request_duration_seconds", Help: "Duration of HTTP requests."},
			[]string{"operation", "status"},
		),
		jobDuration: factory.NewHistogramVec(
			prometheus.HistogramOpts{Name: "safarsouq_job_duration_seconds", Help: "Duration of background job runs."},
			[]string{"name", "failed"},
		),
	}
}

// ObserveRequest records one HTTP request to the OpenAPI operation operationID.
func (m *Metrics) ObserveRequest(operationID string, status int, duration time.Duration) {
	m.requestDuration.WithLabelValues(operationID, strconv.Itoa(status)).Observe(duration.Seconds())
}

// ObserveJob records one run of a background job.
func (m *Metrics) ObserveJob(name string, hasFailed bool, duration time.Duration) {
	m.jobDuration.WithLabelValues(name, strconv.FormatBool(hasFailed)).Observe(duration.Seconds())
}

// Handler returns the handler that serves the metrics to Prometheus.
func (m *Metrics) Handler() http.Handler {
	return promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{})
}
