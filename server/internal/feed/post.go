package feed

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
	"paceflock/server/internal/notification"
	"paceflock/server/internal/session"
)

// CreatePost shares one of the user's sessions, or returns its existing post. It never raises the
// session's visibility, so a late retry cannot undo the owner's change to private.
func (s *Service) CreatePost(ctx context.Context, userID, sessionID uuid.UUID) (PostView, error) {
	post := model.Post{UserID: userID}
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		// A visibility change and a crew join take the same lock.
		if _, err := database.LockActiveUser(tx, userID); err != nil {
			return err
		}
		shared, err := session.FindOwned(tx, userID, sessionID)
		if err != nil {
			return err
		}
		if shared.Visibility == model.SessionPrivate {
			return apperror.Conflict("session_private", "the session's visibility must be crew or public")
		}

		post.ID = shared.ID
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&post)
		if result.Error != nil {
			return fmt.Errorf("insert post: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return nil
		}
		return s.publishPostMessage(tx, post, "post.added")
	})
	if err != nil {
		return PostView{}, err
	}
	return s.GetPost(ctx, userID, post.ID)
}

// DeletePost removes the post of one of the user's sessions, if it has one.
func (s *Service) DeletePost(ctx context.Context, userID, postID uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		shared, err := session.FindOwned(tx, userID, postID)
		if err != nil {
			return err
		}
		return s.deletePost(tx, model.Post{ID: shared.ID, UserID: userID})
	})
}

func (s *Service) deletePost(tx *gorm.DB, post model.Post) error {
	result := tx.Delete(&model.Post{}, "id = ?", post.ID)
	if result.Error != nil {
		return fmt.Errorf("delete post: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	return s.announceDeletion(tx, post)
}

func (s *Service) announceDeletion(tx *gorm.DB, post model.Post) error {
	if err := notification.DeleteByPath(tx, formatPostPath(post.ID)); err != nil {
		return err
	}
	return s.publishPostMessage(tx, post, postChangedMessageType)
}
