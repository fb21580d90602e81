// Command readback runs the Readback server and administers its agencies.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"readback/internal/cli"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process without waiting for the graceful shutdown.
	context.AfterFunc(ctx, stop)
	os.Exit(cli.Run(ctx, os.Args, os.Stdout, os.Stderr))
}
