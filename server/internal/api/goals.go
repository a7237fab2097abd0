package api

import (
	"context"
	"slices"

	"github.com/oapi-codegen/runtime/types"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/goal"
	"paceflock/server/internal/model"
)

func (s *server) GetGoal(c context.Context, request oapi.GetGoalRequestObject) (oapi.GetGoalResponseObject, error) {
	ctx, user := unwrapContext(c)
	week, err := s.Goals.GetWeek(ctx, user.ID, request.WeekStart.Time)
	if err != nil {
		return nil, err
	}
	return oapi.GetGoal200JSONResponse(toGoal(week)), nil
}

func (s *server) SetGoalTargets(c context.Context, request oapi.SetGoalTargetsRequestObject) (oapi.SetGoalTargetsResponseObject, error) {
	ctx, user := unwrapContext(c)
	week, err := s.Goals.SetTargets(ctx, user.ID, request.WeekStart.Time, model.GoalTargets{
		DistanceTargetM:  fromNullable(request.Body.DistanceTargetM),
		PaceTargetSPerKm: fromNullable(request.Body.PaceTargetSPerKm),
	})
	if err != nil {
		return nil, err
	}
	return oapi.SetGoalTargets200JSONResponse(toGoal(week)), nil
}

func (s *server) ClaimGoalCelebrations(c context.Context, request oapi.ClaimGoalCelebrationsRequestObject) (oapi.ClaimGoalCelebrationsResponseObject, error) {
	ctx, user := unwrapContext(c)
	kinds, err := s.Goals.ClaimCelebrations(ctx, user.ID, request.WeekStart.Time)
	if err != nil {
		return nil, err
	}
	return oapi.ClaimGoalCelebrations200JSONResponse{Kinds: mapSlice(kinds, toGoalKind)}, nil
}

func toGoal(week *goal.Week) oapi.Goal {
	totals := goal.SumTotals(week.Sessions)
	return oapi.Goal{
		WeekStart:           types.Date{Time: week.Start},
		DistanceTargetM:     toNullable(week.DistanceTargetM),
		PaceTargetSPerKm:    toNullable(week.PaceTargetSPerKm),
		CelebratedDistance:  slices.Contains(week.CelebratedKinds, model.GoalDistance),
		CelebratedPace:      slices.Contains(week.CelebratedKinds, model.GoalPace),
		PendingCelebrations: mapSlice(week.ListPendingCelebrations(), toGoalKind),
		DistanceM:           totals.DistanceM,
		PaceSPerKm:          toNullable(totals.PaceSPerKm()),
		Sessions:            mapSlice(week.Sessions, toGoalSession),
		PreviousWeeks:       mapSlice(week.PreviousWeeks, toGoalWeekResult),
	}
}

func toGoalKind(kind model.GoalKind) oapi.GoalKind {
	return oapi.GoalKind(kind)
}

func toGoalSession(session goal.SessionTotals) oapi.GoalSession {
	return oapi.GoalSession{
		ID:           session.ID,
		LocalDate:    types.Date{Time: session.LocalDate},
		DistanceM:    session.DistanceM,
		RunDistanceM: session.RunDistanceM,
		RunTimeS:     session.RunTimeS,
	}
}

func toGoalWeekResult(result goal.WeekResult) oapi.GoalWeekResult {
	return oapi.GoalWeekResult{
		WeekStart:       types.Date{Time: result.WeekStart},
		DistanceM:       result.DistanceM,
		DistanceTargetM: toNullable(result.DistanceTargetM),
	}
}
