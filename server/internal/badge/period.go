package badge

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/calendar"
	"paceflock/server/internal/model"
)

// period holds the metrics of one week or of one session.
type period struct {
	weekStart time.Time
	values    [metricCount]float64
	// award is set for a session. It lacks only the user and the badge.
	award model.UserBadge
}

const metricColumns = `session_count, active_day_count, distance_m, elev_gain_m, longest_run_m, longest_ride_m,
	best_5k_s, best_10k_s, best_half_s, crew_session_count, crewmate_count`

// selectSessionMetrics returns a subquery of the user's plausible sessions in one week.
//
// Totals are rounded to whole meters, so that sums by week and by session are exactly equal. Times
// are rounded as the app displays them, and lengths only to drop floating-point error.
func selectSessionMetrics(userID uuid.UUID, weekStart time.Time) clause.Expr {
	return gorm.Expr(`
		SELECT id, started_at, ended_at, local_date,
			1 AS session_count,
			dense_rank() OVER (ORDER BY local_date) AS active_day_count,
			round(distance_m) AS distance_m,
			round(elev_gain_m) AS elev_gain_m,
			coalesce(round(lengths.run_m * 1000) / 1000, 0) AS longest_run_m,
			coalesce(round(lengths.ride_m * 1000) / 1000, 0) AS longest_ride_m,
			coalesce(round(efforts.best_5k_s), 'Infinity') AS best_5k_s,
			coalesce(round(efforts.best_10k_s), 'Infinity') AS best_10k_s,
			coalesce(round(efforts.best_half_s), 'Infinity') AS best_half_s,
			crew.session_count AS crew_session_count,
			coalesce(crew.crewmate_count, 0) AS crewmate_count
		FROM sessions, LATERAL (
			SELECT sum(distance_m) FILTER (WHERE mode = 'run') AS run_m, sum(distance_m) FILTER (WHERE mode = 'ride') AS ride_m
			FROM session_segments WHERE session_id = sessions.id
		) lengths, LATERAL (
			SELECT min(time_s) FILTER (WHERE distance_key = '5k') AS best_5k_s,
				min(time_s) FILTER (WHERE distance_key = '10k') AS best_10k_s,
				min(time_s) FILTER (WHERE distance_key = 'half') AS best_half_s
			FROM best_efforts WHERE session_id = sessions.id AND sport = 'run'
		) efforts, LATERAL (
			SELECT count(*) AS session_count, max(crewmate_count) AS crewmate_count
			FROM session_crewmate_counts WHERE session_id = sessions.id
		) crew
		WHERE user_id = ? AND is_plausible AND local_date >= ? AND local_date < ?`,
		userID, weekStart, calendar.AddWeeks(weekStart, 1))
}

// rebuildWeek replaces one row of badge_weeks from its sessions.
func rebuildWeek(tx *gorm.DB, userID uuid.UUID, weekStart time.Time) error {
	if err := tx.Exec("DELETE FROM badge_weeks WHERE user_id = ? AND week_start = ?", userID, weekStart).Error; err != nil {
		return fmt.Errorf("delete badge week: %w", err)
	}
	err := tx.Exec(`
		INSERT INTO badge_weeks (user_id, week_start, `+metricColumns+`)
		SELECT ?, ?, sum(session_count), max(active_day_count), sum(distance_m), sum(elev_gain_m),
			max(longest_run_m), max(longest_ride_m), min(best_5k_s), min(best_10k_s), min(best_half_s),
			sum(crew_session_count), max(crewmate_count)
		FROM (?) metrics HAVING count(*) > 0`, userID, weekStart, selectSessionMetrics(userID, weekStart)).Error
	if err != nil {
		return fmt.Errorf("insert badge week: %w", err)
	}
	return nil
}

// loadWeeks returns the user's active weeks in time order.
func loadWeeks(db *gorm.DB, userID uuid.UUID) ([]period, error) {
	query := db.Raw("SELECT week_start, "+metricColumns+" FROM badge_weeks WHERE user_id = ? ORDER BY week_start", userID)
	var row period
	weeks, err := scanRows(query, &row, &row.weekStart)
	if err != nil {
		return nil, fmt.Errorf("load badge weeks: %w", err)
	}
	for index := range weeks {
		week := &weeks[index]
		week.values[streakWeekCount] = 1
		if index > 0 && calendar.AddWeeks(weeks[index-1].weekStart, 1).Equal(week.weekStart) {
			week.values[streakWeekCount] += weeks[index-1].values[streakWeekCount]
		}
	}
	return weeks, nil
}

// loadSessions returns the sessions of week in time order.
func loadSessions(db *gorm.DB, userID uuid.UUID, week period) ([]period, error) {
	query := db.Raw("SELECT id, ended_at, local_date, "+metricColumns+" FROM (?) metrics ORDER BY local_date, started_at, id",
		selectSessionMetrics(userID, week.weekStart))
	// Each session inherits the one metric that has no column, the streak of its week.
	row := week
	sessions, err := scanRows(query, &row, &row.award.SessionID, &row.award.EarnedAt, &row.award.LocalDate)
	if err != nil {
		return nil, fmt.Errorf("load session metrics: %w", err)
	}
	return sessions, nil
}

// scanRows returns a copy of row for each result of query. The columns before metricColumns go to
// destinations, which point into row.
func scanRows(query *gorm.DB, row *period, destinations ...any) ([]period, error) {
	for metric := range streakWeekCount {
		destinations = append(destinations, &row.values[metric])
	}
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	var periods []period
	for rows.Next() {
		if err := rows.Scan(destinations...); err != nil {
			return nil, err
		}
		periods = append(periods, *row)
	}
	return periods, rows.Err()
}
