package database_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/require"

	"readback/internal/database"
	"readback/internal/database/databasetest"
	"readback/internal/database/store"
)

// messagingSchemaVersion is the first schema that stores messages.
const messagingSchemaVersion = 2

var rowID = uuid.MustParse("00000000-0000-0000-0000-000000000001")

// earlyRows is written for messagingSchemaVersion, and must not change when the schema does.
const earlyRows = `
INSERT INTO agencies (id, code, name, created_at) VALUES ('00000000-0000-0000-0000-000000000001', 'HARBOR', 'Harbor', now());
INSERT INTO licenses (agency_id, type, status, expires_at, updated_at) SELECT id, 'pilot', 'active', now(), now() FROM agencies;
INSERT INTO users (id, agency_id, email, display_name, role, unit, created_at)
    SELECT id, id, 'ana@example.org', 'Ana', 'responder', 'E7', now() FROM agencies;
INSERT INTO sessions (id, user_id, created_at, expires_at) SELECT id, id, now(), now() FROM users;
INSERT INTO conversations (id, agency_id, kind, last_sequence, created_at) SELECT id, id, 'team', 1, now() FROM agencies;
INSERT INTO messages (id, agency_id, conversation_id, sequence, sender_id, sender_kind, sender_name, body_ciphertext,
        ack_required, is_silent, recipient_ids, pending_ack_user_ids, created_at, received_at)
    SELECT id, id, id, 1, id, 'user', 'Ana', 'ciphertext', true, false, ARRAY[id], ARRAY[id], now(), now() FROM users;`

func openProvider(t *testing.T, databaseURL string) (*goose.Provider, *pgxpool.Pool) {
	pool := databasetest.Open(t, databaseURL)
	db := stdlib.OpenDBFromPool(pool)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	provider, err := database.NewMigrationProvider(db)
	require.NoError(t, err)
	return provider, pool
}

func TestCurrentSchemaOpensDataOfEarlierSchema(t *testing.T) {
	provider, pool := openProvider(t, databasetest.NewUnmigratedURL(t))
	_, err := provider.UpTo(t.Context(), messagingSchemaVersion)
	require.NoError(t, err)
	_, err = pool.Exec(t.Context(), earlyRows)
	require.NoError(t, err)

	_, err = database.Migrate(t.Context(), pool)

	require.NoError(t, err)
	caller, err := store.New(pool).GetSessionCaller(t.Context(), rowID)
	require.NoError(t, err)
	require.Equal(t, "Ana", caller.DisplayName)
	messages, err := store.New(pool).ListMessagesByID(t.Context(), store.ListMessagesByIDParams{AgencyID: rowID, Ids: []uuid.UUID{rowID}})
	require.NoError(t, err)
	require.Equal(t, "ciphertext", string(messages[0].BodyCiphertext))
	require.Equal(t, []uuid.UUID{rowID}, messages[0].AckRecipientIds)
}

func TestMigrationsCanBeRevertedAndAppliedAgain(t *testing.T) {
	provider, pool := openProvider(t, databasetest.NewURL(t))
	_, err := provider.DownTo(t.Context(), 0)
	require.NoError(t, err)

	appliedCount, err := database.Migrate(t.Context(), pool)

	require.NoError(t, err)
	require.Len(t, provider.ListSources(), appliedCount)
}
