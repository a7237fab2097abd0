package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/model"
)

// Principal is the holder of a valid access token.
type Principal struct {
	User *model.User
	// FamilyID identifies the device's sign-in.
	FamilyID  uuid.UUID
	ExpiresAt time.Time
}

type accessClaims struct {
	jwt.RegisteredClaims
	FamilyID uuid.UUID `json:"sid"`
}

// Authenticate verifies an access token. It reads the token's family with the user, so signing
// out and deleting the account take effect at once rather than when the token expires.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Principal, error) {
	var claims accessClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims,
		func(*jwt.Token) (any, error) { return s.JWTSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Clock.Now))
	if err != nil {
		return Principal{}, apperror.Unauthorized("unauthorized", "the access token is missing, invalid or expired")
	}

	var user model.User
	err = s.DB.WithContext(ctx).
		Where("id = (SELECT user_id FROM token_families WHERE id = ?)", claims.FamilyID).
		Take(&user, "deletion_requested_at IS NULL").Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Principal{}, apperror.Unauthorized("unauthorized", "the access token was revoked")
	}
	if err != nil {
		return Principal{}, fmt.Errorf("find user by token family: %w", err)
	}
	return Principal{User: &user, FamilyID: claims.FamilyID, ExpiresAt: claims.ExpiresAt.Time}, nil
}

func (s *Service) signAccessToken(family model.TokenFamily) (string, error) {
	claims := accessClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   family.UserID.String(),
			ExpiresAt: jwt.NewNumericDate(s.Clock.Now().Add(s.AccessTokenTTL)),
		},
		FamilyID: family.ID,
	}
	accessToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.JWTSecret)
	if err != nil {
		return "", fmt.Errorf("sign access token: %w", err)
	}
	return accessToken, nil
}
