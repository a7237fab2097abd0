package model

import (
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/track"
)

// RouteGeometry is one connected line with its totals.
type RouteGeometry struct {
	Polyline  string
	Profile   RouteProfile `gorm:"serializer:json"`
	DistanceM float64
	ElevGainM float64
}

// RouteProfile has one value in each slice for each point of a polyline. DistanceM and ElevGainM
// are cumulative. The field names are the keys of the stored JSON.
type RouteProfile struct {
	AltM      []*float64
	DistanceM []float64
	ElevGainM []float64
}

// Route is a line to follow. Only its owner may see this geometry; others see a SharedRoute.
type Route struct {
	ID      uuid.UUID
	OwnerID uuid.UUID
	// SessionID is the session that the route was made from, if any.
	SessionID *uuid.UUID
	Name      string
	Sport     track.Mode
	IsPublic  bool
	RouteGeometry
	CreatedAt time.Time
}

// SharedRoute is the part of a route that other users see and that sessions are matched against.
type SharedRoute struct {
	RouteID uuid.UUID `gorm:"primaryKey"`
	RouteGeometry
	CheckpointPolyline string
}

// SavedRoute puts a route, which may be another user's, in a user's list.
type SavedRoute struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	RouteID   uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}

// CrewRoute is a member's share of a route with a crew.
type CrewRoute struct {
	RouteID   uuid.UUID `gorm:"primaryKey"`
	CrewID    uuid.UUID `gorm:"primaryKey"`
	UserID    uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}

// LeaderboardEntry is a user's fastest posted time on a route.
type LeaderboardEntry struct {
	RouteID   uuid.UUID `gorm:"primaryKey"`
	UserID    uuid.UUID `gorm:"primaryKey"`
	SessionID uuid.UUID
	TimeS     int
	PostedAt  time.Time
}
