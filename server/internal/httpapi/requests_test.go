package httpapi_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"image"
	"image/jpeg"
	"maps"
	"mime/multipart"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/audit"
	"readback/internal/core"
	"readback/internal/httpapi"
	"readback/internal/integration"
)

// privateText is in the message and the caption that only the channel's members and command may read.
const privateText = "members-only text"

// populatedAgency has one of everything that an operation can name. Its members have the unit of its incident.
type populatedAgency struct {
	*apitest.Agency
	t              *testing.T
	server         *apitest.Server
	author         *apitest.User
	membersByRole  map[api.Role]*apitest.User
	keysByScheme   map[string]string
	firstCursor    string
	conversationID uuid.UUID
	messageID      uuid.UUID
	mediaID        uuid.UUID
	incidentID     uuid.UUID
	alertID        uuid.UUID
}

func createPopulatedAgency(t *testing.T, server *apitest.Server) *populatedAgency {
	a := &populatedAgency{Agency: server.CreateAgency(), t: t, server: server, membersByRole: map[api.Role]*apitest.User{}, alertID: uuid.New()}
	a.author = a.CreateResponder()
	a.firstCursor = a.author.GetSnapshot().Cursor
	for _, role := range []api.Role{api.RoleResponder, api.RoleCommander, api.RoleAdmin} {
		a.membersByRole[role] = a.CreateUser(apitest.UserOptions{Role: role, Unit: "E7"})
	}
	a.conversationID = a.CreateTeam("Engine 7", append(slices.Collect(maps.Values(a.membersByRole)), a.author)...).ConversationID
	a.keysByScheme = map[string]string{
		httpapi.SchemeDispatchKey: a.createKey(core.IntegrationKindDispatch), httpapi.SchemeFleetKey: a.createKey(core.IntegrationKindFleet),
	}

	a.messageID = a.author.SendAckRequiredMessage(a.conversationID, privateText).ID
	a.mediaID = apitest.Decode[api.MediaItem](a.call(a.author.Client, "POST /media")).ID
	a.call(a.author.Client, "POST /fixes/batch").RequireStatus(http.StatusOK)
	a.author.Post("/hr/alerts", api.HrAlertRequest{ID: a.alertID, Bpm: 170, Kind: api.HrAlertKindHigh, RaisedAt: apitest.StartTime}).RequireStatus(http.StatusOK)
	dispatch := server.NewClient(a.keysByScheme[httpapi.SchemeDispatchKey])
	a.incidentID = apitest.Decode[api.IncidentReceiptList](a.call(dispatch, "POST /integrations/incidents")).Items[0].ID
	return a
}

func (a *populatedAgency) createKey(kind core.IntegrationKind) string {
	input := integration.Input{Name: string(kind), Kind: kind, Settings: integration.NewDefaultSettings()}
	credential, err := a.server.Integrations.Create(a.t.Context(), audit.CommandLineActor(), a.ID, input)
	require.NoError(a.t, err)
	return credential.Key
}

// call sends a valid request for the operation that has the given key, naming this agency's entities.
func (a *populatedAgency) call(client *apitest.Client, key string) apitest.Response {
	a.t.Helper()
	method, pattern, _ := strings.Cut(key, " ")
	switch key {
	case "GET /ws":
		socket, response := client.DialSocket(nil)
		if socket != nil {
			require.NoError(a.t, socket.Connection.Close())
		}
		return response
	case "POST /media":
		return a.uploadPhoto(client)
	case "POST /integrations/incidents":
		return client.Send(method, pattern, http.Header{"Content-Type": {"text/plain"}}, strings.NewReader("ID: 1\nCALL: Fire\nUNIT: E7"))
	default:
		return client.SendJSON(method, a.buildPath(pattern), a.buildBody(key))
	}
}

func (a *populatedAgency) buildPath(pattern string) string {
	from, to := apitest.StartTime.Add(-time.Hour).Format(time.RFC3339), apitest.StartTime.Add(time.Hour).Format(time.RFC3339)
	path := strings.NewReplacer(
		"/conversations/:id", "/conversations/"+a.conversationID.String(),
		"/media/:id", "/media/"+a.mediaID.String(),
		"/incidents/:id", "/incidents/"+a.incidentID.String(),
		"/users/:id", "/users/"+a.author.ID.String(),
		"/hr-alerts/:id", "/hr-alerts/"+a.alertID.String(),
		"/events", "/events?cursor="+a.firstCursor,
		"/osmand", "/osmand?id=e7&lat=47.6&lon=-122.3",
	).Replace(pattern)
	if strings.HasPrefix(pattern, "/console/users/") {
		return fmt.Sprintf("%s?from=%s&to=%s", path, from, to)
	}
	return path
}

