package seed

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"math"
	"math/rand/v2"
	"sort"

	"paceflock/server/internal/track"
)

//go:embed demo-routes.json
var demoRoutesJSON []byte

// The names in demo-routes.json.
const (
	heronLakeLoop = "Heron Lake Loop"
	twoBridges    = "Two Bridges 5K"
	riverside     = "Riverside Out and Back"
	parkAndRiver  = "Park and River 10K"
	harbourHalf   = "Harbour Half"
	summitCircuit = "Summit Circuit"
)

const (
	pointIntervalS = 5
	walkPaceSPerKm = 640
)

// loadCourses returns the geometry of each demo route by name. Every one is a loop.
func loadCourses() (map[string]track.Track, error) {
	var routes []struct {
		Name   string
		Points [][3]float64
	}
	if err := json.Unmarshal(demoRoutesJSON, &routes); err != nil {
		return nil, fmt.Errorf("parse demo-routes.json: %w", err)
	}
	courses := map[string]track.Track{}
	for _, route := range routes {
		var course track.Track
		for index, values := range route.Points {
			point := track.Point{Lat: values[0], Lng: values[1], AltM: &values[2]}
			if index > 0 {
				point.DistanceM = course.Last().DistanceM + track.MeasureDistanceM(course.Last(), point)
			}
			course = append(course, point)
		}
		courses[route.Name] = course
	}
	return courses, nil
}

// simulateWorkout returns what a phone would have measured during a workout.
func simulateWorkout(random *rand.Rand, course track.Track, w workout, paceSPerKm float64) (track.Track, []track.Segment) {
	totalM := course.Last().DistanceM * float64(max(w.lapCount, 1))
	if w.outAndBackM > 0 {
		totalM = w.outAndBackM * (0.9 + 0.2*random.Float64())
	}
	phase := random.Float64() * 2 * math.Pi

	points := track.Track{interpolateCourse(course, 0)}
	points[0].StartsLine = true
	segments := []track.Segment{{Mode: w.mode}}
	grade := 0.0
	for previous := points[0]; previous.DistanceM < totalM; previous = points.Last() {
		if len(segments) == 1 && previous.DistanceM > totalM-w.cooldownWalkM {
			segments = append(segments, track.Segment{Mode: track.ModeWalk, StartS: previous.TimeS()})
			paceSPerKm = walkPaceSPerKm
		}
		// Pace drifts slowly and follows the hills, so that splits differ.
		paceFactor := 1 + 0.035*math.Sin(phase+previous.DistanceM/700) + 2*min(max(grade, -0.1), 0.1)
		distanceM := min(previous.DistanceM+pointIntervalS*1000/(paceSPerKm*paceFactor), totalM)
		courseM := distanceM
		if w.outAndBackM > 0 {
			courseM = min(distanceM, totalM-distanceM)
		}

		point := interpolateCourse(course, courseM)
		climbM := *point.AltM - *previous.AltM
		grade = climbM / (distanceM - previous.DistanceM)
		point.TimeMs = previous.TimeMs + pointIntervalS*1000
		point.DistanceM = distanceM
		point.MovingTimeS = point.TimeS()
		point.ElevGainM = previous.ElevGainM + max(climbM, 0)
		points = append(points, point)
		segments[len(segments)-1].EndS = point.TimeS()
	}
	return points, segments
}

func interpolateCourse(course track.Track, distanceM float64) track.Point {
	distanceM = math.Mod(distanceM, course.Last().DistanceM)
	index := sort.Search(len(course), func(index int) bool { return course[index].DistanceM > distanceM })
	from, to := course[index-1], course[index]
	fraction := (distanceM - from.DistanceM) / (to.DistanceM - from.DistanceM)
	return track.Point{
		Lat:       from.Lat + (to.Lat-from.Lat)*fraction,
		Lng:       from.Lng + (to.Lng-from.Lng)*fraction,
		AltM:      new(*from.AltM + (*to.AltM-*from.AltM)*fraction),
		AccuracyM: new(5.0),
	}
}
