package cli

import (
	"fmt"
	"time"

	"github.com/urfave/cli/v3"
)

func newAgencyFlag() cli.Flag {
	return &cli.StringFlag{Name: "agency", Usage: "the agency's `CODE`", Required: true}
}

// parseFlag passes a flag's text to parse, and reports a refusal as a usage error.
func parseFlag[Value any](command *cli.Command, name string, parse func(string) (Value, error)) (Value, error) {
	value, err := parse(command.String(name))
	if err != nil {
		return value, newUsageError(command, fmt.Errorf("--%s: %w", name, err))
	}
	return value, nil
}

// parseOptionalFlag is parseFlag for a flag that may be absent, in which case it returns nil.
func parseOptionalFlag[Value any](command *cli.Command, name string, parse func(string) (Value, error)) (*Value, error) {
	if !command.IsSet(name) {
		return nil, nil
	}
	value, err := parseFlag(command, name, parse)
	return &value, err
}

// parseTime refuses a time without a zone, which would be ambiguous by up to a day.
func parseTime(text string) (time.Time, error) {
	instant, err := time.Parse(time.RFC3339, text)
	if err != nil || instant.Unix() < 0 || instant.UTC().Year() > 9999 {
		return time.Time{}, fmt.Errorf("must be an RFC 3339 time from 1970 on, such as 2027-09-30T00:00:00Z; got %q", text)
	}
	return instant.UTC(), nil
}
