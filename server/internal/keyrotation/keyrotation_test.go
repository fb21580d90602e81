package keyrotation_test

import (
	"context"
	"encoding/base64"
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"readback/internal/apitest"
	"readback/internal/application"
	"readback/internal/database/databasetest"
	"readback/internal/encryption"
	"readback/internal/keyrotation"
)

var (
	oldKey = "key-1:" + base64.StdEncoding.EncodeToString([]byte(strings.Repeat("1", 32)))
	// The old key's id starts with this one's.
	newKey = "key:" + base64.StdEncoding.EncodeToString([]byte(strings.Repeat("2", 32)))
)

const oldMessagesSQL = "messages WHERE position('key-1:'::bytea IN body_ciphertext) = 1"

type fixture struct {
	server *apitest.Server
	user   *apitest.User
	team   *apitest.Team
}

func setUp(t *testing.T, messageCount int) fixture {
	t.Parallel()
	server := apitest.NewServer(t, "ENCRYPTION_KEYS="+oldKey)
	agency := server.CreateAgency()
	user := agency.CreateUser(apitest.UserOptions{Unit: "Engine 7"})
	team := agency.CreateTeam("North", user)
	agency.CreateIncident("Structure fire", "Engine 7")
	for index := range messageCount {
		user.SendMessage(team.ConversationID, fmt.Sprint("Report ", index))
	}
	return fixture{server: server, user: user, team: team}
}

func (f fixture) rotate(ctx context.Context, keys string) ([]keyrotation.Result, error) {
	keyring, err := encryption.ParseKeyring(keys)
	if err != nil {
		return nil, err
	}
	return keyrotation.Rotate(ctx, f.server.Pool, keyring, application.EncryptedColumns)
}

func TestRotatedDataIsReadableWithoutTheOldKey(t *testing.T) {
	f := setUp(t, 1)

	_, err := f.rotate(t.Context(), newKey+","+oldKey)

	require.NoError(t, err)
	user := f.user.SignInAgain(f.server.StartInstance("ENCRYPTION_KEYS=" + newKey))
	assert.Equal(t, "Report 0", user.ListMessages(f.team.ConversationID)[0].Body)
	assert.Equal(t, "Structure fire", user.GetSnapshot().Incidents[0].Title)
}

func TestRotationCoversTheLowestClientGeneratedID(t *testing.T) {
	f := setUp(t, 1)
	ciphertext, err := f.server.Keyring.Encrypt(uuid.Nil, []byte("Report"))
	require.NoError(t, err)
	f.server.Exec("UPDATE messages SET id = $1, body_ciphertext = $2 WHERE sender_id = $3", uuid.Nil, ciphertext, f.user.ID)

	_, err = f.rotate(t.Context(), newKey+","+oldKey)

	require.NoError(t, err)
	assert.Zero(t, f.server.CountRows(oldMessagesSQL))
}

func TestInterruptedRotationKeepsItsProgressAndResumes(t *testing.T) {
	f := setUp(t, 510)
	// The constraint fails the batch that holds the last row.
	var lastID string
	require.NoError(t, f.server.Pool.QueryRow(t.Context(), "SELECT max(id::text) FROM messages").Scan(&lastID))
	f.server.Exec("ALTER TABLE messages ADD CONSTRAINT interruption CHECK (id <> '" + lastID + "') NOT VALID")
	_, err := f.rotate(t.Context(), newKey+","+oldKey)
	require.Error(t, err)
	remainingCount := f.server.CountRows(oldMessagesSQL)
	require.Equal(t, f.server.CountRows("messages")-500, remainingCount)
	f.server.Exec("ALTER TABLE messages DROP CONSTRAINT interruption")

	results, err := f.rotate(t.Context(), newKey+","+oldKey)

	require.NoError(t, err)
	assert.Contains(t, results, keyrotation.Result{Table: "messages", Column: "body_ciphertext", ReencryptedCount: remainingCount})
	assert.Zero(t, f.server.CountRows(oldMessagesSQL))
}

func TestRotationWithoutTheOldKeyNamesItAndChangesNothing(t *testing.T) {
	f := setUp(t, 1)

	_, err := f.rotate(t.Context(), newKey)

	assert.ErrorContains(t, err, `no key with id "key-1"`)
	assert.Equal(t, f.server.CountRows("messages"), f.server.CountRows(oldMessagesSQL))
}

func TestRotationFailsWhileALockedRowKeepsTheOldKey(t *testing.T) {
	f := setUp(t, 1)
	tx, err := f.server.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = tx.Exec(t.Context(), "SELECT FROM messages LIMIT 1 FOR UPDATE")
	require.NoError(t, err)

	_, err = f.rotate(t.Context(), newKey+","+oldKey)

	assert.ErrorContains(t, err, "1 values are still under another key")
	require.NoError(t, tx.Rollback(t.Context()))
}

// A bytea column is a ciphertext unless its name says that it is a one-way digest.
func TestEveryEncryptedColumnIsRotated(t *testing.T) {
	t.Parallel()
	pool := databasetest.Open(t, databasetest.NewURL(t))

	rows, err := pool.Query(t.Context(), `SELECT table_name, column_name FROM information_schema.columns
		WHERE table_schema = 'public' AND data_type = 'bytea' AND column_name !~ '(^|_)(hash|hmac|digest)$'`)
	require.NoError(t, err)
	columns, err := pgx.CollectRows(rows, pgx.RowToStructByPos[encryption.Column])

	require.NoError(t, err)
	assert.ElementsMatch(t, columns, application.EncryptedColumns)
}
