package feed_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/notification/notificationtest"
)

func TestCheerAndCommentRaiseCountsAndPushToOwner(t *testing.T) {
	f := setUpFixture(t)
	notificationtest.RegisterDevice(f.ana)
	socket := f.cleo.Connect()

	f.addCheer(f.ben)
	f.server.WaitForJobs()
	f.addComment(f.ben, "Strong finish")
	f.server.WaitForJobs()

	post, pushes := f.getPost(f.ana), f.gateway.ListSent(f.ana.ID)
	assert.Equal(t, 1, post.CheerCount)
	assert.Equal(t, 1, post.CommentCount)
	assert.Equal(t, []string{"cheer.added", "comment.added"}, drainMessageTypes(socket))
	require.Len(t, pushes, 2)
	assert.Equal(t, "Ben cheered your run", pushes[0].Title)
	assert.Equal(t, "Strong finish", pushes[1].Body)
	assert.Equal(t, "paceflock://posts/"+f.post.ID.String(), pushes[1].URL)
}

func TestToggledCheerNotifiesOnceAndPublishesEachChange(t *testing.T) {
	f := setUpFixture(t)
	socket := f.cleo.Connect()

	f.addCheer(f.ben)
	f.ben.Delete(f.postPath + "/cheer").RequireStatus(http.StatusOK)
	withdrawn := apitest.Decode[oapi.FeedPost](f.ben.Delete(f.postPath + "/cheer"))
	f.addCheer(f.ben)
	cheered := f.addCheer(f.ben)

	assert.False(t, withdrawn.IsCheered)
	assert.Zero(t, withdrawn.CheerCount)
	assert.True(t, cheered.IsCheered)
	assert.Equal(t, 1, cheered.CheerCount)
	assert.Len(t, notificationtest.ListInbox(f.ana), 1)
	assert.Equal(t, []string{"cheer.added", "cheer.removed", "cheer.added"}, drainMessageTypes(socket))
}

func TestPostNamesLatestThreeCheerers(t *testing.T) {
	f := setUpFixture(t)
	f.setVisibility(oapi.SessionVisibilityPublic)
	for _, user := range []*apitest.Client{f.ana, f.ben, f.cleo, f.server.SignUp("Dev")} {
		f.addCheer(user)
	}

	var names []string
	for _, user := range f.getPost(f.ana).LatestCheerers {
		names = append(names, user.DisplayName)
	}

	assert.Equal(t, []string{"Dev", "Cleo", "Ben"}, names)
}

func TestConcurrentCheersCountEachUserOnce(t *testing.T) {
	f := setUpFixture(t)
	users := []*apitest.Client{f.ana, f.ben, f.cleo}

	for range 10 {
		path := "/posts/" + f.postRun(f.ana).ID.String()
		countByStatus := apitest.SendConcurrently(12, func(index int) *apitest.Response {
			return users[index%len(users)].Put(path+"/cheer", nil)
		})

		require.Equal(t, map[int]int{http.StatusOK: 12}, countByStatus)
		require.Equal(t, len(users), apitest.Decode[oapi.FeedPost](f.ana.Get(path)).CheerCount)
	}
}

func TestConcurrentCheerAndRemovalLeaveNoNotification(t *testing.T) {
	f := setUpFixture(t)

	for range 20 {
		countByStatus := apitest.SendConcurrently(2, func(index int) *apitest.Response {
			if index == 0 {
				return f.ben.Put(f.postPath+"/cheer", nil)
			}
			return f.ana.Delete(f.postPath)
		})

		require.NotContains(t, countByStatus, http.StatusInternalServerError)
		require.Empty(t, notificationtest.ListInbox(f.ana))
		sendPost(f.ana, f.post.SessionID).RequireStatus(http.StatusCreated)
	}
}
