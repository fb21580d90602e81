package database_test

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/database"
	"readback/internal/database/databasetest"
)

// testdata/NNNNN.sql holds rows as schema version NNNNN stored them, encrypted with the key of
// package apitest. Once a version is released its file stays unchanged; a new table gets its rows
// in the file of the migration that creates it.

type upgrade struct {
	url      string
	pool     *pgxpool.Pool
	provider *goose.Provider
}

func newUpgrade(t *testing.T) upgrade {
	t.Parallel()
	url := databasetest.NewUnmigratedURL(t)
	pool := databasetest.Open(t, url)
	db := stdlib.OpenDBFromPool(pool)
	t.Cleanup(func() { assert.NoError(t, db.Close()) })
	provider, err := database.NewMigrationProvider(db)
	require.NoError(t, err)
	return upgrade{url: url, pool: pool, provider: provider}
}

// run applies each migration in turn, and after each writes that version's rows.
func (u upgrade) run(t *testing.T) {
	for _, source := range u.provider.ListSources() {
		_, err := u.provider.UpTo(t.Context(), source.Version)
		require.NoError(t, err)
		statements, err := os.ReadFile(fmt.Sprintf("testdata/%05d.sql", source.Version))
		if errors.Is(err, fs.ErrNotExist) {
			continue
		}
		require.NoError(t, err)
		_, err = u.pool.Exec(t.Context(), string(statements))
		require.NoError(t, err, "write rows of version %d", source.Version)
	}
}

func (u upgrade) countRowsByTable(t *testing.T) map[string]int {
	rows, err := u.pool.Query(t.Context(), "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version'")
	require.NoError(t, err)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	rowCounts := map[string]int{}
	for _, table := range tables {
		var rowCount int
		require.NoError(t, u.pool.QueryRow(t.Context(), "SELECT count(*) FROM "+pgx.Identifier{table}.Sanitize()).Scan(&rowCount))
		rowCounts[table] = rowCount
	}
	return rowCounts
}

func TestUpgradeKeepsRowsInEveryTable(t *testing.T) {
	u := newUpgrade(t)

	u.run(t)

	for table, rowCount := range u.countRowsByTable(t) {
		assert.Positive(t, rowCount, "table %s lost its rows, or has none in testdata", table)
	}
}

func TestServerOpensDataWrittenAtEachSchemaVersion(t *testing.T) {
	u := newUpgrade(t)
	u.run(t)
	server := apitest.NewServer(t, "DATABASE_URL="+u.url)

	anonymous := server.NewClient("")
	anonymous.Post("/auth/code", api.CodeRequest{AgencyCode: "HARBOR", Email: "ana@example.org"})
	request := api.VerifyRequest{AgencyCode: "HARBOR", Email: "ana@example.org", Code: server.Mailbox.TakeCode("ana@example.org")}
	client := server.NewClient(apitest.Decode[api.Session](anonymous.Post("/auth/verify", request)).Token)
	snapshot := client.GetSnapshot()

	assert.Equal(t, "North", snapshot.Teams[0].Name)
	assert.Equal(t, "Hydrant is dry", snapshot.Conversations[0].LastMessage.Body)
	assert.Equal(t, api.AckSourceWatch, snapshot.Conversations[0].LastMessage.Acks[0].Source)
	assert.True(t, snapshot.TrackingConfig.LockedByConsole)
	assert.Equal(t, 47.6062095, apitest.Decode[api.LocationFixList](client.Get("/positions")).Items[0].Lat)
	assert.Equal(t, "Structure fire", snapshot.Incidents[0].Title)
	assert.Equal(t, "East wing", snapshot.MediaPins[0].Caption)
	assert.Equal(t, 171, snapshot.HrAlerts[0].Bpm)
}

func TestEveryMigrationRollsBack(t *testing.T) {
	u := newUpgrade(t)
	u.run(t)

	_, err := u.provider.DownTo(t.Context(), 0)

	require.NoError(t, err)
	assert.Empty(t, u.countRowsByTable(t))
}
