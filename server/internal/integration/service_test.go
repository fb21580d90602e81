package integration_test

import (
	"encoding/base64"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/core"
	"readback/internal/integration"
	"readback/internal/integration/integrationtest"
)

const (
	incidentsPath = "/integrations/incidents"
	osmAndPath    = "/integrations/osmand?id=E4&lat=47.5&lon=-122.3"
)

var call = map[string]string{"externalId": "F1", "title": "Fire"}

type fixture struct {
	t      *testing.T
	server *apitest.Server
	agency *apitest.Agency
	sender integrationtest.Sender
}

func setUp(t *testing.T, kind core.IntegrationKind) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	agency := server.CreateAgency()
	return fixture{t: t, server: server, agency: agency, sender: integrationtest.CreateSender(t, server, agency, kind)}
}

func (f fixture) getStatus() integration.Status {
	statuses, err := f.server.Integrations.List(f.t.Context(), f.agency.ID)
	require.NoError(f.t, err)
	return statuses[0]
}

// waitForLastError waits because a refusal is recorded after its response is written.
func (f fixture) waitForLastError() string {
	apitest.WaitUntil(f.t, "an error is recorded", func() bool { return f.getStatus().LastError != nil })
	return *f.getStatus().LastError
}

func TestKeyWorksAsBasicPassword(t *testing.T) {
	f := setUp(t, core.IntegrationKindDispatch)
	credentials := base64.StdEncoding.EncodeToString([]byte("any:" + f.sender.Token))
	header := http.Header{"Authorization": {"Basic " + credentials}, "Content-Type": {"text/plain"}}

	f.server.NewClient("").Send(http.MethodPost, incidentsPath, header, strings.NewReader("CALL: Fire")).RequireStatus(http.StatusOK)
}

func TestFleetKeyWorksInQueryAndIsNotLogged(t *testing.T) {
	f := setUp(t, core.IntegrationKindFleet)

	f.server.NewClient("").Get(osmAndPath + "&key=" + f.sender.Token).RequireStatus(http.StatusOK)

	f.server.Stop()
	assert.Contains(t, f.server.Logs.String(), "/integrations/osmand")
	assert.NotContains(t, f.server.Logs.String(), f.sender.Token)
}

func TestDispatchKeyDoesNotWorkInQuery(t *testing.T) {
	f := setUp(t, core.IntegrationKindDispatch)

	f.server.NewClient("").Post(incidentsPath+"?key="+f.sender.Token, call).RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthorized)
}

func TestKeyOpensOnlyRoutesOfItsKind(t *testing.T) {
	f := setUp(t, core.IntegrationKindFleet)

	f.sender.Post(incidentsPath, call).RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
	f.sender.Get("/vehicles").RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthorized)
}

func TestUserTokenIsNotIntegrationKey(t *testing.T) {
	f := setUp(t, core.IntegrationKindDispatch)

	f.agency.CreateResponder().Post(incidentsPath, call).RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthorized)
}

func TestKeyIsStoredOnlyAsHash(t *testing.T) {
	f := setUp(t, core.IntegrationKindDispatch)

	assert.Equal(t, 1, f.server.CountRows("integrations WHERE key_hash = sha256($1)", []byte(f.sender.Token)))
	assert.Zero(t, f.server.CountRows("audit_entries WHERE position($1 IN details::text) > 0", f.sender.Token))
}

func TestRotationReplacesKey(t *testing.T) {
	f := setUp(t, core.IntegrationKindDispatch)

	credential, err := f.server.Integrations.RotateKey(t.Context(), integrationtest.Actor, f.agency.ID, f.sender.Name)

	require.NoError(t, err)
	f.sender.Post(incidentsPath, call).RequireStatus(http.StatusUnauthorized)
	f.server.NewClient(credential.Key).Post(incidentsPath, call).RequireStatus(http.StatusOK)
}

func TestRevokedKeyIsRefusedAndBecomesLastError(t *testing.T) {
	f := setUp(t, core.IntegrationKindDispatch)
	_, err := f.server.Integrations.Revoke(t.Context(), integrationtest.Actor, f.agency.ID, f.sender.Name)
	require.NoError(t, err)

	f.sender.Post(incidentsPath, call).RequireStatus(http.StatusUnauthorized)

	assert.Equal(t, "unauthorized: the integration key is revoked", f.waitForLastError())
}

func TestMessageSetsLastMessageTime(t *testing.T) {
	f := setUp(t, core.IntegrationKindDispatch)

	f.sender.Post(incidentsPath, call).RequireStatus(http.StatusOK)

	assert.Equal(t, &apitest.StartTime, f.getStatus().LastMessageAt)
}

func TestMalformedMessageBecomesLastError(t *testing.T) {
	f := setUp(t, core.IntegrationKindDispatch)

	f.sender.Post(incidentsPath, map[string]string{"externalId": "F1"}).RequireStatus(http.StatusBadRequest)

	assert.Equal(t, "invalid_request: title is required", f.waitForLastError())
}

func TestLicenseRefusalBecomesLastError(t *testing.T) {
	f := setUp(t, core.IntegrationKindDispatch)
	f.agency.SetLicense(api.LicenseStatusSuspended, apitest.StartTime.AddDate(1, 0, 0))

	f.sender.Post(incidentsPath, call).RequireProblem(http.StatusForbidden, api.ProblemCodeLicenseInactive)

	assert.Contains(t, f.waitForLastError(), "license_inactive")
}
