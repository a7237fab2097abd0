package account

import (
	"bytes"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
)

// familyIdleTimeout is how long a device stays signed in without a refresh.
const familyIdleTimeout = 180 * 24 * time.Hour

var errTokenReused = errors.New("refresh token reused after its successor")

// Tokens are the credentials of a signed-in device.
type Tokens struct {
	AccessToken  string
	RefreshToken string
}

// Refresh exchanges a refresh token for new tokens. The token stays valid until a successor is
// used, so that a device can retry after a lost response. Using it later means that two parties
// hold it, and revokes the whole family.
func (s *Service) Refresh(ctx context.Context, refreshToken string) (Tokens, error) {
	var tokens Tokens
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) (err error) {
		tokens, err = s.rotateToken(tx, hashToken(refreshToken))
		return err
	})
	if errors.Is(err, errTokenReused) {
		if err := s.LogOut(ctx, refreshToken); err != nil {
			return Tokens{}, err
		}
	}
	if errors.Is(err, errTokenReused) || errors.Is(err, gorm.ErrRecordNotFound) {
		if err := s.checkNotDeleted(ctx, hashToken(refreshToken)); err != nil {
			return Tokens{}, err
		}
		return Tokens{}, apperror.Unauthorized("invalid_refresh_token", "the refresh token is unknown, expired or revoked")
	}
	return tokens, err
}

// LogOut revokes the family of a refresh token and closes its sockets. An unknown token is not an
// error.
func (s *Service) LogOut(ctx context.Context, refreshToken string) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		return s.revokeFamilies(tx, "id = (SELECT family_id FROM refresh_tokens WHERE hash = ?)", hashToken(refreshToken))
	})
}

// revokeFamilies signs out the devices whose token families match a SQL condition, and closes their
// sockets once tx commits.
func (s *Service) revokeFamilies(tx *gorm.DB, condition string, args ...any) error {
	var families []model.TokenFamily
	if err := tx.Clauses(clause.Returning{}).Where(condition, args...).Delete(&families).Error; err != nil {
		return fmt.Errorf("delete token families: %w", err)
	}
	for _, family := range families {
		database.AfterCommit(tx, func(ctx context.Context) error {
			return s.Hub.DisconnectDevice(ctx, family.UserID, family.ID)
		})
	}
	return nil
}

// deleteExpiredTokens also deletes the old tokens of active families, which are kept only to detect
// reuse.
func (s *Service) deleteExpiredTokens(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if err := db.Delete(&model.TokenFamily{}, "expires_at <= ?", now).Error; err != nil {
		return fmt.Errorf("delete expired token families: %w", err)
	}
	if err := db.Delete(&model.RefreshToken{}, "created_at <= ?", now.Add(-familyIdleTimeout)).Error; err != nil {
		return fmt.Errorf("delete expired refresh tokens: %w", err)
	}
	return nil
}

// createTokenFamily signs a device in.
func (s *Service) createTokenFamily(tx *gorm.DB, userID uuid.UUID) (Tokens, error) {
	family := model.TokenFamily{ID: uuid.New(), UserID: userID, ExpiresAt: s.Clock.Now().Add(familyIdleTimeout)}
	if err := tx.Create(&family).Error; err != nil {
		return Tokens{}, fmt.Errorf("insert token family: %w", err)
	}
	return s.issueTokens(tx, family, nil)
}

func (s *Service) rotateToken(tx *gorm.DB, hash []byte) (Tokens, error) {
	var token model.RefreshToken
	if err := tx.Take(&token, "hash = ?", hash).Error; err != nil {
		return Tokens{}, fmt.Errorf("find refresh token: %w", err)
	}
	now := s.Clock.Now()
	var family model.TokenFamily
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Take(&family, "id = ? AND expires_at > ?", token.FamilyID, now).Error
	if err != nil {
		return Tokens{}, fmt.Errorf("lock token family: %w", err)
	}

	isRetry := bytes.Equal(token.Hash, family.LastUsedHash)
	isSuccessor := bytes.Equal(token.ParentHash, family.LastUsedHash)
	if !isRetry && !isSuccessor {
		return Tokens{}, errTokenReused
	}

	err = tx.Model(&family).Updates(model.TokenFamily{LastUsedHash: hash, ExpiresAt: now.Add(familyIdleTimeout)}).Error
	if err != nil {
		return Tokens{}, fmt.Errorf("update token family: %w", err)
	}
	return s.issueTokens(tx, family, hash)
}

func (s *Service) issueTokens(tx *gorm.DB, family model.TokenFamily, parentHash []byte) (Tokens, error) {
	refreshToken := rand.Text()
	row := model.RefreshToken{Hash: hashToken(refreshToken), FamilyID: family.ID, ParentHash: parentHash}
	if err := tx.Create(&row).Error; err != nil {
		return Tokens{}, fmt.Errorf("insert refresh token: %w", err)
	}
	accessToken, err := s.signAccessToken(family)
	if err != nil {
		return Tokens{}, err
	}
	return Tokens{AccessToken: accessToken, RefreshToken: refreshToken}, nil
}

// hashToken needs no salt or stretching, because a token has 128 random bits.
func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
