// Package integrationtest plays an agency's dispatch or fleet system in tests.
package integrationtest

import (
	"crypto/rand"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"readback/internal/apitest"
	"readback/internal/audit"
	"readback/internal/core"
	"readback/internal/integration"
)

// Actor is the audit actor of changes that tests make.
const Actor audit.Actor = "test"

// Sender is an integration with default settings. The embedded client sends its key.
type Sender struct {
	*apitest.Client
	Name string
}

// CreateSender creates an integration of the given kind.
func CreateSender(t testing.TB, server *apitest.Server, agency *apitest.Agency, kind core.IntegrationKind) Sender {
	t.Helper()
	input := integration.Input{Name: string(kind) + " " + rand.Text()[:6], Kind: kind, Settings: integration.NewDefaultSettings()}
	credential, err := server.Integrations.Create(t.Context(), Actor, agency.ID, input)
	require.NoError(t, err)
	return Sender{Client: server.NewClient(credential.Key), Name: credential.Name}
}

// PostBody sends body as it is.
func (s Sender) PostBody(path, contentType, body string) apitest.Response {
	return s.Send(http.MethodPost, path, http.Header{"Content-Type": {contentType}}, strings.NewReader(body))
}
