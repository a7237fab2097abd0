package route

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/model"
)

const freeSavedLimit = 10

// GetSavedLimit returns the number of routes that the user may keep, or nil without a limit.
func GetSavedLimit(user *model.User) *int {
	if user.Premium {
		return nil
	}
	return new(freeSavedLimit)
}

// Save adds a route that the user may see to their saved routes.
func (s *Service) Save(ctx context.Context, userID, routeID uuid.UUID) error {
	return s.transact(ctx, userID, func(tx *gorm.DB, user *model.User) error {
		if _, err := s.lockVisible(tx, userID, routeID, clause.LockingStrengthShare); err != nil {
			return err
		}
		return s.addToSaved(tx, user, routeID)
	})
}

// Unsave removes a route from the user's saved routes. Their own route is deleted if it has no
// shared part, because nobody could find it again.
func (s *Service) Unsave(ctx context.Context, userID, routeID uuid.UUID) error {
	return s.transact(ctx, userID, func(tx *gorm.DB, _ *model.User) error {
		if err := tx.Delete(&model.SavedRoute{}, "user_id = ? AND route_id = ?", userID, routeID).Error; err != nil {
			return fmt.Errorf("delete saved route: %w", err)
		}
		err := tx.Where("NOT EXISTS (SELECT FROM shared_routes WHERE route_id = routes.id)").
			Delete(&model.Route{}, "id = ? AND owner_id = ?", routeID, userID).Error
		if err != nil {
			return fmt.Errorf("delete unshared route: %w", err)
		}
		return nil
	})
}

// addToSaved requires the user's row lock, which makes the limit hold under concurrent requests.
func (s *Service) addToSaved(tx *gorm.DB, user *model.User, routeID uuid.UUID) error {
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.SavedRoute{UserID: user.ID, RouteID: routeID})
	if result.Error != nil {
		return fmt.Errorf("save route: %w", result.Error)
	}
	limit := GetSavedLimit(user)
	if result.RowsAffected == 0 || limit == nil {
		return nil
	}
	savedCount, err := s.countSaved(tx, user.ID)
	if err == nil && savedCount > *limit {
		return apperror.Forbidden("route_limit_reached", fmt.Sprintf("a free account can save at most %d routes", *limit))
	}
	return err
}

// countSaved omits routes that have become hidden from the user, who could not remove them.
func (s *Service) countSaved(db *gorm.DB, userID uuid.UUID) (int, error) {
	var rowCount int64
	err := db.Model(&model.Route{}).Where(s.matchVisible(userID)).
		Where("id IN (SELECT route_id FROM saved_routes WHERE user_id = ?)", userID).Count(&rowCount).Error
	if err != nil {
		return 0, fmt.Errorf("count saved routes: %w", err)
	}
	return int(rowCount), nil
}
