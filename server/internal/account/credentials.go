package account

import (
	"fmt"
	"net/mail"
	"strings"

	"golang.org/x/crypto/bcrypt"

	"paceflock/server/internal/apperror"
)

const (
	minPasswordBytes = 8
	// bcrypt reads only this many bytes of a password.
	maxPasswordBytes = 72
)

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

// matchesPassword reports whether password produced hash. An empty hash never matches.
func (s *Service) matchesPassword(hash []byte, password string) bool {
	if len(hash) == 0 || len(password) > maxPasswordBytes {
		// Spending the same time keeps the response latency from revealing that no account exists.
		_, _ = bcrypt.GenerateFromPassword(nil, s.BcryptCost)
		return false
	}
	return bcrypt.CompareHashAndPassword(hash, []byte(password)) == nil
}
