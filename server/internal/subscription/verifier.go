package subscription

import (
	"context"
	"errors"
	"time"
)

// ErrInvalidReceipt is the store's definite answer that it did not issue a receipt for this app.
var ErrInvalidReceipt = errors.New("receipt is not valid")

// Purchase is the current state of a subscription at the store.
type Purchase struct {
	// ID is the same for every receipt of one subscription, across renewals and devices.
	ID        string
	ProductID string
	// ExpiresAt is the end of the paid period, or the time of a refund.
	ExpiresAt time.Time
}

// ReceiptVerifier is the boundary to an app store.
type ReceiptVerifier interface {
	// VerifyReceipt returns the latest state of the receipt's subscription, later renewals
	// included. Any error but ErrInvalidReceipt is treated as temporary.
	VerifyReceipt(ctx context.Context, receipt string) (Purchase, error)
}
