package api_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track/tracktest"
)

// fixture is one user with a resource of each kind, none of them public. Each is created on first
// use, which keeps a new fixture for every request cheap.
type fixture struct {
	t      *testing.T
	server *exampleServer
	owner  *apitest.Client
	// title is the name or text of every resource.
	title     string
	recording *tracktest.Builder
	startedAt time.Time

	getMember, getBannedUser func() *apitest.Client
	getCrew                  func() oapi.Crew
	getResetCode             func() string

	getSessionID, getCrewSessionID, getOpenUploadID            func() uuid.UUID
	getPostID, getCommentID, getRouteID, getEventID, getPlanID func() uuid.UUID
}

func newFixture(t *testing.T, server *exampleServer) *fixture {
	f := &fixture{
		t:         t,
		server:    server,
		owner:     server.SignUp("Ana"),
		title:     "Example",
		recording: startRecording(39.74, -105).Move(2000, 600),
		startedAt: server.Clock.Now().Add(-6 * time.Hour),
	}
	f.getCrew = sync.OnceValue(func() oapi.Crew {
		return apitest.Decode[oapi.Crew](f.owner.Post("/crews", f.buildBody("createCrew")))
	})
	f.getResetCode = sync.OnceValue(func() string {
		f.owner.Post("/auth/reset-code", f.buildBody("requestResetCode")).RequireStatus(http.StatusNoContent)
		return server.waitForResetCode(f.owner.Email)
	})
	f.getMember = sync.OnceValue(f.addMember)
	f.getBannedUser = sync.OnceValue(func() *apitest.Client {
		user := f.addMember()
		f.owner.Delete("/crews/" + f.getCrew().ID.String() + "/members/" + user.ID.String()).RequireStatus(http.StatusNoContent)
		return user
	})
	f.getSessionID = sync.OnceValue(func() uuid.UUID { return f.newUpload().Send(f.owner).ID })
	f.getCrewSessionID = sync.OnceValue(func() uuid.UUID {
		path := sessiontest.GetPath(f.newUpload().Send(f.owner).ID)
		return f.readID(f.owner.Patch(path, apitest.JSON{"visibility": "crew"}))
	})
	f.getOpenUploadID = sync.OnceValue(func() uuid.UUID {
		upload := f.newUpload()
		upload.SendPoints(f.owner)
		return upload.ID
	})
	f.getPostID = sync.OnceValue(func() uuid.UUID { return f.createResource("/posts", "createPost") })
	f.getCommentID = sync.OnceValue(func() uuid.UUID {
		return f.readID(f.owner.Post("/posts/"+f.getPostID().String()+"/comments", apitest.JSON{"text": f.title}))
	})
	f.getRouteID = sync.OnceValue(func() uuid.UUID { return f.createResource("/routes", "createRoute") })
	f.getEventID = sync.OnceValue(func() uuid.UUID { return f.createResource("/events", "createEvent") })
	f.getPlanID = sync.OnceValue(func() uuid.UUID {
		return f.readID(f.owner.Put("/plans/"+uuid.NewString(), f.buildBody("savePlan")))
	})
	return f
}

// startRecording spaces the points widely, so that a track fits in one small batch.
func startRecording(lat, lng float64) *tracktest.Builder {
	return tracktest.StartAt("run", lat, lng).SetInterval(20)
}

// createAllResources gives every list an item.
func (f *fixture) createAllResources() {
	f.getMember()
	f.getBannedUser()
	f.getOpenUploadID()
	f.getCommentID()
	f.getPlanID()
	f.requireNoServerError(f.owner.Put("/posts/"+f.getPostID().String()+"/cheer", nil))
	f.requireNoServerError(f.owner.Put("/events/"+f.getEventID().String()+"/rsvp", f.buildBody("setRsvp")))
	f.requireNoServerError(f.owner.Put("/routes/"+f.getRouteID().String()+"/crews/"+f.getCrew().ID.String(), nil))
}

func (f *fixture) addMember() *apitest.Client {
	member := f.server.SignUp("Ben")
	member.Post("/crews/join", f.buildBody("joinCrewByInvite")).RequireStatus(http.StatusOK)
	return member
}

func (f *fixture) newUpload() *sessiontest.Upload {
	upload := sessiontest.NewUpload(f.recording, f.startedAt)
	upload.Finish.Title = &f.title
	return upload
}

func (f *fixture) createResource(path, operationID string) uuid.UUID {
	return f.readID(f.owner.Post(path, f.buildBody(operationID)))
}

// requireNoServerError allows a refusal, because an extreme recording may be unusable as a route.
func (f *fixture) requireNoServerError(response *apitest.Response) {
	require.Less(f.t, response.Status, http.StatusInternalServerError, response)
}

// readID returns uuid.Nil for a refusal.
func (f *fixture) readID(response *apitest.Response) uuid.UUID {
	f.requireNoServerError(response)
	if !isSuccess(response) {
		return uuid.Nil
	}
	return apitest.Decode[struct{ ID uuid.UUID }](response).ID
}

func isSuccess(response *apitest.Response) bool {
	return response.Status < http.StatusMultipleChoices
}
