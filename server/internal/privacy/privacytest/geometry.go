package privacytest

import (
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"
	"github.com/twpayne/go-polyline"
)

// geometry is a line, or a single coordinate, at a path of a JSON document.
type geometry struct {
	path string
	line orb.LineString
}

// findGeometries recognizes, at any depth, the API's three encodings: a pair of numbers (lat and
// lng, meetLat and meetLng), a pair of parallel arrays, and strings under a key with "polyline".
func findGeometries(tb testing.TB, document []byte) []geometry {
	tb.Helper()
	var root any
	require.NoError(tb, json.Unmarshal(document, &root), "decode %.1000s", document)

	var geometries []geometry
	var visitValue func(path, key string, value any)
	visitValue = func(path, key string, value any) {
		switch typed := value.(type) {
		case map[string]any:
			for childKey, child := range typed {
				for _, line := range readCoordinates(typed, childKey) {
					geometries = append(geometries, geometry{path + "." + childKey, line})
				}
				visitValue(path+"."+childKey, childKey, child)
			}
		case []any:
			for index, child := range typed {
				visitValue(fmt.Sprintf("%s[%d]", path, index), key, child)
			}
		case string:
			if typed != "" && strings.Contains(strings.ToLower(key), "polyline") {
				geometries = append(geometries, geometry{path, decodeLine(tb, typed)})
			}
		}
	}
	visitValue("$", "", root)
	return geometries
}

// readCoordinates returns nil unless latKey names a latitude whose longitude is also in object.
func readCoordinates(object map[string]any, latKey string) []orb.LineString {
	lngKey := strings.NewReplacer("latitude", "longitude", "Latitude", "Longitude", "lat", "lng", "Lat", "Lng").Replace(latKey)
	if lngKey == latKey {
		return nil
	}
	lats, lngs := readNumbers(object[latKey]), readNumbers(object[lngKey])
	lineStartIndexes := readNumbers(object["lineStartIndexes"])
	var lines []orb.LineString
	for index := range min(len(lats), len(lngs)) {
		if index == 0 || slices.Contains(lineStartIndexes, float64(index)) {
			lines = append(lines, nil)
		}
		lines[len(lines)-1] = append(lines[len(lines)-1], orb.Point{lngs[index], lats[index]})
	}
	return lines
}

func readNumbers(value any) []float64 {
	items, isArray := value.([]any)
	if !isArray {
		items = []any{value}
	}
	var numbers []float64
	for _, item := range items {
		if number, isNumber := item.(float64); isNumber {
			numbers = append(numbers, number)
		}
	}
	return numbers
}

func decodeLine(tb testing.TB, encoded string) orb.LineString {
	tb.Helper()
	coordinates, _, err := polyline.DecodeCoords([]byte(encoded))
	require.NoError(tb, err)
	line := make(orb.LineString, len(coordinates))
	for index, coordinate := range coordinates {
		line[index] = orb.Point{coordinate[1], coordinate[0]}
	}
	return line
}
