package model

import (
	"time"

	"github.com/google/uuid"
)

// Subscription is a purchase as the store last reported it.
type Subscription struct {
	PurchaseID string `gorm:"primaryKey"`
	UserID     uuid.UUID
	ProductID  string
	Receipt    string
	IsActive   bool
	ExpiresAt  time.Time
	VerifiedAt time.Time
}
