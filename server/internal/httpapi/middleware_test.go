package httpapi_test

import (
	"io"
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/httpapi"
)

// burstSize is the burst that a rate of one request per second allows.
const burstSize = 10

var jsonHeader = http.Header{"Content-Type": {"application/json"}}

func TestRefusalHasCommonHeaders(t *testing.T) {
	response := apitest.NewServer(t).NewClient("").Get("/no-such-route")

	response.RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
	require.Equal(t, strconv.FormatInt(apitest.StartTime.UnixMilli(), 10), response.Header.Get("X-Server-Time"))
	require.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestWrongMethodIsRefused(t *testing.T) {
	apitest.NewServer(t).NewClient("").Get("/messages").RequireProblem(http.StatusMethodNotAllowed, api.ProblemCodeMethodNotAllowed)
}

func TestBodyThatIsNotJSONIsRefused(t *testing.T) {
	sender := apitest.NewCrew(t).Sender

	sender.Send(http.MethodPost, "/messages", jsonHeader, strings.NewReader(`{"id":`)).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
	sender.Send(http.MethodPost, "/messages", nil, strings.NewReader("id=1")).RequireProblem(http.StatusUnsupportedMediaType, api.ProblemCodeUnsupportedMediaType)
}

func TestMissingFieldIsNamed(t *testing.T) {
	refusal := apitest.NewCrew(t).Sender.Post("/conversations/direct", struct{}{}).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)

	require.Equal(t, "userId", *refusal.Field)
}

func TestOversizedBodyIsRefusedWithOrWithoutContentLength(t *testing.T) {
	sender := apitest.NewCrew(t, "LIMIT_JSON_BODY_BYTES=1000").Sender
	body := `{"body":"` + strings.Repeat("x", 1000) + `"}`

	for _, reader := range []io.Reader{strings.NewReader(body), io.MultiReader(strings.NewReader(body))} {
		refusal := sender.Send(http.MethodPost, "/messages", jsonHeader, reader).RequireProblem(http.StatusRequestEntityTooLarge, api.ProblemCodePayloadTooLarge)

		require.Contains(t, refusal.Detail, "1000 bytes")
	}
}

func TestRateLimitAppliesToOneUserUntilRetryAfter(t *testing.T) {
	crew := apitest.NewCrew(t, "LIMIT_REQUESTS_PER_SECOND=1")
	for range burstSize {
		crew.Sender.Get("/license").RequireStatus(http.StatusOK)
	}

	refused := crew.Sender.Get("/license")

	refused.RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
	require.Equal(t, "1", refused.Header.Get("Retry-After"))
	crew.Receiver.Get("/license").RequireStatus(http.StatusOK)
	crew.Server.Clock.Advance(time.Second)
	crew.Sender.Get("/license").RequireStatus(http.StatusOK)
}

func sendInvalidToken(server *apitest.Server, forwardedFor string) apitest.Response {
	return server.NewClient("invalid").Send(http.MethodGet, "/license", http.Header{"X-Forwarded-For": {forwardedFor}}, nil)
}

func TestInvalidTokensLimitAddressButNotItsSignedInUsers(t *testing.T) {
	crew := apitest.NewCrew(t, "LIMIT_ANONYMOUS_REQUESTS_PER_SECOND=1")
	for range burstSize {
		sendInvalidToken(crew.Server, "192.0.2.1").RequireStatus(http.StatusUnauthorized)
	}

	// Without TRUSTED_PROXIES the header is ignored, so this is the same address.
	sendInvalidToken(crew.Server, "192.0.2.2").RequireStatus(http.StatusTooManyRequests)
	crew.Sender.Get("/license").RequireStatus(http.StatusOK)
	crew.Server.NewClient("").Get("/readyz").RequireStatus(http.StatusOK)
}

func TestAddressesBehindTrustedProxyAreLimitedSeparately(t *testing.T) {
	server := apitest.NewServer(t, "LIMIT_ANONYMOUS_REQUESTS_PER_SECOND=1", "TRUSTED_PROXIES=127.0.0.1")
	for range burstSize {
		sendInvalidToken(server, "192.0.2.1")
	}

	sendInvalidToken(server, "192.0.2.1").RequireStatus(http.StatusTooManyRequests)
	sendInvalidToken(server, "192.0.2.2").RequireStatus(http.StatusUnauthorized)
}

func TestStationOfOneHundredRequestsCodesFromOneAddress(t *testing.T) {
	client := apitest.NewServer(t).NewClient("")

	for index := range 100 {
		client.Post("/auth/code", api.CodeRequest{AgencyCode: "HARBOR", Email: strconv.Itoa(index) + "@example.org"}).RequireStatus(http.StatusAccepted)
	}
}

func TestPhoneFlushesOneDayOfBacklogWithinLimits(t *testing.T) {
	const batchCount, batchSize, messageCount = 12, 480, 100
	crew := apitest.NewCrew(t)

	for batchIndex := range batchCount {
		fixes := make([]api.Fix, batchSize)
		for index := range fixes {
			age := time.Duration(batchIndex*batchSize+index) * 15 * time.Second
			fixes[index] = api.Fix{Lat: 47.606209512345, Lon: -122.332071234567, AccuracyM: 4.123456789, RecordedAt: apitest.StartTime.Add(-age)}
		}
		crew.Sender.Post("/fixes/batch", api.FixBatchRequest{Fixes: fixes}).RequireStatus(http.StatusOK)
	}
	for range messageCount {
		crew.Sender.SendMessage(crew.ConversationID, "Queued")
	}

	require.Equal(t, messageCount, crew.Server.CountRows("messages"))
}

func TestLargeResponseIsCompressed(t *testing.T) {
	crew := apitest.NewCrew(t)
	crew.Sender.SendMessage(crew.ConversationID, strings.Repeat("🚒", 2000))
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, crew.Server.URL+"/snapshot", nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+crew.Receiver.Token)

	response, err := crew.Server.HTTPClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	require.True(t, response.Uncompressed, "the client did not receive gzip")
}

func TestLogHasRequestIDAndRoutePattern(t *testing.T) {
	crew := apitest.NewCrew(t)

	requestID := crew.Sender.Get("/conversations/" + crew.ConversationID.String() + "/messages").Header.Get("X-Request-Id")

	crew.Server.Stop()
	require.Contains(t, crew.Server.Logs.String(), "request_id="+requestID+` route="GET /conversations/:id/messages" status=200`)
}

func TestLogHasNoCredentialTextOrCoordinate(t *testing.T) {
	server := apitest.NewServer(t)
	agency := createPopulatedAgency(t, server)
	fleetKey := agency.keysByScheme[httpapi.SchemeFleetKey]

	server.NewClient("").Get("/integrations/osmand?id=e7&lat=47.6062&lon=-122.3321&key=" + fleetKey).RequireStatus(http.StatusOK)
	agency.author.Post("/messages", map[string]string{"body": privateText}).RequireStatus(http.StatusBadRequest)
	agency.call(server.NewClient(""), "POST /auth/code").RequireStatus(http.StatusAccepted)
	server.Mailbox.TakeMail(agency.author.Email)

	server.Stop()
	for _, secret := range []string{agency.author.Token, agency.author.Email, fleetKey, privateText, "sign-in code", "47.6062"} {
		require.NotContains(t, server.Logs.String(), secret)
	}
}
