package route

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkb"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/model"
	"paceflock/server/internal/privacy"
	"paceflock/server/internal/route/matching"
	"paceflock/server/internal/session"
	"paceflock/server/internal/track"
)

const (
	maxMatchCount = 10
	// maxCandidateCount leaves room for covered routes that the session passes in the wrong direction.
	maxCandidateCount = 30
	// outlineChunkPointCount keeps each simplified piece short enough for the smallest tolerance,
	// and for an index lookup that skips the routes in the middle of a loop.
	outlineChunkPointCount = 100
)

// SessionRoutes holds the routes that relate to one session.
type SessionRoutes struct {
	Matches []Match
	// SavedRouteID is the latest route that was made from the session.
	SavedRouteID *uuid.UUID
}

// Match is a session's fastest pass along a public route.
type Match struct {
	Route    View
	TimeS    int
	IsPosted bool
}

type routeTime struct {
	routeID uuid.UUID
	timeS   int
}

// GetSessionRoutes matches one of the user's sessions against the public routes. Nothing is stored,
// so a route that is published after the session matches it too.
func (s *Service) GetSessionRoutes(ctx context.Context, userID, sessionID uuid.UUID) (*SessionRoutes, error) {
	db := s.db.WithContext(ctx)
	source, err := session.FindOwned(db, userID, sessionID)
	if err != nil {
		return nil, err
	}
	result := &SessionRoutes{}
	if result.Matches, err = s.listMatches(db, source); err != nil {
		return nil, err
	}
	var savedIDs []uuid.UUID
	if err := db.Model(&model.Route{}).Where("session_id = ?", source.ID).Order("created_at DESC").Limit(1).Pluck("id", &savedIDs).Error; err != nil {
		return nil, fmt.Errorf("find route of session: %w", err)
	}
	if len(savedIDs) > 0 {
		result.SavedRouteID = &savedIDs[0]
	}
	return result, nil
}

func (s *Service) listMatches(db *gorm.DB, source *model.Session) ([]Match, error) {
	times, err := matchSession(db, source, gorm.Expr("routes.is_public AND ?", s.matchVisible(source.UserID)))
	if err != nil || len(times) == 0 {
		return nil, err
	}
	routeIDs := make([]uuid.UUID, len(times))
	for index, matched := range times {
		routeIDs[index] = matched.routeID
	}
	var views []View
	if err := s.selectViews(db, source.UserID).Where("routes.id IN ?", routeIDs).Find(&views).Error; err != nil {
		return nil, fmt.Errorf("load matched routes: %w", err)
	}
	var matches []Match
	for _, matched := range times {
		if index := slices.IndexFunc(views, func(view View) bool { return view.ID == matched.routeID }); index >= 0 {
			postedID := views[index].OwnSessionID
			matches = append(matches, Match{views[index], matched.timeS, postedID != nil && *postedID == source.ID})
		}
	}
	return matches, nil
}

// matchSession returns the session's time on each route that it matches, among those that meet a
// condition on the table routes.
func matchSession(db *gorm.DB, source *model.Session, condition clause.Expr) ([]routeTime, error) {
	if !source.IsPlausible {
		return nil, nil
	}
	points, err := session.LoadTrack(db, source.ID)
	if err != nil {
		return nil, err
	}
	candidates, err := listCoveredRoutes(db, source, points, condition)
	if err != nil || len(candidates) == 0 {
		return nil, err
	}
	matcher := matching.NewMatcher(points.SplitSegments(session.ToTrackSegments(source.Segments)))
	var times []routeTime
	for _, candidate := range candidates {
		line, err := privacy.DecodePolylines(candidate.Polyline)
		if err != nil {
			return nil, err
		}
		route := matching.Route{Line: line, Sport: candidate.Sport, DistanceM: candidate.DistanceM}
		if timeS, isMatched := matcher.FindFastestPass(route); isMatched {
			times = append(times, routeTime{candidate.ID, timeS})
		}
		if len(times) == maxMatchCount {
			break
		}
	}
	return times, nil
}

// listCoveredRoutes returns the ID, sport and shared geometry of the routes that have both ends and
// enough of their checkpoints near points, in any order.
func listCoveredRoutes(db *gorm.DB, source *model.Session, points track.Track, condition clause.Expr) ([]model.Route, error) {
	var candidates []model.Route
	// OFFSET 0 sorts before the coverage is computed, which lets LIMIT skip it for the remaining rows.
	// The second OFFSET is the number of checkpoints that may be missed, so the next miss ends the check.
	// ST_DWithin keeps an index of the first argument that repeats, which must be the outline.
	err := db.Raw(`
		WITH track AS MATERIALIZED (SELECT ST_GeogFromWKB(?) AS outline)
		SELECT id, sport, polyline, distance_m FROM (
			SELECT routes.id, routes.sport, shared_routes.polyline, shared_routes.distance_m,
				ST_LineFromEncodedPolyline(checkpoint_polyline) AS checkpoints
			FROM routes JOIN shared_routes ON shared_routes.route_id = routes.id
			WHERE ? AND routes.id = ANY (ARRAY(
				SELECT near.route_id FROM ST_Dump((SELECT outline::geometry FROM track)) piece, LATERAL (
					SELECT route_id FROM shared_routes WHERE ST_DWithin(piece.geom::geography, start_point, ?, false)
				) near
			)) AND routes.sport IN (SELECT mode FROM session_segments WHERE session_id = ?)
			ORDER BY routes.id IS DISTINCT FROM ?,
				routes.id NOT IN (SELECT route_id FROM saved_routes WHERE user_id = ?),
				shared_routes.distance_m DESC, routes.created_at, routes.id
			OFFSET 0
		) candidate
		WHERE ST_DWithin((SELECT outline FROM track), ST_EndPoint(checkpoints)::geography, ?, false) AND NOT EXISTS (
			SELECT FROM ST_DumpPoints(checkpoints) checkpoint
			WHERE NOT ST_DWithin((SELECT outline FROM track), checkpoint.geom::geography, ?, false)
			OFFSET floor(ST_NPoints(checkpoints) * (1 - ?::numeric))
		)
		LIMIT ?`,
		wkb.Value(buildOutline(points)), condition, matching.ToleranceM, source.ID, source.RouteID, source.UserID,
		matching.ToleranceM, matching.ToleranceM, matching.MinCoverage, maxCandidateCount).Scan(&candidates).Error
	if err != nil {
		return nil, fmt.Errorf("list covered routes: %w", err)
	}
	return candidates, nil
}

// buildOutline simplifies points less than a session's stored polylines, whose error grows with
// the length of the track.
func buildOutline(points track.Track) orb.MultiLineString {
	outline := orb.MultiLineString{}
	for startIndex := 0; startIndex < len(points); startIndex += outlineChunkPointCount {
		chunk := points[startIndex:min(startIndex+outlineChunkPointCount+1, len(points))]
		for _, line := range chunk.Simplify(len(chunk)).SplitLines() {
			lineString := make(orb.LineString, len(line))
			for index, point := range line {
				lineString[index] = point.Position()
			}
			outline = append(outline, lineString)
		}
	}
	return outline
}
