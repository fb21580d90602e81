package cli

import (
	"context"
	"errors"
	"fmt"

	"github.com/urfave/cli/v3"

	"readback/api"
	"readback/internal/application"
	"readback/internal/audit"
	"readback/internal/license"
)

const missingLicenseStatus = "missing"

func newLicenseCommand() *cli.Command {
	return &cli.Command{
		Name:  "license",
		Usage: "set and inspect licenses",
		Commands: []*cli.Command{
			{
				Name:        "set",
				Usage:       "issue, renew, suspend or reinstate an agency's license",
				Description: "An omitted flag keeps its value. The first license needs --type and --expires-at, and is active by default.",
				Flags: []cli.Flag{
					newAgencyFlag(),
					&cli.StringFlag{Name: "type", Usage: "`TYPE`: annual or pilot"},
					&cli.StringFlag{Name: "status", Usage: "`STATUS`: active, expired or suspended"},
					&cli.StringFlag{Name: "expires-at", Usage: "the first `TIME` without access, such as 2027-09-30T00:00:00Z"},
				},
				Action: withAgency(setLicense),
			},
			{Name: "show", Usage: "show an agency's license", Flags: []cli.Flag{newAgencyFlag()}, Action: withAgency(showLicense)},
			{Name: "list", Usage: "list every agency's license", Action: withApplication(listLicenses)},
			{
				Name:   "history",
				Usage:  "list the changes of an agency's license, newest first",
				Flags:  []cli.Flag{newAgencyFlag()},
				Action: withAgency(listLicenseHistory),
			},
		},
	}
}

func parseLicenseFlags(command *cli.Command) (update license.Update, err error) {
	if command.IsSet("type") {
		if update.Type, err = parseFlag(command, "type", license.ParseType); err != nil {
			return update, err
		}
	}
	if command.IsSet("status") {
		if update.Status, err = parseFlag(command, "status", license.ParseStatus); err != nil {
			return update, err
		}
	}
	if command.IsSet("expires-at") {
		if update.ExpiresAt, err = parseFlag(command, "expires-at", parseTime); err != nil {
			return update, err
		}
	}
	if update == (license.Update{}) {
		return update, newUsageError(command, errors.New("expected at least one of --type, --status and --expires-at"))
	}
	return update, nil
}

func setLicense(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
	update, err := parseLicenseFlags(command)
	if err != nil {
		return err
	}
	current, err := app.Licenses.Set(ctx, audit.CommandLineActor(), agency.ID, update)
	if err != nil {
		return err
	}
	summary := fmt.Sprintf("%s: %s.", agency.Code, formatLicense(current))
	switch {
	case current.Status == api.LicenseStatusActive:
		return printResult(command, current, "%s", summary)
	case current.ExpiresAt.After(app.Clock.Now()):
		return printResult(command, current, "%s Its users are blocked until you set --status active.", summary)
	default:
		return printResult(command, current, "%s Its users are blocked until you set a later --expires-at.", summary)
	}
}

func showLicense(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
	current, err := license.Get(ctx, app.Queries, agency.ID, app.Clock.Now())
	if err != nil {
		return err
	}
	if current == nil {
		return fmt.Errorf("agency %s has no license; issue one with 'readback license set'", agency.Code)
	}
	return printRows(command, current, [][]string{
		{"Agency", agency.Code},
		{"Type", string(current.Type)},
		{"Status", string(current.Status)},
		{"Expires at", formatTime(current.ExpiresAt)},
	})
}

func listLicenses(ctx context.Context, command *cli.Command, app *application.Application) error {
	summaries, err := summarizeAgencies(ctx, app)
	if err != nil {
		return err
	}
	var rows [][]string
	for _, summary := range summaries {
		licenseType, expiresAt := "", ""
		if summary.License != nil {
			licenseType, expiresAt = string(summary.License.Type), formatTime(summary.License.ExpiresAt)
		}
		rows = append(rows, []string{summary.Code, licenseType, formatLicenseStatus(summary.License), expiresAt})
	}
	return printTable(command, summaries, []string{"AGENCY", "TYPE", "STATUS", "EXPIRES AT"}, rows)
}

func listLicenseHistory(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
	changes, err := app.Licenses.ListHistory(ctx, agency.ID)
	if err != nil {
		return err
	}
	var rows [][]string
	for _, change := range changes {
		rows = append(rows, []string{formatTime(change.ChangedAt), change.ChangedBy, change.Type, change.Status, formatTime(change.ExpiresAt)})
	}
	return printTable(command, changes, []string{"CHANGED AT", "BY", "TYPE", "STATUS", "EXPIRES AT"}, rows)
}

func formatLicenseStatus(current *api.License) string {
	if current == nil {
		return missingLicenseStatus
	}
	return string(current.Status)
}

func formatLicense(current *api.License) string {
	if current == nil {
		return missingLicenseStatus
	}
	return fmt.Sprintf("%s %s license, expiry %s", current.Status, current.Type, formatTime(current.ExpiresAt))
}
