package heartrate_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
)

func (f fixture) getSamplesPath() string {
	return fmt.Sprintf("/console/users/%s/hr-samples?from=2000-01-01T00:00:00Z&to=2100-01-01T00:00:00Z", f.wearer.ID)
}

func TestBadSamplesAreRejectedOneByOne(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.NewServer(t))
	now := f.server.Clock.Now()
	samples := []api.HrSample{{Bpm: 0, RecordedAt: now}, {Bpm: 90, RecordedAt: now}, {Bpm: 90, RecordedAt: now.Add(time.Hour)}}

	result := apitest.Decode[api.HrSamplesResult](f.wearer.Post("/hr/samples", api.HrSamplesRequest{Samples: samples}))

	expectedRejections := []api.Rejection{{Index: 0, Code: api.RejectionCodeOutOfRange}, {Index: 2, Code: api.RejectionCodeFutureTimestamp}}
	assert.Equal(t, api.HrSamplesResult{AcceptedCount: 1, RejectedSamples: expectedRejections}, result)
}

func TestRepeatedSampleIsStoredOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.NewServer(t))

	f.uploadSample(90, f.server.Clock.Now())
	f.uploadSample(90, f.server.Clock.Now())

	assert.Equal(t, 1, f.server.CountRows("hr_samples"))
}

func TestSampleHistoryContinuesOnTheNextPage(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.NewServer(t))
	f.server.Exec(`INSERT INTO hr_samples (user_id, agency_id, recorded_at, bpm)
		SELECT $1, $2, to_timestamp(1e9 + second), 60 + second / 1001 FROM generate_series(1, 1001) AS second`, f.wearer.ID, f.agency.ID)

	firstPage := apitest.Decode[api.HeartRateSampleList](f.commander.Get(f.getSamplesPath()))
	secondPage := apitest.Decode[api.HeartRateSampleList](f.commander.Get(f.getSamplesPath() + "&cursor=" + *firstPage.NextCursor))

	assert.Len(t, firstPage.Items, 1000)
	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, 61, secondPage.Items[0].Bpm)
}

func TestAnotherAgencysCommanderCannotReadSamples(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	f, other := newFixture(server), newFixture(server)

	other.commander.Get(f.getSamplesPath()).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}
