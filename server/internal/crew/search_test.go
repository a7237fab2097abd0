package crew_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
)

func TestSearchMatchesEveryWordInNameOrDescription(t *testing.T) {
	t.Parallel()
	f := newPublicFixture(t)
	f.ana.Post("/crews", apitest.JSON{"name": "Track Club", "description": "100% effort at dawn", "isPublic": true})

	for search, expected := range map[string][]string{
		"DAWN":       {"Dawn Patrol", "Track Club"},
		"dawn track": {"Track Club"},
		"%":          {"Track Club"},
		"d_wn":       nil,
		`\`:          nil,
	} {
		assert.Equal(t, expected, listCrewNames(f.cleo.Get("/public-crews?search="+url.QueryEscape(search))), search)
	}
}

func TestPublicCrewsArePagedLargestFirst(t *testing.T) {
	t.Parallel()
	f := newPublicFixture(t)
	f.ana.Post("/crews", apitest.JSON{"name": "Track Club", "isPublic": true})

	first := f.cleo.Get("/public-crews?limit=1")
	second := f.cleo.Get("/public-crews?limit=1&cursor=" + apitest.Decode[oapi.CrewPage](first).NextCursor.MustGet())

	assert.Equal(t, []string{"Dawn Patrol"}, listCrewNames(first))
	assert.Equal(t, []string{"Track Club"}, listCrewNames(second))
	assert.True(t, apitest.Decode[oapi.CrewPage](second).NextCursor.IsNull())
}

func TestMalformedSearchCursorIsRejected(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).SignUp("Ana").Get("/public-crews?cursor=5").RequireInvalid("cursor")
}

func TestOwnCrewIsNotOfferedForJoining(t *testing.T) {
	t.Parallel()
	f := newPublicFixture(t)

	assert.Equal(t, []string{"Dawn Patrol"}, listCrewNames(f.ben.Get("/crews")))
	assert.Empty(t, listCrewNames(f.ben.Get("/public-crews")))
}
