// Package crew holds the rules of crews: who may see, join and manage one, and how its members
// compare over a week.
package crew

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
	"paceflock/server/internal/notification"
	"paceflock/server/internal/presence"
	"paceflock/server/internal/privacy"
	"paceflock/server/internal/ratelimit"
	"paceflock/server/internal/realtime"
)

// changedMessageType tells a user's devices to refetch their crews. It has no fields, so it is safe to
// send to a member who was just removed.
const changedMessageType = "crews.changed"

// Service creates, finds and manages crews.
type Service struct {
	DB            *gorm.DB
	Limiter       *ratelimit.Limiter
	Hub           *realtime.Hub
	Notifications *notification.Service
	Presence      *presence.Service

	hooks []Hook
}

// Hook lets another domain update its rows in the transaction of a change, while the crew's row is
// locked. Either function may be nil. An error rolls the change back.
type Hook struct {
	// OnMemberExit runs after a member has left or was removed.
	OnMemberExit func(tx *gorm.DB, crewID, userID uuid.UUID) error
	// OnDelete runs before a crew and its memberships are deleted.
	OnDelete func(tx *gorm.DB, crewID uuid.UUID) error
}

// AddHook registers a hook. Call it during wiring only.
func (s *Service) AddHook(hook Hook) {
	s.hooks = append(s.hooks, hook)
}

// Role is a user's relation to a crew. Each role has the rights of those before it.
type Role int

// The roles. A visitor is a user who is not a member.
const (
	RoleVisitor Role = iota
	RoleMember
	RoleOwner
)

// View is a crew with one user's relation to it. Its InviteCode must not reach a visitor.
type View struct {
	model.Crew
	Role           Role
	SharesPosition bool
	// OwnerName is nil when the owner is hidden from the user.
	OwnerName      *string
	OwnerAvatarURL *string
}

func selectViews(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Table("crews").
		Select(`crews.*, owners.display_name AS owner_name, owners.avatar_url AS owner_avatar_url,
			coalesce(own.shares_position, false) AS shares_position,
			CASE WHEN own.user_id IS NULL THEN ?::int WHEN own.user_id = crews.owner_id THEN ? ELSE ? END AS role`,
			RoleVisitor, RoleOwner, RoleMember).
		Joins("LEFT JOIN crew_members own ON own.crew_id = crews.id AND own.user_id = ?", userID).
		Joins("LEFT JOIN users owners ON owners.id = crews.owner_id AND ?", privacy.MatchVisibleUser(userID, "owners.id"))
}

// findCrew is the access check of every operation on a crew ID. A private crew does not exist for a
// visitor.
func findCrew(db *gorm.DB, userID, crewID uuid.UUID, requiredRole Role) (View, error) {
	var view View
	err := selectViews(db, userID).Where("crews.is_public OR own.user_id IS NOT NULL").Take(&view, "crews.id = ?", crewID).Error
	switch {
	case err != nil:
		return View{}, database.WrapFindError(err, "crew")
	case view.Role >= requiredRole:
		return view, nil
	case requiredRole == RoleOwner:
		return View{}, apperror.Forbidden("not_crew_owner", "the operation requires the crew's owner")
	default:
		return View{}, apperror.Forbidden("not_crew_member", "the operation requires a member of the crew")
	}
}

// lockCrew is findCrew for a transaction. The lock serializes all changes of members and owner.
func lockCrew(tx *gorm.DB, userID, crewID uuid.UUID, requiredRole Role) (View, error) {
	if err := lockCrewRows(tx, "id = ?", crewID); err != nil {
		return View{}, err
	}
	return findCrew(tx, userID, crewID, requiredRole)
}

// lockCrewRows is a statement of its own because a join in a locking statement sees the other tables
// as they were before the wait.
func lockCrewRows(tx *gorm.DB, condition string, argument any) error {
	var ids []uuid.UUID
	err := tx.Table("crews").Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Where(condition, argument).Order("id").Pluck("id", &ids).Error
	if err != nil {
		return fmt.Errorf("lock crews: %w", err)
	}
	return nil
}
