package seed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"paceflock/server/internal/account"
	"paceflock/server/internal/crew"
	"paceflock/server/internal/model"
)

// demoInviteCode opens Night Owls, a private crew that Maya is not in.
const demoInviteCode = "NGHTRN24"

// demoCrew is a seeded crew. Its members begin with the owner.
type demoCrew struct {
	model.Crew
	members []*athlete
}

type crewProfile struct {
	name, description, icon, color string
	isPublic                       bool
	// firstNames begins with the owner.
	firstNames []string
}

var crewProfiles = []crewProfile{
	{
		name: "Dawn Patrol", icon: "sunrise", color: "cobalt",
		description: "Out before the city wakes up. Easy miles on weekdays, a long run on Saturday, and nobody gets left behind.",
		firstNames: []string{
			"Maya", "Amara", "Jonas", "Priya", "Lena", "Theo", "Sami", "Hana", "Mateo", "Ingrid", "Kofi", "Chloe",
			"Ravi", "Elif", "Owen", "Noor", "Luca", "Tessa", "Daniel", "Zara", "Felix", "Imani", "Marco", "Greta",
		},
	},
	{
		name: "Harbour Wheelers", icon: "ride", color: "graphite", isPublic: true,
		description: "No-drop rides. We leave the harbour every Sunday, so bring a spare tube and an appetite.",
		firstNames:  []string{"Theo", "Mateo", "Ravi", "Maya", "Luca", "Zara", "Marco", "Daniel", "Ben"},
	},
	{
		name: "Heron Lake Striders", icon: "waves", color: "ocean", isPublic: true,
		description: "All paces welcome. Laps of the lake on Tuesday evenings, and a social 5K on Saturdays.",
		firstNames: []string{
			"Amara", "Jonas", "Lena", "Sami", "Hana", "Ingrid", "Kofi", "Chloe", "Elif",
			"Owen", "Noor", "Tessa", "Daniel", "Felix", "Imani", "Greta", "Ben", "Priya",
		},
	},
	{
		name: "Tuesday Track Club", icon: "timer", color: "ember", isPublic: true,
		description: "Intervals at 19:00. We warm up together and split into pace groups.",
		firstNames:  []string{"Sami", "Kofi", "Amara", "Imani", "Mateo", "Luca", "Jonas", "Zara", "Elif", "Hana", "Daniel", "Noor"},
	},
	{
		name: "Slow Sundays", icon: "coffee", color: "berry", isPublic: true,
		description: "Coffee after. Run, jog or walk at a pace where you can chat.",
		firstNames:  []string{"Lena", "Chloe", "Owen", "Greta", "Tessa", "Marco", "Felix", "Ravi", "Ingrid", "Ben"},
	},
	{
		name: "Night Owls", icon: "moon", color: "forest",
		description: "Headlamps on at 21:00, along the river and back.",
		firstNames:  []string{"Ben", "Noor", "Felix", "Elif", "Owen"},
	},
}

func (s *seeder) seedCrews(ctx context.Context) error {
	for index, profile := range crewProfiles {
		s.clock.Set(s.now.AddDate(0, -7, 14*index))
		if err := s.createCrew(ctx, profile); err != nil {
			return fmt.Errorf("seed crew %s: %w", profile.name, err)
		}
	}
	if err := s.DB.WithContext(ctx).Model(&s.getCrew("Night Owls").Crew).Update("invite_code", demoInviteCode).Error; err != nil {
		return fmt.Errorf("set demo invite code: %w", err)
	}
	for _, firstName := range []string{"Maya", "Jonas", "Priya"} {
		update := account.ProfileUpdate{ShareLiveLocation: new(true)}
		if _, err := s.Services.Accounts.UpdateProfile(ctx, s.getAthlete(firstName).ID, update); err != nil {
			return fmt.Errorf("turn on live sharing for %s: %w", firstName, err)
		}
	}
	return nil
}

func (s *seeder) createCrew(ctx context.Context, profile crewProfile) error {
	members := []*athlete{s.getAthlete(profile.firstNames[0])}
	view, err := s.Services.Crews.Create(ctx, members[0].ID, crew.Fields{
		Name: &profile.name, Description: &profile.description, IsPublic: &profile.isPublic, Icon: &profile.icon, Color: &profile.color,
	})
	if err != nil {
		return err
	}
	for _, firstName := range profile.firstNames[1:] {
		s.clock.Advance(8 * 24 * time.Hour)
		member := s.getAthlete(firstName)
		if view, err = s.Services.Crews.JoinByInvite(ctx, member.ID, view.InviteCode); err != nil {
			return err
		}
		members = append(members, member)
	}
	s.crews = append(s.crews, &demoCrew{Crew: view.Crew, members: members})
	return nil
}

// getCrew panics when no crew has name.
func (s *seeder) getCrew(name string) *demoCrew {
	return s.crews[slices.IndexFunc(s.crews, func(c *demoCrew) bool { return c.Name == name })]
}
