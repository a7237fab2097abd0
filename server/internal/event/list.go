package event

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/crew/membership"
	"paceflock/server/internal/cursor"
	"paceflock/server/internal/model"
)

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
	return s.listAgenda(ctx, viewerID, page, gorm.Expr("events.crew_id = ?", crewID))
}

// ListOwn returns a page of the upcoming events that the user hosts or attends, earliest first.
func (s *Service) ListOwn(ctx context.Context, userID uuid.UUID, page cursor.Page) ([]View, *string, error) {
	return s.listAgenda(ctx, userID, page, gorm.Expr(`events.id IN (
		SELECT id FROM events WHERE host_id = ? UNION SELECT event_id FROM rsvps WHERE user_id = ? AND is_going)`,
		userID, userID))
}

// listAgenda keeps a cancelled event during its last week, when users would otherwise look for it.
func (s *Service) listAgenda(ctx context.Context, viewerID uuid.UUID, page cursor.Page, condition clause.Expr) ([]View, *string, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	events := selectVisible(db, viewerID).Where(condition).
		Where("events.start_at > ? AND (NOT events.is_cancelled OR events.start_at <= ?)", now.Add(-finishDelay), now.Add(week)).
		Scopes(page.Ascending("events.start_at", "events.id"))
	views, err := s.loadViews(db, viewerID, events)
	views, nextCursor := cursor.Trim(page, views, getCursorKey)
	return views, nextCursor, err
}

func getCursorKey(view View) cursor.Key {
	return cursor.Key{Time: view.StartAt, ID: view.ID}
}
