package dispatch_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/geo"
	"readback/internal/incident/dispatch"
	"readback/internal/problem"
)

var receivedAt = time.Date(2027, 3, 1, 20, 0, 0, 0, time.UTC)

// newOptions returns the options of an integration six hours behind UTC.
func newOptions() dispatch.Options {
	return dispatch.Options{
		TimeZone:      time.FixedZone("CST", -6*60*60),
		PriorityTable: map[string]api.IncidentPriority{"1": api.IncidentPriorityCritical, "D": api.IncidentPriorityHigh},
		ReceivedAt:    receivedAt,
	}
}

func getNoteTexts(update dispatch.Update) []string {
	var texts []string
	for _, note := range update.Notes {
		texts = append(texts, note.Text)
	}
	return texts
}

func assertInvalidField(t *testing.T, expectedField string, err error) {
	t.Helper()
	var refusal *problem.Error
	require.ErrorAs(t, err, &refusal)
	assert.Equal(t, expectedField, refusal.Field)
}

// assertRefusedOrStorable is the property that every parser has for every input.
func assertRefusedOrStorable(t *testing.T, err error, updates ...dispatch.Update) {
	t.Helper()
	if err != nil {
		require.True(t, problem.HasCode(err, api.ProblemCodeInvalidRequest), "error is not a refusal: %v", err)
		return
	}
	for _, update := range updates {
		require.NoError(t, problem.ValidateText("externalId", update.ExternalID, 255))
		require.True(t, update.Priority == "" || update.Priority.Valid())
		require.True(t, update.Status == "" || update.Status.Valid())
		if position := update.Position.Value; position != nil {
			require.True(t, geo.IsInRange(position.Lat, position.Lon))
		}
		for _, unit := range update.Units {
			require.NotEmpty(t, unit.Name)
		}
		_, err := json.Marshal(update)
		require.NoError(t, err)
	}
}
