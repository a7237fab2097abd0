package feed

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/crew/membership"
	"paceflock/server/internal/model"
	"paceflock/server/internal/privacy"
)

const (
	postChangedMessageType = "post.changed"
	feedChangedMessageType = "feed.changed"
)

// No socket message holds any part of a session, so none can outlive a zone change.
type (
	postMessage struct {
		PostID uuid.UUID `json:"postId"`
		UserID uuid.UUID `json:"userId"`
	}
	cheerMessage struct {
		PostID uuid.UUID   `json:"postId"`
		User   messageUser `json:"user"`
	}
	commentMessage struct {
		ID        uuid.UUID   `json:"id"`
		PostID    uuid.UUID   `json:"postId"`
		UserID    uuid.UUID   `json:"userId"`
		User      messageUser `json:"user"`
		Text      string      `json:"text"`
		CreatedAt time.Time   `json:"createdAt"`
	}
	messageUser struct {
		ID          uuid.UUID `json:"id"`
		DisplayName string    `json:"displayName"`
		AvatarURL   *string   `json:"avatarUrl"`
	}
)

func (s *Service) publishPostMessage(tx *gorm.DB, post model.Post, messageType string) error {
	return s.publishToCrewmates(tx, post.UserID, post.UserID, messageType, postMessage{PostID: post.ID, UserID: post.UserID})
}

// publishToCrewmates sends a message, once tx commits, to a post's owner, the owner's crewmates
// and the actor, except those who have a block with the owner or the actor.
func (s *Service) publishToCrewmates(tx *gorm.DB, ownerID, actorID uuid.UUID, messageType string, fields any) error {
	var recipientIDs []uuid.UUID
	err := tx.Raw("SELECT user_id FROM (? UNION SELECT id FROM users WHERE id IN ?) recipient WHERE ? AND ?",
		membership.SelectCrewmateIDs(ownerID), []uuid.UUID{ownerID, actorID},
		privacy.MatchVisibleUser(ownerID, "recipient.user_id"), privacy.MatchVisibleUser(actorID, "recipient.user_id"),
	).Scan(&recipientIDs).Error
	if err != nil {
		return fmt.Errorf("list recipients of %s: %w", messageType, err)
	}
	s.Hub.PublishAfterCommit(tx, recipientIDs, messageType, fields)
	return nil
}
