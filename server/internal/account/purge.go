package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
)

const (
	// purgeDelay lets the user's other phones learn of the deletion, and attendees read that an event
	// is cancelled. It leaves more than half of the promised 30 days for an outage.
	purgeDelay = 14 * 24 * time.Hour
	// unattachedUploadTTL is far longer than the app takes between an upload and the update that uses it.
	unattachedUploadTTL = 24 * time.Hour
	maxUploadsPerPurge  = 10_000
)

// OnPurge adds hooks that run before a deleted user's rows are erased, for data that no foreign key
// connects to the user. Call it only during wiring.
func (s *Service) OnPurge(hooks ...DeletionHook) {
	s.purgeHooks = append(s.purgeHooks, hooks...)
}

// runPurge gives each account a transaction of its own, so that one failure delays no other.
func (s *Service) runPurge(ctx context.Context) error {
	var userIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&model.User{}).Where("deletion_requested_at <= ?", s.Clock.Now().Add(-purgeDelay)).
		Order("deletion_requested_at").Pluck("id", &userIDs).Error
	if err != nil {
		return fmt.Errorf("list users to purge: %w", err)
	}
	for _, userID := range userIDs {
		err = errors.Join(err, s.purgeUser(ctx, userID))
	}
	return errors.Join(err, s.deleteUnattachedUploads(ctx))
}

func (s *Service) purgeUser(ctx context.Context, userID uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		if err := runDeletionHooks(tx, s.purgeHooks, userID); err != nil {
			return err
		}
		if err := s.Media.DeleteByOwner(tx, userID); err != nil {
			return err
		}
		// Every table with a user's data references users ON DELETE CASCADE.
		if err := tx.Delete(&model.User{ID: userID}).Error; err != nil {
			return fmt.Errorf("delete user: %w", err)
		}
		return nil
	})
}

// deleteUnattachedUploads relies on an avatar being the only use of an uploaded image.
func (s *Service) deleteUnattachedUploads(ctx context.Context) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		var ids []uuid.UUID
		err := tx.Model(&model.MediaFile{}).Where("created_at <= ?", s.Clock.Now().Add(-unattachedUploadTTL)).
			Where("NOT EXISTS (SELECT FROM users WHERE users.id = owner_id AND strpos(avatar_url, media_files.id::text) > 0)").
			Limit(maxUploadsPerPurge).Pluck("id", &ids).Error
		if err != nil {
			return fmt.Errorf("list unattached uploads: %w", err)
		}
		return s.Media.Delete(tx, ids...)
	})
}
