package privacytest

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/twpayne/go-polyline"

	"paceflock/server/internal/model"
)

func TestEveryEncodingOfLeakIsDetected(t *testing.T) {
	circle := model.Circle{Lat: 39.74, Lng: -105, RadiusM: 400}
	crossing := polyline.EncodeCoords([][]float64{{39.73, -105}, {39.75, -105}})

	for _, document := range []string{
		`{"position": {"lat": 39.741, "lng": -105}}`,
		`{"items": [{"meetLat": 39.741, "meetLng": -105}]}`,
		`{"lat": [39.73, 39.75], "lng": [-105, -105], "lineStartIndexes": [0]}`,
		fmt.Sprintf(`{"polyline": %q}`, crossing),
		fmt.Sprintf(`{"items": [{"session": {"polylines": [%q]}}]}`, crossing),
	} {
		geometries := findGeometries(t, []byte(document))

		require.Len(t, geometries, 1, document)
		assert.Negative(t, measureClearanceM(circle, geometries[0].line), document)
	}
}
