//go:build faults

package faults_test

import (
	"crypto/rand"
	"database/sql"
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"paceflock/server/internal/database"
)

const instanceCount = 2

// deployment is two instances of the production binary with their PostgreSQL and Redis.
type deployment struct {
	t               *testing.T
	postgres, redis *process
	instances       []*process
	addresses       []string
	// secret is JWT_SECRET and the password of both stores.
	secret      string
	databaseURL string
	redisURL    string
	db          *sql.DB
	httpClient  *http.Client
}

func startDeployment(t *testing.T) *deployment {
	t.Helper()
	d := &deployment{
		t:          t,
		secret:     rand.Text() + rand.Text(),
		httpClient: &http.Client{Timeout: waitTimeout, Transport: &http.Transport{MaxIdleConnsPerHost: uploadCount}},
	}
	d.postgres, d.databaseURL = startPostgres(t, d.secret)
	d.redis, d.redisURL = startRedis(t, d.secret)

	mediaDirectory := t.TempDir()
	for range instanceCount {
		address := formatAddress(findFreePort(t))
		d.addresses = append(d.addresses, address)
		d.instances = append(d.instances, startProcess(t, &process{
			arguments: []string{serverBinaryPath},
			environment: []string{
				"DATABASE_URL=" + d.databaseURL, "REDIS_URL=" + d.redisURL, "JWT_SECRET=" + d.secret,
				"HTTP_ADDRESS=" + address, "MEDIA_DIRECTORY=" + mediaDirectory, "LOG_LEVEL=debug", "PGAPPNAME=" + address,
			},
			readyText:  `"msg":"listening"`,
			stopSignal: syscall.SIGKILL,
		}))
	}

	const maxConnections = 2
	var err error
	d.db, err = database.OpenPool(d.databaseURL, maxConnections)
	require.NoError(t, err)
	// An idle connection would be broken after a restart of PostgreSQL.
	d.db.SetMaxIdleConns(0)
	t.Cleanup(func() { require.NoError(t, d.db.Close()) })
	return d
}

func queryValue[T any](d *deployment, query string, arguments ...any) T {
	d.t.Helper()
	var value T
	require.NoError(d.t, d.db.QueryRowContext(d.t.Context(), query, arguments...).Scan(&value))
	return value
}

func (d *deployment) lockTable(name string) (release func()) {
	d.t.Helper()
	tx, err := d.db.BeginTx(d.t.Context(), nil)
	require.NoError(d.t, err)
	_, err = tx.ExecContext(d.t.Context(), "LOCK TABLE "+name)
	require.NoError(d.t, err)
	// The rollback fails when PostgreSQL has stopped, which also released the lock.
	return func() { _ = tx.Rollback() }
}

func (d *deployment) waitForBlockedInstances(count int) {
	d.t.Helper()
	waitUntil(d.t, "queries are blocked by the lock", func() bool {
		return queryValue[int](d, "SELECT count(DISTINCT application_name) FROM pg_stat_activity WHERE wait_event_type = 'Lock'") >= count
	})
}
