package feed

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/model"
	"paceflock/server/internal/privacy"
	"paceflock/server/internal/report"
	"paceflock/server/internal/session"
)

// HandleSessionChange is a session.Hook. It removes the post of a session that becomes private,
// and tells crewmates to drop their copy of one that is trimmed or deleted.
func (s *Service) HandleSessionChange(tx *gorm.DB, change session.Change) error {
	post := model.Post{ID: change.Session.ID, UserID: change.Session.UserID}
	isPrivate := change.Session.Visibility == model.SessionPrivate
	switch {
	case change.Kind == session.VisibilityChanged && isPrivate:
		return s.deletePost(tx, post)
	case change.Kind == session.Deleted && !isPrivate:
		// The cascade has already deleted the post, if there was one.
		return s.announceDeletion(tx, post)
	case change.Kind == session.TrackChanged && !isPrivate:
		return s.publishPostMessage(tx, post, postChangedMessageType)
	default:
		return nil
	}
}

// HandleZoneChange is a privacy.ZoneHook that makes connected phones replace the owner's lines.
func (s *Service) HandleZoneChange(tx *gorm.DB, owner *model.User) error {
	return s.publishToCrewmates(tx, owner.ID, owner.ID, feedChangedMessageType, nil)
}

// HandleBlockChange is a privacy.BlockHook that makes both users' phones reload their feeds.
func (s *Service) HandleBlockChange(tx *gorm.DB, change privacy.BlockChange) error {
	s.Hub.PublishAfterCommit(tx, []uuid.UUID{change.BlockerID, change.BlockedID}, feedChangedMessageType, nil)
	return nil
}

// FindReportedPost is the report.SubjectFinder of posts.
func FindReportedPost(db *gorm.DB, reporterID, postID uuid.UUID) (report.Subject, error) {
	post, err := findPost(db, reporterID, postID)
	if err != nil {
		return report.Subject{}, err
	}
	return report.Subject{AuthorID: post.UserID, Quotation: fmt.Sprintf("%s (%s)", post.Title, post.Sport)}, nil
}

// FindReportedComment is the report.SubjectFinder of comments.
func FindReportedComment(db *gorm.DB, reporterID, commentID uuid.UUID) (report.Subject, error) {
	comment, err := findComment(db, reporterID, commentID)
	if err != nil {
		return report.Subject{}, err
	}
	if _, err := findPost(db, reporterID, comment.PostID); err != nil {
		return report.Subject{}, err
	}
	return report.Subject{AuthorID: comment.UserID, Quotation: comment.Text}, nil
}

// HandleAccountDeletion makes crewmates' phones reload their feeds, which no longer hold the user's
// posts, cheers or comments. It must run before the user leaves their crews.
func (s *Service) HandleAccountDeletion(tx *gorm.DB, userID uuid.UUID) error {
	return s.publishToCrewmates(tx, userID, userID, feedChangedMessageType, nil)
}
