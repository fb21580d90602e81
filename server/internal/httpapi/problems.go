package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"io"
	"math"
	"net"
	"net/http"
	"os"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgconn"

	"readback/api"
	"readback/internal/problem"
)

var statusByCode = map[api.ProblemCode]int{
	api.ProblemCodeInvalidRequest:       http.StatusBadRequest,
	api.ProblemCodeInvalidCode:          http.StatusUnauthorized,
	api.ProblemCodeUnauthorized:         http.StatusUnauthorized,
	api.ProblemCodeTokenRevoked:         http.StatusUnauthorized,
	api.ProblemCodeForbidden:            http.StatusForbidden,
	api.ProblemCodeLicenseInactive:      http.StatusForbidden,
	api.ProblemCodeNotRecipient:         http.StatusForbidden,
	api.ProblemCodeUnitNotAssigned:      http.StatusForbidden,
	api.ProblemCodeLicenseMissing:       http.StatusNotFound,
	api.ProblemCodeNotFound:             http.StatusNotFound,
	api.ProblemCodeMethodNotAllowed:     http.StatusMethodNotAllowed,
	api.ProblemCodeIDConflict:           http.StatusConflict,
	api.ProblemCodeTrackingLocked:       http.StatusConflict,
	api.ProblemCodeTrackingChanged:      http.StatusConflict,
	api.ProblemCodeHrUnsupported:        http.StatusConflict,
	api.ProblemCodeCursorExpired:        http.StatusGone,
	api.ProblemCodePayloadTooLarge:      http.StatusRequestEntityTooLarge,
	api.ProblemCodeUnsupportedMediaType: http.StatusUnsupportedMediaType,
	api.ProblemCodeRateLimited:          http.StatusTooManyRequests,
	api.ProblemCodeInternal:             http.StatusInternalServerError,
	api.ProblemCodeUnavailable:          http.StatusServiceUnavailable,
	api.ProblemCodeStorageFull:          http.StatusInsufficientStorage,
}

// writeProblem ends the request with the RFC 9457 form of err. It is the only place that maps errors to HTTP.
func writeProblem(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
	if c.Writer.Written() {
		return
	}
	refusal := classifyError(err)
	status := statusByCode[refusal.Code]
	body := api.Problem{
		Type: "about:blank", Title: http.StatusText(status), Status: status,
		Code: refusal.Code, Detail: refusal.Detail, TrackingConfig: refusal.TrackingConfig,
	}
	if refusal.Field != "" {
		body.Field = &refusal.Field
	}
	if refusal.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(refusal.RetryAfter.Seconds()))))
	}
	if status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
		if strings.HasPrefix(c.FullPath(), "/integrations/") {
			// Some senders add their Basic credentials only after this challenge.
			c.Writer.Header().Add("WWW-Authenticate", `Basic realm="Readback"`)
		}
	}
	c.Header("Content-Type", "application/problem+json")
	c.JSON(status, body)
}

func classifyError(err error) *problem.Error {
	if refusal, isRefusal := errors.AsType[*problem.Error](err); isRefusal {
		return refusal
	}
	if tooLarge, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return problem.New(api.ProblemCodePayloadTooLarge, "the request body must have at most %d bytes", tooLarge.Limit)
	}
	if isTemporaryFailure(err) {
		return &problem.Error{Code: api.ProblemCodeUnavailable, Detail: "the request could not be completed; retry it", RetryAfter: time.Second}
	}
	return problem.New(api.ProblemCodeInternal, "the server failed to handle the request")
}

// isTemporaryFailure separates an outage from a defect: a phone gives up on an item that keeps getting 500.
func isTemporaryFailure(err error) bool {
	if _, isConnectErr := errors.AsType[*pgconn.ConnectError](err); isConnectErr {
		return true
	}
	if postgresErr, isPostgresErr := errors.AsType[*pgconn.PgError](err); isPostgresErr {
		// SQLSTATE classes: connection, rollback, resources, operator intervention; then a read-only standby
		// and the idle transaction timeout.
		return slices.Contains([]string{"08", "40", "53", "57"}, postgresErr.Code[:2]) || postgresErr.Code == "25006" || postgresErr.Code == "25P03"
	}
	_, isNetworkErr := errors.AsType[net.Error](err)
	return isNetworkErr || pgconn.SafeToRetry(err) || errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, context.Canceled)
}

// isBodyReadError reports whether the body was too large or stalled, rather than malformed.
func isBodyReadError(err error) bool {
	_, isTooLarge := errors.AsType[*http.MaxBytesError](err)
	return isTooLarge || errors.Is(err, os.ErrDeadlineExceeded)
}

// writeBindingProblem handles a request that the generated code cannot bind. The error's text can quote values.
func writeBindingProblem(c *gin.Context, err error) {
	if typeErr, isTypeErr := errors.AsType[*json.UnmarshalTypeError](err); isTypeErr {
		err = problem.Invalid(typeErr.Field, "must be of type %s", typeErr.Type)
	} else if !isBodyReadError(err) {
		err = problem.New(api.ProblemCodeInvalidRequest, "the request's parameters or body cannot be parsed")
	}
	writeProblem(c, err)
}
