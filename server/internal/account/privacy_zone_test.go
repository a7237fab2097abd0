package account

import (
	"math"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"paceflock/server/internal/model"
)

var homeZone = model.Circle{Lat: 47.37, Lng: 8.54, RadiusM: 400}

func newUserWithZone(zone model.Circle) *model.User {
	user := &model.User{}
	setPrivacyZone(user, zone)
	return user
}

func TestHiddenCircleContainsLatestZone(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		user := newUserWithZone(homeZone)
		zone := model.Circle{
			Lat:     rapid.OneOf(rapid.Float64Range(-89, 89), rapid.Float64Range(47.36, 47.38)).Draw(t, "lat"),
			Lng:     rapid.OneOf(rapid.Float64Range(-180, 180), rapid.Just(homeZone.Lng)).Draw(t, "lng"),
			RadiusM: rapid.SampledFrom([]float64{100, 400, 2000}).Draw(t, "radiusM"),
		}

		setPrivacyZone(user, zone)

		hidden := user.HiddenCircle()
		offsetM := geo.DistanceHaversine(orb.Point{zone.Lng, zone.Lat}, orb.Point{hidden.Lng, hidden.Lat})
		assert.Equal(t, 1.5*zone.RadiusM, hidden.RadiusM)
		assert.LessOrEqual(t, offsetM+zone.RadiusM, hidden.RadiusM+0.001)
		assert.LessOrEqual(t, math.Abs(hidden.Lng), 180.0)
	})
}

func TestHiddenCircleDiffersBetweenUsersWithOneZone(t *testing.T) {
	ana, ben := newUserWithZone(homeZone), newUserWithZone(homeZone)

	assert.NotEqual(t, ana.HiddenCircle(), ben.HiddenCircle())
}

func TestSavingSameZoneKeepsHiddenCircle(t *testing.T) {
	user := newUserWithZone(homeZone)
	expected := user.HiddenCircle()

	setPrivacyZone(user, homeZone)

	assert.Equal(t, expected, user.HiddenCircle())
}

func TestMovingZoneWithinHiddenCircleKeepsIt(t *testing.T) {
	user := newUserWithZone(homeZone)
	expected := user.HiddenCircle()
	moved := model.Circle{Lat: (homeZone.Lat + expected.Lat) / 2, Lng: (homeZone.Lng + expected.Lng) / 2, RadiusM: homeZone.RadiusM}

	setPrivacyZone(user, moved)

	assert.Equal(t, expected, user.HiddenCircle())
	assert.Equal(t, &moved, user.PrivacyZone())
}
