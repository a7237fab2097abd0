package api

import (
	"context"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/cursor"
	"paceflock/server/internal/route"
)

func (s *server) ListSavedRoutes(c context.Context, request oapi.ListSavedRoutesRequestObject) (oapi.ListSavedRoutesResponseObject, error) {
	ctx, user := unwrapContext(c)
	page, err := cursor.Parse(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	saved, err := s.Routes.ListSaved(ctx, user.ID, page)
	if err != nil {
		return nil, err
	}
	return oapi.ListSavedRoutes200JSONResponse{
		Items:      mapSlice(saved.Views, toRoute),
		NextCursor: toNullable(saved.NextCursor),
		SavedCount: saved.SavedCount,
		SavedLimit: toNullable(route.GetSavedLimit(user)),
	}, nil
}

func (s *server) ListCrewRoutes(c context.Context, request oapi.ListCrewRoutesRequestObject) (oapi.ListCrewRoutesResponseObject, error) {
	ctx, user := unwrapContext(c)
	page, err := cursor.Parse(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	views, nextCursor, err := s.Routes.ListCrewRoutes(ctx, user.ID, request.Params.CrewID, page)
	if err != nil {
		return nil, err
	}
	return oapi.ListCrewRoutes200JSONResponse{Items: mapSlice(views, toRoute), NextCursor: toNullable(nextCursor)}, nil
}

func (s *server) ListNearbyRoutes(c context.Context, request oapi.ListNearbyRoutesRequestObject) (oapi.ListNearbyRoutesResponseObject, error) {
	ctx, user := unwrapContext(c)
	views, err := s.Routes.ListNearby(ctx, user.ID, request.Params.Lat, request.Params.Lng)
	if err != nil {
		return nil, err
	}
	return oapi.ListNearbyRoutes200JSONResponse{Items: mapSlice(views, toRoute), NextCursor: toNullable[string](nil)}, nil
}

func (s *server) CreateRoute(c context.Context, request oapi.CreateRouteRequestObject) (oapi.CreateRouteResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Routes.Create(ctx, user.ID, toRouteInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return oapi.CreateRoute201JSONResponse(toRoute(*view)), nil
}

func (s *server) GetRoute(c context.Context, request oapi.GetRouteRequestObject) (oapi.GetRouteResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Routes.Get(ctx, user.ID, request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.GetRoute200JSONResponse(toRoute(*view)), nil
}

func (s *server) UpdateRoute(c context.Context, request oapi.UpdateRouteRequestObject) (oapi.UpdateRouteResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Routes.Update(ctx, user.ID, request.ID, route.Update{Name: request.Body.Name, IsPublic: request.Body.IsPublic})
	if err != nil {
		return nil, err
	}
	return oapi.UpdateRoute200JSONResponse(toRoute(*view)), nil
}

func (s *server) DeleteRoute(c context.Context, request oapi.DeleteRouteRequestObject) (oapi.DeleteRouteResponseObject, error) {
	ctx, user := unwrapContext(c)
	if err := s.Routes.Delete(ctx, user.ID, request.ID); err != nil {
		return nil, err
	}
	return oapi.DeleteRoute204Response{}, nil
}

func (s *server) SaveRoute(c context.Context, request oapi.SaveRouteRequestObject) (oapi.SaveRouteResponseObject, error) {
	ctx, user := unwrapContext(c)
	if err := s.Routes.Save(ctx, user.ID, request.ID); err != nil {
		return nil, err
	}
	return oapi.SaveRoute204Response{}, nil
}

func (s *server) UnsaveRoute(c context.Context, request oapi.UnsaveRouteRequestObject) (oapi.UnsaveRouteResponseObject, error) {
	ctx, user := unwrapContext(c)
	if err := s.Routes.Unsave(ctx, user.ID, request.ID); err != nil {
		return nil, err
	}
	return oapi.UnsaveRoute204Response{}, nil
}

func (s *server) ShareRoute(c context.Context, request oapi.ShareRouteRequestObject) (oapi.ShareRouteResponseObject, error) {
	ctx, user := unwrapContext(c)
	if err := s.Routes.Share(ctx, user.ID, request.ID, request.CrewID); err != nil {
		return nil, err
	}
	return oapi.ShareRoute204Response{}, nil
}

func (s *server) UnshareRoute(c context.Context, request oapi.UnshareRouteRequestObject) (oapi.UnshareRouteResponseObject, error) {
	ctx, user := unwrapContext(c)
	if err := s.Routes.Unshare(ctx, user.ID, request.ID, request.CrewID); err != nil {
		return nil, err
	}
	return oapi.UnshareRoute204Response{}, nil
}

func (s *server) GetLeaderboard(c context.Context, request oapi.GetLeaderboardRequestObject) (oapi.GetLeaderboardResponseObject, error) {
	ctx, user := unwrapContext(c)
	board, err := s.Routes.GetLeaderboard(ctx, user.ID, request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.GetLeaderboard200JSONResponse(toLeaderboard(board)), nil
}

func (s *server) PostLeaderboardEntry(c context.Context, request oapi.PostLeaderboardEntryRequestObject) (oapi.PostLeaderboardEntryResponseObject, error) {
	ctx, user := unwrapContext(c)
	input := route.PostInput{SessionID: request.Body.SessionID, MakesSessionPublic: getOrZero(request.Body.MakesSessionPublic)}
	if err := s.Routes.PostEntry(ctx, user.ID, request.ID, input); err != nil {
		return nil, err
	}
	board, err := s.Routes.GetLeaderboard(ctx, user.ID, request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.PostLeaderboardEntry200JSONResponse(toLeaderboard(board)), nil
}

func (s *server) GetSessionRoutes(c context.Context, request oapi.GetSessionRoutesRequestObject) (oapi.GetSessionRoutesResponseObject, error) {
	ctx, user := unwrapContext(c)
	routes, err := s.Routes.GetSessionRoutes(ctx, user.ID, request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.GetSessionRoutes200JSONResponse{Matches: mapSlice(routes.Matches, toRouteMatch), SavedRouteID: toNullable(routes.SavedRouteID)}, nil
}
