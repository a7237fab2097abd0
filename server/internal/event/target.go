package event

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/model"
)

// Target selects the events that an update or a cancellation applies to.
type Target struct {
	EventID uuid.UUID
	// IncludesLaterWeeks has no effect on an event that does not repeat.
	IncludesLaterWeeks bool
}

// lockManagedView is lockView for the event's host or its crew's owner.
func (s *Service) lockManagedView(tx *gorm.DB, userID, id uuid.UUID) (*View, error) {
	view, err := s.lockView(tx, userID, id)
	if err != nil {
		return nil, err
	}
	if !view.CanManage {
		return nil, apperror.Forbidden("not_event_host", "only the host or the crew's owner can change the event")
	}
	return view, nil
}

// lockLaterWeeks returns the upcoming occurrences that follow event in its series.
func (s *Service) lockLaterWeeks(tx *gorm.DB, event model.Event) ([]model.Event, error) {
	return s.lockUpcoming(tx.Where("series_id = ? AND week_index > ?", event.SeriesID, event.WeekIndex))
}

// lockUpcoming locks and returns the events of query that are not cancelled and have not started.
func (s *Service) lockUpcoming(query *gorm.DB) ([]model.Event, error) {
	var events []model.Event
	err := query.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Where("NOT is_cancelled AND start_at > ?", s.Clock.Now()).Order("start_at").Find(&events).Error
	if err != nil {
		return nil, fmt.Errorf("list upcoming events: %w", err)
	}
	return events, nil
}
