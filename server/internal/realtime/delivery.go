package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"runtime/debug"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
)

const (
	subscribeTimeout     = 2 * time.Second
	filterTimeout        = 5 * time.Second
	subscriptionCapacity = 4096
)

// Filter returns those of userIDs who may receive message at the moment of delivery.
type Filter[Message any] func(ctx context.Context, message Message, userIDs []uuid.UUID) ([]uuid.UUID, error)

// RegisterFilter narrows the recipients of a message type. Each instance calls filter once per
// message, with the recipients who are connected to it, and delivers to nobody if filter fails.
// Later messages wait for it, so it should make at most one query.
func RegisterFilter[Message any](hub *Hub, messageType string, filter Filter[Message]) {
	if hub.filters[messageType] != nil {
		panic("realtime: second filter for message type " + messageType)
	}
	hub.filters[messageType] = func(ctx context.Context, data json.RawMessage, userIDs []uuid.UUID) ([]uuid.UUID, error) {
		var message Message
		if err := json.Unmarshal(data, &message); err != nil {
			return nil, err
		}
		return filter(ctx, message, userIDs)
	}
}

// Start subscribes to Redis, and keeps trying in the background if it is down. The returned
// function closes every socket and ends the subscription; call it after the HTTP server stops.
func (h *Hub) Start(ctx context.Context) (stop func()) {
	ctx = context.WithoutCancel(ctx)
	subscription := h.redis.Subscribe(ctx, h.channel)
	if _, err := subscription.ReceiveTimeout(ctx, subscribeTimeout); err != nil {
		h.logger.WarnContext(ctx, "realtime subscription is not established", "error", err)
	}
	notifications := subscription.ChannelWithSubscriptions(redis.WithChannelSize(subscriptionCapacity))
	h.goroutines.Go(func() { h.receiveNotifications(ctx, notifications) })

	return func() {
		close(h.stopped)
		_ = subscription.Close()
		h.goroutines.Wait()
	}
}

func (h *Hub) receiveNotifications(ctx context.Context, notifications <-chan any) {
	for notification := range notifications {
		switch notification := notification.(type) {
		case *redis.Subscription:
			// The subscription was interrupted, so messages and disconnect requests may be lost.
			// Reconnecting makes every client authenticate and refetch.
			h.closeAllConnections(newCloseError(websocket.CloseServiceRestart, "messages may have been lost"))
		case *redis.Message:
			if err := h.deliverEnvelope(ctx, notification.Payload); err != nil {
				h.logger.ErrorContext(ctx, "realtime message dropped", "error", err)
			}
		}
	}
}

func (h *Hub) deliverEnvelope(ctx context.Context, payload string) (err error) {
	defer recoverPanic(&err)
	var e envelope
	if err := json.Unmarshal([]byte(payload), &e); err != nil {
		return fmt.Errorf("decode envelope: %w", err)
	}
	if e.IsDisconnect {
		h.visitConnections(e.UserIDs, func(c *connection) {
			if e.FamilyID == c.identity.FamilyID {
				c.close(newCloseError(CloseUnauthorized, "the access token was revoked"))
			}
		})
		return nil
	}

	userIDs := h.selectConnected(e.UserIDs)
	if filter := h.filters[e.Type]; filter != nil && len(userIDs) > 0 {
		ctx, cancel := context.WithTimeout(ctx, filterTimeout)
		defer cancel()
		if userIDs, err = filter(ctx, e.Message, userIDs); err != nil {
			return fmt.Errorf("filter recipients of %s: %w", e.Type, err)
		}
	}
	h.visitConnections(userIDs, func(c *connection) { c.send(e.Message) })
	return nil
}

// recoverPanic keeps a fault in a handler or filter from ending the process, as Gin does for requests.
func recoverPanic(err *error) {
	if recovered := recover(); recovered != nil {
		*err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
	}
}
