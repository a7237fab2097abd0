package event

import (
	"reflect"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/model"
	"paceflock/server/internal/route"
)

// routeAccessDuration is how long after its start an event shows the host's route. It must end,
// because the host cannot take the route off an event that has started.
const routeAccessDuration = 24 * time.Hour

// MatchHostedRoute is a route.AccessRule: whoever sees an event sees the host's own route on it.
func (s *Service) MatchHostedRoute(viewerID uuid.UUID) clause.Expr {
	events := selectVisible(s.DB, viewerID).
		Where("events.route_id = routes.id AND events.host_id = routes.owner_id").
		Where("NOT events.is_cancelled AND events.start_at > ?", s.Clock.Now().Add(-routeAccessDuration))
	return gorm.Expr("EXISTS (?)", events)
}

// shareRoute makes a new route, or the route of a new audience, visible to everyone who sees the
// event. It fails when that is not for editorID to allow.
func (s *Service) shareRoute(tx *gorm.DB, editorID uuid.UUID, previous, updated model.EventDetails) error {
	if updated.RouteID == nil || (reflect.DeepEqual(previous.RouteID, updated.RouteID) && previous.Visibility == updated.Visibility) {
		return nil
	}
	if updated.Visibility == model.EventVisibilityCrew {
		if isShared, err := route.IsSharedWithCrew(tx, *updated.RouteID, *updated.CrewID); err != nil || isShared {
			return err
		}
	}
	shared, err := s.Routes.PrepareSharing(tx, editorID, *updated.RouteID)
	if err != nil {
		return err
	}
	if !shared.IsPublic && shared.OwnerID != updated.HostID {
		return apperror.Forbidden("route_not_shared", "routeId must be public, shared with the event's crew, or the host's own")
	}
	return nil
}
