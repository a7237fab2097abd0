package route

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/model"
	"paceflock/server/internal/notification"
)

// HandleAccountDeletion withdraws the notifications that name the user's routes, including those
// caused by other users who shared them.
func HandleAccountDeletion(tx *gorm.DB, userID uuid.UUID) error {
	return notification.DeleteBySubjects(tx, tx.Model(&model.Route{}).Where("owner_id = ?", userID), formatPath)
}
