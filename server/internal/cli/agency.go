package cli

import (
	"context"
	"strconv"

	"github.com/urfave/cli/v3"

	"readback/api"
	"readback/internal/application"
	"readback/internal/audit"
	"readback/internal/directory"
	"readback/internal/license"
)

func newAgencyCommand() *cli.Command {
	return &cli.Command{
		Name:  "agency",
		Usage: "create and inspect agencies",
		Commands: []*cli.Command{
			{
				Name:  "create",
				Usage: "create an agency; it needs a license before anyone can use it",
				Flags: []cli.Flag{
					&cli.StringFlag{Name: "code", Usage: "the `CODE` that users enter at sign-in", Required: true},
					&cli.StringFlag{Name: "name", Usage: "the agency's `NAME`", Required: true},
				},
				Action: withApplication(createAgency),
			},
			{Name: "list", Usage: "list agencies", Action: withApplication(listAgencies)},
			{Name: "show", Usage: "show an agency", Flags: []cli.Flag{newAgencyFlag()}, Action: withAgency(showAgency)},
		},
	}
}

func createAgency(ctx context.Context, command *cli.Command, app *application.Application) error {
	code, err := parseFlag(command, "code", directory.ParseAgencyCode)
	if err != nil {
		return err
	}
	name, err := parseFlag(command, "name", directory.ParseName)
	if err != nil {
		return err
	}
	agency, err := app.Directory.CreateAgency(ctx, audit.CommandLineActor(), code, name)
	if err != nil {
		return err
	}
	return printResult(command, agency, "Created agency %s (%s).", agency.Code, agency.Name)
}

type agencySummary struct {
	api.Agency
	License         *api.License `json:"license"`
	ActiveUserCount int64        `json:"activeUserCount"`
	TeamCount       int64        `json:"teamCount"`
}

func summarizeAgency(ctx context.Context, app *application.Application, agency api.Agency) (agencySummary, error) {
	counts, err := app.Queries.CountAgencyUsersAndTeams(ctx, agency.ID)
	if err != nil {
		return agencySummary{}, err
	}
	current, err := license.Get(ctx, app.Queries, agency.ID, app.Clock.Now())
	return agencySummary{Agency: agency, License: current, ActiveUserCount: counts.ActiveUserCount, TeamCount: counts.TeamCount}, err
}

func summarizeAgencies(ctx context.Context, app *application.Application) ([]agencySummary, error) {
	agencies, err := directory.ListAgencies(ctx, app.Queries)
	if err != nil {
		return nil, err
	}
	summaries := make([]agencySummary, len(agencies))
	for index, agency := range agencies {
		if summaries[index], err = summarizeAgency(ctx, app, agency); err != nil {
			return nil, err
		}
	}
	return summaries, nil
}

func listAgencies(ctx context.Context, command *cli.Command, app *application.Application) error {
	summaries, err := summarizeAgencies(ctx, app)
	if err != nil {
		return err
	}
	var rows [][]string
	for _, summary := range summaries {
		rows = append(rows, []string{
			summary.Code, summary.Name, formatLicenseStatus(summary.License),
			strconv.FormatInt(summary.ActiveUserCount, 10), strconv.FormatInt(summary.TeamCount, 10),
		})
	}
	return printTable(command, summaries, []string{"CODE", "NAME", "LICENSE", "ACTIVE USERS", "TEAMS"}, rows)
}

func showAgency(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
	summary, err := summarizeAgency(ctx, app, agency)
	if err != nil {
		return err
	}
	return printRows(command, summary, [][]string{
		{"Code", summary.Code},
		{"Name", summary.Name},
		{"ID", summary.ID.String()},
		{"License", formatLicense(summary.License)},
		{"Active users", strconv.FormatInt(summary.ActiveUserCount, 10)},
		{"Teams", strconv.FormatInt(summary.TeamCount, 10)},
	})
}
