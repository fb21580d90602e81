package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/httpapi"
)

var loadOperations = sync.OnceValues(httpapi.LoadOperations)

// Client calls one instance with one bearer token or integration key.
type Client struct {
	Token  string
	server *Server
}

// NewClient returns a client that sends token, or no credentials when token is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s}
}

// Response is a completed response that matches the OpenAPI document.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends body as JSON.
func (c *Client) Post(path string, body any) Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends body as JSON.
func (c *Client) Put(path string, body any) Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// SendJSON sends body as JSON, or no body when it is nil.
func (c *Client) SendJSON(method, path string, body any) Response {
	c.server.t.Helper()
	if body == nil {
		return c.Send(method, path, nil, nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.Send(method, path, http.Header{"Content-Type": {"application/json"}}, bytes.NewReader(encoded))
}

// Send sends any request. The given headers replace the client's own.
func (c *Client) Send(method, path string, header http.Header, body io.Reader) Response {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, body)
	require.NoError(t, err)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	for name, values := range header {
		request.Header[http.CanonicalHeaderKey(name)] = values
	}
	received, err := c.server.HTTPClient.Do(request)
	require.NoError(t, err)
	defer received.Body.Close()
	response := Response{Status: received.StatusCode, Header: received.Header, t: t}
	response.Body, err = io.ReadAll(received.Body)
	require.NoError(t, err)
	response.requireDocumented(request)
	return response
}

func (r Response) requireDocumented(request *http.Request) {
	r.t.Helper()
	operations, err := loadOperations()
	require.NoError(r.t, err)
	for _, operation := range operations {
		if operation.Route.Method != request.Method || !matchesPath(operation.Route.Path, request.URL.Path) {
			continue
		}
		// These statuses come from conditional and range requests, which net/http answers itself.
		if r.Status == http.StatusNotModified || r.Status == http.StatusRequestedRangeNotSatisfiable {
			return
		}
		input := &openapi3filter.ResponseValidationInput{
			RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: operation.Route},
			Status:                 r.Status,
			Header:                 r.Header,
			Options:                &openapi3filter.Options{ExcludeResponseBody: !strings.Contains(r.Header.Get("Content-Type"), "json")},
		}
		require.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.Body)))
	}
}

func matchesPath(template, path string) bool {
	templateSegments, segments := strings.Split(template, "/"), strings.Split(path, "/")
	if len(templateSegments) != len(segments) {
		return false
	}
	for index, segment := range templateSegments {
		if segment != segments[index] && !strings.HasPrefix(segment, "{") {
			return false
		}
	}
	return true
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(expectedStatus int) Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.500s", r.Body)
	return r
}

// RequireProblem fails the test unless the response is the expected problem, and returns it.
func (r Response) RequireProblem(expectedStatus int, expectedCode api.ProblemCode) api.Problem {
	r.t.Helper()
	var body api.Problem
	require.NoError(r.t, json.Unmarshal(r.RequireStatus(expectedStatus).Body, &body))
	require.Equal(r.t, expectedCode, body.Code, body.Detail)
	return body
}

// Decode fails the test unless the status is 200, and returns the JSON body.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.RequireStatus(http.StatusOK).Body, &body))
	return body
}
