// Package matching decides whether a track follows a route from start to finish, and times its
// fastest pass. It performs no I/O.
package matching

import (
	"math"
	"slices"

	"paceflock/server/internal/track"
)

const (
	// ToleranceM is the distance within which a track visits a checkpoint.
	ToleranceM = 30
	// MinCoverage is the fraction of the checkpoints that a pass must visit.
	MinCoverage = 0.9

	minLengthRatio = 0.95
	// maxLengthRatio rejects several reversed laps, which also visit a loop's checkpoints in order.
	maxLengthRatio = 1.5

	// maxStepCount bounds the search, which is quadratic when route and track both have many laps.
	maxStepCount = 20_000_000
)

// Route is what a track is matched against.
type Route struct {
	Line  track.Track
	Sport track.Mode
	// DistanceM is the measured distance. Noise makes Line longer than that, and simplifying shorter.
	DistanceM float64
}

// Matcher compares one track with any number of routes.
type Matcher struct {
	projection projection
	segments   []sampledSegment
}

type sampledSegment struct {
	track.SegmentTrack
	samples []sample
}

// NewMatcher samples segments, each of which must have a point.
func NewMatcher(segments []track.SegmentTrack) *Matcher {
	m := &Matcher{projection: projection{originLng: segments[0].Points[0].Lng}}
	for _, segment := range segments {
		m.segments = append(m.segments, sampledSegment{segment, m.projection.sampleTrack(segment.Points)})
	}
	return m
}

// FindFastestPass returns the elapsed time, in whole seconds, of the fastest pass along route that
// lies within one segment of its sport.
func (m *Matcher) FindFastestPass(route Route) (timeS int, isMatched bool) {
	checkpoints := BuildCheckpoints(route.Line)
	search := passSearch{grid: newCheckpointGrid(checkpoints, m.projection), lengthM: min(route.DistanceM, checkpoints.Last().DistanceM)}
	bestTimeS := math.Inf(1)
	for _, segment := range m.segments {
		if segment.Mode == route.Sport && segment.DistanceM >= search.lengthM*minLengthRatio {
			bestTimeS = min(bestTimeS, search.findFastestTimeS(segment.samples))
		}
	}
	if math.IsInf(bestTimeS, 1) {
		return 0, false
	}
	return max(1, int(math.Round(bestTimeS))), true
}

type passSearch struct {
	grid      *checkpointGrid
	lengthM   float64
	stepCount int
}

// findFastestTimeS returns +Inf when samples hold no pass.
func (s *passSearch) findFastestTimeS(samples []sample) float64 {
	finishes := findFinishCrossings(samples, s.grid.positions[len(s.grid.positions)-1])
	bestTimeS := math.Inf(1)
	for _, start := range findStartCrossings(samples, s.grid.positions[0]) {
		for len(finishes) > 0 && finishes[0].distanceM-start.distanceM < s.lengthM*minLengthRatio {
			finishes = finishes[1:]
		}
		bestTimeS = min(bestTimeS, s.measurePassTimeS(samples, start, finishes))
	}
	return bestTimeS
}

// measurePassTimeS returns the time from start to the first of finishes before which enough
// checkpoints were visited in order, or +Inf.
//
// That number is the length of the longest increasing subsequence of the visited indexes. Unlike a
// greedy search, it cannot mistake the other leg of an out-and-back, or another lap, for progress.
func (s *passSearch) measurePassTimeS(samples []sample, start crossing, finishes []crossing) float64 {
	// tails[n] is the lowest checkpoint index that ends an increasing subsequence of length n+1.
	var tails []int
	addVisit := func(checkpointIndex int) {
		s.stepCount++
		if tailIndex, _ := slices.BinarySearch(tails, checkpointIndex); tailIndex < len(tails) {
			tails[tailIndex] = checkpointIndex
		} else {
			tails = append(tails, checkpointIndex)
		}
	}

	sampleIndex := start.sampleIndex - 1
	for _, finish := range finishes {
		if finish.distanceM-start.distanceM > s.lengthM*maxLengthRatio || s.stepCount > maxStepCount {
			break
		}
		for ; sampleIndex <= finish.sampleIndex; sampleIndex++ {
			s.stepCount++
			s.grid.visitNear(samples[sampleIndex].position, addVisit)
		}
		if float64(len(tails)) >= MinCoverage*float64(len(s.grid.positions)) {
			return finish.timeS - start.timeS
		}
	}
	return math.Inf(1)
}
