package feed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
	"paceflock/server/internal/notification"
	"paceflock/server/internal/ratelimit"
)

// SetCheer adds or removes the user's cheer, and returns the post. It is idempotent.
func (s *Service) SetCheer(ctx context.Context, user model.UserSummary, postID uuid.UUID, isCheered bool) (PostView, error) {
	rule := ratelimit.Rule{Name: "cheers", Count: 120, Period: time.Minute}
	if err := s.Limiter.Allow(ctx, rule, user.ID.String()); err != nil {
		return PostView{}, err
	}
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		post, err := lockPost(tx, user.ID, postID)
		if err != nil {
			return err
		}
		if isCheered {
			return s.addCheer(tx, user, post)
		}
		return s.removeCheer(tx, user, post)
	})
	if err != nil {
		return PostView{}, err
	}
	return s.GetPost(ctx, user.ID, postID)
}

func (s *Service) addCheer(tx *gorm.DB, user model.UserSummary, post postSummary) error {
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.Cheer{PostID: post.ID, UserID: user.ID})
	if result.Error != nil {
		return fmt.Errorf("insert cheer: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	err := s.Notifications.Notify(tx, notification.Content{
		Kind:    notification.KindCheer,
		ActorID: &user.ID,
		Key:     fmt.Sprintf("cheer:%s:%s", post.ID, user.ID),
		Title:   fmt.Sprintf("cheered your %s", post.Sport),
		Body:    post.Title,
		Path:    formatPostPath(post.ID),
	}, post.UserID)
	if err != nil {
		return err
	}
	return s.publishToCrewmates(tx, post.UserID, user.ID, "cheer.added", cheerMessage{post.ID, messageUser(user)})
}

// removeCheer keeps the notification, whose key stops a toggled cheer from sending another push.
func (s *Service) removeCheer(tx *gorm.DB, user model.UserSummary, post postSummary) error {
	result := tx.Delete(&model.Cheer{}, "post_id = ? AND user_id = ?", post.ID, user.ID)
	if result.Error != nil {
		return fmt.Errorf("delete cheer: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	return s.publishToCrewmates(tx, post.UserID, user.ID, "cheer.removed", cheerMessage{post.ID, messageUser(user)})
}
