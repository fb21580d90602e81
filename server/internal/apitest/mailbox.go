package apitest

import (
	"errors"
	"regexp"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"readback/internal/smtpsink"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Mailbox holds the mail that the server has sent.
type Mailbox struct {
	// IsRefusing makes the SMTP server refuse every message.
	IsRefusing atomic.Bool

	t      testing.TB
	sink   *smtpsink.Sink
	mutex  sync.Mutex
	unread []smtpsink.Mail
}

func newMailbox(t testing.TB) *Mailbox {
	mailbox := &Mailbox{t: t}
	sink, err := smtpsink.Start(mailbox.receive)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, sink.Close()) })
	mailbox.sink = sink
	return mailbox
}

func (m *Mailbox) receive(mail smtpsink.Mail) error {
	if m.IsRefusing.Load() {
		return errors.New("the mailbox is refusing mail")
	}
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.unread = append(m.unread, mail)
	return nil
}

// ListUnread returns the mail that TakeMail has not returned.
func (m *Mailbox) ListUnread() []smtpsink.Mail {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Clone(m.unread)
}

// TakeMail waits for mail to the address, then removes and returns the oldest.
func (m *Mailbox) TakeMail(address string) smtpsink.Mail {
	m.t.Helper()
	var taken smtpsink.Mail
	WaitUntil(m.t, "mail arrives for "+address, func() bool {
		m.mutex.Lock()
		defer m.mutex.Unlock()
		index := slices.IndexFunc(m.unread, func(mail smtpsink.Mail) bool { return mail.To == address })
		if index >= 0 {
			taken = m.unread[index]
			m.unread = slices.Delete(m.unread, index, index+1)
		}
		return index >= 0
	})
	return taken
}

// TakeCode returns the sign-in code in the next mail to the address.
func (m *Mailbox) TakeCode(address string) string {
	m.t.Helper()
	return codePattern.FindString(m.TakeMail(address).Body)
}
