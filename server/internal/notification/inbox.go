package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/cursor"
	"paceflock/server/internal/model"
	"paceflock/server/internal/privacy"
)

const retention = 90 * 24 * time.Hour

// List returns a page of the user's notifications, newest first, and the cursor of the next page.
func (s *Service) List(ctx context.Context, userID uuid.UUID, page cursor.Page) ([]model.Notification, *string, error) {
	var notifications []model.Notification
	err := s.selectInbox(ctx, userID).Joins("Actor").
		Scopes(page.Descending("notifications.created_at", "notifications.id")).Find(&notifications).Error
	if err != nil {
		return nil, nil, fmt.Errorf("list notifications: %w", err)
	}
	notifications, nextCursor := cursor.Trim(page, notifications, func(notification model.Notification) cursor.Key {
		return cursor.Key{Time: notification.CreatedAt, ID: notification.ID}
	})
	return notifications, nextCursor, nil
}

// CountUnread returns the number of the user's unread notifications.
func (s *Service) CountUnread(ctx context.Context, userID uuid.UUID) (int, error) {
	var unreadCount int64
	if err := s.selectInbox(ctx, userID).Where("NOT is_read").Count(&unreadCount).Error; err != nil {
		return 0, fmt.Errorf("count unread notifications: %w", err)
	}
	return int(unreadCount), nil
}

// MarkRead marks the user's notifications created up to and including until as read.
func (s *Service) MarkRead(ctx context.Context, userID uuid.UUID, until time.Time) error {
	err := s.db.WithContext(ctx).Model(&model.Notification{}).
		Where("user_id = ? AND NOT is_read AND created_at <= ?", userID, until).Update("is_read", true).Error
	if err != nil {
		return fmt.Errorf("mark notifications read: %w", err)
	}
	return nil
}

func (s *Service) selectInbox(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Model(&model.Notification{}).
		Where("notifications.user_id = ?", userID).
		Where("notifications.actor_id IS NULL OR ?", privacy.MatchVisibleUser(userID, "notifications.actor_id"))
}

func (s *Service) deleteExpired(ctx context.Context) error {
	return deleteMatching(s.db.WithContext(ctx), "created_at < ?", s.clock.Now().Add(-retention))
}
