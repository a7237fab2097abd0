package seed

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"golang.org/x/sync/errgroup"

	"paceflock/server/internal/account"
	"paceflock/server/internal/model"
)

const demoPassword = "demo-password"

// athlete is a demo account. It signs in as <first name>@paceflock.test.
type athlete struct {
	*model.User
	// easyPaceSPerKm sets the speed of all of the athlete's workouts.
	easyPaceSPerKm float64
	isCyclist      bool
	// sessions is in time order.
	sessions []demoSession
}

func (s *seeder) seedAthletes(ctx context.Context) error {
	profiles := []struct {
		displayName    string
		easyPaceSPerKm float64
		isCyclist      bool
	}{
		{"Maya Reyes", 338, false},
		{"Amara Okafor", 288, false},
		{"Jonas Olsen", 305, false},
		{"Priya Nair", 330, true},
		{"Lena Kowalski", 356, false},
		{"Theo Brandt", 315, true},
		{"Sami Diallo", 262, false},
		{"Hana Sato", 322, false},
		{"Mateo Alvarez", 297, true},
		{"Ingrid Berg", 344, false},
		{"Kofi Mensah", 276, false},
		{"Chloe Martin", 372, false},
		{"Ravi Menon", 349, true},
		{"Elif Demir", 318, false},
		{"Owen Gallagher", 392, false},
		{"Noor Haddad", 335, false},
		{"Luca Ferraro", 301, true},
		{"Tessa Whitfield", 364, false},
		{"Daniel Cho", 327, false},
		{"Zara Malik", 309, true},
		{"Felix Novak", 353, false},
		{"Imani Brooks", 293, false},
		{"Marco Silva", 381, true},
		{"Greta Lindqvist", 405, false},
		{"Ben Adler", 341, false},
	}

	s.clock.Set(s.now.AddDate(0, -8, 0))
	s.athletes = make([]*athlete, len(profiles))
	// Password hashing dominates this step, so the accounts are created in parallel.
	group, ctx := errgroup.WithContext(ctx)
	for index, profile := range profiles {
		group.Go(func() error {
			firstName, _, _ := strings.Cut(profile.displayName, " ")
			user, _, err := s.Services.Accounts.SignUp(ctx, formatEmail(firstName), demoPassword)
			if err != nil {
				return fmt.Errorf("sign up %s: %w", firstName, err)
			}
			user, err = s.Services.Accounts.UpdateProfile(ctx, user.ID,
				account.ProfileUpdate{DisplayName: &profile.displayName, Units: new("km")})
			if err != nil {
				return fmt.Errorf("update profile of %s: %w", firstName, err)
			}
			s.athletes[index] = &athlete{User: user, easyPaceSPerKm: profile.easyPaceSPerKm, isCyclist: profile.isCyclist}
			return nil
		})
	}
	return group.Wait()
}

// getAthlete panics when no athlete has firstName.
func (s *seeder) getAthlete(firstName string) *athlete {
	return s.athletes[slices.IndexFunc(s.athletes, func(a *athlete) bool { return a.Email == formatEmail(firstName) })]
}

func formatEmail(firstName string) string {
	return strings.ToLower(firstName) + "@paceflock.test"
}
