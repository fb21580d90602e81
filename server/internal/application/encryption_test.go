package application_test

import (
	"encoding/hex"
	"net/http"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/application"
	"readback/internal/database/databasetest"
	"readback/internal/encryption"
)

// dumpDatabase returns every table in the COPY format that pg_dump writes.
func dumpDatabase(t *testing.T, server *apitest.Server) string {
	connection, err := server.Pool.Acquire(t.Context())
	require.NoError(t, err)
	defer connection.Release()
	rows, err := connection.Query(t.Context(), "SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = 'public'")
	require.NoError(t, err)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	var dump strings.Builder
	for _, table := range tables {
		_, err := connection.Conn().PgConn().CopyTo(t.Context(), &dump, "COPY (SELECT * FROM "+table+") TO STDOUT")
		require.NoError(t, err)
	}
	return dump.String()
}

func TestDatabaseDumpContainsNoMessageTextOrUnsentCode(t *testing.T) {
	crew := apitest.NewCrew(t)
	message := crew.Sender.SendMessage(crew.ConversationID, "Staging at north gate")
	crew.Server.Mailbox.IsRefusing.Store(true)
	crew.Sender.Post("/auth/code", api.CodeRequest{AgencyCode: crew.Agency.Code, Email: crew.Sender.Email}).RequireStatus(http.StatusAccepted)

	dump := dumpDatabase(t, crew.Server)

	require.Contains(t, dump, message.ID.String())
	for _, text := range []string{"north gate", "code is"} {
		require.NotContains(t, dump, text)
		require.NotContains(t, dump, hex.EncodeToString([]byte(text)))
	}
}

func TestEveryCiphertextColumnIsDeclaredForKeyRotation(t *testing.T) {
	rows, err := databasetest.Open(t, databasetest.NewURL(t)).Query(t.Context(), `
		SELECT table_name::text, column_name::text FROM information_schema.columns
		WHERE table_schema = 'public' AND column_name LIKE '%ciphertext'`)
	require.NoError(t, err)

	columns, err := pgx.CollectRows(rows, pgx.RowToStructByPos[encryption.Column])

	require.NoError(t, err)
	require.Subset(t, application.EncryptedColumns, columns)
}
