package crew_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew"
	"paceflock/server/internal/crew/crewtest"
	"paceflock/server/internal/database"
	"paceflock/server/internal/notification/notificationtest"
)

func TestMemberWhoLeftCanJoinAgain(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)

	f.ben.Delete(f.path + "/membership").RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, f.getCrew(f.ana).MemberCount)
	f.joinByInvite(f.ben).RequireStatus(http.StatusOK)
}

func TestOwnerCanLeaveOnlyAfterTransfer(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)
	f.ana.Delete(f.path+"/membership").RequireError(http.StatusConflict, "owner_cannot_leave")
	f.ana.Delete(f.path+"/members/"+f.ana.ID.String()).RequireError(http.StatusConflict, "owner_cannot_leave")

	f.ana.Put(f.path+"/owner", apitest.JSON{"userId": f.ben.ID}).RequireStatus(http.StatusOK)

	f.ana.Delete(f.path + "/membership").RequireStatus(http.StatusNoContent)
	assert.Equal(t, oapi.CrewRoleOwner, *f.getCrew(f.ben).Role)
}

func TestNewOwnerIsNotified(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)

	f.ana.Put(f.path+"/owner", apitest.JSON{"userId": f.ben.ID}).RequireStatus(http.StatusOK)

	inbox := notificationtest.ListInbox(f.ben)
	require.Len(t, inbox, 1)
	assert.Equal(t, "You now run Dawn Patrol", inbox[0].Title)
}

func TestTransferAndRemovalNeedMember(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)

	f.ana.Put(f.path+"/owner", apitest.JSON{"userId": f.cleo.ID}).RequireError(http.StatusNotFound, "not_found")
	f.ana.Delete(f.path+"/members/"+f.cleo.ID.String()).RequireError(http.StatusNotFound, "not_found")
}

func TestConcurrentTransferAndLeaveAdmitOnlyOne(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)

	for range 25 {
		path := "/crews/" + crewtest.Create(t, f.server.DB, f.ana.ID, f.ben.ID).String()
		countByStatus := apitest.SendConcurrently(2, func(index int) *apitest.Response {
			if index == 0 {
				return f.ana.Put(path+"/owner", apitest.JSON{"userId": f.ben.ID})
			}
			return f.ben.Delete(path + "/membership")
		})

		require.Equal(t, 1, countByStatus[http.StatusOK]+countByStatus[http.StatusNoContent], countByStatus)
	}
}

func TestRemovedMemberCannotJoinAgain(t *testing.T) {
	t.Parallel()
	f := newPublicFixture(t)

	f.removeMember(f.ben)

	f.joinByInvite(f.ben).RequireError(http.StatusForbidden, "banned_from_crew")
	f.ben.Put(f.path+"/membership", nil).RequireError(http.StatusForbidden, "banned_from_crew")
	assert.Empty(t, listCrewNames(f.ben.Get("/public-crews")))
}

func TestDeletingBanAllowsJoiningAgain(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)
	f.removeMember(f.ben)
	bans := apitest.Decode[oapi.CrewBanPage](f.ana.Get(f.path + "/bans")).Items
	require.Len(t, bans, 1)

	f.ana.Delete(f.path + "/bans/" + bans[0].User.ID.String()).RequireStatus(http.StatusNoContent)

	f.joinByInvite(f.ben).RequireStatus(http.StatusOK)
}

func TestExitHookRunsOnLeaveAndOnRemoval(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)
	f.joinByInvite(f.cleo)
	crews := f.server.Services.Crews
	var exitedIDs []uuid.UUID
	crews.AddHook(crew.Hook{OnMemberExit: func(_ *gorm.DB, _, userID uuid.UUID) error {
		exitedIDs = append(exitedIDs, userID)
		return nil
	}})

	require.NoError(t, crews.Leave(t.Context(), f.ben.ID, f.crew.ID))
	require.NoError(t, crews.RemoveMember(t.Context(), f.ana.ID, f.crew.ID, f.cleo.ID))

	assert.Equal(t, []uuid.UUID{f.ben.ID, f.cleo.ID}, exitedIDs)
}

func (f fixture) leaveAll(t *testing.T, client *apitest.Client) {
	t.Helper()
	require.NoError(t, database.Transact(t.Context(), f.server.DB, func(tx *gorm.DB) error {
		return f.server.Services.Crews.LeaveAll(tx, client.ID)
	}))
}

func TestLeaveAllPassesCrewToEarliestMember(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)
	f.joinByInvite(f.cleo)

	f.leaveAll(t, f.ana)

	assert.Equal(t, f.ben.ID, f.getCrew(f.cleo).OwnerID)
	assert.Equal(t, 2, f.getCrew(f.cleo).MemberCount)
}

func TestLeaveAllDeletesCrewWithoutOtherMembers(t *testing.T) {
	t.Parallel()
	f := newPublicFixture(t)

	f.leaveAll(t, f.ben)
	f.leaveAll(t, f.ana)

	f.cleo.Get(f.path).RequireError(http.StatusNotFound, "not_found")
}
