package route

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/model"
	"paceflock/server/internal/notification"
	"paceflock/server/internal/validate"
)

// Update holds the fields to change; a nil field keeps its value.
type Update struct {
	Name     *string
	IsPublic *bool
}

// Update renames, publishes or unpublishes a route. An unpublished route keeps its leaderboard,
// hidden, for when it is published again.
func (s *Service) Update(ctx context.Context, ownerID, routeID uuid.UUID, update Update) (*View, error) {
	err := s.transact(ctx, ownerID, func(tx *gorm.DB, owner *model.User) error {
		route, err := s.lockOwned(tx, ownerID, routeID)
		if err != nil {
			return err
		}
		if update.Name != nil {
			if route.Name, err = validate.Line("name", *update.Name, 1, maxNameLength); err != nil {
				return err
			}
		}
		if update.IsPublic != nil {
			route.IsPublic = *update.IsPublic
		}
		if err := tx.Select("name", "is_public").Updates(route).Error; err != nil {
			return fmt.Errorf("update route: %w", err)
		}
		if route.IsPublic {
			return createSharedPart(tx, route, owner)
		}
		if err := tx.Delete(&model.CrewRoute{}, "route_id = ? AND user_id <> ?", routeID, ownerID).Error; err != nil {
			return fmt.Errorf("delete other users' shares: %w", err)
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	return s.Get(ctx, ownerID, routeID)
}

// Delete removes a route for everyone, with its leaderboard.
func (s *Service) Delete(ctx context.Context, ownerID, routeID uuid.UUID) error {
	return s.transact(ctx, ownerID, func(tx *gorm.DB, _ *model.User) error {
		route, err := s.lockOwned(tx, ownerID, routeID)
		if err != nil {
			return err
		}
		if err := tx.Delete(route).Error; err != nil {
			return fmt.Errorf("delete route: %w", err)
		}
		return notification.DeleteByPath(tx, formatPath(routeID))
	})
}
