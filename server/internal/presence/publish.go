package presence

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/crew/membership"
	"paceflock/server/internal/database"
	"paceflock/server/internal/privacy"
)

// RepublishAfterCommit sends an active user's presence again, as their crews see it after tx.
func (s *Service) RepublishAfterCommit(tx *gorm.DB, userID uuid.UUID) {
	s.runIfActiveAfterCommit(tx, userID, func(ctx context.Context, current state) error {
		sharers, err := listSharers(s.db.WithContext(ctx).Where("users.id = ?", userID))
		if err != nil {
			return err
		}
		return s.publishActive(ctx, sharers, current)
	})
}

// WithdrawAfterCommit ends an active user's presence in a crew that they leave in tx.
func (s *Service) WithdrawAfterCommit(tx *gorm.DB, userID, crewID uuid.UUID) {
	s.runIfActiveAfterCommit(tx, userID, func(ctx context.Context, _ state) error {
		return s.publishToCrew(ctx, crewID, Status{CrewID: crewID, UserID: userID})
	})
}

func (s *Service) runIfActiveAfterCommit(tx *gorm.DB, userID uuid.UUID, callback func(context.Context, state) error) {
	database.AfterCommit(tx, func(ctx context.Context) error {
		current, isActive, err := s.store.loadState(ctx, userID)
		if err != nil || !isActive {
			return err
		}
		return callback(ctx, current)
	})
}

func (s *Service) publishActive(ctx context.Context, sharers []sharer, current state) error {
	for _, member := range sharers {
		if err := s.publishToCrew(ctx, member.CrewID, member.buildView(current, s.clock.Now())); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) publishInactive(ctx context.Context, userID uuid.UUID) error {
	var crewIDs []uuid.UUID
	if err := s.db.WithContext(ctx).Raw("?", membership.SelectCrewIDs(userID)).Scan(&crewIDs).Error; err != nil {
		return fmt.Errorf("list crew IDs: %w", err)
	}
	for _, crewID := range crewIDs {
		if err := s.publishToCrew(ctx, crewID, Status{CrewID: crewID, UserID: userID}); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) publishToCrew(ctx context.Context, crewID uuid.UUID, message any) error {
	memberIDs, err := membership.ListMemberIDs(s.db.WithContext(ctx), crewID)
	if err != nil {
		return err
	}
	return s.hub.Publish(ctx, memberIDs, changedMessageType, message)
}

// filterRecipients runs at delivery, so a message that is in flight during a removal, a block or a
// change of sharing obeys that change.
func (s *Service) filterRecipients(ctx context.Context, message View, connectedIDs []uuid.UUID) ([]uuid.UUID, error) {
	db := s.db.WithContext(ctx)
	query := db.Table("crew_members recipient").
		Where("recipient.crew_id = ? AND recipient.user_id <> ?", message.CrewID, message.UserID).
		Where(privacy.MatchVisibleUser(message.UserID, "recipient.user_id"))
	if message.Active {
		sender := selectSharers(db).Select("1").Where("users.id = ? AND crew_members.crew_id = ?", message.UserID, message.CrewID)
		if message.Position != nil {
			sender = sender.Where("crew_members.shares_position")
		}
		query = query.Where("EXISTS (?)", sender)
	}

	var allowedIDs []uuid.UUID
	if err := query.Pluck("recipient.user_id", &allowedIDs).Error; err != nil {
		return nil, fmt.Errorf("list presence recipients: %w", err)
	}
	return slices.DeleteFunc(allowedIDs, func(id uuid.UUID) bool { return !slices.Contains(connectedIDs, id) }), nil
}
