// Package metrics exposes Prometheus metrics on an address of their own.
package metrics

import (
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Metrics holds the collectors of one server.
type Metrics struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
}

// New registers the request, connection pool, Go runtime and process collectors.
func New(pool *pgxpool.Pool) *Metrics {
	metrics := &Metrics{
		registry: prometheus.NewRegistry(),
		requestDuration: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name: "madang_request_duration_seconds", Help: "Duration of API requests.", Buckets: prometheus.ExponentialBuckets(0.001, 4, 8),
		}, []string{"method", "route", "status"}),
	}
	metrics.registry.MustRegister(metrics.requestDuration, collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	metrics.RegisterGauge("madang_database_connections_in_use", "Acquired connections of the pool.", func() int { return int(pool.Stat().AcquiredConns()) })
	return metrics
}

// RegisterGauge adds a gauge that calls getValue on every scrape.
func (m *Metrics) RegisterGauge(name, help string, getValue func() int) {
	m.registry.MustRegister(prometheus.NewGaugeFunc(prometheus.GaugeOpts{Name: name, Help: help}, func() float64 { return float64(getValue()) }))
}

// ObserveRequest is a Gin middleware. It skips unknown routes, whose labels a client could choose.
func (m *Metrics) ObserveRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()
	if route := c.FullPath(); route != "" {
		m.requestDuration.WithLabelValues(c.Request.Method, route, strconv.Itoa(c.Writer.Status())).Observe(time.Since(startTime).Seconds())
	}
}

// NewHandler serves the metrics in the Prometheus text format.
func (m *Metrics) NewHandler() http.Handler {
	return promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{})
}
