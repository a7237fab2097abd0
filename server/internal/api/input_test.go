package api_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"paceflock/server/internal/apitest"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

func assertNoServerError(t *testing.T, response *apitest.Response, description string) {
	t.Helper()
	assert.Less(t, response.Status, http.StatusInternalServerError, "%s: %s", description, response)
}

func TestMalformedBodyNeverGivesServerError(t *testing.T) {
	t.Parallel()
	server := startExampleServer(t)
	bodies := []string{"", "{", "{}", "null", "[]", "1e999", "\"\xff\"", "--x\r\n", strings.Repeat("[", 20_000)}
	contentTypes := []string{"application/json", "multipart/form-data; boundary=x", "multipart/form-data", ""}

	for _, op := range listOperations(t) {
		if !op.hasJSONBody && !op.isMultipart {
			continue
		}
		r := newFixture(t, server).buildRequest(op)
		for _, contentType := range contentTypes {
			for _, body := range bodies {
				response := r.sender.Send(op.method, r.buildURL(), http.Header{"Content-Type": {contentType}}, []byte(body))
				assertNoServerError(t, response, fmt.Sprintf("%.20q as %q", body, contentType))
			}
		}
	}
}

func TestEveryOperationRefusesOversizedJSON(t *testing.T) {
	t.Parallel()
	f := newFixture(t, startExampleServer(t))

	for _, op := range listOperations(t) {
		if op.hasJSONBody {
			r := f.buildRequest(op)
			r.setValue(input{keys: []string{inBody, "padding"}}, strings.Repeat("a", 1<<20))

			assert.Contains(t, r.send().RequireError(http.StatusRequestEntityTooLarge, "request_too_large").Message, "1 MB")
		}
	}
}

func TestExtremeValueNeverGivesServerError(t *testing.T) {
	t.Parallel()
	operationsByCollection := map[string][]operation{}
	for _, op := range listOperationVariants(t) {
		collection := strings.Split(op.path, "/")[1]
		operationsByCollection[collection] = append(operationsByCollection[collection], op)
	}

	for collection, operations := range operationsByCollection {
		if !slices.ContainsFunc(operations, func(op operation) bool { return len(op.inputs) > 0 }) {
			continue
		}
		t.Run(collection, func(t *testing.T) {
			t.Parallel()
			server := startExampleServer(t)
			f := newFixture(t, server)
			for _, op := range operations {
				for _, in := range op.inputs {
					for _, value := range listExtremeValues(in) {
						description := fmt.Sprintf("%s with %s = %.50q", op.id, in, fmt.Sprint(value))
						r := f.buildRequest(op)
						r.setValue(in, value)

						response := r.send()

						assertNoServerError(t, response, description)
						isStored := isSuccess(response) && op.method != http.MethodGet
						if isStored {
							f.assertReadable(operations, description)
						}
						if isStored || response.Status == http.StatusTooManyRequests {
							f = newFixture(t, server)
						}
					}
				}
			}
		})
	}
}

// assertReadable finds a stored value that fails only when it is read.
func (f *fixture) assertReadable(operations []operation, description string) {
	for _, op := range operations {
		if op.method == http.MethodGet {
			assertNoServerError(f.t, f.buildRequest(op).send(), "after "+description)
		}
	}
}

// Routes, events, privacy zones and searches all take their position from the recording.
func TestExtremeRecordingNeverGivesServerError(t *testing.T) {
	t.Parallel()
	// These would revoke the token of the later requests.
	operations := slices.DeleteFunc(listOperationVariants(t), func(op operation) bool {
		return strings.HasPrefix(op.path, "/auth/") || op.id == "changePassword" || op.id == "deleteMe"
	})
	recentStart := time.Date(2026, time.June, 9, 7, 0, 0, 0, time.UTC)

	for name, c := range map[string]struct {
		recording *tracktest.Builder
		startedAt time.Time
	}{
		"over the north pole":     {startRecording(89.99, 0).Move(2000, 600), recentStart},
		"from the south pole":     {startRecording(-90, -180).Move(2000, 600), recentStart},
		"across the antimeridian": {startRecording(-16.8, 179.99).SetBearing(90).Move(2000, 600), recentStart},
		"one point":               {startRecording(0, 0), recentStart},
		"standstill":              {startRecording(0, 0).Move(0, 600), recentStart},
		"between antipodes":       {buildTwoPointRecording(track.Point{TimeMs: 600_000, Lng: 180, DistanceM: 2000, MovingTimeS: 600}), recentStart},
		"largest totals":          {buildTwoPointRecording(track.Point{TimeMs: 1, Lat: 0.02, AltM: new(1e8), DistanceM: 1e8, MovingTimeS: 1e8, ElevGainM: 1e8}), recentStart},
		"smallest totals":         {buildTwoPointRecording(track.Point{TimeMs: track.MaxDuration.Milliseconds(), Lat: 0.02, DistanceM: 5e-324, MovingTimeS: 5e-324}), recentStart},
		"smallest moving time":    {buildTwoPointRecording(track.Point{TimeMs: 1_500_000, Lat: 0.045, DistanceM: 5000, MovingTimeS: 5e-324}), recentStart},
		"earliest start":          {startRecording(0, 0).Move(5000, 1500), time.Unix(0, 0)},
		"latest start":            {startRecording(0, 0).Move(5000, 1500), time.Date(2199, time.December, 31, 23, 59, 0, 0, time.UTC)},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, startExampleServer(t))
			f.recording, f.startedAt = c.recording, c.startedAt
			f.createAllResources()

			for _, op := range operations {
				r := f.buildRequest(op)
				assertNoServerError(t, r.send(), "as the owner")
				if op.method == http.MethodGet {
					r.sender = f.getMember()
					assertNoServerError(t, r.send(), "as a crew member")
				}
			}
			f.owner.Delete("/me").RequireStatus(http.StatusOK)
		})
	}
}

func buildTwoPointRecording(end track.Point) *tracktest.Builder {
	recording := startRecording(0, 0)
	recording.Points = append(recording.Points, end)
	recording.Segments[0].EndS = end.TimeS()
	return recording
}
