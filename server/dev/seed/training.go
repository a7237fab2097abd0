package seed

import (
	"context"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/calendar"
	"paceflock/server/internal/goal"
	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
)

// seedGoals leaves Maya 3 to 8 km short of this week's distance target, with her pace target met.
func (s *seeder) seedGoals(ctx context.Context) error {
	goals, mayaID := s.Services.Goals, s.getAthlete("Maya").ID
	year, month, day := s.now.Date()
	weekStart := calendar.GetWeekStart(time.Date(year, month, day, 0, 0, 0, 0, time.UTC))

	earlierTargets := model.GoalTargets{DistanceTargetM: new(35_000.0), PaceTargetSPerKm: new(345.0)}
	if _, err := goals.SetTargets(ctx, mayaID, weekStart.AddDate(0, 0, -12*7), earlierTargets); err != nil {
		return err
	}
	week, err := goals.GetWeek(ctx, mayaID, weekStart)
	if err != nil {
		return err
	}
	totals := goal.SumTotals(week.Sessions)
	targets := earlierTargets
	targets.DistanceTargetM = new(roundUp(totals.DistanceM+3000, 5000))
	if pace := totals.PaceSPerKm(); pace != nil {
		targets.PaceTargetSPerKm = new(roundUp(*pace+2, 5))
	}
	if _, err := goals.SetTargets(ctx, mayaID, weekStart, targets); err != nil {
		return err
	}
	// Otherwise the demo would open with the pace celebration.
	_, err = goals.ClaimCelebrations(ctx, mayaID, weekStart)
	return err
}

// seedPlans gives Maya upcoming plans, two that are done and one that is missed.
func (s *seeder) seedPlans(ctx context.Context) error {
	maya := s.getAthlete("Maya")
	var routes []model.Route
	if err := s.DB.WithContext(ctx).Select("id", "name").Find(&routes).Error; err != nil {
		return err
	}
	routeIDs := map[string]*uuid.UUID{}
	for _, route := range routes {
		routeIDs[route.Name] = &route.ID
	}
	plans := []model.PlannedRun{
		{Title: "Recovery jog", Sport: track.ModeRun, StartAt: s.now.Add(3 * time.Hour).Truncate(30 * time.Minute), TargetDistanceM: 5500, TargetPaceSPerKm: new(365.0), RouteID: routeIDs[twoBridges]},
		{Title: "Steady miles", Sport: track.ModeRun, StartAt: s.getLocalTime(2, 8, 30), TargetDistanceM: 12_000, TargetPaceSPerKm: new(350.0)},
		{Title: "Summit Circuit", Sport: track.ModeRide, StartAt: s.getLocalTime(4, 7, 0), TargetDistanceM: 28_000, TargetPaceSPerKm: new(3600 / 27.0), RouteID: routeIDs[summitCircuit]},
		{Title: "Tempo 10K", Sport: track.ModeRun, StartAt: s.getLocalTime(6, 18, 30), TargetDistanceM: 10_000, TargetPaceSPerKm: new(305.0), RouteID: routeIDs[parkAndRiver]},
		{Title: "Hill repeats", Sport: track.ModeRun, StartAt: s.findLastDayWithoutRun(maya), TargetDistanceM: 6000, TargetPaceSPerKm: new(330.0)},
	}
	for _, session := range maya.sessions[len(maya.sessions)-2:] {
		plans = append(plans, model.PlannedRun{
			Title:            session.Title,
			Sport:            session.Sport,
			StartAt:          session.StartedAt.Truncate(30 * time.Minute),
			TargetDistanceM:  math.Round(session.DistanceM/500) * 500,
			TargetPaceSPerKm: new(roundUp(*session.AvgPaceSPerKm, 5)),
		})
	}

	_, offsetS := s.now.Zone()
	for _, plan := range plans {
		plan.UserID, plan.ID, plan.UTCOffsetMinutes = maya.ID, uuid.New(), offsetS/60
		if _, err := s.Services.Plans.Save(ctx, plan); err != nil {
			return err
		}
	}
	return nil
}

// findLastDayWithoutRun returns 18:00 on the last day before today on which the athlete did not run.
func (s *seeder) findLastDayWithoutRun(a *athlete) time.Time {
	for dayOffset := -1; ; dayOffset-- {
		evening := s.getLocalTime(dayOffset, 18, 0)
		hasRun := slices.ContainsFunc(a.sessions, func(session demoSession) bool {
			return session.Sport == track.ModeRun && session.LocalDate.YearDay() == evening.YearDay()
		})
		if !hasRun {
			return evening
		}
	}
}

func roundUp(value, step float64) float64 {
	return math.Ceil(value/step) * step
}
