package session

import (
	"fmt"

	"gorm.io/gorm"

	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
)

// ChangeKind is what happened to a session.
type ChangeKind string

const (
	// Finished is reported once for each new session.
	Finished ChangeKind = "finished"
	// TrackChanged is reported after a trim or a change of sport, and when a more
	// complete recording of the same effort replaces the track. Every derived
	// value may differ.
	TrackChanged ChangeKind = "track_changed"
	// VisibilityChanged is reported when Visibility takes a different value.
	VisibilityChanged ChangeKind = "visibility_changed"
	// Deleted is reported after the row, and those that cascade from it, are gone.
	Deleted ChangeKind = "deleted"
)

// Change describes one change to a Hook.
type Change struct {
	Kind ChangeKind
	// Session has its Segments, and for Finished and TrackChanged its BestEfforts.
	Session *model.Session
	// Track is set for Finished and TrackChanged.
	Track track.Track
}

// Hook lets another domain update its rows in the transaction of a change. It
// runs after the change is written, while the owner's user row is locked, and
// never for a replayed request. An error rolls the change back.
type Hook func(tx *gorm.DB, change Change) error

// AddHook registers a hook. Call it during wiring only; hooks run in the order
// of registration.
func (s *Service) AddHook(hook Hook) {
	s.hooks = append(s.hooks, hook)
}

func (s *Service) runHooks(tx *gorm.DB, change Change) error {
	for _, hook := range s.hooks {
		if err := hook(tx, change); err != nil {
			return fmt.Errorf("run %s hook: %w", change.Kind, err)
		}
	}
	return nil
}
