package cli

import (
	"context"
	"errors"
	"path/filepath"
	"strconv"

	"github.com/urfave/cli/v3"

	"readback/api"
	"readback/internal/application"
	"readback/internal/audit"
	"readback/internal/export"
)

func newExportCommand() *cli.Command {
	return &cli.Command{
		Name:        "export",
		Usage:       "write an agency's messages, movements, incidents, alerts and audit log for a time range",
		Description: "The files are not encrypted. The export is recorded in the audit log.",
		Flags: []cli.Flag{
			newAgencyFlag(),
			&cli.StringFlag{Name: "from", Usage: "the range's start `TIME`, inclusive, such as 2027-03-01T00:00:00Z", Required: true},
			&cli.StringFlag{Name: "to", Usage: "the range's end `TIME`, exclusive", Required: true},
			&cli.StringFlag{Name: "output", Usage: "the `DIRECTORY` to create", Required: true},
			&cli.StringFlag{Name: "format", Value: string(export.FormatJSONLines), Usage: "`FORMAT`: jsonl, or csv for spreadsheets"},
		},
		Action: withAgency(exportRecords),
	}
}

func exportRecords(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) (err error) {
	request := export.Request{AgencyID: agency.ID, OutputDirectory: command.String("output")}
	if request.From, err = parseFlag(command, "from", parseTime); err != nil {
		return err
	}
	if request.To, err = parseFlag(command, "to", parseTime); err != nil {
		return err
	}
	if !request.From.Before(request.To) {
		return newUsageError(command, errors.New("--to must be later than --from"))
	}
	if request.Format, err = parseFlag(command, "format", export.ParseFormat); err != nil {
		return err
	}
	files, err := export.Write(ctx, app.Dependencies, audit.CommandLineActor(), request)
	if err != nil {
		return err
	}
	var rows [][]string
	for _, file := range files {
		rows = append(rows, []string{filepath.Join(request.OutputDirectory, file.Name), strconv.Itoa(file.RecordCount)})
	}
	return printTable(command, files, []string{"FILE", "RECORDS"}, rows)
}
