package route

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/model"
	"paceflock/server/internal/privacy"
)

const topEntryCount = 50

// Leaderboard holds the entries of the users whom the viewer may see, ranked among themselves.
type Leaderboard struct {
	TopEntries []RankedEntry
	OwnEntry   *RankedEntry
	EntryCount int
}

// RankedEntry is one user's time. Its Rank is one more than the number of faster entries.
type RankedEntry struct {
	User      model.UserSummary `gorm:"embedded;embeddedPrefix:user_"`
	SessionID uuid.UUID
	TimeS     int
	Rank      int
	PostedAt  time.Time
}

// GetLeaderboard returns the leaderboard of a route, which is empty unless the route is public.
func (s *Service) GetLeaderboard(ctx context.Context, viewerID, routeID uuid.UUID) (*Leaderboard, error) {
	db := s.db.WithContext(ctx)
	var entryCounts []int
	err := db.Table("(?) AS route", s.selectViews(db, viewerID).Where("routes.id = ?", routeID)).Pluck("entry_count", &entryCounts).Error
	if err != nil {
		return nil, fmt.Errorf("count entries: %w", err)
	}
	if len(entryCounts) == 0 {
		return nil, apperror.NotFound("route")
	}
	board := &Leaderboard{EntryCount: entryCounts[0]}
	if board.EntryCount == 0 {
		return board, nil
	}
	if board.TopEntries, err = listTopEntries(db, viewerID, routeID); err != nil {
		return nil, err
	}
	if board.OwnEntry, err = findOwnEntry(db, viewerID, routeID); err != nil {
		return nil, err
	}
	return board, nil
}

func listTopEntries(db *gorm.DB, viewerID, routeID uuid.UUID) ([]RankedEntry, error) {
	const order = "time_s, posted_at, user_id"
	fastest := db.Table("leaderboard_entries").Where("route_id = ?", routeID).
		Where(privacy.MatchVisibleUser(viewerID, "leaderboard_entries.user_id")).Order(order).Limit(topEntryCount)
	var entries []RankedEntry
	if err := selectRanked(db, fastest, gorm.Expr("rank() OVER (ORDER BY time_s)")).Order(order).Find(&entries).Error; err != nil {
		return nil, fmt.Errorf("list top entries: %w", err)
	}
	return entries, nil
}

// findOwnEntry returns nil when the viewer has no entry.
func findOwnEntry(db *gorm.DB, viewerID, routeID uuid.UUID) (*RankedEntry, error) {
	own := db.Table("leaderboard_entries").Where("route_id = ? AND user_id = ?", routeID, viewerID)
	fasterCount := countEntries(viewerID, gorm.Expr("route_id = entry.route_id AND time_s < entry.time_s"))
	var entries []RankedEntry
	if err := selectRanked(db, own, gorm.Expr("1 + ?", fasterCount)).Find(&entries).Error; err != nil {
		return nil, fmt.Errorf("find own entry: %w", err)
	}
	if len(entries) == 0 {
		return nil, nil
	}
	return &entries[0], nil
}

func selectRanked(db, entries *gorm.DB, rank clause.Expr) *gorm.DB {
	return db.Table("(?) AS entry", entries).Joins("JOIN users ON users.id = entry.user_id").
		Select("entry.*, users.display_name AS user_display_name, users.avatar_url AS user_avatar_url, ? AS rank", rank)
}

// countEntries returns the number of entries that meet a condition on route_id and time_s and that
// the viewer may see. It sums the histogram and subtracts the few hidden users, because filtering
// by privacy.MatchVisibleUser would read every entry.
func countEntries(viewerID uuid.UUID, condition clause.Expr) clause.Expr {
	return gorm.Expr(`(
		(SELECT coalesce(sum(entry_count), 0) FROM leaderboard_histogram WHERE ?) -
		(SELECT count(*) FROM leaderboard_entries WHERE ? AND user_id = ANY (ARRAY(?)))
	)`, condition, condition, privacy.SelectHiddenUserIDs(viewerID))
}
