package route

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/model"
	"paceflock/server/internal/notification"
	"paceflock/server/internal/privacy"
	"paceflock/server/internal/route/matching"
)

// createSharedPart stores the longest part of route outside the owner's hidden circle. An existing
// part is kept, so that its leaderboard times stay comparable. The owner's row must be locked.
func createSharedPart(tx *gorm.DB, route *model.Route, owner *model.User) error {
	line, err := decodeGeometry(route.RouteGeometry)
	if err != nil {
		return err
	}
	visible := privacy.FindLongestVisibleLine(line, owner.HiddenCircle())
	if visible.Last().DistanceM < minDistanceM {
		return apperror.Unprocessable("route_inside_zone", fmt.Sprintf("less than %d m of the route is outside the privacy zone", minDistanceM))
	}
	part := model.SharedRoute{
		RouteID:            route.ID,
		RouteGeometry:      encodeGeometry(visible),
		CheckpointPolyline: matching.BuildCheckpoints(visible).EncodePolylines()[0],
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&part).Error; err != nil {
		return fmt.Errorf("create shared part: %w", err)
	}
	return nil
}

// HandleZoneChange is a privacy.ZoneHook that withdraws each of the owner's routes whose shared
// part touches the new circle.
func (s *Service) HandleZoneChange(tx *gorm.DB, owner *model.User) error {
	var routes []model.Route
	err := tx.Select("routes.id, routes.owner_id, routes.name, shared_routes.polyline").
		Joins("JOIN shared_routes ON route_id = routes.id").Find(&routes, "owner_id = ?", owner.ID).Error
	if err != nil {
		return fmt.Errorf("list shared parts: %w", err)
	}
	for _, route := range routes {
		sharedLine, err := privacy.DecodePolylines(route.Polyline)
		if err != nil {
			return err
		}
		if !privacy.TouchesCircle(sharedLine, owner.HiddenCircle()) {
			continue
		}
		if err := s.withdrawRoute(tx, route); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) withdrawRoute(tx *gorm.DB, route model.Route) error {
	if err := tx.Model(&route).Update("is_public", false).Error; err != nil {
		return fmt.Errorf("unpublish route: %w", err)
	}
	if err := tx.Delete(&model.SharedRoute{RouteID: route.ID}).Error; err != nil {
		return fmt.Errorf("delete shared part: %w", err)
	}
	if err := notification.DeleteByPath(tx, formatPath(route.ID)); err != nil {
		return err
	}
	return s.notifications.Notify(tx, notification.Content{
		Kind:  notification.KindRoute,
		Title: route.Name + " is private again",
		Body:  "It passes through your privacy zone. Share it again to show only the part outside.",
		Path:  formatPath(route.ID),
	}, route.OwnerID)
}
