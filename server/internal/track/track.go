// Package track holds the pure computations on a recorded track. The phone
// measures distance, moving time and gain; this package validates and compares
// those values and performs no I/O.
package track

import (
	"sort"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

// Point is one stored position. DistanceM, MovingTimeS and ElevGainM are
// cumulative from the start of the session.
type Point struct {
	// TimeMs is the elapsed time since the start, pauses included.
	TimeMs      int64
	Lat         float64
	Lng         float64
	AltM        *float64
	AccuracyM   *float64
	DistanceM   float64
	MovingTimeS float64
	ElevGainM   float64
	// StartsLine marks a point that is not connected to its predecessor.
	StartsLine bool
}

// TimeS returns TimeMs in seconds.
func (p Point) TimeS() float64 {
	return float64(p.TimeMs) / 1000
}

// Position returns the point's coordinate in orb's (lng, lat) order.
func (p Point) Position() orb.Point {
	return orb.Point{p.Lng, p.Lat}
}

// MeasureDistanceM returns the great-circle distance between two points.
func MeasureDistanceM(from, to Point) float64 {
	return geo.DistanceHaversine(from.Position(), to.Position())
}

// Track is a session's points in time order. It is empty when the device never
// had a fix.
type Track []Point

// Last returns the point that carries the totals, or the zero Point for an
// empty track.
func (t Track) Last() Point {
	if len(t) == 0 {
		return Point{}
	}
	return t[len(t)-1]
}

// TrimAfter returns the points with TimeMs <= endMs.
func (t Track) TrimAfter(endMs int64) Track {
	return t[:sort.Search(len(t), func(index int) bool { return t[index].TimeMs > endMs })]
}

// SplitLines returns the connected parts of the track, which share its storage.
func (t Track) SplitLines() []Track {
	var lines []Track
	startIndex := 0
	for index := 1; index <= len(t); index++ {
		if index == len(t) || t[index].StartsLine {
			lines = append(lines, t[startIndex:index])
			startIndex = index
		}
	}
	return lines
}

// measurePathM returns the length of the drawn lines, ignoring DistanceM.
func (t Track) measurePathM() float64 {
	lengthM := 0.0
	for index := 1; index < len(t); index++ {
		if !t[index].StartsLine {
			lengthM += MeasureDistanceM(t[index-1], t[index])
		}
	}
	return lengthM
}
