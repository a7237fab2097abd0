package track

import "math"

// DistanceKey names a standard distance.
type DistanceKey string

// The distances at which best efforts are kept.
const (
	Distance5K       DistanceKey = "5k"
	Distance10K      DistanceKey = "10k"
	DistanceHalf     DistanceKey = "half"
	DistanceMarathon DistanceKey = "marathon"
)

// StandardDistance is a DistanceKey with its length.
type StandardDistance struct {
	Key       DistanceKey
	DistanceM float64
}

// ListStandardDistances returns the standard distances, shortest first.
func ListStandardDistances() []StandardDistance {
	return []StandardDistance{
		{Distance5K, 5000},
		{Distance10K, 10_000},
		{DistanceHalf, 21_097.5},
		{DistanceMarathon, 42_195},
	}
}

// distanceEpsilonM absorbs the floating-point error of a cumulative sum.
const distanceEpsilonM = 1e-6

// Effort is a session's fastest elapsed time over a standard distance.
type Effort struct {
	Sport       Mode
	DistanceKey DistanceKey
	TimeS       float64
}

// FindBestEfforts returns the fastest time over each standard distance that
// lies within one run segment, and likewise for ride segments.
func FindBestEfforts(segments []SegmentTrack) []Effort {
	var efforts []Effort
	for _, sport := range []Mode{ModeRun, ModeRide} {
		for _, distance := range ListStandardDistances() {
			bestTimeS := math.Inf(1)
			for _, segment := range segments {
				if segment.Mode == sport {
					bestTimeS = min(bestTimeS, segment.Points.FindFastestTimeS(distance.DistanceM))
				}
			}
			if !math.IsInf(bestTimeS, 1) {
				// Rounding to milliseconds lets equal efforts compare as equal.
				efforts = append(efforts, Effort{sport, distance.Key, math.Round(bestTimeS*1000) / 1000})
			}
		}
	}
	return efforts
}

// FindFastestTimeS returns the least elapsed time in which the track covers
// exactly distanceM, or +Inf when it is shorter. distanceM must be positive.
//
// Time is piecewise linear in distance, so the fastest window has at least one
// end on a point. One linear pass tries each point as the end, and another
// tries each as the start.
func (t Track) FindFastestTimeS(distanceM float64) float64 {
	isCovered := func(startIndex, endIndex int) bool {
		return t[endIndex].DistanceM-t[startIndex].DistanceM >= distanceM-distanceEpsilonM
	}
	bestTimeS := math.Inf(1)

	for startIndex, endIndex := 0, 1; endIndex < len(t); endIndex++ {
		if !isCovered(startIndex, endIndex) {
			continue
		}
		for isCovered(startIndex+1, endIndex) {
			startIndex++
		}
		startS := interpolateTimeS(t[startIndex], t[startIndex+1], t[endIndex].DistanceM-distanceM)
		bestTimeS = min(bestTimeS, t[endIndex].TimeS()-startS)
	}

	for startIndex, endIndex := len(t)-2, len(t)-1; startIndex >= 0; startIndex-- {
		if !isCovered(startIndex, endIndex) {
			continue
		}
		for isCovered(startIndex, endIndex-1) {
			endIndex--
		}
		endS := interpolateTimeS(t[endIndex-1], t[endIndex], t[startIndex].DistanceM+distanceM)
		bestTimeS = min(bestTimeS, endS-t[startIndex].TimeS())
	}
	return bestTimeS
}

// interpolateTimeS requires from.DistanceM < to.DistanceM.
func interpolateTimeS(from, to Point, distanceM float64) float64 {
	fraction := (distanceM - from.DistanceM) / (to.DistanceM - from.DistanceM)
	return from.TimeS() + min(max(fraction, 0), 1)*(to.TimeS()-from.TimeS())
}
