package crew

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
)

// These bound the size of a comparison and the fan-out of one presence update.
const (
	maxMembersPerCrew = 1000
	maxCrewsPerUser   = 50
)

// JoinPublic adds the user to a public crew.
func (s *Service) JoinPublic(ctx context.Context, userID, crewID uuid.UUID) (View, error) {
	return s.joinCrew(ctx, userID, func(tx *gorm.DB) (View, error) {
		return lockCrew(tx, userID, crewID, RoleVisitor)
	})
}

// SetPositionSharing sets whether the crew receives the user's live position.
func (s *Service) SetPositionSharing(ctx context.Context, userID, crewID uuid.UUID, sharesPosition bool) (View, error) {
	return s.changeCrew(ctx, userID, crewID, RoleMember, func(tx *gorm.DB, _ model.Crew) error {
		member := model.CrewMember{CrewID: crewID, UserID: userID}
		if err := tx.Model(&member).Update("shares_position", sharesPosition).Error; err != nil {
			return fmt.Errorf("set position sharing: %w", err)
		}
		s.Presence.RepublishAfterCommit(tx, userID)
		return nil
	})
}

// joinCrew adds the user to the crew that lockTarget returns, unless they are already a member.
func (s *Service) joinCrew(ctx context.Context, userID uuid.UUID, lockTarget func(*gorm.DB) (View, error)) (view View, err error) {
	err = database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		// The lock makes maxCrewsPerUser hold under concurrent requests.
		if _, err := database.LockActiveUser(tx, userID); err != nil {
			return err
		}
		if view, err = lockTarget(tx); err != nil || view.Role != RoleVisitor {
			return err
		}
		if err := s.addMember(tx, view.Crew, userID); err != nil {
			return err
		}
		view, err = findCrew(tx, userID, view.ID, RoleMember)
		return err
	})
	return view, err
}

func (s *Service) addMember(tx *gorm.DB, crew model.Crew, userID uuid.UUID) error {
	if err := checkNotBanned(tx, crew.ID, userID); err != nil {
		return err
	}
	if crew.MemberCount >= maxMembersPerCrew {
		return apperror.Conflict("crew_full", fmt.Sprintf("the limit is %d members per crew", maxMembersPerCrew))
	}
	var crewCount int64
	if err := tx.Model(&model.CrewMember{}).Where("user_id = ?", userID).Count(&crewCount).Error; err != nil {
		return fmt.Errorf("count crews: %w", err)
	}
	if crewCount >= maxCrewsPerUser {
		return apperror.Conflict("crew_limit_reached", fmt.Sprintf("the limit is %d crews per user", maxCrewsPerUser))
	}

	// Anyone can join a public crew, so it receives a position only when the member turns that on.
	member := model.CrewMember{CrewID: crew.ID, UserID: userID, SharesPosition: !crew.IsPublic}
	if err := tx.Create(&member).Error; err != nil {
		return fmt.Errorf("add member: %w", err)
	}
	s.Hub.PublishAfterCommit(tx, []uuid.UUID{userID}, changedMessageType, nil)
	s.Presence.RepublishAfterCommit(tx, userID)
	return nil
}

func checkNotBanned(db *gorm.DB, crewID, userID uuid.UUID) error {
	var banCount int64
	if err := db.Model(&model.CrewBan{}).Where("crew_id = ? AND user_id = ?", crewID, userID).Count(&banCount).Error; err != nil {
		return fmt.Errorf("check ban: %w", err)
	}
	if banCount > 0 {
		return apperror.Forbidden("banned_from_crew", "the owner removed this user from the crew")
	}
	return nil
}
