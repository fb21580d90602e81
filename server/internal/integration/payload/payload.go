// Package payload holds the decoding rules that the dispatch and fleet formats share.
package payload

import (
	"bytes"
	"encoding/json"
	"errors"
	"reflect"
	"strings"

	"readback/internal/problem"
)

// Limits in characters.
const (
	MaxIdentifierLength = 255
	MaxUnitNameLength   = 100
)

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
