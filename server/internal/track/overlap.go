package track

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

const (
	minSharedTimeRatio = 0.5
	maxSeparationM     = 500
)

// IsSameEffort reports whether two devices recorded one effort: both were
// moving, in the same area, for at least half of the shorter moving time.
// offsetMs is the start of second minus the start of first.
//
// Comparing moving time keeps a session that was paused all day apart from
// another one recorded during the pause.
func IsSameEffort(first, second Track, offsetMs int64) bool {
	if len(first) == 0 || len(second) == 0 {
		return false
	}
	firstShared := first.slicePeriod(second[0].TimeMs+offsetMs, second.Last().TimeMs+offsetMs)
	secondShared := second.slicePeriod(first[0].TimeMs-offsetMs, first.Last().TimeMs-offsetMs)
	sharedTimeS := min(firstShared.measureMovingTimeS(), secondShared.measureMovingTimeS())
	shorterTimeS := min(first.measureMovingTimeS(), second.measureMovingTimeS())
	if sharedTimeS == 0 || sharedTimeS < shorterTimeS*minSharedTimeRatio {
		return false
	}
	return geo.BoundPad(firstShared.computeBound(), maxSeparationM).Intersects(secondShared.computeBound())
}

func (t Track) slicePeriod(startMs, endMs int64) Track {
	return t.TrimAfter(endMs)[len(t.TrimAfter(startMs-1)):]
}

func (t Track) measureMovingTimeS() float64 {
	if len(t) == 0 {
		return 0
	}
	return t.Last().MovingTimeS - t[0].MovingTimeS
}

func (t Track) computeBound() orb.Bound {
	bound := t[0].Position().Bound()
	for _, point := range t {
		bound = bound.Extend(point.Position())
	}
	return bound
}