func (a *populatedAgency) buildBody(key string) any {
	type object = map[string]any
	now := apitest.StartTime
	return map[string]any{
		"POST /auth/code":                        api.CodeRequest{AgencyCode: a.Code, Email: a.author.Email},
		"POST /auth/verify":                      api.VerifyRequest{AgencyCode: a.Code, Email: a.author.Email, Code: "wrong"},
		"POST /conversations/direct":             api.DirectConversationRequest{UserID: a.author.ID},
		"POST /messages":                         a.author.NewMessageRequest(a.conversationID, "Copy"),
		"POST /acks":                             api.AckRequest{MessageID: a.messageID, Source: api.AckSourcePhone, AckedAt: now},
		"POST /receipts":                         api.ReceiptsRequest{Receipts: []api.ReceiptReport{{ConversationID: a.conversationID, ReadSequence: 1}}},
		"POST /fixes/batch":                      api.FixBatchRequest{Fixes: []api.Fix{{Lat: 47.6, Lon: -122.3, AccuracyM: 5, RecordedAt: now}}},
		"PUT /tracking-config":                   api.TrackingConfigRequest{Enabled: true, IntervalSec: 30},
		"POST /tracking-config/applied":          api.AppliedVersionRequest{},
		"PUT /console/users/:id/tracking-config": api.ConsoleTrackingConfigRequest{Enabled: true, IntervalSec: 30},
		"PUT /watch-device":                      api.WatchDeviceRequest{Platform: api.WatchPlatformWatchB, HasHrSensor: true, Paired: true},
		"PUT /hr/settings":                       api.HrSettingsRequest{HighBpm: 160, LowBpm: 45},
		"POST /hr/samples":                       api.HrSamplesRequest{Samples: []api.HrSample{{Bpm: 80, RecordedAt: now}}},
		"POST /hr/alerts":                        api.HrAlertRequest{ID: uuid.New(), Bpm: 170, Kind: api.HrAlertKindHigh, RaisedAt: now},
		"PUT /incidents/:id/unit-status":         api.UnitStatusRequest{Status: api.UnitStatusEnRoute, ChangedAt: now},
		"POST /integrations/positions":           object{"positions": []object{{"externalId": "e7", "lat": 47.6, "lon": -122.3, "recordedAt": now}}},
		"POST /integrations/traccar": object{
			"device": object{"uniqueId": "e7"}, "position": object{"latitude": 47.6, "longitude": -122.3, "fixTime": now, "valid": true},
		},
	}[key]
}

func (a *populatedAgency) uploadPhoto(client *apitest.Client) apitest.Response {
	metadata, err := json.Marshal(api.MediaMetadata{
		ID: uuid.New(), ConversationID: a.conversationID, Type: api.MediaTypePhoto, CapturedAt: apitest.StartTime,
		Caption: new(privateText), Lat: new(47.6), Lon: new(-122.3),
	})
	require.NoError(a.t, err)
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(a.t, form.WriteField("metadata", string(metadata)))
	for _, name := range []string{"thumbnail", "file"} {
		part, err := form.CreateFormFile(name, "photo.jpg")
		require.NoError(a.t, err)
		require.NoError(a.t, jpeg.Encode(part, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	}
	require.NoError(a.t, form.Close())
	return client.Send(http.MethodPost, "/media", http.Header{"Content-Type": {form.FormDataContentType()}}, &body)
}

// iterateOperations yields every operation of the OpenAPI document that needs credentials.
func iterateOperations(t *testing.T) func(yield func(key string, operation httpapi.Operation) bool) {
	operations, err := httpapi.LoadOperations()
	require.NoError(t, err)
	maps.DeleteFunc(operations, func(_ string, operation httpapi.Operation) bool { return operation.Scheme == httpapi.SchemeNone })
	return maps.All(operations)
}

// describeOutcome returns "ok" for a success, and the problem's code otherwise.
func describeOutcome(t *testing.T, response apitest.Response) string {
	if response.Status < http.StatusMultipleChoices {
		return "ok"
	}
	var refusal api.Problem
	require.NoError(t, json.Unmarshal(response.Body, &refusal))
	return string(refusal.Code)
}
