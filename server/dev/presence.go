package main

import (
	"context"

	"paceflock/server/dev/seed"
	"paceflock/server/internal/app"
)

// replayDemoPresence keeps the demo crew active. Its own instance serves nothing, and reaches the
// sockets of the serving one through Redis.
func replayDemoPresence(ctx context.Context, options app.Options) {
	application, err := app.New(ctx, options)
	if err == nil {
		defer application.Close()
		err = seed.ReplayPresence(ctx, application)
	}
	if err != nil && ctx.Err() == nil {
		options.Logger.ErrorContext(ctx, "demo presence stopped", "error", err)
	}
}
