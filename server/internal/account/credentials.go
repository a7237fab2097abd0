package account

import (
	"bytes"
	"context"
	"fmt"
	"net/mail"
	"strings"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/model"
	"paceflock/server/internal/ratelimit"
)

const (
	minPasswordBytes = 8
	// bcrypt reads only this many bytes of a password.
	maxPasswordBytes = 72
)

var errInvalidCredentials = apperror.Unauthorized("invalid_credentials", "the email or password is incorrect")

func getFailedSignInRule() ratelimit.Rule {
	return ratelimit.Rule{Name: "failed sign-ins", Count: 10, Period: 15 * time.Minute}
}

func normalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

func validateEmail(email string) error {
	// ParseAddress also accepts "Name <address>", which the comparison rejects.
	if parsed, err := mail.ParseAddress(email); err != nil || parsed.Address != email {
		return apperror.Invalid("email", "must be a valid email address")
	}
	return nil
}

// hashPassword returns the hash of a new password, or a validation error for field.
func (s *Service) hashPassword(field, password string) ([]byte, error) {
	if len(password) < minPasswordBytes || len(password) > maxPasswordBytes {
		return nil, apperror.Invalid(field, fmt.Sprintf("must have %d to %d bytes", minPasswordBytes, maxPasswordBytes))
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.BcryptCost)
	if err != nil {
		return nil, fmt.Errorf("hash password: %w", err)
	}
	return hash, nil
}

// checkPassword fails unless password produced hash. Every endpoint that takes a password shares
// one limit of failures per email.
func (s *Service) checkPassword(ctx context.Context, email string, hash []byte, password string) error {
	if err := s.Limiter.Allow(ctx, getFailedSignInRule(), email); err != nil {
		return err
	}
	if !s.matchesPassword(hash, password) {
		return errInvalidCredentials
	}
	s.Limiter.Reset(ctx, getFailedSignInRule(), email)
	return nil
}

// lockCredentials locks the user's row, and fails if the password was replaced or the account
// deleted since user was read. Otherwise a sign-in that overlaps a reset would outlive it.
func lockCredentials(tx *gorm.DB, user *model.User) error {
	var current model.User
	result := lockActiveUsers(tx).Find(&current, "id = ?", user.ID)
	if result.Error != nil {
		return fmt.Errorf("lock user: %w", result.Error)
	}
	if result.RowsAffected == 0 || !bytes.Equal(current.PasswordHash, user.PasswordHash) {
		return errInvalidCredentials
	}
	return nil
}

// matchesPassword reports whether password produced hash. An empty hash never matches.
func (s *Service) matchesPassword(hash []byte, password string) bool {
	if len(hash) == 0 || len(password) > maxPasswordBytes {
		// Spending the same time keeps the response latency from revealing that no account exists.
		_, _ = bcrypt.GenerateFromPassword(nil, s.BcryptCost)
		return false
	}
	return bcrypt.CompareHashAndPassword(hash, []byte(password)) == nil
}
