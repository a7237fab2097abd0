package crew_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
)

func (f fixture) sendMemberRequests(client *apitest.Client) []*apitest.Response {
	return []*apitest.Response{
		client.Get(f.path + "/members"),
		client.Get(f.path + "/comparison?weekStart=2026-06-08"),
		client.Patch(f.path+"/membership", apitest.JSON{"sharesPosition": true}),
		client.Delete(f.path + "/membership"),
	}
}

func (f fixture) sendOwnerRequests(client *apitest.Client) []*apitest.Response {
	return []*apitest.Response{
		client.Patch(f.path, apitest.JSON{"name": "Renamed"}),
		client.Post(f.path+"/invite-code", nil),
		client.Put(f.path+"/owner", apitest.JSON{"userId": client.ID}),
		client.Delete(f.path + "/members/" + f.ana.ID.String()),
		client.Get(f.path + "/bans"),
		client.Delete(f.path + "/bans/" + client.ID.String()),
		client.Delete(f.path),
	}
}

func (f fixture) requireCrewHidden(t *testing.T, client *apitest.Client) {
	t.Helper()
	visitorResponses := []*apitest.Response{client.Get(f.path), client.Put(f.path+"/membership", nil)}
	for _, response := range slices.Concat(visitorResponses, f.sendMemberRequests(client), f.sendOwnerRequests(client)) {
		response.RequireError(http.StatusNotFound, "not_found")
	}
	assert.Empty(t, listCrewNames(client.Get("/crews")))
	assert.Empty(t, listCrewNames(client.Get("/public-crews?search=dawn")))
}

func TestPrivateCrewIsHiddenFromNonMember(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)

	f.requireCrewHidden(t, f.cleo)
}

func TestPrivateCrewIsHiddenFromRemovedMember(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)

	f.removeMember(f.ben)

	f.requireCrewHidden(t, f.ben)
	f.ben.Post("/crews/preview", oapi.Invite{InviteCode: *f.crew.InviteCode}).RequireError(http.StatusForbidden, "banned_from_crew")
}

func TestVisitorSeesOnlyTheProfileOfPublicCrew(t *testing.T) {
	t.Parallel()
	f := newPublicFixture(t)

	visible := f.getCrew(f.cleo)

	assert.Equal(t, 2, visible.MemberCount)
	assert.Nil(t, visible.InviteCode)
	for _, response := range f.sendMemberRequests(f.cleo) {
		response.RequireError(http.StatusForbidden, "not_crew_member")
	}
}

func TestMemberCannotManageCrew(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)

	for _, response := range f.sendOwnerRequests(f.ben) {
		response.RequireError(http.StatusForbidden, "not_crew_owner")
	}
}

func TestBlockHidesTheOwner(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)

	f.ana.BlockUser(f.ben)

	assert.Nil(t, f.getCrew(f.ben).Owner)
	assert.Equal(t, []string{"Ben"}, f.listMemberNames(f.ben, ""))
}
