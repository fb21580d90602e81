package cli

import (
	"context"

	"github.com/urfave/cli/v3"

	"readback/internal/application"
)

func newEpochCommand() *cli.Command {
	return &cli.Command{
		Name:  "epoch",
		Usage: "manage the event log's epoch",
		Commands: []*cli.Command{{
			Name:   "rotate",
			Usage:  "make every phone take a new snapshot; run it after restoring the database",
			Action: withApplication(rotateEpoch),
		}},
	}
}

func rotateEpoch(ctx context.Context, command *cli.Command, app *application.Application) error {
	epoch, err := app.Events.RotateEpoch(ctx)
	if err != nil {
		return err
	}
	return printResult(command, map[string]int64{"epoch": epoch}, "The epoch is now %d. Every phone will take a new snapshot.", epoch)
}
