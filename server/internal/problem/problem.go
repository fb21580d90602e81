// Package problem defines the one error type whose text a client may see. Any other error is an
// internal failure, which is logged and not shown.
package problem

import (
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"readback/api"
)

// Error is a refusal with a stable code. Package httpapi maps the code to an HTTP status.
type Error struct {
	Code   api.ProblemCode
	Detail string
	// Field names the invalid request field, if there is one.
	Field string
	// RetryAfter becomes the Retry-After header when it is positive.
	RetryAfter     time.Duration
	TrackingConfig *api.TrackingConfig
}

func (e *Error) Error() string {
	return e.Detail
}

// New returns a refusal with the given code.
func New(code api.ProblemCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// Invalid returns an invalid_request refusal whose detail is field followed by the formatted text.
func Invalid(field, format string, arguments ...any) *Error {
	return &Error{Code: api.ProblemCodeInvalidRequest, Field: field, Detail: field + " " + fmt.Sprintf(format, arguments...)}
}

// NotFound returns the refusal for an entity that does not exist or that the caller may not see.
func NotFound(entity string, id any) *Error {
	return New(api.ProblemCodeNotFound, "%s %v was not found", entity, id)
}

// RateLimited returns a rate_limited refusal.
func RateLimited(retryAfter time.Duration, format string, arguments ...any) *Error {
	return &Error{Code: api.ProblemCodeRateLimited, RetryAfter: retryAfter, Detail: fmt.Sprintf(format, arguments...)}
}

// HasCode reports whether err is a refusal with the given code.
func HasCode(err error, code api.ProblemCode) bool {
	refusal, isRefusal := errors.AsType[*Error](err)
	return isRefusal && refusal.Code == code
}

// ValidateText refuses a value that has more than maxLength code points or that PostgreSQL cannot store.
func ValidateText(field, value string, maxLength int) error {
	if !utf8.ValidString(value) {
		return Invalid(field, "must be valid UTF-8")
	}
	if strings.ContainsRune(value, 0) {
		return Invalid(field, "must not contain U+0000")
	}
	if length := utf8.RuneCountInString(value); length > maxLength {
		return Invalid(field, "must have at most %d characters; got %d", maxLength, length)
	}
	return nil
}
