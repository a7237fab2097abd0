package goal

import (
	"slices"
	"time"

	"paceflock/server/internal/model"
)

// tolerance keeps a floating-point error in a sum from failing a target that is met exactly.
const tolerance = 1e-6

// minPaceDistanceM keeps the pace finite.
const minPaceDistanceM = 1

// Totals holds the distance in all modes, and the distance and moving time of run segments.
type Totals struct {
	DistanceM    float64
	RunDistanceM float64
	RunTimeS     float64
}

// SumTotals adds up sessions.
func SumTotals(sessions []SessionTotals) Totals {
	var sum Totals
	for _, session := range sessions {
		sum.DistanceM += session.DistanceM
		sum.RunDistanceM += session.RunDistanceM
		sum.RunTimeS += session.RunTimeS
	}
	return sum
}

// PaceSPerKm returns the running pace, or nil when there was no running.
func (t Totals) PaceSPerKm() *float64 {
	if t.RunDistanceM < minPaceDistanceM || t.RunTimeS == 0 {
		return nil
	}
	return new(t.RunTimeS / (t.RunDistanceM / 1000))
}

// ListPendingCelebrations returns the goals that are met, also by the eligible sessions alone, and
// have not been celebrated.
func (w *Week) ListPendingCelebrations() []model.GoalKind {
	eligibleKinds := listMetKinds(w.GoalTargets, SumTotals(filterEligibleSessions(w.Sessions)))
	return slices.DeleteFunc(listMetKinds(w.GoalTargets, SumTotals(w.Sessions)), func(kind model.GoalKind) bool {
		return !slices.Contains(eligibleKinds, kind) || slices.Contains(w.CelebratedKinds, kind)
	})
}

func listMetKinds(targets model.GoalTargets, totals Totals) []model.GoalKind {
	var kinds []model.GoalKind
	if target := targets.DistanceTargetM; target != nil && totals.DistanceM >= *target-tolerance {
		kinds = append(kinds, model.GoalDistance)
	}
	if target, pace := targets.PaceTargetSPerKm, totals.PaceSPerKm(); target != nil && pace != nil && *pace <= *target+tolerance {
		kinds = append(kinds, model.GoalPace)
	}
	return kinds
}

// filterEligibleSessions drops the sessions that must not cause a celebration: implausible ones,
// and imports that arrived after the last recording. An earlier import is progress that the
// recording built on.
func filterEligibleSessions(sessions []SessionTotals) []SessionTotals {
	var lastRecordedAt time.Time
	for _, session := range sessions {
		if session.IsPlausible && session.Source != model.SourceImport && session.CreatedAt.After(lastRecordedAt) {
			lastRecordedAt = session.CreatedAt
		}
	}
	return slices.DeleteFunc(slices.Clone(sessions), func(session SessionTotals) bool {
		return !session.IsPlausible || (session.Source == model.SourceImport && !session.CreatedAt.Before(lastRecordedAt))
	})
}
