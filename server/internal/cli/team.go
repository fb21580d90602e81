package cli

import (
	"context"
	"slices"
	"strconv"

	"github.com/urfave/cli/v3"

	"readback/api"
	"readback/internal/application"
	"readback/internal/audit"
	"readback/internal/directory"
)

func newTeamCommand() *cli.Command {
	return &cli.Command{
		Name:  "team",
		Usage: "manage an agency's teams and their channels",
		Commands: []*cli.Command{
			{Name: "list", Usage: "list teams", Flags: []cli.Flag{newAgencyFlag()}, Action: withAgency(listTeams)},
			newSingleTeamCommand("show", "list a team's members", showTeam),
			newSingleTeamCommand("create", "create a team and its channel", createTeam),
			newSingleTeamCommand("rename", "rename a team", renameTeam,
				&cli.StringFlag{Name: "new-name", Usage: "the team's new `NAME`", Required: true}),
			newSingleTeamCommand("add-member", "add a user to a team", newMembershipAction(true), newEmailFlag()),
			newSingleTeamCommand("remove-member", "remove a user from a team", newMembershipAction(false), newEmailFlag()),
		},
	}
}

func newSingleTeamCommand(name, usage string, action agencyAction, flags ...cli.Flag) *cli.Command {
	teamFlag := &cli.StringFlag{Name: "team", Aliases: []string{"name"}, Usage: "the team's `NAME`", Required: true}
	return &cli.Command{Name: name, Usage: usage, Flags: append([]cli.Flag{newAgencyFlag(), teamFlag}, flags...), Action: withAgency(action)}
}

func listTeams(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
	teams, err := directory.ListTeams(ctx, app.Queries, agency.ID, nil)
	if err != nil {
		return err
	}
	var rows [][]string
	for _, team := range teams {
		rows = append(rows, []string{team.Name, strconv.Itoa(len(team.MemberIds)), team.ID.String()})
	}
	return printTable(command, teams, []string{"NAME", "MEMBERS", "ID"}, rows)
}

func showTeam(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
	name, err := parseFlag(command, "team", directory.ParseTeamName)
	if err != nil {
		return err
	}
	team, err := directory.FindTeam(ctx, app.Queries, agency.ID, name)
	if err != nil {
		return err
	}
	accounts, err := directory.ListAccounts(ctx, app.Queries, agency.ID)
	if err != nil {
		return err
	}
	members := slices.DeleteFunc(accounts, func(account directory.Account) bool { return !slices.Contains(team.MemberIds, account.ID) })
	var rows [][]string
	for _, member := range members {
		rows = append(rows, []string{member.DisplayName, member.Email, string(member.Role), member.Unit})
	}
	value := struct {
		api.Team
		Members []directory.Account `json:"members"`
	}{team, members}
	return printTable(command, value, []string{"NAME", "EMAIL", "ROLE", "UNIT"}, rows)
}

func createTeam(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
	name, err := parseFlag(command, "team", directory.ParseTeamName)
	if err != nil {
		return err
	}
	team, err := app.Directory.CreateTeam(ctx, audit.CommandLineActor(), agency.ID, name)
	if err != nil {
		return err
	}
	return printResult(command, team, "Created team %s.", team.Name)
}

func renameTeam(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
	name, err := parseFlag(command, "team", directory.ParseTeamName)
	if err != nil {
		return err
	}
	newName, err := parseFlag(command, "new-name", directory.ParseTeamName)
	if err != nil {
		return err
	}
	team, err := app.Directory.RenameTeam(ctx, audit.CommandLineActor(), agency.ID, name, newName)
	if err != nil {
		return err
	}
	return printResult(command, team, "Renamed team %s to %s.", name, team.Name)
}

func newMembershipAction(isMember bool) agencyAction {
	return func(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) (err error) {
		membership := directory.Membership{IsMember: isMember}
		if membership.TeamName, err = parseFlag(command, "team", directory.ParseTeamName); err != nil {
			return err
		}
		if membership.Email, err = parseFlag(command, "email", directory.ParseEmail); err != nil {
			return err
		}
		team, err := app.Directory.SetMembership(ctx, audit.CommandLineActor(), agency.ID, membership)
		if err != nil {
			return err
		}
		if isMember {
			return printResult(command, team, "%s is in team %s.", membership.Email, team.Name)
		}
		return printResult(command, team, "%s is not in team %s.", membership.Email, team.Name)
	}
}
