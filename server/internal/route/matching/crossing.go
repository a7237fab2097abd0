package matching

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"paceflock/server/internal/track"
)

const (
	// crossingMarginM is the GPS error within which two approaches to a point count as equally close.
	crossingMarginM = 10
	// offsetEpsilonM absorbs the floating-point error between the points of a standstill.
	offsetEpsilonM = 0.001
)

// approach is the point of one edge of a track that is nearest to a target.
type approach struct {
	track.Point
	// sampleIndex is the sample at which the edge ends.
	sampleIndex int
	offsetM     float64
}

// crossing is where a track passes the start or the finish of a route.
type crossing struct {
	sampleIndex int
	timeS       float64
	distanceM   float64
}

// findStartCrossings returns the last crossing of each visit to target.
func findStartCrossings(samples []sample, target orb.Point) []crossing {
	var crossings []crossing
	for _, visit := range findVisits(samples, target) {
		slices.Reverse(visit)
		crossings = append(crossings, selectCrossing(visit))
	}
	return crossings
}

// findFinishCrossings returns the first crossing of each visit to target.
func findFinishCrossings(samples []sample, target orb.Point) []crossing {
	var crossings []crossing
	for _, visit := range findVisits(samples, target) {
		crossings = append(crossings, selectCrossing(visit))
	}
	return crossings
}

// findVisits returns each run of consecutive edges that come within ToleranceM of target.
func findVisits(samples []sample, target orb.Point) [][]approach {
	var visits [][]approach
	isVisiting := false
	for index := 1; index < len(samples); index++ {
		from, to := &samples[index-1], &samples[index]
		if to.StartsLine {
			continue
		}
		fraction, offsetM := projectOnEdge(from.position, to.position, target)
		if offsetM > ToleranceM {
			isVisiting = false
			continue
		}
		if !isVisiting {
			visits, isVisiting = append(visits, nil), true
		}
		nearest := approach{interpolatePoint(from.Point, to.Point, fraction), index, offsetM}
		visits[len(visits)-1] = append(visits[len(visits)-1], nearest)
	}
	return visits
}

func projectOnEdge(from, to, target orb.Point) (fraction, offsetM float64) {
	dx, dy := to.X()-from.X(), to.Y()-from.Y()
	if squaredLength := dx*dx + dy*dy; squaredLength > 0 {
		fraction = min(max(((target.X()-from.X())*dx+(target.Y()-from.Y())*dy)/squaredLength, 0), 1)
	}
	return fraction, planar.Distance(orb.Point{from.X() + dx*fraction, from.Y() + dy*fraction}, target)
}

// selectCrossing returns the first local minimum of offsetM that is about as close as any. visit
// must begin at its end that is inside the pass.
func selectCrossing(visit []approach) crossing {
	closest := slices.MinFunc(visit, func(a, b approach) int { return cmp.Compare(a.offsetM, b.offsetM) })
	index := slices.IndexFunc(visit, func(a approach) bool { return a.offsetM <= closest.offsetM+crossingMarginM })
	for next := index + 1; next < len(visit) && visit[next].offsetM <= visit[index].offsetM+offsetEpsilonM; next++ {
		if visit[next].offsetM < visit[index].offsetM-offsetEpsilonM {
			index = next
		}
	}
	// Only moving time counts within the visit, so waiting a step past the start line costs nothing.
	timeS := visit[0].TimeS() + visit[index].MovingTimeS - visit[0].MovingTimeS
	return crossing{visit[index].sampleIndex, timeS, visit[index].DistanceM}
}
