package cli

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/urfave/cli/v3"

	"readback/api"
	"readback/internal/application"
	"readback/internal/audit"
	"readback/internal/core"
	"readback/internal/directory"
	"readback/internal/integration"
)

func newIntegrationCommand() *cli.Command {
	kindFlag := &cli.StringFlag{Name: "kind", Usage: "`KIND` of system: dispatch or fleet", Required: true}
	return &cli.Command{
		Name:  "integration",
		Usage: "manage the dispatch and fleet systems that call the API",
		Commands: []*cli.Command{
			newNamedCommand("create", "create an integration and print its key once", createIntegration, append(newSettingsFlags(), kindFlag)...),
			{
				Name: "list", Usage: "list integrations with their last message and last error",
				Flags: []cli.Flag{newAgencyFlag()}, Action: withAgency(listIntegrations),
			},
			newNamedCommand("update", "change how an integration's messages are read", updateIntegration, newSettingsFlags()...),
			newNamedCommand("rotate-key", "replace an integration's key and print the new one once", rotateIntegrationKey),
			newNamedCommand("revoke", "make an integration's key stop working", revokeIntegration),
		},
	}
}

// namedAction acts on the integration or webhook that --name selects.
type namedAction func(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency, name string) error

func newNamedCommand(name, usage string, action namedAction, flags ...cli.Flag) *cli.Command {
	nameFlag := &cli.StringFlag{Name: "name", Usage: "its `NAME`, unique in the agency", Required: true}
	return &cli.Command{
		Name: name, Usage: usage, Flags: append([]cli.Flag{newAgencyFlag(), nameFlag}, flags...),
		Action: withAgency(func(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
			targetName, err := parseFlag(command, "name", directory.ParseName)
			if err != nil {
				return err
			}
			return action(ctx, command, app, agency, targetName)
		}),
	}
}

func newSettingsFlags() []cli.Flag {
	return []cli.Flag{
		&cli.StringFlag{Name: "time-zone", Usage: "IANA `ZONE` of times that have no offset; initially UTC"},
		&cli.StringFlag{Name: "priorities", Usage: "the sender's priority codes as a `TABLE`; initially 1=critical,2=high,3=medium,4=low"},
		&cli.StringFlag{Name: "speed-unit", Usage: "`UNIT` of an OsmAnd speed parameter: knots, kmh, mph or mps; initially knots"},
		&cli.DurationFlag{Name: "auto-close", Usage: "`DURATION` after its last update at which an incident closes; initially 12h", HideDefault: true},
	}
}

// applySettingsFlags changes the settings whose flags are given.
func applySettingsFlags(command *cli.Command, settings *integration.Settings) (err error) {
	if command.IsSet("time-zone") {
		settings.TimeZone = command.String("time-zone")
	}
	if command.IsSet("speed-unit") {
		settings.SpeedUnit = integration.SpeedUnit(command.String("speed-unit"))
	}
	if command.IsSet("auto-close") {
		settings.AutoCloseSeconds = int64(command.Duration("auto-close") / time.Second)
	}
	if command.IsSet("priorities") {
		settings.PriorityTable, err = parseFlag(command, "priorities", integration.ParsePriorityTable)
	}
	return err
}

func createIntegration(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency, name string) error {
	input := integration.Input{Name: name, Kind: core.IntegrationKind(command.String("kind")), Settings: integration.NewDefaultSettings()}
	if err := applySettingsFlags(command, &input.Settings); err != nil {
		return err
	}
	credential, err := app.Integrations.Create(ctx, audit.CommandLineActor(), agency.ID, input)
	if err != nil {
		return err
	}
	return printResult(command, credential, "Created integration %s. Its key is shown only once: %s", credential.Name, credential.Key)
}

func listIntegrations(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
	statuses, err := app.Integrations.List(ctx, agency.ID)
	if err != nil {
		return err
	}
	var rows [][]string
	for _, status := range statuses {
		keyState, lastError := "active", ""
		if status.RevokedAt != nil {
			keyState = "revoked"
		}
		if status.LastError != nil {
			lastError = formatOptionalTime(status.LastErrorAt) + " " + *status.LastError
		}
		rows = append(rows, []string{status.Name, string(status.Kind), keyState, status.TimeZone, formatOptionalTime(status.LastMessageAt), lastError})
	}
	return printTable(command, statuses, []string{"NAME", "KIND", "KEY", "TIME ZONE", "LAST MESSAGE", "LAST ERROR"}, rows)
}

func updateIntegration(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency, name string) error {
	if !slices.ContainsFunc(newSettingsFlags(), func(flag cli.Flag) bool { return command.IsSet(flag.Names()[0]) }) {
		return newUsageError(command, errors.New("expected at least one of --time-zone, --priorities, --speed-unit, --auto-close"))
	}
	updated, err := app.Integrations.UpdateSettings(ctx, audit.CommandLineActor(), agency.ID, name, func(settings *integration.Settings) error {
		return applySettingsFlags(command, settings)
	})
	if err != nil {
		return err
	}
	return printRows(command, updated, [][]string{
		{"Name", updated.Name},
		{"Time zone", updated.TimeZone},
		{"Priorities", updated.PriorityTable.String()},
		{"Speed unit", string(updated.SpeedUnit)},
		{"Auto-close", updated.GetAutoCloseDelay().String()},
	})
}

func rotateIntegrationKey(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency, name string) error {
	credential, err := app.Integrations.RotateKey(ctx, audit.CommandLineActor(), agency.ID, name)
	if err != nil {
		return err
	}
	return printResult(command, credential, "Replaced the key of %s. The new key is shown only once: %s", credential.Name, credential.Key)
}

func revokeIntegration(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency, name string) error {
	revoked, err := app.Integrations.Revoke(ctx, audit.CommandLineActor(), agency.ID, name)
	if err != nil {
		return err
	}
	return printResult(command, revoked, "Revoked the key of %s.", revoked.Name)
}

func formatOptionalTime(instant *time.Time) string {
	if instant == nil {
		return ""
	}
	return formatTime(*instant)
}
