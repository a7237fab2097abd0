// Package privacytest checks that what another user receives reveals nothing inside a zone.
//
//	run := privacytest.ShareHomeRun(ana, startedAt, oapi.SessionVisibilityPublic)
//	hidden := privacytest.SetHomeZone(t, server, ana)
//	privacytest.RequireClipped(t, hidden, ben.Get(sessiontest.GetPath(run.ID)).Body)
package privacytest

import (
	"math"
	"net/http"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/model"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

// The home is where tracktest.Start begins.
const (
	HomeLat     = 39.74
	HomeLng     = -105
	ZoneRadiusM = 400
)

// BuildHomeRun returns a run of 8,120 m in 2,456 s that starts at the home, crosses it halfway and
// ends there: out and back to the north, then to the south.
func BuildHomeRun() *tracktest.Builder {
	return tracktest.StartAt(track.ModeRun, HomeLat, HomeLng).
		Move(2030, 614).SetBearing(180).Move(4060, 1228).SetBearing(0).Move(2030, 614)
}

// ShareHomeRun uploads BuildHomeRun with the given visibility.
func ShareHomeRun(owner *apitest.Client, startedAt time.Time, visibility oapi.SessionVisibility) oapi.Session {
	return ShareRecording(owner, BuildHomeRun(), startedAt, visibility)
}

// ShareRecording uploads a session with the given visibility and returns the owner's view of it.
func ShareRecording(owner *apitest.Client, recording *tracktest.Builder, startedAt time.Time, visibility oapi.SessionVisibility) oapi.Session {
	stored := sessiontest.NewUpload(recording, startedAt).Send(owner)
	return apitest.Decode[oapi.Session](owner.Patch(sessiontest.GetPath(stored.ID), apitest.JSON{"visibility": visibility}))
}

// SetHomeZone gives owner a zone around the home and returns the hidden circle, which contains it.
func SetHomeZone(tb testing.TB, server *apitest.Server, owner *apitest.Client) model.Circle {
	tb.Helper()
	return SetZone(tb, server, owner, oapi.PrivacyZone{Lat: HomeLat, Lng: HomeLng, RadiusM: ZoneRadiusM})
}

// SetZone is SetHomeZone with a chosen zone.
func SetZone(tb testing.TB, server *apitest.Server, owner *apitest.Client, zone oapi.PrivacyZone) model.Circle {
	tb.Helper()
	owner.Patch("/me", apitest.JSON{"privacyZone": zone}).RequireStatus(http.StatusOK)
	var user model.User
	require.NoError(tb, server.DB.Take(&user, "id = ?", owner.ID).Error)
	return *user.HiddenCircle()
}

// RequireNothingInside fails the test when a JSON response or socket message holds a coordinate,
// or any part of a line, inside circle.
func RequireNothingInside(tb testing.TB, circle model.Circle, document []byte) {
	tb.Helper()
	for _, geometry := range findGeometries(tb, document) {
		require.GreaterOrEqual(tb, measureClearanceM(circle, geometry.line), 0.0,
			"%s is inside the circle in %.1000s", geometry.path, document)
	}
}

// RequireClipped is RequireNothingInside for a document that must still show some geometry, so
// that an error or an empty list cannot pass.
func RequireClipped(tb testing.TB, circle model.Circle, document []byte) {
	tb.Helper()
	require.NotEmpty(tb, findGeometries(tb, document), "no coordinate or line in %.1000s", document)
	RequireNothingInside(tb, circle, document)
}

// measureClearanceM returns the distance from the edge of circle to line, which is negative when
// line enters it. It samples every meter, so that it shares no geometry code with package privacy.
func measureClearanceM(circle model.Circle, line orb.LineString) float64 {
	center := orb.Point{circle.Lng, circle.Lat}
	minDistanceM := math.Inf(1)
	for index, to := range line {
		from := line[max(0, index-1)]
		stepCount := math.Max(1, math.Ceil(geo.DistanceHaversine(from, to)))
		for step := 0.0; step <= stepCount; step++ {
			sample := orb.Point{
				from.Lon() + math.Remainder(to.Lon()-from.Lon(), 360)*step/stepCount,
				from.Lat() + (to.Lat()-from.Lat())*step/stepCount,
			}
			minDistanceM = min(minDistanceM, geo.DistanceHaversine(center, sample))
		}
	}
	return minDistanceM - circle.RadiusM
}
