// Package goal holds weekly distance and pace targets, their progress and their celebrations.
// Progress is summed from the sessions at read time, so it follows every trim and deletion.
package goal

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/calendar"
	"paceflock/server/internal/clock"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
	"paceflock/server/internal/realtime"
	"paceflock/server/internal/session"
	"paceflock/server/internal/validate"
)

const (
	changedMessageType = "goal.changed"
	minYear            = 2000
)

// Service holds the rules and queries of goals.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	Hub   *realtime.Hub
}

// SetTargets stores the targets from weekStart on. weekStart may be in the past, because a phone
// sends its changes when it reconnects.
func (s *Service) SetTargets(ctx context.Context, userID uuid.UUID, weekStart time.Time, targets model.GoalTargets) (*Week, error) {
	if err := validate.WeekStart("weekStart", weekStart); err != nil {
		return nil, err
	}
	if weekStart.Year() < minYear || weekStart.After(calendar.AddWeeks(s.Clock.Now(), 1)) {
		return nil, apperror.Invalid("weekStart", fmt.Sprintf("must be between the year %d and next week", minYear))
	}
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		s.Hub.PublishAfterCommit(tx, []uuid.UUID{userID}, changedMessageType, nil)
		row := model.Goal{UserID: userID, WeekStart: weekStart, GoalTargets: targets}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
	})
	if err != nil {
		return nil, fmt.Errorf("save goal: %w", err)
	}
	return s.GetWeek(ctx, userID, weekStart)
}

// ClaimCelebrations grants the week's pending celebrations. Each is returned by exactly one call.
func (s *Service) ClaimCelebrations(ctx context.Context, userID uuid.UUID, weekStart time.Time) ([]model.GoalKind, error) {
	week, err := s.GetWeek(ctx, userID, weekStart)
	if err != nil {
		return nil, err
	}
	var grantedKinds []model.GoalKind
	// One transaction gives both kinds to the same device.
	err = database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		for _, kind := range week.ListPendingCelebrations() {
			result := tx.Clauses(clause.OnConflict{DoNothing: true}).
				Create(&model.GoalCelebration{UserID: userID, WeekStart: weekStart, Kind: kind})
			if result.Error != nil {
				return result.Error
			}
			if result.RowsAffected > 0 {
				grantedKinds = append(grantedKinds, kind)
			}
		}
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("claim celebrations: %w", err)
	}
	return grantedKinds, nil
}

// HandleSessionChange is a session.Hook that tells the owner's devices when progress has changed.
func (s *Service) HandleSessionChange(tx *gorm.DB, change session.Change) error {
	if change.Kind == session.VisibilityChanged {
		return nil
	}
	targets, err := findTargets(tx, change.Session.UserID, change.Session.LocalDate)
	if err != nil {
		return err
	}
	if targets != (model.GoalTargets{}) {
		s.Hub.PublishAfterCommit(tx, []uuid.UUID{change.Session.UserID}, changedMessageType, nil)
	}
	return nil
}
