// Command dev runs the real server for development and end-to-end tests. It hands in an SMTP sink,
// an adjustable clock and, unless REDIS_URL is set, an in-process Redis.
//
// It writes its addresses to standard output as one line of JSON, and stops when standard input closes.
package main

import (
	"context"
	"encoding/json"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http/httptest"
	"os"
	"os/signal"
	"syscall"

	"github.com/alicebob/miniredis/v2"

	"readback/internal/application"
	"readback/internal/config"
	"readback/internal/database"
	"readback/internal/smtpsink"
)

func main() {
	shouldDropDatabase := flag.Bool("drop-database", false, "drop the database on exit")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	go func() {
		_, _ = io.Copy(io.Discard, os.Stdin)
		stop()
	}()
	if err := run(ctx, *shouldDropDatabase); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, shouldDropDatabase bool) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	if err := createDatabase(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	if err := serve(ctx, settings); err != nil || !shouldDropDatabase {
		return err
	}
	return dropDatabase(context.WithoutCancel(ctx), settings.DatabaseURL)
}

func serve(ctx context.Context, settings config.Config) error {
	controller := &controller{}
	controlServer := httptest.NewServer(controller.newHandler())
	defer controlServer.Close()

	sink, err := smtpsink.Start(controller.receiveMail)
	if err != nil {
		return err
	}
	defer sink.Close()
	settings.SMTP = config.SMTP{Host: sink.Host, Port: sink.Port, From: "readback@harbor.example", TLSMode: "none"}

	if settings.RedisURL == "" {
		redis, err := miniredis.Run()
		if err != nil {
			return err
		}
		defer redis.Close()
		settings.RedisURL = "redis://" + redis.Addr()
	}
	// Naming a proxy permits plain HTTP on the LAN, which a development build on a phone uses.
	settings.TrustedProxies = []string{"127.0.0.1"}

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	app, err := application.Open(ctx, settings, application.Options{Clock: controller, Logger: logger})
	if err != nil {
		return err
	}
	defer app.Close()
	if _, err := database.Migrate(ctx, app.Pool); err != nil {
		return err
	}
	return app.Run(ctx, application.RunOptions{
		WrapHandler: allowBrowserOrigins,
		OnListening: func(address net.Addr) {
			url := fmt.Sprintf("http://127.0.0.1:%d", address.(*net.TCPAddr).Port)
			_ = json.NewEncoder(os.Stdout).Encode(map[string]string{"url": url, "controlUrl": controlServer.URL})
		},
	})
}
