package route

import (
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/model"
	"paceflock/server/internal/privacy"
	"paceflock/server/internal/route/geometry"
	"paceflock/server/internal/route/matching"
	"paceflock/server/internal/session"
	"paceflock/server/internal/track"
	"paceflock/server/internal/validate"
)

const (
	maxNameLength = 100
	minDistanceM  = 200
	maxDistanceM  = 1_000_000
)

// CreateInput describes a new route. Exactly one of SessionID and Geometry must be set.
type CreateInput struct {
	Name      string
	IsPublic  bool
	SessionID *uuid.UUID
	Geometry  *GeometryInput
}

// GeometryInput is a line without times. AltM is empty or has one item for each point of Polyline.
type GeometryInput struct {
	Sport    track.Mode
	Polyline string
	AltM     []*float64
}

// Create makes a route and adds it to the owner's saved routes.
func (s *Service) Create(ctx context.Context, ownerID uuid.UUID, input CreateInput) (*View, error) {
	name, err := validate.Line("name", input.Name, 1, maxNameLength)
	if err != nil {
		return nil, err
	}
	route := model.Route{ID: uuid.New(), OwnerID: ownerID, Name: name, IsPublic: input.IsPublic}
	err = s.transact(ctx, ownerID, func(tx *gorm.DB, owner *model.User) error {
		if err := setSource(tx, &route, input); err != nil {
			return err
		}
		if err := tx.Create(&route).Error; err != nil {
			return fmt.Errorf("create route: %w", err)
		}
		if err := s.addToSaved(tx, owner, route.ID); err != nil || !route.IsPublic {
			return err
		}
		return createSharedPart(tx, &route, owner)
	})
	if err != nil {
		return nil, err
	}
	return s.Get(ctx, ownerID, route.ID)
}

// setSource fills in the sport, geometry and session of route.
func setSource(tx *gorm.DB, route *model.Route, input CreateInput) error {
	if (input.SessionID == nil) == (input.Geometry == nil) {
		return apperror.Invalid("sessionId", "exactly one of sessionId and geometry is required")
	}
	if input.Geometry != nil {
		coordinates, err := decodeCoordinates(*input.Geometry)
		if err != nil {
			return err
		}
		route.Sport = input.Geometry.Sport
		return setLine(route, geometry.BuildFromCoordinates(coordinates))
	}

	source, err := session.FindOwned(tx, route.OwnerID, *input.SessionID)
	if err != nil {
		return err
	}
	points, err := session.LoadTrack(tx, source.ID)
	if err != nil {
		return err
	}
	route.Sport, route.SessionID = source.Sport, &source.ID
	return setLine(route, geometry.BuildFromRecording(points))
}

func setLine(route *model.Route, line track.Track) error {
	leavesStart := slices.ContainsFunc(line, func(point track.Point) bool {
		return track.MeasureDistanceM(line[0], point) > matching.ToleranceM
	})
	if !leavesStart || line.Last().DistanceM < minDistanceM {
		return apperror.Unprocessable("route_too_short", fmt.Sprintf("a route must be at least %d m long", minDistanceM))
	}
	if line.Last().DistanceM > maxDistanceM {
		return apperror.Unprocessable("route_too_long", fmt.Sprintf("a route must be at most %d km long", maxDistanceM/1000))
	}
	route.RouteGeometry = encodeGeometry(line)
	return nil
}

func decodeCoordinates(input GeometryInput) (track.Track, error) {
	coordinates, err := privacy.DecodePolylines(input.Polyline)
	if err != nil {
		return nil, apperror.Invalid("geometry.polyline", "must be an encoded polyline of precision 5")
	}
	for index, point := range coordinates {
		if math.Abs(point.Lat) > 90 || math.Abs(point.Lng) > 180 {
			return nil, apperror.Invalid("geometry.polyline", fmt.Sprintf("point %d is not a valid latitude and longitude", index))
		}
	}
	if len(input.AltM) > 0 && len(input.AltM) != len(coordinates) {
		return nil, apperror.Invalid("geometry.altM", fmt.Sprintf("must have %d items, one for each point", len(coordinates)))
	}
	for index, altM := range input.AltM {
		coordinates[index].AltM = altM
	}
	return coordinates, nil
}
