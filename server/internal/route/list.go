package route

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/crew/membership"
	"paceflock/server/internal/cursor"
)

const (
	nearbyRadiusM  = 25_000
	maxNearbyCount = 50
)

// SavedPage is a page of a user's saved routes, with the number on all pages.
type SavedPage struct {
	Views      []View
	NextCursor *string
	SavedCount int
}

// ListSaved returns the user's saved routes, latest save first.
func (s *Service) ListSaved(ctx context.Context, userID uuid.UUID, page cursor.Page) (*SavedPage, error) {
	db := s.db.WithContext(ctx)
	var views []View
	err := s.selectViews(db, userID, "saved_routes.created_at AS listed_at").Where("saved_routes.user_id IS NOT NULL").
		Scopes(page.Descending("saved_routes.created_at", "routes.id")).Find(&views).Error
	if err != nil {
		return nil, fmt.Errorf("list saved routes: %w", err)
	}
	savedCount, err := s.countSaved(db, userID)
	if err != nil {
		return nil, err
	}
	views, nextCursor := cursor.Trim(page, views, getListKey)
	return &SavedPage{Views: views, NextCursor: nextCursor, SavedCount: savedCount}, nil
}

// ListCrewRoutes returns the routes shared with the user's crews, or with the one that crewID
// names, latest share first. A route appears once.
func (s *Service) ListCrewRoutes(ctx context.Context, userID uuid.UUID, crewID *uuid.UUID, page cursor.Page) ([]View, *string, error) {
	db := s.db.WithContext(ctx)
	latestShares := db.Table("crew_routes").
		Select("DISTINCT ON (route_id) route_id, crew_routes.created_at, crews.name").
		Joins("JOIN crews ON crews.id = crew_id").
		Where("crew_id IN (?)", membership.SelectCrewIDs(userID)).
		Order("route_id, crew_routes.created_at DESC")
	if crewID != nil {
		latestShares = latestShares.Where("crew_id = ?", *crewID)
	}
	var views []View
	err := s.selectViews(db, userID, "latest_share.created_at AS listed_at", "latest_share.name AS crew_name").
		Joins("JOIN (?) latest_share ON latest_share.route_id = routes.id", latestShares).
		Scopes(page.Descending("latest_share.created_at", "routes.id")).Find(&views).Error
	if err != nil {
		return nil, nil, fmt.Errorf("list crew routes: %w", err)
	}
	views, nextCursor := cursor.Trim(page, views, getListKey)
	return views, nextCursor, nil
}

// ListNearby returns the public routes that start nearest to a position.
func (s *Service) ListNearby(ctx context.Context, userID uuid.UUID, lat, lng float64) ([]View, error) {
	db := s.db.WithContext(ctx)
	position := gorm.Expr("ST_Point(?, ?, 4326)::geography", lng, lat)
	nearest := db.Table("routes").Joins("JOIN shared_routes ON shared_routes.route_id = routes.id").
		Select("routes.id, start_point <-> ? AS start_distance_m", position).
		Where("routes.is_public AND ST_DWithin(start_point, ?, ?, false)", position, nearbyRadiusM).Where(s.matchVisible(userID)).
		Order("start_distance_m").Limit(maxNearbyCount)
	var views []View
	err := s.selectViews(db, userID).Joins("JOIN (?) nearest ON nearest.id = routes.id", nearest).
		Order("start_distance_m, routes.id").Find(&views).Error
	if err != nil {
		return nil, fmt.Errorf("list nearby routes: %w", err)
	}
	return views, nil
}

func getListKey(view View) cursor.Key {
	return cursor.Key{Time: view.ListedAt, ID: view.ID}
}
