package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	// Package api replaces ioTimeout with the timeout of the request's operation.
	ioTimeout       = 30 * time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 32 << 10
)

// Run builds an instance and serves it on HTTP_ADDRESS until ctx is canceled.
func Run(ctx context.Context, options Options) (err error) {
	redis.SetLogger(redisLogger{options.Logger})
	a, err := New(ctx, options)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, a.Close()) }()

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.Config.HTTPAddress)
	if err != nil {
		return fmt.Errorf("open HTTP_ADDRESS: %w", err)
	}
	a.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return a.Serve(ctx, listener)
}

// Serve handles requests, sockets and jobs until ctx is canceled. It then waits for the requests and
// jobs in progress, and closes the sockets.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       ioTimeout,
		WriteTimeout:      ioTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}

	stopHub := a.Hub.Start(ctx)
	defer stopHub()

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Jobs.Run(ctx) })
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	})
	return group.Wait()
}
