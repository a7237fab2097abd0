package privacy_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew/crewtest"
	"paceflock/server/internal/model"
	"paceflock/server/internal/privacy/privacytest"
	"paceflock/server/internal/track/tracktest"
)

func requireSessionStatus(viewer *apitest.Client, id uuid.UUID, expected int) {
	for _, path := range listSessionPaths(id) {
		viewer.Get(path).RequireStatus(expected)
	}
}

func shareShortRun(owner *apitest.Client, visibility oapi.SessionVisibility) oapi.Session {
	return privacytest.ShareRecording(owner, tracktest.Run(200, 60), getStart(9), visibility)
}

func TestVisibilityDecidesWhoSeesSession(t *testing.T) {
	server, ana, crewmate := setUpUsers(t)
	stranger := server.SignUp("Cleo")
	crewtest.Create(t, server.DB, ana.ID, crewmate.ID)
	crewtest.Create(t, server.DB, crewmate.ID, stranger.ID)

	for visibility, expected := range map[oapi.SessionVisibility]struct{ crewmateStatus, strangerStatus int }{
		oapi.SessionVisibilityPrivate: {http.StatusNotFound, http.StatusNotFound},
		oapi.SessionVisibilityCrew:    {http.StatusOK, http.StatusNotFound},
		oapi.SessionVisibilityPublic:  {http.StatusOK, http.StatusOK},
	} {
		run := shareShortRun(ana, visibility)

		requireSessionStatus(ana, run.ID, http.StatusOK)
		requireSessionStatus(crewmate, run.ID, expected.crewmateStatus)
		requireSessionStatus(stranger, run.ID, expected.strangerStatus)
	}
}

func TestFormerCrewmateLosesCrewSessions(t *testing.T) {
	server, ana, ben := setUpUsers(t)
	crewID := crewtest.Create(t, server.DB, ana.ID, ben.ID)
	run := shareShortRun(ana, oapi.SessionVisibilityCrew)

	require.NoError(t, server.DB.Delete(&model.CrewMember{CrewID: crewID, UserID: ben.ID}).Error)

	requireSessionStatus(ben, run.ID, http.StatusNotFound)
}

func TestDeletionRequestHidesPublicSessions(t *testing.T) {
	server, ana, ben := setUpUsers(t)
	run := shareShortRun(ana, oapi.SessionVisibilityPublic)

	require.NoError(t, server.DB.Model(&model.User{ID: ana.ID}).Update("deletion_requested_at", server.Clock.Now()).Error)

	requireSessionStatus(ben, run.ID, http.StatusNotFound)
}
