// Package model holds the structs that GORM maps to tables. They have no JSON tags: package api
// converts them to response types, so a new column is never exposed by accident.
package model

import (
	"time"

	"github.com/google/uuid"
)

// User is an account with its profile and settings.
type User struct {
	ID                  uuid.UUID
	Email               string
	PasswordHash        []byte
	DisplayName         string
	AvatarURL           *string
	Units               string
	ShareLiveLocation   bool
	Premium             bool
	ZoneLat             *float64
	ZoneLng             *float64
	ZoneRadiusM         *float64
	HiddenLat           *float64
	HiddenLng           *float64
	HiddenRadiusM       *float64
	CreatedAt           time.Time
	DeletionRequestedAt *time.Time
}

// Circle is a circular area on the ground.
type Circle struct {
	Lat     float64
	Lng     float64
	RadiusM float64
}

// PrivacyZone returns the zone that the user chose, or nil. Only its owner may see it, and tracks
// are never clipped to it: cut ends on an exact circle reveal its center.
func (u *User) PrivacyZone() *Circle {
	return newCircle(u.ZoneLat, u.ZoneLng, u.ZoneRadiusM)
}

// HiddenCircle returns the area that is hidden from other users, or nil. It contains the privacy
// zone and is not concentric with it.
func (u *User) HiddenCircle() *Circle {
	return newCircle(u.HiddenLat, u.HiddenLng, u.HiddenRadiusM)
}

func newCircle(lat, lng, radiusM *float64) *Circle {
	if lat == nil || lng == nil || radiusM == nil {
		return nil
	}
	return &Circle{Lat: *lat, Lng: *lng, RadiusM: *radiusM}
}
