package model

import (
	"time"

	"github.com/google/uuid"
)

// Crew is a group of athletes. Anyone can find and join a public one; a private one needs its
// invite code.
type Crew struct {
	ID          uuid.UUID
	Name        string
	Description string
	IsPublic    bool
	Icon        string `gorm:"default:users"`
	Color       string `gorm:"default:cobalt"`
	OwnerID     uuid.UUID
	// MemberCount is maintained by a trigger.
	MemberCount int `gorm:"->"`
	InviteCode  string
	CreatedAt   time.Time
}

// CrewMember is the membership of a user, who may be the owner, in a crew.
type CrewMember struct {
	CrewID uuid.UUID `gorm:"primaryKey"`
	UserID uuid.UUID `gorm:"primaryKey"`
	// SharesPosition is whether the crew receives the user's live position.
	SharesPosition bool
	JoinedAt       time.Time `gorm:"autoCreateTime"`
}

// CrewBan prevents a removed member from joining again.
type CrewBan struct {
	CrewID    uuid.UUID `gorm:"primaryKey"`
	UserID    uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}
