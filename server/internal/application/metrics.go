package application

import (
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
)

func (a *Application) newMetricsRegistry() *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		a.Realtime.GetCollector(),
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "readback_database_connections_in_use", Help: "PostgreSQL connections in use."},
			func() float64 { return float64(a.Pool.Stat().AcquiredConns()) },
		),
		prometheus.NewCounterFunc(
			prometheus.CounterOpts{Name: "readback_database_wait_seconds_total", Help: "Time spent waiting for a PostgreSQL connection."},
			func() float64 { return a.Pool.Stat().EmptyAcquireWaitTime().Seconds() },
		),
	)
	return registry
}
