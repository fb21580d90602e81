package tracking_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/database/databasetest"
)

func TestMessageIsSentWhileFixUploadsWait(t *testing.T) {
	t.Parallel()
	crew := apitest.NewCrew(t)
	observer := databasetest.Open(t, crew.Server.Config.DatabaseURL)
	blocker, err := observer.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = blocker.Rollback(t.Context()) }()
	_, err = blocker.Exec(t.Context(), "LOCK location_fixes")
	require.NoError(t, err)

	var uploads errgroup.Group
	uploadCount := 4 * int(crew.Server.Pool.Config().MaxConns)
	for index := range uploadCount {
		uploads.Go(func() error {
			_, err := crew.Server.Tracking.CreateFixBatch(t.Context(), crew.Receiver.Caller, []api.Fix{newFix(time.Duration(index) * time.Second)})
			return err
		})
	}
	apitest.WaitUntil(t, "an upload waits for the table", func() bool {
		var isWaiting bool
		err := observer.QueryRow(t.Context(), `SELECT EXISTS (SELECT FROM pg_stat_activity
			WHERE datname = current_database() AND wait_event = 'relation')`).Scan(&isWaiting)
		return err == nil && isWaiting
	})

	message := crew.Sender.SendMessage(crew.ConversationID, "Mayday")

	assert.EqualValues(t, 1, message.Sequence)
	require.NoError(t, blocker.Rollback(t.Context()))
	require.NoError(t, uploads.Wait())
	assert.Equal(t, uploadCount, crew.Server.CountRows("location_fixes"))
}
