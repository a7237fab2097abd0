package route

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/model"
	"paceflock/server/internal/session"
)

// PostInput names the session whose time is posted.
type PostInput struct {
	SessionID uuid.UUID
	// MakesSessionPublic is the user's consent, without which the session must already be public.
	MakesSessionPublic bool
}

// PostEntry puts the time of a matching session on a public route's leaderboard, unless the user
// already has an entry that is at least as fast.
func (s *Service) PostEntry(ctx context.Context, userID, routeID uuid.UUID, input PostInput) error {
	return s.transact(ctx, userID, func(tx *gorm.DB, _ *model.User) error {
		route, err := s.lockVisible(tx, userID, routeID, clause.LockingStrengthShare)
		if err != nil {
			return err
		}
		source, err := session.FindOwned(tx, userID, input.SessionID)
		if err != nil {
			return err
		}
		matches, err := matchSession(tx, source, gorm.Expr("routes.is_public AND routes.id = ?", route.ID))
		if err != nil {
			return err
		}
		if len(matches) == 0 {
			return apperror.Unprocessable("route_not_matched", "the session does not follow this public route from start to finish")
		}
		if source.Visibility != model.SessionPublic && !input.MakesSessionPublic {
			return apperror.Unprocessable("session_not_public", "the session must be public, or makesSessionPublic must be true")
		}

		result := tx.Clauses(clause.OnConflict{
			UpdateAll: true,
			Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("excluded.time_s < leaderboard_entries.time_s")}},
		}).Create(&model.LeaderboardEntry{RouteID: routeID, UserID: userID, SessionID: source.ID, TimeS: matches[0].timeS, PostedAt: tx.NowFunc()})
		if result.Error != nil {
			return fmt.Errorf("save entry: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return nil
		}
		return s.sessions.SetVisibility(tx, source, model.SessionPublic)
	})
}

// HandleSessionChange is a session.Hook that keeps each entry backed by a public, matching session.
// The entries of a deleted session go by cascade.
func HandleSessionChange(tx *gorm.DB, change session.Change) error {
	if change.Kind != session.VisibilityChanged && change.Kind != session.TrackChanged {
		return nil
	}
	var entries []model.LeaderboardEntry
	if err := tx.Find(&entries, "session_id = ?", change.Session.ID).Error; err != nil {
		return fmt.Errorf("list entries of session: %w", err)
	}
	for _, entry := range entries {
		if err := correctEntry(tx, entry, change.Session); err != nil {
			return fmt.Errorf("correct entry on route %s: %w", entry.RouteID, err)
		}
	}
	return nil
}

func correctEntry(tx *gorm.DB, entry model.LeaderboardEntry, source *model.Session) error {
	if source.Visibility != model.SessionPublic {
		return tx.Delete(&entry).Error
	}
	matches, err := matchSession(tx, source, gorm.Expr("routes.id = ?", entry.RouteID))
	if err != nil {
		return err
	}
	if len(matches) == 0 {
		return tx.Delete(&entry).Error
	}
	return tx.Model(&entry).Update("time_s", matches[0].timeS).Error
}
