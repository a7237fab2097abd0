package goal_test

import (
	"time"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track/tracktest"
)

// currentWeek is the Monday of the test clock's week.
const currentWeek = "2026-06-08"

// getStart returns 07:00 UTC, dayIndex days after the start of currentWeek.
func getStart(dayIndex int) time.Time {
	return time.Date(2026, time.June, 8+dayIndex, 7, 0, 0, 0, time.UTC)
}

// buildRun returns a run at 6:00 /km.
func buildRun(distanceM float64, dayIndex int) *sessiontest.Upload {
	return sessiontest.NewUpload(tracktest.Run(distanceM, distanceM*0.36), getStart(dayIndex))
}

func sendTargets(client *apitest.Client, weekStart string, distanceTargetM, paceTargetSPerKm any) *apitest.Response {
	return client.Put("/goals/"+weekStart, apitest.JSON{"distanceTargetM": distanceTargetM, "paceTargetSPerKm": paceTargetSPerKm})
}

func setTargets(client *apitest.Client, weekStart string, distanceTargetM, paceTargetSPerKm any) oapi.Goal {
	return apitest.Decode[oapi.Goal](sendTargets(client, weekStart, distanceTargetM, paceTargetSPerKm))
}

func getGoal(client *apitest.Client, weekStart string) oapi.Goal {
	return apitest.Decode[oapi.Goal](client.Get("/goals/" + weekStart))
}

func claimCelebrations(client *apitest.Client, weekStart string) []oapi.GoalKind {
	return apitest.Decode[oapi.GoalCelebrations](client.Post("/goals/"+weekStart+"/celebrations", nil)).Kinds
}
