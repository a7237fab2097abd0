package feed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/cursor"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
	"paceflock/server/internal/notification"
	"paceflock/server/internal/ratelimit"
	"paceflock/server/internal/validate"
)

const maxCommentLength = 500

// ListComments returns a page of the comments that the viewer may see, newest first, and the
// cursor of the next page.
func (s *Service) ListComments(ctx context.Context, viewerID, postID uuid.UUID, page cursor.Page) ([]model.Comment, *string, error) {
	db := s.DB.WithContext(ctx)
	if _, err := findPost(db, viewerID, postID); err != nil {
		return nil, nil, err
	}
	var comments []model.Comment
	err := selectVisibleRows(db, viewerID, "comments").Joins("User").Where("post_id = ?", postID).
		Scopes(page.Descending("comments.created_at", "comments.id")).Find(&comments).Error
	if err != nil {
		return nil, nil, fmt.Errorf("list comments: %w", err)
	}
	comments, nextCursor := cursor.Trim(page, comments, func(comment model.Comment) cursor.Key {
		return cursor.Key{Time: comment.CreatedAt, ID: comment.ID}
	})
	return comments, nextCursor, nil
}

// CreateComment adds a comment and notifies the post's owner. A replay with the same commentID
// returns the stored comment.
func (s *Service) CreateComment(ctx context.Context, userID, postID, commentID uuid.UUID, text string) (model.Comment, error) {
	text, err := validate.Text("text", text, 1, maxCommentLength)
	if err != nil {
		return model.Comment{}, err
	}
	rule := ratelimit.Rule{Name: "comments", Count: 30, Period: 5 * time.Minute}
	if err := s.Limiter.Allow(ctx, rule, userID.String()); err != nil {
		return model.Comment{}, err
	}

	var comment model.Comment
	err = database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		post, err := lockPost(tx, userID, postID)
		if err != nil {
			return err
		}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).
			Create(&model.Comment{ID: commentID, PostID: postID, UserID: userID, Text: text})
		if result.Error != nil {
			return fmt.Errorf("insert comment: %w", result.Error)
		}

		comment, err = findComment(tx.Where("post_id = ? AND user_id = ?", postID, userID), userID, commentID)
		if apperror.HasKind(err, apperror.KindNotFound) {
			return apperror.Invalid("id", "must not be the ID of another comment")
		}
		if err != nil || result.RowsAffected == 0 {
			return err
		}
		return s.announceComment(tx, post, comment)
	})
	return comment, err
}

func (s *Service) announceComment(tx *gorm.DB, post postSummary, comment model.Comment) error {
	err := s.Notifications.Notify(tx, notification.Content{
		Kind:    notification.KindComment,
		ActorID: &comment.UserID,
		Key:     formatCommentKey(comment.ID),
		Title:   fmt.Sprintf("commented on your %s", post.Sport),
		Body:    comment.Text,
		Path:    formatPostPath(post.ID),
	}, post.UserID)
	if err != nil {
		return err
	}
	return s.publishToCrewmates(tx, post.UserID, comment.UserID, "comment.added", commentMessage{
		ID:        comment.ID,
		PostID:    comment.PostID,
		UserID:    comment.UserID,
		User:      messageUser(comment.User),
		Text:      comment.Text,
		CreatedAt: comment.CreatedAt,
	})
}

// DeleteComment deletes a comment as its author or as the post's owner, and returns the post. It
// also succeeds when the post has no such comment, so that a replay is harmless.
func (s *Service) DeleteComment(ctx context.Context, userID, postID, commentID uuid.UUID) (PostView, error) {
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		post, err := findPost(tx, userID, postID)
		if err != nil {
			return err
		}
		comment, err := findComment(tx.Where("post_id = ?", postID), userID, commentID)
		if apperror.HasKind(err, apperror.KindNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
		if userID != comment.UserID && userID != post.UserID {
			return apperror.Forbidden("not_comment_author", "only its author or the post's owner can delete a comment")
		}

		if err := tx.Delete(&model.Comment{}, "id = ?", commentID).Error; err != nil {
			return fmt.Errorf("delete comment: %w", err)
		}
		if err := notification.DeleteByKey(tx, formatCommentKey(commentID)); err != nil {
			return err
		}
		return s.publishPostMessage(tx, post.Post, postChangedMessageType)
	})
	if err != nil {
		return PostView{}, err
	}
	return s.GetPost(ctx, userID, postID)
}

// findComment checks that the viewer may see the author, and not that they may see the post.
func findComment(db *gorm.DB, viewerID, commentID uuid.UUID) (model.Comment, error) {
	var comment model.Comment
	err := selectVisibleRows(db, viewerID, "comments").Joins("User").Take(&comment, "comments.id = ?", commentID).Error
	return comment, database.WrapFindError(err, "comment")
}

func formatCommentKey(commentID uuid.UUID) string {
	return "comment:" + commentID.String()
}
