// Package notificationtest lets tests read inboxes and observe pushes.
//
//	gateway := &notificationtest.Gateway{}
//	server := apitest.NewServer(t, gateway.Install)
//	notificationtest.RegisterDevice(ana)
//	...
//	server.WaitForJobs()
//	pushes := gateway.ListSent(ana.ID)
package notificationtest

import (
	"context"
	"crypto/rand"
	"errors"
	"net/http"
	"slices"
	"sync"

	"github.com/google/uuid"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/app"
	"paceflock/server/internal/notification"
)

// Gateway is a notification.PushGateway that records what it sends.
type Gateway struct {
	// FailureCount is the number of first calls to Send that fail.
	FailureCount int

	mutex        sync.Mutex
	attemptCount int
	sent         map[uuid.UUID][]notification.Payload
}

// Install is an apitest.Option.
func (g *Gateway) Install(options *app.Options) {
	options.PushGateway = g
}

// Register accepts every token.
func (g *Gateway) Register(context.Context, string) error {
	return nil
}

// Send records payload, unless the call is one of the first FailureCount.
func (g *Gateway) Send(_ context.Context, userID uuid.UUID, payload notification.Payload) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.attemptCount++
	if g.attemptCount <= g.FailureCount {
		return errors.New("simulated transport failure")
	}
	if g.sent == nil {
		g.sent = map[uuid.UUID][]notification.Payload{}
	}
	g.sent[userID] = append(g.sent[userID], payload)
	return nil
}

// ListSent returns the pushes that were sent to the user.
func (g *Gateway) ListSent(userID uuid.UUID) []notification.Payload {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.sent[userID])
}

// CountAttempts returns the number of calls to Send.
func (g *Gateway) CountAttempts() int {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return g.attemptCount
}

// RegisterDevice gives the client's device a push token, which it returns.
func RegisterDevice(client *apitest.Client) string {
	token := rand.Text()
	client.Put("/me/push-token", oapi.PushToken{Token: token}).RequireStatus(http.StatusNoContent)
	return token
}

// ListInbox returns the first page of the client's notifications.
func ListInbox(client *apitest.Client) []oapi.Notification {
	return apitest.Decode[oapi.NotificationPage](client.Get("/notifications")).Items
}
