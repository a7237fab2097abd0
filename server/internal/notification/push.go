package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
)

// missedPushAge is the age at which a pending push is assumed not to have reached the queue.
const missedPushAge = 30 * time.Second

// Payload is one push.
type Payload struct {
	// Tokens address the user's signed-in devices. There is at least one.
	Tokens []string
	// ID is the notification's, so a device shows a push that is sent twice only once.
	ID    uuid.UUID
	Title string
	Body  string
	URL   string
}

// PushGateway is the boundary to a push transport.
type PushGateway interface {
	// Register tells the transport about a device. An error rejects the token.
	Register(ctx context.Context, token string) error
	// Send delivers payload. After an error it is retried three times and then dropped.
	Send(ctx context.Context, userID uuid.UUID, payload Payload) error
}

// UnavailableGateway is the PushGateway of a deployment without a push transport.
type UnavailableGateway struct{}

// Register rejects every token.
func (UnavailableGateway) Register(context.Context, string) error {
	return apperror.Unavailable("push_unavailable", "the server has no push transport")
}

// Send drops payload.
func (UnavailableGateway) Send(context.Context, uuid.UUID, Payload) error {
	return nil
}

// RegisterToken makes token the only push address of a sign-in. A device that another user signed
// out of while offline stops receiving that user's pushes.
func (s *Service) RegisterToken(ctx context.Context, familyID uuid.UUID, token string) error {
	if err := s.gateway.Register(ctx, token); err != nil {
		return fmt.Errorf("register push token: %w", err)
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) error {
		if err := tx.Where("family_id = ?", familyID).Delete(&model.PushToken{}).Error; err != nil {
			return fmt.Errorf("delete previous push token: %w", err)
		}
		row := model.PushToken{Token: token, FamilyID: familyID}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
			return fmt.Errorf("store push token: %w", err)
		}
		return nil
	})
}

func (s *Service) enqueuePushes(ctx context.Context, notificationIDs []uuid.UUID) error {
	for _, id := range notificationIDs {
		if err := s.pushJob.Enqueue(ctx, id, asynq.TaskID("push:"+id.String())); err != nil {
			return err
		}
	}
	return nil
}

// enqueueMissedPushes covers a Redis outage, and an instance that stopped just after a commit.
func (s *Service) enqueueMissedPushes(ctx context.Context) error {
	var ids []uuid.UUID
	err := s.db.WithContext(ctx).Model(&model.Notification{}).
		Where("is_push_pending AND created_at <= ?", s.clock.Now().Add(-missedPushAge)).
		Order("created_at").Pluck("id", &ids).Error
	if err != nil {
		return fmt.Errorf("list missed pushes: %w", err)
	}
	return s.enqueuePushes(ctx, ids)
}

func (s *Service) sendPush(ctx context.Context, id uuid.UUID) error {
	db := s.db.WithContext(ctx)
	var notification model.Notification
	err := db.Joins("Actor").Where("notifications.id = ? AND is_push_pending", id).Take(&notification).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil // It was withdrawn, or an earlier run sent it.
	}
	if err != nil {
		return fmt.Errorf("find notification: %w", err)
	}

	sendErr := s.sendToDevices(ctx, notification)
	if sendErr != nil && hasRetryLeft(ctx) {
		return sendErr
	}
	return errors.Join(sendErr, db.Model(&model.Notification{ID: id}).Update("is_push_pending", false).Error)
}

func (s *Service) sendToDevices(ctx context.Context, notification model.Notification) error {
	payload := Payload{ID: notification.ID, Title: notification.Title, Body: notification.Body, URL: notification.URL()}
	if notification.Actor != nil {
		payload.Title = notification.Actor.DisplayName + " " + notification.Title
	}
	err := s.db.WithContext(ctx).Model(&model.PushToken{}).
		Where("family_id IN (SELECT id FROM token_families WHERE user_id = ?)", notification.UserID).
		Pluck("token", &payload.Tokens).Error
	if err != nil {
		return fmt.Errorf("list push tokens: %w", err)
	}
	if len(payload.Tokens) == 0 {
		return nil
	}
	if err := s.gateway.Send(ctx, notification.UserID, payload); err != nil {
		return fmt.Errorf("send push: %w", err)
	}
	return nil
}

func hasRetryLeft(ctx context.Context) bool {
	retryCount, _ := asynq.GetRetryCount(ctx)
	maxRetryCount, _ := asynq.GetMaxRetry(ctx)
	return retryCount < maxRetryCount
}
