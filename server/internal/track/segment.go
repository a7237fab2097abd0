package track

import (
	"math"
	"slices"
)

// Mode is the way of moving during a segment, and the sport of a session.
type Mode string

// The modes that a session can switch between.
const (
	ModeRun  Mode = "run"
	ModeWalk Mode = "walk"
	ModeRide Mode = "ride"
)

func (m Mode) isValid() bool {
	return m == ModeRun || m == ModeWalk || m == ModeRide
}

// Segment is a period in one mode. StartS and EndS are elapsed seconds since
// the start of the session.
type Segment struct {
	Mode   Mode
	StartS float64
	EndS   float64
}

func (s Segment) startMs() int64 {
	return int64(math.Round(s.StartS * 1000))
}

// SegmentTrack is a segment with its points. Neighboring segments share a point
// at their boundary, so their totals add up to the track's.
type SegmentTrack struct {
	Segment
	Points      Track
	DistanceM   float64
	MovingTimeS float64
}

// SplitSegments cuts the track at each change of mode, interpolating a point
// there as the phone does. Consecutive segments of one mode are merged.
func (t Track) SplitSegments(segments []Segment) []SegmentTrack {
	merged := mergeSegments(segments)
	result := make([]SegmentTrack, len(merged))
	startMs := int64(0)
	for index, segment := range merged {
		result[index].Segment = segment
		if len(t) == 0 {
			continue
		}
		endMs := t.Last().TimeMs
		if index+1 < len(merged) {
			endMs = merged[index+1].startMs()
		}
		start, end := t.interpolatePoint(startMs), t.interpolatePoint(endMs)
		points := Track{start}
		if end.TimeMs > start.TimeMs {
			points = slices.Concat(points, t.slicePeriod(start.TimeMs+1, end.TimeMs-1), Track{end})
		}
		result[index] = SegmentTrack{segment, points, end.DistanceM - start.DistanceM, end.MovingTimeS - start.MovingTimeS}
		startMs = endMs
	}
	return result
}

// interpolatePoint returns the point at timeMs, clamped to the ends of the
// track. During a pause it returns the last point before the pause.
func (t Track) interpolatePoint(timeMs int64) Point {
	index := len(t.TrimAfter(timeMs))
	if index == 0 {
		return t[0]
	}
	point := t[index-1]
	if index == len(t) || point.TimeMs == timeMs || t[index].StartsLine {
		return point
	}
	next := t[index]
	fraction := float64(timeMs-point.TimeMs) / float64(next.TimeMs-point.TimeMs)
	point.TimeMs, point.StartsLine = timeMs, false
	point.Lat += (next.Lat - point.Lat) * fraction
	point.Lng = math.Remainder(point.Lng+math.Remainder(next.Lng-point.Lng, 360)*fraction, 360)
	point.DistanceM += (next.DistanceM - point.DistanceM) * fraction
	point.MovingTimeS += (next.MovingTimeS - point.MovingTimeS) * fraction
	point.ElevGainM += (next.ElevGainM - point.ElevGainM) * fraction
	return point
}

func mergeSegments(segments []Segment) []Segment {
	var merged []Segment
	for _, segment := range segments {
		if lastIndex := len(merged) - 1; lastIndex >= 0 && merged[lastIndex].Mode == segment.Mode {
			merged[lastIndex].EndS = segment.EndS
		} else {
			merged = append(merged, segment)
		}
	}
	return merged
}

// TrimSegments returns the segments up to endS. The first one always remains.
func TrimSegments(segments []Segment, endS float64) []Segment {
	var trimmed []Segment
	for index, segment := range segments {
		if index > 0 && segment.StartS >= endS {
			break
		}
		trimmed = append(trimmed, Segment{segment.Mode, min(segment.StartS, endS), min(segment.EndS, endS)})
	}
	return trimmed
}

// SelectSport returns the mode with the most moving time, and the earliest such
// mode on a tie. segments must not be empty.
func SelectSport(segments []SegmentTrack) Mode {
	movingTimeS := map[Mode]float64{}
	for _, segment := range segments {
		movingTimeS[segment.Mode] += segment.MovingTimeS
	}
	sport := segments[0].Mode
	for _, segment := range segments {
		if movingTimeS[segment.Mode] > movingTimeS[sport] {
			sport = segment.Mode
		}
	}
	return sport
}
