package api

import (
	"context"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/cursor"
	"paceflock/server/internal/track"
)

func (s *server) ListOwnCrews(c context.Context, _ oapi.ListOwnCrewsRequestObject) (oapi.ListOwnCrewsResponseObject, error) {
	ctx, user := unwrapContext(c)
	views, err := s.Crews.ListOwn(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	return oapi.ListOwnCrews200JSONResponse{CrewPageResponseJSONResponse: toCrewPage(views, nil)}, nil
}

func (s *server) SearchPublicCrews(c context.Context, request oapi.SearchPublicCrewsRequestObject) (oapi.SearchPublicCrewsResponseObject, error) {
	ctx, user := unwrapContext(c)
	// The sort key is not a time, so package cursor supplies only the limit.
	page, err := cursor.Parse(nil, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	views, nextCursor, err := s.Crews.SearchPublic(ctx, user.ID, request.Params.Search, request.Params.Cursor, page.Limit)
	if err != nil {
		return nil, err
	}
	return oapi.SearchPublicCrews200JSONResponse{CrewPageResponseJSONResponse: toCrewPage(views, nextCursor)}, nil
}

func (s *server) CreateCrew(c context.Context, request oapi.CreateCrewRequestObject) (oapi.CreateCrewResponseObject, error) {
	ctx, user := unwrapContext(c)
	body := request.Body
	view, err := s.Crews.Create(ctx, user.ID, toCrewFields(oapi.CrewUpdate{
		Name: &body.Name, Description: body.Description, IsPublic: body.IsPublic, Icon: body.Icon, Color: body.Color,
	}))
	if err != nil {
		return nil, err
	}
	return oapi.CreateCrew201JSONResponse{CrewResponseJSONResponse: toCrewResponse(view)}, nil
}

func (s *server) GetCrew(c context.Context, request oapi.GetCrewRequestObject) (oapi.GetCrewResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Crews.Get(ctx, user.ID, request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.GetCrew200JSONResponse{CrewResponseJSONResponse: toCrewResponse(view)}, nil
}

func (s *server) UpdateCrew(c context.Context, request oapi.UpdateCrewRequestObject) (oapi.UpdateCrewResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Crews.Update(ctx, user.ID, request.ID, toCrewFields(*request.Body))
	if err != nil {
		return nil, err
	}
	return oapi.UpdateCrew200JSONResponse{CrewResponseJSONResponse: toCrewResponse(view)}, nil
}

func (s *server) DeleteCrew(c context.Context, request oapi.DeleteCrewRequestObject) (oapi.DeleteCrewResponseObject, error) {
	ctx, user := unwrapContext(c)
	if err := s.Crews.Delete(ctx, user.ID, request.ID); err != nil {
		return nil, err
	}
	return oapi.DeleteCrew204Response{}, nil
}

func (s *server) PreviewInvite(c context.Context, request oapi.PreviewInviteRequestObject) (oapi.PreviewInviteResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Crews.PreviewInvite(ctx, user.ID, request.Body.InviteCode)
	if err != nil {
		return nil, err
	}
	return oapi.PreviewInvite200JSONResponse{CrewResponseJSONResponse: toCrewResponse(view)}, nil
}

func (s *server) JoinCrewByInvite(c context.Context, request oapi.JoinCrewByInviteRequestObject) (oapi.JoinCrewByInviteResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Crews.JoinByInvite(ctx, user.ID, request.Body.InviteCode)
	if err != nil {
		return nil, err
	}
	return oapi.JoinCrewByInvite200JSONResponse{CrewResponseJSONResponse: toCrewResponse(view)}, nil
}

func (s *server) RotateInviteCode(c context.Context, request oapi.RotateInviteCodeRequestObject) (oapi.RotateInviteCodeResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Crews.RotateInviteCode(ctx, user.ID, request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.RotateInviteCode200JSONResponse{CrewResponseJSONResponse: toCrewResponse(view)}, nil
}

func (s *server) CompareCrewMembers(c context.Context, request oapi.CompareCrewMembersRequestObject) (oapi.CompareCrewMembersResponseObject, error) {
	ctx, user := unwrapContext(c)
	sport := track.Mode(getOrZero(request.Params.Sport))
	comparison, err := s.Crews.CompareMembers(ctx, user.ID, request.ID, request.Params.WeekStart.Time, sport)
	if err != nil {
		return nil, err
	}
	return oapi.CompareCrewMembers200JSONResponse{
		Totals: toCrewWeekTotals(comparison.Totals),
		Items:  mapSlice(comparison.Rows, toCrewComparisonRow),
	}, nil
}
