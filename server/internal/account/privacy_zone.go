package account

import (
	"math"
	"math/rand/v2"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"paceflock/server/internal/model"
)

// Both are multiples of the zone's radius. With these values the hidden circle always contains the
// zone, and fitting a circle to the cut ends of tracks finds the offset center, not the home.
const (
	hiddenRadiusFactor = 1.5
	maxOffsetFactor    = 0.5
)

// setPrivacyZone keeps the current hidden circle while it is valid for zone. Each new circle is an
// independent sample around the home, and an observer could average them.
func setPrivacyZone(user *model.User, zone model.Circle) {
	hidden := user.HiddenCircle()
	if hidden == nil || !isValidHiddenCircle(*hidden, zone) {
		hidden = generateHiddenCircle(zone)
	}
	user.ZoneLat, user.ZoneLng, user.ZoneRadiusM = &zone.Lat, &zone.Lng, &zone.RadiusM
	user.HiddenLat, user.HiddenLng, user.HiddenRadiusM = &hidden.Lat, &hidden.Lng, &hidden.RadiusM
}

func clearPrivacyZone(user *model.User) {
	user.ZoneLat, user.ZoneLng, user.ZoneRadiusM = nil, nil, nil
	user.HiddenLat, user.HiddenLng, user.HiddenRadiusM = nil, nil, nil
}

func isValidHiddenCircle(hidden, zone model.Circle) bool {
	offsetM := geo.DistanceHaversine(orb.Point{hidden.Lng, hidden.Lat}, orb.Point{zone.Lng, zone.Lat})
	return hidden.RadiusM == zone.RadiusM*hiddenRadiusFactor && offsetM <= zone.RadiusM*maxOffsetFactor
}

// generateHiddenCircle relies on the top-level functions of math/rand/v2, which are unpredictable:
// they use ChaCha8 seeded by the operating system.
func generateHiddenCircle(zone model.Circle) *model.Circle {
	// The square root makes the center uniform over the disk instead of denser near the home.
	offsetM := zone.RadiusM * maxOffsetFactor * math.Sqrt(rand.Float64())
	center := geo.PointAtBearingAndDistance(orb.Point{zone.Lng, zone.Lat}, rand.Float64()*360, offsetM)
	return &model.Circle{
		Lat:     center.Lat(),
		Lng:     math.Remainder(center.Lon(), 360),
		RadiusM: zone.RadiusM * hiddenRadiusFactor,
	}
}
