package account_test

import (
	"net/http"
	"path"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew/crewtest"
	"paceflock/server/internal/identity/identitytest"
	"paceflock/server/internal/notification/notificationtest"
	"paceflock/server/internal/privacy/privacytest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/subscription/subscriptiontest"
	"paceflock/server/internal/track/tracktest"
)

// anaText is in every text that Ana writes, and in no other.
const anaText = "written-by-ana"

// purgeFixture has Ana, who has used every feature, and her crewmates Ben and Cleo.
type purgeFixture struct {
	mailFixture
	t         *testing.T
	ben, cleo *apitest.Client
	crewID    uuid.UUID
	// anaValues holds the strings that identify Ana's data in a row or a response.
	anaValues                               []string
	benPostPath, benEventPath, benRoutePath string
}

func setUpPurge(t *testing.T) *purgeFixture {
	t.Helper()
	keys, store, gateway := identitytest.NewKeyServer(t), subscriptiontest.NewStore(), &notificationtest.Gateway{}
	f := &purgeFixture{mailFixture: setUpMail(t, keys.Install, store.SetAsVerifier, gateway.Install, identitytest.NewAppleServer(t).Install), t: t}
	f.ben, f.cleo = f.SignUp("Ben"), f.SignUp("Cleo")
	f.anaValues = []string{anaText, f.ana.ID.String(), f.ana.Email}

	identityToken := keys.SignToken("apple", apitest.JSON{"sub": anaText, "email": f.ana.Email})
	f.requireSuccess(
		f.Anonymous().Post("/auth/platform", apitest.JSON{
			"provider": "apple", "identityToken": identityToken, "authorizationCode": anaText, "password": apitest.Password,
		}),
		subscriptiontest.SubmitReceipt(f.ana, store.IssueReceipt(anaText, f.Clock.Now().AddDate(1, 0, 0))),
	)
	f.useCrews()
	anaRun, benRun, cleoRun := f.uploadRun(f.ana, 1500), f.uploadRun(f.ben, 1600), f.uploadRun(f.cleo, 1700)
	f.anaValues = append(f.anaValues, anaRun.String())
	f.useFeed(anaRun, benRun)
	f.useRoutes(anaRun, benRun, cleoRun)
	f.useEvents()
	f.useTraining()
	f.useSettings()
	f.WaitForJobs()
	return f
}

func (f *purgeFixture) requireSuccess(responses ...*apitest.Response) {
	f.t.Helper()
	for _, response := range responses {
		require.Less(f.t, response.Status, http.StatusMultipleChoices, response)
	}
}

func (f *purgeFixture) uploadRun(owner *apitest.Client, durationS float64) uuid.UUID {
	return privacytest.ShareRecording(owner, tracktest.Run(5100, durationS), f.Clock.Now().Add(-time.Hour), oapi.SessionVisibilityPublic).ID
}

func (f *purgeFixture) useCrews() {
	crew := apitest.Decode[oapi.Crew](f.ana.Post("/crews", apitest.JSON{"name": "Dawn Patrol", "description": "", "isPublic": true}))
	f.crewID = crew.ID
	for _, member := range []*apitest.Client{f.ben, f.cleo} {
		f.Clock.Advance(time.Second)
		f.requireSuccess(member.Post("/crews/join", apitest.JSON{"inviteCode": crew.InviteCode}))
	}
	banningCrewID := crewtest.Create(f.t, f.DB, f.cleo.ID, f.ana.ID)
	f.requireSuccess(
		f.ana.Post("/crews", apitest.JSON{"name": anaText, "description": anaText, "isPublic": true}),
		f.cleo.Delete("/crews/"+banningCrewID.String()+"/members/"+f.ana.ID.String()),
	)
}

func (f *purgeFixture) useFeed(anaRun, benRun uuid.UUID) {
	anaPostPath := "/posts/" + anaRun.String()
	f.benPostPath = "/posts/" + benRun.String()
	f.requireSuccess(
		f.ana.Patch(sessiontest.GetPath(anaRun), apitest.JSON{"title": anaText}),
		f.ana.Post("/posts", apitest.JSON{"sessionId": anaRun}),
		f.ben.Put(anaPostPath+"/cheer", nil),
		f.ben.Post(anaPostPath+"/comments", apitest.JSON{"text": "Fast"}),
		f.ben.Post("/reports", apitest.JSON{"subjectType": "post", "subjectId": anaRun, "reason": "spam"}),
		f.ben.Post("/posts", apitest.JSON{"sessionId": benRun}),
		f.ana.Put(f.benPostPath+"/cheer", nil),
		f.ana.Post(f.benPostPath+"/comments", apitest.JSON{"text": anaText}),
		f.ana.Post("/reports", apitest.JSON{"subjectType": "post", "subjectId": benRun, "reason": "other", "details": anaText}),
		f.cleo.Put(f.benPostPath+"/cheer", nil),
		f.cleo.Post(f.benPostPath+"/comments", apitest.JSON{"text": "Well run"}),
	)
}

