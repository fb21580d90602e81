// Package payload holds the decoding rules that the dispatch and fleet formats share.
package payload

import (
	"bytes"
	"encoding/json"
	"errors"
	"reflect"
	"strings"
	"time"

	"readback/internal/clock"
	"readback/internal/problem"
)

// Limits in characters.
const (
	MaxIdentifierLength = 255
	MaxUnitNameLength   = 100
)

// The years that a timestamp may have. Anything else is a sender's placeholder or a wrong unit.
const (
	minYear = 1900
	maxYear = 9000
)

// timeLayouts also match fractional seconds, which time.Parse accepts after any seconds field.
var timeLayouts = []string{
	time.RFC3339,
	"2006-01-02T15:04:05Z0700",
	"2006-01-02T15:04:05Z07",
	"2006-01-02T15:04:05",
	"2006-01-02T15:04Z07:00",
	"2006-01-02T15:04",
}

// ParseTime reads an ISO 8601 date and time, separated by T or a space. A value without an offset
// is in zone.
func ParseTime(field, value string, zone *time.Location) (time.Time, error) {
	normalized := strings.Replace(strings.ToUpper(strings.TrimSpace(value)), " ", "T", 1)
	for _, layout := range timeLayouts {
		if parsed, err := time.ParseInLocation(layout, normalized, zone); err == nil {
			return normalizeTime(field, parsed)
		}
	}
	return time.Time{}, problem.Invalid(field, "must be an ISO 8601 time such as 2027-03-01T14:05:00Z; got %.40q", value)
}

// normalizeTime returns value in UTC at PostgreSQL's precision, so that it equals its stored form.
func normalizeTime(field string, value time.Time) (time.Time, error) {
	if year := value.Year(); year < minYear || year > maxYear {
		return time.Time{}, problem.Invalid(field, "must be between the years %d and %d; got %d", minYear, maxYear, year)
	}
	return clock.Normalize(value), nil
}

// CheckIdentifier refuses an empty or unstorable identifier.
func CheckIdentifier(field, value string) error {
	if value == "" {
		return NewRequiredError(field)
	}
	return problem.ValidateText(field, value, MaxIdentifierLength)
}

// NewRequiredError reports that field is absent or empty.
func NewRequiredError(field string) error {
	return problem.Invalid(field, "is required")
}

// Code is the text of a value that senders write as a JSON string or number. It is trimmed.
type Code string

// UnmarshalJSON implements json.Unmarshaler.
func (code *Code) UnmarshalJSON(data []byte) error {
	if data[0] == '-' || (data[0] >= '0' && data[0] <= '9') {
		*code = Code(data)
		return nil
	}
	var text string
	if err := json.Unmarshal(data, &text); err != nil {
		return err
	}
	*code = Code(strings.TrimSpace(text))
	return nil
}

// DecodeJSON decodes body into target. Its error names the field or the line that is wrong.
func DecodeJSON(body []byte, target any) error {
	err := json.Unmarshal(body, target)
	var typeError *json.UnmarshalTypeError
	var syntaxError *json.SyntaxError
	switch {
	case errors.As(err, &typeError):
		field := typeError.Field
		if field == "" {
			field = "body"
		}
		return problem.Invalid(field, "must be a JSON %s; got %.40s", getJSONTypeName(typeError.Type), typeError.Value)
	case errors.As(err, &syntaxError):
		lineNumber := 1 + bytes.Count(body[:min(int(syntaxError.Offset), len(body))], []byte("\n"))
		return problem.Invalid("body", "is not valid JSON at line %d: %v", lineNumber, syntaxError)
	default:
		return err
	}
}

func getJSONTypeName(goType reflect.Type) string {
	switch goType.Kind() {
	case reflect.Struct:
		return "object"
	case reflect.Slice:
		return "array"
	case reflect.Bool:
		return "boolean"
	case reflect.String:
		return "string"
	default:
		return "number"
	}
}
