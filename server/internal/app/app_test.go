package app_test

import (
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
)

func getHealthStatus(server *apitest.Server) oapi.HealthStatus {
	return apitest.Decode[oapi.Health](server.Anonymous().Get("/healthz")).Status
}

func TestHealthIsOK(t *testing.T) {
	t.Parallel()

	assert.Equal(t, oapi.HealthStatusOk, getHealthStatus(apitest.NewServer(t)))
}

func TestHealthIsDegradedWithoutRedis(t *testing.T) {
	t.Parallel()

	assert.Equal(t, oapi.HealthStatusDegraded, getHealthStatus(apitest.NewServer(t, apitest.WithRedisDown(t))))
}

func TestHealthFailsWithoutDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	pool, err := server.DB.DB()
	require.NoError(t, err)

	require.NoError(t, pool.Close())

	server.Anonymous().Get("/healthz").RequireError(http.StatusServiceUnavailable, "database_unavailable")
}

func TestRequestsSucceedWithoutRedis(t *testing.T) {
	t.Parallel()
	for name, newOption := range map[string]func(testing.TB) apitest.Option{
		"down":         apitest.WithRedisDown,
		"unresponsive": apitest.WithRedisUnresponsive,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			ana := apitest.NewServer(t, newOption(t)).SignUp("Ana")

			ana.Get(ana.UploadImage()).RequireStatus(http.StatusOK)
			ana.Post("/auth/logout", oapi.RefreshTokenInput{RefreshToken: ana.RefreshToken}).RequireStatus(http.StatusNoContent)
		})
	}
}

func TestShutdownFinishesRequestInProgress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	lockingTx := server.DB.Begin()
	require.NoError(t, lockingTx.Exec("SELECT FROM users FOR UPDATE").Error)

	var group sync.WaitGroup
	var status int
	group.Go(func() { status = ana.Patch("/me", apitest.JSON{"units": "mi"}).Status })
	server.WaitForBlockedQuery()
	group.Go(server.Stop)
	waitUntil(t, func() bool {
		conn, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
		return err != nil || conn.Close() != nil
	})
	require.NoError(t, lockingTx.Commit().Error)
	group.Wait()

	assert.Equal(t, http.StatusOK, status)
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, 10*time.Second, 10*time.Millisecond)
}
