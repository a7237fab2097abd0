package crew_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew"
	"paceflock/server/internal/crew/membership"
	"paceflock/server/internal/notification/notificationtest"
)

func TestNewCrewIsPrivateAndOwnedByItsCreator(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")

	created := apitest.Decode[oapi.Crew](ana.Post("/crews", apitest.JSON{"name": " Dawn Patrol "}))

	assert.Equal(t, "Dawn Patrol", created.Name)
	assert.False(t, created.IsPublic)
	assert.Equal(t, oapi.CrewRoleOwner, *created.Role)
	assert.Equal(t, "Ana", created.Owner.DisplayName)
	assert.Equal(t, 1, created.MemberCount)
}

func TestCrewNameHas3To40Characters(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")

	for _, name := range []string{"ab", " ab ", strings.Repeat("a", 41), "two\nlines"} {
		ana.Post("/crews", apitest.JSON{"name": name}).RequireInvalid("name")
	}
	for _, name := range []string{"abc", strings.Repeat("走", 40)} {
		ana.Post("/crews", apitest.JSON{"name": name}).RequireStatus(http.StatusCreated)
	}
}

func TestUpdateChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t, apitest.JSON{"name": "Dawn Patrol", "description": "Early", "isPublic": true})
	expected := f.getCrew(f.ana)
	expected.Description, expected.IsPublic, expected.Icon = "", false, oapi.CrewIconMoon

	f.ana.Patch(f.path, apitest.JSON{"description": "", "isPublic": false, "icon": "moon"})

	assert.Equal(t, expected, f.getCrew(f.ana))
}

func TestMakingCrewPublicStopsPositionSharing(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)
	require.True(t, *f.getCrew(f.ben).SharesPosition)

	f.ana.Patch(f.path, apitest.JSON{"isPublic": true}).RequireStatus(http.StatusOK)

	assert.False(t, *f.getCrew(f.ben).SharesPosition)
}

func TestMakingCrewPublicNotifiesOtherMembers(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)

	f.ana.Patch(f.path, apitest.JSON{"isPublic": true}).RequireStatus(http.StatusOK)

	inbox := notificationtest.ListInbox(f.ben)
	require.Len(t, inbox, 1)
	assert.Equal(t, "Dawn Patrol is now public", inbox[0].Title)
	assert.Empty(t, notificationtest.ListInbox(f.ana))
}

func TestMakingCrewPrivateDoesNotStartPositionSharing(t *testing.T) {
	t.Parallel()
	f := newPublicFixture(t)

	f.ana.Patch(f.path, apitest.JSON{"isPublic": false}).RequireStatus(http.StatusOK)

	assert.False(t, *f.getCrew(f.ben).SharesPosition)
}

func TestDeletingCrewTellsItsMembersToRefetch(t *testing.T) {
	t.Parallel()
	f := newPublicFixture(t)
	socket := f.ben.Connect()

	f.ana.Delete(f.path).RequireStatus(http.StatusNoContent)

	apitest.Receive[apitest.JSON](socket, "crews.changed")
	f.ben.Get(f.path).RequireError(http.StatusNotFound, "not_found")
}

func TestDeletionHookStillSeesTheMembers(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)
	var memberIDs []uuid.UUID
	f.server.Services.Crews.AddHook(crew.Hook{OnDelete: func(tx *gorm.DB, crewID uuid.UUID) (err error) {
		memberIDs, err = membership.ListMemberIDs(tx, crewID)
		return err
	}})

	require.NoError(t, f.server.Services.Crews.Delete(t.Context(), f.ana.ID, f.crew.ID))

	assert.ElementsMatch(t, []uuid.UUID{f.ana.ID, f.ben.ID}, memberIDs)
}
