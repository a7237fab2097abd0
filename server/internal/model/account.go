package model

import (
	"time"

	"github.com/google/uuid"
)

// PlatformIdentity is an Apple or Google account that signs a user in.
type PlatformIdentity struct {
	Provider string `gorm:"primaryKey"`
	Subject  string `gorm:"primaryKey"`
	UserID   uuid.UUID
}

// AppleAuthorization holds the token that revokes a user's Sign in with Apple.
type AppleAuthorization struct {
	Subject      string `gorm:"primaryKey"`
	UserID       uuid.UUID
	RefreshToken string
}

// PasswordReset is a user's latest request for a reset code.
type PasswordReset struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	AttemptCount int
	CreatedAt    time.Time
}

// AccountMailKind selects the text of an AccountMail.
type AccountMailKind string

// The kinds of AccountMail.
const (
	MailResetCode       AccountMailKind = "reset_code"
	MailPasswordChanged AccountMailKind = "password_changed"
	MailAccountDeleted  AccountMailKind = "account_deleted"
)

// AccountMail is an email to a user that is not sent yet.
type AccountMail struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	User      *User
	Kind      AccountMailKind
	CreatedAt time.Time
	RetryAt   time.Time
}
