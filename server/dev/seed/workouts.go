package seed

import "paceflock/server/internal/track"

// workout is a kind of session on one of the demo routes.
type workout struct {
	mode      track.Mode
	routeName string
	titles    []string
	startHour int
	// paceFactor multiplies the athlete's easy running pace.
	paceFactor float64

	lapCount int
	// outAndBackM, when set, is the approximate length of a workout that turns around on the route.
	outAndBackM float64
	// cooldownWalkM is the length of a final walk segment.
	cooldownWalkM float64
}

func listEasyRuns() []workout {
	return []workout{
		{mode: track.ModeRun, routeName: twoBridges, startHour: 6, paceFactor: 1.02, titles: []string{"Easy bridges", "Sunrise shakeout", "Bridges before work"}},
		{mode: track.ModeRun, routeName: riverside, startHour: 18, paceFactor: 1, titles: []string{"Riverside reset", "After-work miles", "Chatty river run"}},
		{mode: track.ModeRun, routeName: heronLakeLoop, startHour: 7, paceFactor: 1.05, lapCount: 3, titles: []string{"Three laps of the lake", "Recovery laps"}},
		{mode: track.ModeRun, routeName: parkAndRiver, startHour: 7, paceFactor: 1.01, outAndBackM: 8000, titles: []string{"Up to the park", "Coffee run"}},
	}
}

func listFastRuns() []workout {
	return []workout{
		{mode: track.ModeRun, routeName: riverside, startHour: 6, paceFactor: 0.92, titles: []string{"Riverside strides", "River fartlek"}},
		{mode: track.ModeRun, routeName: parkAndRiver, startHour: 6, paceFactor: 0.91, titles: []string{"Steady 10K", "Park progression", "Threshold in the park"}},
		{mode: track.ModeRun, routeName: twoBridges, startHour: 18, paceFactor: 0.9, titles: []string{"Bridge to bridge, hard", "5K time trial"}},
		{mode: track.ModeRun, routeName: heronLakeLoop, startHour: 19, paceFactor: 0.92, lapCount: 3, cooldownWalkM: 800, titles: []string{"Heron Lake intervals", "Lake repeats"}},
	}
}

func listLongRuns() []workout {
	return []workout{
		{mode: track.ModeRun, routeName: harbourHalf, startHour: 8, paceFactor: 1, titles: []string{"Harbour long run", "The big loop"}},
		{mode: track.ModeRun, routeName: harbourHalf, startHour: 8, paceFactor: 1.04, outAndBackM: 15_000, cooldownWalkM: 600, titles: []string{"Long and slow", "Out to the docks"}},
		{mode: track.ModeRun, routeName: parkAndRiver, startHour: 9, paceFactor: 1.02, titles: []string{"Park and river with friends", "Brunch miles"}},
	}
}

func listWalks() []workout {
	return []workout{
		{mode: track.ModeWalk, routeName: heronLakeLoop, startHour: 12, paceFactor: 2.05, titles: []string{"Lunch walk", "Heron spotting", "Walk and talk"}},
		{mode: track.ModeWalk, routeName: twoBridges, startHour: 17, paceFactor: 2, titles: []string{"Rest day stroll", "Sunset over the bridges"}},
	}
}

func listRides() []workout {
	return []workout{
		{mode: track.ModeRide, routeName: summitCircuit, startHour: 9, paceFactor: 0.43, titles: []string{"Summit circuit", "Hills and a pastry"}},
		{mode: track.ModeRide, routeName: harbourHalf, startHour: 16, paceFactor: 0.45, titles: []string{"Harbour spin", "Easy wheels"}},
	}
}
