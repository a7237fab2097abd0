package route

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/crew/membership"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
	"paceflock/server/internal/notification"
)

// Share shows a route to one of the user's crews, and notifies the members once.
func (s *Service) Share(ctx context.Context, userID, routeID, crewID uuid.UUID) error {
	return s.transact(ctx, userID, func(tx *gorm.DB, _ *model.User) error {
		if err := membership.LockMember(tx, crewID, userID); err != nil {
			return err
		}
		route, err := s.PrepareSharing(tx, userID, routeID)
		if err != nil {
			return err
		}
		share := model.CrewRoute{RouteID: routeID, CrewID: crewID, UserID: userID}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&share).Error; err != nil {
			return fmt.Errorf("share route: %w", err)
		}
		memberIDs, err := membership.ListMemberIDs(tx, crewID)
		if err != nil {
			return err
		}
		return s.notifications.Notify(tx, notification.Content{
			Kind:    notification.KindRoute,
			ActorID: &userID,
			CrewID:  &crewID,
			Key:     "route-shared:" + routeID.String(),
			Title:   "shared a route",
			Body:    route.Name,
			Path:    formatPath(routeID),
		}, memberIDs...)
	})
}

// Unshare withdraws the user's share of a route from a crew.
func (s *Service) Unshare(ctx context.Context, userID, routeID, crewID uuid.UUID) error {
	err := s.db.WithContext(ctx).Delete(&model.CrewRoute{}, "route_id = ? AND crew_id = ? AND user_id = ?", routeID, crewID, userID).Error
	if err != nil {
		return fmt.Errorf("unshare route: %w", err)
	}
	return nil
}

// PrepareSharing must precede, in the same transaction, whatever shows a route to more users. It
// fails unless the route is public or the user's own, and gives it a shared part if it has none.
func (s *Service) PrepareSharing(tx *gorm.DB, userID, routeID uuid.UUID) (*model.Route, error) {
	user, err := database.LockActiveUser(tx, userID)
	if err != nil {
		return nil, err
	}
	route, err := s.lockVisible(tx, userID, routeID, clause.LockingStrengthShare)
	if err != nil || route.IsPublic {
		return route, err
	}
	if route.OwnerID != userID {
		return nil, apperror.Forbidden("not_route_owner", "only the owner can share a route that is not public")
	}
	return route, createSharedPart(tx, route, user)
}

// IsSharedWithCrew reports whether any member shares the route with the crew.
func IsSharedWithCrew(db *gorm.DB, routeID, crewID uuid.UUID) (bool, error) {
	var rowCount int64
	if err := db.Model(&model.CrewRoute{}).Where("route_id = ? AND crew_id = ?", routeID, crewID).Count(&rowCount).Error; err != nil {
		return false, fmt.Errorf("count shares: %w", err)
	}
	return rowCount > 0, nil
}
