package cli

import (
	"encoding/json"
	"fmt"
	"strconv"
	"strings"
	"text/tabwriter"
	"time"
	"unicode"

	"github.com/urfave/cli/v3"
)

const (
	jsonFlagName = "json"
	emptyCell    = "-"
)

// printTable writes value as JSON with --json, and otherwise rows below titles.
func printTable(command *cli.Command, value any, titles []string, rows [][]string) error {
	return printRows(command, value, append([][]string{titles}, rows...))
}

// printRows writes value as JSON with --json, and otherwise rows in aligned columns.
func printRows(command *cli.Command, value any, rows [][]string) error {
	if command.Bool(jsonFlagName) {
		return printJSON(command, value)
	}
	var text strings.Builder
	for _, row := range rows {
		cells := make([]string, len(row))
		for index, cell := range row {
			cells[index] = escapeText(cell)
			if cell == "" {
				cells[index] = emptyCell
			}
		}
		text.WriteString(strings.Join(cells, "\t") + "\n")
	}
	writer := tabwriter.NewWriter(command.Root().Writer, 0, 0, 2, ' ', 0)
	if _, err := writer.Write([]byte(text.String())); err != nil {
		return err
	}
	return writer.Flush()
}

// printResult writes value as JSON with --json, and otherwise one formatted line.
func printResult(command *cli.Command, value any, format string, arguments ...any) error {
	return printRows(command, value, [][]string{{fmt.Sprintf(format, arguments...)}})
}

func printJSON(command *cli.Command, value any) error {
	encoder := json.NewEncoder(command.Root().Writer)
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	return encoder.Encode(value)
}

// escapeText replaces the characters that a terminal would interpret with Go escape sequences.
func escapeText(text string) string {
	var escaped strings.Builder
	for _, character := range text {
		if unicode.In(character, unicode.Cc, unicode.Bidi_Control, unicode.Zl, unicode.Zp) {
			escaped.WriteString(strings.Trim(strconv.QuoteRuneToASCII(character), "'"))
		} else {
			escaped.WriteRune(character)
		}
	}
	return escaped.String()
}

func formatTime(instant time.Time) string {
	return instant.UTC().Format(time.RFC3339)
}
