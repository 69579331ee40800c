// Package metrics records Prometheus metrics. No label holds a value that a client chose.
package metrics

import (
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Queue is the scan worker pool.
type Queue interface {
	CountRunning() int
	CountWaiting() int
}

// Metrics is one server's registry. It is safe for concurrent use.
type Metrics struct {
	registry        *prometheus.Registry
	requestCount    *prometheus.CounterVec
	requestDuration *prometheus.HistogramVec
	stageDuration   *prometheus.HistogramVec
	replyCount      *prometheus.CounterVec
}

// New registers the server's metrics with those of the Go runtime and the process.
func New(queue Queue) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "ovalo_scan_queue_depth", Help: "Scans that wait for a worker."},
		func() float64 { return float64(queue.CountWaiting()) },
	)
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "ovalo_scan_workers_busy", Help: "Scans that are running."},
		func() float64 { return float64(queue.CountRunning()) },
	)
	// The buckets double from 0.5 ms to 16 s.
	buckets := prometheus.ExponentialBuckets(0.0005, 2, 16)
	return &Metrics{
		registry: registry,
		requestCount: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "ovalo_requests_total", Help: "Requests by route and outcome code.",
		}, []string{"route", "code"}),
		requestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "ovalo_request_duration_seconds", Help: "Request latency by route.", Buckets: buckets,
		}, []string{"route"}),
		stageDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "ovalo_scan_stage_duration_seconds", Help: "Scan latency by stage.", Buckets: buckets,
		}, []string{"stage"}),
		replyCount: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "ovalo_coach_replies_total", Help: "Coach replies by kind.",
		}, []string{"kind"}),
	}
}

// ObserveRequest records a finished request.
func (m *Metrics) ObserveRequest(route, code string, duration time.Duration) {
	m.requestCount.WithLabelValues(route, code).Inc()
	m.requestDuration.WithLabelValues(route).Observe(duration.Seconds())
}

// ObserveScanStage records one stage of a scan.
func (m *Metrics) ObserveScanStage(stage string, duration time.Duration) {
	m.stageDuration.WithLabelValues(stage).Observe(duration.Seconds())
}

// CountCoachReply records a reply that was sent.
func (m *Metrics) CountCoachReply(kind string) {
	m.replyCount.WithLabelValues(kind).Inc()
}

// NewHandler returns the handler of the Prometheus exposition format.
func (m *Metrics) NewHandler() http.Handler {
	return promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{})
}
