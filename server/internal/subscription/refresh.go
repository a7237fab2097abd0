package subscription

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/jobs"
	"paceflock/server/internal/model"
)

// RefreshJobName names the periodic job that renews and ends subscriptions.
const RefreshJobName = "subscription.refresh"

const (
	// maxVerificationAge bounds how long a refund goes undetected.
	maxVerificationAge = 24 * time.Hour
	// outageGracePeriod keeps premium past its expiry while the store cannot confirm a renewal.
	outageGracePeriod = 72 * time.Hour
)

// RegisterJobs registers the periodic job. Call it during wiring only.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.RegisterPeriodic(RefreshJobName, time.Minute, func(ctx context.Context) error {
		now := s.Clock.Now()
		return s.refreshMatching(ctx, "expires_at <= ? OR verified_at <= ?", now, now.Add(-maxVerificationAge))
	})
}

// RefreshStatus verifies the user's active subscriptions again.
func (s *Service) RefreshStatus(ctx context.Context, userID uuid.UUID) (Status, error) {
	if err := s.allowVerification(ctx, userID); err != nil {
		return Status{}, err
	}
	if err := s.refreshMatching(ctx, "user_id = ?", userID); err != nil {
		return Status{}, err
	}
	return s.GetStatus(ctx, userID)
}

// refreshMatching refreshes each active subscription that matches condition, even after an error.
func (s *Service) refreshMatching(ctx context.Context, condition string, arguments ...any) error {
	var subscriptions []model.Subscription
	err := s.DB.WithContext(ctx).Where("is_active").Where(condition, arguments...).Order("expires_at").Find(&subscriptions).Error
	if err != nil {
		return fmt.Errorf("list subscriptions: %w", err)
	}
	for _, subscription := range subscriptions {
		err = errors.Join(err, s.refreshSubscription(ctx, subscription))
	}
	return err
}

func (s *Service) refreshSubscription(ctx context.Context, subscription model.Subscription) error {
	now := s.Clock.Now()
	expiresAt, err := s.fetchExpiry(ctx, subscription.Receipt)
	switch {
	case errors.Is(err, ErrInvalidReceipt):
		expiresAt = now
	case err != nil && now.Sub(subscription.ExpiresAt) >= outageGracePeriod:
		expiresAt = subscription.ExpiresAt
	case err != nil:
		return fmt.Errorf("verify receipt of user %s: %w", subscription.UserID, err)
	}

	return s.changeSubscriptions(ctx, subscription.UserID, func(tx *gorm.DB) error {
		// A receipt that was submitted during the store request is newer, and is not overwritten.
		err := tx.Model(&subscription).Where("verified_at = ?", subscription.VerifiedAt).
			Updates(map[string]any{"is_active": expiresAt.After(now), "expires_at": expiresAt, "verified_at": now}).Error
		if err != nil {
			return fmt.Errorf("update subscription: %w", err)
		}
		return nil
	})
}

func (s *Service) fetchExpiry(ctx context.Context, receipt string) (time.Time, error) {
	if s.Verifier == nil {
		return time.Time{}, newUnavailableError()
	}
	purchase, err := s.Verifier.VerifyReceipt(ctx, receipt)
	return purchase.ExpiresAt, err
}
