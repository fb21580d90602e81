package httpapi

import (
	"errors"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"readback/api"
	"readback/internal/problem"
)

const (
	integrationBodyBytes = 1 << 20
	// multipartBodyBytes is the largest video plus room for its other parts. Package media applies the limit of each part.
	multipartBodyBytes = 104 << 20
	// bodyStallTimeout is the longest pause while a body arrives. A slow upload that makes progress never times out.
	bodyStallTimeout = 30 * time.Second
)

// The formats are checked with the parsers that binding uses, so that a refusal names the field.
var validationOptions = &openapi3filter.Options{
	AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
	SkipSettingDefaults: true,
	KeepValidatedValue:  true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"uuid": openapi3.NewCallbackValidator(uuid.Validate),
		"date-time": openapi3.NewCallbackValidator(func(value string) error {
			if new(time.Time).UnmarshalText([]byte(value)) != nil {
				return errors.New("not an RFC 3339 time")
			}
			return nil
		}),
	})},
}

// validateRequest limits the body and checks the request against the document. An upload or an
// integration's payload is only limited; its handler parses it.
func (s *Server) validateRequest(c *gin.Context, operation Operation) error {
	if operation.acceptsContentType(gin.MIMEMultipartPOSTForm) {
		if c.ContentType() != gin.MIMEMultipartPOSTForm {
			return problem.New(api.ProblemCodeUnsupportedMediaType, "Content-Type must be %s", gin.MIMEMultipartPOSTForm)
		}
		return limitBody(c, multipartBodyBytes)
	}
	if operation.Scheme == SchemeDispatchKey || operation.Scheme == SchemeFleetKey {
		return limitBody(c, integrationBodyBytes)
	}
	if operation.acceptsContentType(gin.MIMEJSON) && c.ContentType() != gin.MIMEJSON {
		return problem.New(api.ProblemCodeUnsupportedMediaType, "Content-Type must be %s", gin.MIMEJSON)
	}
	if err := limitBody(c, int64(s.limits.JSONBodyBytes)); err != nil {
		return err
	}
	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: pathParameters, Route: operation.Route, Options: validationOptions,
	})
	if err != nil {
		return describeValidationError(err)
	}
	return nil
}

func limitBody(c *gin.Context, limitBytes int64) error {
	if c.Request.ContentLength > limitBytes {
		return &http.MaxBytesError{Limit: limitBytes}
	}
	if c.Request.ContentLength != 0 {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, limitBytes)
	}
	return nil
}

// limitBodyStalls sets the first deadline at once, because net/http reads the body of a refused request too.
func limitBodyStalls(c *gin.Context) {
	if c.Request.ContentLength == 0 {
		return
	}
	body := stallLimitedBody{ReadCloser: c.Request.Body, controller: http.NewResponseController(c.Writer)}
	// net/http inspects the body of the original request, so a copy carries the replacement.
	c.Request = c.Request.WithContext(c.Request.Context())
	c.Request.Body = body
	if err := body.extendDeadline(); err != nil {
		writeProblem(c, err)
	}
}

// stallLimitedBody fails a read that receives nothing for bodyStallTimeout.
type stallLimitedBody struct {
	io.ReadCloser
	controller *http.ResponseController
}

func (b stallLimitedBody) extendDeadline() error {
	return b.controller.SetReadDeadline(time.Now().Add(bodyStallTimeout))
}

func (b stallLimitedBody) Read(buffer []byte) (int, error) {
	if err := b.extendDeadline(); err != nil {
		return 0, err
	}
	return b.ReadCloser.Read(buffer)
}

// describeValidationError names the field and its rule. It leaves out the value, which can be message text.
func describeValidationError(err error) error {
	if isBodyReadError(err) {
		return err
	}
	field := "body"
	if requestErr, isRequestErr := errors.AsType[*openapi3filter.RequestError](err); isRequestErr && requestErr.Parameter != nil {
		field = requestErr.Parameter.Name
	}
	if schemaErr, isSchemaErr := errors.AsType[*openapi3.SchemaError](err); isSchemaErr {
		if path := schemaErr.JSONPointer(); len(path) > 0 {
			field = strings.Join(path, ".")
		}
		return problem.Invalid(field, "is invalid: %s", schemaErr.Reason)
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return problem.Invalid(field, "is required")
	}
	return problem.Invalid(field, "cannot be parsed")
}
