package application

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"readback/internal/database"
	"readback/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 10 * time.Second
	maxHeaderBytes    = 32 << 10
)

// RunOptions replaces the defaults of Run.
type RunOptions struct {
	// WrapHandler adds middleware around the API.
	WrapHandler func(handler http.Handler) http.Handler
	// OnListening is called with the bound address once connections are accepted.
	OnListening func(address net.Addr)
}

// Run serves the API and runs the workers until ctx ends. It then stops accepting connections and
// lets the requests in progress finish. Call it once.
func (a *Application) Run(ctx context.Context, options RunOptions) error {
	if err := a.Config.ValidateForServing(); err != nil {
		return err
	}
	if err := database.CheckMigrated(ctx, a.Pool); err != nil {
		return err
	}
	redisOptions, err := redis.ParseURL(a.Config.RedisURL)
	if err != nil {
		return errors.New("REDIS_URL must have the form redis://host:port/database")
	}
	redisOptions.ContextTimeoutEnabled = true
	redis.SetLogger(redisLogger{a.Logger})
	redisClient := redis.NewClient(redisOptions)
	defer redisClient.Close()

	metrics := a.newMetricsRegistry()
	handler, err := httpapi.NewHandler(a.Services, a.Config, metrics)
	if err != nil {
		return err
	}
	if options.WrapHandler != nil {
		handler = options.WrapHandler(handler)
	}
	listener, err := a.listen()
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Jobs.Run(ctx, redisClient) })
	group.Go(func() error {
		a.Realtime.Run(ctx, redisClient)
		return nil
	})
	group.Go(func() error { return a.serveHTTP(ctx, listener, handler) })
	if a.Config.MetricsAddress != "" {
		group.Go(func() error { return a.serveMetrics(ctx, promhttp.HandlerFor(metrics, promhttp.HandlerOpts{})) })
	}
	a.Logger.Info("listening", "address", listener.Addr().String(), "tls", a.Config.TLSCertFile != "")
	if options.OnListening != nil {
		options.OnListening(listener.Addr())
	}
	return group.Wait()
}

func (a *Application) listen() (net.Listener, error) {
	if a.Config.TLSCertFile == "" {
		return net.Listen("tcp", a.Config.ListenAddress)
	}
	certificate, err := tls.LoadX509KeyPair(a.Config.TLSCertFile, a.Config.TLSKeyFile)
	if err != nil {
		return nil, fmt.Errorf("load TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
	}
	return tls.Listen("tcp", a.Config.ListenAddress, &tls.Config{
		Certificates: []tls.Certificate{certificate}, MinVersion: tls.VersionTLS12, NextProtos: []string{"h2", "http/1.1"},
	})
}

func (a *Application) serveMetrics(ctx context.Context, handler http.Handler) error {
	listener, err := net.Listen("tcp", a.Config.MetricsAddress)
	if err != nil {
		return fmt.Errorf("METRICS_ADDRESS: %w", err)
	}
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", handler)
	return a.serveHTTP(ctx, listener, mux)
}

func (a *Application) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}
	failure := make(chan error, 1)
	go func() { failure <- server.Serve(listener) }()
	select {
	case err := <-failure:
		return err
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		a.Logger.Warn("closing connections whose requests outlasted the shutdown timeout", "error", err)
		return server.Close()
	}
	return nil
}
