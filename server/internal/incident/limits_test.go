package incident_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"readback/api"
)

// createTexts returns count distinct texts of length characters that start with prefix.
func createTexts(prefix string, count, length int) []string {
	texts := make([]string, count)
	for index := range texts {
		texts[index] = fmt.Sprintf("%s%0*d", prefix, length-len(prefix), index)
	}
	return texts
}

func TestDispatchMessageKeepsAddressAndUnitAfterLongCall(t *testing.T) {
	f := setUp(t)

	fire := f.sendUpdate(fields{
		"type": strings.Repeat("a", 1000), "title": strings.Repeat("b", 1000),
		"address": "18 Wharf Road " + strings.Repeat("c", 5000), "units": []string{"Engine 4"},
	})

	assert.Regexp(t, `^a+…\n18 Wharf Road c+…\nEngine 4 dispatched$`, f.listBodies(fire)[0])
}

func TestLongNoteDoesNotDisplaceNextNoteInChannel(t *testing.T) {
	f := setUp(t)
	fire := f.dispatchFire()

	f.sendUpdate(fields{"notes": []string{strings.Repeat("é", 3000), "Propane tank at the rear"}})

	assert.Regexp(t, `^Note: é+…\nNote: Propane tank at the rear\nOpen the incident to read the notes in full\.$`, f.listBodies(fire)[1])
}

func TestUpdateBeyondIncidentTotalsIsRefused(t *testing.T) {
	tests := []struct {
		name, field                    string
		updateCount, itemCount, length int
	}{
		{"unit count", "units", 5, 200, 8},
		{"note count", "notes", 5, 1000, 8},
		{"note length", "notes", 1, 20, 50000},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			f := setUp(t)
			for number := range test.updateCount {
				texts := createTexts(fmt.Sprintf("%d-", number), test.itemCount, test.length)
				f.postUpdate(fields{test.field: texts}).RequireStatus(http.StatusOK)
			}

			f.postUpdate(fields{test.field: []string{"Extra"}}).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
		})
	}
}
