package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
	"paceflock/server/internal/ratelimit"
)

// ChangePassword sets the principal's password and signs their other devices out. It ignores
// currentPassword for a user who has only ever signed in with Apple or Google.
func (s *Service) ChangePassword(ctx context.Context, principal Principal, currentPassword, newPassword string) (*model.User, error) {
	user := *principal.User
	if len(user.PasswordHash) > 0 {
		err := s.checkPassword(ctx, user.Email, user.PasswordHash, currentPassword)
		if errors.Is(err, errInvalidCredentials) {
			return nil, apperror.Forbidden("incorrect_password", "currentPassword is incorrect")
		}
		if err != nil {
			return nil, err
		}
	}
	passwordHash, err := s.hashPassword("newPassword", newPassword)
	if err != nil {
		return nil, err
	}
	// Each change sends an email, to an address that sign-up did not verify.
	rule := ratelimit.Rule{Name: "password changes", Count: 5, Period: time.Hour}
	if err := s.Limiter.Allow(ctx, rule, user.Email); err != nil {
		return nil, err
	}

	err = database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		if err := lockCredentials(tx, &user); err != nil {
			return err
		}
		return s.replacePassword(tx, &user, passwordHash, principal.FamilyID)
	})
	if err != nil {
		return nil, err
	}
	return &user, nil
}

// replacePassword also revokes the reset code and every token family except keptFamilyID, and tells
// the user by email. tx must hold the lock of the user's row.
func (s *Service) replacePassword(tx *gorm.DB, user *model.User, passwordHash []byte, keptFamilyID uuid.UUID) error {
	if err := tx.Model(user).Update("password_hash", passwordHash).Error; err != nil {
		return fmt.Errorf("update password: %w", err)
	}
	if err := tx.Delete(&model.PasswordReset{}, "user_id = ?", user.ID).Error; err != nil {
		return fmt.Errorf("delete password reset: %w", err)
	}
	if err := s.revokeFamilies(tx, "user_id = ? AND id <> ?", user.ID, keptFamilyID); err != nil {
		return err
	}
	return s.queueMail(tx, user.ID, model.MailPasswordChanged)
}
