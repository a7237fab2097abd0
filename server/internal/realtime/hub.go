// Package realtime carries JSON messages of the form {type, ...fields} over WebSockets. Messages
// pass through Redis pub/sub, so they reach a user on any instance. Delivery is in order and at
// most once: a client refetches its state whenever it connects.
package realtime

import (
	"encoding/json"
	"log/slog"
	"net/http"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"

	"paceflock/server/internal/clock"
)

const (
	maxConnectionsPerUser = 20
	ioBufferBytes         = 1024
)

// Hub holds the sockets of one instance. Register handlers and filters before calling Start.
type Hub struct {
	redis    *redis.Client
	channel  string
	clock    clock.Clock
	logger   *slog.Logger
	upgrader websocket.Upgrader

	handlers map[string]Handler[json.RawMessage]
	filters  map[string]Filter[json.RawMessage]

	// stopped is closed at shutdown, which then waits for goroutines.
	stopped    chan struct{}
	goroutines sync.WaitGroup

	mutex sync.RWMutex
	// connections holds the authenticated connections by user ID.
	connections map[uuid.UUID][]*connection
}

// NewHub returns a Hub that exchanges messages with the hubs that have the same prefix.
func NewHub(client *redis.Client, prefix string, clk clock.Clock, logger *slog.Logger) *Hub {
	return &Hub{
		redis:   client,
		channel: prefix + ":realtime",
		clock:   clk,
		logger:  logger,
		upgrader: websocket.Upgrader{
			ReadBufferSize:  ioBufferBytes,
			WriteBufferSize: ioBufferBytes,
			WriteBufferPool: &sync.Pool{},
			// Origin checks protect cookies. A socket here has no authority until it sends a token.
			CheckOrigin: func(*http.Request) bool { return true },
		},
		handlers:    map[string]Handler[json.RawMessage]{},
		filters:     map[string]Filter[json.RawMessage]{},
		stopped:     make(chan struct{}),
		connections: map[uuid.UUID][]*connection{},
	}
}

func (h *Hub) addConnection(c *connection) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := c.identity.UserID
	if len(h.connections[userID]) >= maxConnectionsPerUser {
		return newCloseError(websocket.CloseTryAgainLater, "the limit is %d sockets per user", maxConnectionsPerUser)
	}
	h.connections[userID] = append(h.connections[userID], c)
	// Queued under the lock, so that it precedes every published message and none after it is missed.
	c.send([]byte(readyMessage))
	return nil
}

func (h *Hub) removeConnection(c *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := c.identity.UserID
	h.connections[userID] = slices.DeleteFunc(h.connections[userID], func(other *connection) bool { return other == c })
	if len(h.connections[userID]) == 0 {
		delete(h.connections, userID)
	}
}

// selectConnected returns the distinct users among userIDs who have a socket on this instance.
func (h *Hub) selectConnected(userIDs []uuid.UUID) []uuid.UUID {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	var connected []uuid.UUID
	isSelected := map[uuid.UUID]bool{}
	for _, userID := range userIDs {
		if len(h.connections[userID]) > 0 && !isSelected[userID] {
			isSelected[userID] = true
			connected = append(connected, userID)
		}
	}
	return connected
}

// visitConnections calls visit, which must not block, for each connection of the users.
func (h *Hub) visitConnections(userIDs []uuid.UUID, visit func(*connection)) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, userID := range userIDs {
		for _, c := range h.connections[userID] {
			visit(c)
		}
	}
}

func (h *Hub) closeAllConnections(cause error) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, connections := range h.connections {
		for _, c := range connections {
			c.close(cause)
		}
	}
}
