package session

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/model"
)

// PersonalBest is a user's fastest effort at one sport and distance.
type PersonalBest struct {
	model.BestEffort
	LocalDate time.Time
	// PreviousTimeS is the best that this one replaced, or nil if it was the first.
	PreviousTimeS *float64
}

// ListPersonalBests returns the user's bests, runs first and shortest first. Of
// equal times the earliest stands.
func (s *Service) ListPersonalBests(ctx context.Context, userID uuid.UUID) ([]PersonalBest, error) {
	var bests []PersonalBest
	err := s.db.WithContext(ctx).Raw(`
		SELECT effort.*, sessions.local_date, `+previousTimeColumn+`
		FROM (
			SELECT DISTINCT ON (sport, distance_key) * FROM best_efforts
			WHERE user_id = ?
			ORDER BY sport, distance_key, time_s, achieved_at
		) effort
		JOIN sessions ON sessions.id = effort.session_id
		ORDER BY effort.sport DESC, effort.time_s`, userID).Scan(&bests).Error
	if err != nil {
		return nil, fmt.Errorf("list personal bests: %w", err)
	}
	return bests, nil
}

// LongestDistances holds a user's longest segment of each ranked sport, which
// is the progress toward a distance that has no best yet.
type LongestDistances struct {
	RunM  float64
	RideM float64
}

// GetLongestDistances considers plausible sessions only.
func (s *Service) GetLongestDistances(ctx context.Context, userID uuid.UUID) (LongestDistances, error) {
	var longest LongestDistances
	err := s.db.WithContext(ctx).Raw(`
		SELECT coalesce(max(segment.distance_m) FILTER (WHERE segment.mode = 'run'), 0) AS run_m,
			coalesce(max(segment.distance_m) FILTER (WHERE segment.mode = 'ride'), 0) AS ride_m
		FROM sessions
		JOIN session_segments segment ON segment.session_id = sessions.id
		WHERE sessions.user_id = ? AND sessions.is_plausible`, userID).Scan(&longest).Error
	if err != nil {
		return longest, fmt.Errorf("get longest distances: %w", err)
	}
	return longest, nil
}
