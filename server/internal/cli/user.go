package cli

import (
	"context"
	"errors"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/urfave/cli/v3"

	"readback/api"
	"readback/internal/application"
	"readback/internal/audit"
	"readback/internal/directory"
)

func newUserCommand() *cli.Command {
	return &cli.Command{
		Name:  "user",
		Usage: "manage an agency's users",
		Commands: []*cli.Command{
			newUserImportCommand(),
			{Name: "list", Usage: "list users", Flags: []cli.Flag{newAgencyFlag()}, Action: withAgency(listUsers)},
			newSingleUserCommand("show", "show a user", showUser),
			newSingleUserCommand("add", "add a user", addUser, newUserFieldFlags(true)...),
			newSingleUserCommand("update", "change a user; an omitted flag keeps its value", updateUser,
				append(newUserFieldFlags(false), &cli.StringFlag{Name: "new-email", Usage: "the new sign-in `ADDRESS`"})...),
			newSingleUserCommand("deactivate", "sign a user out and refuse sign-in; their records stay", newActivationAction(false)),
			newSingleUserCommand("reactivate", "let a deactivated user sign in again", newActivationAction(true)),
			newSingleUserCommand("revoke-tokens", "sign a user out and erase the app's data on their phones (a lost phone)", revokeTokens),
		},
	}
}

func newSingleUserCommand(name, usage string, action agencyAction, flags ...cli.Flag) *cli.Command {
	return &cli.Command{Name: name, Usage: usage, Flags: append([]cli.Flag{newAgencyFlag(), newEmailFlag()}, flags...), Action: withAgency(action)}
}

func newEmailFlag() cli.Flag {
	return &cli.StringFlag{Name: "email", Usage: "the user's e-mail `ADDRESS`", Required: true}
}

func newUserFieldFlags(isNameRequired bool) []cli.Flag {
	return []cli.Flag{
		&cli.StringFlag{Name: "name", Usage: "the `NAME` that others see", Required: isNameRequired},
		&cli.StringFlag{Name: "role", Usage: "`ROLE`: responder (a new user's default), commander or admin"},
		&cli.StringFlag{Name: "unit", Usage: "the `UNIT` as dispatch names it; empty for none"},
		&cli.StringFlag{Name: "teams", Usage: "all of the user's `TEAMS`, comma-separated; empty for none"},
	}
}

func parseUserFlags(command *cli.Command) (input directory.UserInput, err error) {
	if input.Email, err = parseFlag(command, "email", directory.ParseEmail); err != nil {
		return input, err
	}
	if input.DisplayName, err = parseOptionalFlag(command, "name", directory.ParseName); err != nil {
		return input, err
	}
	if input.Role, err = parseOptionalFlag(command, "role", directory.ParseRole); err != nil {
		return input, err
	}
	if input.Unit, err = parseOptionalFlag(command, "unit", directory.ParseUnit); err != nil {
		return input, err
	}
	if command.IsSet("teams") {
		input.TeamNames, err = parseFlag(command, "teams", directory.ParseTeamNames)
	}
	return input, err
}

func addUser(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
	input, err := parseUserFlags(command)
	if err != nil {
		return err
	}
	account, err := app.Directory.AddUser(ctx, audit.CommandLineActor(), agency.ID, input)
	if err != nil {
		return err
	}
	return printResult(command, account, "Added %s (%s).", account.DisplayName, account.Email)
}

func updateUser(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
	if !slices.ContainsFunc([]string{"name", "role", "unit", "teams", "new-email"}, command.IsSet) {
		return newUsageError(command, errors.New("expected at least one of --name, --role, --unit, --teams and --new-email"))
	}
	input, err := parseUserFlags(command)
	if err != nil {
		return err
	}
	email := input.Email
	if command.IsSet("new-email") {
		if input.Email, err = parseFlag(command, "new-email", directory.ParseEmail); err != nil {
			return err
		}
	}
	account, err := app.Directory.UpdateUser(ctx, audit.CommandLineActor(), agency.ID, email, input)
	if err != nil {
		return err
	}
	return printResult(command, account, "Updated %s (%s).", account.DisplayName, account.Email)
}

func newActivationAction(isActive bool) agencyAction {
	return func(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
		email, err := parseFlag(command, "email", directory.ParseEmail)
		if err != nil {
			return err
		}
		account, err := app.Directory.SetUserActive(ctx, audit.CommandLineActor(), agency.ID, email, isActive)
		if err != nil {
			return err
		}
		return printResult(command, account, "%s (%s) is %s.", account.DisplayName, account.Email, formatUserStatus(account))
	}
}

func findAccount(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) (directory.Account, error) {
	email, err := parseFlag(command, "email", directory.ParseEmail)
	if err != nil {
		return directory.Account{}, err
	}
	return directory.GetAccount(ctx, app.Queries, agency.ID, email)
}

func revokeTokens(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
	account, err := findAccount(ctx, command, app, agency)
	if err != nil {
		return err
	}
	if err := app.Directory.RevokeTokens(ctx, audit.CommandLineActor(), account); err != nil {
		return err
	}
	return printResult(command, account, "Revoked the tokens of %s. Each phone erases its data when it next connects.", account.Email)
}

func showUser(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
	account, err := findAccount(ctx, command, app, agency)
	if err != nil {
		return err
	}
	teams, err := directory.ListTeams(ctx, app.Queries, agency.ID, account.TeamIds)
	if err != nil {
		return err
	}
	return printRows(command, account, [][]string{
		{"Name", account.DisplayName},
		{"Email", account.Email},
		{"ID", account.ID.String()},
		{"Role", string(account.Role)},
		{"Unit", account.Unit},
		{"Teams", formatTeamNames(account.TeamIds, teams)},
		{"Status", formatUserStatus(account)},
	})
}

func listUsers(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
	accounts, err := directory.ListAccounts(ctx, app.Queries, agency.ID)
	if err != nil {
		return err
	}
	teams, err := directory.ListTeams(ctx, app.Queries, agency.ID, nil)
	if err != nil {
		return err
	}
	var rows [][]string
	for _, account := range accounts {
		rows = append(rows, []string{
			account.DisplayName, account.Email, string(account.Role), account.Unit, formatTeamNames(account.TeamIds, teams), formatUserStatus(account),
		})
	}
	return printTable(command, accounts, []string{"NAME", "EMAIL", "ROLE", "UNIT", "TEAMS", "STATUS"}, rows)
}

func formatTeamNames(teamIDs []uuid.UUID, teams []api.Team) string {
	var names []string
	for _, team := range teams {
		if slices.Contains(teamIDs, team.ID) {
			names = append(names, team.Name)
		}
	}
	return strings.Join(names, ", ")
}

func formatUserStatus(account directory.Account) string {
	if account.IsActive {
		return "active"
	}
	return "deactivated"
}
