package api_test

import (
	"net/http"
	"path"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"paceflock/server/internal/apitest"
)

// createRouteFromGeometry names the second form of createRoute's body.
const createRouteFromGeometry = "createRoute from geometry"

// listOperationVariants returns every operation once for each form of its body.
func listOperationVariants(t *testing.T) []operation {
	t.Helper()
	operations := listOperations(t)
	index := slices.IndexFunc(operations, func(op operation) bool { return op.id == "createRoute" })
	variant := operations[index]
	variant.id = createRouteFromGeometry
	return slices.Insert(operations, index, variant)
}

// The other tests derive their requests from these examples, so a stale example would leave its
// handler unreached.
func TestEveryOperationAcceptsItsExample(t *testing.T) {
	t.Parallel()
	server := startExampleServer(t)

	for _, op := range listOperationVariants(t) {
		response := newFixture(t, server).buildRequest(op).send()

		assert.True(t, isSuccess(response), "%s: %s", op.id, response)
	}
}

// getPathValue returns the value of the path parameter that follows the segment collection.
func (f *fixture) getPathValue(operationID, collection string) any {
	switch collection {
	case "athletes":
		return f.owner.ID
	case "bans", "blocks":
		return f.getBannedUser().ID
	case "batches":
		return 0
	case "members":
		return f.getMember().ID
	case "comments":
		return f.getCommentID()
	case "crews":
		return f.getCrew().ID
	case "events":
		return f.getEventID()
	case "goals":
		return f.getQueryValue("weekStart")
	case "media":
		return path.Base(f.owner.UploadImage())
	case "plans":
		return f.getPlanID()
	case "posts":
		return f.getPostID()
	case "routes":
		return f.getRouteID()
	case "sessions":
		if operationID == "saveSessionBatch" || operationID == "finishSession" {
			return f.getOpenUploadID()
		}
		return f.getSessionID()
	}
	f.t.Fatalf("%s: add a case for %q to getPathValue", operationID, collection)
	return nil
}

// getQueryValue returns nil for a parameter that examples omit.
func (f *fixture) getQueryValue(name string) any {
	switch name {
	case "crewId":
		return f.getCrew().ID
	case "lat":
		return f.recording.Points[0].Lat
	case "lng":
		return f.recording.Points[0].Lng
	case "weekStart":
		return "2026-06-08"
	}
	return nil
}

func (f *fixture) getSender(operationID string) *apitest.Client {
	if operationID == "createReport" || operationID == "leaveCrew" {
		return f.getMember()
	}
	return f.owner
}

func (f *fixture) meetPreconditions(operationID string) {
	switch operationID {
	case "getAnalysis":
		f.owner.Post("/subscription/receipts", f.buildBody("submitReceipt")).RequireStatus(http.StatusOK)
	case "postLeaderboardEntry":
		f.requireNoServerError(f.owner.Patch("/routes/"+f.getRouteID().String(), apitest.JSON{"isPublic": true}))
	}
}

// buildBody returns a valid JSON body that sets every ID property of the operation's schema.
func (f *fixture) buildBody(operationID string) any {
	start := f.recording.Points[0]
	tomorrow := f.server.Clock.Now().Add(24 * time.Hour)

	switch operationID {
	case "signUp":
		return apitest.JSON{"email": uuid.NewString() + "@example.com", "password": apitest.Password}
	case "logIn":
		return apitest.JSON{"email": f.owner.Email, "password": apitest.Password}
	case "refreshTokens", "logOut":
		return apitest.JSON{"refreshToken": f.owner.RefreshToken}
	case "logInWithPlatform":
		token := f.server.keys.SignToken("apple", apitest.JSON{"sub": f.owner.ID, "email": f.owner.Email})
		return apitest.JSON{"provider": "apple", "identityToken": token, "password": apitest.Password}
	case "requestResetCode":
		return apitest.JSON{"email": f.owner.Email}
	case "resetPassword":
		return apitest.JSON{"email": f.owner.Email, "code": f.getResetCode(), "newPassword": "another-password"}
	case "changePassword":
		return apitest.JSON{"currentPassword": apitest.Password, "newPassword": "another-password"}
	case "updateMe":
		return apitest.JSON{"privacyZone": apitest.JSON{"lat": start.Lat, "lng": start.Lng, "radiusM": 200}}
	case "registerPushToken":
		return apitest.JSON{"token": uuid.NewString()}
	case "markNotificationsRead":
		return apitest.JSON{"until": tomorrow}
	case "submitReceipt":
		return apitest.JSON{"receipt": f.server.store.IssueReceipt(uuid.NewString(), tomorrow)}

	case "startSessionUpload":
		return f.newUpload().Start
	case "saveSessionBatch":
		return f.newUpload().Batches[0]
	case "finishSession":
		finish := f.newUpload().Finish
		finish.RouteID, finish.PlannedRunID = new(f.getRouteID()), new(f.getPlanID())
		return finish
	case "trimSession":
		return apitest.JSON{"endedAt": f.startedAt.Add(9 * time.Minute)}
	case "updateSession":
		return apitest.JSON{"title": "Renamed", "visibility": "public"}

	case "createCrew":
		return apitest.JSON{"name": f.title}
	case "updateCrew", "updateRoute":
		return apitest.JSON{"name": "Renamed", "isPublic": true}
	case "previewInvite", "joinCrewByInvite":
		return apitest.JSON{"inviteCode": f.getCrew().InviteCode}
	case "updateMembership":
		return apitest.JSON{"sharesPosition": false}
	case "transferCrew":
		return apitest.JSON{"userId": f.getMember().ID}

	case "createEvent":
		return apitest.JSON{
			"title": f.title, "sport": "run", "startAt": tomorrow, "meetLat": start.Lat, "meetLng": start.Lng,
			"targetDistanceM": 5000, "visibility": "crew", "crewId": f.getCrew().ID, "routeId": f.getRouteID(),
			"repeatsWeekly": true, "timeZone": "America/Denver",
		}
	case "updateEvent":
		return apitest.JSON{"title": "Renamed", "routeId": f.getRouteID()}
	case "setRsvp":
		return apitest.JSON{"going": true}

	case "createPost":
		return apitest.JSON{"sessionId": f.getCrewSessionID()}
	case "createComment":
		return apitest.JSON{"id": uuid.New(), "text": "Well done"}
	case "createReport":
		return apitest.JSON{"subjectType": "post", "subjectId": f.getPostID(), "reason": "spam"}

	case "createRoute":
		return apitest.JSON{"name": f.title, "sessionId": f.getSessionID()}
	case createRouteFromGeometry:
		polyline := strings.Join(f.recording.Points.EncodePolylines(), "")
		return apitest.JSON{
			"name": f.title, "isPublic": true,
			"geometry": apitest.JSON{"sport": "run", "polyline": polyline, "altM": f.newUpload().Batches[0]["altM"]},
		}
	case "postLeaderboardEntry":
		return apitest.JSON{"sessionId": f.getSessionID(), "makesSessionPublic": true}

	case "setGoalTargets":
		return apitest.JSON{"distanceTargetM": 1000, "paceTargetSPerKm": 330}
	case "savePlan":
		return apitest.JSON{"title": f.title, "sport": "run", "startAt": tomorrow, "targetDistanceM": 5000, "routeId": f.getRouteID()}
	}
	f.t.Fatalf("add a case for %q to buildBody", operationID)
	return nil
}
