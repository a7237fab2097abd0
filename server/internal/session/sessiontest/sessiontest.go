// Package sessiontest uploads sessions through the HTTP API, as a phone does.
//
//	run := sessiontest.NewUpload(tracktest.Run(5000, 1500), startedAt).Send(ana)
package sessiontest

import (
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/track/tracktest"
)

// Upload holds the request bodies of one session, which a test may edit before
// it sends them.
type Upload struct {
	ID      uuid.UUID
	Start   oapi.SessionStart
	Batches []apitest.JSON
	Finish  oapi.SessionFinish
}

// NewUpload prepares a phone recording in the UTC time zone.
func NewUpload(recording *tracktest.Builder, startedAt time.Time) *Upload {
	upload := &Upload{ID: uuid.New(), Start: oapi.SessionStart{StartedAt: startedAt, TimeZone: "UTC"}}
	for _, batch := range recording.Points.SplitBatches() {
		upload.Batches = append(upload.Batches, apitest.JSON{
			"t":                batch.TimeMs,
			"lat":              batch.Lat,
			"lng":              batch.Lng,
			"altM":             batch.AltM,
			"accuracyM":        batch.AccuracyM,
			"distanceM":        batch.DistanceM,
			"movingTimeS":      batch.MovingTimeS,
			"elevGainM":        batch.ElevGainM,
			"lineStartIndexes": batch.LineStartIndexes,
		})
	}
	upload.Finish.EndedAt = startedAt.Add(time.Duration(recording.Points.Last().TimeMs) * time.Millisecond)
	upload.Finish.BatchCount = len(upload.Batches)
	for _, segment := range recording.Segments {
		upload.Finish.Segments = append(upload.Finish.Segments,
			oapi.SegmentInput{Mode: oapi.Sport(segment.Mode), StartS: segment.StartS, EndS: segment.EndS})
	}
	return upload
}

// SetSource marks the upload as a watch recording or an import.
func (u *Upload) SetSource(source oapi.SessionSource) *Upload {
	u.Finish.Source = &source
	return u
}

// Send uploads and finishes the session.
func (u *Upload) Send(client *apitest.Client) oapi.Session {
	u.SendPoints(client)
	return apitest.Decode[oapi.Session](u.SendFinish(client))
}

// SendPoints sends everything but the finish.
func (u *Upload) SendPoints(client *apitest.Client) {
	u.SendStart(client).RequireStatus(http.StatusNoContent)
	for index := range u.Batches {
		u.SendBatch(client, index).RequireStatus(http.StatusNoContent)
	}
}

// SendStart opens the upload.
func (u *Upload) SendStart(client *apitest.Client) *apitest.Response {
	return client.Put(GetPath(u.ID), u.Start)
}

// SendBatch sends one batch.
func (u *Upload) SendBatch(client *apitest.Client, index int) *apitest.Response {
	return client.Put(fmt.Sprintf("%s/batches/%d", GetPath(u.ID), index), u.Batches[index])
}

// SendFinish sends the finish.
func (u *Upload) SendFinish(client *apitest.Client) *apitest.Response {
	return client.Post(GetPath(u.ID)+"/finish", u.Finish)
}

// GetPath returns the URL path of a session.
func GetPath(id uuid.UUID) string {
	return "/sessions/" + id.String()
}
