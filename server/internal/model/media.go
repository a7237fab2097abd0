package model

import (
	"time"

	"github.com/google/uuid"
)

// MediaFile records the owner of an image in the media directory.
type MediaFile struct {
	ID        uuid.UUID
	OwnerID   uuid.UUID
	CreatedAt time.Time
}
