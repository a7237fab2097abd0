package api

import (
	"context"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/cursor"
	"paceflock/server/internal/privacy"
)

func (s *server) BlockUser(c context.Context, request oapi.BlockUserRequestObject) (oapi.BlockUserResponseObject, error) {
	ctx, user := unwrapContext(c)
	if err := s.Privacy.BlockUser(ctx, user.ID, request.ID); err != nil {
		return nil, err
	}
	return oapi.BlockUser204Response{}, nil
}

func (s *server) UnblockUser(c context.Context, request oapi.UnblockUserRequestObject) (oapi.UnblockUserResponseObject, error) {
	ctx, user := unwrapContext(c)
	if err := s.Privacy.UnblockUser(ctx, user.ID, request.ID); err != nil {
		return nil, err
	}
	return oapi.UnblockUser204Response{}, nil
}

func (s *server) ListBlockedUsers(c context.Context, request oapi.ListBlockedUsersRequestObject) (oapi.ListBlockedUsersResponseObject, error) {
	ctx, user := unwrapContext(c)
	page, err := cursor.Parse(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	users, nextCursor, err := s.Privacy.ListBlockedUsers(ctx, user.ID, page)
	if err != nil {
		return nil, err
	}
	return oapi.ListBlockedUsers200JSONResponse{Items: mapSlice(users, toBlockedUser), NextCursor: toNullable(nextCursor)}, nil
}

func toBlockedUser(blocked privacy.BlockedUser) oapi.BlockedUser {
	return oapi.BlockedUser{User: toUserSummary(blocked.UserSummary), BlockedAt: blocked.BlockedAt}
}
