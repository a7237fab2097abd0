package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/model"
)

// appleGrant is the authorization code of one Sign in with Apple, and its verified owner.
type appleGrant struct {
	UserID            uuid.UUID
	Subject           string
	AuthorizationCode string
}

// storeAppleAuthorization replaces the subject's earlier authorization, so signing up again cancels
// a revocation that is still pending.
func (s *Service) storeAppleAuthorization(ctx context.Context, grant appleGrant) error {
	refreshToken, err := s.AppleClient.ExchangeCode(ctx, grant.AuthorizationCode)
	if err != nil {
		return err
	}
	authorization := model.AppleAuthorization{Subject: grant.Subject, UserID: grant.UserID, RefreshToken: refreshToken}
	if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&authorization).Error; err != nil {
		return fmt.Errorf("store Apple authorization: %w", err)
	}
	return nil
}

// revokeAppleAuthorizations handles deleted accounts. A row stays until Apple confirms, or until the purge.
func (s *Service) revokeAppleAuthorizations(ctx context.Context) error {
	var authorizations []model.AppleAuthorization
	err := s.DB.WithContext(ctx).Find(&authorizations, "user_id IN (SELECT id FROM users WHERE deletion_requested_at IS NOT NULL)").Error
	if err != nil {
		return fmt.Errorf("list Apple authorizations to revoke: %w", err)
	}
	for _, authorization := range authorizations {
		err = errors.Join(err, s.revokeAppleAuthorization(ctx, authorization))
	}
	return err
}

func (s *Service) revokeAppleAuthorization(ctx context.Context, authorization model.AppleAuthorization) error {
	if err := s.AppleClient.RevokeToken(ctx, authorization.RefreshToken); err != nil {
		return err
	}
	if err := s.DB.WithContext(ctx).Delete(&authorization, "user_id = ?", authorization.UserID).Error; err != nil {
		return fmt.Errorf("delete Apple authorization: %w", err)
	}
	return nil
}
