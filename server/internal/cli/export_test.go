package cli_test

import (
	"encoding/csv"
	"encoding/json"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/cli"
)

// exportRange is the hour from apitest.StartTime.
var exportRange = []string{"--from", "2027-03-01T12:00:00Z", "--to", "2027-03-01T13:00:00Z"}

func (o operator) runExport(outputDirectory string, arguments ...string) commandResult {
	return o.run("export", append(append(arguments, "--output", outputDirectory), exportRange...)...)
}

func (o operator) requireExport(arguments ...string) (outputDirectory string) {
	o.t.Helper()
	outputDirectory = filepath.Join(o.t.TempDir(), "export")
	result := o.runExport(outputDirectory, arguments...)
	require.Equal(o.t, cli.ExitSuccess, result.exitCode, result.stderr)
	return outputDirectory
}

func readExportedText(t *testing.T, directory, name string) string {
	t.Helper()
	content, err := os.ReadFile(filepath.Join(directory, name))
	require.NoError(t, err)
	return string(content)
}

func readExportedRecords(t *testing.T, directory, dataset string) []map[string]any {
	t.Helper()
	var records []map[string]any
	for line := range strings.Lines(readExportedText(t, directory, dataset+".jsonl")) {
		var record map[string]any
		require.NoError(t, json.Unmarshal([]byte(line), &record))
		records = append(records, record)
	}
	return records
}

// recordActivity stores a record of each dataset at the server's current time.
func (o operator) recordActivity(agency *apitest.Agency, body string) {
	now := o.server.Clock.Now()
	commander, responder := agency.CreateUser(apitest.UserOptions{Role: api.RoleCommander}), agency.CreateResponder()
	team := agency.CreateTeam(uuid.NewString(), commander, responder)
	responder.Acknowledge(commander.SendAckRequiredMessage(team.ConversationID, body).ID).RequireStatus(http.StatusOK)
	fix := api.Fix{Lat: 47.6062095, Lon: -122.3320708, AccuracyM: 8, RecordedAt: now}
	responder.Post("/fixes/batch", api.FixBatchRequest{Fixes: []api.Fix{fix}}).RequireStatus(http.StatusOK)
	responder.Post("/hr/alerts", api.HrAlertRequest{ID: uuid.New(), Bpm: 171, Kind: api.HrAlertKindHigh, RaisedAt: now}).RequireStatus(http.StatusOK)
	mediaID := uuid.New()
	caption, err := o.server.Keyring.Encrypt(mediaID, []byte("East wing"))
	require.NoError(o.t, err)
	o.server.Exec(`INSERT INTO media_items (id, upload_id, agency_id, author_id, conversation_id, type, content_type, size_bytes,
		identity_ciphertext, annotation_layer_ciphertext, caption_ciphertext, captured_at, uploaded_at)
		VALUES ($1, $1, $2, $3, $4, 'photo', 'image/jpeg', 1, '', '', $5, $6, $6)`, mediaID, agency.ID, responder.ID, team.ConversationID, caption, now)
	incidentID := agency.CreateIncident("Structure fire")
	o.server.Exec(`WITH vehicle AS (
		INSERT INTO vehicles (id, agency_id, integration_id, external_id, unit, lat, lon, recorded_at)
		SELECT id, agency_id, integration_id, 'truck-7', '', 47.5, -122.5, $2 FROM incidents WHERE id = $1 RETURNING *
	) INSERT INTO vehicle_positions (vehicle_id, recorded_at, lat, lon) SELECT id, recorded_at, lat, lon FROM vehicle`, incidentID, now)
}

func TestExportHoldsOnlyTheAgencysRecordsInTheRange(t *testing.T) {
	o := newOperator(t)
	o.recordActivity(o.agency, "Evacuate the east wing")
	o.recordActivity(o.server.CreateAgency(), "Another agency")
	o.server.Clock.Advance(time.Hour)
	o.recordActivity(o.agency, "At the end of the range")

	directory := o.requireExport()

	for dataset, expected := range map[string]struct {
		field string
		value any
	}{
		"messages":          {"body", "Evacuate the east wing"},
		"acknowledgements":  {"source", "phone"},
		"media":             {"caption", "East wing"},
		"fixes":             {"lon", -122.3320708},
		"vehicle-positions": {"externalId", "truck-7"},
		"incidents":         {"reportedAt", "2027-03-01T12:00:00Z"},
		"hr-alerts":         {"bpm", 171.0},
		"audit-log":         {"action", "integration.created"},
	} {
		records := readExportedRecords(t, directory, dataset)
		require.Len(t, records, 1, dataset)
		assert.Equal(t, expected.value, records[0][expected.field], dataset)
	}
	assert.Len(t, readExportedRecords(t, directory, "users"), 4)
}

func TestExportDecryptsIncidentDetails(t *testing.T) {
	o := newOperator(t)
	o.agency.CreateIncident("Structure fire", "Engine 7")

	records := readExportedRecords(t, o.requireExport(), "incidents")

	assert.Subset(t, records[0]["details"], map[string]any{"title": "Structure fire"})
}

func TestCSVExportKeepsFormulasAsTextAndNumbersAsNumbers(t *testing.T) {
	o := newOperator(t)
	o.recordActivity(o.agency, " =SUM(1,2)\n\"quoted\"")

	directory := o.requireExport("--format", "csv")

	rows, err := csv.NewReader(strings.NewReader(readExportedText(t, directory, "messages.csv"))).ReadAll()
	require.NoError(t, err)
	assert.Contains(t, rows[1], "' =SUM(1,2)\n\"quoted\"")
	assert.Contains(t, readExportedText(t, directory, "fixes.csv"), ",-122.3320708,")
}

func TestExportRefusesAnEmptyRange(t *testing.T) {
	o := newOperator(t)

	result := o.run("export", "--from", "2027-03-01T00:00:00Z", "--to", "2027-03-01T00:00:00Z", "--output", filepath.Join(t.TempDir(), "export"))

	assert.Equal(t, cli.ExitUsage, result.exitCode)
	assert.Contains(t, result.stderr, "--to must be later than --from")
}

func TestExportIsAudited(t *testing.T) {
	o := newOperator(t)

	o.requireExport()

	assert.Regexp(t, `export\.started .* from="2027-03-01T12:00:00Z"`, o.requireSuccess("audit list"))
}

func TestExportIsReadableOnlyByItsOwner(t *testing.T) {
	o := newOperator(t)

	info, err := os.Stat(o.requireExport())

	require.NoError(t, err)
	assert.Equal(t, os.FileMode(0o700), info.Mode().Perm())
}

func TestExportRefusesAnExistingDirectoryAndKeepsIt(t *testing.T) {
	o := newOperator(t)
	directory := o.requireExport()

	assert.Equal(t, cli.ExitFailure, o.runExport(directory).exitCode)
	assert.FileExists(t, filepath.Join(directory, "messages.jsonl"))
}

func TestFailedExportLeavesNoDirectory(t *testing.T) {
	o := newOperator(t)
	o.recordActivity(o.agency, "Evacuate")
	t.Setenv("ENCRYPTION_KEYS", "")
	directory := filepath.Join(t.TempDir(), "export")

	result := o.runExport(directory)

	assert.Contains(t, result.stderr, "ENCRYPTION_KEYS is not set")
	assert.NoDirExists(t, directory)
}
