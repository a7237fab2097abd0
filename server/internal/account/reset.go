package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/binary"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
	"paceflock/server/internal/ratelimit"
)

const (
	resetCodeTTL     = 30 * time.Minute
	maxResetAttempts = 5
	// minResetInterval bounds guessing while Redis, and with it the rate limiter, is down.
	minResetInterval = time.Minute
	// minResetLatency exceeds the time of the writes that only an existing account causes.
	minResetLatency = 200 * time.Millisecond
)

var errInvalidResetCode = apperror.Unauthorized("invalid_reset_code",
	fmt.Sprintf("the code is incorrect, used, expired or past its limit of %d attempts", maxResetAttempts))

// RequestResetCode mails a code if email has an account. Neither the result nor the latency shows
// whether it does.
func (s *Service) RequestResetCode(ctx context.Context, email string) error {
	email = normalizeEmail(email)
	if err := validateEmail(email); err != nil {
		return err
	}
	if err := s.Mailer.CheckAvailable(); err != nil {
		return err
	}
	if err := s.Limiter.Allow(ctx, ratelimit.Rule{Name: "reset codes", Count: 5, Period: time.Hour}, email); err != nil {
		return err
	}

	defer padLatency(time.Now())
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		var reset model.PasswordReset
		now := s.Clock.Now()
		result := tx.Raw(`
			INSERT INTO password_resets (id, user_id, attempt_count, created_at)
			SELECT gen_random_uuid(), id, 0, ? FROM users WHERE email = ? AND deletion_requested_at IS NULL
			ON CONFLICT (user_id) DO UPDATE SET id = excluded.id, attempt_count = 0, created_at = excluded.created_at
			WHERE password_resets.created_at <= ?
			RETURNING user_id`, now, email, now.Add(-minResetInterval)).Scan(&reset)
		if result.Error != nil {
			return fmt.Errorf("insert password reset: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return nil
		}
		return s.queueMail(tx, reset.UserID, model.MailResetCode)
	})
}

// ResetPassword sets a password with a mailed code, signs every device out and the caller's in.
func (s *Service) ResetPassword(ctx context.Context, email, code, newPassword string) (*model.User, Tokens, error) {
	// Hashing comes first, so that a rejected password costs no attempt.
	passwordHash, err := s.hashPassword("newPassword", newPassword)
	if err != nil {
		return nil, Tokens{}, err
	}
	reset, err := s.checkResetCode(ctx, normalizeEmail(email), code)
	if err != nil {
		return nil, Tokens{}, err
	}

	var user model.User
	var tokens Tokens
	err = database.Transact(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if err := lockActiveUsers(tx).Find(&user, "id = ?", reset.UserID).Error; err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		// No row matches if a concurrent request has used the code or deleted the account.
		result := tx.Delete(&reset, "user_id = ?", user.ID)
		if result.Error != nil {
			return fmt.Errorf("consume password reset: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return errInvalidResetCode
		}
		if err := s.replacePassword(tx, &user, passwordHash, uuid.Nil); err != nil {
			return err
		}
		tokens, err = s.createTokenFamily(tx, user.ID)
		return err
	})
	if err != nil {
		return nil, Tokens{}, err
	}
	s.Limiter.Reset(ctx, getFailedSignInRule(), user.Email)
	return &user, tokens, nil
}

// checkResetCode counts the attempt before it compares, so concurrent guesses cannot exceed the limit.
func (s *Service) checkResetCode(ctx context.Context, email, code string) (model.PasswordReset, error) {
	defer padLatency(time.Now())
	var reset model.PasswordReset
	result := s.selectUsableResets(s.DB.WithContext(ctx)).Model(&reset).Clauses(clause.Returning{}).
		Where("user_id = (SELECT id FROM users WHERE email = ? AND deletion_requested_at IS NULL)", email).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	if result.Error != nil {
		return model.PasswordReset{}, fmt.Errorf("count reset attempt: %w", result.Error)
	}
	if result.RowsAffected == 0 || !hmac.Equal([]byte(code), []byte(s.deriveResetCode(reset.ID))) {
		return model.PasswordReset{}, errInvalidResetCode
	}
	return reset, nil
}

func (s *Service) selectUsableResets(db *gorm.DB) *gorm.DB {
	return db.Where("attempt_count < ? AND created_at > ?", maxResetAttempts, s.Clock.Now().Add(-resetCodeTTL))
}

// deriveResetCode returns the 8 digits of a reset. Deriving them keeps them out of PostgreSQL and
// Redis, and gives a retried email the same code.
func (s *Service) deriveResetCode(resetID uuid.UUID) string {
	mac := hmac.New(sha256.New, s.JWTSecret)
	mac.Write([]byte("password-reset:" + resetID.String()))
	return fmt.Sprintf("%08d", binary.BigEndian.Uint64(mac.Sum(nil))%100_000_000)
}

func padLatency(startTime time.Time) {
	time.Sleep(minResetLatency - time.Since(startTime))
}
