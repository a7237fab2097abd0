package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
)

const deadlockSQLState = "40P01"

// DeletionHook removes a user's traces from another domain, in the transaction that deletes or
// purges their account.
type DeletionHook func(tx *gorm.DB, userID uuid.UUID) error

// OnDeletion adds hooks that run, in order, when a user deletes their account. Call it only during
// wiring.
func (s *Service) OnDeletion(hooks ...DeletionHook) {
	s.deletionHooks = append(s.deletionHooks, hooks...)
}

// Delete marks an account as deleted, which hides its content from other users and frees its email,
// and signs out its devices. The purge job erases its rows later.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID) error {
	for {
		err := database.Transact(ctx, s.DB, func(tx *gorm.DB) error { return s.markDeleted(tx, userID) })
		// The hooks also change rows that other users' transactions change, such as notifications.
		// PostgreSQL resolves a deadlock by aborting one side, and this side repeats until ctx ends.
		if pgErr, ok := errors.AsType[*pgconn.PgError](err); !ok || pgErr.Code != deadlockSQLState {
			return err
		}
	}
}

func (s *Service) markDeleted(tx *gorm.DB, userID uuid.UUID) error {
	result := tx.Model(&model.User{ID: userID}).Where("deletion_requested_at IS NULL").
		Updates(map[string]any{"deletion_requested_at": s.Clock.Now(), "password_hash": nil})
	if result.Error != nil {
		return fmt.Errorf("mark user as deleted: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	if err := s.revokeCredentials(tx, userID); err != nil {
		return err
	}
	if err := runDeletionHooks(tx, s.deletionHooks, userID); err != nil {
		return err
	}
	return s.queueMail(tx, userID, model.MailAccountDeleted)
}

func (s *Service) revokeCredentials(tx *gorm.DB, userID uuid.UUID) error {
	for _, statement := range []string{
		"DELETE FROM platform_identities WHERE user_id = ?",
		"DELETE FROM password_resets WHERE user_id = ?",
		`INSERT INTO deleted_account_tokens (hash, user_id)
		SELECT hash, user_id FROM refresh_tokens JOIN token_families ON token_families.id = family_id
		WHERE user_id = ? AND (hash = last_used_hash OR parent_hash IS NOT DISTINCT FROM last_used_hash)`,
	} {
		if err := tx.Exec(statement, userID).Error; err != nil {
			return fmt.Errorf("revoke credentials: %w", err)
		}
	}
	return s.revokeFamilies(tx, "user_id = ?", userID)
}

// checkNotDeleted fails if the deletion of its account revoked the refresh token with tokenHash.
func (s *Service) checkNotDeleted(ctx context.Context, tokenHash []byte) error {
	var isDeleted bool
	err := s.DB.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM deleted_account_tokens WHERE hash = ?)", tokenHash).Scan(&isDeleted).Error
	if err != nil {
		return fmt.Errorf("find token of deleted account: %w", err)
	}
	if isDeleted {
		return apperror.Unauthorized("account_deleted", "the account of this refresh token is deleted")
	}
	return nil
}

func runDeletionHooks(tx *gorm.DB, hooks []DeletionHook, userID uuid.UUID) error {
	for _, hook := range hooks {
		if err := hook(tx, userID); err != nil {
			return fmt.Errorf("run deletion hook: %w", err)
		}
	}
	return nil
}
