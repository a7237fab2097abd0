package privacy

import (
	"fmt"
	"math"
	"slices"

	"github.com/twpayne/go-polyline"

	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
)

// lineGapMs replaces the time between two lines of a rebased track.
const lineGapMs = 1000

// TouchesCircle reports whether any point or edge of points is inside circle.
func TouchesCircle(points track.Track, circle *model.Circle) bool {
	if circle == nil {
		return false
	}
	area := newDisk(*circle)
	for index, to := range points {
		from := to
		if index > 0 && !to.StartsLine {
			from = points[index-1]
		}
		if _, _, isTouching := area.intersectEdge(from, to); isTouching {
			return true
		}
	}
	return false
}

// FindLongestVisibleLine returns the longest connected part of points outside circle, or nil. Its
// time and cumulative values start from zero. Simplify before this call, never after it: a
// simplified edge can cut through the circle.
func FindLongestVisibleLine(points track.Track, circle *model.Circle) track.Track {
	var longest track.Track
	longestM := 0.0
	for _, line := range clipTrack(points, circle).SplitLines() {
		lengthM := 0.0
		for index := 1; index < len(line); index++ {
			lengthM += track.MeasureDistanceM(line[index-1], line[index])
		}
		if lengthM > longestM {
			longest, longestM = line, lengthM
		}
	}
	return rebaseTrack(longest)
}

// DecodePolylines returns the points of encoded lines, which have coordinates only.
func DecodePolylines(polylines ...string) (track.Track, error) {
	codec := polyline.Codec{Dim: 2, Scale: 1e5}
	var points track.Track
	for lineIndex, encoded := range polylines {
		coordinates, _, err := codec.DecodeFlatCoords(nil, []byte(encoded))
		if err != nil {
			return nil, fmt.Errorf("decode polyline %d: %w", lineIndex, err)
		}
		pointCount := len(coordinates) / 2
		points = slices.Grow(points, pointCount)
		for index := range pointCount {
			points = append(points, track.Point{Lat: coordinates[2*index], Lng: coordinates[2*index+1], StartsLine: index == 0})
		}
	}
	return points, nil
}

// clipTrack cuts every pass through circle out of points. The result still has the times and
// cumulative values of the whole track, so it must pass through rebaseTrack before they are shown.
func clipTrack(points track.Track, circle *model.Circle) track.Track {
	if circle == nil {
		return points
	}
	area := newDisk(*circle)
	visible := make(track.Track, 0, len(points))
	appendEdge := func(from, to track.Point, isConnected bool) {
		if !isConnected {
			from.StartsLine = true
			visible = append(visible, from)
		}
		visible = append(visible, to)
	}

	for _, line := range points.SplitLines() {
		isConnected := false
		for index := 1; index < len(line); index++ {
			from, to := line[index-1], line[index]
			entry, exit, isTouching := area.intersectEdge(from, to)
			if !isTouching {
				appendEdge(from, to, isConnected)
				isConnected = true
				continue
			}
			if entry > 0 {
				appendEdge(from, interpolatePoint(from, to, entry), isConnected)
			}
			if isConnected = exit < 1; isConnected {
				appendEdge(interpolatePoint(to, from, 1-exit), to, false)
			}
		}
	}
	return visible
}

// interpolatePoint moves a visible point toward other. It keeps its altitude, because other's may
// be that of the home.
func interpolatePoint(visible, other track.Point, fraction float64) track.Point {
	interpolate := func(from, to float64) float64 { return from + (to-from)*fraction }
	return track.Point{
		TimeMs:      int64(math.Round(interpolate(float64(visible.TimeMs), float64(other.TimeMs)))),
		Lat:         interpolate(visible.Lat, other.Lat),
		Lng:         math.Remainder(visible.Lng+math.Remainder(other.Lng-visible.Lng, 360)*fraction, 360),
		AltM:        visible.AltM,
		DistanceM:   interpolate(visible.DistanceM, other.DistanceM),
		MovingTimeS: interpolate(visible.MovingTimeS, other.MovingTimeS),
		ElevGainM:   interpolate(visible.ElevGainM, other.ElevGainM),
	}
}

// rebaseTrack returns the same points with times and cumulative values that count their edges
// only, so that nothing remains of what happened before or between the lines.
func rebaseTrack(points track.Track) track.Track {
	var rebased track.Track
	var total track.Point
	for index, point := range points {
		switch {
		case index == 0:
		case point.StartsLine:
			total.TimeMs += lineGapMs
		default:
			previous := points[index-1]
			total.TimeMs += max(1, point.TimeMs-previous.TimeMs)
			total.DistanceM += point.DistanceM - previous.DistanceM
			total.MovingTimeS += point.MovingTimeS - previous.MovingTimeS
			total.ElevGainM += point.ElevGainM - previous.ElevGainM
		}
		rebased = append(rebased, track.Point{
			TimeMs: total.TimeMs,
			Lat:    point.Lat,
			Lng:    point.Lng,
			AltM:   point.AltM,
			// The low bits of a floating-point difference reveal the magnitude of its operands.
			DistanceM:   roundToHundredths(total.DistanceM),
			MovingTimeS: roundToHundredths(total.MovingTimeS),
			ElevGainM:   roundToHundredths(total.ElevGainM),
			StartsLine:  index == 0 || point.StartsLine,
		})
	}
	return rebased
}

func roundToHundredths(value float64) float64 {
	return math.Round(value*100) / 100
}
