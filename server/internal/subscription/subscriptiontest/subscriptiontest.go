// Package subscriptiontest provides an app store whose purchases a test controls.
package subscriptiontest

import (
	"context"
	"crypto/rand"
	"sync"
	"time"

	"paceflock/server/internal/apitest"
	"paceflock/server/internal/app"
	"paceflock/server/internal/subscription"
)

// Store is a subscription.ReceiptVerifier that accepts only the receipts that it issued.
type Store struct {
	mutex               sync.Mutex
	purchaseIDByReceipt map[string]string
	expiryByPurchaseID  map[string]time.Time
	err                 error
}

// NewStore returns a Store with no purchases.
func NewStore() *Store {
	return &Store{purchaseIDByReceipt: map[string]string{}, expiryByPurchaseID: map[string]time.Time{}}
}

// SetAsVerifier is an apitest.Option.
func (s *Store) SetAsVerifier(options *app.Options) {
	options.ReceiptVerifier = s
}

// IssueReceipt creates, renews or refunds a purchase, and returns a new receipt for it.
func (s *Store) IssueReceipt(purchaseID string, expiresAt time.Time) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	receipt := rand.Text()
	s.purchaseIDByReceipt[receipt] = purchaseID
	s.expiryByPurchaseID[purchaseID] = expiresAt
	return receipt
}

// SetError makes every verification fail with err, until it is set to nil.
func (s *Store) SetError(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.err = err
}

// VerifyReceipt implements subscription.ReceiptVerifier.
func (s *Store) VerifyReceipt(_ context.Context, receipt string) (subscription.Purchase, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.err != nil {
		return subscription.Purchase{}, s.err
	}
	purchaseID, isIssued := s.purchaseIDByReceipt[receipt]
	if !isIssued {
		return subscription.Purchase{}, subscription.ErrInvalidReceipt
	}
	return subscription.Purchase{ID: purchaseID, ProductID: "premium_monthly", ExpiresAt: s.expiryByPurchaseID[purchaseID]}, nil
}

// SubmitReceipt sends receipt as the client's user.
func SubmitReceipt(client *apitest.Client, receipt string) *apitest.Response {
	return client.Post("/subscription/receipts", apitest.JSON{"receipt": receipt})
}
