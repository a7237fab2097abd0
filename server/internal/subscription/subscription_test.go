package subscription_test

import (
	"errors"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/subscription/subscriptiontest"
)

const paidPeriod = 30 * 24 * time.Hour

var errStoreOutage = errors.New("store timed out")

type fixture struct {
	server *apitest.Server
	store  *subscriptiontest.Store
	ana    *apitest.Client
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	store := subscriptiontest.NewStore()
	server := apitest.NewServer(t, store.SetAsVerifier)
	return fixture{server: server, store: store, ana: server.SignUp("Ana")}
}

// issueReceipt sets the expiry of the fixture's one purchase, relative to now.
func (f fixture) issueReceipt(remaining time.Duration) string {
	return f.store.IssueReceipt("purchase-1", f.server.Clock.Now().Add(remaining))
}

func (f fixture) subscribeAna() {
	subscriptiontest.SubmitReceipt(f.ana, f.issueReceipt(paidPeriod)).RequireStatus(http.StatusOK)
}

func isPremium(client *apitest.Client) bool {
	return apitest.Decode[oapi.User](client.Get("/me")).Premium
}

func TestVerifiedReceiptGrantsPremium(t *testing.T) {
	f := newFixture(t)

	status := apitest.Decode[oapi.Subscription](subscriptiontest.SubmitReceipt(f.ana, f.issueReceipt(paidPeriod)))

	assert.True(t, status.Premium)
	assert.Equal(t, f.server.Clock.Now().Add(paidPeriod), status.ExpiresAt.MustGet())
	assert.True(t, isPremium(f.ana))
}

func TestReceiptReplayReturnsTheSameResult(t *testing.T) {
	f := newFixture(t)
	receipt := f.issueReceipt(paidPeriod)

	first, second := subscriptiontest.SubmitReceipt(f.ana, receipt), subscriptiontest.SubmitReceipt(f.ana, receipt)

	assert.Equal(t, apitest.Decode[oapi.Subscription](first), apitest.Decode[oapi.Subscription](second))
}

func TestNoRequestGrantsPremiumWithoutAVerifiedReceipt(t *testing.T) {
	f := newFixture(t)

	subscriptiontest.SubmitReceipt(f.ana, "unknown-receipt").RequireError(http.StatusUnprocessableEntity, "receipt_invalid")
	subscriptiontest.SubmitReceipt(f.ana, "").RequireInvalid("receipt")
	subscriptiontest.SubmitReceipt(f.ana, f.issueReceipt(0)).RequireStatus(http.StatusOK)
	f.ana.Post("/subscription/receipts", apitest.JSON{"premium": true}).RequireStatus(http.StatusBadRequest)
	f.ana.Post("/subscription/refresh", nil).RequireStatus(http.StatusOK)
	f.ana.Patch("/me", apitest.JSON{"premium": true}).RequireStatus(http.StatusBadRequest)

	assert.False(t, isPremium(f.ana))
}

func TestStoreOutageIsATransientErrorThatGrantsNothing(t *testing.T) {
	f := newFixture(t)
	f.store.SetError(errStoreOutage)

	subscriptiontest.SubmitReceipt(f.ana, f.issueReceipt(paidPeriod)).RequireStatus(http.StatusInternalServerError)

	assert.False(t, isPremium(f.ana))
}

func TestPurchasesAreUnavailableWithoutAVerifier(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")

	subscriptiontest.SubmitReceipt(ana, "receipt").RequireError(http.StatusServiceUnavailable, "purchases_unavailable")

	assert.False(t, apitest.Decode[oapi.Subscription](ana.Get("/subscription")).CanPurchase)
}

func TestAnotherReceiptOfOnePurchaseServesNoOtherAccount(t *testing.T) {
	f := newFixture(t)
	ben := f.server.SignUp("Ben")
	f.subscribeAna()

	subscriptiontest.SubmitReceipt(ben, f.issueReceipt(paidPeriod)).RequireError(http.StatusConflict, "receipt_in_use")

	assert.False(t, isPremium(ben))
	assert.True(t, isPremium(f.ana))
}

func TestConcurrentSubmissionsOfOneReceiptServeOneAccount(t *testing.T) {
	f := newFixture(t)
	clients := []*apitest.Client{f.ana, f.server.SignUp("Ben"), f.server.SignUp("Cy")}

	for round := range 20 {
		receipt := f.store.IssueReceipt(strconv.Itoa(round), f.server.Clock.Now().Add(paidPeriod))
		countByStatus := apitest.SendConcurrently(len(clients), func(index int) *apitest.Response {
			return subscriptiontest.SubmitReceipt(clients[index], receipt)
		})

		require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 2}, countByStatus)
	}
}

func TestPurchaseOfADeletedAccountCanBeRestored(t *testing.T) {
	f := newFixture(t)
	f.subscribeAna()
	require.NoError(t, f.server.DB.Exec("UPDATE users SET deletion_requested_at = now() WHERE id = ?", f.ana.ID).Error)
	successor := f.server.SignUp("Ana")

	subscriptiontest.SubmitReceipt(successor, f.issueReceipt(paidPeriod)).RequireStatus(http.StatusOK)

	assert.True(t, isPremium(successor))
}
