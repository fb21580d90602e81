package cli

import (
	"context"

	"github.com/urfave/cli/v3"

	"readback/internal/application"
	"readback/internal/config"
	"readback/internal/database"
)

func newMigrateCommand() *cli.Command {
	return &cli.Command{Name: "migrate", Usage: "create or upgrade the database schema", Action: migrateSchema}
}

func migrateSchema(ctx context.Context, command *cli.Command) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	pool, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	appliedCount, err := database.Migrate(ctx, pool)
	if err != nil {
		return err
	}
	return printResult(command, map[string]int{"appliedCount": appliedCount}, "The schema is up to date. Migrations applied: %d.", appliedCount)
}

func newServeCommand() *cli.Command {
	return &cli.Command{
		Name:  "serve",
		Usage: "serve the API and run background jobs until SIGINT or SIGTERM",
		Action: withApplication(func(ctx context.Context, _ *cli.Command, app *application.Application) error {
			return app.Run(ctx, application.RunOptions{})
		}),
	}
}
