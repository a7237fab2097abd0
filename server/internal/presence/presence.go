// Package presence tells crews which members are recording now, and where. The state is in Redis
// only, and every read and delivery checks the current memberships, blocks and settings.
package presence

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/clock"
	"paceflock/server/internal/database"
	"paceflock/server/internal/jobs"
	"paceflock/server/internal/model"
	"paceflock/server/internal/privacy"
	"paceflock/server/internal/realtime"
	"paceflock/server/internal/track"
)

const (
	// Timeout is the time after the last update at which a user stops being active.
	Timeout = 60 * time.Second
	// ExpiryJobName is the periodic job that announces timeouts.
	ExpiryJobName = "presence.expire"

	expiryPeriod = 5 * time.Second
	maxElapsedS  = 7 * 24 * 3600

	updateMessageType  = "presence.update"
	changedMessageType = "presence.changed"
	resetMessageType   = "presence.reset"
)

// Service stores and distributes presence.
type Service struct {
	db    *gorm.DB
	hub   *realtime.Hub
	clock clock.Clock
	store store
}

// NewService returns a Service whose Redis keys start with prefix, and registers its socket
// messages and its job.
func NewService(db *gorm.DB, client *redis.Client, prefix string, hub *realtime.Hub, runner *jobs.Runner, clk clock.Clock) *Service {
	s := &Service{db: db, hub: hub, clock: clk, store: store{redis: client, prefix: prefix + ":presence:", clock: clk}}
	realtime.RegisterHandler(hub, updateMessageType, s.ApplyUpdate)
	realtime.RegisterFilter(hub, changedMessageType, s.filterRecipients)
	runner.RegisterPeriodic(ExpiryJobName, expiryPeriod, s.announceTimeouts)
	return s
}

// Position is a coordinate in degrees.
type Position struct {
	Lat float64 `json:"lat"`
	Lng float64 `json:"lng"`
}

// Update is the message presence.update. Every field is optional.
type Update struct {
	// Active is false when the recording has ended.
	Active   *bool      `json:"active"`
	Mode     track.Mode `json:"mode"`
	IsPaused bool       `json:"isPaused"`
	// ElapsedS is the time since the start, so that an error in the phone's clock has no effect.
	ElapsedS float64   `json:"elapsedS"`
	Position *Position `json:"position"`
}

func (u Update) validate() error {
	if !slices.Contains([]track.Mode{"", track.ModeRun, track.ModeWalk, track.ModeRide}, u.Mode) {
		return apperror.Invalid("mode", "must be run, walk or ride")
	}
	if u.ElapsedS < 0 || u.ElapsedS > maxElapsedS {
		return apperror.Invalid("elapsedS", fmt.Sprintf("must be between 0 and %d", maxElapsedS))
	}
	if u.Position != nil && (math.Abs(u.Position.Lat) > 90 || math.Abs(u.Position.Lng) > 180) {
		return apperror.Invalid("position", "must have lat within ±90 and lng within ±180")
	}
	return nil
}

// ApplyUpdate stores and publishes an update. It is ignored while the user's live sharing is off.
func (s *Service) ApplyUpdate(ctx context.Context, userID uuid.UUID, update Update) error {
	if update.Active != nil && !*update.Active {
		return s.endPresence(ctx, userID)
	}
	if err := update.validate(); err != nil {
		return err
	}
	sharers, err := listSharers(s.db.WithContext(ctx).Where("users.id = ?", userID))
	if err != nil || len(sharers) == 0 {
		return err
	}
	previous, isActive, err := s.store.loadState(ctx, userID)
	if err != nil {
		return err
	}

	now := s.clock.Now()
	current := state{
		Since:     now.Add(-time.Duration(update.ElapsedS) * time.Second),
		Mode:      cmp.Or(update.Mode, track.ModeRun),
		IsPaused:  update.IsPaused,
		Position:  sharers[0].filterPosition(update.Position),
		ExpiresAt: now.Add(Timeout),
	}
	if isActive && update.ElapsedS == 0 {
		current.Since = previous.Since
	}
	if err := s.store.saveState(ctx, userID, current); err != nil {
		return err
	}
	return s.publishActive(ctx, sharers, current)
}

// HandleProfileUpdate is an account.ProfileHook. It applies a change of live sharing or of the
// privacy zone at once.
func (s *Service) HandleProfileUpdate(tx *gorm.DB, previous, updated *model.User) error {
	if updated.ShareLiveLocation {
		s.RepublishAfterCommit(tx, updated.ID)
	} else if previous.ShareLiveLocation {
		database.AfterCommit(tx, func(ctx context.Context) error { return s.endPresence(ctx, updated.ID) })
	}
	return nil
}

// HandleBlockChange is a privacy.BlockHook. It makes the devices of both users refetch presence.
func (s *Service) HandleBlockChange(tx *gorm.DB, change privacy.BlockChange) error {
	s.hub.PublishAfterCommit(tx, []uuid.UUID{change.BlockerID, change.BlockedID}, resetMessageType, nil)
	return nil
}

func (s *Service) endPresence(ctx context.Context, userID uuid.UUID) error {
	wasStored, err := s.store.deleteState(ctx, userID)
	if err != nil || !wasStored {
		return err
	}
	return s.publishInactive(ctx, userID)
}

func (s *Service) announceTimeouts(ctx context.Context) error {
	userIDs, err := s.store.takeExpiredUserIDs(ctx)
	for _, userID := range userIDs {
		err = errors.Join(err, s.publishInactive(ctx, userID))
	}
	return err
}
