package api

import (
	"context"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/athlete"
	"paceflock/server/internal/cursor"
	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
)

func (s *server) GetAthlete(c context.Context, request oapi.GetAthleteRequestObject) (oapi.GetAthleteResponseObject, error) {
	ctx, user := unwrapContext(c)
	profile, err := s.Athletes.GetProfile(ctx, user.ID, request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.GetAthlete200JSONResponse{
		User:        toUserSummary(profile.User),
		CreatedAt:   profile.CreatedAt,
		Totals:      mapSlice(profile.Totals, toAthleteTotals),
		SharedCrews: mapSlice(profile.SharedCrews, toSharedCrew),
	}, nil
}

func (s *server) ListAthleteSessions(c context.Context, request oapi.ListAthleteSessionsRequestObject) (oapi.ListAthleteSessionsResponseObject, error) {
	ctx, user := unwrapContext(c)
	page, err := cursor.Parse(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	views, nextCursor, err := s.Athletes.ListSessions(ctx, user.ID, request.ID, (*track.Mode)(request.Params.Sport), page)
	if err != nil {
		return nil, err
	}
	return oapi.ListAthleteSessions200JSONResponse{Items: mapSlice(views, toSharedSession), NextCursor: toNullable(nextCursor)}, nil
}

func toAthleteTotals(totals athlete.SportTotals) oapi.AthleteTotals {
	return oapi.AthleteTotals{
		Sport:        oapi.Sport(totals.Sport),
		SessionCount: totals.SessionCount,
		DistanceM:    totals.DistanceM,
		MovingTimeS:  totals.MovingTimeS,
	}
}

func toSharedCrew(crew model.Crew) oapi.SharedCrew {
	return oapi.SharedCrew{
		ID:          crew.ID,
		Name:        crew.Name,
		Icon:        oapi.CrewIcon(crew.Icon),
		Color:       oapi.CrewColor(crew.Color),
		MemberCount: crew.MemberCount,
	}
}
