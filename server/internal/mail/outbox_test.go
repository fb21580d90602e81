package mail_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"readback/internal/apitest"
	"readback/internal/database"
	"readback/internal/mail"
)

const recipient = "chief@example.org"

func enqueueMail(t *testing.T, server *apitest.Server, message mail.Message) {
	require.NoError(t, database.Write(t.Context(), server.Pool, func(tx *database.Tx) error {
		return server.Mail.Enqueue(t.Context(), tx, message)
	}))
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	server := apitest.NewServer(t)

	enqueueMail(t, server, mail.Message{To: recipient, Subject: "Harbor\r\nX-Injected: yes", Body: "Text"})

	require.Empty(t, server.Mailbox.TakeMail(recipient).Header.Get("X-Injected"))
}

func TestMailOfRolledBackTransactionIsNotStored(t *testing.T) {
	server := apitest.NewServer(t)
	errRollback := errors.New("rolled back by the test")

	err := database.Write(t.Context(), server.Pool, func(tx *database.Tx) error {
		return errors.Join(server.Mail.Enqueue(t.Context(), tx, mail.Message{To: recipient}), errRollback)
	})

	require.ErrorIs(t, err, errRollback)
	require.Zero(t, server.CountRows("outgoing_mail"))
}

func TestMailStoredWithoutWorkersIsSentOnceByScans(t *testing.T) {
	stopped := apitest.NewServer(t)
	stopped.Stop()
	enqueueMail(t, stopped, mail.Message{To: recipient, Subject: "Stored"})

	for _, instance := range []*apitest.Server{stopped.StartInstance(), stopped.StartInstance()} {
		instance.RunScan(mail.ScanName)
	}

	apitest.WaitUntil(t, "the mail is sent", func() bool { return stopped.CountRows("outgoing_mail") == 0 })
	require.Len(t, stopped.Mailbox.ListUnread(), 1)
}

func TestMailPastItsLifetimeIsDeleted(t *testing.T) {
	server := apitest.NewServer(t)
	server.Stop()
	enqueueMail(t, server, mail.Message{To: recipient, Lifetime: time.Minute})

	server.Clock.Advance(time.Minute)
	server.RunScan(mail.ScanName)

	require.Zero(t, server.CountRows("outgoing_mail"))
}
