package fakestore_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/dev/fakestore"
	"paceflock/server/internal/clock/clocktest"
	"paceflock/server/internal/subscription"
)

func TestPaidPeriodStartsAtTheFirstVerification(t *testing.T) {
	clock := clocktest.New(time.Date(2026, time.June, 10, 0, 0, 0, 0, time.UTC))
	verifier := fakestore.NewVerifier(clock)
	receipt := "dev-receipt:premium_monthly:" + uuid.NewString()

	for range 2 {
		purchase, err := verifier.VerifyReceipt(t.Context(), receipt)

		require.NoError(t, err)
		assert.Equal(t, "2026-07-10", purchase.ExpiresAt.Format(time.DateOnly))
		clock.Advance(60 * 24 * time.Hour)
	}
}

func TestMalformedReceiptIsInvalid(t *testing.T) {
	verifier := fakestore.NewVerifier(clocktest.New(time.Now()))
	id := uuid.NewString()

	for _, receipt := range []string{"premium_monthly:" + id, "dev-receipt:unknown:" + id, "dev-receipt:premium_monthly:1"} {
		_, err := verifier.VerifyReceipt(t.Context(), receipt)

		assert.ErrorIs(t, err, subscription.ErrInvalidReceipt, receipt)
	}
}
