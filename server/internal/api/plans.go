package api

import (
	"context"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/cursor"
	"paceflock/server/internal/model"
	"paceflock/server/internal/plan"
	"paceflock/server/internal/track"
)

func (s *server) ListPlans(c context.Context, request oapi.ListPlansRequestObject) (oapi.ListPlansResponseObject, error) {
	ctx, user := unwrapContext(c)
	page, err := cursor.Parse(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	views, nextCursor, err := s.Plans.List(ctx, user.ID, plan.Period{From: request.Params.From, Before: request.Params.Before}, page)
	if err != nil {
		return nil, err
	}
	return oapi.ListPlans200JSONResponse{Items: mapSlice(views, toPlannedRun), NextCursor: toNullable(nextCursor)}, nil
}

func (s *server) GetPlan(c context.Context, request oapi.GetPlanRequestObject) (oapi.GetPlanResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Plans.Get(ctx, user.ID, request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.GetPlan200JSONResponse(toPlannedRun(*view)), nil
}

func (s *server) SavePlan(c context.Context, request oapi.SavePlanRequestObject) (oapi.SavePlanResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Plans.Save(ctx, model.PlannedRun{
		UserID:           user.ID,
		ID:               request.ID,
		Title:            getOrZero(request.Body.Title),
		Sport:            track.Mode(request.Body.Sport),
		StartAt:          request.Body.StartAt,
		UTCOffsetMinutes: getOrZero(request.Body.UtcOffsetMinutes),
		TargetDistanceM:  request.Body.TargetDistanceM,
		TargetPaceSPerKm: fromNullable(request.Body.TargetPaceSPerKm),
		RouteID:          fromNullable(request.Body.RouteID),
	})
	if err != nil {
		return nil, err
	}
	return oapi.SavePlan200JSONResponse(toPlannedRun(*view)), nil
}

func (s *server) DeletePlan(c context.Context, request oapi.DeletePlanRequestObject) (oapi.DeletePlanResponseObject, error) {
	ctx, user := unwrapContext(c)
	if err := s.Plans.Delete(ctx, user.ID, request.ID); err != nil {
		return nil, err
	}
	return oapi.DeletePlan204Response{}, nil
}

func toPlannedRun(view plan.View) oapi.PlannedRun {
	return oapi.PlannedRun{
		ID:               view.ID,
		Title:            view.Title,
		Sport:            oapi.Sport(view.Sport),
		StartAt:          view.StartAt,
		TargetDistanceM:  view.TargetDistanceM,
		TargetPaceSPerKm: toNullable(view.TargetPaceSPerKm),
		RouteID:          toNullable(view.RouteID),
		Status:           oapi.PlannedRunStatus(view.Status),
		SessionID:        toNullable(view.SessionID),
	}
}
