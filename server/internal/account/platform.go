package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/database"
	"paceflock/server/internal/identity"
	"paceflock/server/internal/model"
)

// IdentityVerifier checks the identity token of a platform sign-in.
type IdentityVerifier interface {
	VerifyToken(ctx context.Context, provider, identityToken string) (identity.Claims, error)
}

// PlatformCredentials is a request to sign in with Apple or Google.
type PlatformCredentials struct {
	Provider      string
	IdentityToken string
	// AuthorizationCode is exchanged for the token that revokes an Apple authorization.
	AuthorizationCode string
	// Password is needed once, to link the identity to an account that has one.
	Password string
}

// LogInWithPlatform signs a device in as the user of a verified identity. A new identity is linked
// to the account with its email, which is created if there is none.
func (s *Service) LogInWithPlatform(ctx context.Context, credentials PlatformCredentials) (*model.User, Tokens, error) {
	claims, err := s.Verifier.VerifyToken(ctx, credentials.Provider, credentials.IdentityToken)
	if err != nil {
		return nil, Tokens{}, err
	}

	var user model.User
	var tokens Tokens
	err = database.Transact(ctx, s.DB, func(tx *gorm.DB) (err error) {
		result := lockActiveUsers(tx).Find(&user,
			"id = (SELECT user_id FROM platform_identities WHERE provider = ? AND subject = ?)", credentials.Provider, claims.Subject)
		if result.Error != nil {
			return fmt.Errorf("find user by identity: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			if user, err = s.linkIdentity(ctx, tx, credentials, claims); err != nil {
				return err
			}
		}
		if s.AppleClient != nil && credentials.Provider == "apple" && credentials.AuthorizationCode != "" {
			s.appleGrantJob.EnqueueAfterCommit(tx, appleGrant{UserID: user.ID, Subject: claims.Subject, AuthorizationCode: credentials.AuthorizationCode})
		}
		tokens, err = s.createTokenFamily(tx, user.ID)
		return err
	})
	if err != nil {
		return nil, Tokens{}, err
	}
	return &user, tokens, nil
}

func (s *Service) linkIdentity(ctx context.Context, tx *gorm.DB, credentials PlatformCredentials, claims identity.Claims) (model.User, error) {
	email := normalizeEmail(claims.Email)
	if !claims.IsEmailVerified || validateEmail(email) != nil {
		return model.User{}, apperror.Unprocessable("email_unverified", "identityToken has no verified email")
	}
	user, err := findOrCreateUser(tx, email)
	if err != nil {
		return model.User{}, err
	}

	// Sign-up does not verify the email. Linking without the password would put the email's owner
	// in an account that someone else may have created and can still read.
	if len(user.PasswordHash) > 0 {
		if credentials.Password == "" {
			return model.User{}, apperror.Conflict("password_required", "an account with this email exists; send its password to link it")
		}
		if err := s.checkPassword(ctx, email, user.PasswordHash, credentials.Password); err != nil {
			return model.User{}, err
		}
	}

	row := model.PlatformIdentity{Provider: credentials.Provider, Subject: claims.Subject, UserID: user.ID}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error; err != nil {
		return model.User{}, fmt.Errorf("insert identity: %w", err)
	}
	return user, nil
}

func findOrCreateUser(tx *gorm.DB, email string) (model.User, error) {
	err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.User{ID: uuid.New(), Email: email, Units: defaultUnits}).Error
	if err != nil {
		return model.User{}, fmt.Errorf("insert user: %w", err)
	}
	var user model.User
	if err := lockActiveUsers(tx).Take(&user, "email = ?", email).Error; err != nil {
		return model.User{}, fmt.Errorf("find user by email: %w", err)
	}
	return user, nil
}
