package incident

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"readback/api"
	"readback/internal/incident/dispatch"
)

var dispatchedAt = time.Date(2027, 3, 1, 10, 0, 0, 0, time.UTC)

// getMinute returns the time that many minutes after dispatchedAt.
func getMinute(minutes int) *time.Time {
	return new(dispatchedAt.Add(time.Duration(minutes) * time.Minute))
}

func createRecord(update dispatch.Update) record {
	created := mergeUpdate(newRecord(update, dispatchedAt), update, dispatchedAt).current
	created.Version = 1
	return created
}

// createFire returns an active incident with Engine 4 dispatched.
func createFire() record {
	return createRecord(dispatch.Update{
		Title: "Fire", Address: "18 Wharf Road", Priority: api.IncidentPriorityHigh,
		Position: dispatch.NewNullable(&api.Coordinate{Lat: 47.6, Lon: -122.3}),
		Notes:    []dispatch.Note{{Text: "Smoke showing"}}, Units: []dispatch.Unit{{Name: "Engine 4"}},
	})
}

// createFireWithTap returns createFire with status set by a responder at minute 5.
func createFireWithTap(status api.UnitStatus) record {
	fire := createFire()
	fire.setUnitStatus(0, status, *getMinute(5), true)
	return fire
}

func mergeAtMinute10(stored record, update dispatch.Update) change {
	return mergeUpdate(stored, update, *getMinute(10))
}

func TestMergeKeepsAbsentFields(t *testing.T) {
	fire := createFire()

	result := mergeAtMinute10(fire, dispatch.Update{UpdatedAt: getMinute(0)})

	assert.Equal(t, fire.Incident, result.current.Incident)
}

func TestMergeClearsPosition(t *testing.T) {
	result := mergeAtMinute10(createFire(), dispatch.Update{Position: dispatch.NewNullable[api.Coordinate](nil)})

	assert.Nil(t, result.current.Lat)
	assert.Nil(t, result.current.Lon)
}

func TestMergeAppendsOnlyNewNotes(t *testing.T) {
	result := mergeAtMinute10(createFire(), dispatch.Update{Notes: []dispatch.Note{{Text: "Smoke\nshowing"}, {Text: "All out"}, {Text: "All out"}}})

	assert.Equal(t, []string{"All out"}, result.addedNotes)
	assert.Equal(t,
		[]api.IncidentNote{{Text: "Smoke showing", CreatedAt: dispatchedAt}, {Text: "All out", CreatedAt: *getMinute(10)}},
		result.current.Notes)
}

func TestMergeKeepsEarlierReportTimeOfRepeatedPage(t *testing.T) {
	result := mergeAtMinute10(createFire(), dispatch.Update{ReportedAt: getMinute(9), KeepsEarlierReportTime: true})

	assert.Equal(t, dispatchedAt, result.current.ReportedAt)
}

func TestMergeReplacesTimeFarInFutureWithReceiptTime(t *testing.T) {
	result := mergeAtMinute10(createFire(), dispatch.Update{UpdatedAt: new(dispatchedAt.AddDate(1, 0, 0))})

	assert.Equal(t, *getMinute(10), result.current.UpdatedAt)
}

func TestMergeClosesExpiredIncidentWithoutAlert(t *testing.T) {
	result := mergeAtMinute10(createFire(), dispatch.Update{ExpiresAt: dispatch.NewNullable(getMinute(9)), Units: []dispatch.Unit{{Name: "Medic 2"}}})

	assert.Equal(t, api.IncidentStatusClosed, result.current.Status)
	assert.Equal(t, getMinute(9), result.current.ClosedAt)
	assert.Empty(t, result.dispatchedUnits)
}

func TestMergeAlertsOnlyAddedUnits(t *testing.T) {
	result := mergeAtMinute10(createFire(), dispatch.Update{Units: []dispatch.Unit{
		{Name: "ENGINE 4"}, {Name: "Medic 2"}, {Name: "medic 2"}, {Name: "Ladder 1", Status: api.UnitStatusCleared},
	}})

	assert.Equal(t, []string{"Medic 2"}, result.dispatchedUnits)
	assert.Len(t, result.current.Units, 3)
}

