// Package athlete builds one user's profile as another user sees it. Users who open their own
// profile see it as their crewmates do.
package athlete

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/crew/membership"
	"paceflock/server/internal/cursor"
	"paceflock/server/internal/model"
	"paceflock/server/internal/privacy"
	"paceflock/server/internal/track"
)

// Service holds the queries of athlete profiles.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Profile is an athlete as one viewer sees them.
type Profile struct {
	User        model.UserSummary
	CreatedAt   time.Time
	Totals      []SportTotals
	SharedCrews []model.Crew
}

// SportTotals sums the sessions of one sport that the viewer may see, as the viewer sees them.
type SportTotals struct {
	Sport        track.Mode
	SessionCount int
	DistanceM    float64
	MovingTimeS  float64
}

// GetProfile returns a not-found error when the viewer may not see the athlete.
func (s *Service) GetProfile(ctx context.Context, viewerID, athleteID uuid.UUID) (*Profile, error) {
	db := s.db.WithContext(ctx)
	user, err := privacy.FindVisibleUser(db, viewerID, athleteID)
	if err != nil {
		return nil, err
	}
	profile := &Profile{User: user.Summary(), CreatedAt: user.CreatedAt}

	err = db.Table("shared_sessions").
		Select("sport, count(*) AS session_count, sum(distance_m) AS distance_m, sum(moving_time_s) AS moving_time_s").
		Where("user_id = ?", athleteID).Where(privacy.MatchVisibleSession(viewerID, "shared_sessions")).
		Group("sport").Order("session_count DESC, sport").Scan(&profile.Totals).Error
	if err != nil {
		return nil, fmt.Errorf("sum visible sessions: %w", err)
	}

	err = db.Where("id IN (?) AND id IN (?)", membership.SelectCrewIDs(viewerID), membership.SelectCrewIDs(athleteID)).
		Order("name, id").Find(&profile.SharedCrews).Error
	if err != nil {
		return nil, fmt.Errorf("list shared crews: %w", err)
	}
	return profile, nil
}

// ListSessions returns a page of the athlete's sessions that the viewer may see, newest first, and
// the cursor of the next page. A nil sport matches every session.
func (s *Service) ListSessions(ctx context.Context, viewerID, athleteID uuid.UUID, sport *track.Mode, page cursor.Page) ([]privacy.SessionView, *string, error) {
	db := s.db.WithContext(ctx)
	if _, err := privacy.FindVisibleUser(db, viewerID, athleteID); err != nil {
		return nil, nil, err
	}

	query := db.Where("user_id = ? AND visibility <> ?", athleteID, model.SessionPrivate).
		Where(privacy.MatchVisibleSession(viewerID, "sessions")).
		Order("started_at DESC, id DESC").Limit(page.Limit + 1)
	if sport != nil {
		query = query.Where("sport = ?", *sport)
	}
	// A cursor can be decoded, so it holds the rounded start, and the exact one is looked up by ID.
	if page.After != nil {
		// The fallback serves a session deleted since the previous page. It is rounded, or forged
		// cursors could find an exact start by bisection.
		query = query.Where("(started_at, id) < (coalesce((SELECT started_at FROM sessions WHERE id = ? AND user_id = ?), ?), ?)",
			page.After.ID, athleteID, privacy.RoundStartTime(page.After.Time), page.After.ID)
	}
	var sessions []model.Session
	if err := query.Find(&sessions).Error; err != nil {
		return nil, nil, fmt.Errorf("list visible sessions: %w", err)
	}

	views, err := privacy.BuildViews(db, sessions)
	if err != nil {
		return nil, nil, err
	}
	views, nextCursor := cursor.Trim(page, views, func(view privacy.SessionView) cursor.Key {
		return cursor.Key{Time: view.StartedAt, ID: view.ID}
	})
	return views, nextCursor, nil
}
