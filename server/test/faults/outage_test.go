//go:build faults

package faults_test

import (
	"net/http"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
)

var healthRequest = request{method: http.MethodGet, path: "/healthz"}

// The app signs out when a refresh is rejected, but not when the server is unavailable.
func TestPostgresOutageSignsNobodyOut(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	ana := d.signUp()
	refresh := request{http.MethodPost, "/auth/refresh", oapi.RefreshTokenInput{RefreshToken: ana.RefreshToken}}

	d.postgres.stop(syscall.SIGINT)
	waitUntil(t, "the refresh is answered with 503", func() bool {
		result := ana.send(t.Context(), refresh)
		require.GreaterOrEqual(t, result.status, http.StatusInternalServerError, result)
		return result.status == http.StatusServiceUnavailable
	})
	d.postgres.start()

	waitUntil(t, "the refresh succeeds", func() bool { return ana.send(t.Context(), refresh).isSuccess() })
}

func TestMessagesResumeAfterRedisRestart(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	ana := d.signUp()
	sockets := ana.connectToEachInstance()

	d.redis.stop(syscall.SIGKILL)
	d.redis.start()

	for _, socket := range sockets {
		_, _, err := socket.ReadMessage()
		require.True(t, websocket.IsCloseError(err, websocket.CloseServiceRestart), err)
	}
	// After many failed dials, go-redis can restore the subscription a second before its pool.
	waitUntil(t, "both instances reach Redis", func() bool {
		first, second := ana.send(t.Context(), healthRequest), ana.send(t.Context(), healthRequest)
		return strings.Contains(first.body, `"ok"`) && strings.Contains(second.body, `"ok"`)
	})
	sockets = ana.connectToEachInstance()
	ana.requireSuccess(request{method: http.MethodDelete, path: "/plans/" + uuid.NewString()})
	for _, socket := range sockets {
		assert.Equal(t, "plan.changed", readMessageType(t, socket))
	}
}

func TestJobsResumeAfterRedisRestart(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	d.signUp()

	d.redis.stop(syscall.SIGKILL)
	_, err := d.db.ExecContext(t.Context(), "UPDATE token_families SET expires_at = '2000-01-01'")
	require.NoError(t, err)
	d.redis.start()

	waitUntil(t, "a periodic job deletes the expired token family", func() bool {
		return queryValue[int](d, "SELECT count(*) FROM token_families") == 0
	})
}

// To PostgreSQL, a frozen instance looks like one whose host lost power: its connections stay open.
func TestFrozenInstanceDoesNotBlockUploadForever(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	ana := d.signUp()
	ana.addresses = d.addresses[:1]
	requests := listUploadRequests(buildUpload(0))
	finish := requests[len(requests)-1]
	ana.requireSuccess(requests[:len(requests)-1]...)
	releaseLock := d.lockTable("badge_weeks")
	go ana.send(t.Context(), finish)
	d.waitForBlockedInstances(1)

	d.instances[0].sendSignal(syscall.SIGSTOP)
	releaseLock()

	rerouted := &phone{AuthResult: ana.AuthResult, deployment: d, addresses: d.addresses[1:]}
	waitUntil(t, "the other instance confirms the upload", func() bool { return rerouted.send(t.Context(), finish).isSuccess() })
}

func TestSIGTERMFinishesRequestsInProgress(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	ana := d.signUp()
	releaseLock := d.lockTable("best_efforts")
	result := make(chan response, 1)
	go func() { result <- ana.send(t.Context(), request{method: http.MethodGet, path: "/best-efforts"}) }()
	d.waitForBlockedInstances(1)

	for _, instance := range d.instances {
		instance.sendSignal(syscall.SIGTERM)
	}
	waitUntil(t, "both instances refuse connections", func() bool {
		first, second := ana.send(t.Context(), healthRequest), ana.send(t.Context(), healthRequest)
		return first.status == 0 && second.status == 0
	})
	releaseLock()

	assert.Equal(t, http.StatusOK, (<-result).status)
	for _, instance := range d.instances {
		assert.Zero(t, instance.waitForExit())
	}
}

func TestSIGTERMStopsInstanceDuringOutage(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	d.postgres.stop(syscall.SIGQUIT)
	d.redis.stop(syscall.SIGKILL)

	assert.Zero(t, d.instances[0].stop(syscall.SIGTERM))
}

func (p *phone) connectToEachInstance() []*websocket.Conn {
	t := p.deployment.t
	t.Helper()
	var sockets []*websocket.Conn
	for _, address := range p.deployment.addresses {
		socket, handshake, err := new(websocket.Dialer).DialContext(t.Context(), "ws://"+address+"/ws", nil)
		require.NoError(t, err)
		require.NoError(t, handshake.Body.Close())
		t.Cleanup(func() { _ = socket.Close() })
		require.NoError(t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
		require.NoError(t, socket.WriteJSON(apitest.JSON{"type": "auth", "accessToken": p.AccessToken}))
		require.Equal(t, "ready", readMessageType(t, socket))
		sockets = append(sockets, socket)
	}
	return sockets
}

func readMessageType(t *testing.T, socket *websocket.Conn) string {
	t.Helper()
	var message struct{ Type string }
	require.NoError(t, socket.ReadJSON(&message))
	return message.Type
}
