package event

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/crew/membership"
	"paceflock/server/internal/cursor"
	"paceflock/server/internal/model"
)

const nearbyRadiusM = 25_000

// ListNearby returns a page of the public events within 25 km that have not started, earliest first.
// A weekly event appears once, as its next occurrence.
func (s *Service) ListNearby(ctx context.Context, viewerID uuid.UUID, lat, lng float64, page cursor.Page) ([]View, *string, error) {
	now := s.Clock.Now()
	return s.listPage(ctx, viewerID, page, func(events *gorm.DB) *gorm.DB {
		return events.
			Where("events.visibility = 'public' AND NOT events.is_cancelled AND events.start_at > ?", now).
			// The sphere, rather than the spheroid, gives the distances that the app shows.
			Where("ST_DWithin(events.meet_point, ST_Point(?, ?, 4326)::geography, ?, false)", lng, lat, nearbyRadiusM).
			Where(`events.series_id IS NULL OR NOT EXISTS (
				SELECT FROM events AS earlier
				WHERE earlier.series_id = events.series_id AND earlier.week_index < events.week_index
					AND earlier.visibility = 'public' AND NOT earlier.is_cancelled AND earlier.start_at > ?)`, now)
	})
}

// ListByCrew returns a page of a crew's upcoming events, earliest first. A private crew is not found
// unless the viewer is a member.
func (s *Service) ListByCrew(ctx context.Context, viewerID, crewID uuid.UUID, page cursor.Page) ([]View, *string, error) {
	var crewCount int64
	err := s.DB.WithContext(ctx).Model(&model.Crew{}).
		Where("id = ? AND (is_public OR id IN (?))", crewID, membership.SelectCrewIDs(viewerID)).Count(&crewCount).Error
	if err != nil {
		return nil, nil, fmt.Errorf("find crew: %w", err)
	}
	if crewCount == 0 {
		return nil, nil, apperror.NotFound("crew")
	}
	return s.listPage(ctx, viewerID, page, func(events *gorm.DB) *gorm.DB {
		return s.filterUpcoming(events).Where("events.crew_id = ?", crewID)
	})
}

// ListOwn returns a page of the upcoming events that the user hosts or attends, earliest first.
func (s *Service) ListOwn(ctx context.Context, userID uuid.UUID, page cursor.Page) ([]View, *string, error) {
	return s.listPage(ctx, userID, page, func(events *gorm.DB) *gorm.DB {
		return s.filterUpcoming(events).Where(`events.id IN (
			SELECT id FROM events WHERE host_id = ? UNION SELECT event_id FROM rsvps WHERE user_id = ? AND is_going)`,
			userID, userID)
	})
}

// filterUpcoming keeps a cancelled event during its last week, when users would otherwise look for it.
func (s *Service) filterUpcoming(events *gorm.DB) *gorm.DB {
	now := s.Clock.Now()
	return events.Where("events.start_at > ? AND (NOT events.is_cancelled OR events.start_at <= ?)",
		now.Add(-finishDelay), now.Add(week))
}

func (s *Service) listPage(ctx context.Context, viewerID uuid.UUID, page cursor.Page, filter func(*gorm.DB) *gorm.DB) ([]View, *string, error) {
	db := s.DB.WithContext(ctx)
	events := selectVisible(db, viewerID).Scopes(filter, page.Ascending("events.start_at", "events.id"))
	views, err := s.loadViews(db, viewerID, events)
	if err != nil {
		return nil, nil, err
	}
	views, nextCursor := cursor.Trim(page, views, func(view View) cursor.Key {
		return cursor.Key{Time: view.StartAt, ID: view.ID}
	})
	return views, nextCursor, nil
}
