package route

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/crew/membership"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
	"paceflock/server/internal/privacy"
)

// AccessRule returns a condition on the table routes under which the viewer may see a route's
// shared part.
type AccessRule func(viewerID uuid.UUID) clause.Expr

// AddAccessRule lets another domain show routes to its audience. Call it during wiring only.
func (s *Service) AddAccessRule(rule AccessRule) {
	s.accessRules = append(s.accessRules, rule)
}

// matchVisible returns the one condition that decides whether the viewer may see a row of routes.
func (s *Service) matchVisible(viewerID uuid.UUID) clause.Expr {
	isShared := gorm.Expr("routes.is_public OR EXISTS (SELECT FROM crew_routes WHERE route_id = routes.id AND crew_id IN (?))",
		membership.SelectCrewIDs(viewerID))
	for _, rule := range s.accessRules {
		isShared = gorm.Expr("? OR ?", isShared, rule(viewerID))
	}
	return gorm.Expr("(routes.owner_id = ? OR ((?) AND ?))", viewerID, isShared, privacy.MatchVisibleUser(viewerID, "routes.owner_id"))
}

// IsVisible reports whether the route exists and the viewer may see it. db must have its context,
// and may be a transaction.
func (s *Service) IsVisible(db *gorm.DB, viewerID, routeID uuid.UUID) (bool, error) {
	var rowCount int64
	if err := db.Model(&model.Route{}).Where("id = ?", routeID).Where(s.matchVisible(viewerID)).Count(&rowCount).Error; err != nil {
		return false, fmt.Errorf("check route visibility: %w", err)
	}
	return rowCount > 0, nil
}

// lockVisible returns a route that the user may see, with the owner's geometry, under a row lock of
// the given strength.
func (s *Service) lockVisible(tx *gorm.DB, userID, routeID uuid.UUID, strength string) (*model.Route, error) {
	var route model.Route
	err := tx.Clauses(clause.Locking{Strength: strength}).Where(s.matchVisible(userID)).Take(&route, "id = ?", routeID).Error
	if err != nil {
		return nil, database.WrapFindError(err, "route")
	}
	return &route, nil
}

func (s *Service) lockOwned(tx *gorm.DB, userID, routeID uuid.UUID) (*model.Route, error) {
	route, err := s.lockVisible(tx, userID, routeID, clause.LockingStrengthUpdate)
	if err == nil && route.OwnerID != userID {
		return nil, apperror.Forbidden("not_route_owner", "only the owner can change a route")
	}
	return route, err
}
