package privacy

import (
	"math"

	"github.com/paulmach/orb"

	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
)

const (
	metersPerDegree = orb.EarthRadius * math.Pi / 180
	// radiusScale covers the difference between a sphere and the ellipsoid, at most 0.7%.
	radiusScale = 1.01
	// cutMarginM exceeds the rounding error of an encoded polyline, so that a line that was cut,
	// encoded and decoded does not touch the circle again.
	cutMarginM = 1
)

// IsHidden reports whether a position is inside circle, which is the owner's HiddenCircle.
func IsHidden(circle *model.Circle, lat, lng float64) bool {
	if circle == nil {
		return false
	}
	area := newDisk(*circle)
	return math.Hypot(area.projectPosition(lat, lng)) < area.radiusM
}

// disk is a circle on a plane whose origin is its center and whose unit is the meter.
type disk struct {
	lat, lng, radiusM  float64
	metersPerLngDegree float64
}

func newDisk(circle model.Circle) disk {
	// The scale at the poleward edge is the smallest, so the projection never overstates a distance.
	polewardLat := min(90, math.Abs(circle.Lat)+circle.RadiusM/metersPerDegree)
	return disk{
		lat:                circle.Lat,
		lng:                circle.Lng,
		radiusM:            circle.RadiusM * radiusScale,
		metersPerLngDegree: metersPerDegree * math.Cos(polewardLat*math.Pi/180),
	}
}

func (d disk) projectPosition(lat, lng float64) (x, y float64) {
	return d.projectOffset(lat-d.lat, lng-d.lng)
}

func (d disk) projectOffset(latOffset, lngOffset float64) (x, y float64) {
	return math.Remainder(lngOffset, 360) * d.metersPerLngDegree, latOffset * metersPerDegree
}

// intersectEdge reports whether the straight edge between two points touches the disk. If so, the
// hidden interval is from entry to exit, as fractions of the edge that may lie outside [0, 1].
func (d disk) intersectEdge(from, to track.Point) (entry, exit float64, isTouching bool) {
	x, y := d.projectPosition(from.Lat, from.Lng)
	dx, dy := d.projectOffset(to.Lat-from.Lat, to.Lng-from.Lng)
	squaredLength := dx*dx + dy*dy
	if squaredLength == 0 {
		return 0, 1, math.Hypot(x, y) < d.radiusM
	}

	nearest := -(x*dx + y*dy) / squaredLength
	clamped := min(max(nearest, 0), 1)
	if math.Hypot(x+clamped*dx, y+clamped*dy) >= d.radiusM {
		return 0, 0, false
	}
	offsetM, cutRadiusM := math.Hypot(x+nearest*dx, y+nearest*dy), d.radiusM+cutMarginM
	halfChord := math.Sqrt((cutRadiusM*cutRadiusM - offsetM*offsetM) / squaredLength)
	return nearest - halfChord, nearest + halfChord, true
}
