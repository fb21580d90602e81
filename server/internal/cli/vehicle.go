package cli

import (
	"context"
	"fmt"

	"github.com/urfave/cli/v3"

	"readback/api"
	"readback/internal/application"
	"readback/internal/audit"
	"readback/internal/directory"
	"readback/internal/fleet"
)

func newVehicleCommand() *cli.Command {
	return &cli.Command{
		Name:  "vehicle",
		Usage: "list the vehicles that fleet systems report and assign their units",
		Commands: []*cli.Command{
			{Name: "list", Usage: "list vehicles with their latest position", Flags: []cli.Flag{newAgencyFlag()}, Action: withAgency(listVehicles)},
			{
				Name: "set-unit", Usage: "assign a vehicle to a unit", Action: withAgency(setVehicleUnit),
				Flags: []cli.Flag{
					newAgencyFlag(),
					&cli.StringFlag{Name: "vehicle", Usage: "the `ID` that the vehicle's tracker sends", Required: true},
					&cli.StringFlag{Name: "unit", Usage: "the unit's `NAME`; empty to remove it", Required: true},
					&cli.StringFlag{Name: "integration", Usage: "the integration's `NAME`, if several report this vehicle"},
				},
			},
		},
	}
}

func listVehicles(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
	vehicles, err := app.Fleet.ListVehicles(ctx, agency.ID)
	if err != nil {
		return err
	}
	var rows [][]string
	for _, vehicle := range vehicles {
		position := fmt.Sprintf("%.5f, %.5f", vehicle.Lat, vehicle.Lon)
		rows = append(rows, []string{vehicle.ExternalID, vehicle.Unit, vehicle.IntegrationName, position, formatTime(vehicle.RecordedAt)})
	}
	return printTable(command, vehicles, []string{"VEHICLE", "UNIT", "INTEGRATION", "POSITION", "RECORDED"}, rows)
}

func setVehicleUnit(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
	unit, err := parseFlag(command, "unit", directory.ParseUnit)
	if err != nil {
		return err
	}
	vehicle, err := app.Fleet.AssignUnit(ctx, audit.CommandLineActor(), agency.ID, fleet.UnitAssignment{
		ExternalID: command.String("vehicle"), IntegrationName: command.String("integration"), Unit: unit,
	})
	if err != nil {
		return err
	}
	if unit == "" {
		return printResult(command, vehicle, "Vehicle %s has no unit.", vehicle.ExternalID)
	}
	return printResult(command, vehicle, "Vehicle %s belongs to %s.", vehicle.ExternalID, unit)
}
