// Package storetest gives each test its own PostgreSQL database and Redis key prefix, on the
// servers at TEST_DATABASE_URL and TEST_REDIS_URL.
package storetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"database/sql"
	"log/slog"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"paceflock/server/internal/clock"
	"paceflock/server/internal/database"
	"paceflock/server/migrations"
)

const (
	defaultDatabaseURL = "postgres://postgres:postgres@localhost:5432/postgres?sslmode=disable"
	defaultRedisURL    = "redis://localhost:6379"
)

// CreateDatabase clones a migrated template and returns the clone's URL. The clone is dropped when
// the test passes, and kept for inspection when it fails.
func CreateDatabase(tb testing.TB) string {
	tb.Helper()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultDatabaseURL))
	require.NoError(tb, err, "parse TEST_DATABASE_URL")
	password, _ := serverURL.User.Password()

	return pgtestdb.Custom(tb, pgtestdb.Config{
		DriverName: "pgx",
		Host:       serverURL.Hostname(),
		Port:       cmp.Or(serverURL.Port(), "5432"),
		User:       serverURL.User.Username(),
		Password:   password,
		Database:   strings.TrimPrefix(serverURL.Path, "/"),
		Options:    serverURL.RawQuery,
		// Creating the PostGIS extension needs a superuser. Reusing this role avoids leaving a second
		// one, with a known password, on the developer's server.
		TestRole:                  &pgtestdb.Role{Username: serverURL.User.Username(), Password: password},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// OpenDatabase connects to a new database, for a test that needs no server.
func OpenDatabase(tb testing.TB) *gorm.DB {
	tb.Helper()
	const maxConnections = 4
	pool, err := database.OpenPool(CreateDatabase(tb), maxConnections)
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, pool.Close()) })
	db, err := database.NewGORM(pool, clock.System{}, slog.New(slog.NewTextHandler(tb.Output(), nil)))
	require.NoError(tb, err)
	return db
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}

// GetRedisURL returns the address of the Redis server for tests.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("TEST_REDIS_URL"), defaultRedisURL)
}

// OpenRedis returns a client and a unique prefix. Keys that contain the prefix are deleted when the
// test ends.
func OpenRedis(tb testing.TB) (*redis.Client, string) {
	tb.Helper()
	options, err := redis.ParseURL(GetRedisURL())
	require.NoError(tb, err, "parse TEST_REDIS_URL")
	client := redis.NewClient(options)
	require.NoError(tb, client.Ping(tb.Context()).Err(), "start Redis or set TEST_REDIS_URL")

	prefix := "paceflock-test-" + rand.Text()
	tb.Cleanup(func() {
		// This fails when the test enqueued no job, and the queue does not exist.
		_ = asynq.NewInspectorFromRedisClient(client).DeleteQueue(prefix, true)

		ctx := context.Background()
		keys, err := client.Keys(ctx, "*"+prefix+"*").Result()
		require.NoError(tb, err)
		if len(keys) > 0 {
			require.NoError(tb, client.Del(ctx, keys...).Err())
		}
		require.NoError(tb, client.Close())
	})
	return client, prefix
}
