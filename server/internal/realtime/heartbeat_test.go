package realtime

import (
	"bufio"
	"context"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/clock"
)

const tokenLifetime = time.Hour

type pipeHijacker struct {
	http.ResponseWriter
	conn net.Conn
}

func (h pipeHijacker) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return h.conn, bufio.NewReadWriter(bufio.NewReader(h.conn), bufio.NewWriter(h.conn)), nil
}

func acceptAnyToken(context.Context, string) (Identity, error) {
	return Identity{UserID: uuid.New(), ExpiresAt: time.Now().Add(tokenLifetime)}, nil
}

// dialInMemory uses a pipe, because the simulated time of synctest stops during network I/O.
func dialInMemory(t *testing.T) (*Hub, *websocket.Conn) {
	t.Helper()
	hub := NewHub(nil, "", clock.System{}, slog.New(slog.DiscardHandler))
	clientConn, serverConn := net.Pipe()
	go func() {
		if request, err := http.ReadRequest(bufio.NewReader(serverConn)); assert.NoError(t, err) {
			hub.AcceptSocket(pipeHijacker{httptest.NewRecorder(), serverConn}, request, acceptAnyToken)
		}
	}()

	dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return clientConn, nil }}
	socket, response, err := dialer.DialContext(t.Context(), "ws://pipe.test/ws", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(hub.goroutines.Wait)
	return hub, socket
}

func measureTimeUntilClose(socket *websocket.Conn) time.Duration {
	startedAt := time.Now()
	(&connection{socket: socket}).discardInput()
	return time.Since(startedAt)
}

func TestSocketThatNeverAuthenticatesIsClosed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, socket := dialInMemory(t)

		assert.Equal(t, 10*time.Second, measureTimeUntilClose(socket))
	})
}

func TestSocketThatAnswersPingsStaysOpenUntilTokenExpires(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, socket := dialInMemory(t)
		require.NoError(t, socket.WriteJSON(messageHeader{Type: "auth"}))

		assert.Equal(t, tokenLifetime, measureTimeUntilClose(socket))
	})
}

func TestSocketThatIgnoresPingsIsClosedAndRemoved(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub, socket := dialInMemory(t)
		require.NoError(t, socket.WriteJSON(messageHeader{Type: "auth"}))
		socket.SetPingHandler(func(string) error { return nil })

		assert.Equal(t, time.Minute, measureTimeUntilClose(socket))
		hub.goroutines.Wait()
		assert.Empty(t, hub.connections)
	})
}
