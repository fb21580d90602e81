package cli

import (
	"context"
	"fmt"
	"os"
	"strings"

	"github.com/urfave/cli/v3"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/htmlindex"

	"readback/api"
	"readback/internal/application"
	"readback/internal/audit"
	"readback/internal/directory"
	"readback/internal/roster"
)

func newUserImportCommand() *cli.Command {
	return &cli.Command{
		Name:      "import",
		Usage:     "create and update users from a spreadsheet's CSV file, all or nothing",
		ArgsUsage: "FILE",
		Description: "The columns are email and name, and optionally role, unit and teams. A teams cell lists all of\n" +
			"the user's teams, separated by |, ; or a comma. Missing teams are created. Users that the file\n" +
			"does not list are left alone.",
		Flags: []cli.Flag{
			newAgencyFlag(),
			&cli.BoolFlag{Name: "dry-run", Usage: "list the changes without making them"},
			&cli.StringFlag{Name: "encoding", Value: "utf-8", Usage: "the `ENCODING` of a file without a byte order mark, such as windows-1252"},
		},
		Action: withAgency(importUsers),
	}
}

type importReport struct {
	directory.ImportResult
	IsDryRun       bool     `json:"isDryRun"`
	IgnoredColumns []string `json:"ignoredColumns"`
}

func importUsers(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
	parsed, err := readRoster(command)
	if err != nil {
		return err
	}
	report := importReport{IsDryRun: command.Bool("dry-run"), IgnoredColumns: parsed.IgnoredColumns}
	if report.IsDryRun {
		report.ImportResult, err = app.Directory.PreviewImport(ctx, agency.ID, parsed.Users)
	} else {
		report.ImportResult, err = app.Directory.ImportUsers(ctx, audit.CommandLineActor(), agency.ID, parsed.Users)
	}
	if err != nil {
		return err
	}
	return printRows(command, report, formatImportReport(report))
}

func readRoster(command *cli.Command) (roster.Roster, error) {
	textEncoding, err := parseFlag(command, "encoding", parseEncoding)
	if err != nil {
		return roster.Roster{}, err
	}
	path := command.Args().First()
	content, err := os.ReadFile(path)
	if err != nil {
		return roster.Roster{}, err
	}
	parsed, err := roster.Parse(content, textEncoding)
	if err != nil {
		return roster.Roster{}, fmt.Errorf("nothing was imported from %s:\n%w", path, err)
	}
	return parsed, nil
}

func parseEncoding(name string) (encoding.Encoding, error) {
	textEncoding, err := htmlindex.Get(name)
	if err != nil {
		return nil, fmt.Errorf("must be an encoding such as utf-8, windows-1252 or macintosh; got %q", name)
	}
	return textEncoding, nil
}

func formatImportReport(report importReport) [][]string {
	var rows [][]string
	if report.IsDryRun {
		for _, change := range report.Changes {
			rows = append(rows, []string{change.Action, formatDetails(change.Details)})
		}
		rows = append(rows, []string{"Dry run: nothing was changed."})
	}
	rows = append(rows, []string{fmt.Sprintf("Users: %d new, %d changed, %d unchanged. Teams: %d new.",
		report.CreatedUserCount, report.UpdatedUserCount, report.UnchangedUserCount, report.CreatedTeamCount)})
	if len(report.IgnoredColumns) > 0 {
		rows = append(rows, []string{"Ignored columns: " + strings.Join(report.IgnoredColumns, ", ")})
	}
	if len(report.DeactivatedEmails) > 0 {
		rows = append(rows, []string{"Still deactivated (see 'readback user reactivate'): " + strings.Join(report.DeactivatedEmails, ", ")})
	}
	return rows
}
