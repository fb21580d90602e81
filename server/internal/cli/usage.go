package cli

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/urfave/cli/v3"
)

// usageError is a mistake in the command line. It exits with ExitUsage.
type usageError struct {
	commandName string
	err         error
}

func newUsageError(command *cli.Command, err error) error {
	return usageError{commandName: command.FullName(), err: err}
}

func (e usageError) Error() string {
	return fmt.Sprintf("%v\nSee '%s --help'.", e.err, e.commandName)
}

// configureUsageErrors makes command and its subcommands report a usageError for a bad or repeated
// flag, an unknown subcommand or a wrong argument count.
func configureUsageErrors(command *cli.Command) {
	command.OnUsageError = func(_ context.Context, failed *cli.Command, err error, _ bool) error {
		return newUsageError(failed, err)
	}
	for _, flag := range command.Flags {
		// By default the last value wins, so "--email A --email B" would silently skip A.
		if stringFlag, isString := flag.(*cli.StringFlag); isString {
			stringFlag.OnlyOnce = true
		}
	}
	for _, subcommand := range command.Commands {
		configureUsageErrors(subcommand)
	}
	action := command.Action
	command.Action = func(ctx context.Context, command *cli.Command) error {
		if action == nil {
			return reportMissingSubcommand(command)
		}
		if err := checkArgumentCount(command); err != nil {
			return newUsageError(command, err)
		}
		return action(ctx, command)
	}
}

func reportMissingSubcommand(command *cli.Command) error {
	if command.Args().Present() {
		return newUsageError(command, fmt.Errorf("unknown command %q", command.Args().First()))
	}
	var names []string
	for _, subcommand := range command.VisibleCommands() {
		names = append(names, subcommand.Name)
	}
	return newUsageError(command, errors.New("expected a command: "+strings.Join(names, ", ")))
}

// checkArgumentCount expects one argument per word of ArgsUsage. It catches an unquoted value such
// as --name Harbor County, whose second word would otherwise be dropped.
func checkArgumentCount(command *cli.Command) error {
	expectedNames, arguments := strings.Fields(command.ArgsUsage), command.Args().Slice()
	switch {
	case len(arguments) < len(expectedNames):
		return fmt.Errorf("missing argument %s", expectedNames[len(arguments)])
	case len(arguments) > len(expectedNames):
		return fmt.Errorf("unexpected argument %q; put a value that contains spaces in quotes", arguments[len(expectedNames)])
	default:
		return nil
	}
}
