package seed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/model"
	"paceflock/server/internal/route"
	"paceflock/server/internal/track"
)

// routeProfile is a route along one of the courses. One with entrants is public.
type routeProfile struct {
	name, course, owner, crew string
	sport                     track.Mode
	// fromM and toM select a part of the course when toM is set.
	fromM, toM    float64
	entrantCount  int
	isSavedByMaya bool
	eventTitle    string
}

// Maya's saved routes are listed in the reverse of this order.
var routeProfiles = []routeProfile{
	{name: "Out to the docks", course: harbourHalf, toM: 7500, sport: track.ModeRun, owner: "Maya"},
	{name: "Saturday long run", course: harbourHalf, fromM: 5000, toM: 20_500, sport: track.ModeRun, owner: "Jonas", crew: "Dawn Patrol"},
	{name: "Harbour coffee ride", course: harbourHalf, sport: track.ModeRide, owner: "Mateo", crew: "Harbour Wheelers", isSavedByMaya: true},
	{name: "Lake intervals", course: heronLakeLoop, sport: track.ModeRun, owner: "Sami", crew: "Dawn Patrol"},
	{name: heronLakeLoop, course: heronLakeLoop, sport: track.ModeWalk, owner: "Chloe", entrantCount: 6},
	{name: summitCircuit, course: summitCircuit, sport: track.ModeRide, owner: "Theo", entrantCount: 7, isSavedByMaya: true, eventTitle: "Summit no-drop ride"},
	{name: harbourHalf, course: harbourHalf, sport: track.ModeRun, owner: "Kofi", entrantCount: 8, isSavedByMaya: true},
	{name: riverside, course: riverside, sport: track.ModeRun, owner: "Maya", entrantCount: 12},
	{name: twoBridges, course: twoBridges, sport: track.ModeRun, owner: "Amara", entrantCount: 18, isSavedByMaya: true, eventTitle: "Two Bridges social 5K"},
	{name: parkAndRiver, course: parkAndRiver, sport: track.ModeRun, owner: "Sami", entrantCount: 24, isSavedByMaya: true, eventTitle: "Park and river tempo"},
	{name: "Park Hill Climb", course: parkAndRiver, fromM: 1000, toM: 5000, sport: track.ModeRun, owner: "Imani", entrantCount: 15},
}

func (s *seeder) seedRoutes(ctx context.Context) error {
	courses, err := loadCourses()
	if err != nil {
		return err
	}
	for index, profile := range routeProfiles {
		s.clock.Set(s.now.AddDate(0, -3, index))
		routeID, err := s.createRoute(ctx, profile, courses[profile.course])
		if err != nil {
			return fmt.Errorf("create route %s: %w", profile.name, err)
		}
		if profile.entrantCount == 0 {
			continue
		}
		if err := s.fillLeaderboard(ctx, routeID, profile, courses[profile.course], -otherHistoryDays-1-index); err != nil {
			return fmt.Errorf("fill leaderboard of %s: %w", profile.name, err)
		}
		if err := s.DB.WithContext(ctx).Model(&model.Event{}).Where("title = ?", profile.eventTitle).Update("route_id", routeID).Error; err != nil {
			return fmt.Errorf("put route %s on its event: %w", profile.name, err)
		}
	}
	return s.Services.Notifications.MarkRead(ctx, s.getAthlete("Maya").ID, s.now.AddDate(0, -1, 0))
}

func (s *seeder) createRoute(ctx context.Context, profile routeProfile, course track.Track) (uuid.UUID, error) {
	line := slices.DeleteFunc(slices.Clone(course), func(point track.Point) bool {
		return profile.toM > 0 && (point.DistanceM < profile.fromM || point.DistanceM > profile.toM)
	})
	geometry := route.GeometryInput{Sport: profile.sport, Polyline: line.EncodePolylines()[0]}
	for _, point := range line {
		geometry.AltM = append(geometry.AltM, point.AltM)
	}

	routes, ownerID := s.Services.Routes, s.getAthlete(profile.owner).ID
	view, err := routes.Create(ctx, ownerID, route.CreateInput{Name: profile.name, IsPublic: profile.entrantCount > 0, Geometry: &geometry})
	if err != nil {
		return uuid.Nil, err
	}
	if profile.crew != "" {
		if err := routes.Share(ctx, ownerID, view.ID, s.getCrew(profile.crew).ID); err != nil {
			return uuid.Nil, err
		}
	}
	if profile.isSavedByMaya {
		err = routes.Save(ctx, s.getAthlete("Maya").ID, view.ID)
	}
	return view.ID, err
}

// fillLeaderboard posts a session of Maya's, if she has one, and of each entrant. An entrant without
// one records it dayOffset days from today.
func (s *seeder) fillLeaderboard(ctx context.Context, routeID uuid.UUID, profile routeProfile, course track.Track, dayOffset int) error {
	maya := s.getAthlete("Maya")
	entrants := slices.DeleteFunc(slices.Clone(s.athletes), func(a *athlete) bool {
		return a == maya || (profile.sport == track.ModeRide && !a.isCyclist)
	})[:profile.entrantCount]
	if findCoveringSession(maya, profile) != nil {
		entrants = append(entrants, maya)
	}

	workouts := slices.Concat(listFastRuns(), listLongRuns(), listWalks(), listRides())
	w := workouts[slices.IndexFunc(workouts, func(w workout) bool { return w.routeName == profile.course && w.mode == profile.sport })]
	for _, a := range entrants {
		if findCoveringSession(a, profile) == nil {
			scheduled := scheduledWorkout{w, s.getLocalTime(dayOffset, w.startHour, s.random.IntN(50)), model.SessionPublic}
			if err := s.recordWorkout(ctx, a, course, scheduled); err != nil {
				return err
			}
			slices.SortFunc(a.sessions, func(first, second demoSession) int { return first.StartedAt.Compare(second.StartedAt) })
		}
		posted := findCoveringSession(a, profile)
		s.clock.Set(posted.EndedAt.Add(time.Minute))
		if err := s.Services.Routes.PostEntry(ctx, a.ID, routeID, route.PostInput{SessionID: posted.ID}); err != nil {
			return fmt.Errorf("post entry of %s: %w", a.DisplayName, err)
		}
	}
	return nil
}

// findCoveringSession returns the athlete's fastest public lap of the route's course, or nil.
func findCoveringSession(a *athlete, profile routeProfile) *demoSession {
	var fastest *demoSession
	for _, candidate := range a.sessions {
		isEligible := candidate.coversRoute && candidate.routeName == profile.course &&
			candidate.Sport == profile.sport && candidate.Visibility == model.SessionPublic
		if isEligible && (fastest == nil || candidate.MovingTimeS < fastest.MovingTimeS) {
			fastest = &candidate
		}
	}
	return fastest
}
