package feed_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew/crewtest"
	"paceflock/server/internal/notification/notificationtest"
	"paceflock/server/internal/privacy/privacytest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track/tracktest"
)

// fixture is a crew of Ana, Ben and Cleo, and one post by Ana that is visible to her crews.
type fixture struct {
	server         *apitest.Server
	gateway        *notificationtest.Gateway
	ana, ben, cleo *apitest.Client
	crewID         uuid.UUID
	post           oapi.FeedPost
	postPath       string
}

func setUpFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{gateway: &notificationtest.Gateway{}}
	f.server = apitest.NewServer(t, f.gateway.Install)
	f.ana, f.ben, f.cleo = f.server.SignUp("Ana"), f.server.SignUp("Ben"), f.server.SignUp("Cleo")
	f.crewID = crewtest.Create(t, f.server.DB, f.cleo.ID, f.ana.ID, f.ben.ID)
	f.post = f.postRun(f.ana)
	f.postPath = "/posts/" + f.post.ID.String()
	return f
}

// uploadRun advances the clock, so that no two runs overlap or have the same time.
func (f *fixture) uploadRun(owner *apitest.Client, visibility oapi.SessionVisibility) oapi.Session {
	startedAt := f.server.Clock.Now()
	f.server.Clock.Advance(time.Hour)
	return privacytest.ShareRecording(owner, tracktest.Run(1000, 300), startedAt, visibility)
}

func (f *fixture) postRun(owner *apitest.Client) oapi.FeedPost {
	return apitest.Decode[oapi.FeedPost](sendPost(owner, f.uploadRun(owner, oapi.SessionVisibilityCrew).ID))
}

func (f *fixture) getPost(viewer *apitest.Client) oapi.FeedPost {
	return apitest.Decode[oapi.FeedPost](viewer.Get(f.postPath))
}

func (f *fixture) setVisibility(visibility oapi.SessionVisibility) {
	f.ana.Patch(sessiontest.GetPath(f.post.SessionID), apitest.JSON{"visibility": visibility}).RequireStatus(http.StatusOK)
}

func (f *fixture) addCheer(user *apitest.Client) oapi.FeedPost {
	f.server.Clock.Advance(time.Second)
	return apitest.Decode[oapi.FeedPost](user.Put(f.postPath+"/cheer", nil))
}

func (f *fixture) addComment(user *apitest.Client, text string) oapi.Comment {
	f.server.Clock.Advance(time.Second)
	return apitest.Decode[oapi.Comment](f.sendComment(user, apitest.JSON{"text": text}))
}

func (f *fixture) sendComment(user *apitest.Client, body apitest.JSON) *apitest.Response {
	return user.Post(f.postPath+"/comments", body)
}

func (f *fixture) deleteComment(user *apitest.Client, comment oapi.Comment) *apitest.Response {
	return user.Delete(f.postPath + "/comments/" + comment.ID.String())
}

func (f *fixture) listComments(viewer *apitest.Client) []oapi.Comment {
	return apitest.Decode[oapi.CommentPage](viewer.Get(f.postPath + "/comments")).Items
}

func sendPost(owner *apitest.Client, sessionID uuid.UUID) *apitest.Response {
	return owner.Post("/posts", oapi.PostInput{SessionID: sessionID})
}

func listFeedIDs(viewer *apitest.Client) []uuid.UUID {
	return getPostIDs(apitest.Decode[oapi.FeedPage](viewer.Get("/feed")))
}

func getPostIDs(page oapi.FeedPage) []uuid.UUID {
	var ids []uuid.UUID
	for _, post := range page.Items {
		ids = append(ids, post.ID)
	}
	return ids
}

func drainMessageTypes(socket *apitest.Socket) []string {
	var types []string
	for _, message := range socket.Drain() {
		types = append(types, message.Type)
	}
	return types
}
