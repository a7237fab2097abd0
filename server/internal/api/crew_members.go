package api

import (
	"context"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/cursor"
)

func (s *server) JoinPublicCrew(c context.Context, request oapi.JoinPublicCrewRequestObject) (oapi.JoinPublicCrewResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Crews.JoinPublic(ctx, user.ID, request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.JoinPublicCrew200JSONResponse{CrewResponseJSONResponse: toCrewResponse(view)}, nil
}

func (s *server) UpdateMembership(c context.Context, request oapi.UpdateMembershipRequestObject) (oapi.UpdateMembershipResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Crews.SetPositionSharing(ctx, user.ID, request.ID, request.Body.SharesPosition)
	if err != nil {
		return nil, err
	}
	return oapi.UpdateMembership200JSONResponse{CrewResponseJSONResponse: toCrewResponse(view)}, nil
}

func (s *server) LeaveCrew(c context.Context, request oapi.LeaveCrewRequestObject) (oapi.LeaveCrewResponseObject, error) {
	ctx, user := unwrapContext(c)
	if err := s.Crews.Leave(ctx, user.ID, request.ID); err != nil {
		return nil, err
	}
	return oapi.LeaveCrew204Response{}, nil
}

func (s *server) ListCrewMembers(c context.Context, request oapi.ListCrewMembersRequestObject) (oapi.ListCrewMembersResponseObject, error) {
	ctx, user := unwrapContext(c)
	page, err := cursor.Parse(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	members, nextCursor, err := s.Crews.ListMembers(ctx, user.ID, request.ID, request.Params.Search, page)
	if err != nil {
		return nil, err
	}
	return oapi.ListCrewMembers200JSONResponse{Items: mapSlice(members, toCrewMember), NextCursor: toNullable(nextCursor)}, nil
}

func (s *server) RemoveCrewMember(c context.Context, request oapi.RemoveCrewMemberRequestObject) (oapi.RemoveCrewMemberResponseObject, error) {
	ctx, user := unwrapContext(c)
	if err := s.Crews.RemoveMember(ctx, user.ID, request.ID, request.UserID); err != nil {
		return nil, err
	}
	return oapi.RemoveCrewMember204Response{}, nil
}

func (s *server) TransferCrew(c context.Context, request oapi.TransferCrewRequestObject) (oapi.TransferCrewResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Crews.TransferOwnership(ctx, user.ID, request.ID, request.Body.UserID)
	if err != nil {
		return nil, err
	}
	return oapi.TransferCrew200JSONResponse{CrewResponseJSONResponse: toCrewResponse(view)}, nil
}

func (s *server) ListCrewBans(c context.Context, request oapi.ListCrewBansRequestObject) (oapi.ListCrewBansResponseObject, error) {
	ctx, user := unwrapContext(c)
	page, err := cursor.Parse(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	bans, nextCursor, err := s.Crews.ListBans(ctx, user.ID, request.ID, page)
	if err != nil {
		return nil, err
	}
	return oapi.ListCrewBans200JSONResponse{Items: mapSlice(bans, toCrewBan), NextCursor: toNullable(nextCursor)}, nil
}

func (s *server) DeleteCrewBan(c context.Context, request oapi.DeleteCrewBanRequestObject) (oapi.DeleteCrewBanResponseObject, error) {
	ctx, user := unwrapContext(c)
	if err := s.Crews.DeleteBan(ctx, user.ID, request.ID, request.UserID); err != nil {
		return nil, err
	}
	return oapi.DeleteCrewBan204Response{}, nil
}
