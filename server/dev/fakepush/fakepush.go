// Package fakepush is the push transport of development. It prints each push, and hands it to the
// app's push fake (dev/fakes/push.js) over a WebSocket.
package fakepush

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"paceflock/server/internal/notification"
)

// maxQueuedCount is the number of pushes that are kept for a device whose app is closed.
const maxQueuedCount = 100

type content struct {
	ID    uuid.UUID `json:"id"`
	Title string    `json:"title"`
	Body  string    `json:"body"`
	URL   string    `json:"url"`
}

// Gateway implements notification.PushGateway.
type Gateway struct {
	log    io.Writer
	mutex  sync.Mutex
	queues map[string]chan content
}

// NewGateway returns a Gateway that prints its pushes to log.
func NewGateway(log io.Writer) *Gateway {
	return &Gateway{log: log, queues: map[string]chan content{}}
}

// Register accepts every token.
func (g *Gateway) Register(context.Context, string) error {
	return nil
}

// Send queues payload for each of its devices whose queue is not full.
func (g *Gateway) Send(_ context.Context, userID uuid.UUID, payload notification.Payload) error {
	fmt.Fprintf(g.log, "Push to %s: %q %q\n", userID, payload.Title, payload.Body)
	for _, token := range payload.Tokens {
		select {
		case g.getQueue(token) <- content{ID: payload.ID, Title: payload.Title, Body: payload.Body, URL: payload.URL}:
		default:
		}
	}
	return nil
}

// WrapHandler adds the WebSocket endpoint GET /dev/push?token= to next.
func (g *Gateway) WrapHandler(next http.Handler) http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("GET /dev/push", g.serveDevice)
	mux.Handle("/", next)
	return mux
}

func (g *Gateway) serveDevice(w http.ResponseWriter, r *http.Request) {
	// The token is the credential, so the preview may connect from any origin.
	upgrader := websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}
	conn, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		return
	}
	defer conn.Close()

	closed := make(chan struct{})
	go func() {
		// The device sends nothing, so this returns when it disconnects.
		_, _, _ = conn.NextReader()
		close(closed)
	}()

	queue := g.getQueue(r.URL.Query().Get("token"))
	for {
		select {
		case <-closed:
			return
		case push := <-queue:
			if conn.WriteJSON(push) != nil {
				return
			}
		}
	}
}

func (g *Gateway) getQueue(token string) chan content {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if g.queues[token] == nil {
		g.queues[token] = make(chan content, maxQueuedCount)
	}
	return g.queues[token]
}
