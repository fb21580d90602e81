package application_test

import (
	"io"
	"net"
	"net/http"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/eventlog"
)

// databaseProxy forwards to the test's PostgreSQL, and imitates an outage by closing connections.
type databaseProxy struct {
	url         string
	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

func startDatabaseProxy(t *testing.T, databaseURL string) *databaseProxy {
	target, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	address, err := url.Parse(databaseURL)
	require.NoError(t, err)
	address.Host = listener.Addr().String()
	proxy := &databaseProxy{url: address.String()}
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		proxy.setDown(true)
	})
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			proxy.forward(client, target)
		}
	}()
	return proxy
}

func (p *databaseProxy) forward(client net.Conn, target *pgconn.Config) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDown {
		client.Close()
		return
	}
	server, err := net.Dial(pgconn.NetworkAddress(target.Host, target.Port))
	if err != nil {
		client.Close()
		return
	}
	p.connections = append(p.connections, client, server)
	go copyUntilClosed(client, server)
	go copyUntilClosed(server, client)
}

func copyUntilClosed(destination, source net.Conn) {
	defer destination.Close()
	// The copy ends with an error whenever the proxy closes a connection.
	_, _ = io.Copy(destination, source)
}

func (p *databaseProxy) setDown(isDown bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = isDown
	for _, connection := range p.connections {
		connection.Close()
	}
	p.connections = nil
}

func TestPostgresOutageAnswers503AndSocketCatchesUpAfterwards(t *testing.T) {
	crew := apitest.NewCrew(t)
	proxy := startDatabaseProxy(t, crew.Server.Config.DatabaseURL)
	receiver := crew.Receiver.SignInAgain(crew.Server.StartInstance("DATABASE_URL=" + proxy.url))
	socket := receiver.OpenSocket()
	reply := receiver.NewMessageRequest(crew.ConversationID, "Retried")

	proxy.setDown(true)
	missed := crew.Sender.SendMessage(crew.ConversationID, "Through the other instance")
	for range 5 {
		receiver.Post("/messages", reply).RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeUnavailable)
	}
	receiver.Get("/readyz").RequireStatus(http.StatusServiceUnavailable)
	receiver.Get("/healthz").RequireStatus(http.StatusOK)
	proxy.setDown(false)
	apitest.WaitUntil(t, "the retry succeeds", func() bool { return receiver.Post("/messages", reply).Status == http.StatusOK })

	require.Equal(t, missed.ID, apitest.ReadEventData[api.Message](socket, eventlog.MessageCreated).ID)
	require.Equal(t, reply.ID, apitest.ReadEventData[api.Message](socket, eventlog.MessageCreated).ID)
}
