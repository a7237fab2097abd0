package model

import (
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/track"
)

// PlannedRun is a session that a user intends to record, in any sport.
type PlannedRun struct {
	UserID           uuid.UUID `gorm:"primaryKey"`
	ID               uuid.UUID `gorm:"primaryKey"`
	Title            string
	Sport            track.Mode
	StartAt          time.Time
	UTCOffsetMinutes int `gorm:"column:utc_offset_minutes"`
	// LocalDate is the date of StartAt at UTCOffsetMinutes, as midnight UTC.
	LocalDate        time.Time
	TargetDistanceM  float64
	TargetPaceSPerKm *float64 `gorm:"column:target_pace_s_per_km"`
	RouteID          *uuid.UUID
}
