package model

import (
	"time"

	"github.com/google/uuid"
)

// Notification is one item of a user's inbox. notification.Content describes its fields.
type Notification struct {
	ID      uuid.UUID
	UserID  uuid.UUID
	ActorID *uuid.UUID
	Actor   *UserSummary
	CrewID  *uuid.UUID
	Kind    string
	Key     *string
	Title   string
	Body    string
	Path    string
	IsRead  bool
	// IsPushPending is true until the push is sent or dropped.
	IsPushPending bool
	CreatedAt     time.Time
}

// URL returns the deep link that opens the notification's subject.
func (n Notification) URL() string {
	return "paceflock://" + n.Path
}

// PushToken is the push address of the device that holds a token family.
type PushToken struct {
	Token    string `gorm:"primaryKey"`
	FamilyID uuid.UUID
}
