// Package account implements sign-up, sign-in, tokens and the user's profile.
package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/clock"
	"paceflock/server/internal/database"
	"paceflock/server/internal/jobs"
	"paceflock/server/internal/media"
	"paceflock/server/internal/model"
	"paceflock/server/internal/ratelimit"
	"paceflock/server/internal/realtime"
)

const defaultUnits = "km"

// Service holds the rules for accounts.
type Service struct {
	DB             *gorm.DB
	Clock          clock.Clock
	Limiter        *ratelimit.Limiter
	Hub            *realtime.Hub
	Media          *media.Service
	JWTSecret      []byte
	AccessTokenTTL time.Duration
	BcryptCost     int

	profileHooks []ProfileHook
}

// RegisterJobs defines the background jobs for accounts.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.RegisterPeriodic("account.delete_expired_tokens", 24*time.Hour, s.deleteExpiredTokens)
}

// SignUp creates an account and signs it in.
func (s *Service) SignUp(ctx context.Context, email, password string) (*model.User, Tokens, error) {
	email = normalizeEmail(email)
	if err := validateEmail(email); err != nil {
		return nil, Tokens{}, err
	}
	passwordHash, err := s.hashPassword("password", password)
	if err != nil {
		return nil, Tokens{}, err
	}

	user := &model.User{ID: uuid.New(), Email: email, PasswordHash: passwordHash, Units: defaultUnits}
	var tokens Tokens
	err = database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(user)
		if result.Error != nil {
			return fmt.Errorf("insert user: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return apperror.Conflict("email_taken", "an account with this email already exists")
		}
		tokens, err = s.createTokenFamily(tx, user.ID)
		return err
	})
	if err != nil {
		return nil, Tokens{}, err
	}
	return user, tokens, nil
}

// LogIn checks an email and password and signs a device in.
func (s *Service) LogIn(ctx context.Context, email, password string) (*model.User, Tokens, error) {
	email = normalizeEmail(email)
	rule := ratelimit.Rule{Name: "failed sign-ins", Count: 10, Period: 15 * time.Minute}
	if err := s.Limiter.Allow(ctx, rule, email); err != nil {
		return nil, Tokens{}, err
	}

	var user model.User
	err := s.DB.WithContext(ctx).Take(&user, "email = ? AND deletion_requested_at IS NULL", email).Error
	if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, Tokens{}, fmt.Errorf("find user by email: %w", err)
	}
	if !s.matchesPassword(user.PasswordHash, password) {
		return nil, Tokens{}, apperror.Unauthorized("invalid_credentials", "the email or password is incorrect")
	}
	s.Limiter.Reset(ctx, rule, email)

	var tokens Tokens
	err = database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		tokens, err = s.createTokenFamily(tx, user.ID)
		return err
	})
	if err != nil {
		return nil, Tokens{}, err
	}
	return &user, tokens, nil
}
