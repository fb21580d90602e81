package application_test

import (
	"crypto/x509"
	"encoding/pem"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/application"
	"readback/internal/database/databasetest"
	"readback/internal/eventlog"
)

func writePEM(t *testing.T, blockType string, content []byte) string {
	path := filepath.Join(t.TempDir(), "file.pem")
	require.NoError(t, os.WriteFile(path, pem.EncodeToMemory(&pem.Block{Type: blockType, Bytes: content}), 0o600))
	return path
}

func TestServerSpeaksTLS(t *testing.T) {
	// httptest supplies a certificate for 127.0.0.1 and a client that trusts it.
	source := httptest.NewTLSServer(nil)
	defer source.Close()
	key, err := x509.MarshalPKCS8PrivateKey(source.TLS.Certificates[0].PrivateKey)
	require.NoError(t, err)
	crew := apitest.NewCrew(t, "TLS_CERT_FILE="+writePEM(t, "CERTIFICATE", source.Certificate().Raw), "TLS_KEY_FILE="+writePEM(t, "PRIVATE KEY", key))
	crew.Server.URL = strings.Replace(crew.Server.URL, "http:", "https:", 1)

	for _, isHTTP2 := range []bool{false, true} {
		tlsConfig := source.Client().Transport.(*http.Transport).TLSClientConfig.Clone()
		crew.Server.HTTPClient.Transport = &http.Transport{TLSClientConfig: tlsConfig, ForceAttemptHTTP2: isHTTP2}

		require.Equal(t, "Over TLS", crew.Sender.SendMessage(crew.ConversationID, "Over TLS").Body)
	}
}

func TestRunRefusesUnmigratedDatabase(t *testing.T) {
	settings := apitest.NewServer(t).Config
	settings.DatabaseURL = databasetest.NewUnmigratedURL(t)
	app, err := application.Open(t.Context(), settings, application.Options{})
	require.NoError(t, err)
	defer app.Close()

	require.ErrorContains(t, app.Run(t.Context(), application.RunOptions{}), "readback migrate")
}

func TestShutdownLetsRequestInProgressFinish(t *testing.T) {
	crew := apitest.NewCrew(t)
	response := make(chan apitest.Response, 1)

	// The message cannot commit while this transaction holds the agency's counter.
	crew.Agency.Append(func(*eventlog.Tx) error {
		go func() {
			response <- crew.Sender.Post("/messages", crew.Sender.NewMessageRequest(crew.ConversationID, "In progress"))
		}()
		apitest.WaitUntil(t, "the message waits for the counter", func() bool {
			return crew.Server.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") > 0
		})
		go crew.Server.Stop()
		apitest.WaitUntil(t, "the listener is closed", func() bool {
			connection, err := net.Dial("tcp", strings.TrimPrefix(crew.Server.URL, "http://"))
			return err != nil || connection.Close() != nil
		})
		return nil
	})

	(<-response).RequireStatus(http.StatusOK)
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	crew := apitest.NewCrew(t, "METRICS_ADDRESS="+listener.Addr().String())
	crew.Receiver.OpenSocket()
	crew.Sender.Get("/metrics").RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)

	response, err := http.Get("http://" + listener.Addr().String() + "/metrics")

	require.NoError(t, err)
	defer response.Body.Close()
	metrics, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.Contains(t, string(metrics), "readback_websockets_open 1")
	require.Contains(t, string(metrics), `readback_http_request_duration_seconds_count{route="unmatched",status="404"} 1`)
}
