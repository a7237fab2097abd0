// Command dev runs the API for local development and end-to-end tests. Every variable has a
// default, a missing database is created and seeded, and external services are fakes.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"strings"
	"syscall"
	_ "time/tzdata" // Sessions name IANA time zones, which Windows does not have.

	"github.com/caarlos0/env/v11"

	"paceflock/server/dev/fakeidentity"
	"paceflock/server/dev/fakepush"
	"paceflock/server/dev/fakestore"
	"paceflock/server/internal/app"
	"paceflock/server/internal/clock"
	"paceflock/server/internal/config"
	"paceflock/server/internal/identity"
)

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	cfg, err := loadConfig()
	if err != nil {
		return err
	}
	if err := prepareDatabase(ctx, cfg.DatabaseURL); err != nil {
		return err
	}
	if err := checkRedis(ctx, cfg.RedisURL); err != nil {
		return err
	}

	logger := slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: cfg.LogLevel}))
	identityVerifier := identity.NewVerifier(identity.ListProviders(cfg.Apple.ClientID, cfg.GoogleClientID), clock.System{}, logger)
	pushGateway := fakepush.NewGateway(os.Stdout)
	options := app.Options{
		Config:           cfg,
		Logger:           logger,
		Clock:            clock.System{},
		Mailer:           consoleMailer{},
		PushGateway:      pushGateway,
		IdentityVerifier: fakeidentity.Verifier{Next: identityVerifier},
		ReceiptVerifier:  fakestore.NewVerifier(clock.System{}),
		WrapHandler:      pushGateway.WrapHandler,
	}
	if err := seedEmptyDatabase(ctx, options); err != nil {
		return err
	}
	go replayDemoPresence(ctx, options)
	return app.Run(ctx, options)
}

func loadConfig() (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL":    "postgres://postgres:postgres@localhost:5432/paceflock_dev",
		"REDIS_URL":       "redis://localhost:6379",
		"REDIS_PREFIX":    "paceflock-dev",
		"JWT_SECRET":      "development-only-secret-never-deploy",
		"HTTP_ADDRESS":    "127.0.0.1:8080",
		"MEDIA_DIRECTORY": "../build/media",
		"LOG_LEVEL":       "warn",
		"OPERATOR_EMAIL":  "operator@paceflock.test",
		"PREVIEW_ORIGIN":  "http://localhost:8081,http://127.0.0.1:8081",
	}
	for name, value := range env.ToMap(os.Environ()) {
		if value != "" {
			environment[name] = value
		}
	}

	cfg, err := config.Load(environment)
	cfg.AllowedOrigins = strings.Split(environment["PREVIEW_ORIGIN"], ",")
	return cfg, err
}
