package model

import (
	"time"

	"github.com/google/uuid"
)

// Block hides two users from each other. Only the blocker can remove it.
type Block struct {
	BlockerID uuid.UUID `gorm:"primaryKey"`
	BlockedID uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}
