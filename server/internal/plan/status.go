package plan

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/model"
)

// minDistanceRatio is the part of a plan's distance that an unlinked session must cover.
const minDistanceRatio = 0.8

// Status is the state of a plan.
type Status string

// The statuses of a plan.
const (
	Upcoming Status = "upcoming"
	Done     Status = "done"
	Missed   Status = "missed"
)

// View is a plan with its status. SessionID is set when Status is Done.
type View struct {
	model.PlannedRun
	Status    Status
	SessionID *uuid.UUID
}

func (s *Service) buildViews(ctx context.Context, userID uuid.UUID, plans []model.PlannedRun) ([]View, error) {
	if len(plans) == 0 {
		return nil, nil
	}
	sessionIDs, err := s.findSessionIDs(ctx, userID, plans)
	if err != nil {
		return nil, err
	}
	views := make([]View, len(plans))
	for index, plan := range plans {
		view := View{PlannedRun: plan, Status: Upcoming}
		if sessionID, isDone := sessionIDs[plan.ID]; isDone {
			view.Status, view.SessionID = Done, &sessionID
		} else if getLocalDate(s.Clock.Now(), plan.UTCOffsetMinutes).After(plan.LocalDate) {
			view.Status = Missed
		}
		views[index] = view
	}
	return views, nil
}

// findSessionIDs returns, by plan ID, the session that completed each plan that is done.
func (s *Service) findSessionIDs(ctx context.Context, userID uuid.UUID, plans []model.PlannedRun) (map[uuid.UUID]uuid.UUID, error) {
	db := s.DB.WithContext(ctx)
	planIDs, dates := make([]uuid.UUID, len(plans)), make([]time.Time, len(plans))
	for index, plan := range plans {
		planIDs[index], dates[index] = plan.ID, plan.LocalDate
	}
	// The other plans of those dates compete for the same sessions.
	var otherPlans []model.PlannedRun
	if err := db.Find(&otherPlans, "user_id = ? AND local_date IN ? AND id NOT IN ?", userID, dates, planIDs).Error; err != nil {
		return nil, fmt.Errorf("list plans by date: %w", err)
	}
	for _, plan := range otherPlans {
		planIDs = append(planIDs, plan.ID)
	}

	var sessions []model.Session
	// The join clears the link to a deleted plan.
	err := db.Select(`sessions.id, sessions.sport, sessions.started_at, sessions.local_date, sessions.distance_m,
			planned_runs.id AS planned_run_id`).
		Joins("LEFT JOIN planned_runs ON planned_runs.user_id = sessions.user_id AND planned_runs.id = sessions.planned_run_id").
		Where("sessions.user_id = ? AND (sessions.local_date IN ? OR sessions.planned_run_id IN ?)", userID, dates, planIDs).
		Order("sessions.distance_m DESC, sessions.id").Find(&sessions).Error
	if err != nil {
		return nil, fmt.Errorf("list sessions of plans: %w", err)
	}
	return assignSessions(slices.Concat(plans, otherPlans), sessions), nil
}

// assignSessions maps plan IDs to session IDs, and uses each session at most once. sessions must be
// sorted longest first, so that a false start does not represent its plan.
func assignSessions(plans []model.PlannedRun, sessions []model.Session) map[uuid.UUID]uuid.UUID {
	sessionIDs := map[uuid.UUID]uuid.UUID{}
	var unlinkedSessions []model.Session
	for _, session := range sessions {
		if session.PlannedRunID == nil {
			unlinkedSessions = append(unlinkedSessions, session)
		} else if _, isDone := sessionIDs[*session.PlannedRunID]; !isDone {
			sessionIDs[*session.PlannedRunID] = session.ID
		}
	}
	for _, session := range unlinkedSessions {
		candidates := slices.DeleteFunc(slices.Clone(plans), func(plan model.PlannedRun) bool {
			_, isDone := sessionIDs[plan.ID]
			return isDone || !matchesPlan(session, plan)
		})
		if len(candidates) > 0 {
			sessionIDs[findClosestPlan(candidates, session).ID] = session.ID
		}
	}
	return sessionIDs
}

func matchesPlan(session model.Session, plan model.PlannedRun) bool {
	return session.Sport == plan.Sport && session.LocalDate.Equal(plan.LocalDate) &&
		session.DistanceM >= plan.TargetDistanceM*minDistanceRatio
}

// findClosestPlan compares by distance, and then by start time.
func findClosestPlan(plans []model.PlannedRun, session model.Session) model.PlannedRun {
	return slices.MinFunc(plans, func(first, second model.PlannedRun) int {
		return cmp.Or(
			cmp.Compare(math.Abs(first.TargetDistanceM-session.DistanceM), math.Abs(second.TargetDistanceM-session.DistanceM)),
			cmp.Compare(first.StartAt.Sub(session.StartedAt).Abs(), second.StartAt.Sub(session.StartedAt).Abs()),
			slices.Compare(first.ID[:], second.ID[:]),
		)
	})
}

// getLocalDate returns the date of instant at utcOffsetMinutes, as midnight UTC.
func getLocalDate(instant time.Time, utcOffsetMinutes int) time.Time {
	return instant.UTC().Add(time.Duration(utcOffsetMinutes) * time.Minute).Truncate(24 * time.Hour)
}
