package track

const (
	// The reported distance may exceed the length of the drawn line by this
	// ratio and margin, since a line through sparse points cuts corners.
	maxDistanceRatio = 1.15
	distanceMarginM  = 100

	movingTimeMarginS = 5
	// jumpMarginM allows for the position error of two consecutive fixes.
	jumpMarginM = 60
)

// speedLimit is the highest credible average speed over distanceM.
type speedLimit struct {
	distanceM float64
	speedMPS  float64
}

// listSpeedLimits returns the limits of a mode, shortest distance first. The
// first is the speed at which the phone drops a fix. The others lie above the
// world records, so they reject vehicles and never an athlete. A walk has the
// limits of a run because people break into a run without switching mode.
func listSpeedLimits(mode Mode) []speedLimit {
	if mode == ModeRide {
		return []speedLimit{{1000, 35}, {5000, 30}, {40_000, 22}}
	}
	return []speedLimit{{300, 20}, {1000, 9}, {5000, 7.5}}
}

// IsPlausible reports whether the track's totals agree with its positions and
// times, and whether a person could have covered each segment in its mode.
func (t Track) IsPlausible(segments []SegmentTrack) bool {
	totals := t.Last()
	if totals.DistanceM > t.measurePathM()*maxDistanceRatio+distanceMarginM {
		return false
	}
	if totals.MovingTimeS > totals.TimeS()+movingTimeMarginS {
		return false
	}
	for _, segment := range segments {
		limits := listSpeedLimits(segment.Mode)
		if segment.Points.hasJump(limits[0].speedMPS) {
			return false
		}
		for _, limit := range limits {
			if segment.exceedsLimit(limit) {
				return false
			}
		}
	}
	return true
}

func (s SegmentTrack) exceedsLimit(limit speedLimit) bool {
	if s.DistanceM < limit.distanceM {
		return false
	}
	// Ranks use moving time and best efforts use elapsed time, so both are checked.
	return s.DistanceM > s.MovingTimeS*limit.speedMPS ||
		limit.distanceM > s.Points.FindFastestTimeS(limit.distanceM)*limit.speedMPS
}

// hasJump ignores steps that add no distance: the phone produces one when it
// re-anchors after a wrong fix.
func (t Track) hasJump(maxSpeedMPS float64) bool {
	for index := 1; index < len(t); index++ {
		from, to := t[index-1], t[index]
		if to.StartsLine || to.DistanceM == from.DistanceM {
			continue
		}
		if MeasureDistanceM(from, to) > (to.TimeS()-from.TimeS())*maxSpeedMPS+jumpMarginM {
			return true
		}
	}
	return false
}
