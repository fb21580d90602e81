package httpapi_test

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/eventlog"
	"readback/internal/httpapi"
)

// memberOperations name something that only a member of the conversation may use.
var memberOperations = []string{
	"GET /conversations/:id/messages", "POST /messages", "POST /acks",
	"POST /media", "GET /media/:id", "GET /media/:id/file", "GET /media/:id/thumbnail",
}

func isConsoleOperation(key string) bool {
	return strings.Contains(key, " /console/")
}

func TestOnlyHealthAndSignInNeedNoCredentials(t *testing.T) {
	operations, err := httpapi.LoadOperations()
	require.NoError(t, err)

	var anonymousKeys []string
	for key, operation := range operations {
		if operation.Scheme == httpapi.SchemeNone {
			anonymousKeys = append(anonymousKeys, key)
		}
	}

	require.ElementsMatch(t, []string{"GET /healthz", "GET /readyz", "POST /auth/code", "POST /auth/verify"}, anonymousKeys)
}

func TestEveryOperationAuthorizesEveryKindOfCaller(t *testing.T) {
	server := apitest.NewServer(t)
	agency := createPopulatedAgency(t, server)
	revoked, nonMember := agency.CreateUser(apitest.UserOptions{Role: api.RoleAdmin}), agency.CreateResponder()
	agency.Append(func(tx *eventlog.Tx) error {
		_, err := server.Auth.RevokeUserSessions(t.Context(), tx, revoked.ID)
		return err
	})
	outsider := server.CreateAgency().CreateUser(apitest.UserOptions{Role: api.RoleAdmin, Unit: "E7"})

	for key, operation := range iterateOperations(t) {
		// Each call gets a session of its own, because one operation is sign-out.
		clients := map[string]*apitest.Client{
			"no token":      server.NewClient(""),
			"revoked token": revoked.Client,
			"responder":     agency.membersByRole[api.RoleResponder].SignInAgain(server).Client,
			"commander":     agency.membersByRole[api.RoleCommander].SignInAgain(server).Client,
			"admin":         agency.membersByRole[api.RoleAdmin].SignInAgain(server).Client,
			"non-member":    nonMember.SignInAgain(server).Client,
			"other agency":  outsider.SignInAgain(server).Client,
		}
		for scheme, integrationKey := range agency.keysByScheme {
			clients[scheme] = server.NewClient(integrationKey)
		}
		for caller, client := range clients {
			response := agency.call(client, key)

			assert.Equal(t, getExpectedOutcome(caller, key, operation), describeOutcome(t, response), "%s as %s: %.300s", key, caller, response.Body)
			if caller == "non-member" || caller == "other agency" {
				assert.NotContains(t, string(response.Body), privateText, "%s as %s", key, caller)
			}
			if caller == "other agency" && describeOutcome(t, response) == "ok" {
				assert.NotContains(t, string(response.Body), agency.author.ID.String(), key)
				assert.NotContains(t, string(response.Body), agency.incidentID.String(), key)
			}
		}
	}
}

func getExpectedOutcome(caller, key string, operation httpapi.Operation) string {
	isIntegration := caller == httpapi.SchemeDispatchKey || caller == httpapi.SchemeFleetKey
	isIntegrationOperation := strings.Contains(key, " /integrations/")
	switch {
	case caller == "no token" || isIntegration != isIntegrationOperation:
		return "unauthorized"
	case caller == "revoked token":
		return "token_revoked"
	case isIntegration && caller != operation.Scheme:
		return "forbidden"
	case isConsoleOperation(key) && (caller == "responder" || caller == "non-member"):
		return "forbidden"
	case caller == "non-member" && key == "PUT /incidents/:id/unit-status":
		return "unit_not_assigned"
	case (caller == "non-member" || caller == "other agency") && slices.Contains(memberOperations, key):
		return "not_found"
	case caller == "other agency" && (strings.Contains(key, ":id") || key == "POST /conversations/direct"):
		return "not_found"
	default:
		return "ok"
	}
}

func TestEveryOperationNeedsValidLicenseUnlessExempt(t *testing.T) {
	server := apitest.NewServer(t)
	agency := createPopulatedAgency(t, server)
	nextYear := apitest.StartTime.AddDate(1, 0, 0)

	for state, invalidate := range map[string]func(){
		"suspended":         func() { agency.SetLicense(api.LicenseStatusSuspended, nextYear) },
		"marked expired":    func() { agency.SetLicense(api.LicenseStatusExpired, nextYear) },
		"exactly expiresAt": func() { agency.SetLicense(api.LicenseStatusActive, apitest.StartTime) },
		"missing":           func() { server.Exec("DELETE FROM licenses") },
	} {
		invalidate()
		for key, operation := range iterateOperations(t) {
			client := agency.membersByRole[api.RoleAdmin].SignInAgain(server).Client
			if integrationKey, isIntegration := agency.keysByScheme[operation.Scheme]; isIntegration {
				client = server.NewClient(integrationKey)
			}
			expectedOutcome := "license_inactive"
			if key == "GET /license" && state == "missing" {
				expectedOutcome = "license_missing"
			} else if slices.Contains([]string{"GET /license", "POST /auth/refresh", "POST /auth/sign-out"}, key) {
				expectedOutcome = "ok"
			}

			assert.Equal(t, expectedOutcome, describeOutcome(t, agency.call(client, key)), "%s with license %s", key, state)
		}
	}
}

func TestLicenseIsValidUntilItsLastMicrosecond(t *testing.T) {
	crew := apitest.NewCrew(t)

	crew.Agency.SetLicense(api.LicenseStatusActive, apitest.StartTime.Add(time.Microsecond))

	require.Equal(t, "ok", describeOutcome(t, crew.Sender.Get("/conversations")))
}
