// Package seed fills an empty database with a demo, through the domain services
// and dated relative to today. Each step has a file of its own.
package seed

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"paceflock/server/internal/app"
	"paceflock/server/internal/clock/clocktest"
)

// seeder is the state that the steps share.
type seeder struct {
	*app.App
	// clock is the services' clock. A step sets it to back-date its rows.
	clock *clocktest.Clock
	// now is the real time, in the time zone of the demo's sessions.
	now    time.Time
	random *rand.Rand

	// athletes begins with Maya Reyes, the main demo account.
	athletes []*athlete
	crews    []*demoCrew
}

// Run seeds the database. clock must be the application's clock, set to the real time.
func Run(ctx context.Context, application *app.App, clock *clocktest.Clock) error {
	location, err := loadHostLocation(clock.Now())
	if err != nil {
		return err
	}
	s := &seeder{App: application, clock: clock, now: clock.Now().In(location), random: rand.New(rand.NewPCG(1, 2))}

	steps := []func(context.Context) error{
		s.seedAthletes,
		s.seedZones,
		s.seedCrews,
		s.seedSessions,
		s.seedEvents,
		s.seedGoals,
		s.seedFeed,
		s.seedRoutes,
		s.seedPlans,
	}
	for _, step := range steps {
		if err := step(ctx); err != nil {
			return err
		}
		clock.Set(s.now)
	}
	return nil
}

// loadHostLocation returns a named zone with the host's UTC offset, so that the
// demo's "today" is the developer's. Go does not expose the host zone's name.
func loadHostLocation(now time.Time) (*time.Location, error) {
	_, offsetS := now.Local().Zone()
	// The sign of an Etc zone is the inverse of its offset.
	return time.LoadLocation(fmt.Sprintf("Etc/GMT%+d", -offsetS/3600))
}

// getLocalTime returns a time of day, dayOffset days from today.
func (s *seeder) getLocalTime(dayOffset, hour, minute int) time.Time {
	year, month, day := s.now.Date()
	return time.Date(year, month, day+dayOffset, hour, minute, 0, 0, s.now.Location())
}

func pickRandom[T any](random *rand.Rand, items []T) T {
	return items[random.IntN(len(items))]
}
