package api

import (
	"context"
	"time"

	"paceflock/server/internal/account"
	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/model"
	"paceflock/server/internal/ratelimit"
)

func (s *server) SignUp(c context.Context, request oapi.SignUpRequestObject) (oapi.SignUpResponseObject, error) {
	ctx, _ := unwrapContext(c)
	if err := s.limitSignInRate(ctx, getClientAddress(c)); err != nil {
		return nil, err
	}
	user, tokens, err := s.Accounts.SignUp(ctx, request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return oapi.SignUp201JSONResponse(toAuthResult(user, tokens)), nil
}

func (s *server) LogIn(c context.Context, request oapi.LogInRequestObject) (oapi.LogInResponseObject, error) {
	ctx, _ := unwrapContext(c)
	if err := s.limitSignInRate(ctx, getClientAddress(c)); err != nil {
		return nil, err
	}
	user, tokens, err := s.Accounts.LogIn(ctx, request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return oapi.LogIn200JSONResponse(toAuthResult(user, tokens)), nil
}

func (s *server) LogInWithPlatform(c context.Context, request oapi.LogInWithPlatformRequestObject) (oapi.LogInWithPlatformResponseObject, error) {
	ctx, _ := unwrapContext(c)
	if err := s.limitSignInRate(ctx, getClientAddress(c)); err != nil {
		return nil, err
	}
	user, tokens, err := s.Accounts.LogInWithPlatform(ctx, account.PlatformCredentials{
		Provider:          string(request.Body.Provider),
		IdentityToken:     request.Body.IdentityToken,
		AuthorizationCode: request.Body.AuthorizationCode,
		Password:          request.Body.Password,
	})
	if err != nil {
		return nil, err
	}
	return oapi.LogInWithPlatform200JSONResponse(toAuthResult(user, tokens)), nil
}

func (s *server) RefreshTokens(c context.Context, request oapi.RefreshTokensRequestObject) (oapi.RefreshTokensResponseObject, error) {
	ctx, _ := unwrapContext(c)
	tokens, err := s.Accounts.Refresh(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return oapi.RefreshTokens200JSONResponse(tokens), nil
}

func (s *server) LogOut(c context.Context, request oapi.LogOutRequestObject) (oapi.LogOutResponseObject, error) {
	ctx, _ := unwrapContext(c)
	if err := s.Accounts.LogOut(ctx, request.Body.RefreshToken); err != nil {
		return nil, err
	}
	return oapi.LogOut204Response{}, nil
}

// limitSignInRate bounds the password hashing that one address can cause. The burst lets a large
// club sign up together behind one NAT; password guessing is limited per account instead.
func (s *server) limitSignInRate(ctx context.Context, clientAddress string) error {
	rule := ratelimit.Rule{Name: "sign-in requests", Count: 1000, Period: 10 * time.Minute}
	return s.Limiter.Allow(ctx, rule, clientAddress)
}

func toAuthResult(user *model.User, tokens account.Tokens) oapi.AuthResult {
	return oapi.AuthResult{AccessToken: tokens.AccessToken, RefreshToken: tokens.RefreshToken, User: toUser(user)}
}
