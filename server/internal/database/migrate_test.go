package database_test

import (
	"testing"

	"github.com/jackc/pgx/v5/stdlib"
	"github.com/stretchr/testify/require"

	"readback/internal/database"
	"readback/internal/database/databasetest"
)

func TestMigrationsCanBeRevertedAndAppliedAgain(t *testing.T) {
	pool := databasetest.Open(t, databasetest.NewURL(t))
	db := stdlib.OpenDBFromPool(pool)
	defer db.Close()
	provider, err := database.NewMigrationProvider(db)
	require.NoError(t, err)
	_, err = provider.DownTo(t.Context(), 0)
	require.NoError(t, err)

	appliedCount, err := database.Migrate(t.Context(), pool)

	require.NoError(t, err)
	require.Len(t, provider.ListSources(), appliedCount)
}
