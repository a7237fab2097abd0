package session

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/cursor"
	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
)

// Get returns one of the user's sessions.
func (s *Service) Get(ctx context.Context, userID, id uuid.UUID) (*Summary, error) {
	db := s.db.WithContext(ctx)
	session, err := FindOwned(db, userID, id)
	if err != nil {
		return nil, err
	}
	summaries, err := summarizeSessions(db, []model.Session{*session})
	if err != nil {
		return nil, err
	}
	return &summaries[0], nil
}

// GetCompactTrack returns the points needed to review one of the user's sessions.
func (s *Service) GetCompactTrack(ctx context.Context, userID, id uuid.UUID) (track.Track, error) {
	db := s.db.WithContext(ctx)
	session, err := FindOwned(db, userID, id)
	if err != nil {
		return nil, err
	}
	points, err := LoadTrack(db, session.ID)
	if err != nil {
		return nil, err
	}
	return points.Compact(ToTrackSegments(session.Segments)), nil
}

// Filter restricts a list; a nil field matches every session.
type Filter struct {
	Sport *track.Mode
	// Month is the first day of a month of local dates, as midnight UTC.
	Month *time.Time
}

// List returns a page of the user's sessions, newest first, and the cursor of
// the next page.
func (s *Service) List(ctx context.Context, userID uuid.UUID, filter Filter, page cursor.Page) ([]Summary, *string, error) {
	db := s.db.WithContext(ctx)
	query := db.Scopes(PreloadSegments, page.Descending("started_at", "id")).Where("user_id = ?", userID)
	if filter.Sport != nil {
		query = query.Where("sport = ?", *filter.Sport)
	}
	if filter.Month != nil {
		query = query.Where("local_date >= ? AND local_date < ?", *filter.Month, filter.Month.AddDate(0, 1, 0))
	}
	var sessions []model.Session
	if err := query.Find(&sessions).Error; err != nil {
		return nil, nil, fmt.Errorf("list sessions: %w", err)
	}
	sessions, nextCursor := cursor.Trim(page, sessions, func(session model.Session) cursor.Key {
		return cursor.Key{Time: session.StartedAt, ID: session.ID}
	})
	summaries, err := summarizeSessions(db, sessions)
	return summaries, nextCursor, err
}

// MonthTotals sums a user's sessions of one sport in one month of local dates.
type MonthTotals struct {
	Month        time.Time
	Sport        track.Mode
	SessionCount int
	DistanceM    float64
	MovingTimeS  float64
	ElevGainM    float64
}

// ListMonthTotals returns the totals of every month and sport that has a
// session, newest month first.
func (s *Service) ListMonthTotals(ctx context.Context, userID uuid.UUID) ([]MonthTotals, error) {
	var totals []MonthTotals
	err := s.db.WithContext(ctx).Raw(`
		SELECT date_trunc('month', local_date::timestamp)::date AS month, sport, count(*) AS session_count,
			sum(distance_m) AS distance_m, sum(moving_time_s) AS moving_time_s, sum(elev_gain_m) AS elev_gain_m
		FROM sessions
		WHERE user_id = ?
		GROUP BY month, sport
		ORDER BY month DESC, sport`, userID).Scan(&totals).Error
	if err != nil {
		return nil, fmt.Errorf("sum sessions by month: %w", err)
	}
	return totals, nil
}
