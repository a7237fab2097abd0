package seed

import (
	"context"
	"fmt"

	"github.com/oapi-codegen/nullable"

	"paceflock/server/internal/account"
	"paceflock/server/internal/model"
)

// seedZones gives a few athletes a home near the start of a demo route. Maya's is clear of every
// route, so that she can publish them whole.
func (s *seeder) seedZones(ctx context.Context) error {
	zones := map[string]model.Circle{
		"Maya":  {Lat: 39.7281, Lng: -104.9990, RadiusM: 400},
		"Priya": {Lat: 39.7418, Lng: -104.9908, RadiusM: 300},
		"Lena":  {Lat: 39.7424, Lng: -104.9822, RadiusM: 250},
		"Hana":  {Lat: 39.7412, Lng: -105.0008, RadiusM: 200},
		"Noor":  {Lat: 39.7425, Lng: -105.0118, RadiusM: 400},
	}
	for firstName, zone := range zones {
		a := s.getAthlete(firstName)
		user, err := s.Services.Accounts.UpdateProfile(ctx, a.ID, account.ProfileUpdate{PrivacyZone: nullable.NewNullableWithValue(zone)})
		if err != nil {
			return fmt.Errorf("set privacy zone of %s: %w", firstName, err)
		}
		a.User = user
	}
	return nil
}
