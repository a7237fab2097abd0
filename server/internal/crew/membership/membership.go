// Package membership answers who is in which crew. It imports no domain package, so every domain
// can use it. Each function takes a *gorm.DB that has its context, which may be a transaction.
package membership

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/model"
)

// SelectCrewIDs returns a subquery of the user's crews, as in Where("crew_id IN (?)", ...).
func SelectCrewIDs(userID uuid.UUID) clause.Expr {
	return gorm.Expr("SELECT crew_id FROM crew_members WHERE user_id = ?", userID)
}

// SelectCrewmateIDs returns a subquery of the members of the user's crews, the user included. An ID
// appears once for each crew in common.
func SelectCrewmateIDs(userID uuid.UUID) clause.Expr {
	return gorm.Expr("SELECT user_id FROM crew_members WHERE crew_id IN (?)", SelectCrewIDs(userID))
}

// IsMember reports whether the user is in the crew.
func IsMember(db *gorm.DB, crewID, userID uuid.UUID) (bool, error) {
	var rowCount int64
	err := db.Model(&model.CrewMember{}).Where("crew_id = ? AND user_id = ?", crewID, userID).Count(&rowCount).Error
	if err != nil {
		return false, fmt.Errorf("check membership: %w", err)
	}
	return rowCount > 0, nil
}

// LockMember returns a not-found error unless the user is in the crew, and prevents changes to the
// crew's members until tx ends.
func LockMember(tx *gorm.DB, crewID, userID uuid.UUID) error {
	if err := tx.Exec("SELECT FROM crews WHERE id = ? FOR SHARE", crewID).Error; err != nil {
		return fmt.Errorf("lock crew: %w", err)
	}
	isMember, err := IsMember(tx, crewID, userID)
	if err == nil && !isMember {
		return apperror.NotFound("crew")
	}
	return err
}

// ListMemberIDs returns the user IDs of the crew's members.
func ListMemberIDs(db *gorm.DB, crewID uuid.UUID) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	if err := db.Model(&model.CrewMember{}).Where("crew_id = ?", crewID).Pluck("user_id", &userIDs).Error; err != nil {
		return nil, fmt.Errorf("list member IDs: %w", err)
	}
	return userIDs, nil
}
