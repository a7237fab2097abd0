package crew_test

import (
	"net/http"
	"testing"
	"time"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
)

// fixture is a crew that Ana owns and Ben is in. Cleo is a visitor.
type fixture struct {
	server         *apitest.Server
	ana, ben, cleo *apitest.Client
	crew           oapi.Crew
	path           string
}

func newPrivateFixture(tb testing.TB) fixture {
	return newFixture(tb, apitest.JSON{"name": "Dawn Patrol"})
}

func newPublicFixture(tb testing.TB) fixture {
	return newFixture(tb, apitest.JSON{"name": "Dawn Patrol", "isPublic": true})
}

func newFixture(tb testing.TB, input apitest.JSON) fixture {
	tb.Helper()
	server := apitest.NewServer(tb)
	f := fixture{server: server, ana: server.SignUp("Ana"), ben: server.SignUp("Ben"), cleo: server.SignUp("Cleo")}
	f.crew = apitest.Decode[oapi.Crew](f.ana.Post("/crews", input))
	f.path = "/crews/" + f.crew.ID.String()
	f.joinByInvite(f.ben).RequireStatus(http.StatusOK)
	return f
}

// joinByInvite advances the clock, so that members have distinct times of joining.
func (f fixture) joinByInvite(client *apitest.Client) *apitest.Response {
	f.server.Clock.Advance(time.Second)
	return client.Post("/crews/join", oapi.Invite{InviteCode: *f.crew.InviteCode})
}

func (f fixture) getCrew(client *apitest.Client) oapi.Crew {
	return apitest.Decode[oapi.Crew](client.Get(f.path))
}

func (f fixture) removeMember(member *apitest.Client) {
	f.ana.Delete(f.path + "/members/" + member.ID.String()).RequireStatus(http.StatusNoContent)
}

func (f fixture) listMemberNames(client *apitest.Client, query string) []string {
	var names []string
	for _, member := range apitest.Decode[oapi.CrewMemberPage](client.Get(f.path + "/members" + query)).Items {
		names = append(names, member.User.DisplayName)
	}
	return names
}

// insertMembers adds members without accounts to sign in with.
func (f fixture) insertMembers(memberCount int) error {
	return f.server.DB.Exec(`
		WITH inserted AS (
			INSERT INTO users (email, display_name, share_live_location)
			SELECT gen_random_uuid(), 'Member ' || n, true FROM generate_series(1, ?) n RETURNING id
		)
		INSERT INTO crew_members (crew_id, user_id, shares_position) SELECT ?, id, true FROM inserted`, memberCount, f.crew.ID).Error
}

func listCrewNames(response *apitest.Response) []string {
	var names []string
	for _, crew := range apitest.Decode[oapi.CrewPage](response).Items {
		names = append(names, crew.Name)
	}
	return names
}
