package api

import (
	"context"

	"paceflock/server/internal/account"
	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/model"
)

func (s *server) GetMe(c context.Context, _ oapi.GetMeRequestObject) (oapi.GetMeResponseObject, error) {
	_, user := unwrapContext(c)
	return oapi.GetMe200JSONResponse(toUser(user)), nil
}

func (s *server) UpdateMe(c context.Context, request oapi.UpdateMeRequestObject) (oapi.UpdateMeResponseObject, error) {
	ctx, user := unwrapContext(c)
	body := request.Body
	update := account.ProfileUpdate{
		DisplayName:       body.DisplayName,
		Units:             (*string)(body.Units),
		ShareLiveLocation: body.ShareLiveLocation,
		AvatarURL:         body.AvatarURL,
	}
	if body.PrivacyZone.IsNull() {
		update.PrivacyZone.SetNull()
	} else if body.PrivacyZone.IsSpecified() {
		update.PrivacyZone.Set(model.Circle(body.PrivacyZone.MustGet()))
	}

	updated, err := s.Accounts.UpdateProfile(ctx, user.ID, update)
	if err != nil {
		return nil, err
	}
	return oapi.UpdateMe200JSONResponse(toUser(updated)), nil
}

func (s *server) DeleteMe(c context.Context, _ oapi.DeleteMeRequestObject) (oapi.DeleteMeResponseObject, error) {
	ctx, user := unwrapContext(c)
	if err := s.Accounts.Delete(ctx, user.ID); err != nil {
		return nil, err
	}
	return oapi.DeleteMe200JSONResponse(toUser(user)), nil
}

func toUser(user *model.User) oapi.User {
	return oapi.User{
		ID:                user.ID,
		Email:             user.Email,
		HasPassword:       len(user.PasswordHash) > 0,
		DisplayName:       user.DisplayName,
		AvatarURL:         toNullable(user.AvatarURL),
		Units:             oapi.Units(user.Units),
		PrivacyZone:       toNullable((*oapi.PrivacyZone)(user.PrivacyZone())),
		ShareLiveLocation: user.ShareLiveLocation,
		Premium:           user.Premium,
		CreatedAt:         user.CreatedAt,
	}
}
