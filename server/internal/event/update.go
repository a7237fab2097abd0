package event

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
)

// Update is a change to an event.
type Update struct {
	// StartAt is the new start, or nil. Later weeks take its weekday and local time.
	StartAt *time.Time
	// EditDetails assigns only the changed fields, so later weeks keep their own values of the others.
	EditDetails func(*model.EventDetails)
}

// revision is an event before and after an update.
type revision struct {
	previous, updated model.Event
}

// Update changes the target events, and notifies their attendees of a new time or meeting point.
func (s *Service) Update(ctx context.Context, userID uuid.UUID, target Target, update Update) (*View, error) {
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		view, err := s.lockManagedView(tx, userID, target.EventID)
		if err != nil {
			return err
		}
		if err := s.checkUpcoming(view); err != nil {
			return err
		}
		first, err := s.reviseEvent(tx, userID, view.Event, update)
		if err != nil {
			return err
		}

		revisions := []revision{first}
		if target.IncludesLaterWeeks && view.SeriesID != nil {
			later, err := s.reviseLaterWeeks(tx, userID, view.Event, update)
			if err != nil {
				return err
			}
			revisions = append(revisions, later...)
		}
		return s.announceRevisions(tx, userID, revisions)
	})
	if err != nil {
		return nil, err
	}
	return s.Get(ctx, userID, target.EventID)
}

// reviseLaterWeeks applies update to the occurrences after first, and to the template of future ones.
func (s *Service) reviseLaterWeeks(tx *gorm.DB, userID uuid.UUID, first model.Event, update Update) ([]revision, error) {
	series, err := lockSeries(tx, *first.SeriesID)
	if err != nil {
		return nil, err
	}
	previousDetails := series.EventDetails
	update.EditDetails(&series.EventDetails)
	if err := normalizeDetails(&series.EventDetails); err != nil {
		return nil, err
	}
	if err := s.shareRoute(tx, userID, previousDetails, series.EventDetails); err != nil {
		return nil, err
	}
	if update.StartAt != nil {
		series.AnchorStartAt, series.AnchorWeekIndex = *update.StartAt, first.WeekIndex
	}

	events, err := s.lockLaterWeeks(tx, first)
	if err != nil {
		return nil, err
	}
	revisions := make([]revision, len(events))
	for index, event := range events {
		weekUpdate := update
		if update.StartAt != nil {
			startAt, err := computeOccurrenceStart(series, event.WeekIndex)
			if err != nil {
				return nil, err
			}
			weekUpdate.StartAt = &startAt
		}
		if revisions[index], err = s.reviseEvent(tx, userID, event, weekUpdate); err != nil {
			return nil, err
		}
	}
	return revisions, s.extendSeries(tx, series)
}

func (s *Service) reviseEvent(tx *gorm.DB, userID uuid.UUID, previous model.Event, update Update) (revision, error) {
	updated := previous
	if update.StartAt != nil {
		if err := validateStart(*update.StartAt, s.Clock.Now()); err != nil {
			return revision{}, err
		}
		updated.StartAt = *update.StartAt
	}
	update.EditDetails(&updated.EventDetails)
	if err := normalizeDetails(&updated.EventDetails); err != nil {
		return revision{}, err
	}
	if err := checkAttendeesFit(tx, updated); err != nil {
		return revision{}, err
	}
	if err := s.shareRoute(tx, userID, previous.EventDetails, updated.EventDetails); err != nil {
		return revision{}, err
	}
	if err := tx.Save(&updated).Error; err != nil {
		return revision{}, fmt.Errorf("save event: %w", err)
	}
	return revision{previous: previous, updated: updated}, nil
}

// checkAttendeesFit refuses a limit or a visibility that would exclude a user who is going.
func checkAttendeesFit(tx *gorm.DB, event model.Event) error {
	var counts struct{ GoingCount, NonMemberCount int }
	err := tx.Raw(`
		SELECT count(*) AS going_count,
			count(*) FILTER (WHERE user_id NOT IN (SELECT user_id FROM crew_members WHERE crew_id = ?)) AS non_member_count
		FROM rsvps WHERE event_id = ? AND is_going`, event.CrewID, event.ID).Scan(&counts).Error
	if err != nil {
		return fmt.Errorf("count attendees: %w", err)
	}
	if event.MaxAttendees != nil && *event.MaxAttendees < counts.GoingCount {
		return apperror.Conflict("event_limit_too_low",
			fmt.Sprintf("maxAttendees %d is below the %d users who are going", *event.MaxAttendees, counts.GoingCount))
	}
	if event.Visibility == model.EventVisibilityCrew && counts.NonMemberCount > 0 {
		return apperror.Conflict("event_has_guests", "visibility cannot be crew while users outside the crew are going")
	}
	return nil
}
