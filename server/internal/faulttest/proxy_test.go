package faulttest

import (
	"context"
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// proxy forwards TCP connections. It keeps its port through an outage, so no other process can take it.
type proxy struct {
	t       *testing.T
	address string

	mutex  sync.Mutex
	target string
	// connectionCtx ends when an outage begins.
	connectionCtx    context.Context
	closeConnections context.CancelFunc
}

func startProxy(t *testing.T, target string) *proxy {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	p := &proxy{t: t, address: listener.Addr().String(), target: target}
	p.endOutage()
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go p.forwardConnection(client)
		}
	}()
	return p
}

// beginOutage closes the open connections, and each new one until endOutage.
func (p *proxy) beginOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.closeConnections()
}

func (p *proxy) endOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connectionCtx, p.closeConnections = context.WithCancel(p.t.Context())
}

func (p *proxy) setTarget(target string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.target = target
}

func (p *proxy) forwardConnection(client net.Conn) {
	defer client.Close()
	p.mutex.Lock()
	target := p.target
	ctx, cancel := context.WithCancel(p.connectionCtx)
	p.mutex.Unlock()
	defer cancel()

	server, err := new(net.Dialer).DialContext(ctx, "tcp", target)
	if err != nil {
		return
	}
	defer server.Close()
	copyUntilClosed := func(destination, source net.Conn) {
		_, _ = io.Copy(destination, source)
		cancel()
	}
	go copyUntilClosed(server, client)
	go copyUntilClosed(client, server)
	<-ctx.Done()
}
