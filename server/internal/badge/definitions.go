package badge

// Category groups badges in the app, and selects their medal.
type Category string

// The categories.
const (
	CategoryDistance    Category = "distance"
	CategorySpeed       Category = "speed"
	CategoryConsistency Category = "consistency"
	CategoryCrews       Category = "crews"
)

// Definition is a badge. It is earned by the session with which Metric first reaches Target.
type Definition struct {
	// Key is stored, so it is never renamed.
	Key      string
	Category Category
	Metric   Metric
	// Target is 0 when any value earns the badge.
	Target float64
	// IsRecord moves the badge to each later session that improves Metric.
	IsRecord bool
	Name     string
	// Inscription is the text on the medal. When it is empty, the app shows the metric's value.
	Inscription string
	Criteria    string
}

func listDefinitions() []Definition {
	const milestone, record = false, true
	return []Definition{
		{"longest_run", CategoryDistance, longestRunM, 1000, record, "Longest run", "", "Run farther than ever before."},
		{"first_10k", CategoryDistance, longestRunM, 10_000, milestone, "First 10K", "10K", "Run a 10K in one session."},
		{"first_half", CategoryDistance, longestRunM, 21_097.5, milestone, "First half", "21K", "Run a half marathon in one session."},
		{"first_marathon", CategoryDistance, longestRunM, 42_195, milestone, "First marathon", "42K", "Run a marathon in one session."},
		{"century_ride", CategoryDistance, longestRideM, 100_000, milestone, "Century ride", "100", "Ride 100 km (62.1 mi) in one session."},
		{"distance_500k", CategoryDistance, totalDistanceM, 500_000, milestone, "500 km club", "500", "Cover 500 km (310.7 mi) across all your sessions."},
		{"everest", CategoryDistance, totalElevGainM, 8849, milestone, "Everest", "8849", "Climb the height of Mount Everest across all your sessions."},

		{"fastest_5k", CategorySpeed, best5KS, 0, record, "Fastest 5K", "5K", "Run a 5K faster than ever before."},
		{"5k_in_25", CategorySpeed, best5KS, 25 * 60, milestone, "5K in 25", "25′", "Run a 5K in 25 minutes or less."},
		{"10k_in_50", CategorySpeed, best10KS, 50 * 60, milestone, "10K in 50", "50′", "Run a 10K in 50 minutes or less."},
		{"half_in_120", CategorySpeed, bestHalfS, 120 * 60, milestone, "Two-hour half", "2 h", "Run a half marathon in two hours or less."},

		{"first_session", CategoryConsistency, sessionCount, 1, milestone, "Off the mark", "1st", "Finish your first run, walk or ride."},
		{"consistent_week", CategoryConsistency, activeDayCount, 5, milestone, "Consistent week", "5/7", "Be active on 5 days of one week, Monday to Sunday."},
		{"streak_12", CategoryConsistency, streakWeekCount, 12, milestone, "12-week streak", "12", "Finish a session every week for 12 weeks in a row."},
		{"sessions_100", CategoryConsistency, sessionCount, 100, milestone, "100 sessions", "100", "Finish 100 runs, walks or rides."},

		{"crew_first", CategoryCrews, crewSessionCount, 1, milestone, "In formation", "+1", "Record a session while you’re in a crew with someone."},
		{"crew_25", CategoryCrews, crewSessionCount, 25, milestone, "Crew regular", "25", "Record 25 sessions while you’re in a crew with someone."},
		{"crewmates_30", CategoryCrews, crewmateCount, 30, milestone, "Big flock", "+30", "Record a session while you have 30 crewmates, across all your crews."},
	}
}

func (d Definition) isMet(value float64) bool {
	if value == d.Metric.getEmptyValue() {
		return false
	}
	if d.Metric.GetUnit() == UnitTime {
		return d.Target == 0 || value <= d.Target
	}
	return value >= d.Target
}

// computeProgress returns a fraction that is 1 only when the badge is earned.
func (d Definition) computeProgress(value float64) float64 {
	switch {
	case d.isMet(value):
		return 1
	case d.Metric.GetUnit() == UnitTime:
		return d.Target / value
	default:
		return value / d.Target
	}
}

// scanResult is the outcome of a run of periods for one badge.
type scanResult struct {
	// earningIndex is the period that earned the badge, or -1.
	earningIndex int
	// valueBefore is the metric's value before that period, and finalValue after all periods.
	valueBefore, finalValue float64
}

// scanPeriods accumulates the metric from initialValue over periods, which are in time order.
func (d Definition) scanPeriods(initialValue float64, periods []period) scanResult {
	result := scanResult{earningIndex: -1, finalValue: initialValue}
	for index := range periods {
		previous := result.finalValue
		result.finalValue = d.Metric.combineValues(previous, periods[index].values[d.Metric])
		if result.finalValue != previous && d.isMet(result.finalValue) && (d.IsRecord || !d.isMet(previous)) {
			result.earningIndex, result.valueBefore = index, previous
		}
	}
	return result
}
