// Package badge awards badges. An award is a function of the athlete's plausible sessions in time
// order, so it does not depend on the order of uploads, and a deletion or a trim corrects it.
package badge

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/model"
)

// Service reads badges. HandleSessionChange writes them.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Badge is a Definition with one athlete's state.
type Badge struct {
	Definition
	// Value is nil while no session has contributed to the metric.
	Value    *float64
	Progress float64
	// Award is nil while the badge is locked.
	Award *model.UserBadge
}

// Streak is a run of consecutive weeks that each have a session.
type Streak struct {
	WeekCount     int
	LastWeekStart time.Time
}

// Achievements holds every badge, and the latest streak, which is nil without a session.
type Achievements struct {
	Badges       []Badge
	LatestStreak *Streak
}

// GetAchievements returns the badges in the order of their definitions.
func (s *Service) GetAchievements(ctx context.Context, userID uuid.UUID) (Achievements, error) {
	h, err := loadHistory(s.db.WithContext(ctx), userID)
	if err != nil {
		return Achievements{}, err
	}

	var achievements Achievements
	for _, definition := range listDefinitions() {
		badge := Badge{Definition: definition, Award: h.awardByKey[definition.Key]}
		emptyValue := definition.Metric.getEmptyValue()
		if value := definition.scanPeriods(emptyValue, h.weeks).finalValue; value != emptyValue {
			badge.Value, badge.Progress = &value, definition.computeProgress(value)
		}
		achievements.Badges = append(achievements.Badges, badge)
	}
	if len(h.weeks) > 0 {
		lastWeek := h.weeks[len(h.weeks)-1]
		achievements.LatestStreak = &Streak{WeekCount: int(lastWeek.values[streakWeekCount]), LastWeekStart: lastWeek.weekStart}
	}
	return achievements, nil
}

// history is what is stored about one user's badges.
type history struct {
	userID     uuid.UUID
	weeks      []period
	awardByKey map[string]*model.UserBadge
}

func loadHistory(db *gorm.DB, userID uuid.UUID) (history, error) {
	weeks, err := loadWeeks(db, userID)
	if err != nil {
		return history{}, err
	}
	var awards []*model.UserBadge
	if err := db.Find(&awards, "user_id = ?", userID).Error; err != nil {
		return history{}, fmt.Errorf("load badges: %w", err)
	}
	awardByKey := make(map[string]*model.UserBadge, len(awards))
	for _, award := range awards {
		awardByKey[award.BadgeKey] = award
	}
	return history{userID: userID, weeks: weeks, awardByKey: awardByKey}, nil
}
