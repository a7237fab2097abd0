// Package apitest runs the whole server for tests and benchmarks: HTTP on loopback, a PostgreSQL
// database and a Redis prefix of its own, and a clock that the test controls.
//
//	server := apitest.NewServer(t)
//	ana := server.SignUp("Ana")
//	user := apitest.Decode[oapi.User](ana.Patch("/me", apitest.JSON{"units": "mi"}))
//	server.Anonymous().Get("/me").RequireError(401, "unauthorized")
package apitest

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/app"
	"paceflock/server/internal/clock/clocktest"
	"paceflock/server/internal/config"
	"paceflock/server/internal/identity"
	"paceflock/server/internal/jobs"
	"paceflock/server/internal/mail"
	"paceflock/server/internal/notification"
	"paceflock/server/internal/storetest"
)

// Password is the password of every user that SignUp creates.
const Password = "test-password"

// Server is a running instance. The embedded App gives direct access to DB and Services.
type Server struct {
	*app.App
	// Clock is stopped at 2026-06-10T12:00Z, a Wednesday, until the test moves it.
	Clock *clocktest.Clock
	URL   string

	tb         testing.TB
	httpClient *http.Client
	stop       func() error
}

// NewServer starts a server that stops when the test ends.
func NewServer(tb testing.TB, overrides ...Option) *Server {
	tb.Helper()
	_, redisPrefix := storetest.OpenRedis(tb)
	cfg, err := config.Load(map[string]string{
		"DATABASE_URL":    storetest.CreateDatabase(tb),
		"REDIS_URL":       storetest.GetRedisURL(),
		"REDIS_PREFIX":    redisPrefix,
		"JWT_SECRET":      rand.Text() + rand.Text(),
		"HTTP_ADDRESS":    "127.0.0.1:0",
		"MEDIA_DIRECTORY": tb.TempDir(),
	})
	require.NoError(tb, err)
	cfg.BcryptCost = bcrypt.MinCost
	// Moving the clock must not sign the test's users out.
	cfg.AccessTokenTTL = 100 * 365 * 24 * time.Hour
	cfg.JobTiming = jobs.Timing{PollInterval: 20 * time.Millisecond, RetryDelay: 20 * time.Millisecond, ScheduleInterval: 24 * time.Hour}
	if !isBenchmark(tb) {
		// Parallel tests share PostgreSQL's default limit of 100 connections.
		cfg.DatabaseMaxConnections = 8
	}

	clock := clocktest.New(time.Date(2026, time.June, 10, 12, 0, 0, 0, time.UTC))
	logger := slog.New(slog.NewTextHandler(tb.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	options := app.Options{
		Config:           cfg,
		Logger:           logger,
		Clock:            clock,
		Mailer:           mail.Unavailable{},
		PushGateway:      notification.UnavailableGateway{},
		IdentityVerifier: identity.NewVerifier(nil, clock, logger),
	}
	return startServer(tb, clock, options, overrides)
}

// StartInstance starts another instance with the same database, Redis prefix, media and clock.
func (s *Server) StartInstance(overrides ...Option) *Server {
	s.tb.Helper()
	return startServer(s.tb, s.Clock, s.Options, overrides)
}

func startServer(tb testing.TB, clock *clocktest.Clock, options app.Options, overrides []Option) *Server {
	tb.Helper()
	for _, override := range overrides {
		override(&options)
	}
	application, err := app.New(tb.Context(), options)
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, application.Close()) })
	listener := listenOnLoopback(tb)

	ctx, cancel := context.WithCancel(context.Background())
	serveResult := make(chan error, 1)
	go func() { serveResult <- application.Serve(ctx, listener) }()

	server := &Server{
		App:        application,
		Clock:      clock,
		URL:        "http://" + listener.Addr().String(),
		tb:         tb,
		httpClient: &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 256}},
		stop: sync.OnceValue(func() error {
			cancel()
			return <-serveResult
		}),
	}
	tb.Cleanup(server.Stop)
	return server
}

// Stop shuts the instance down gracefully, before the end of the test does.
func (s *Server) Stop() {
	s.tb.Helper()
	s.httpClient.CloseIdleConnections()
	require.NoError(s.tb, s.stop())
}

// Anonymous returns a client without an access token.
func (s *Server) Anonymous() *Client {
	return &Client{server: s}
}

// SignUp creates a user who has completed first launch, and returns their client.
func (s *Server) SignUp(displayName string) *Client {
	s.tb.Helper()
	email := strings.ToLower(rand.Text()) + "@example.com"
	client := s.NewClient(s.Anonymous().Post("/auth/signup", oapi.Credentials{Email: email, Password: Password}))
	client.Patch("/me", JSON{"displayName": displayName}).RequireStatus(http.StatusOK)
	return client
}

// LogIn signs a user that SignUp created in on another device.
func (s *Server) LogIn(email string) *Client {
	s.tb.Helper()
	return s.NewClient(s.Anonymous().Post("/auth/login", oapi.Credentials{Email: email, Password: Password}))
}

// NewClient returns the client of the user in a successful sign-in response.
func (s *Server) NewClient(response *Response) *Client {
	s.tb.Helper()
	result := Decode[oapi.AuthResult](response)
	return &Client{
		ID:           result.User.ID,
		Email:        result.User.Email,
		AccessToken:  result.AccessToken,
		RefreshToken: result.RefreshToken,
		server:       s,
	}
}

func isBenchmark(tb testing.TB) bool {
	_, ok := tb.(*testing.B)
	return ok
}

func listenOnLoopback(tb testing.TB) net.Listener {
	tb.Helper()
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	tb.Cleanup(func() { _ = listener.Close() })
	return listener
}
