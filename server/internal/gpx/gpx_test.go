package gpx_test

import (
	"encoding/xml"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/gpx"
	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

type document struct {
	XMLName  xml.Name `xml:"http://www.topografix.com/GPX/1/1 gpx"`
	Name     string   `xml:"trk>name"`
	Type     string   `xml:"trk>type"`
	Segments []struct {
		Points []point `xml:"trkpt"`
	} `xml:"trk>trkseg"`
}

type point struct {
	Lat       string `xml:"lat,attr"`
	Lon       string `xml:"lon,attr"`
	Elevation string `xml:"ele"`
	Time      string `xml:"time"`
}

func decodeDocument(t *testing.T, data []byte) document {
	t.Helper()
	var decoded document
	require.NoError(t, xml.Unmarshal(data, &decoded))
	return decoded
}

func TestTitleStaysText(t *testing.T) {
	session := &model.Session{Title: `Hills <&" ]]> 🏃`}

	assert.Equal(t, session.Title, decodeDocument(t, gpx.EncodeSession(session, nil)).Name)
}

func TestPauseStartsATrackSegment(t *testing.T) {
	recording := tracktest.Run(100, 30).Pause(500, 60).Move(100, 30)

	assert.Len(t, decodeDocument(t, gpx.EncodeSession(&model.Session{}, recording.Points)).Segments, 2)
}

func TestPointHasPlainDecimalsAndUTCTime(t *testing.T) {
	session := &model.Session{StartedAt: time.Date(2026, time.March, 2, 8, 0, 0, 0, time.FixedZone("", 3600))}
	points := track.Track{{TimeMs: 1500, Lat: 51.4779, Lng: -0.000001, AltM: new(46.5)}}

	decoded := decodeDocument(t, gpx.EncodeSession(session, points))

	expected := point{Lat: "51.4779", Lon: "-0.000001", Elevation: "46.5", Time: "2026-03-02T07:00:01.5Z"}
	assert.Equal(t, []point{expected}, decoded.Segments[0].Points)
}

func TestRouteHasASportAndNoTimes(t *testing.T) {
	decoded := decodeDocument(t, gpx.EncodeRoute("Loop", track.ModeRide, track.Track{{Lat: 45, Lng: 7}}))

	assert.Equal(t, "cycling", decoded.Type)
	assert.Equal(t, []point{{Lat: "45", Lon: "7"}}, decoded.Segments[0].Points)
}
