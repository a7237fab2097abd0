package realtime_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/app"
	"paceflock/server/internal/realtime"
)

func dialAndSend(client *apitest.Client, message any) *apitest.Socket {
	socket := client.Dial()
	socket.Send(message)
	return socket
}

func newAuthMessage(accessToken string) apitest.JSON {
	return apitest.JSON{"type": "auth", "accessToken": accessToken}
}

func TestFirstMessageMustHoldValidToken(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")

	for _, message := range []any{newAuthMessage("invalid"), apitest.JSON{"type": "ping", "accessToken": ana.AccessToken}, "text"} {
		dialAndSend(ana, message).RequireClose(realtime.CloseUnauthorized)
	}
}

func TestDatabaseFailureIsNotReportedAsRefusedToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	require.NoError(t, server.DB.Exec("ALTER TABLE token_families RENAME TO renamed").Error)

	dialAndSend(ana, newAuthMessage(ana.AccessToken)).RequireClose(websocket.CloseTryAgainLater)
}

func TestSocketClosesWhenTokenExpires(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(options *app.Options) { options.Config.AccessTokenTTL = time.Minute })
	ana := server.SignUp("Ana")
	server.Clock.Advance(time.Minute - 500*time.Millisecond)

	ana.Connect().RequireClose(realtime.CloseUnauthorized)
}

func TestRevocationClosesSocketsOnAllInstances(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	local, remote := ana.Connect(), ana.WithServer(server.StartInstance()).Connect()
	otherUserSocket := server.SignUp("Ben").Connect()

	ana.Post("/auth/logout", oapi.RefreshTokenInput{RefreshToken: ana.RefreshToken}).RequireStatus(http.StatusNoContent)

	local.RequireClose(realtime.CloseUnauthorized)
	remote.RequireClose(realtime.CloseUnauthorized)
	assert.Empty(t, otherUserSocket.Drain())
}

func TestSocketsPerUserAreLimited(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	for range 20 {
		ana.Connect()
	}

	dialAndSend(ana, newAuthMessage(ana.AccessToken)).RequireClose(websocket.CloseTryAgainLater)
}

func TestShutdownClosesSockets(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	authenticated, unauthenticated := server.SignUp("Ana").Connect(), server.Anonymous().Dial()

	server.Stop()

	authenticated.RequireClose(websocket.CloseGoingAway)
	unauthenticated.RequireClose(websocket.CloseGoingAway)
}

func TestInterruptedSubscriptionMakesClientsReconnect(t *testing.T) {
	t.Parallel()
	proxy := apitest.NewRedisProxy(t)
	server := apitest.NewServer(t, proxy.Option)
	ana := server.SignUp("Ana")
	socket := ana.Connect()

	proxy.SetDown(true)
	proxy.SetDown(false)

	socket.RequireClose(websocket.CloseServiceRestart)
	assert.Empty(t, ana.Connect().Drain())
}
