// Package databasetest gives each test a database of its own on a real PostgreSQL server: the one at
// TEST_DATABASE_URL, else DATABASE_URL, else localhost.
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"readback/internal/database"
)

// Small pools keep parallel packages within PostgreSQL's default of 100 connections.
const poolSize = 3

// NewURL returns the address of a migrated database without rows.
func NewURL(t testing.TB) string {
	t.Helper()
	return createDatabase(t, migrator{})
}

// NewUnmigratedURL returns the address of a database without tables.
func NewUnmigratedURL(t testing.TB) string {
	t.Helper()
	return createDatabase(t, pgtestdb.NoopMigrator{})
}

// Open returns a pool that closes when the test ends.
func Open(t testing.TB, databaseURL string) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

func createDatabase(t testing.TB, migrator pgtestdb.Migrator) string {
	t.Helper()
	serverURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), os.Getenv("DATABASE_URL"), "postgres://localhost:5432/postgres")
	server, err := pgx.ParseConfig(serverURL)
	require.NoError(t, err)
	created := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx", Host: server.Host, Port: strconv.Itoa(int(server.Port)),
		User: server.User, Password: server.Password, Database: server.Database,
		ForceTerminateConnections: true,
	}, migrator)

	address, err := url.Parse(created.URL())
	require.NoError(t, err)
	address.RawQuery = url.Values{"pool_max_conns": {strconv.Itoa(poolSize)}}.Encode()
	return address.String()
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(database.Migrations, "*.sql", "migrations")
}

func (migrator) Migrate(ctx context.Context, db *sql.DB, _ pgtestdb.Config) error {
	provider, err := database.NewMigrationProvider(db)
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}
