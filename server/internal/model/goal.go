package model

import (
	"time"

	"github.com/google/uuid"
)

// GoalKind names one of a week's two targets.
type GoalKind string

// The kinds of goal.
const (
	GoalDistance GoalKind = "distance"
	GoalPace     GoalKind = "pace"
)

// GoalTargets holds a week's targets. A nil target is not set.
type GoalTargets struct {
	DistanceTargetM  *float64
	PaceTargetSPerKm *float64 `gorm:"column:pace_target_s_per_km"`
}

// Goal holds the targets from WeekStart, a Monday, until the week of the user's next Goal.
type Goal struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	WeekStart time.Time `gorm:"primaryKey"`
	GoalTargets
}

// GoalCelebration records that a device was granted a celebration.
type GoalCelebration struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	WeekStart time.Time `gorm:"primaryKey"`
	Kind      GoalKind  `gorm:"primaryKey"`
}
