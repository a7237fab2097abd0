package model

import (
	"time"

	"github.com/google/uuid"
)

// Post is a session that its owner shared to the feed. ID is the session's ID.
type Post struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
}

// Cheer is one user's cheer of a post.
type Cheer struct {
	PostID    uuid.UUID `gorm:"primaryKey"`
	UserID    uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time

	User UserSummary
}

// Comment is one user's text beneath a post.
type Comment struct {
	ID        uuid.UUID
	PostID    uuid.UUID
	UserID    uuid.UUID
	Text      string
	CreatedAt time.Time

	User UserSummary
}
