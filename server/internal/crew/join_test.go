package crew_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
)

func TestInviteCodeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)
	code := strings.ToLower(*f.crew.InviteCode)

	joined := apitest.Decode[oapi.Crew](f.cleo.Post("/crews/join", oapi.Invite{InviteCode: " " + code[:4] + "-" + code[4:] + "\n"}))

	assert.Equal(t, oapi.CrewRoleMember, *joined.Role)
	assert.Equal(t, 3, joined.MemberCount)
}

func TestPreviewingInviteDoesNotJoin(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)

	preview := apitest.Decode[oapi.Crew](f.cleo.Post("/crews/preview", oapi.Invite{InviteCode: *f.crew.InviteCode}))

	assert.Equal(t, "Dawn Patrol", preview.Name)
	assert.Empty(t, listCrewNames(f.cleo.Get("/crews")))
}

func TestRotatingReplacesTheInviteCode(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)

	rotated := apitest.Decode[oapi.Crew](f.ana.Post(f.path+"/invite-code", nil))

	f.joinByInvite(f.cleo).RequireError(http.StatusNotFound, "invite_not_found")
	f.cleo.Post("/crews/join", oapi.Invite{InviteCode: *rotated.InviteCode}).RequireStatus(http.StatusOK)
}

func TestInviteCodesAreRateLimited(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)

	for range 20 {
		f.cleo.Post("/crews/preview", oapi.Invite{InviteCode: "AAAAAAAA"}).RequireError(http.StatusNotFound, "invite_not_found")
	}

	f.joinByInvite(f.cleo).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestRepeatedJoinAddsOneMember(t *testing.T) {
	t.Parallel()
	f := newPublicFixture(t)

	countByStatus := apitest.SendConcurrently(10, func(int) *apitest.Response { return f.cleo.Put(f.path+"/membership", nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 10}, countByStatus)
	assert.Equal(t, 3, f.getCrew(f.ana).MemberCount)
}

func TestConcurrentJoinsStopAt1000Members(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)
	require.NoError(t, f.insertMembers(988))
	clients := make([]*apitest.Client, 30)
	for index := range clients {
		clients[index] = f.server.SignUp("Applicant")
	}

	countByStatus := apitest.SendConcurrently(len(clients), func(index int) *apitest.Response { return f.joinByInvite(clients[index]) })

	assert.Equal(t, map[int]int{http.StatusOK: 10, http.StatusConflict: 20}, countByStatus)
	f.joinByInvite(f.cleo).RequireError(http.StatusConflict, "crew_full")
}

func TestConcurrentCreationsStopAt50Crews(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	createCrew := func(int) *apitest.Response { return ana.Post("/crews", apitest.JSON{"name": "Crew"}) }

	countByStatus := apitest.SendConcurrently(60, createCrew)

	assert.Equal(t, map[int]int{http.StatusCreated: 50, http.StatusConflict: 10}, countByStatus)
	createCrew(0).RequireError(http.StatusConflict, "crew_limit_reached")
}
