package api

import (
	"cmp"
	"context"

	"github.com/oapi-codegen/runtime/types"

	"paceflock/server/internal/analysis"
	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/track"
)

func (s *server) GetAnalysis(c context.Context, request oapi.GetAnalysisRequestObject) (oapi.GetAnalysisResponseObject, error) {
	ctx, user := unwrapContext(c)
	sport := cmp.Or(track.Mode(getOrZero(request.Params.Sport)), track.ModeRun)
	result, err := s.Analysis.GetAnalysis(ctx, user, sport, getOrZero(request.Params.Today).Time)
	if err != nil {
		return nil, err
	}
	return oapi.GetAnalysis200JSONResponse{
		Weeks:       mapSlice(result.Weeks, toAnalysisWeek),
		Progression: mapSlice(result.Progression, toAnalysisEffort),
		Predictions: mapSlice(result.Predictions, toRacePrediction),
	}, nil
}

func toAnalysisWeek(week analysis.Week) oapi.AnalysisWeek {
	return oapi.AnalysisWeek{
		WeekStart:    types.Date{Time: week.WeekStart},
		SessionCount: week.SessionCount,
		DistanceM:    week.DistanceM,
		MovingTimeS:  week.MovingTimeS,
	}
}

func toAnalysisEffort(effort analysis.Effort) oapi.AnalysisEffort {
	return oapi.AnalysisEffort{
		DistanceKey: oapi.DistanceKey(effort.DistanceKey),
		TimeS:       effort.TimeS,
		SessionID:   effort.SessionID,
		LocalDate:   types.Date{Time: effort.LocalDate},
	}
}

func toRacePrediction(prediction analysis.Prediction) oapi.RacePrediction {
	return oapi.RacePrediction{
		DistanceKey: oapi.DistanceKey(prediction.DistanceKey),
		TimeS:       prediction.TimeS,
		IsRough:     prediction.IsRough,
		Basis:       toAnalysisEffort(prediction.Basis),
	}
}
