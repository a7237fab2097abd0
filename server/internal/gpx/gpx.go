// Package gpx writes sessions and routes as GPX 1.1 documents.
package gpx

import (
	"bytes"
	"encoding/xml"
	"fmt"
	"strconv"
	"time"

	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
)

const (
	documentStart = xml.Header + `<gpx version="1.1" creator="Paceflock" xmlns="http://www.topografix.com/GPX/1/1"` +
		` xmlns:paceflock="urn:paceflock:gpx:1">` + "\n"
	documentEnd = "</trk>\n</gpx>\n"

	typicalPointBytes = 256
)

// EncodeSession returns a session, whose Segments must be loaded, with one track segment for each
// line. Its extensions hold the measured values, from which the app's import restores the session
// without measuring it again.
func EncodeSession(session *model.Session, points track.Track) []byte {
	var doc document
	doc.Grow(len(points) * typicalPointBytes)
	doc.WriteString(documentStart)
	fmt.Fprintf(&doc, "<metadata><time>%s</time></metadata>\n", formatTime(session.StartedAt))
	doc.writeTrackStart(session.Title, session.Sport)

	fmt.Fprintf(&doc, `<extensions><paceflock:session startedAt="%s" endedAt="%s" timeZone="%s" pointCount="%d">`,
		formatTime(session.StartedAt), formatTime(session.EndedAt), escapeText(session.TimeZone), len(points))
	for _, segment := range session.Segments {
		fmt.Fprintf(&doc, `<paceflock:segment mode="%s"`, segment.Mode)
		doc.writeNumber(` startS="`, segment.StartS, `"/>`)
	}
	doc.WriteString("</paceflock:session></extensions>\n")

	doc.writeLines(points, func(point track.Point) { doc.writeMeasurements(point, session.StartedAt) })
	doc.WriteString(documentEnd)
	return doc.Bytes()
}

// EncodeRoute returns a route as a track without times, because watches limit an rte element to a
// few dozen points.
func EncodeRoute(name string, sport track.Mode, points track.Track) []byte {
	var doc document
	doc.WriteString(documentStart)
	doc.writeTrackStart(name, sport)
	doc.writeLines(points, func(track.Point) {})
	doc.WriteString(documentEnd)
	return doc.Bytes()
}

// document appends its text directly: an account archive holds millions of points, and
// xml.Encoder would use reflection for each.
type document struct {
	bytes.Buffer
}

func (d *document) writeTrackStart(name string, sport track.Mode) {
	d.WriteString("<trk>\n")
	if name != "" {
		fmt.Fprintf(d, "<name>%s</name>\n", escapeText(name))
	}
	trackTypes := map[track.Mode]string{track.ModeRun: "running", track.ModeWalk: "walking", track.ModeRide: "cycling"}
	fmt.Fprintf(d, "<type>%s</type>\n", trackTypes[sport])
}

func (d *document) writeLines(points track.Track, writeDetails func(track.Point)) {
	for _, line := range points.SplitLines() {
		d.WriteString("<trkseg>\n")
		for _, point := range line {
			d.writeNumber(`<trkpt lat="`, point.Lat, `"`)
			d.writeNumber(` lon="`, point.Lng, `">`)
			if point.AltM != nil {
				d.writeNumber("<ele>", *point.AltM, "</ele>")
			}
			writeDetails(point)
			d.WriteString("</trkpt>\n")
		}
		d.WriteString("</trkseg>\n")
	}
}

func (d *document) writeMeasurements(point track.Point, startedAt time.Time) {
	d.WriteString("<time>")
	d.WriteString(formatTime(startedAt.Add(time.Duration(point.TimeMs) * time.Millisecond)))
	d.WriteString("</time><extensions>")
	if point.AccuracyM != nil {
		d.writeNumber("<paceflock:accuracy>", *point.AccuracyM, "</paceflock:accuracy>")
	}
	d.writeNumber(`<paceflock:totals distanceM="`, point.DistanceM, `"`)
	d.writeNumber(` movingTimeS="`, point.MovingTimeS, `"`)
	d.writeNumber(` elevGainM="`, point.ElevGainM, `"/></extensions>`)
}

// writeNumber uses no exponent, which the decimal type of GPX does not allow.
func (d *document) writeNumber(prefix string, value float64, suffix string) {
	d.WriteString(prefix)
	d.Write(strconv.AppendFloat(d.AvailableBuffer(), value, 'f', -1, 64))
	d.WriteString(suffix)
}

func formatTime(instant time.Time) string {
	return instant.UTC().Format("2006-01-02T15:04:05.999Z")
}

func escapeText(text string) string {
	var escaped bytes.Buffer
	_ = xml.EscapeText(&escaped, []byte(text)) // A bytes.Buffer never fails.
	return escaped.String()
}