func TestMergeKeepsOmittedUnit(t *testing.T) {
	fire := createFire()

	result := mergeAtMinute10(fire, dispatch.Update{Units: []dispatch.Unit{{Name: "Medic 2"}}})

	assert.Equal(t, fire.Units[0], result.current.Units[0])
}

func TestMergeAlertsClearedUnitThatIsDispatchedAgain(t *testing.T) {
	unit := dispatch.Unit{Name: "Engine 4", Status: api.UnitStatusDispatched, ChangedAt: getMinute(9)}

	result := mergeAtMinute10(createFireWithTap(api.UnitStatusCleared), dispatch.Update{Units: []dispatch.Unit{unit}})

	assert.Equal(t, []string{"Engine 4"}, result.dispatchedUnits)
}

func TestMergeAlertsListedUnitsOfReopenedIncident(t *testing.T) {
	closed := mergeAtMinute10(createFireWithTap(api.UnitStatusCleared), dispatch.Update{Status: api.IncidentStatusClosed}).current

	result := mergeAtMinute10(closed, dispatch.Update{Status: api.IncidentStatusActive, Units: []dispatch.Unit{{Name: "Engine 4"}}})

	assert.Equal(t, []string{"Engine 4"}, result.dispatchedUnits)
	assert.Nil(t, result.current.ClosedAt)
}

func TestMergeAlertsUnitsWhenExerciseBecomesReal(t *testing.T) {
	exercise := createFire()
	exercise.IsExercise = true

	assert.Equal(t, []string{"Engine 4"}, mergeAtMinute10(exercise, dispatch.Update{IsExercise: new(false)}).dispatchedUnits)
}

func TestMergeAgainstStatusThatResponderSet(t *testing.T) {
	tests := []struct {
		name           string
		unit           dispatch.Unit
		updatedAt      *time.Time
		expectedStatus api.UnitStatus
	}{
		{"keeps it when only named", dispatch.Unit{}, nil, api.UnitStatusEnRoute},
		{"keeps it against a repeated earlier status", dispatch.Unit{Status: api.UnitStatusDispatched}, getMinute(9), api.UnitStatusEnRoute},
		{"keeps it against an older change", dispatch.Unit{Status: api.UnitStatusCleared}, getMinute(4), api.UnitStatusEnRoute},
		{"advances it", dispatch.Unit{Status: api.UnitStatusOnScene}, nil, api.UnitStatusOnScene},
		{"moves it back for a later changedAt", dispatch.Unit{Status: api.UnitStatusDispatched, ChangedAt: getMinute(6)}, nil, api.UnitStatusDispatched},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			test.unit.Name = "Engine 4"

			result := mergeAtMinute10(createFireWithTap(api.UnitStatusEnRoute), dispatch.Update{UpdatedAt: test.updatedAt, Units: []dispatch.Unit{test.unit}})

			assert.Equal(t, test.expectedStatus, result.current.Units[0].Status)
		})
	}
}

func TestIsOutdated(t *testing.T) {
	closed := mergeAtMinute10(createFire(), dispatch.Update{Status: api.IncidentStatusClosed}).current
	tombstone := createRecord(dispatch.Update{Status: api.IncidentStatusCancelled})
	tests := []struct {
		name      string
		stored    record
		updatedAt *time.Time
		expected  bool
	}{
		{"older message", createFire(), getMinute(-1), true},
		{"message with the same time", createFire(), getMinute(0), false},
		{"message without a time", createFire(), nil, false},
		{"message with the time of the closing", closed, getMinute(10), true},
		{"message after the closing", closed, getMinute(11), false},
		{"original without a time after a tombstone", tombstone, nil, true},
		{"message later than a tombstone", tombstone, getMinute(1), false},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, isOutdated(test.stored, dispatch.Update{UpdatedAt: test.updatedAt}))
		})
	}
}

func TestResponderStatusIsRefusedWhenOlderThanStoredTap(t *testing.T) {
	assert.False(t, createFireWithTap(api.UnitStatusOnScene).acceptsResponderStatus(0, api.UnitStatusEnRoute, *getMinute(4)))
}

func TestResponderStatusAllowsPhoneClockSlightlyBehindDispatch(t *testing.T) {
	assert.True(t, createFire().acceptsResponderStatus(0, api.UnitStatusEnRoute, dispatchedAt.Add(-3*time.Second)))
}