func (f *purgeFixture) useRoutes(anaRun, benRun, cleoRun uuid.UUID) {
	createRoute := func(owner *apitest.Client, sessionID uuid.UUID, name string) string {
		body := apitest.JSON{"name": name, "isPublic": true, "sessionId": sessionID}
		return "/routes/" + apitest.Decode[oapi.Route](owner.Post("/routes", body)).ID.String()
	}
	anaRoutePath := createRoute(f.ana, anaRun, anaText)
	f.anaValues = append(f.anaValues, path.Base(anaRoutePath))
	f.benRoutePath = createRoute(f.ben, benRun, "North road")
	f.requireSuccess(
		f.ben.Put(anaRoutePath+"/save", nil),
		f.cleo.Put(anaRoutePath+"/crews/"+f.crewID.String(), nil),
		f.ben.Post(anaRoutePath+"/leaderboard", apitest.JSON{"sessionId": benRun}),
		f.ana.Put(f.benRoutePath+"/save", nil),
		f.ana.Put(f.benRoutePath+"/crews/"+f.crewID.String(), nil),
		f.ana.Post(f.benRoutePath+"/leaderboard", apitest.JSON{"sessionId": anaRun}),
		f.ben.Post(f.benRoutePath+"/leaderboard", apitest.JSON{"sessionId": benRun}),
		f.cleo.Post(f.benRoutePath+"/leaderboard", apitest.JSON{"sessionId": cleoRun}),
	)
}

func (f *purgeFixture) useEvents() {
	weeklyRun := buildGroupRun(f.crewID, anaText)
	weeklyRun["repeatsWeekly"], weeklyRun["timeZone"] = true, "UTC"
	hostEvent(f.ana, f.cleo, weeklyRun)
	f.benEventPath = hostEvent(f.ben, f.ana, buildGroupRun(f.crewID, "Long run"))
	f.requireSuccess(f.cleo.Put(f.benEventPath+"/rsvp", oapi.Rsvp{Going: true}))
}

func (f *purgeFixture) useTraining() {
	unfinished := sessiontest.NewUpload(tracktest.Run(1000, 300), f.Clock.Now().AddDate(0, 0, -1))
	unfinished.SendPoints(f.ana)
	f.anaValues = append(f.anaValues, unfinished.ID.String())
	plan := apitest.JSON{"title": anaText, "sport": "run", "startAt": f.Clock.Now().AddDate(0, 0, 1), "targetDistanceM": 5000}
	f.requireSuccess(
		f.ana.Put("/plans/"+uuid.NewString(), plan),
		f.ana.Put("/goals/2026-06-08", apitest.JSON{"distanceTargetM": 5000, "paceTargetSPerKm": nil}),
		f.ana.Post("/goals/2026-06-08/celebrations", nil),
	)
}

func (f *purgeFixture) useSettings() {
	dan := f.SignUp("Dan")
	f.ana.UploadImage()
	f.requireSuccess(
		f.ana.Patch("/me", apitest.JSON{"displayName": anaText, "avatarUrl": f.ana.UploadImage()}),
		f.ana.Put("/me/push-token", apitest.JSON{"token": anaText}),
		f.ana.Put("/blocks/"+dan.ID.String(), nil),
	)
	f.requestCode()

	// The zone is far from the routes, which it would make private.
	privacytest.SetZone(f.t, f.Server, f.ana, oapi.PrivacyZone{Lat: 48, Lng: 11, RadiusM: 400})
	homeRun := tracktest.StartAt("run", 48, 11).Move(3000, 900)
	session := privacytest.ShareRecording(f.ana, homeRun, f.Clock.Now().AddDate(0, 0, -2), oapi.SessionVisibilityCrew)
	f.anaValues = append(f.anaValues, session.ID.String())

	var familyIDs []string
	require.NoError(f.t, f.DB.Table("token_families").Where("user_id = ?", f.ana.ID).Pluck("id", &familyIDs).Error)
	f.anaValues = append(f.anaValues, familyIDs...)
}
