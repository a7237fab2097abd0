package privacy

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/cursor"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
)

// BlockChange describes a block that was added or removed. After a removal, the block in the
// opposite direction may still hide the two users from each other.
type BlockChange struct {
	BlockerID uuid.UUID
	BlockedID uuid.UUID
	IsAdded   bool
}

// BlockHook runs in the transaction of a BlockChange, after it is written, and never for a replay.
type BlockHook func(tx *gorm.DB, change BlockChange) error

// OnBlockChange registers a hook. Call it during wiring only.
func (s *Service) OnBlockChange(hook BlockHook) {
	s.blockHooks = append(s.blockHooks, hook)
}

// BlockUser hides two users from each other. It is idempotent, and it also succeeds for a user who
// is unknown or hidden, so that its answer does not reveal who has blocked the caller.
func (s *Service) BlockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	if blockerID == blockedID {
		return apperror.Invalid("id", "must differ from the signed-in user's ID")
	}
	return s.changeBlock(ctx, BlockChange{BlockerID: blockerID, BlockedID: blockedID, IsAdded: true}, `
		INSERT INTO blocks (blocker_id, blocked_id, created_at) SELECT ?, id, ? FROM users WHERE id = ?
		ON CONFLICT DO NOTHING`, blockerID, s.db.NowFunc(), blockedID)
}

// UnblockUser removes the caller's block, if there is one.
func (s *Service) UnblockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	return s.changeBlock(ctx, BlockChange{BlockerID: blockerID, BlockedID: blockedID},
		"DELETE FROM blocks WHERE blocker_id = ? AND blocked_id = ?", blockerID, blockedID)
}

func (s *Service) changeBlock(ctx context.Context, change BlockChange, statement string, arguments ...any) error {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) error {
		result := tx.Exec(statement, arguments...)
		if result.Error != nil {
			return fmt.Errorf("change block: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return nil
		}
		for _, hook := range s.blockHooks {
			if err := hook(tx, change); err != nil {
				return fmt.Errorf("run block hook: %w", err)
			}
		}
		return nil
	})
}

// BlockedUser is an entry of a user's block list.
type BlockedUser struct {
	model.UserSummary
	BlockedAt time.Time
}

// ListBlockedUsers returns a page of the users whom blockerID has blocked, latest first, and the
// cursor of the next page.
func (s *Service) ListBlockedUsers(ctx context.Context, blockerID uuid.UUID, page cursor.Page) ([]BlockedUser, *string, error) {
	var users []BlockedUser
	err := s.db.WithContext(ctx).Table("blocks").
		Select("users.id, users.display_name, users.avatar_url, blocks.created_at AS blocked_at").
		Joins("JOIN users ON users.id = blocks.blocked_id AND users.deletion_requested_at IS NULL").
		Where("blocks.blocker_id = ?", blockerID).
		Scopes(page.Descending("blocks.created_at", "users.id")).
		Scan(&users).Error
	if err != nil {
		return nil, nil, fmt.Errorf("list blocked users: %w", err)
	}
	users, nextCursor := cursor.Trim(page, users, func(user BlockedUser) cursor.Key {
		return cursor.Key{Time: user.BlockedAt, ID: user.ID}
	})
	return users, nextCursor, nil
}
