package api

import (
	"context"
	"time"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/ratelimit"
)

func (s *server) RequestResetCode(c context.Context, request oapi.RequestResetCodeRequestObject) (oapi.RequestResetCodeResponseObject, error) {
	ctx, _ := unwrapContext(c)
	rule := ratelimit.Rule{Name: "reset codes per network address", Count: 100, Period: time.Hour}
	if err := s.Limiter.Allow(ctx, rule, getClientAddress(c)); err != nil {
		return nil, err
	}
	if err := s.Accounts.RequestResetCode(ctx, request.Body.Email); err != nil {
		return nil, err
	}
	return oapi.RequestResetCode204Response{}, nil
}

func (s *server) ResetPassword(c context.Context, request oapi.ResetPasswordRequestObject) (oapi.ResetPasswordResponseObject, error) {
	ctx, _ := unwrapContext(c)
	if err := s.limitSignInRate(ctx, getClientAddress(c)); err != nil {
		return nil, err
	}
	user, tokens, err := s.Accounts.ResetPassword(ctx, request.Body.Email, request.Body.Code, request.Body.NewPassword)
	if err != nil {
		return nil, err
	}
	return oapi.ResetPassword200JSONResponse(toAuthResult(user, tokens)), nil
}

func (s *server) ChangePassword(c context.Context, request oapi.ChangePasswordRequestObject) (oapi.ChangePasswordResponseObject, error) {
	ctx, _ := unwrapContext(c)
	user, err := s.Accounts.ChangePassword(ctx, getPrincipal(c), request.Body.CurrentPassword, request.Body.NewPassword)
	if err != nil {
		return nil, err
	}
	return oapi.ChangePassword200JSONResponse(toUser(user)), nil
}
