package application

import (
	"context"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"faxroom/server/internal/fax"
)

const scrapeTimeout = 5 * time.Second

var (
	jobsMetric = prometheus.NewDesc("faxroom_jobs",
		"Unfinished and discarded jobs of all instances.", []string{"kind", "state"}, nil)
	staleWorkspacesMetric = prometheus.NewDesc("faxroom_stale_workspaces",
		"Workspaces with accepted credentials and no successful provider poll for 5 minutes.", nil, nil)
	connectionsMetric = prometheus.NewDesc("faxroom_database_connections_in_use",
		"Connections acquired from this instance's pool.", nil, nil)
	connectionWaitMetric = prometheus.NewDesc("faxroom_database_wait_seconds_total",
		"Time spent waiting for a connection from an empty pool.", nil, nil)
)

// NewMetricsHandler serves GET /metrics. It has no authentication, so it needs a private address.
func (a *Application) NewMetricsHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(a.Metrics, promhttp.HandlerOpts{ErrorHandling: promhttp.ContinueOnError}))
	return mux
}

func newMetricsRegistry(pool *pgxpool.Pool) *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}), databaseCollector{pool})
	return registry
}

func newHeldSyncsMetric(listener *fax.VersionListener) prometheus.Collector {
	return prometheus.NewGaugeFunc(prometheus.GaugeOpts{Name: "faxroom_held_syncs", Help: "Sync requests that are waiting for a change."},
		func() float64 { return float64(listener.CountWaiters()) })
}

// databaseCollector reads its values at each scrape.
type databaseCollector struct {
	pool *pgxpool.Pool
}

func (databaseCollector) Describe(descriptions chan<- *prometheus.Desc) {
	for _, description := range []*prometheus.Desc{jobsMetric, staleWorkspacesMetric, connectionsMetric, connectionWaitMetric} {
		descriptions <- description
	}
}

func (c databaseCollector) Collect(metrics chan<- prometheus.Metric) {
	statistics := c.pool.Stat()
	metrics <- prometheus.MustNewConstMetric(connectionsMetric, prometheus.GaugeValue, float64(statistics.AcquiredConns()))
	metrics <- prometheus.MustNewConstMetric(connectionWaitMetric, prometheus.CounterValue, statistics.EmptyAcquireWaitTime().Seconds())
	c.collectGauges(metrics, jobsMetric, `
		SELECT count(*), ARRAY[kind, state::text] FROM river_job WHERE state NOT IN ('completed', 'cancelled') GROUP BY kind, state`)
	c.collectGauges(metrics, staleWorkspacesMetric, `
		SELECT count(*), '{}'::text[] FROM workspaces
		WHERE NOT is_credential_refused AND coalesce(last_checked_at, created_at) < now() - interval '5 minutes'`)
}

// collectGauges emits a gauge for each row of sql, whose columns are the value and the label values.
func (c databaseCollector) collectGauges(metrics chan<- prometheus.Metric, description *prometheus.Desc, sql string) {
	ctx, cancel := context.WithTimeout(context.Background(), scrapeTimeout)
	defer cancel()
	var value float64
	var labelValues []string
	rows, _ := c.pool.Query(ctx, sql)
	_, err := pgx.ForEachRow(rows, []any{&value, &labelValues}, func() error {
		metrics <- prometheus.MustNewConstMetric(description, prometheus.GaugeValue, value, labelValues...)
		return nil
	})
	if err != nil {
		metrics <- prometheus.NewInvalidMetric(description, err)
	}
}
