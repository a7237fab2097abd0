// Package config reads and validates the server's environment variables.
package config

import (
	"fmt"
	"log/slog"
	"net/mail"
	"time"

	"github.com/caarlos0/env/v11"

	"paceflock/server/internal/identity"
	"paceflock/server/internal/jobs"
)

const minJWTSecretBytes = 32

// Config holds the settings of one server instance. docs/configuration.md describes each variable.
type Config struct {
	DatabaseURL            string     `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int        `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string     `env:"REDIS_URL,notEmpty"`
	RedisPrefix            string     `env:"REDIS_PREFIX" envDefault:"paceflock"`
	JWTSecret              string     `env:"JWT_SECRET,notEmpty"`
	HTTPAddress            string     `env:"HTTP_ADDRESS,notEmpty"`
	MediaDirectory         string     `env:"MEDIA_DIRECTORY,notEmpty"`
	TrustedProxies         []string   `env:"TRUSTED_PROXIES"`
	LogLevel               slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	SMTPURL                string     `env:"SMTP_URL"`
	MailFrom               string     `env:"MAIL_FROM"`
	OperatorEmail          string     `env:"OPERATOR_EMAIL"`
	GoogleClientID         string     `env:"GOOGLE_CLIENT_ID"`
	Apple                  identity.AppleCredentials

	// The remaining settings have no variable. Only tests and the dev entry point change them.

	// AllowedOrigins lists the browser origins that may call the API. A phone needs none.
	AllowedOrigins []string
	AccessTokenTTL time.Duration
	BcryptCost     int
	JobTiming      jobs.Timing
}

// Load parses environment, which maps variable names to values.
func Load(environment map[string]string) (Config, error) {
	cfg := Config{
		AccessTokenTTL: 15 * time.Minute,
		BcryptCost:     11,
		JobTiming:      jobs.Timing{PollInterval: 500 * time.Millisecond, RetryDelay: 10 * time.Second, ScheduleInterval: 5 * time.Second},
	}
	if err := env.ParseWithOptions(&cfg, env.Options{Environment: environment}); err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	return cfg, cfg.validate()
}

func (c Config) validate() error {
	if len(c.JWTSecret) < minJWTSecretBytes {
		return fmt.Errorf("JWT_SECRET must have at least %d bytes, got %d", minJWTSecretBytes, len(c.JWTSecret))
	}
	if _, err := mail.ParseAddress(c.OperatorEmail); err != nil && c.OperatorEmail != "" {
		return fmt.Errorf("OPERATOR_EMAIL must be an email address, got %q", c.OperatorEmail)
	}
	if c.DatabaseMaxConnections < 2 {
		return fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least 2, got %d", c.DatabaseMaxConnections)
	}
	return nil
}
