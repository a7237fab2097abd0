package subscription_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/subscription"
)

func (f fixture) runJobAfter(delay time.Duration) {
	f.server.Clock.Advance(delay)
	f.server.RunPeriodicJob(subscription.RefreshJobName)
}

func TestSubscriptionEndsAtItsExpiry(t *testing.T) {
	f := newFixture(t)
	f.subscribeAna()

	f.runJobAfter(paidPeriod - time.Second)
	assert.True(t, isPremium(f.ana))

	f.runJobAfter(time.Second)
	assert.False(t, isPremium(f.ana))
}

func TestRenewalNeedsNoRequestFromThePhone(t *testing.T) {
	f := newFixture(t)
	f.subscribeAna()

	f.issueReceipt(2 * paidPeriod)
	f.runJobAfter(paidPeriod)

	assert.True(t, isPremium(f.ana))
}

func TestRefundIsDetectedWithinADay(t *testing.T) {
	f := newFixture(t)
	f.subscribeAna()

	f.issueReceipt(0)
	f.runJobAfter(24 * time.Hour)

	assert.False(t, isPremium(f.ana))
}

func TestRefreshDetectsARefundAtOnce(t *testing.T) {
	f := newFixture(t)
	f.subscribeAna()

	f.issueReceipt(0)
	f.ana.Post("/subscription/refresh", nil).RequireStatus(http.StatusOK)

	assert.False(t, isPremium(f.ana))
}

func TestReceiptThatBecomesInvalidEndsTheSubscription(t *testing.T) {
	f := newFixture(t)
	f.subscribeAna()

	f.store.SetError(subscription.ErrInvalidReceipt)
	f.runJobAfter(24 * time.Hour)

	assert.False(t, isPremium(f.ana))
}

func TestStoreOutageExtendsPremiumByThreeDays(t *testing.T) {
	f := newFixture(t)
	f.subscribeAna()
	f.store.SetError(errStoreOutage)

	f.server.Clock.Advance(paidPeriod + 71*time.Hour)
	require.ErrorIs(t, f.server.Jobs.RunPeriodic(t.Context(), subscription.RefreshJobName), errStoreOutage)
	assert.True(t, isPremium(f.ana))

	f.runJobAfter(time.Hour)
	assert.False(t, isPremium(f.ana))
}

func TestEndedSubscriptionCanBeResumed(t *testing.T) {
	f := newFixture(t)
	f.subscribeAna()
	f.runJobAfter(paidPeriod)

	f.subscribeAna()

	assert.True(t, isPremium(f.ana))
}
