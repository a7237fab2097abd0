package event

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/crew/membership"
	"paceflock/server/internal/model"
	"paceflock/server/internal/privacy"
)

// finishDelay is how long after its start an event stays listed, so latecomers can still find it.
const finishDelay = 2 * time.Hour

// Status is the stage of an event's life.
type Status string

// The values of Status.
const (
	StatusScheduled Status = "scheduled"
	StatusCancelled Status = "cancelled"
	StatusFinished  Status = "finished"
)

// View is an event as one user sees it.
type View struct {
	model.Event
	HostDisplayName string
	HostAvatarURL   *string
	// CrewName is nil when the event has no crew, or a private one that the user is not in.
	CrewName   *string
	GoingCount int
	// IsGoing is nil until the user answers.
	IsGoing   *bool
	CanManage bool
	Status    Status
}

// Get returns an event, or a not-found error when the viewer may not see it.
func (s *Service) Get(ctx context.Context, viewerID, id uuid.UUID) (*View, error) {
	return s.findView(s.DB.WithContext(ctx), viewerID, id)
}

// selectVisible returns a query of the events that the viewer may see.
func selectVisible(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Table("events").
		Where("events.visibility = 'public' OR events.crew_id IN (?)", membership.SelectCrewIDs(viewerID)).
		Where(privacy.MatchVisibleUser(viewerID, "events.host_id"))
}

func (s *Service) findView(db *gorm.DB, viewerID, id uuid.UUID) (*View, error) {
	views, err := s.loadViews(db, viewerID, selectVisible(db, viewerID).Where("events.id = ?", id))
	if err != nil {
		return nil, err
	}
	if len(views) == 0 {
		return nil, apperror.NotFound("event")
	}
	return &views[0], nil
}

// loadViews joins after the events query has applied its limit, so only one page is counted.
func (s *Service) loadViews(db *gorm.DB, viewerID uuid.UUID, events *gorm.DB) ([]View, error) {
	var views []View
	err := db.Raw(`
		SELECT events.*, hosts.display_name AS host_display_name, hosts.avatar_url AS host_avatar_url,
			CASE WHEN crews.is_public OR crews.id IN (?) THEN crews.name END AS crew_name,
			(SELECT count(*) FROM rsvps WHERE event_id = events.id AND is_going) AS going_count,
			(SELECT is_going FROM rsvps WHERE event_id = events.id AND user_id = ?) AS is_going,
			? IN (events.host_id, crews.owner_id) IS TRUE AS can_manage
		FROM (?) AS events
		JOIN users AS hosts ON hosts.id = events.host_id
		LEFT JOIN crews ON crews.id = events.crew_id
		ORDER BY events.start_at, events.id`,
		membership.SelectCrewIDs(viewerID), viewerID, viewerID, events).Scan(&views).Error
	if err != nil {
		return nil, fmt.Errorf("load events: %w", err)
	}
	for index := range views {
		views[index].Status = getStatus(views[index].Event, s.Clock.Now())
	}
	return views, nil
}

func getStatus(event model.Event, now time.Time) Status {
	switch {
	case event.IsCancelled:
		return StatusCancelled
	case now.Before(event.StartAt.Add(finishDelay)):
		return StatusScheduled
	default:
		return StatusFinished
	}
}
