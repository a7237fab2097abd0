package matching

import (
	"math"

	"github.com/paulmach/orb"

	"paceflock/server/internal/track"
)

const (
	metersPerDegree = orb.EarthRadius * math.Pi / 180
	sampleSpacingM  = 10
)

// projection maps coordinates to a plane whose unit is the meter. It is sinusoidal, so its scale is
// right at every latitude of a long track.
type projection struct {
	originLng float64
}

// sample is a point of a track with its projected position.
type sample struct {
	track.Point
	position orb.Point
}

func (p projection) projectPoint(point track.Point) orb.Point {
	lngOffset := math.Remainder(point.Lng-p.originLng, 360)
	return orb.Point{lngOffset * math.Cos(point.Lat*math.Pi/180) * metersPerDegree, point.Lat * metersPerDegree}
}

// sampleTrack subdivides long edges, so that a sparse track visits the checkpoints between its points.
func (p projection) sampleTrack(points track.Track) []sample {
	maxAddedCount := int((points.Last().DistanceM - points[0].DistanceM) / sampleSpacingM)
	samples := make([]sample, 0, len(points)+maxAddedCount)
	for index, to := range points {
		if index > 0 && !to.StartsLine {
			from := points[index-1]
			partCount := math.Ceil((to.DistanceM - from.DistanceM) / sampleSpacingM)
			for part := 1.0; part < partCount; part++ {
				point := interpolatePoint(from, to, part/partCount)
				samples = append(samples, sample{point, p.projectPoint(point)})
			}
		}
		samples = append(samples, sample{to, p.projectPoint(to)})
	}
	return samples
}
