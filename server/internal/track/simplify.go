package track

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/orb/simplify"
	"github.com/twpayne/go-polyline"
)

const (
	metersPerKilometer = 1000
	metersPerMile      = 1609.34
	metersPerDegree    = orb.EarthRadius * math.Pi / 180

	minToleranceM = 3
	// maxSimplifierInputCount bounds Douglas-Peucker, whose worst case is quadratic.
	maxSimplifierInputCount = 5000

	compactShapePointCount  = 800
	compactSamplePointCount = 400
)

// Simplify returns at most maxPointCount of the track's points that preserve
// its shape. Lines shorter than the tolerance that this takes are omitted.
func (t Track) Simplify(maxPointCount int) Track {
	lines := t.SplitLines()
	lineLengthsM := make([]float64, len(lines))
	totalLengthM := 0.0
	for index, line := range lines {
		lineLengthsM[index] = line.measurePathM()
		totalLengthM += lineLengthsM[index]
	}
	spacingM := totalLengthM / maxSimplifierInputCount
	for toleranceM := max(minToleranceM, spacingM/2); ; toleranceM *= 2 {
		var simplified Track
		for index, line := range lines {
			if lineLengthsM[index] >= toleranceM {
				simplified = append(simplified, simplifyLine(line, spacingM, toleranceM)...)
			}
		}
		if len(simplified) <= maxPointCount {
			return simplified
		}
	}
}

func simplifyLine(line Track, spacingM, toleranceM float64) Track {
	projected := projectLine(line)
	spaced := simplify.Radial(planar.Distance, spacingM).LineString(projected.Clone())
	vertices := simplify.DouglasPeucker(toleranceM).LineString(spaced)

	// orb returns coordinates only. They are a subsequence of its input, which
	// identifies the points that they came from.
	simplified := Track{line[0]}
	index := 0
	for _, vertex := range vertices[1 : len(vertices)-1] {
		index++
		for projected[index] != vertex {
			index++
		}
		simplified = append(simplified, line[index])
	}
	return append(simplified, line.Last())
}

// projectLine maps a line to meters east and north of its first point.
func projectLine(line Track) orb.LineString {
	origin := line[0]
	metersPerLngDegree := metersPerDegree * math.Cos(origin.Lat*math.Pi/180)
	projected := make(orb.LineString, len(line))
	for index, point := range line {
		// The remainder keeps a line continuous across the antimeridian.
		lngOffset := math.Remainder(point.Lng-origin.Lng, 360)
		projected[index] = orb.Point{lngOffset * metersPerLngDegree, (point.Lat - origin.Lat) * metersPerDegree}
	}
	return projected
}

// Compact returns the points that a review of the session needs: its shape,
// evenly spaced samples for charts, and both neighbors of every line break,
// segment boundary, kilometer and mile. Totals, segments and splits derived from
// the result equal those of the full track.
func (t Track) Compact(segments []Segment) Track {
	if len(t) <= compactSamplePointCount {
		return t
	}
	isKept := map[int64]bool{t.Last().TimeMs: true}
	for _, point := range t.Simplify(compactShapePointCount) {
		isKept[point.TimeMs] = true
	}
	for _, segment := range segments {
		index := len(t.TrimAfter(segment.startMs()))
		isKept[t[max(index-1, 0)].TimeMs], isKept[t[min(index, len(t)-1)].TimeMs] = true, true
	}
	for sampleIndex := range compactSamplePointCount {
		isKept[t[sampleIndex*len(t)/compactSamplePointCount].TimeMs] = true
	}
	for index := 1; index < len(t); index++ {
		from, to := t[index-1], t[index]
		if to.StartsLine || crossesSplit(from, to, metersPerKilometer) || crossesSplit(from, to, metersPerMile) {
			isKept[from.TimeMs], isKept[to.TimeMs] = true, true
		}
	}

	compacted := make(Track, 0, len(isKept))
	for _, point := range t {
		if isKept[point.TimeMs] {
			compacted = append(compacted, point)
		}
	}
	return compacted
}

func crossesSplit(from, to Point, splitLengthM float64) bool {
	return math.Floor(from.DistanceM/splitLengthM) != math.Floor(to.DistanceM/splitLengthM)
}

// EncodePolylines returns one encoded polyline (precision 5) for each line.
func (t Track) EncodePolylines() []string {
	polylines := []string{}
	for _, line := range t.SplitLines() {
		coordinates := make([][]float64, len(line))
		for index, point := range line {
			coordinates[index] = []float64{point.Lat, point.Lng}
		}
		polylines = append(polylines, string(polyline.EncodeCoords(coordinates)))
	}
	return polylines
}
