package cli

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/urfave/cli/v3"

	"readback/api"
	"readback/internal/application"
	"readback/internal/audit"
	"readback/internal/directory"
)

func newAuditCommand() *cli.Command {
	return &cli.Command{
		Name:  "audit",
		Usage: "read the audit log",
		Commands: []*cli.Command{{
			Name:  "list",
			Usage: "list an agency's newest audit entries; 'readback export' writes all of a time range",
			Flags: []cli.Flag{
				newAgencyFlag(),
				&cli.Uint32Flag{Name: "limit", Value: 50, Usage: "the maximum `COUNT` of entries"},
			},
			Action: withAgency(listAuditEntries),
		}},
	}
}

func listAuditEntries(ctx context.Context, command *cli.Command, app *application.Application, agency api.Agency) error {
	entries, err := audit.ListEntries(ctx, app.Queries, agency.ID, int(command.Uint32("limit")))
	if err != nil {
		return err
	}
	accounts, err := directory.ListAccounts(ctx, app.Queries, agency.ID)
	if err != nil {
		return err
	}
	emailsByActor := make(map[audit.Actor]string, len(accounts))
	for _, account := range accounts {
		emailsByActor[audit.UserActor(account.ID)] = account.Email
	}
	var rows [][]string
	for _, entry := range entries {
		actor := cmp.Or(emailsByActor[entry.Actor], string(entry.Actor))
		targetEmail := emailsByActor[audit.UserActor(entry.TargetID)]
		rows = append(rows, []string{formatTime(entry.OccurredAt), actor, entry.Action, targetEmail, formatDetails(entry.Details)})
	}
	return printTable(command, entries, []string{"TIME", "BY", "ACTION", "USER", "DETAILS"}, rows)
}

// formatDetails returns key=value pairs by key, with text in quotes.
func formatDetails(details map[string]any) string {
	var pairs []string
	for _, key := range slices.Sorted(maps.Keys(details)) {
		switch value := details[key].(type) {
		case string, []string, []any:
			pairs = append(pairs, fmt.Sprintf("%s=%q", key, value))
		default:
			pairs = append(pairs, fmt.Sprintf("%s=%v", key, value))
		}
	}
	return strings.Join(pairs, " ")
}
