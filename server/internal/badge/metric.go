package badge

import "math"

// Metric is a quantity that accumulates over an athlete's sessions.
type Metric int

// The metrics before streakWeekCount are in the order of metricColumns.
const (
	sessionCount Metric = iota
	activeDayCount
	totalDistanceM
	totalElevGainM
	longestRunM
	longestRideM
	best5KS
	best10KS
	bestHalfS
	crewSessionCount
	crewmateCount
	// streakWeekCount is not stored, because a change to one week affects all later weeks.
	streakWeekCount
	metricCount
)

// Unit tells the app how to format the values of a Metric.
type Unit string

// The units. Distance and elevation are in meters, and time is in seconds.
const (
	UnitDistance  Unit = "distance"
	UnitElevation Unit = "elevation"
	UnitTime      Unit = "time"
	UnitSessions  Unit = "sessions"
	UnitDays      Unit = "days"
	UnitWeeks     Unit = "weeks"
	UnitCrewmates Unit = "crewmates"
)

// GetUnit returns the unit of the metric's values.
func (m Metric) GetUnit() Unit {
	switch m {
	case totalDistanceM, longestRunM, longestRideM:
		return UnitDistance
	case totalElevGainM:
		return UnitElevation
	case best5KS, best10KS, bestHalfS:
		return UnitTime
	case activeDayCount:
		return UnitDays
	case streakWeekCount:
		return UnitWeeks
	case crewmateCount:
		return UnitCrewmates
	default:
		return UnitSessions
	}
}

// IsTotal reports whether the metric is a sum. Any other metric keeps its best value.
func (m Metric) IsTotal() bool {
	return m == sessionCount || m == crewSessionCount || m == totalDistanceM || m == totalElevGainM
}

// getEmptyValue returns the value for no sessions.
func (m Metric) getEmptyValue() float64 {
	if m.GetUnit() == UnitTime {
		return math.Inf(1)
	}
	return 0
}

func (m Metric) combineValues(first, second float64) float64 {
	switch {
	case m.IsTotal():
		return first + second
	case m.GetUnit() == UnitTime:
		return min(first, second)
	default:
		return max(first, second)
	}
}
