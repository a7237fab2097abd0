// Package tracktest builds tracks with known totals for tests.
package tracktest

import (
	"math"

	"github.com/paulmach/orb/geo"

	"paceflock/server/internal/track"
)

// Builder appends straight, evenly paced movements to a track.
type Builder struct {
	Points   track.Track
	Segments []track.Segment

	intervalS      float64
	bearingDegrees float64
}

// Start begins a track that heads north with a point every 2 s.
func Start(mode track.Mode) *Builder {
	return StartAt(mode, 39.74, -105)
}

// StartAt is Start with a chosen first coordinate.
func StartAt(mode track.Mode, lat, lng float64) *Builder {
	return &Builder{
		Points:    track.Track{{Lat: lat, Lng: lng, AltM: new(20.0), AccuracyM: new(5.0), StartsLine: true}},
		Segments:  []track.Segment{{Mode: mode}},
		intervalS: 2,
	}
}

// Run returns an evenly paced run.
func Run(distanceM, durationS float64) *Builder {
	return Start(track.ModeRun).Move(distanceM, durationS)
}

// SetInterval sets the time between the points of later movements.
func (b *Builder) SetInterval(intervalS float64) *Builder {
	b.intervalS = intervalS
	return b
}

// SetBearing sets the direction of later movements, clockwise from north.
func (b *Builder) SetBearing(bearingDegrees float64) *Builder {
	b.bearingDegrees = bearingDegrees
	return b
}

// Move covers distanceM in durationS. With a distanceM of 0 it is a standstill,
// which adds no moving time.
func (b *Builder) Move(distanceM, durationS float64) *Builder {
	origin := b.Points.Last()
	for elapsedS := 0.0; elapsedS < durationS; {
		elapsedS = min(elapsedS+b.intervalS, durationS)
		coveredM := distanceM * elapsedS / durationS
		point := b.offsetPoint(origin, coveredM, elapsedS)
		point.DistanceM += coveredM
		if distanceM > 0 {
			point.MovingTimeS += elapsedS
		}
		b.appendPoint(point)
	}
	return b
}

// Pause travels distanceM in durationS without recording, then starts a line.
func (b *Builder) Pause(distanceM, durationS float64) *Builder {
	point := b.offsetPoint(b.Points.Last(), distanceM, durationS)
	point.StartsLine = true
	b.appendPoint(point)
	return b
}

// SwitchMode starts a segment at the last point.
func (b *Builder) SwitchMode(mode track.Mode) *Builder {
	timeS := b.Points.Last().TimeS()
	b.Segments = append(b.Segments, track.Segment{Mode: mode, StartS: timeS, EndS: timeS})
	return b
}

// RoundValues rounds coordinates and distances as the phone does, which gives an upload its real size.
func (b *Builder) RoundValues() *Builder {
	for index := range b.Points {
		point := &b.Points[index]
		point.Lat, point.Lng = math.Round(point.Lat*1e7)/1e7, math.Round(point.Lng*1e7)/1e7
		point.DistanceM = math.Round(point.DistanceM*100) / 100
	}
	return b
}

// SplitSegments returns the segments with their points.
func (b *Builder) SplitSegments() []track.SegmentTrack {
	return b.Points.SplitSegments(b.Segments)
}

func (b *Builder) offsetPoint(point track.Point, distanceM, durationS float64) track.Point {
	position := geo.PointAtBearingAndDistance(point.Position(), b.bearingDegrees, distanceM)
	point.Lat, point.Lng = position.Lat(), math.Remainder(position.Lon(), 360)
	point.TimeMs += int64(math.Round(durationS * 1000))
	point.StartsLine = false
	return point
}

func (b *Builder) appendPoint(point track.Point) {
	b.Points = append(b.Points, point)
	b.Segments[len(b.Segments)-1].EndS = point.TimeS()
}
