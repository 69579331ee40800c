package postgrestest

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// ProxyMode is how a Proxy treats connections.
type ProxyMode int

// The proxy modes.
const (
	// Forwarding is a running server.
	Forwarding ProxyMode = iota
	// Refusing is a stopped server.
	Refusing
	// Unresponsive is a server that accepts connections and never answers.
	Unresponsive
)

// Proxy simulates a PostgreSQL outage for one test, without stopping the real server.
type Proxy struct {
	// URL reaches the database through the proxy.
	URL string

	network, address string
	mutex            sync.Mutex
	mode             ProxyMode
	connections      []net.Conn
}

// StartProxy forwards to databaseURL until the test ends.
func StartProxy(t testing.TB, databaseURL string) *Proxy {
	t.Helper()
	config, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	proxyURL := url.URL{
		Scheme: "postgres",
		User:   url.UserPassword(config.User, config.Password),
		Host:   listener.Addr().String(),
		Path:   "/" + config.Database,
	}
	proxy := &Proxy{URL: proxyURL.String()}
	proxy.network, proxy.address = pgconn.NetworkAddress(config.Host, config.Port)
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		proxy.SetMode(Refusing)
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.handleConnection(client)
		}
	}()
	return proxy
}

// SetMode closes the open connections, and applies mode to new ones.
func (p *Proxy) SetMode(mode ProxyMode) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		connection.Close()
	}
	p.mode, p.connections = mode, nil
}

func (p *Proxy) handleConnection(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	switch p.mode {
	case Unresponsive:
	case Refusing:
		client.Close()
	case Forwarding:
		server, err := net.Dial(p.network, p.address)
		if err != nil {
			client.Close()
			return
		}
		go forwardBytes(server, client)
		go forwardBytes(client, server)
	}
}

func forwardBytes(destination, source net.Conn) {
	defer destination.Close()
	_, _ = io.Copy(destination, source)
}
