package apitest

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/app"
	"paceflock/server/internal/storetest"
)

// WithRedisDown points the server at a listener that closes every connection.
func WithRedisDown(tb testing.TB) Option {
	tb.Helper()
	proxy := NewRedisProxy(tb)
	proxy.SetDown(true)
	return proxy.Option
}

// WithRedisUnresponsive points the server at a listener that never answers.
func WithRedisUnresponsive(tb testing.TB) Option {
	tb.Helper()
	listener := listenOnLoopback(tb)
	return func(options *app.Options) { options.Config.RedisURL = "redis://" + listener.Addr().String() }
}

// RedisProxy simulates a Redis outage for one server, without affecting other tests.
type RedisProxy struct {
	// Option makes a server reach Redis through the proxy.
	Option Option

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

// NewRedisProxy starts a proxy that forwards connections until SetDown is called.
func NewRedisProxy(tb testing.TB) *RedisProxy {
	tb.Helper()
	upstream, err := redis.ParseURL(storetest.GetRedisURL())
	require.NoError(tb, err)
	proxyURL, err := url.Parse(storetest.GetRedisURL())
	require.NoError(tb, err)
	listener := listenOnLoopback(tb)
	proxyURL.Host = listener.Addr().String()

	proxy := &RedisProxy{Option: func(options *app.Options) { options.Config.RedisURL = proxyURL.String() }}
	go func() {
		for {
			conn, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(conn, upstream.Addr)
		}
	}()
	return proxy
}

// SetDown starts or ends an outage. Either way it drops the open connections, as a restart does.
func (p *RedisProxy) SetDown(isDown bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = isDown
	for _, conn := range p.connections {
		_ = conn.Close()
	}
	p.connections = nil
}

func (p *RedisProxy) forwardConnection(conn net.Conn, upstreamAddress string) {
	defer conn.Close()
	p.mutex.Lock()
	isDown := p.isDown
	p.connections = append(p.connections, conn)
	p.mutex.Unlock()
	if isDown {
		return
	}

	upstream, err := new(net.Dialer).Dial("tcp", upstreamAddress)
	if err != nil {
		return
	}
	defer upstream.Close()
	go func() { _, _ = io.Copy(conn, upstream) }()
	_, _ = io.Copy(upstream, conn)
}
