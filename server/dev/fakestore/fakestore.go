// Package fakestore verifies the receipts that the app's billing fake issues.
package fakestore

import (
	"context"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/clock"
	"paceflock/server/internal/subscription"
)

const receiptPrefix = "dev-receipt:"

var monthCountByProductID = map[string]int{"premium_monthly": 1, "premium_yearly": 12}

// Verifier accepts dev-receipt:<productId>:<uuid>. A receipt holds no date, so its one paid period
// starts when this process first verifies it.
type Verifier struct {
	clock         clock.Clock
	mutex         sync.Mutex
	purchaseTimes map[uuid.UUID]time.Time
}

// NewVerifier returns a Verifier that has seen no receipt.
func NewVerifier(clk clock.Clock) *Verifier {
	return &Verifier{clock: clk, purchaseTimes: map[uuid.UUID]time.Time{}}
}

// VerifyReceipt implements subscription.ReceiptVerifier.
func (v *Verifier) VerifyReceipt(_ context.Context, receipt string) (subscription.Purchase, error) {
	fields, hasPrefix := strings.CutPrefix(receipt, receiptPrefix)
	productID, encodedID, _ := strings.Cut(fields, ":")
	monthCount, isKnownProduct := monthCountByProductID[productID]
	id, err := uuid.Parse(encodedID)
	if !hasPrefix || !isKnownProduct || err != nil {
		return subscription.Purchase{}, subscription.ErrInvalidReceipt
	}

	v.mutex.Lock()
	defer v.mutex.Unlock()
	if _, isKnown := v.purchaseTimes[id]; !isKnown {
		v.purchaseTimes[id] = v.clock.Now()
	}
	return subscription.Purchase{ID: id.String(), ProductID: productID, ExpiresAt: v.purchaseTimes[id].AddDate(0, monthCount, 0)}, nil
}
