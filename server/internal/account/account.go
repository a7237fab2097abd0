// Package account implements sign-up, sign-in, tokens, passwords, the user's profile and deletion.
package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/clock"
	"paceflock/server/internal/database"
	"paceflock/server/internal/identity"
	"paceflock/server/internal/jobs"
	"paceflock/server/internal/mail"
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
	Mailer         mail.Mailer
	Verifier       IdentityVerifier
	AppleClient    *identity.AppleClient
	JWTSecret      []byte
	AccessTokenTTL time.Duration
	BcryptCost     int

	profileHooks  []ProfileHook
	deletionHooks []DeletionHook
	purgeHooks    []DeletionHook
	mailJob       *jobs.Job[uuid.UUID]
	appleGrantJob *jobs.Job[appleGrant]
}

// RegisterJobs defines the background jobs for accounts.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.RegisterPeriodic("account.delete_expired_tokens", 24*time.Hour, s.deleteExpiredTokens)
	s.mailJob = jobs.Register(runner, "account.send_mail", s.sendMail)
	runner.RegisterPeriodic("account.enqueue_unsent_mail", mailRetryDelay, s.enqueueUnsentMail)
	runner.RegisterPeriodic("account.purge", time.Hour, s.runPurge)
	if s.AppleClient != nil {
		s.appleGrantJob = jobs.Register(runner, "account.store_apple_authorization", s.storeAppleAuthorization)
		runner.RegisterPeriodic("account.revoke_apple_authorizations", time.Minute, s.revokeAppleAuthorizations)
	}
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
	var user model.User
	if err := s.DB.WithContext(ctx).Find(&user, "email = ? AND deletion_requested_at IS NULL", email).Error; err != nil {
		return nil, Tokens{}, fmt.Errorf("find user by email: %w", err)
	}
	if err := s.checkPassword(ctx, email, user.PasswordHash, password); err != nil {
		return nil, Tokens{}, err
	}

	var tokens Tokens
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if err := lockCredentials(tx, &user); err != nil {
			return err
		}
		tokens, err = s.createTokenFamily(tx, user.ID)
		return err
	})
	if err != nil {
		return nil, Tokens{}, err
	}
	return &user, tokens, nil
}

// lockActiveUsers returns a query that locks the users whom it finds, and omits deleted accounts.
func lockActiveUsers(tx *gorm.DB) *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("deletion_requested_at IS NULL")
}
