package event

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/model"
	"paceflock/server/internal/notification"
)

// HandleAccountPurge deletes the notifications about the user's events. They quote the titles but
// name no actor, so no cascade reaches them.
func HandleAccountPurge(tx *gorm.DB, userID uuid.UUID) error {
	return notification.DeleteBySubjects(tx, tx.Model(&model.Event{}).Where("host_id = ?", userID), func(id uuid.UUID) string {
		return formatPath(model.Event{ID: id})
	})
}
