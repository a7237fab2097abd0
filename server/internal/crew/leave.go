package crew

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/crew/membership"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
)

// Leave ends the user's membership. The owner must transfer or delete the crew instead.
func (s *Service) Leave(ctx context.Context, userID, crewID uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		view, err := lockCrew(tx, userID, crewID, RoleMember)
		if err != nil {
			return err
		}
		return s.deleteMember(tx, view.Crew, userID)
	})
}

// RemoveMember ends a membership in a crew that the user owns, and bans the member.
func (s *Service) RemoveMember(ctx context.Context, userID, crewID, memberID uuid.UUID) error {
	_, err := s.changeCrew(ctx, userID, crewID, RoleOwner, func(tx *gorm.DB, crew model.Crew) error {
		if err := s.deleteMember(tx, crew, memberID); err != nil {
			return err
		}
		if err := tx.Create(&model.CrewBan{CrewID: crewID, UserID: memberID}).Error; err != nil {
			return fmt.Errorf("ban member: %w", err)
		}
		return nil
	})
	return err
}

// DeleteBan lets a removed member join a crew that the user owns again.
func (s *Service) DeleteBan(ctx context.Context, userID, crewID, bannedID uuid.UUID) error {
	_, err := s.changeCrew(ctx, userID, crewID, RoleOwner, func(tx *gorm.DB, _ model.Crew) error {
		if err := tx.Delete(&model.CrewBan{}, "crew_id = ? AND user_id = ?", crewID, bannedID).Error; err != nil {
			return fmt.Errorf("delete ban: %w", err)
		}
		return nil
	})
	return err
}

// TransferOwnership gives a crew that the user owns to another member. The user stays a member.
func (s *Service) TransferOwnership(ctx context.Context, userID, crewID, newOwnerID uuid.UUID) (View, error) {
	return s.changeCrew(ctx, userID, crewID, RoleOwner, func(tx *gorm.DB, crew model.Crew) error {
		isMember, err := membership.IsMember(tx, crewID, newOwnerID)
		if err != nil {
			return err
		}
		if !isMember {
			return apperror.NotFound("member")
		}
		if newOwnerID == userID {
			return nil
		}
		return s.setOwner(tx, &crew, newOwnerID)
	})
}

// LockJoinedCrews locks the row of each crew that the user is in.
func LockJoinedCrews(tx *gorm.DB, userID uuid.UUID) error {
	return lockCrewRows(tx, "id IN (?)", membership.SelectCrewIDs(userID))
}

// LeaveAll ends every membership of a user whose account is being deleted. Each crew that they own
// passes to its earliest other member, or is deleted when it has none. tx must come from
// database.Transact.
func (s *Service) LeaveAll(tx *gorm.DB, userID uuid.UUID) error {
	if err := LockJoinedCrews(tx, userID); err != nil {
		return err
	}
	var crews []model.Crew
	if err := tx.Find(&crews, "id IN (?)", membership.SelectCrewIDs(userID)).Error; err != nil {
		return fmt.Errorf("list crews to leave: %w", err)
	}
	for _, crew := range crews {
		if err := s.forceLeave(tx, crew, userID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) forceLeave(tx *gorm.DB, crew model.Crew, userID uuid.UUID) error {
	if crew.MemberCount == 1 {
		return s.deleteCrew(tx, crew.ID)
	}
	if crew.OwnerID == userID {
		var successor model.CrewMember
		if err := tx.Order("joined_at, user_id").Take(&successor, "crew_id = ? AND user_id <> ?", crew.ID, userID).Error; err != nil {
			return fmt.Errorf("find earliest member: %w", err)
		}
		if err := s.setOwner(tx, &crew, successor.UserID); err != nil {
			return err
		}
	}
	return s.deleteMember(tx, crew, userID)
}

func (s *Service) setOwner(tx *gorm.DB, crew *model.Crew, ownerID uuid.UUID) error {
	s.Hub.PublishAfterCommit(tx, []uuid.UUID{crew.OwnerID, ownerID}, changedMessageType, nil)
	crew.OwnerID = ownerID
	if err := saveCrew(tx, crew); err != nil {
		return err
	}
	return s.notifyMembers(tx, crew.ID, []uuid.UUID{ownerID}, "You now run "+crew.Name, "You can edit the crew and manage its members.")
}

func (s *Service) deleteMember(tx *gorm.DB, crew model.Crew, userID uuid.UUID) error {
	if userID == crew.OwnerID {
		return apperror.Conflict("owner_cannot_leave", "the owner must first transfer ownership or delete the crew")
	}
	result := tx.Delete(&model.CrewMember{}, "crew_id = ? AND user_id = ?", crew.ID, userID)
	if result.Error != nil {
		return fmt.Errorf("delete member: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NotFound("member")
	}

	s.Hub.PublishAfterCommit(tx, []uuid.UUID{userID}, changedMessageType, nil)
	s.Presence.WithdrawAfterCommit(tx, userID, crew.ID)
	for _, hook := range s.hooks {
		if hook.OnMemberExit == nil {
			continue
		}
		if err := hook.OnMemberExit(tx, crew.ID, userID); err != nil {
			return fmt.Errorf("run member exit hook: %w", err)
		}
	}
	return nil
}
