package crew

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/crew/membership"
)

// Get returns a public crew, or one that the user is in.
func (s *Service) Get(ctx context.Context, userID, crewID uuid.UUID) (View, error) {
	return findCrew(s.DB.WithContext(ctx), userID, crewID, RoleVisitor)
}

// ListOwn returns all of the user's crews, in the order of joining.
func (s *Service) ListOwn(ctx context.Context, userID uuid.UUID) ([]View, error) {
	var views []View
	err := selectViews(s.DB.WithContext(ctx), userID).
		Where("own.user_id IS NOT NULL").Order("own.joined_at, crews.id").Find(&views).Error
	if err != nil {
		return nil, fmt.Errorf("list own crews: %w", err)
	}
	return views, nil
}

// SearchPublic returns a page of the public crews that the user can join, largest first, and the
// cursor of the next page.
func (s *Service) SearchPublic(ctx context.Context, userID uuid.UUID, search, after *string, limit int) ([]View, *string, error) {
	const order = "crews.member_count DESC, crews.id DESC"
	db := s.DB.WithContext(ctx)
	query := db.Table("crews").Select("id").
		Where("crews.is_public AND crews.id NOT IN (?)", membership.SelectCrewIDs(userID)).
		Where("crews.id NOT IN (SELECT crew_id FROM crew_bans WHERE user_id = ?)", userID).
		Scopes(matchWords("(crews.name || ' ' || crews.description)", search))
	if after != nil {
		memberCount, crewID, err := parseSearchCursor(*after)
		if err != nil {
			return nil, nil, err
		}
		query = query.Where("(crews.member_count, crews.id) < (?, ?)", memberCount, crewID)
	}

	var views []View
	// The joins follow the limit, so they run for one page and not for every match.
	if err := selectViews(db, userID).Where("crews.id IN (?)", query.Order(order).Limit(limit+1)).Order(order).Find(&views).Error; err != nil {
		return nil, nil, fmt.Errorf("search public crews: %w", err)
	}
	if len(views) <= limit {
		return views, nil, nil
	}
	last := views[limit-1]
	return views[:limit], new(fmt.Sprintf("%d_%s", last.MemberCount, last.ID)), nil
}

func parseSearchCursor(encoded string) (int64, uuid.UUID, error) {
	countText, idText, _ := strings.Cut(encoded, "_")
	memberCount, countErr := strconv.ParseInt(countText, 10, 32)
	crewID, idErr := uuid.Parse(idText)
	if countErr != nil || idErr != nil {
		return 0, uuid.Nil, apperror.Invalid("cursor", "must be the nextCursor of a previous page")
	}
	return memberCount, crewID, nil
}

// matchWords returns a scope in which expression, a constant, contains every word of search.
func matchWords(expression string, search *string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		if search == nil {
			return db
		}
		wildcardEscaper := strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)
		for word := range strings.FieldsSeq(*search) {
			db = db.Where(expression+" ILIKE ?", "%"+wildcardEscaper.Replace(word)+"%")
		}
		return db
	}
}
