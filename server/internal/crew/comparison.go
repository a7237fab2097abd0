package crew

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/model"
	"paceflock/server/internal/privacy"
	"paceflock/server/internal/track"
	"paceflock/server/internal/validate"
)

// minPaceDistanceM keeps a short sprint from setting the best pace.
const minPaceDistanceM = 1000

// shared_sessions omits private sessions and rounds those with a hidden part. A run with a riding
// segment sets no pace, because its average includes the ride.
const comparisonQuery = `
	SELECT users.id, users.display_name, users.avatar_url, week.*,
		CASE WHEN week.session_count > 0 THEN rank() OVER (ORDER BY week.distance_m DESC) END AS rank
	FROM crew_members
	JOIN users ON users.id = crew_members.user_id
	CROSS JOIN LATERAL (
		SELECT coalesce(sum(shared.distance_m), 0) AS distance_m, count(*) AS session_count,
			min(shared.avg_pace_s_per_km) FILTER (
				WHERE shared.sport = ? AND shared.distance_m >= ? AND (
					SELECT bool_and(mode IN (shared.sport, 'walk')) FROM session_segments WHERE session_id = shared.id
				)
			) AS best_pace_s_per_km
		FROM shared_sessions shared
		WHERE shared.user_id = crew_members.user_id AND shared.local_date BETWEEN ? AND ?
			AND shared.is_plausible AND ? IN ('', shared.sport)
	) week
	WHERE crew_members.crew_id = ? AND ?
	ORDER BY rank, lower(users.display_name), users.id`

// WeekTotals sums the sessions of a member or a crew.
type WeekTotals struct {
	DistanceM      float64
	SessionCount   int
	BestPaceSPerKm *float64 `gorm:"column:best_pace_s_per_km"`
}

// ComparisonRow is one member's week. Rank is nil when they have no session.
type ComparisonRow struct {
	model.UserSummary
	WeekTotals
	Rank *int
}

// Comparison holds every member whom the viewer may see, longest distance first, and their sum.
type Comparison struct {
	Totals WeekTotals
	Rows   []ComparisonRow
}

// CompareMembers compares the week that starts on weekStart. An empty sport counts the distance of
// every sport and the pace of runs.
func (s *Service) CompareMembers(ctx context.Context, userID, crewID uuid.UUID, weekStart time.Time, sport track.Mode) (Comparison, error) {
	if err := validate.WeekStart("weekStart", weekStart); err != nil {
		return Comparison{}, err
	}
	db := s.DB.WithContext(ctx)
	if _, err := findCrew(db, userID, crewID, RoleMember); err != nil {
		return Comparison{}, err
	}

	var comparison Comparison
	err := db.Raw(comparisonQuery,
		cmp.Or(sport, track.ModeRun), minPaceDistanceM,
		weekStart, weekStart.AddDate(0, 0, 6), sport,
		crewID, privacy.MatchVisibleUser(userID, "crew_members.user_id"),
	).Scan(&comparison.Rows).Error
	if err != nil {
		return Comparison{}, fmt.Errorf("compare members: %w", err)
	}
	for _, row := range comparison.Rows {
		comparison.Totals.addTotals(row.WeekTotals)
	}
	return comparison, nil
}

func (t *WeekTotals) addTotals(other WeekTotals) {
	t.DistanceM += other.DistanceM
	t.SessionCount += other.SessionCount
	if other.BestPaceSPerKm != nil && (t.BestPaceSPerKm == nil || *other.BestPaceSPerKm < *t.BestPaceSPerKm) {
		t.BestPaceSPerKm = other.BestPaceSPerKm
	}
}
