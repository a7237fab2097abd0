// Command server runs the Paceflock API in production. docs/configuration.md lists its variables.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	_ "time/tzdata" // Sessions name IANA time zones, which a minimal host does not have.

	"github.com/caarlos0/env/v11"

	"paceflock/server/internal/app"
	"paceflock/server/internal/clock"
	"paceflock/server/internal/config"
	"paceflock/server/internal/identity"
	"paceflock/server/internal/mail"
	"paceflock/server/internal/notification"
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

	cfg, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	mailer, err := mail.New(cfg.SMTPURL, cfg.MailFrom)
	if err != nil {
		return err
	}
	var appleClient *identity.AppleClient
	if cfg.Apple.ClientID != "" {
		if appleClient, err = identity.NewAppleClient(identity.AppleURL, cfg.Apple, clock.System{}); err != nil {
			return err
		}
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: cfg.LogLevel}))
	return app.Run(ctx, app.Options{
		Config:           cfg,
		Logger:           logger,
		Clock:            clock.System{},
		Mailer:           mailer,
		PushGateway:      notification.UnavailableGateway{},
		IdentityVerifier: identity.NewVerifier(identity.ListProviders(cfg.Apple.ClientID, cfg.GoogleClientID), clock.System{}, logger),
		AppleClient:      appleClient,
	})
}
