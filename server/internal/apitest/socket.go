package apitest

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

const (
	waitTimeout   = 10 * time.Second
	inboxCapacity = 256
)

// Message is a message that a Socket received.
type Message struct {
	Type string
	// JSON is the whole message.
	JSON string
}

// Socket is a client's WebSocket connection.
type Socket struct {
	tb     testing.TB
	client *Client
	conn   *websocket.Conn
	inbox  chan Message
	// readErr is set before inbox is closed.
	readErr error
}

// Connect opens an authenticated socket, which receives every message published from now on.
func (c *Client) Connect() *Socket {
	c.server.tb.Helper()
	socket := c.Dial()
	socket.Send(JSON{"type": "auth", "accessToken": c.AccessToken})
	Receive[JSON](socket, "ready")
	return socket
}

// Dial opens a socket without authenticating it.
func (c *Client) Dial() *Socket {
	tb := c.server.tb
	tb.Helper()
	url := "ws" + strings.TrimPrefix(c.server.URL, "http") + "/ws"
	conn, response, err := new(websocket.Dialer).DialContext(tb.Context(), url, nil)
	require.NoError(tb, err)
	require.NoError(tb, response.Body.Close())

	socket := &Socket{tb: tb, client: c, conn: conn, inbox: make(chan Message, inboxCapacity)}
	go socket.readMessages()
	tb.Cleanup(socket.Close)
	return socket
}

// Send sends message as JSON.
func (s *Socket) Send(message any) {
	s.tb.Helper()
	require.NoError(s.tb, s.conn.WriteJSON(message))
}

// Close drops the connection without a close frame, as a phone that loses its signal does.
func (s *Socket) Close() {
	_ = s.conn.Close()
}

// Receive waits for the next message of a type, and discards those of other types before it.
func Receive[T any](socket *Socket, messageType string) T {
	socket.tb.Helper()
	messages := socket.readThrough(messageType)
	return decodeJSON[T](socket.tb, []byte(messages[len(messages)-1].JSON))
}

// Drain returns the unread messages among all that were published before the call. It shows that a
// message was not delivered without sleeping, because a marker published now arrives after them.
func (s *Socket) Drain() []Message {
	s.tb.Helper()
	markerType := "test.marker." + uuid.NewString()
	require.NoError(s.tb, s.client.server.Hub.Publish(s.tb.Context(), []uuid.UUID{s.client.ID}, markerType, nil))

	var messages []Message
	for _, message := range s.readThrough(markerType) {
		// The markers for the user's other sockets arrive here too.
		if !strings.HasPrefix(message.Type, "test.marker.") {
			messages = append(messages, message)
		}
	}
	return messages
}

// RequireClose fails the test unless the server closes the socket with the expected code.
func (s *Socket) RequireClose(expectedCode int) {
	s.tb.Helper()
	for isOpen := true; isOpen; {
		_, isOpen = s.readNext("a close frame")
	}
	require.True(s.tb, websocket.IsCloseError(s.readErr, expectedCode), "expected close code %d, got %v", expectedCode, s.readErr)
}

func (s *Socket) readThrough(messageType string) []Message {
	s.tb.Helper()
	var messages []Message
	for {
		message, isOpen := s.readNext(messageType)
		if !isOpen {
			s.tb.Fatalf("the socket closed before %s arrived: %v", messageType, s.readErr)
		}
		messages = append(messages, message)
		if message.Type == messageType {
			return messages
		}
	}
}

func (s *Socket) readNext(expected string) (message Message, isOpen bool) {
	s.tb.Helper()
	select {
	case message, isOpen = <-s.inbox:
	case <-time.After(waitTimeout):
		s.tb.Fatalf("%s did not arrive within %s", expected, waitTimeout)
	}
	return message, isOpen
}

func (s *Socket) readMessages() {
	defer close(s.inbox)
	for {
		var data []byte
		if _, data, s.readErr = s.conn.ReadMessage(); s.readErr != nil {
			return
		}
		var header struct{ Type string }
		if s.readErr = json.Unmarshal(data, &header); s.readErr != nil {
			return
		}
		s.inbox <- Message{Type: header.Type, JSON: string(data)}
	}
}
