package faulttest

import (
	"net/http"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/database/databasetest"
	"readback/internal/eventlog"
)

func TestRestoreAndEpochRotationExpireCursorThatLogReachesAgain(t *testing.T) {
	d := newDeployment(t)
	running := d.startInstance()
	sender, receiver := d.senders[0], d.receivers[0]
	backupPath := d.dumpDatabase()
	sender.SendMessage(d.team.ConversationID, "After the backup")
	cursor := receiver.GetSnapshot().Cursor
	d.killInstance(running)

	d.restoreDatabase(backupPath)
	d.startInstance()
	// This message takes the lost one's sequence, so only the epoch shows that the cursor would skip it.
	sender.SendMessage(d.team.ConversationID, "After the restore")

	receiver.Get("/events?cursor="+cursor).RequireProblem(http.StatusGone, api.ProblemCodeCursorExpired)
}

func TestRestoredServerContinuesFromBackup(t *testing.T) {
	d := newDeployment(t)
	running := d.startInstance()
	sender, receiver := d.senders[0], d.receivers[0]
	kept := sender.SendAckRequiredMessage(d.team.ConversationID, "Before the backup")
	ack := apitest.Decode[api.Acknowledgement](receiver.Acknowledge(kept.ID))
	backupPath := d.dumpDatabase()
	sender.SendMessage(d.team.ConversationID, "After the backup")
	d.killInstance(running)

	d.restoreDatabase(backupPath)
	d.startInstance()

	socket := receiver.OpenSocket()
	unsent := sender.SendMessage(d.team.ConversationID, "Queued during the restore")
	require.Equal(t, unsent.ID, apitest.ReadEventData[api.Message](socket, eventlog.MessageCreated).ID)
	history := receiver.ListMessages(d.team.ConversationID)
	require.Len(t, history, 2)
	require.Equal(t, []string{unsent.Body, kept.Body}, []string{history[0].Body, history[1].Body})
	require.Equal(t, []api.Acknowledgement{ack}, history[1].Acks)
}

func (d *deployment) dumpDatabase() (backupPath string) {
	backupPath = filepath.Join(d.t.TempDir(), "readback.dump")
	runCommand(d.t, exec.Command("pg_dump", "--format=custom", "--file", backupPath, removePoolParameters(d.Config.DatabaseURL)))
	return backupPath
}

// restoreDatabase follows docs/deployment.md: it restores into an empty database, then rotates the epoch.
func (d *deployment) restoreDatabase(backupPath string) {
	databaseURL := databasetest.NewUnmigratedURL(d.t)
	runCommand(d.t, exec.Command("pg_restore", "--no-owner", "--single-transaction", "--dbname", removePoolParameters(databaseURL), backupPath))
	d.environment["DATABASE_URL"] = databaseURL
	runCommand(d.t, d.newReadbackCommand("epoch", "rotate"))
}

// removePoolParameters is needed because libpq refuses pool_max_conns.
func removePoolParameters(databaseURL string) string {
	withoutQuery, _, _ := strings.Cut(databaseURL, "?")
	return withoutQuery
}
