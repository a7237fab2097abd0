package route

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
)

// View is a route as one user sees it. Its Profile and Details are set by Get only.
type View struct {
	ID       uuid.UUID
	Owner    model.UserSummary `gorm:"embedded;embeddedPrefix:owner_"`
	Name     string
	Sport    track.Mode
	IsPublic bool
	model.RouteGeometry
	IsSaved    bool
	EntryCount int
	// OwnTimeS and OwnSessionID belong to the viewer's leaderboard entry.
	OwnTimeS     *int
	OwnSessionID *uuid.UUID
	// CrewName is set by ListCrewRoutes.
	CrewName *string
	// ListedAt is the sort key of a paged list.
	ListedAt time.Time
	Details  *Details `gorm:"-"`
}

// Details holds what only the detail of a route needs.
type Details struct {
	// SharedCrewIDs are the crews that the viewer has shared the route with.
	SharedCrewIDs []uuid.UUID
	// SharedPart is set for the owner when others see less than the whole line.
	SharedPart *model.RouteGeometry
}

// selectViews returns a query of the Views that the viewer may see. It is the only query that reads
// geometry for a response: anyone but the owner gets the shared part. extraColumns must be constant.
func (s *Service) selectViews(db *gorm.DB, viewerID uuid.UUID, extraColumns ...string) *gorm.DB {
	columns := `routes.id, routes.name, routes.sport, routes.is_public,
		routes.owner_id, owner.display_name AS owner_display_name, owner.avatar_url AS owner_avatar_url,
		line.polyline, line.distance_m, line.elev_gain_m, saved_routes.user_id IS NOT NULL AS is_saved,
		own_entry.time_s AS own_time_s, own_entry.session_id AS own_session_id,
		CASE WHEN routes.is_public THEN ? ELSE 0 END AS entry_count`
	for _, column := range extraColumns {
		columns += ", " + column
	}
	return db.Table("routes").
		Select(columns, countEntries(viewerID, gorm.Expr("route_id = routes.id"))).
		Joins("JOIN users owner ON owner.id = routes.owner_id").
		Joins(`CROSS JOIN LATERAL (
			SELECT routes.polyline, routes.profile, routes.distance_m, routes.elev_gain_m WHERE routes.owner_id = ?
			UNION ALL
			SELECT polyline, profile, distance_m, elev_gain_m FROM shared_routes WHERE route_id = routes.id AND routes.owner_id <> ?
		) line`, viewerID, viewerID).
		Joins("LEFT JOIN saved_routes ON saved_routes.route_id = routes.id AND saved_routes.user_id = ?", viewerID).
		Joins("LEFT JOIN leaderboard_entries own_entry ON routes.is_public AND own_entry.route_id = routes.id AND own_entry.user_id = ?", viewerID).
		Where(s.matchVisible(viewerID))
}

// Get returns a route with its Profile and Details, or a not-found error.
func (s *Service) Get(ctx context.Context, viewerID, routeID uuid.UUID) (*View, error) {
	db := s.db.WithContext(ctx)
	var views []View
	if err := s.selectViews(db, viewerID, "line.profile").Where("routes.id = ?", routeID).Find(&views).Error; err != nil {
		return nil, fmt.Errorf("find route: %w", err)
	}
	if len(views) == 0 {
		return nil, apperror.NotFound("route")
	}
	view := &views[0]
	view.Details = &Details{}
	err := db.Model(&model.CrewRoute{}).Where("route_id = ? AND user_id = ?", routeID, viewerID).
		Pluck("crew_id", &view.Details.SharedCrewIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list shares: %w", err)
	}
	if view.Owner.ID != viewerID {
		return view, nil
	}

	var parts []model.SharedRoute
	if err := db.Select("polyline", "distance_m").Find(&parts, "route_id = ?", routeID).Error; err != nil {
		return nil, fmt.Errorf("find shared part: %w", err)
	}
	if len(parts) > 0 && parts[0].Polyline != view.Polyline {
		view.Details.SharedPart = &parts[0].RouteGeometry
	}
	return view, nil
}

// DecodeLine returns the points of a view from Get, with their altitudes.
func (v *View) DecodeLine() (track.Track, error) {
	return decodeGeometry(v.RouteGeometry)
}
