package badge

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/calendar"
	"paceflock/server/internal/crew/membership"
	"paceflock/server/internal/model"
	"paceflock/server/internal/session"
)

// HandleSessionChange is the session.Hook that awards, moves and revokes badges.
func HandleSessionChange(tx *gorm.DB, change session.Change) error {
	changed := change.Session
	weekStart := calendar.GetWeekStart(changed.LocalDate)
	changedWeekStarts := []time.Time{weekStart}
	switch change.Kind {
	case session.Finished:
		if err := saveCrewmateCount(tx, changed); err != nil {
			return err
		}
	case session.TrackChanged:
		// Another recording of the effort may have moved the start out of an adjacent week.
		changedWeekStarts = []time.Time{calendar.AddWeeks(weekStart, -1), weekStart, calendar.AddWeeks(weekStart, 1)}
	case session.Deleted:
	default:
		return nil
	}

	for _, changedWeekStart := range changedWeekStarts {
		if err := rebuildWeek(tx, changed.UserID, changedWeekStart); err != nil {
			return err
		}
	}
	return updateAwards(tx, changed.UserID, changedWeekStarts)
}

// saveCrewmateCount skips an import, since today's crews say nothing about its day.
func saveCrewmateCount(tx *gorm.DB, finished *model.Session) error {
	if finished.Source == model.SourceImport {
		return nil
	}
	err := tx.Exec(`
		INSERT INTO session_crewmate_counts (session_id, crewmate_count)
		SELECT ?, count(DISTINCT user_id) FROM (?) crewmates WHERE user_id <> ? HAVING count(*) > 0`,
		finished.ID, membership.SelectCrewmateIDs(finished.UserID), finished.UserID).Error
	if err != nil {
		return fmt.Errorf("save crewmate count: %w", err)
	}
	return nil
}

// updateAwards makes user_badges agree with a history that changed in the given weeks, earliest first.
func updateAwards(tx *gorm.DB, userID uuid.UUID, changedWeekStarts []time.Time) error {
	h, err := loadHistory(tx, userID)
	if err != nil {
		return err
	}
	for _, definition := range listDefinitions() {
		if err := h.updateAward(tx, definition, changedWeekStarts); err != nil {
			return fmt.Errorf("update badge %s: %w", definition.Key, err)
		}
	}
	return nil
}

// updateAward finds the week that earned the badge, and then the session in that week.
func (h history) updateAward(tx *gorm.DB, definition Definition, changedWeekStarts []time.Time) error {
	stored := h.awardByKey[definition.Key]
	weekScan := definition.scanPeriods(definition.Metric.getEmptyValue(), h.weeks)
	if weekScan.earningIndex < 0 {
		if stored == nil {
			return nil
		}
		return tx.Delete(stored).Error
	}

	week := h.weeks[weekScan.earningIndex]
	isSameWeek := stored != nil && calendar.GetWeekStart(stored.LocalDate).Equal(week.weekStart)
	// An earlier week affects which session of this one reaches a total, but not a best value.
	isWeekAffected := slices.ContainsFunc(changedWeekStarts, week.weekStart.Equal) ||
		definition.Metric.IsTotal() && changedWeekStarts[0].Before(week.weekStart)
	if isSameWeek && !isWeekAffected {
		return nil
	}

	sessions, err := loadSessions(tx, h.userID, week)
	if err != nil {
		return err
	}
	sessionScan := definition.scanPeriods(weekScan.valueBefore, sessions)
	if sessionScan.earningIndex < 0 {
		return fmt.Errorf("badge_weeks row of %s does not match its sessions", week.weekStart.Format(time.DateOnly))
	}
	award := sessions[sessionScan.earningIndex].award
	award.UserID, award.BadgeKey = h.userID, definition.Key
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&award).Error
}
