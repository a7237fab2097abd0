package plan_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
)

func createPrivateRoute(client *apitest.Client) uuid.UUID {
	run := sendRun(client, 2000, getTime(-5, 7), nil)
	return apitest.Decode[oapi.Route](client.Post("/routes", apitest.JSON{"sessionId": run.ID, "name": "Canal", "isPublic": false})).ID
}

func TestSaveReplacesEveryField(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")
	plan := createPlan(ana, apitest.JSON{"title": " Tempo ", "targetPaceSPerKm": 305})
	require.Equal(t, "Tempo", plan.Title)

	sendPlan(ana, plan.ID, apitest.JSON{"sport": "ride", "startAt": getTime(2, 9), "targetDistanceM": 28_000}).RequireStatus(http.StatusOK)

	items := listPlans(ana, "").Items
	require.Len(t, items, 1)
	assert.Empty(t, items[0].Title)
	assert.EqualValues(t, "ride", items[0].Sport)
	assert.Equal(t, getTime(2, 9), items[0].StartAt)
	assert.Equal(t, 28_000.0, items[0].TargetDistanceM)
	assert.True(t, items[0].TargetPaceSPerKm.IsNull())
}

func TestDeleteIsIdempotent(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")
	path := getPath(createPlan(ana, nil).ID)

	ana.Delete(path).RequireStatus(http.StatusNoContent)
	ana.Delete(path).RequireStatus(http.StatusNoContent)

	ana.Get(path).RequireError(http.StatusNotFound, "not_found")
}

func TestOtherUserCannotReadOrChangePlan(t *testing.T) {
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	plan := createPlan(ana, nil)

	ben.Get(getPath(plan.ID)).RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, listPlans(ben, "").Items)
	sendPlan(ben, plan.ID, apitest.JSON{"title": "Ben's"}).RequireStatus(http.StatusOK)
	sendRun(ben, 5000, getTime(-1, 7), &plan.ID)
	ben.Delete(getPath(plan.ID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, plan, getPlan(ana, plan.ID))
}

func TestListPagesThroughPeriod(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")
	var plans []oapi.PlannedRun
	for dayOffset := range 5 {
		plans = append(plans, createPlan(ana, apitest.JSON{"startAt": getTime(dayOffset, 0)}))
	}
	query := "from=2026-06-11T00:00:00Z&before=2026-06-14T00:00:00Z&limit=2"

	firstPage := listPlans(ana, query)
	secondPage := listPlans(ana, query+"&cursor="+firstPage.NextCursor.MustGet())

	assert.Equal(t, plans[1:3], firstPage.Items)
	assert.Equal(t, plans[3:4], secondPage.Items)
}

func TestInvalidPlanIsRejected(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")

	for field, value := range (apitest.JSON{
		"title":            "two\nlines",
		"sport":            "swim",
		"startAt":          getTime(6*365, 0),
		"utcOffsetMinutes": 900,
		"targetDistanceM":  0,
		"targetPaceSPerKm": 0,
	}) {
		sendPlan(ana, uuid.New(), apitest.JSON{field: value}).RequireInvalid(field)
	}
}

func TestLimitRefusesNewPlansButNotEdits(t *testing.T) {
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	plan := createPlan(ana, nil)
	require.NoError(t, server.DB.Exec(`
		INSERT INTO planned_runs (user_id, id, title, sport, start_at, utc_offset_minutes, local_date, target_distance_m)
		SELECT ?, gen_random_uuid(), '', 'run', '2026-01-01', 0, '2026-01-01', 5000 FROM generate_series(1, 9999)`, ana.ID).Error)

	sendPlan(ana, uuid.New(), nil).RequireError(http.StatusForbidden, "plan_limit_reached")
	sendPlan(ana, plan.ID, nil).RequireStatus(http.StatusOK)
}

func TestHiddenRouteIsDroppedFromPlan(t *testing.T) {
	server := apitest.NewServer(t)
	routeID := createPrivateRoute(server.SignUp("Ben"))

	plan := createPlan(server.SignUp("Ana"), apitest.JSON{"routeId": routeID})

	assert.True(t, plan.RouteID.IsNull())
}

func TestPlanRemainsAfterRouteDeletion(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")
	plan := createPlan(ana, apitest.JSON{"routeId": createPrivateRoute(ana)})

	ana.Delete("/routes/" + plan.RouteID.MustGet().String()).RequireStatus(http.StatusNoContent)

	assert.True(t, getPlan(ana, plan.ID).RouteID.IsNull())
}

func TestOtherDeviceIsToldOfEachChange(t *testing.T) {
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	socket := server.LogIn(ana.Email).Connect()

	plan := createPlan(ana, nil)
	apitest.Receive[apitest.JSON](socket, "plan.changed")

	sendRun(ana, 5000, getTime(-1, 7), nil)
	apitest.Receive[apitest.JSON](socket, "plan.changed")

	ana.Delete(getPath(plan.ID)).RequireStatus(http.StatusNoContent)
	apitest.Receive[apitest.JSON](socket, "plan.changed")
}
