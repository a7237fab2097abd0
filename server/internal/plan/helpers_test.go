package plan_test

import (
	"maps"
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track/tracktest"
)

// getTime returns an hour in UTC, dayOffset days from the date of the test clock.
func getTime(dayOffset, hour int) time.Time {
	return time.Date(2026, time.June, 10+dayOffset, hour, 0, 0, 0, time.UTC)
}

func getPath(id uuid.UUID) string {
	return "/plans/" + id.String()
}

// sendPlan saves a 5 km run at 07:00 yesterday, unless overrides say otherwise.
func sendPlan(client *apitest.Client, id uuid.UUID, overrides apitest.JSON) *apitest.Response {
	body := apitest.JSON{"sport": "run", "startAt": getTime(-1, 7), "targetDistanceM": 5000}
	maps.Copy(body, overrides)
	return client.Put(getPath(id), body)
}

func createPlan(client *apitest.Client, overrides apitest.JSON) oapi.PlannedRun {
	return apitest.Decode[oapi.PlannedRun](sendPlan(client, uuid.New(), overrides))
}

func getPlan(client *apitest.Client, id uuid.UUID) oapi.PlannedRun {
	return apitest.Decode[oapi.PlannedRun](client.Get(getPath(id)))
}

func listPlans(client *apitest.Client, query string) oapi.PlannedRunPage {
	return apitest.Decode[oapi.PlannedRunPage](client.Get("/plans?" + query))
}

func sendRun(client *apitest.Client, distanceM float64, startedAt time.Time, plannedRunID *uuid.UUID) oapi.Session {
	upload := sessiontest.NewUpload(tracktest.Run(distanceM, distanceM*0.3), startedAt)
	upload.Finish.PlannedRunID = plannedRunID
	return upload.Send(client)
}
