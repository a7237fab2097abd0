package session

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/model"
)

// Summary is a session compared with its owner's other sessions.
type Summary struct {
	model.Session
	// LocalStartedAt is the wall-clock reading of StartedAt in TimeZone, as a UTC time.
	LocalStartedAt time.Time
	// Rank is nil for a session that is implausible or has no pace.
	Rank    *Rank
	Efforts []ComparedEffort
}

// Rank is a session's position by pace, from 1, among SessionCount sessions of
// the same sport within 10% of its distance, itself included.
type Rank struct {
	SessionID    uuid.UUID
	Position     int
	SessionCount int
}

// ComparedEffort is an effort in the context of the athlete's other efforts at
// the same sport and distance.
type ComparedEffort struct {
	model.BestEffort
	// PreviousTimeS is the best time of earlier sessions, or nil if there is none.
	PreviousTimeS *float64
	IsCurrentBest bool
}

// IsNewBest reports whether the effort was a personal best on its day.
func (e ComparedEffort) IsNewBest() bool {
	return e.PreviousTimeS == nil || e.TimeS < *e.PreviousTimeS
}

const rankQuery = `
	SELECT session.id AS session_id, rank.position, rank.session_count
	FROM sessions session, LATERAL (
		SELECT count(*) FILTER (WHERE other.avg_pace_s_per_km < session.avg_pace_s_per_km) + 1 AS position,
			count(other.avg_pace_s_per_km) AS session_count
		FROM sessions other
		WHERE other.user_id = session.user_id AND other.sport = session.sport AND other.is_plausible
			AND other.distance_m BETWEEN session.distance_m * 0.9 AND session.distance_m * 1.1
	) rank
	WHERE session.id IN ? AND session.is_plausible AND session.avg_pace_s_per_km IS NOT NULL`

// previousTimeColumn selects previous_time_s for the best_efforts row named effort.
const previousTimeColumn = `(
	SELECT min(other.time_s) FROM best_efforts other
	WHERE (other.user_id, other.sport, other.distance_key) = (effort.user_id, effort.sport, effort.distance_key)
		AND other.achieved_at < effort.achieved_at
) AS previous_time_s`

const comparedEffortQuery = `
	SELECT effort.*, ` + previousTimeColumn + `, effort.session_id = (
		SELECT other.session_id FROM best_efforts other
		WHERE (other.user_id, other.sport, other.distance_key) = (effort.user_id, effort.sport, effort.distance_key)
		ORDER BY other.time_s, other.achieved_at LIMIT 1
	) AS is_current_best
	FROM best_efforts effort
	WHERE effort.session_id IN ?
	ORDER BY effort.sport DESC, effort.time_s`

// CompareEfforts returns the efforts of the given sessions, runs first and
// shortest first. It performs no access check.
func CompareEfforts(db *gorm.DB, sessionIDs []uuid.UUID) ([]ComparedEffort, error) {
	var efforts []ComparedEffort
	if err := db.Raw(comparedEffortQuery, sessionIDs).Scan(&efforts).Error; err != nil {
		return nil, fmt.Errorf("compare efforts: %w", err)
	}
	return efforts, nil
}

// summarizeSessions takes two queries for any number of sessions.
func summarizeSessions(db *gorm.DB, sessions []model.Session) ([]Summary, error) {
	summaries := make([]Summary, len(sessions))
	ids := make([]uuid.UUID, len(sessions))
	summaryByID := make(map[uuid.UUID]*Summary, len(sessions))
	for index, session := range sessions {
		localStart, err := computeLocalTime(session.StartedAt, session.TimeZone)
		if err != nil {
			return nil, err
		}
		summaries[index] = Summary{Session: session, LocalStartedAt: localStart}
		ids[index] = session.ID
		summaryByID[session.ID] = &summaries[index]
	}

	var ranks []Rank
	if err := db.Raw(rankQuery, ids).Scan(&ranks).Error; err != nil {
		return nil, fmt.Errorf("rank sessions: %w", err)
	}
	for _, rank := range ranks {
		summaryByID[rank.SessionID].Rank = &rank
	}

	efforts, err := CompareEfforts(db, ids)
	if err != nil {
		return nil, err
	}
	for _, effort := range efforts {
		summary := summaryByID[effort.SessionID]
		summary.Efforts = append(summary.Efforts, effort)
	}
	return summaries, nil
}
