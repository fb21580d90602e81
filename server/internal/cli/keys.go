package cli

import (
	"context"
	"errors"
	"strconv"

	"github.com/urfave/cli/v3"

	"readback/internal/application"
	"readback/internal/keyrotation"
)

func newKeysCommand() *cli.Command {
	return &cli.Command{
		Name:  "keys",
		Usage: "manage the encryption keys",
		Commands: []*cli.Command{{
			Name:  "rotate",
			Usage: "re-encrypt stored data under the first key of ENCRYPTION_KEYS",
			Description: "Run it once every instance has the new key first. It can be interrupted and run again.\n" +
				"After it succeeds, only backups need the other keys.",
			Action: withApplication(rotateKeys),
		}},
	}
}

func rotateKeys(ctx context.Context, command *cli.Command, app *application.Application) error {
	if app.Config.EncryptionKeys == "" {
		return errors.New("ENCRYPTION_KEYS is not set")
	}
	results, err := keyrotation.Rotate(ctx, app.Pool, app.Keyring, application.EncryptedColumns)
	if err != nil {
		return err
	}
	var rows [][]string
	for _, result := range results {
		rows = append(rows, []string{result.Table, result.Column, strconv.Itoa(result.ReencryptedCount)})
	}
	return printTable(command, results, []string{"TABLE", "COLUMN", "RE-ENCRYPTED"}, rows)
}
