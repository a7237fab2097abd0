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

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"paceflock/server/internal/account"
	"paceflock/server/internal/api"
	"paceflock/server/internal/clock"
	"paceflock/server/internal/config"
	"paceflock/server/internal/database"
	"paceflock/server/internal/identity"
	"paceflock/server/internal/jobs"
	"paceflock/server/internal/mail"
	"paceflock/server/internal/notification"
	"paceflock/server/internal/ratelimit"
	"paceflock/server/internal/realtime"
	"paceflock/server/internal/subscription"
)

// Options holds what an entry point chooses: the settings and the external boundaries.
type Options struct {
	Config           config.Config
	Logger           *slog.Logger
	Clock            clock.Clock
	Mailer           mail.Mailer
	PushGateway      notification.PushGateway
	IdentityVerifier account.IdentityVerifier
	// AppleClient is optional. Without it, deleting an account does not revoke its Apple authorization.
	AppleClient *identity.AppleClient
	// ReceiptVerifier is optional. Without it, purchases are reported unavailable.
	ReceiptVerifier subscription.ReceiptVerifier
	// WrapHandler is optional, and lets an entry point serve endpoints of its own beside the API.
	WrapHandler func(http.Handler) http.Handler
}

// App is one server instance.
type App struct {
	Options
	DB       *gorm.DB
	Redis    *redis.Client
	Limiter  *ratelimit.Limiter
	Jobs     *jobs.Runner
	Hub      *realtime.Hub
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
	if err := a.pool.PingContext(ctx); err != nil {
		return fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	err := database.Migrate(ctx, a.pool)
	if err != nil {
		return err
	}
	if a.DB, err = database.NewGORM(a.pool, a.Clock, a.Logger); err != nil {
		return err
	}
	a.Limiter = ratelimit.NewLimiter(a.Redis, a.Config.RedisPrefix, a.Logger)
	a.Jobs = jobs.NewRunner(a.Redis, a.Config.RedisPrefix, a.Config.JobTiming, a.Logger)
	a.Hub = realtime.NewHub(a.Redis, a.Config.RedisPrefix, a.Clock, a.Logger)
	a.Services = a.buildServices()
	a.Handler, err = api.NewHandler(api.Dependencies{
		Services: a.Services,
		Config:   a.Config,
		Logger:   a.Logger,
		Pool:     a.pool,
		Redis:    a.Redis,
		Limiter:  a.Limiter,
		Hub:      a.Hub,
	})
	if err == nil && a.WrapHandler != nil {
		a.Handler = a.WrapHandler(a.Handler)
	}
	return err
}

// Close closes the connections to Redis and PostgreSQL.
func (a *App) Close() error {
	return errors.Join(a.Redis.Close(), a.pool.Close())
}
