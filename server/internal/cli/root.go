// Package cli implements the readback command, one file per command group.
package cli

import (
	"context"
	"errors"
	"fmt"
	"io"
	"strings"

	"github.com/urfave/cli/v3"
)

// Exit codes of Run.
const (
	ExitSuccess = 0
	ExitFailure = 1
	ExitUsage   = 2
)

// Run executes the command that arguments names and returns the exit code. arguments[0] is the program name.
func Run(ctx context.Context, arguments []string, stdout, stderr io.Writer) int {
	return runCommand(ctx, newRootCommand(), arguments, stdout, stderr)
}

func newRootCommand() *cli.Command {
	return &cli.Command{
		Name:        "readback",
		Usage:       "run the Readback server and administer its agencies",
		Description: "Every command reads DATABASE_URL. Exit codes: 0 success, 1 failure, 2 invalid command line.",
		Flags:       []cli.Flag{&cli.BoolFlag{Name: jsonFlagName, Usage: "print the result as JSON"}},
		Commands: []*cli.Command{
			newMigrateCommand(),
			newServeCommand(),
			newAgencyCommand(),
			newLicenseCommand(),
			newUserCommand(),
			newTeamCommand(),
			newIntegrationCommand(),
			newWebhookCommand(),
			newVehicleCommand(),
			newAuditCommand(),
			newExportCommand(),
			newKeysCommand(),
			newEpochCommand(),
		},
	}
}

func runCommand(ctx context.Context, root *cli.Command, arguments []string, stdout, stderr io.Writer) int {
	root.Writer, root.ErrWriter = stdout, stderr
	// The default handler calls os.Exit.
	root.ExitErrHandler = func(context.Context, *cli.Command, error) {}
	configureUsageErrors(root)

	err := root.Run(ctx, arguments)
	if err == nil {
		return ExitSuccess
	}
	for line := range strings.SplitSeq("readback: "+err.Error(), "\n") {
		fmt.Fprintln(stderr, escapeText(line))
	}
	if errors.As(err, &usageError{}) {
		return ExitUsage
	}
	return ExitFailure
}
