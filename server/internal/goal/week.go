package goal

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/calendar"
	"paceflock/server/internal/model"
	"paceflock/server/internal/validate"
)

const previousWeekCount = 7

const sessionsQuery = `
	SELECT sessions.id, sessions.local_date, sessions.source, sessions.is_plausible, sessions.created_at,
		sessions.distance_m, runs.*
	FROM sessions, LATERAL (
		SELECT coalesce(sum(distance_m), 0) AS run_distance_m, coalesce(sum(moving_time_s), 0) AS run_time_s
		FROM session_segments WHERE session_id = sessions.id AND mode = 'run'
	) AS runs
	WHERE sessions.user_id = ? AND sessions.local_date >= ? AND sessions.local_date < ?
	ORDER BY sessions.local_date, sessions.started_at`

const previousWeeksQuery = `
	SELECT weeks.week_start,
		(SELECT coalesce(sum(distance_m), 0) FROM sessions
			WHERE user_id = @userID AND local_date BETWEEN weeks.week_start AND weeks.week_start + 6) AS distance_m,
		(SELECT distance_target_m FROM goals
			WHERE user_id = @userID AND week_start <= weeks.week_start ORDER BY week_start DESC LIMIT 1) AS distance_target_m
	FROM (SELECT CAST(@weekStart AS date) - 7 * generate_series(1, CAST(@weekCount AS integer)) AS week_start) AS weeks
	ORDER BY weeks.week_start`

// Week is a user's targets and progress from one Monday to Sunday.
type Week struct {
	Start time.Time
	model.GoalTargets
	Sessions        []SessionTotals
	CelebratedKinds []model.GoalKind
	// PreviousWeeks is in time order.
	PreviousWeeks []WeekResult
}

// SessionTotals is what one session adds to its week.
type SessionTotals struct {
	ID          uuid.UUID
	LocalDate   time.Time
	Source      model.SessionSource
	IsPlausible bool
	CreatedAt   time.Time
	Totals
}

// WeekResult is the distance of an earlier week, with the target that applied to it.
type WeekResult struct {
	WeekStart       time.Time
	DistanceM       float64
	DistanceTargetM *float64
}

// GetWeek returns the week that starts on weekStart, a Monday.
func (s *Service) GetWeek(ctx context.Context, userID uuid.UUID, weekStart time.Time) (*Week, error) {
	if err := validate.WeekStart("weekStart", weekStart); err != nil {
		return nil, err
	}
	db := s.DB.WithContext(ctx)
	targets, err := findTargets(db, userID, weekStart)
	if err != nil {
		return nil, err
	}
	week := &Week{Start: weekStart, GoalTargets: targets}

	if err := db.Raw(sessionsQuery, userID, weekStart, calendar.AddWeeks(weekStart, 1)).Scan(&week.Sessions).Error; err != nil {
		return nil, fmt.Errorf("list sessions of week: %w", err)
	}
	err = db.Model(&model.GoalCelebration{}).Where("user_id = ? AND week_start = ?", userID, weekStart).
		Pluck("kind", &week.CelebratedKinds).Error
	if err != nil {
		return nil, fmt.Errorf("list celebrations: %w", err)
	}
	parameters := map[string]any{"userID": userID, "weekStart": weekStart, "weekCount": previousWeekCount}
	if err := db.Raw(previousWeeksQuery, parameters).Scan(&week.PreviousWeeks).Error; err != nil {
		return nil, fmt.Errorf("sum previous weeks: %w", err)
	}
	return week, nil
}

// findTargets returns the targets that apply on date, which are both nil before the first Goal.
func findTargets(db *gorm.DB, userID uuid.UUID, date time.Time) (model.GoalTargets, error) {
	var row model.Goal
	err := db.Where("user_id = ? AND week_start <= ?", userID, date).Order("week_start DESC").Limit(1).Find(&row).Error
	if err != nil {
		return model.GoalTargets{}, fmt.Errorf("find targets: %w", err)
	}
	return row.GoalTargets, nil
}
