package database

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/model"
)

// LockUser returns the user, and serializes tx with the other transactions that change their data.
//
// To avoid deadlocks, a transaction locks rows in this order: user, crews, event series, events.
func LockUser(tx *gorm.DB, userID uuid.UUID) (*model.User, error) {
	var user model.User
	// Unlike FOR UPDATE, this strength does not block the insertion of rows that reference the user.
	if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&user, "id = ?", userID).Error; err != nil {
		return nil, WrapFindError(err, "user")
	}
	return &user, nil
}

// LockActiveUser is LockUser that returns a not-found error for a deleted account, so that a request
// which overlaps the deletion cannot add rows after the deletion hooks have run.
func LockActiveUser(tx *gorm.DB, userID uuid.UUID) (*model.User, error) {
	return LockUser(tx.Where("deletion_requested_at IS NULL"), userID)
}
