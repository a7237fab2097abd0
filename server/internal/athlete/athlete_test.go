package athlete_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew/crewtest"
	"paceflock/server/internal/cursor"
	"paceflock/server/internal/privacy/privacytest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

func getStart(day int) time.Time {
	return time.Date(2026, time.June, day, 7, 3, 21, 0, time.UTC)
}

func getAthletePath(athlete *apitest.Client) string {
	return "/athletes/" + athlete.ID.String()
}

func getAthlete(viewer, athlete *apitest.Client) oapi.Athlete {
	return apitest.Decode[oapi.Athlete](viewer.Get(getAthletePath(athlete)))
}

func listSessions(viewer, athlete *apitest.Client, query string) oapi.SharedSessionPage {
	return apitest.Decode[oapi.SharedSessionPage](viewer.Get(getAthletePath(athlete) + "/sessions?" + query))
}

func listDistances(page oapi.SharedSessionPage) []float64 {
	var distancesM []float64
	for _, item := range page.Items {
		distancesM = append(distancesM, item.DistanceM)
	}
	return distancesM
}

// setUpProfile gives Ana a private, a crew and a public run, in that order, of 1,100, 2,100 and 4,100 m.
func setUpProfile(t *testing.T) (server *apitest.Server, ana, crewmate *apitest.Client) {
	t.Helper()
	t.Parallel()
	server = apitest.NewServer(t)
	ana, crewmate = server.SignUp("Ana"), server.SignUp("Ben")
	crewtest.Create(t, server.DB, ana.ID, crewmate.ID)
	privacytest.ShareRecording(ana, tracktest.Run(1100, 330), getStart(1), oapi.SessionVisibilityPrivate)
	privacytest.ShareRecording(ana, tracktest.Run(2100, 630), getStart(2), oapi.SessionVisibilityCrew)
	privacytest.ShareRecording(ana, tracktest.Run(4100, 1230), getStart(3), oapi.SessionVisibilityPublic)
	return server, ana, crewmate
}

func TestProfileListsOnlyVisibleSessions(t *testing.T) {
	server, ana, crewmate := setUpProfile(t)

	assert.Equal(t, []float64{4100, 2100}, listDistances(listSessions(crewmate, ana, "")))
	assert.Equal(t, []float64{4100}, listDistances(listSessions(server.SignUp("Cleo"), ana, "")))
}

func TestTotalsSumOnlyVisibleSessions(t *testing.T) {
	server, ana, crewmate := setUpProfile(t)

	assert.Equal(t, []oapi.AthleteTotals{{Sport: "run", SessionCount: 2, DistanceM: 6200, MovingTimeS: 1860}}, getAthlete(crewmate, ana).Totals)
	assert.Equal(t, []oapi.AthleteTotals{{Sport: "run", SessionCount: 1, DistanceM: 4100, MovingTimeS: 1230}}, getAthlete(server.SignUp("Cleo"), ana).Totals)
}

func TestTotalsSumRoundedValues(t *testing.T) {
	server, ana, crewmate := setUpProfile(t)

	privacytest.SetHomeZone(t, server, ana)

	assert.Equal(t, []oapi.AthleteTotals{{Sport: "run", SessionCount: 2, DistanceM: 6000, MovingTimeS: 1800}}, getAthlete(crewmate, ana).Totals)
}

func TestOwnProfileIsWhatCrewmatesSee(t *testing.T) {
	server, ana, crewmate := setUpProfile(t)
	privacytest.SetHomeZone(t, server, ana)

	assert.Equal(t, getAthlete(crewmate, ana), getAthlete(ana, ana))
	assert.Equal(t, listSessions(crewmate, ana, ""), listSessions(ana, ana, ""))
}

func TestProfileShowsOnlyCrewsInCommon(t *testing.T) {
	server, ana, _ := setUpProfile(t)
	cleo := server.SignUp("Cleo")
	crewID := crewtest.Create(t, server.DB, cleo.ID, ana.ID)

	crews := getAthlete(cleo, ana).SharedCrews

	require.Len(t, crews, 1)
	assert.Equal(t, crewID, crews[0].ID)
}

func TestSessionsAreFilteredBySport(t *testing.T) {
	_, ana, crewmate := setUpProfile(t)
	privacytest.ShareRecording(ana, tracktest.Start(track.ModeRide).Move(9000, 1000), getStart(4), oapi.SessionVisibilityCrew)

	assert.Equal(t, []float64{9000}, listDistances(listSessions(crewmate, ana, "sport=ride")))
}

func TestCursorPagesWithoutRevealingExactStart(t *testing.T) {
	server, ana, crewmate := setUpProfile(t)
	privacytest.SetHomeZone(t, server, ana)

	nextCursor := listSessions(crewmate, ana, "limit=1").NextCursor.MustGet()

	page, err := cursor.Parse(&nextCursor, nil)
	require.NoError(t, err)
	assert.Equal(t, "07:00:00", page.After.Time.Format(time.TimeOnly))
	assert.Equal(t, []float64{2000}, listDistances(listSessions(crewmate, ana, "cursor="+nextCursor)))
}

func TestPagingContinuesAfterCursorSessionIsDeleted(t *testing.T) {
	_, ana, crewmate := setUpProfile(t)
	firstPage := listSessions(crewmate, ana, "limit=1")

	ana.Delete(sessiontest.GetPath(firstPage.Items[0].ID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []float64{2100}, listDistances(listSessions(crewmate, ana, "cursor="+firstPage.NextCursor.MustGet())))
}

func TestForgedCursorsDoNotNarrowStartTime(t *testing.T) {
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	privacytest.ShareHomeRun(ana, getStart(1), oapi.SessionVisibilityPublic)
	listBefore := func(instant time.Time) []float64 {
		_, forged := cursor.Trim(cursor.Page{Limit: 1}, []cursor.Key{{Time: instant}, {}}, func(key cursor.Key) cursor.Key { return key })
		return listDistances(listSessions(ben, ana, "cursor="+*forged))
	}

	assert.Equal(t, listBefore(getStart(1).Add(-time.Second)), listBefore(getStart(1).Add(time.Second)))
}

func TestBlockHidesProfilesInBothDirections(t *testing.T) {
	_, ana, crewmate := setUpProfile(t)

	ana.BlockUser(crewmate)

	for _, suffix := range []string{"", "/sessions"} {
		crewmate.Get(getAthletePath(ana)+suffix).RequireError(http.StatusNotFound, "not_found")
		ana.Get(getAthletePath(crewmate)+suffix).RequireError(http.StatusNotFound, "not_found")
	}
}
