// Package plan holds planned runs, and derives their status from the user's sessions.
package plan

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/clock"
	"paceflock/server/internal/cursor"
	"paceflock/server/internal/model"
	"paceflock/server/internal/realtime"
	"paceflock/server/internal/route"
)

// Service holds the rules and queries of planned runs.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Hub    *realtime.Hub
	Routes *route.Service
}

// Period bounds the start of plans. From is inclusive, Before is exclusive, and nil is unbounded.
type Period struct {
	From   *time.Time
	Before *time.Time
}

// List returns a page of the user's plans that start in period, earliest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID, period Period, page cursor.Page) ([]View, *string, error) {
	query := s.DB.WithContext(ctx).Where("user_id = ?", userID).Scopes(page.Ascending("start_at", "id"))
	if period.From != nil {
		query = query.Where("start_at >= ?", *period.From)
	}
	if period.Before != nil {
		query = query.Where("start_at < ?", *period.Before)
	}
	var plans []model.PlannedRun
	if err := query.Find(&plans).Error; err != nil {
		return nil, nil, fmt.Errorf("list plans: %w", err)
	}
	plans, nextCursor := cursor.Trim(page, plans, func(plan model.PlannedRun) cursor.Key {
		return cursor.Key{Time: plan.StartAt, ID: plan.ID}
	})
	views, err := s.buildViews(ctx, userID, plans)
	return views, nextCursor, err
}

// Get returns one of the user's plans.
func (s *Service) Get(ctx context.Context, userID, id uuid.UUID) (*View, error) {
	var plans []model.PlannedRun
	if err := s.DB.WithContext(ctx).Find(&plans, "user_id = ? AND id = ?", userID, id).Error; err != nil {
		return nil, fmt.Errorf("find plan: %w", err)
	}
	if len(plans) == 0 {
		return nil, apperror.NotFound("plan")
	}
	views, err := s.buildViews(ctx, userID, plans)
	if err != nil {
		return nil, err
	}
	return &views[0], nil
}
