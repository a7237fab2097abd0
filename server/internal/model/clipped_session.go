package model

import "github.com/google/uuid"

// ClippedSession holds the rounded totals of a session that touches its owner's hidden circle.
type ClippedSession struct {
	SessionID     uuid.UUID `gorm:"primaryKey"`
	DistanceM     float64
	MovingTimeS   float64
	AvgPaceSPerKm *float64 `gorm:"column:avg_pace_s_per_km"`
}
