package event

import (
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/model"
	"paceflock/server/internal/notification"
	"paceflock/server/internal/privacy"
)

// HandleMemberExit deletes the user's RSVPs to the crew's own events, and passes the events that they
// host there to the crew's owner. tx must hold the lock of the crew's row.
func (s *Service) HandleMemberExit(tx *gorm.DB, crewID, userID uuid.UUID) error {
	const transferHosting = "SET host_id = (SELECT owner_id FROM crews WHERE id = @crew) WHERE crew_id = @crew AND host_id = @user"
	for _, statement := range []string{
		"UPDATE event_series " + transferHosting,
		// A deleted account keeps its cancelled events, so that they are hidden and purged with it.
		"UPDATE events " + transferHosting + " AND start_at > @now AND (SELECT deletion_requested_at IS NULL FROM users WHERE id = @user)",
		"DELETE FROM rsvps WHERE user_id = @user AND event_id IN (SELECT id FROM events WHERE crew_id = @crew AND visibility = 'crew')",
	} {
		err := tx.Exec(statement, sql.Named("crew", crewID), sql.Named("user", userID), sql.Named("now", s.Clock.Now())).Error
		if err != nil {
			return fmt.Errorf("remove member from crew's events: %w", err)
		}
	}
	return nil
}

// HandleCrewDeletion notifies the attendees of the events that are about to be deleted with a crew.
func (s *Service) HandleCrewDeletion(tx *gorm.DB, crewID uuid.UUID) error {
	var crew model.Crew
	if err := tx.Take(&crew, crewID).Error; err != nil {
		return fmt.Errorf("find crew: %w", err)
	}
	events, err := s.lockUpcoming(tx.Where("crew_id = ?", crewID))
	if err != nil {
		return err
	}
	for index := range events {
		// A notification that names the crew would be deleted with it.
		events[index].CrewID = nil
	}
	return s.announceCancellations(tx, crew.OwnerID, events)
}

// HandleAccountDeletion cancels the user's events with notice and deletes their RSVPs. It must run
// before the user leaves their crews, which would pass their group runs to the crews' owners.
func (s *Service) HandleAccountDeletion(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Where("host_id = ?", userID).Delete(&model.EventSeries{}).Error; err != nil {
		return fmt.Errorf("delete hosted series: %w", err)
	}
	events, err := s.lockUpcoming(tx.Where("host_id = ?", userID))
	if err != nil {
		return err
	}
	if err := tx.Where("user_id = ?", userID).Delete(&model.Rsvp{}).Error; err != nil {
		return fmt.Errorf("delete RSVPs: %w", err)
	}
	return s.cancelEvents(tx, userID, events)
}

// HandleBlockChange deletes two users' RSVPs to each other's events, which a block hides.
func (s *Service) HandleBlockChange(tx *gorm.DB, change privacy.BlockChange) error {
	if !change.IsAdded {
		return nil
	}
	err := tx.Exec(`
		DELETE FROM rsvps USING events
		WHERE events.id = event_id AND start_at > ? AND (user_id, host_id) IN ((?, ?), (?, ?))`,
		s.Clock.Now(), change.BlockerID, change.BlockedID, change.BlockedID, change.BlockerID).Error
	if err != nil {
		return fmt.Errorf("delete RSVPs of blocked users: %w", err)
	}
	return nil
}

// HandleAccountPurge deletes the notifications about the user's events. They quote the titles but
// name no actor, so no cascade reaches them.
func HandleAccountPurge(tx *gorm.DB, userID uuid.UUID) error {
	return notification.DeleteBySubjects(tx, tx.Model(&model.Event{}).Where("host_id = ?", userID), formatPath)
}
