package realtime

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

// CloseUnauthorized is the close code for an access token that is missing, expired or revoked.
const CloseUnauthorized = 4401

const (
	outboxCapacity = 256
	pingInterval   = 25 * time.Second
	writeTimeout   = 10 * time.Second
	closeTimeout   = time.Second
)

// Identity describes the holder of an access token.
type Identity struct {
	UserID    uuid.UUID
	FamilyID  uuid.UUID
	ExpiresAt time.Time
}

// Authenticator verifies an access token, and returns a KindUnauthorized error to refuse it.
type Authenticator func(ctx context.Context, accessToken string) (Identity, error)

// connection is one socket, served by a reading and a writing goroutine.
type connection struct {
	socket   *websocket.Conn
	identity Identity
	outbox   chan []byte
	// close ends the connection without blocking. A *websocket.CloseError sets the close code.
	close context.CancelCauseFunc
}

func newCloseError(code int, format string, args ...any) error {
	return &websocket.CloseError{Code: code, Text: fmt.Sprintf(format, args...)}
}

// AcceptSocket upgrades the request and serves the socket in the background. Returning at once
// frees the request's buffers and stack, which are larger than the socket's own.
func (h *Hub) AcceptSocket(writer http.ResponseWriter, request *http.Request, authenticate Authenticator) {
	// The HTTP server stops tracking the request at the upgrade, so shutdown must count it before.
	h.goroutines.Add(1)
	defer h.goroutines.Done()

	socket, err := h.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has sent the error response.
	}
	h.goroutines.Go(func() { h.serveSocket(socket, authenticate) })
}

func (h *Hub) serveSocket(socket *websocket.Conn, authenticate Authenticator) {
	defer socket.Close()
	ctx, cancel := context.WithCancelCause(context.Background())
	c := &connection{socket: socket, outbox: make(chan []byte, outboxCapacity), close: cancel}

	readDone := make(chan struct{})
	h.goroutines.Go(func() {
		defer close(readDone)
		c.close(h.readMessages(ctx, c, authenticate))
		c.discardInput()
	})
	c.close(c.writeMessages(ctx, h.stopped))

	// Code 1006 stands for a lost connection and is not allowed in a frame.
	closeErr, ok := errors.AsType[*websocket.CloseError](context.Cause(ctx))
	if !ok || closeErr.Code == websocket.CloseAbnormalClosure {
		return
	}
	frame := websocket.FormatCloseMessage(closeErr.Code, closeErr.Text)
	_ = socket.WriteControl(websocket.CloseMessage, frame, time.Now().Add(closeTimeout))
	// Closing with unread input resets the TCP connection, and the client would miss the close code.
	select {
	case <-readDone:
	case <-time.After(closeTimeout):
	}
}

// send queues a message without blocking. A client that cannot keep up is disconnected, so that it
// refetches instead of silently missing messages.
func (c *connection) send(message []byte) {
	select {
	case c.outbox <- message:
	default:
		c.close(newCloseError(websocket.CloseTryAgainLater, "more than %d messages are unsent", outboxCapacity))
	}
}

func (c *connection) writeMessages(ctx context.Context, stopped <-chan struct{}) error {
	ticker := time.NewTicker(pingInterval)
	defer ticker.Stop()
	for {
		var err error
		select {
		case message := <-c.outbox:
			err = c.writeFrame(websocket.TextMessage, message)
		case <-ticker.C:
			err = c.writeFrame(websocket.PingMessage, nil)
		case <-stopped:
			err = newCloseError(websocket.CloseGoingAway, "the server is shutting down")
		case <-ctx.Done():
			err = context.Cause(ctx)
		}
		if err != nil {
			return err
		}
	}
}

func (c *connection) writeFrame(frameType int, data []byte) error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return c.socket.WriteMessage(frameType, data)
}

func (c *connection) discardInput() {
	for {
		if _, _, err := c.socket.NextReader(); err != nil {
			return
		}
	}
}
