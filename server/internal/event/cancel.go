package event

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
)

// Cancel cancels the target events and notifies their attendees. Including later weeks ends the series.
func (s *Service) Cancel(ctx context.Context, userID uuid.UUID, target Target) (*View, error) {
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		view, err := s.lockManagedView(tx, userID, target.EventID)
		if err != nil {
			return err
		}
		var events []model.Event
		if !view.IsCancelled {
			if err := s.checkUpcoming(view); err != nil {
				return err
			}
			events = append(events, view.Event)
		}

		if target.IncludesLaterWeeks && view.SeriesID != nil {
			later, err := s.lockLaterWeeks(tx, view.Event)
			if err != nil {
				return err
			}
			events = append(events, later...)
			if err := tx.Delete(&model.EventSeries{ID: *view.SeriesID}).Error; err != nil {
				return fmt.Errorf("delete series: %w", err)
			}
		}
		return s.cancelEvents(tx, userID, events)
	})
	if err != nil {
		return nil, err
	}
	return s.Get(ctx, userID, target.EventID)
}

func (s *Service) cancelEvents(tx *gorm.DB, actorID uuid.UUID, events []model.Event) error {
	for _, event := range events {
		if err := tx.Model(&event).Update("is_cancelled", true).Error; err != nil {
			return fmt.Errorf("cancel event: %w", err)
		}
	}
	return s.announceCancellations(tx, actorID, events)
}
