package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/model"
	"paceflock/server/internal/session"
	"paceflock/server/internal/track"
)

const (
	mayaHistoryDays  = 213
	otherHistoryDays = 20
	// maxWorkoutDuration keeps a scheduled workout from ending in the future.
	maxWorkoutDuration = 4 * time.Hour
)

// demoSession is a seeded session with the demo route that it followed.
type demoSession struct {
	model.Session
	routeName string
	// coversRoute is true when the session is exactly one lap of the route in one mode.
	coversRoute bool
}

// scheduledWorkout is one session to record.
type scheduledWorkout struct {
	workout
	startedAt  time.Time
	visibility model.SessionVisibility
}

func (s *seeder) seedSessions(ctx context.Context) error {
	courses, err := loadCourses()
	if err != nil {
		return err
	}
	for _, a := range s.athletes {
		for _, scheduled := range s.scheduleWorkouts(a) {
			if err := s.recordWorkout(ctx, a, courses[scheduled.routeName], scheduled); err != nil {
				return fmt.Errorf("record session of %s: %w", a.DisplayName, err)
			}
		}
	}
	return nil
}

func (s *seeder) scheduleWorkouts(a *athlete) []scheduledWorkout {
	week := map[time.Weekday][]workout{
		time.Monday:    listEasyRuns(),
		time.Tuesday:   listWalks(),
		time.Wednesday: listFastRuns(),
		time.Thursday:  listEasyRuns(),
		time.Saturday:  listLongRuns(),
		time.Sunday:    listRides(),
	}
	if a == s.getAthlete("Maya") {
		return append(s.scheduleDays(week, mayaHistoryDays, 0.7), s.schedulePersonalBest())
	}

	week[time.Tuesday], week[time.Friday] = listFastRuns(), append(listEasyRuns(), listWalks()...)
	if a.isCyclist {
		week[time.Tuesday], week[time.Thursday], week[time.Saturday] = listRides(), listRides(), listRides()
	} else {
		week[time.Sunday] = listEasyRuns()
	}
	return s.scheduleDays(week, otherHistoryDays, 0.3)
}

// scheduleDays follows week for dayCount days, training on each day with the
// given probability. The last days are busier, so that this week has content.
func (s *seeder) scheduleDays(week map[time.Weekday][]workout, dayCount int, probability float64) []scheduledWorkout {
	visibilities := []model.SessionVisibility{
		model.SessionPublic, model.SessionPublic, model.SessionPublic, model.SessionPublic, model.SessionPublic,
		model.SessionCrew, model.SessionCrew, model.SessionCrew, model.SessionCrew, model.SessionPrivate,
	}
	var schedule []scheduledWorkout
	for dayOffset := -dayCount; dayOffset <= 0; dayOffset++ {
		if dayOffset == -5 {
			probability += 0.3
		}
		choices := week[s.getLocalTime(dayOffset, 0, 0).Weekday()]
		if len(choices) == 0 || s.random.Float64() > probability {
			continue
		}
		w := pickRandom(s.random, choices)
		// Older sessions are slower, so that trends and bests show progress.
		w.paceFactor *= 1 + 0.03*s.random.Float64() - 0.0003*float64(dayOffset)
		startedAt := s.getLocalTime(dayOffset, w.startHour, s.random.IntN(50))
		if s.now.Sub(startedAt) > maxWorkoutDuration {
			schedule = append(schedule, scheduledWorkout{w, startedAt, pickRandom(s.random, visibilities)})
		}
	}
	return schedule
}

// schedulePersonalBest returns a run that has just ended and beats every other 5K.
func (s *seeder) schedulePersonalBest() scheduledWorkout {
	return scheduledWorkout{
		workout: workout{
			mode:          track.ModeRun,
			routeName:     parkAndRiver,
			titles:        []string{"Park and river tempo"},
			paceFactor:    0.87,
			cooldownWalkM: 900,
		},
		startedAt:  s.now.Add(-75 * time.Minute).Truncate(time.Minute),
		visibility: model.SessionPublic,
	}
}

func (s *seeder) recordWorkout(ctx context.Context, a *athlete, course track.Track, scheduled scheduledWorkout) error {
	points, segments := simulateWorkout(s.random, course, scheduled.workout, a.easyPaceSPerKm*scheduled.paceFactor)
	endedAt := scheduled.startedAt.Add(time.Duration(points.Last().TimeMs) * time.Millisecond)
	s.clock.Set(endedAt)

	sessions, id := s.Services.Sessions, uuid.New()
	if err := sessions.StartUpload(ctx, a.ID, id, scheduled.startedAt, s.now.Location().String()); err != nil {
		return err
	}
	batches := points.SplitBatches()
	for index, batch := range batches {
		if err := sessions.SaveBatch(ctx, a.ID, id, index, batch); err != nil {
			return err
		}
	}
	_, err := sessions.Finish(ctx, a.ID, id, session.FinishInput{
		EndedAt:    endedAt,
		BatchCount: len(batches),
		Segments:   segments,
		Title:      pickRandom(s.random, scheduled.titles),
	})
	if err != nil {
		return err
	}
	summary, err := sessions.Update(ctx, a.ID, id, session.Update{Visibility: &scheduled.visibility})
	if err != nil {
		return err
	}
	a.sessions = append(a.sessions, demoSession{
		Session:     summary.Session,
		routeName:   scheduled.routeName,
		coversRoute: scheduled.lapCount == 0 && scheduled.outAndBackM == 0 && scheduled.cooldownWalkM == 0,
	})
	return nil
}
