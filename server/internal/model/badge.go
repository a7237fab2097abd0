package model

import (
	"time"

	"github.com/google/uuid"
)

// UserBadge is a badge with the session that earned it.
type UserBadge struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	BadgeKey  string    `gorm:"primaryKey"`
	SessionID uuid.UUID
	EarnedAt  time.Time
	LocalDate time.Time
}
