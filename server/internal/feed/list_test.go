package feed_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew/crewtest"
	"paceflock/server/internal/model"
)

func TestFeedHoldsOwnAndCrewmatesPostsNewestFirst(t *testing.T) {
	f := setUpFixture(t)
	ownPost := f.postRun(f.ben)
	stranger := f.server.SignUp("Dev")
	sendPost(stranger, f.uploadRun(stranger, oapi.SessionVisibilityPublic).ID).RequireStatus(http.StatusCreated)

	assert.Equal(t, []uuid.UUID{ownPost.ID, f.post.ID}, listFeedIDs(f.ben))
}

func TestFeedWithoutCrewHoldsOnlyOwnPosts(t *testing.T) {
	f := setUpFixture(t)
	dev := f.server.SignUp("Dev")
	require.Empty(t, listFeedIDs(dev))

	post := f.postRun(dev)

	assert.Equal(t, []uuid.UUID{post.ID}, listFeedIDs(dev))
}

func TestPostInTwoCommonCrewsAppearsOnceWithTheSmallerCrewName(t *testing.T) {
	f := setUpFixture(t)
	pairID := crewtest.Create(t, f.server.DB, f.ana.ID, f.ben.ID)
	require.NoError(t, f.server.DB.Model(&model.Crew{ID: pairID}).Update("name", "Pair").Error)

	assert.Equal(t, []uuid.UUID{f.post.ID}, listFeedIDs(f.ben))
	assert.Equal(t, "Pair", f.getPost(f.ben).CrewName.MustGet())
	assert.Equal(t, "Test crew", f.getPost(f.cleo).CrewName.MustGet())
}

func TestPagesCoverPostsWithEqualTimesOnceAndSkipBlockedUsers(t *testing.T) {
	f := setUpFixture(t)
	owners := map[uuid.UUID]*apitest.Client{}
	for _, owner := range []*apitest.Client{f.ana, f.ben, f.ana, f.ben, f.ana} {
		owners[f.uploadRun(owner, oapi.SessionVisibilityCrew).ID] = owner
	}
	expectedIDs := []uuid.UUID{f.post.ID}
	for sessionID, owner := range owners {
		expectedIDs = append(expectedIDs, apitest.Decode[oapi.FeedPost](sendPost(owner, sessionID)).ID)
	}
	f.postRun(f.cleo)
	f.ben.BlockUser(f.cleo)

	first := apitest.Decode[oapi.FeedPage](f.ben.Get("/feed?limit=3"))
	second := apitest.Decode[oapi.FeedPage](f.ben.Get("/feed?limit=3&cursor=" + first.NextCursor.MustGet()))

	assert.ElementsMatch(t, expectedIDs, append(getPostIDs(first), getPostIDs(second)...))
	assert.True(t, second.NextCursor.IsNull())
}

func TestJoiningCrewRevealsEarlierPostsInBothDirections(t *testing.T) {
	f := setUpFixture(t)
	dev := f.server.SignUp("Dev")
	expectedIDs := []uuid.UUID{f.postRun(dev).ID, f.post.ID}

	require.NoError(t, f.server.DB.Create(&model.CrewMember{CrewID: f.crewID, UserID: dev.ID}).Error)

	assert.Equal(t, expectedIDs, listFeedIDs(dev))
	assert.Equal(t, expectedIDs, listFeedIDs(f.ana))
}

func TestLeavingCrewHidesPostsInBothDirections(t *testing.T) {
	f := setUpFixture(t)
	benPost := f.postRun(f.ben)

	require.NoError(t, f.server.DB.Delete(&model.CrewMember{CrewID: f.crewID, UserID: f.ana.ID}).Error)

	assert.Equal(t, []uuid.UUID{f.post.ID}, listFeedIDs(f.ana))
	assert.Equal(t, []uuid.UUID{benPost.ID}, listFeedIDs(f.ben))
}
