package notification

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// DeleteBySubjects withdraws the notifications about each row that the subjects query finds.
// formatPath gives the Content.Path for a row's ID.
func DeleteBySubjects(tx, subjects *gorm.DB, formatPath func(uuid.UUID) string) error {
	var ids []uuid.UUID
	if err := subjects.Pluck("id", &ids).Error; err != nil {
		return fmt.Errorf("list subjects of notifications: %w", err)
	}
	for _, id := range ids {
		if err := DeleteByPath(tx, formatPath(id)); err != nil {
			return err
		}
	}
	return nil
}
