package feed_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/notification/notificationtest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track/tracktest"
)

func TestSharingAgainReturnsTheSamePostAndSendsNoMessage(t *testing.T) {
	f := setUpFixture(t)
	socket := f.ben.Connect()
	post := f.postRun(f.ana)
	f.server.Clock.Advance(time.Hour)

	assert.Equal(t, post, apitest.Decode[oapi.FeedPost](sendPost(f.ana, post.SessionID)))
	assert.Equal(t, []string{"post.added"}, drainMessageTypes(socket))
}

func TestPrivateSessionCannotBeShared(t *testing.T) {
	f := setUpFixture(t)
	run := f.uploadRun(f.ana, oapi.SessionVisibilityPrivate)

	sendPost(f.ana, run.ID).RequireError(http.StatusConflict, "session_private")
}

func TestOnlyOwnerSharesOrRemovesPost(t *testing.T) {
	f := setUpFixture(t)

	sendPost(f.ben, f.uploadRun(f.ana, oapi.SessionVisibilityPublic).ID).RequireError(http.StatusNotFound, "not_found")
	f.ben.Delete(f.postPath).RequireError(http.StatusNotFound, "not_found")

	assert.Equal(t, []uuid.UUID{f.post.ID}, listFeedIDs(f.ben))
}

func TestSharingMergedUploadReturnsPostOfTheStoredSession(t *testing.T) {
	f := setUpFixture(t)
	duplicate := sessiontest.NewUpload(tracktest.Run(1000, 300), f.post.Session.StartedAt).SetSource(oapi.SessionSourceWatch)
	duplicate.Send(f.ana)

	assert.Equal(t, f.post.ID, apitest.Decode[oapi.FeedPost](sendPost(f.ana, duplicate.ID)).ID)
}

func TestRemovedPostLeavesFeedsAndInbox(t *testing.T) {
	for name, removePost := range map[string]func(*fixture){
		"by its owner": func(f *fixture) { f.ana.Delete(f.postPath).RequireStatus(http.StatusNoContent) },
		"with its session": func(f *fixture) {
			f.ana.Delete(sessiontest.GetPath(f.post.SessionID)).RequireStatus(http.StatusNoContent)
		},
		"by lowering visibility, even if it is raised again": func(f *fixture) {
			f.setVisibility(oapi.SessionVisibilityPrivate)
			f.setVisibility(oapi.SessionVisibilityPublic)
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := setUpFixture(t)
			f.addCheer(f.ben)
			f.addComment(f.ben, "Nice")
			socket := f.ben.Connect()

			removePost(f)

			assert.Empty(t, listFeedIDs(f.ben))
			assert.Empty(t, listFeedIDs(f.ana))
			assert.Empty(t, notificationtest.ListInbox(f.ana))
			assert.Contains(t, drainMessageTypes(socket), "post.changed")
		})
	}
}

func TestTrimCorrectsPost(t *testing.T) {
	f := setUpFixture(t)
	socket := f.ben.Connect()
	endedAt := f.post.Session.StartedAt.Add(150 * time.Second)

	f.ana.Post(sessiontest.GetPath(f.post.SessionID)+"/trim", apitest.JSON{"endedAt": endedAt}).RequireStatus(http.StatusOK)

	assert.InDelta(t, 500, f.getPost(f.ben).Session.DistanceM, 1)
	assert.Contains(t, drainMessageTypes(socket), "post.changed")
}

func TestDeletingPrivateSessionSendsCrewmatesNoMessage(t *testing.T) {
	f := setUpFixture(t)
	socket := f.ben.Connect()

	f.ana.Delete(sessiontest.GetPath(f.uploadRun(f.ana, oapi.SessionVisibilityPrivate).ID)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, socket.Drain())
}
