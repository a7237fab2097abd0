// Package ratelimit limits how often a subject performs an action, across all server instances.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"paceflock/server/internal/apperror"
)

const redisTimeout = 500 * time.Millisecond

// Rule allows a burst of Count actions, and restores that allowance evenly over Period.
type Rule struct {
	// Name is a plural noun, such as "comments". It is part of the Redis key and the error message.
	Name   string
	Count  int
	Period time.Duration
}

// Limiter counts actions in Redis.
type Limiter struct {
	limiter *redis_rate.Limiter
	prefix  string
	logger  *slog.Logger
}

// NewLimiter returns a Limiter whose Redis keys contain prefix.
func NewLimiter(client *redis.Client, prefix string, logger *slog.Logger) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), prefix: prefix, logger: logger}
}

// Allow counts one action of subject, such as a user ID or a client address, and returns a
// KindRateLimited error when it exceeds rule. While Redis is down, every action is allowed.
func (l *Limiter) Allow(ctx context.Context, rule Rule, subject string) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()

	limit := redis_rate.Limit{Rate: rule.Count, Burst: rule.Count, Period: rule.Period}
	result, err := l.limiter.Allow(ctx, l.buildKey(rule, subject), limit)
	if err != nil {
		l.logger.WarnContext(ctx, "rate limit not checked", "rule", rule.Name, "error", err)
		return nil
	}
	if result.Allowed == 0 {
		message := fmt.Sprintf("the limit is %d %s in %g min", rule.Count, rule.Name, rule.Period.Minutes())
		return apperror.RateLimited(message, result.RetryAfter)
	}
	return nil
}

// Reset restores the full allowance of subject.
func (l *Limiter) Reset(ctx context.Context, rule Rule, subject string) {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()

	if err := l.limiter.Reset(ctx, l.buildKey(rule, subject)); err != nil {
		l.logger.WarnContext(ctx, "rate limit not reset", "rule", rule.Name, "error", err)
	}
}

// buildKey hashes subject, so that Redis holds no readable email or client address.
func (l *Limiter) buildKey(rule Rule, subject string) string {
	return fmt.Sprintf("%s:%s:%x", l.prefix, rule.Name, sha256.Sum256([]byte(subject)))
}
