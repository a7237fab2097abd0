package plan

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
	"paceflock/server/internal/session"
	"paceflock/server/internal/validate"
)

const (
	maxTitleLength  = 80
	maxYearsFromNow = 5
	maxPlanCount    = 10_000
)

// Save creates or replaces a plan, and derives its LocalDate. StartAt may be in the past, because a
// phone sends its changes when it reconnects.
func (s *Service) Save(ctx context.Context, plan model.PlannedRun) (*View, error) {
	var err error
	if plan.Title, err = validate.Line("title", plan.Title, 0, maxTitleLength); err != nil {
		return nil, err
	}
	now := s.Clock.Now()
	if plan.StartAt.Before(now.AddDate(-maxYearsFromNow, 0, 0)) || plan.StartAt.After(now.AddDate(maxYearsFromNow, 0, 0)) {
		return nil, apperror.Invalid("startAt", fmt.Sprintf("must be within %d years", maxYearsFromNow))
	}
	plan.LocalDate = getLocalDate(plan.StartAt, plan.UTCOffsetMinutes)

	err = database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		if err := checkPlanCount(tx, plan); err != nil {
			return err
		}
		if err := s.clearHiddenRoute(tx, &plan); err != nil {
			return err
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&plan).Error; err != nil {
			return fmt.Errorf("save plan: %w", err)
		}
		s.publishChange(tx, plan.UserID)
		return nil
	})
	if err != nil {
		return nil, err
	}
	return s.Get(ctx, plan.UserID, plan.ID)
}

// Delete removes a plan. It succeeds when the plan does not exist.
func (s *Service) Delete(ctx context.Context, userID, id uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		if err := tx.Delete(&model.PlannedRun{}, "user_id = ? AND id = ?", userID, id).Error; err != nil {
			return fmt.Errorf("delete plan: %w", err)
		}
		s.publishChange(tx, userID)
		return nil
	})
}

// HandleSessionChange is a session.Hook that tells the owner's devices when a status may have
// changed, so that they cancel the reminder of a plan that is done.
func (s *Service) HandleSessionChange(tx *gorm.DB, change session.Change) error {
	if change.Kind == session.VisibilityChanged {
		return nil
	}
	changed := change.Session
	var planCount int64
	err := tx.Model(&model.PlannedRun{}).
		Where("user_id = ? AND (local_date = ? OR id = ?)", changed.UserID, changed.LocalDate, changed.PlannedRunID).
		Count(&planCount).Error
	if err != nil {
		return fmt.Errorf("count plans of session: %w", err)
	}
	if planCount > 0 {
		s.publishChange(tx, changed.UserID)
	}
	return nil
}

func (s *Service) publishChange(tx *gorm.DB, userID uuid.UUID) {
	s.Hub.PublishAfterCommit(tx, []uuid.UUID{userID}, "plan.changed", nil)
}

func checkPlanCount(tx *gorm.DB, plan model.PlannedRun) error {
	var otherCount int64
	if err := tx.Model(&model.PlannedRun{}).Where("user_id = ? AND id <> ?", plan.UserID, plan.ID).Count(&otherCount).Error; err != nil {
		return fmt.Errorf("count plans: %w", err)
	}
	if otherCount >= maxPlanCount {
		return apperror.Forbidden("plan_limit_reached", fmt.Sprintf("a user can have at most %d plans", maxPlanCount))
	}
	return nil
}

// clearHiddenRoute keeps a route that was deleted while the phone was offline from failing the plan.
func (s *Service) clearHiddenRoute(tx *gorm.DB, plan *model.PlannedRun) error {
	if plan.RouteID == nil {
		return nil
	}
	isVisible, err := s.Routes.IsVisible(tx, plan.UserID, *plan.RouteID)
	if err != nil {
		return err
	}
	if !isVisible {
		plan.RouteID = nil
	}
	return nil
}
