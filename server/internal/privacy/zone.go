package privacy

import (
	"fmt"
	"reflect"

	"gorm.io/gorm"

	"paceflock/server/internal/model"
	"paceflock/server/internal/session"
)

const sessionBatchSize = 500

// ZoneHook runs in the transaction that adds, moves or removes owner's hidden circle, while their
// user row is locked. owner.HiddenCircle() is the new circle. An error rolls the change back.
type ZoneHook func(tx *gorm.DB, owner *model.User) error

// OnZoneChange registers a hook. Call it during wiring only.
func (s *Service) OnZoneChange(hook ZoneHook) {
	s.zoneHooks = append(s.zoneHooks, hook)
}

// HandleProfileUpdate is an account.ProfileHook that applies a changed zone to everything stored.
func (s *Service) HandleProfileUpdate(tx *gorm.DB, previous, updated *model.User) error {
	circle := updated.HiddenCircle()
	if reflect.DeepEqual(previous.HiddenCircle(), circle) {
		return nil
	}
	var sessions []model.Session
	err := tx.Where("user_id = ?", updated.ID).FindInBatches(&sessions, sessionBatchSize, func(*gorm.DB, int) error {
		return saveRoundedTotals(tx, sessions, circle)
	}).Error
	if err != nil {
		return fmt.Errorf("apply hidden circle to sessions: %w", err)
	}
	for _, hook := range s.zoneHooks {
		if err := hook(tx, updated); err != nil {
			return fmt.Errorf("run zone hook: %w", err)
		}
	}
	return nil
}

// HandleSessionChange is a session.Hook that keeps the shared_sessions view equal to BuildViews.
func HandleSessionChange(tx *gorm.DB, change session.Change) error {
	if change.Kind != session.Finished && change.Kind != session.TrackChanged {
		return nil
	}
	circleByOwner, err := loadHiddenCircles(tx, change.Session.UserID)
	circle := circleByOwner[change.Session.UserID]
	if err != nil || circle == nil {
		return err
	}
	return saveRoundedTotals(tx, []model.Session{*change.Session}, circle)
}

func saveRoundedTotals(tx *gorm.DB, sessions []model.Session, circle *model.Circle) error {
	var stale, current []model.ClippedSession
	for _, stored := range sessions {
		stale = append(stale, model.ClippedSession{SessionID: stored.ID})
		outline, err := DecodePolylines(stored.Polylines...)
		if err != nil {
			return fmt.Errorf("session %s: %w", stored.ID, err)
		}
		if circle != nil && mayEnterCircle(stored, outline, *circle) {
			current = append(current, roundTotals(stored))
		}
	}
	if err := tx.Delete(&stale).Error; err != nil {
		return fmt.Errorf("delete rounded totals: %w", err)
	}
	if len(current) == 0 {
		return nil
	}
	if err := tx.Create(&current).Error; err != nil {
		return fmt.Errorf("insert rounded totals: %w", err)
	}
	return nil
}
