package track

import "math"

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

// SegmentTrack is a segment with its points. Points begins with the last point
// of the previous segment, so the segments' totals add up to the track's.
type SegmentTrack struct {
	Segment
	Points      Track
	DistanceM   float64
	MovingTimeS float64
}

// SplitSegments assigns the step into each point to the last segment that
// started before that point. Consecutive segments of one mode are merged.
func (t Track) SplitSegments(segments []Segment) []SegmentTrack {
	merged := mergeSegments(segments)
	result := make([]SegmentTrack, len(merged))
	startIndex := 0
	for index, segment := range merged {
		endIndex := len(t)
		if index+1 < len(merged) {
			endIndex = len(t.TrimAfter(int64(math.Round(merged[index+1].StartS * 1000))))
		}
		points := t[startIndex:endIndex]
		result[index] = SegmentTrack{Segment: segment, Points: points}
		if len(points) > 0 {
			result[index].DistanceM = points.Last().DistanceM - points[0].DistanceM
			result[index].MovingTimeS = points.Last().MovingTimeS - points[0].MovingTimeS
			startIndex = endIndex - 1
		}
	}
	return result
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
