package plan_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track/tracktest"
)

func TestPlanIsMissedWhenItsLocalDateEnds(t *testing.T) {
	server := apitest.NewServer(t)
	// 07:00 UTC is midnight at UTC-7.
	server.Clock.Set(getTime(0, 7).Add(-time.Second))
	ana := server.SignUp("Ana")
	plan := createPlan(ana, apitest.JSON{"startAt": getTime(-1, 14), "utcOffsetMinutes": -420})
	assert.Equal(t, oapi.PlannedRunStatusUpcoming, plan.Status)

	server.Clock.Advance(time.Second)

	assert.Equal(t, oapi.PlannedRunStatusMissed, getPlan(ana, plan.ID).Status)
}

func TestLongestLinkedSessionCompletesPlanOnAnyDate(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")
	plan := createPlan(ana, nil)

	sendRun(ana, 100, getTime(0, 7), &plan.ID)
	run := sendRun(ana, 2000, getTime(0, 8), &plan.ID)

	plan = getPlan(ana, plan.ID)
	assert.Equal(t, oapi.PlannedRunStatusDone, plan.Status)
	assert.Equal(t, run.ID, plan.SessionID.MustGet())
}

func TestUnlinkedSessionMustMatchSportDateAndDistance(t *testing.T) {
	server := apitest.NewServer(t)
	for name, testCase := range map[string]struct {
		overrides apitest.JSON
		expected  oapi.PlannedRunStatus
	}{
		"80% of the distance":    {apitest.JSON{"targetDistanceM": 5000}, oapi.PlannedRunStatusDone},
		"twice the distance":     {apitest.JSON{"targetDistanceM": 2000}, oapi.PlannedRunStatusDone},
		"under 80%":              {apitest.JSON{"targetDistanceM": 5001}, oapi.PlannedRunStatusMissed},
		"another sport":          {apitest.JSON{"sport": "walk"}, oapi.PlannedRunStatusMissed},
		"another date":           {apitest.JSON{"startAt": getTime(-2, 23)}, oapi.PlannedRunStatusMissed},
		"later on the same date": {apitest.JSON{"startAt": getTime(-1, 23)}, oapi.PlannedRunStatusDone},
	} {
		ana := server.SignUp("Ana")
		sendRun(ana, 4000, getTime(-1, 18), nil)

		assert.Equal(t, testCase.expected, createPlan(ana, testCase.overrides).Status, name)
	}
}

func TestMatchUsesLocalDates(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")
	// 07:00 and 18:00 on June 9 in Auckland.
	plan := createPlan(ana, apitest.JSON{"startAt": getTime(-2, 19), "utcOffsetMinutes": 720})
	upload := sessiontest.NewUpload(tracktest.Run(5000, 1500), getTime(-1, 6))
	upload.Start.TimeZone = "Pacific/Auckland"

	upload.Send(ana)

	assert.Equal(t, oapi.PlannedRunStatusDone, getPlan(ana, plan.ID).Status)
}

func TestSessionCompletesOnlyClosestPlan(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")
	morning := createPlan(ana, nil)
	shorter := createPlan(ana, apitest.JSON{"startAt": getTime(-1, 17), "targetDistanceM": 2000})
	evening := createPlan(ana, apitest.JSON{"startAt": getTime(-1, 19)})

	sendRun(ana, 5000, getTime(-1, 17), nil)

	assert.Equal(t, oapi.PlannedRunStatusMissed, getPlan(ana, morning.ID).Status)
	assert.Equal(t, oapi.PlannedRunStatusMissed, getPlan(ana, shorter.ID).Status)
	assert.Equal(t, oapi.PlannedRunStatusDone, getPlan(ana, evening.ID).Status)
}

func TestLinkedSessionCompletesNoOtherPlan(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")
	sameDate := createPlan(ana, nil)
	linked := createPlan(ana, apitest.JSON{"startAt": getTime(3, 7)})

	sendRun(ana, 5000, getTime(-1, 7), &linked.ID)

	assert.Equal(t, oapi.PlannedRunStatusMissed, getPlan(ana, sameDate.ID).Status)
}

func TestSessionOfDeletedPlanCountsAsUnlinked(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")

	sendRun(ana, 5000, getTime(-1, 7), new(uuid.New()))

	assert.Equal(t, oapi.PlannedRunStatusDone, createPlan(ana, nil).Status)
}

func TestPlanThatArrivesAfterItsSessionIsDone(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")
	planID := uuid.New()
	sendRun(ana, 1000, getTime(0, 7), &planID)

	plan := apitest.Decode[oapi.PlannedRun](sendPlan(ana, planID, nil))

	assert.Equal(t, oapi.PlannedRunStatusDone, plan.Status)
}

func TestSessionDeletionRevertsStatus(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")
	plan := createPlan(ana, apitest.JSON{"startAt": getTime(0, 18)})
	run := sendRun(ana, 5000, getTime(0, 7), &plan.ID)

	ana.Delete(sessiontest.GetPath(run.ID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, oapi.PlannedRunStatusUpcoming, getPlan(ana, plan.ID).Status)
}
