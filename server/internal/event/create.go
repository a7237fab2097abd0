package event

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/crew/membership"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
	"paceflock/server/internal/ratelimit"
)

// Draft is a new event. Its TimeZone may be empty unless it repeats.
type Draft struct {
	model.EventDetails
	StartAt       time.Time
	RepeatsWeekly bool
}

// Create stores an event and, if it repeats, its coming weeks. Any member may schedule one in a crew,
// whose other members are notified.
func (s *Service) Create(ctx context.Context, draft Draft) (*View, error) {
	if err := s.normalizeDraft(&draft); err != nil {
		return nil, err
	}
	rule := ratelimit.Rule{Name: "new events", Count: 60, Period: 24 * time.Hour}
	if err := s.Limiter.Allow(ctx, rule, draft.HostID.String()); err != nil {
		return nil, err
	}

	event := model.Event{ID: uuid.New(), EventDetails: draft.EventDetails, StartAt: draft.StartAt}
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		if _, err := database.LockActiveUser(tx, event.HostID); err != nil {
			return err
		}
		if event.CrewID != nil {
			if err := membership.LockMember(tx, *event.CrewID, event.HostID); err != nil {
				return err
			}
		}
		if err := s.shareRoute(tx, event.HostID, model.EventDetails{}, event.EventDetails); err != nil {
			return err
		}
		if draft.RepeatsWeekly {
			if err := s.createSeries(tx, &event); err != nil {
				return err
			}
		}
		if err := tx.Create(&event).Error; err != nil {
			return fmt.Errorf("insert event: %w", err)
		}
		return s.announceGroupRun(tx, event)
	})
	if err != nil {
		return nil, err
	}
	return s.Get(ctx, draft.HostID, event.ID)
}

func (s *Service) normalizeDraft(draft *Draft) error {
	if draft.RepeatsWeekly && draft.TimeZone == "" {
		return apperror.Invalid("timeZone", "is required when repeatsWeekly is true")
	}
	draft.TimeZone = cmp.Or(draft.TimeZone, "UTC")
	if err := normalizeDetails(&draft.EventDetails); err != nil {
		return err
	}
	return validateStart(draft.StartAt, s.Clock.Now())
}
