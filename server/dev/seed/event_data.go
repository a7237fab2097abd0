package seed

import (
	"time"

	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
)

// demoEvent meets at the start of its course.
type demoEvent struct {
	title, description, host, crew string
	visibility                     model.EventVisibility
	course, meetLabel              string
	sport                          track.Mode
	distanceM                      float64
	paceSPerKm                     *float64
	weekday                        time.Weekday
	hour, minute                   int
	repeatsWeekly                  bool
	maxAttendees                   *int
	goingCount                     int
	isMayaGoing                    bool
	changedMeetLabel               string
	isCancelled                    bool
}

// demoEvents is in order of creation.
var demoEvents = []demoEvent{
	{
		title: "Long run, easy pace", host: "Maya", crew: "Dawn Patrol", visibility: model.EventVisibilityCrew,
		description: "Chatting pace the whole way. There is a water fountain at 8 km.",
		course:      harbourHalf, meetLabel: "Clock tower", sport: track.ModeRun, distanceM: 16000, paceSPerKm: new(350.0),
		weekday: time.Saturday, hour: 7, repeatsWeekly: true, goingCount: 9,
	},
	{
		title: "Harbour coffee ride", host: "Theo", crew: "Harbour Wheelers", visibility: model.EventVisibilityCrew,
		description: "Flat and steady, two abreast. Bring a spare tube.",
		course:      harbourHalf, meetLabel: "Ferry terminal", sport: track.ModeRide, distanceM: 48000, paceSPerKm: new(144.0),
		weekday: time.Sunday, hour: 10, repeatsWeekly: true, goingCount: 6,
	},
	{
		title: "Two Bridges social 5K", host: "Amara", visibility: model.EventVisibilityPublic,
		description: "Nobody gets left behind. Coffee after.",
		course:      twoBridges, meetLabel: "Boathouse steps", sport: track.ModeRun, distanceM: 5600, paceSPerKm: new(360.0),
		weekday: time.Saturday, hour: 9, maxAttendees: new(20), goingCount: 18,
	},
	{
		title: "Summit no-drop ride", host: "Mateo", visibility: model.EventVisibilityPublic,
		description: "We regroup at the top of every climb. Helmets and lights, please.",
		course:      summitCircuit, meetLabel: "Market square", sport: track.ModeRide, distanceM: 28200, paceSPerKm: new(160.0),
		weekday: time.Sunday, hour: 8, minute: 30, maxAttendees: new(8), goingCount: 8,
	},
	{
		title: "Heron Lake intervals", host: "Sami", visibility: model.EventVisibilityPublic,
		description: "Six times 800 m with a jog between, in three pace groups.",
		course:      heronLakeLoop, meetLabel: "Lake pavilion", sport: track.ModeRun, distanceM: 9000,
		weekday: time.Tuesday, hour: 19, repeatsWeekly: true, goingCount: 7,
	},
	{
		title: "Sunrise hill repeats", host: "Jonas", crew: "Dawn Patrol", visibility: model.EventVisibilityCrew,
		course: summitCircuit, meetLabel: "Market square", sport: track.ModeRun, distanceM: 8000,
		weekday: time.Monday, hour: 6, minute: 30, goingCount: 5, isMayaGoing: true, isCancelled: true,
	},
	{
		title: "Riverside walk and talk", host: "Greta", visibility: model.EventVisibilityPublic,
		description: "A lunch break on foot. Dogs and strollers are welcome.",
		course:      riverside, meetLabel: "Old mill", sport: track.ModeWalk, distanceM: 4000, paceSPerKm: new(690.0),
		weekday: time.Thursday, hour: 12, minute: 15, goingCount: 5,
	},
	{
		title: "Park and river tempo", host: "Amara", crew: "Dawn Patrol", visibility: model.EventVisibilityPublic,
		description: "Two easy, six at tempo, two easy. Guests are welcome.",
		course:      parkAndRiver, meetLabel: "East gate", sport: track.ModeRun, distanceM: 10500, paceSPerKm: new(310.0),
		weekday: time.Wednesday, hour: 6, minute: 30, goingCount: 11, isMayaGoing: true, changedMeetLabel: "East gate fountain",
	},
}
