package api

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/badge"
)

func (s *server) ListBadges(c context.Context, _ oapi.ListBadgesRequestObject) (oapi.ListBadgesResponseObject, error) {
	ctx, user := unwrapContext(c)
	achievements, err := s.Badges.GetAchievements(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	response := oapi.ListBadges200JSONResponse{Items: mapSlice(achievements.Badges, toBadge)}
	response.NextCursor.SetNull()
	response.LatestStreak.SetNull()
	if streak := achievements.LatestStreak; streak != nil {
		response.LatestStreak.Set(oapi.WeekStreak{WeekCount: streak.WeekCount, LastWeekStart: types.Date{Time: streak.LastWeekStart}})
	}
	return response, nil
}

func toBadge(b badge.Badge) oapi.Badge {
	converted := oapi.Badge{
		Key:         b.Key,
		Name:        b.Name,
		Criteria:    b.Criteria,
		Inscription: b.Inscription,
		Category:    oapi.BadgeCategory(b.Category),
		Unit:        oapi.BadgeUnit(b.Metric.GetUnit()),
		IsTotal:     b.Metric.IsTotal(),
		IsRecord:    b.IsRecord,
		Target:      b.Target,
		Value:       toNullable(b.Value),
		Progress:    b.Progress,
	}
	if b.Award == nil {
		converted.EarnedAt.SetNull()
		converted.LocalDate.SetNull()
		converted.SessionID.SetNull()
	} else {
		converted.EarnedAt.Set(b.Award.EarnedAt)
		converted.LocalDate.Set(types.Date{Time: b.Award.LocalDate})
		converted.SessionID.Set(b.Award.SessionID)
	}
	return converted
}
