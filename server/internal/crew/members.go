package crew

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/cursor"
	"paceflock/server/internal/model"
	"paceflock/server/internal/privacy"
)

// Member is a row of a crew's member list or ban list.
type Member struct {
	model.UserSummary
	// IsHidden marks a user whom a block hides from the viewer. The row has no name or avatar.
	IsHidden bool
	IsOwner  bool
	// ListedAt is the time of joining or of the ban.
	ListedAt time.Time
}

// ListMembers returns a page of the members in the order of joining, and the next cursor.
func (s *Service) ListMembers(ctx context.Context, userID, crewID uuid.UUID, search *string, page cursor.Page) ([]Member, *string, error) {
	db := s.DB.WithContext(ctx)
	view, err := findCrew(db, userID, crewID, RoleMember)
	if err != nil {
		return nil, nil, err
	}
	query := selectMembers(db, userID, view, "crew_members", "joined_at").
		Scopes(matchWords("users.display_name", search), page.Ascending("entry.joined_at", "entry.user_id"))
	// The owner gets hidden rows, or a member could avoid removal by blocking the owner.
	if view.Role != RoleOwner {
		query = query.Where("users.id IS NOT NULL")
	}
	return loadMemberPage(query, page)
}

// ListBans returns a page of the members whom the owner removed, latest first, and the next cursor.
func (s *Service) ListBans(ctx context.Context, userID, crewID uuid.UUID, page cursor.Page) ([]Member, *string, error) {
	db := s.DB.WithContext(ctx)
	view, err := findCrew(db, userID, crewID, RoleOwner)
	if err != nil {
		return nil, nil, err
	}
	query := selectMembers(db, userID, view, "crew_bans", "created_at").Scopes(page.Descending("entry.created_at", "entry.user_id"))
	return loadMemberPage(query, page)
}

// selectMembers joins only the users whom the viewer may see, so a hidden name is never read.
func selectMembers(db *gorm.DB, viewerID uuid.UUID, view View, table, timeColumn string) *gorm.DB {
	return db.Table(table+" entry").
		Select(`entry.user_id AS id, coalesce(users.display_name, '') AS display_name, users.avatar_url,
			users.id IS NULL AS is_hidden, entry.user_id = ? AS is_owner, entry.`+timeColumn+" AS listed_at", view.OwnerID).
		Joins("LEFT JOIN users ON users.id = entry.user_id AND ?", privacy.MatchVisibleUser(viewerID, "users.id")).
		Where("entry.crew_id = ?", view.ID)
}

func loadMemberPage(query *gorm.DB, page cursor.Page) ([]Member, *string, error) {
	var members []Member
	if err := query.Scan(&members).Error; err != nil {
		return nil, nil, fmt.Errorf("list members: %w", err)
	}
	members, nextCursor := cursor.Trim(page, members, func(member Member) cursor.Key {
		return cursor.Key{Time: member.ListedAt, ID: member.ID}
	})
	return members, nextCursor, nil
}
