package event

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
	"paceflock/server/internal/privacy"
)

// Attendee is a user who is going to an event.
type Attendee struct {
	model.UserSummary
	AnsweredAt time.Time
}

// SetRsvp records whether the user is going. Repeating an answer changes nothing.
func (s *Service) SetRsvp(ctx context.Context, userID, eventID uuid.UUID, isGoing bool) (*View, error) {
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		view, err := s.lockView(tx, userID, eventID)
		if err != nil {
			return err
		}
		if err := s.checkUpcoming(view); err != nil {
			return err
		}
		if view.IsGoing != nil && *view.IsGoing == isGoing {
			return nil
		}
		if isGoing && view.MaxAttendees != nil && view.GoingCount >= *view.MaxAttendees {
			return apperror.Conflict("event_full", "Event full")
		}
		rsvp := model.Rsvp{EventID: eventID, UserID: userID, IsGoing: isGoing}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&rsvp).Error; err != nil {
			return fmt.Errorf("save RSVP: %w", err)
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	return s.Get(ctx, userID, eventID)
}

// ListAttendees returns a page of the users who are going, in the order of their answers, without
// those who are hidden from the viewer.
func (s *Service) ListAttendees(ctx context.Context, viewerID, eventID uuid.UUID, page cursor.Page) ([]Attendee, *string, error) {
	db := s.DB.WithContext(ctx)
	if _, err := s.findView(db, viewerID, eventID); err != nil {
		return nil, nil, err
	}
	var attendees []Attendee
	err := db.Table("rsvps").
		Select("users.id, users.display_name, users.avatar_url, rsvps.updated_at AS answered_at").
		Joins("JOIN users ON users.id = rsvps.user_id").
		Where("rsvps.event_id = ? AND rsvps.is_going", eventID).
		Where(privacy.MatchVisibleUser(viewerID, "rsvps.user_id")).
		Scopes(page.Ascending("rsvps.updated_at", "rsvps.user_id")).
		Scan(&attendees).Error
	if err != nil {
		return nil, nil, fmt.Errorf("list attendees: %w", err)
	}
	attendees, nextCursor := cursor.Trim(page, attendees, func(attendee Attendee) cursor.Key {
		return cursor.Key{Time: attendee.AnsweredAt, ID: attendee.ID}
	})
	return attendees, nextCursor, nil
}
