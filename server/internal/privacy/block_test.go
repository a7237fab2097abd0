package privacy_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/privacy"
)

func unblockUser(blocker, blocked *apitest.Client) {
	blocker.Delete(getBlockPath(blocked)).RequireStatus(http.StatusNoContent)
}

func TestBlockHidesSessionsInBothDirections(t *testing.T) {
	_, ana, ben := setUpUsers(t)
	anaRun, benRun := shareShortRun(ana, oapi.SessionVisibilityPublic), shareShortRun(ben, oapi.SessionVisibilityPublic)

	ana.BlockUser(ben)

	requireSessionStatus(ben, anaRun.ID, http.StatusNotFound)
	requireSessionStatus(ana, benRun.ID, http.StatusNotFound)
}

func TestUnblockRestoresVisibility(t *testing.T) {
	_, ana, ben := setUpUsers(t)
	run := shareShortRun(ana, oapi.SessionVisibilityPublic)
	ana.BlockUser(ben)

	unblockUser(ana, ben)

	requireSessionStatus(ben, run.ID, http.StatusOK)
}

func TestBlockedUserCannotRemoveBlock(t *testing.T) {
	_, ana, ben := setUpUsers(t)
	run := shareShortRun(ana, oapi.SessionVisibilityPublic)
	ana.BlockUser(ben)

	unblockUser(ben, ana)

	requireSessionStatus(ben, run.ID, http.StatusNotFound)
}

func TestBlockListOmitsBlocksByOthers(t *testing.T) {
	_, ana, ben := setUpUsers(t)
	ana.BlockUser(ben)

	assert.Empty(t, apitest.Decode[oapi.BlockedUserPage](ben.Get("/blocks")).Items)
}

func TestBlockListIsPagedLatestFirst(t *testing.T) {
	server, ana, ben := setUpUsers(t)
	ana.BlockUser(ben)
	server.Clock.Advance(time.Minute)
	ana.BlockUser(server.SignUp("Cleo"))

	first := apitest.Decode[oapi.BlockedUserPage](ana.Get("/blocks?limit=1"))
	second := apitest.Decode[oapi.BlockedUserPage](ana.Get("/blocks?limit=1&cursor=" + first.NextCursor.MustGet()))

	assert.Equal(t, "Cleo", first.Items[0].User.DisplayName)
	assert.Equal(t, "Ben", second.Items[0].User.DisplayName)
	assert.True(t, second.NextCursor.IsNull())
}

func TestBlockingOneselfIsRejected(t *testing.T) {
	_, ana, _ := setUpUsers(t)

	ana.Put(getBlockPath(ana), nil).RequireInvalid("id")
}

func TestReplayedBlockRunsNoHook(t *testing.T) {
	server, ana, ben := setUpUsers(t)
	changes := make(chan privacy.BlockChange, 2)
	server.Services.Privacy.OnBlockChange(func(_ *gorm.DB, change privacy.BlockChange) error {
		changes <- change
		return nil
	})

	ana.BlockUser(ben)
	ana.BlockUser(ben)

	require.Len(t, changes, 1)
	assert.Equal(t, privacy.BlockChange{BlockerID: ana.ID, BlockedID: ben.ID, IsAdded: true}, <-changes)
}

func TestHiddenUserIDsCoverBlocksInBothDirections(t *testing.T) {
	server, ana, ben := setUpUsers(t)
	cleo := server.SignUp("Cleo")
	ana.BlockUser(ben)
	cleo.BlockUser(ana)

	var ids []uuid.UUID
	err := server.DB.Raw("?", privacy.SelectHiddenUserIDs(ana.ID)).Scan(&ids).Error

	require.NoError(t, err)
	assert.ElementsMatch(t, []uuid.UUID{ben.ID, cleo.ID}, ids)
}
