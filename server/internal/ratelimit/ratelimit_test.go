package ratelimit_test

import (
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/ratelimit"
	"paceflock/server/internal/storetest"
)

var commentRule = ratelimit.Rule{Name: "comments", Count: 2, Period: time.Hour}

// newExhaustedLimiter returns a limiter on which "ana" has used all of commentRule.
func newExhaustedLimiter(t *testing.T) *ratelimit.Limiter {
	t.Helper()
	client, prefix := storetest.OpenRedis(t)
	limiter := ratelimit.NewLimiter(client, prefix, slog.New(slog.DiscardHandler))
	for range commentRule.Count {
		require.NoError(t, limiter.Allow(t.Context(), commentRule, "ana"))
	}
	return limiter
}

func TestRefusalNamesLimitAndDelay(t *testing.T) {
	err := newExhaustedLimiter(t).Allow(t.Context(), commentRule, "ana")

	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	assert.Equal(t, "the limit is 2 comments in 60 min", refusal.Message)
	assert.InDelta(t, 30, refusal.RetryAfter.Minutes(), 1)
}

func TestSubjectsAndRulesAreCountedSeparately(t *testing.T) {
	limiter := newExhaustedLimiter(t)

	assert.NoError(t, limiter.Allow(t.Context(), commentRule, "ben"))
	assert.NoError(t, limiter.Allow(t.Context(), ratelimit.Rule{Name: "reports", Count: 2, Period: time.Hour}, "ana"))
}

func TestResetRestoresAllowance(t *testing.T) {
	limiter := newExhaustedLimiter(t)

	limiter.Reset(t.Context(), commentRule, "ana")

	assert.NoError(t, limiter.Allow(t.Context(), commentRule, "ana"))
}
