package cli_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/cli"
	"readback/internal/fleet"
	"readback/internal/integration"
	"readback/internal/integration/integrationtest"
	"readback/internal/webhook"
)

const vehiclePath = "/integrations/osmand?id=truck-41&lat=47.5&lon=-122.3"

// createSender creates an integration whose name is its kind.
func (o operator) createSender(kind string, flags ...string) integrationtest.Sender {
	credential := runForJSON[integration.Credential](o, "integration create", append(flags, "--name", kind, "--kind", kind)...)
	return integrationtest.Sender{Client: o.server.NewClient(credential.Key), Name: credential.Name}
}

func TestIntegrationSettingsDecideHowPageIsRead(t *testing.T) {
	o := newOperator(t)
	sender := o.createSender("dispatch", "--time-zone", "America/Chicago")
	o.requireSuccess("integration update", "--name", "DISPATCH", "--priorities", "echo=critical, delta=high")

	sender.PostBody("/integrations/incidents", "text/plain", "CALL: Fall\nPRI: Delta\nDATE: 3/1/2027\nTIME: 06:00").RequireStatus(http.StatusOK)

	incident := o.agency.CreateResponder().GetSnapshot().Incidents[0]
	assert.Equal(t, api.IncidentPriorityHigh, incident.Priority)
	assert.Equal(t, apitest.StartTime, incident.ReportedAt)
}

func TestIntegrationUpdateKeepsOtherSettings(t *testing.T) {
	o := newOperator(t)
	o.createSender("fleet", "--speed-unit", "mph")
	expected := integration.NewDefaultSettings()
	expected.SpeedUnit, expected.AutoCloseSeconds = integration.SpeedUnitMilesPerHour, 90*60

	o.requireSuccess("integration update", "--name", "fleet", "--auto-close", "90m")

	assert.Equal(t, expected, runForJSON[[]integration.Status](o, "integration list")[0].Settings)
}

func TestIntegrationListShowsLastErrorAndNoKey(t *testing.T) {
	o := newOperator(t)
	sender := o.createSender("fleet")
	o.requireSuccess("integration revoke", "--name", "fleet")
	sender.Get(vehiclePath).RequireStatus(http.StatusUnauthorized)

	output := o.requireSuccess("integration list")

	assert.Contains(t, output, "the integration key is revoked")
	assert.NotContains(t, output, sender.Token)
}

func TestRotateKeyRestoresRevokedIntegration(t *testing.T) {
	o := newOperator(t)
	o.createSender("fleet")
	o.requireSuccess("integration revoke", "--name", "fleet")

	credential := runForJSON[integration.Credential](o, "integration rotate-key", "--name", "fleet")

	o.server.NewClient(credential.Key).Get(vehiclePath).RequireStatus(http.StatusOK)
}

func TestVehicleSetUnitAssignsAndRemovesUnit(t *testing.T) {
	o := newOperator(t)
	o.createSender("fleet").Get(vehiclePath).RequireStatus(http.StatusOK)

	for _, unit := range []string{"Engine 4", ""} {
		o.requireSuccess("vehicle set-unit", "--vehicle", "truck-41", "--unit", unit)

		assert.Equal(t, unit, runForJSON[[]fleet.Vehicle](o, "vehicle list")[0].Unit)
	}
}

func TestWebhookListHidesCredentialsInURL(t *testing.T) {
	o := newOperator(t)
	o.requireSuccess("webhook add", "--name", "CAD", "--url", "http://cad:password@127.0.0.1/hook?token=private", "--allow-network", "127.0.0.1")

	endpoints := runForJSON[[]webhook.Endpoint](o, "webhook list")

	require.Len(t, endpoints, 1)
	assert.Equal(t, "http://127.0.0.1/hook", endpoints[0].URL)
}

func TestIntegrationChangesAreAudited(t *testing.T) {
	o := newOperator(t)
	o.createSender("fleet").Get(vehiclePath).RequireStatus(http.StatusOK)
	o.requireSuccess("vehicle set-unit", "--vehicle", "truck-41", "--unit", "Engine 4")
	o.requireSuccess("integration update", "--name", "fleet", "--speed-unit", "kmh")
	o.requireSuccess("integration rotate-key", "--name", "fleet")
	o.requireSuccess("integration revoke", "--name", "fleet")
	o.requireSuccess("webhook add", "--name", "CAD", "--url", "http://127.0.0.1/hook", "--allow-network", "127.0.0.1")
	o.requireSuccess("webhook enable", "--name", "CAD")
	o.requireSuccess("webhook remove", "--name", "CAD")

	output := o.requireSuccess("audit list")

	for _, action := range []string{
		"integration.created", "vehicle.unit_assigned", "integration.updated", "integration.key_rotated", "integration.revoked",
		"webhook.added", "webhook.enabled", "webhook.removed",
	} {
		assert.Contains(t, output, action)
	}
}

func TestIntegrationCommandsNameInvalidInput(t *testing.T) {
	o := newOperator(t)
	o.createSender("dispatch")
	expectedErrors := map[string]string{
		"integration create --name Dispatch --kind dispatch":             "already exists",
		"integration create --name Other --kind radio":                   "kind must be dispatch or fleet",
		"integration update --name dispatch":                             "expected at least one of",
		"integration update --name dispatch --time-zone Pacific":         "time-zone must be an IANA name",
		"integration update --name dispatch --priorities 1=urgent":       "must be CODE=PRIORITY pairs",
		"integration update --name dispatch --priorities a=low,A=high":   "twice",
		"integration update --name dispatch --speed-unit furlongs":       "speed-unit must be one of",
		"integration update --name dispatch --auto-close 5s":             "auto-close must be between",
		"integration revoke --name Other":                                "integration Other was not found",
		"vehicle set-unit --vehicle truck-9 --unit E9":                   "was not found",
		"webhook add --name CAD --url cad.example":                       "url must have the form",
		"webhook add --name CAD --url http://cad.example":                "url must use https",
		"webhook add --name CAD --url https://127.0.0.1":                 "is not public",
		"webhook add --name CAD --url https://cad.example --event other": "event must be one of",
		"webhook deliveries --name CAD":                                  "webhook CAD was not found",
	}
	for command, expectedError := range expectedErrors {
		result := o.run(command)

		assert.NotEqual(t, cli.ExitSuccess, result.exitCode, command)
		assert.Contains(t, result.stderr, expectedError, command)
	}
}

func TestRosterChangeUpdatesIncidentChannel(t *testing.T) {
	o := newOperator(t)
	responder := o.agency.CreateResponder()
	o.createSender("dispatch").PostBody("/integrations/incidents", "text/plain", "CALL: Fire\nUNIT: Engine 4").RequireStatus(http.StatusOK)

	o.requireSuccess("user import", writeRoster(t, "email,name,unit", responder.Email+",Dana Reyes,Engine 4"))

	assert.Len(t, responder.GetSnapshot().Conversations, 1)
}
