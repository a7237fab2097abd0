// Package export gives users their data as files: a session or route as GPX, and the whole account
// as a ZIP archive.
package export

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/clock"
	"paceflock/server/internal/gpx"
	"paceflock/server/internal/media"
	"paceflock/server/internal/model"
	"paceflock/server/internal/ratelimit"
	"paceflock/server/internal/route"
	"paceflock/server/internal/session"
)

// Service reads the data of the other domains and never changes it.
type Service struct {
	DB      *gorm.DB
	Clock   clock.Clock
	Limiter *ratelimit.Limiter
	Media   *media.Service
	Routes  *route.Service
}

// EncodeSession returns one of the user's own sessions as GPX, with nothing hidden.
func (s *Service) EncodeSession(ctx context.Context, userID, sessionID uuid.UUID) ([]byte, error) {
	db := s.DB.WithContext(ctx)
	owned, err := session.FindOwned(db, userID, sessionID)
	if err != nil {
		return nil, err
	}
	return encodeSession(db, owned)
}

func encodeSession(db *gorm.DB, owned *model.Session) ([]byte, error) {
	points, err := session.LoadTrack(db, owned.ID)
	if err != nil {
		return nil, err
	}
	return gpx.EncodeSession(owned, points), nil
}

// EncodeRoute returns as GPX the part of a route that the viewer may see.
func (s *Service) EncodeRoute(ctx context.Context, viewerID, routeID uuid.UUID) ([]byte, error) {
	view, err := s.Routes.Get(ctx, viewerID, routeID)
	if err != nil {
		return nil, err
	}
	line, err := view.DecodeLine()
	if err != nil {
		return nil, err
	}
	return gpx.EncodeRoute(view.Name, view.Sport, line), nil
}
