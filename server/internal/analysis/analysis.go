// Package analysis computes a premium user's trends, progression and race predictions from their
// plausible sessions.
package analysis

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/calendar"
	"paceflock/server/internal/clock"
	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
)

const weekCount = 52

// Service computes analyses.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clk clock.Clock) *Service {
	return &Service{db: db, clock: clk}
}

// Analysis covers one sport.
type Analysis struct {
	Weeks       []Week
	Progression []Effort
	Predictions []Prediction
}

// Week holds the totals of one week's segments of the sport.
type Week struct {
	WeekStart    time.Time
	SessionCount int
	DistanceM    float64
	MovingTimeS  float64
}

// Effort is a session's fastest time over a standard distance.
type Effort struct {
	DistanceKey track.DistanceKey
	TimeS       float64
	SessionID   uuid.UUID
	LocalDate   time.Time
}

// GetAnalysis requires premium. today is the user's local date, or zero for the date in UTC.
func (s *Service) GetAnalysis(ctx context.Context, user *model.User, sport track.Mode, today time.Time) (analysis Analysis, err error) {
	if !user.Premium {
		return Analysis{}, apperror.Forbidden("premium_required", "analysis requires an active subscription")
	}
	if today.IsZero() {
		today = s.clock.Now().UTC().Truncate(24 * time.Hour)
	}

	db := s.db.WithContext(ctx)
	if analysis.Weeks, err = listWeeks(db, user.ID, sport, today); err != nil {
		return Analysis{}, err
	}
	if analysis.Progression, err = listProgression(db, user.ID, sport); err != nil {
		return Analysis{}, err
	}
	if sport == track.ModeRun {
		recentBests, err := listRecentBests(db, user.ID, today)
		if err != nil {
			return Analysis{}, err
		}
		analysis.Predictions = predictRaces(recentBests)
	}
	return analysis, nil
}

func listWeeks(db *gorm.DB, userID uuid.UUID, sport track.Mode, today time.Time) ([]Week, error) {
	lastWeekStart := calendar.GetWeekStart(today)
	var weeks []Week
	err := db.Raw(`
		SELECT week_start, coalesce(session_count, 0) AS session_count,
			coalesce(distance_m, 0) AS distance_m, coalesce(moving_time_s, 0) AS moving_time_s
		FROM (SELECT CAST(@first AS date) + 7 * generate_series(0, @weekCount - 1) AS week_start) weeks
		LEFT JOIN (
			SELECT date_trunc('week', local_date::timestamp)::date AS week_start, count(DISTINCT sessions.id) AS session_count,
				sum(segment.distance_m) AS distance_m, sum(segment.moving_time_s) AS moving_time_s
			FROM sessions
			JOIN session_segments segment ON segment.session_id = sessions.id AND segment.mode = @sport
			WHERE user_id = @userID AND is_plausible AND local_date BETWEEN @first AND @last
			GROUP BY 1
		) totals USING (week_start)
		ORDER BY week_start`, map[string]any{
		"userID":    userID,
		"sport":     sport,
		"weekCount": weekCount,
		"first":     calendar.AddWeeks(lastWeekStart, -(weekCount - 1)),
		"last":      lastWeekStart.AddDate(0, 0, 6),
	}).Scan(&weeks).Error
	if err != nil {
		return nil, fmt.Errorf("list weekly totals: %w", err)
	}
	return weeks, nil
}

// listProgression returns the efforts that precede every faster or equal one. Scanning from the
// fastest follows best_efforts_fastest_idx, so the history is not sorted.
func listProgression(db *gorm.DB, userID uuid.UUID, sport track.Mode) ([]Effort, error) {
	var efforts []Effort
	err := db.Raw(`
		SELECT distance_key, time_s, session_id, (SELECT local_date FROM sessions WHERE id = session_id)
		FROM (
			SELECT distance_key, time_s, session_id, achieved_at, min(achieved_at) OVER (
				PARTITION BY distance_key ORDER BY time_s, achieved_at ROWS UNBOUNDED PRECEDING
			) AS earliest_at
			FROM best_efforts WHERE user_id = ? AND sport = ?
		) effort
		WHERE achieved_at = earliest_at
		ORDER BY achieved_at, time_s`, userID, sport).Scan(&efforts).Error
	if err != nil {
		return nil, fmt.Errorf("list progression: %w", err)
	}
	return efforts, nil
}
