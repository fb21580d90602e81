package cli

import (
	"context"

	"github.com/urfave/cli/v3"

	"readback/api"
	"readback/internal/application"
	"readback/internal/config"
	"readback/internal/database"
	"readback/internal/directory"
)

type (
	applicationAction func(ctx context.Context, command *cli.Command, app *application.Application) error
	agencyAction      func(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error
)

// withApplication runs action with the services, once the schema is known to be current.
func withApplication(action applicationAction) cli.ActionFunc {
	return func(ctx context.Context, command *cli.Command) error {
		settings, err := config.Load()
		if err != nil {
			return err
		}
		app, err := application.Open(ctx, settings, application.Options{})
		if err != nil {
			return err
		}
		defer app.Close()
		if err := database.CheckMigrated(ctx, app.Pool); err != nil {
			return err
		}
		return action(ctx, command, app)
	}
}

// withAgency runs action with the agency that the flag of newAgencyFlag names.
func withAgency(action agencyAction) cli.ActionFunc {
	return withApplication(func(ctx context.Context, command *cli.Command, app *application.Application) error {
		agency, err := directory.FindAgency(ctx, app.Queries, command.String("agency"))
		if err != nil {
			return err
		}
		return action(ctx, command, app, agency)
	})
}
