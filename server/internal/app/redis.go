package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
)

const redisTimeout = time.Second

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

// redisLogger receives go-redis's own messages, which would otherwise go to stderr unstructured.
// They repeat for every failed dial, and the failed operation is logged by its caller.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.DebugContext(ctx, fmt.Sprintf(format, args...))
}
