// Package event holds public events and crews' group runs, their weekly repeats and their RSVPs.
package event

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/clock"
	"paceflock/server/internal/database"
	"paceflock/server/internal/jobs"
	"paceflock/server/internal/notification"
	"paceflock/server/internal/ratelimit"
	"paceflock/server/internal/realtime"
	"paceflock/server/internal/route"
)

// Service holds the rules and queries of events.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Limiter       *ratelimit.Limiter
	Hub           *realtime.Hub
	Notifications *notification.Service
	Routes        *route.Service
}

// RegisterJobs defines the periodic job that creates the coming weeks of weekly events.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.RegisterPeriodic("event.extend_series", time.Hour, s.extendAllSeries)
}

// lockView returns an event that the viewer may see, and prevents changes to it, to its series and
// to its crew's members until tx ends. Every transaction of this package locks in this order.
func (s *Service) lockView(tx *gorm.DB, viewerID, id uuid.UUID) (*View, error) {
	if _, err := database.LockActiveUser(tx, viewerID); err != nil {
		return nil, err
	}
	for _, statement := range []string{
		"SELECT FROM crews WHERE id = (SELECT crew_id FROM events WHERE id = ?) FOR SHARE",
		"SELECT FROM event_series WHERE id = (SELECT series_id FROM events WHERE id = ?) FOR NO KEY UPDATE",
		"SELECT FROM events WHERE id = ? FOR NO KEY UPDATE",
	} {
		if err := tx.Exec(statement, id).Error; err != nil {
			return nil, fmt.Errorf("lock event: %w", err)
		}
	}
	// A statement that waited for a lock would count the RSVPs from before the wait.
	return s.findView(tx, viewerID, id)
}

// checkUpcoming fails for an event that is cancelled or has started.
func (s *Service) checkUpcoming(view *View) error {
	if view.IsCancelled {
		return apperror.Conflict("event_cancelled", "the event is cancelled")
	}
	if !view.StartAt.After(s.Clock.Now()) {
		return apperror.Conflict("event_started", "the event has started")
	}
	return nil
}
