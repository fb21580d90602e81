// The setting lets TestMain replace the system's root certificates on every platform.
//go:debug x509usefallbackroots=1

package mail

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"log"
	"net"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"readback/internal/config"
)

const (
	smtpUsername = "readback"
	smtpPassword = "correct password"
)

var (
	testMessage = Message{To: "chief@example.org", Subject: "Subject", Body: "Text"}
	// serverTLS has a trusted certificate that names 127.0.0.1 but not localhost.
	serverTLS *tls.Config
)

func TestMain(m *testing.M) {
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	serverTLS = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())
	x509.SetFallbackRoots(roots)
	m.Run()
}

// relay is an SMTP server that accepts mail only after authentication. It serves one connection at a time.
type relay struct {
	settings        config.SMTP
	hasSeenPassword atomic.Bool
	isAuthenticated atomic.Bool
	receivedCount   atomic.Int32
}

// startRelay returns a relay whose settings are the correct ones for tlsMode.
func startRelay(t *testing.T, tlsMode string) *relay {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	r := &relay{settings: config.SMTP{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "readback@example.org",
		Username: smtpUsername, Password: smtpPassword, TLSMode: tlsMode,
	}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return r, nil }))
	server.ErrorLog = log.New(io.Discard, "", 0)
	switch tlsMode {
	case "tls":
		listener = tls.NewListener(listener, serverTLS)
	case "starttls":
		server.TLSConfig = serverTLS
	default:
		server.AllowInsecureAuth = true
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return r
}

func (r *relay) Reset()                               {}
func (r *relay) Logout() error                        { return nil }
func (r *relay) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (r *relay) AuthMechanisms() []string             { return []string{sasl.Plain} }

func (r *relay) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		r.hasSeenPassword.Store(true)
		if username != smtpUsername || password != smtpPassword {
			return smtp.ErrAuthFailed
		}
		r.isAuthenticated.Store(true)
		return nil
	}), nil
}

func (r *relay) Mail(string, *smtp.MailOptions) error {
	if !r.isAuthenticated.Load() {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (r *relay) Data(io.Reader) error {
	r.receivedCount.Add(1)
	return nil
}

func runForEachTLSMode(t *testing.T, test func(t *testing.T, relay *relay)) {
	for _, tlsMode := range []string{"starttls", "tls"} {
		t.Run(tlsMode, func(t *testing.T) { test(t, startRelay(t, tlsMode)) })
	}
}

func TestMailIsSentOverTLSWithCredentials(t *testing.T) {
	runForEachTLSMode(t, func(t *testing.T, relay *relay) {
		require.NoError(t, sendOverSMTP(t.Context(), relay.settings, testMessage))

		require.EqualValues(t, 1, relay.receivedCount.Load())
	})
}

func TestWrongPasswordFailsWithoutQuotingIt(t *testing.T) {
	runForEachTLSMode(t, func(t *testing.T, relay *relay) {
		relay.settings.Password = "wrong password"

		err := sendOverSMTP(t.Context(), relay.settings, testMessage)

		require.ErrorContains(t, err, "535")
		require.NotContains(t, err.Error(), relay.settings.Password)
	})
}

func TestCertificateOfAnotherHostIsRefused(t *testing.T) {
	runForEachTLSMode(t, func(t *testing.T, relay *relay) {
		relay.settings.Host = "localhost"

		err := sendOverSMTP(t.Context(), relay.settings, testMessage)

		require.ErrorAs(t, err, new(x509.HostnameError))
	})
}

func TestStartTLSModeRefusesServerWithoutTLS(t *testing.T) {
	relay := startRelay(t, "none")
	relay.settings.TLSMode = "starttls"

	require.ErrorContains(t, sendOverSMTP(t.Context(), relay.settings, testMessage), "STARTTLS")
}

func TestPasswordIsNotSentInClearText(t *testing.T) {
	relay := startRelay(t, "none")

	require.Error(t, sendOverSMTP(t.Context(), relay.settings, testMessage))

	require.False(t, relay.hasSeenPassword.Load())
}
