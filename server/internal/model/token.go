package model

import (
	"time"

	"github.com/google/uuid"
)

// TokenFamily is one sign-in on one device. Deleting it revokes its access and refresh tokens.
type TokenFamily struct {
	ID     uuid.UUID
	UserID uuid.UUID
	// LastUsedHash identifies the refresh token that was exchanged last; nil before the first refresh.
	LastUsedHash []byte
	CreatedAt    time.Time
	ExpiresAt    time.Time
}

// RefreshToken is an issued refresh token, identified by its SHA-256 hash.
type RefreshToken struct {
	Hash     []byte `gorm:"primaryKey"`
	FamilyID uuid.UUID
	// ParentHash identifies the token that was exchanged for this one; nil for the first of a family.
	ParentHash []byte
	CreatedAt  time.Time
}
