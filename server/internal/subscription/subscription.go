// Package subscription turns verified store receipts into premium. It is the only writer of
// users.premium, which other domains read.
package subscription

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/clock"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
	"paceflock/server/internal/ratelimit"
	"paceflock/server/internal/realtime"
)

const changedMessageType = "subscription.changed"

// Service verifies receipts and keeps subscriptions current.
type Service struct {
	DB      *gorm.DB
	Clock   clock.Clock
	Limiter *ratelimit.Limiter
	Hub     *realtime.Hub
	// Verifier is nil in a deployment without a store.
	Verifier ReceiptVerifier
}

// Status describes the user's active subscription, or else the last one. ProductID and ExpiresAt
// are nil for a user who never subscribed.
type Status struct {
	IsPremium   bool
	ProductID   *string
	ExpiresAt   *time.Time
	CanPurchase bool
}

// GetStatus reads the stored state, without a request to the store.
func (s *Service) GetStatus(ctx context.Context, userID uuid.UUID) (Status, error) {
	var status Status
	err := s.DB.WithContext(ctx).Model(&model.Subscription{}).
		Select("is_active AS is_premium, product_id, expires_at").
		Where("user_id = ?", userID).Order("is_active DESC, expires_at DESC").Limit(1).Scan(&status).Error
	if err != nil {
		return Status{}, fmt.Errorf("find subscription: %w", err)
	}
	status.CanPurchase = s.Verifier != nil
	return status, nil
}

// SubmitReceipt verifies receipt and assigns its subscription to the user.
func (s *Service) SubmitReceipt(ctx context.Context, userID uuid.UUID, receipt string) (Status, error) {
	if s.Verifier == nil {
		return Status{}, newUnavailableError()
	}
	if err := s.allowVerification(ctx, userID); err != nil {
		return Status{}, err
	}
	purchase, err := s.Verifier.VerifyReceipt(ctx, receipt)
	if errors.Is(err, ErrInvalidReceipt) {
		return Status{}, apperror.Unprocessable("receipt_invalid", "the store rejected the receipt")
	}
	if err != nil {
		return Status{}, fmt.Errorf("verify receipt: %w", err)
	}

	now := s.Clock.Now()
	err = s.changeSubscriptions(ctx, userID, func(tx *gorm.DB) error {
		return claimSubscription(tx, model.Subscription{
			PurchaseID: purchase.ID,
			UserID:     userID,
			ProductID:  purchase.ProductID,
			Receipt:    receipt,
			IsActive:   purchase.ExpiresAt.After(now),
			ExpiresAt:  purchase.ExpiresAt,
			VerifiedAt: now,
		})
	})
	if err != nil {
		return Status{}, err
	}
	return s.GetStatus(ctx, userID)
}

// allowVerification guards the requests that reach the store, whose quota all users share.
func (s *Service) allowVerification(ctx context.Context, userID uuid.UUID) error {
	return s.Limiter.Allow(ctx, ratelimit.Rule{Name: "receipt verifications", Count: 60, Period: time.Hour}, userID.String())
}

func newUnavailableError() error {
	return apperror.Unavailable("purchases_unavailable", "the server has no ReceiptVerifier")
}

// claimSubscription inserts or updates subscription. It passes to another user only from a deleted
// account, whose owner may still be paying for it.
func claimSubscription(tx *gorm.DB, subscription model.Subscription) error {
	isClaimable := gorm.Expr(`subscriptions.user_id = excluded.user_id OR EXISTS (
		SELECT FROM users WHERE id = subscriptions.user_id AND deletion_requested_at IS NOT NULL)`)
	result := tx.Clauses(clause.OnConflict{UpdateAll: true, Where: clause.Where{Exprs: []clause.Expression{isClaimable}}}).
		Create(&subscription)
	if result.Error != nil {
		return fmt.Errorf("save subscription: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.Conflict("receipt_in_use", "the receipt belongs to another account")
	}
	return nil
}

// changeSubscriptions runs change and then derives users.premium, under the user's row lock.
func (s *Service) changeSubscriptions(ctx context.Context, userID uuid.UUID, change func(tx *gorm.DB) error) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		if _, err := database.LockUser(tx, userID); err != nil {
			return err
		}
		if err := change(tx); err != nil {
			return err
		}
		result := tx.Exec(`
			UPDATE users SET premium = NOT premium
			WHERE id = ? AND premium <> EXISTS (SELECT FROM subscriptions WHERE user_id = users.id AND is_active)`, userID)
		if result.Error != nil {
			return fmt.Errorf("update users.premium: %w", result.Error)
		}
		if result.RowsAffected > 0 {
			s.Hub.PublishAfterCommit(tx, []uuid.UUID{userID}, changedMessageType, nil)
		}
		return nil
	})
}
