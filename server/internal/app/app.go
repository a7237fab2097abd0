// Package app wires the server's parts together, runs them and shuts them down.
package app

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"paceflock/server/internal/api"
	"paceflock/server/internal/clock"
	"paceflock/server/internal/config"
	"paceflock/server/internal/database"
	"paceflock/server/internal/ratelimit"
)

const redisTimeout = time.Second

// Options holds what an entry point chooses: the settings and the external boundaries.
type Options struct {
	Config config.Config
	Logger *slog.Logger
	Clock  clock.Clock
}

// App is one server instance.
type App struct {
	Options
	DB       *gorm.DB
	Redis    *redis.Client
	Limiter  *ratelimit.Limiter
	Services api.Services
	Handler  http.Handler

	pool *sql.DB
}

// New migrates the database and builds an instance, which the caller must close. Redis need not
// be reachable.
func New(ctx context.Context, options Options) (*App, error) {
	cfg := options.Config
	if err := os.MkdirAll(cfg.MediaDirectory, 0o750); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	redisOptions, err := parseRedisURL(cfg.RedisURL)
	if err != nil {
		return nil, err
	}
	pool, err := database.OpenPool(cfg.DatabaseURL, cfg.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}

	a := &App{Options: options, Redis: redis.NewClient(redisOptions), pool: pool}
	if err := a.initialize(ctx); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	return a, nil
}

func (a *App) initialize(ctx context.Context) error {
	err := database.Migrate(ctx, a.pool)
	if err != nil {
		return err
	}
	if a.DB, err = database.NewGORM(a.pool, a.Clock, a.Logger); err != nil {
		return err
	}
	a.Limiter = ratelimit.NewLimiter(a.Redis, a.Config.RedisPrefix, a.Logger)
	a.Services = a.buildServices()
	a.Handler, err = api.NewHandler(api.Dependencies{
		Services: a.Services,
		Config:   a.Config,
		Logger:   a.Logger,
		Pool:     a.pool,
		Redis:    a.Redis,
		Limiter:  a.Limiter,
	})
	return err
}

// Close closes the connections to Redis and PostgreSQL.
func (a *App) Close() error {
	return errors.Join(a.Redis.Close(), a.pool.Close())
}

// parseRedisURL sets short timeouts and few retries, because requests continue without Redis.
func parseRedisURL(redisURL string) (*redis.Options, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's error quotes the URL with its password.
		return nil, errors.New("REDIS_URL must have the form redis://[user:password@]host:port/database")
	}
	options.ContextTimeoutEnabled = true
	options.DialTimeout = redisTimeout
	options.ReadTimeout = redisTimeout
	options.DialerRetries = 1
	options.MaxRetries = 1
	return options, nil
}
