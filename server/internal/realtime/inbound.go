package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"golang.org/x/time/rate"

	"paceflock/server/internal/apperror"
)

const (
	readyMessage = `{"type":"ready"}`
	pongMessage  = `{"type":"pong"}`

	maxInboundBytes  = 4096
	inboundPerSecond = 5
	inboundBurst     = 50

	authTimeout    = 10 * time.Second
	handlerTimeout = 10 * time.Second
	// pongTimeout tolerates one lost ping.
	pongTimeout = 2*pingInterval + writeTimeout
)

type messageHeader struct {
	Type string `json:"type"`
}

// Handler processes a message from a signed-in user. An *apperror.Error is sent back as
// {type: "error", code, message}; the socket stays open after any error.
type Handler[Message any] func(ctx context.Context, userID uuid.UUID, message Message) error

// RegisterHandler sets the handler of an inbound message type. The messages of one socket are
// handled in order. They are only decoded, so handle must validate their values.
func RegisterHandler[Message any](hub *Hub, messageType string, handle Handler[Message]) {
	if hub.handlers[messageType] != nil {
		panic("realtime: second handler for message type " + messageType)
	}
	hub.handlers[messageType] = func(ctx context.Context, userID uuid.UUID, data json.RawMessage) error {
		var message Message
		if json.Unmarshal(data, &message) != nil {
			return apperror.Invalid("message", "has a property of the wrong type")
		}
		return handle(ctx, userID, message)
	}
}

// readMessages authenticates the connection, handles its messages and returns why it ended.
func (h *Hub) readMessages(ctx context.Context, c *connection, authenticate Authenticator) (err error) {
	c.socket.SetReadLimit(maxInboundBytes)
	if c.identity, err = h.readIdentity(ctx, c.socket, authenticate); err != nil {
		return err
	}
	if err := h.addConnection(c); err != nil {
		return err
	}
	defer h.removeConnection(c)

	expiryTimer := time.AfterFunc(c.identity.ExpiresAt.Sub(h.clock.Now()), func() {
		c.close(newCloseError(CloseUnauthorized, "the access token expired"))
	})
	defer expiryTimer.Stop()

	extendDeadline := func() error { return c.socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	c.socket.SetPongHandler(func(string) error { return extendDeadline() })
	limiter := rate.NewLimiter(inboundPerSecond, inboundBurst)
	for {
		if err := extendDeadline(); err != nil {
			return err
		}
		_, data, err := c.socket.ReadMessage()
		if err != nil {
			return err
		}
		if err := limiter.Wait(ctx); err != nil {
			return err
		}
		if err := h.handleMessage(ctx, c, data); err != nil {
			h.sendError(ctx, c, err)
		}
	}
}

func (h *Hub) readIdentity(ctx context.Context, socket *websocket.Conn, authenticate Authenticator) (Identity, error) {
	deadline := time.Now().Add(authTimeout)
	ctx, cancel := context.WithDeadline(ctx, deadline)
	defer cancel()
	if err := socket.SetReadDeadline(deadline); err != nil {
		return Identity{}, err
	}

	var message struct {
		messageHeader
		AccessToken string `json:"accessToken"`
	}
	if socket.ReadJSON(&message) != nil || message.Type != "auth" {
		return Identity{}, newCloseError(CloseUnauthorized, `the first message must have type "auth"`)
	}
	identity, err := authenticate(ctx, message.AccessToken)
	if apperror.HasKind(err, apperror.KindUnauthorized) {
		return Identity{}, newCloseError(CloseUnauthorized, "the access token was refused")
	}
	if err != nil {
		h.logger.ErrorContext(ctx, "socket authentication failed", "error", err)
		return Identity{}, newCloseError(websocket.CloseTryAgainLater, "the access token could not be verified")
	}
	return identity, nil
}

func (h *Hub) handleMessage(ctx context.Context, c *connection, data []byte) (err error) {
	defer recoverPanic(&err)
	var header messageHeader
	if json.Unmarshal(data, &header) != nil {
		return apperror.Invalid("message", "must be a JSON object")
	}
	// JavaScript cannot see ping frames, so the app detects a dead connection with this message.
	if header.Type == "ping" {
		c.send([]byte(pongMessage))
		return nil
	}
	handle := h.handlers[header.Type]
	if handle == nil {
		return apperror.Invalid("type", "is not a known message type")
	}

	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), handlerTimeout)
	defer cancel()
	return handle(ctx, c.identity.UserID, data)
}

func (h *Hub) sendError(ctx context.Context, c *connection, cause error) {
	fields := map[string]string{"code": "internal_error", "message": "internal server error"}
	if appErr, ok := errors.AsType[*apperror.Error](cause); ok {
		fields = map[string]string{"code": appErr.Code, "message": appErr.Message}
	} else {
		h.logger.ErrorContext(ctx, "socket message failed", "error", cause)
	}
	message, _ := encodeMessage("error", fields) // A map of strings always encodes.
	c.send(message)
}
