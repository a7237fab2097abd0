package crew_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
)

func TestMembersArePagedInOrderOfJoining(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)
	f.joinByInvite(f.cleo)

	nextCursor := apitest.Decode[oapi.CrewMemberPage](f.ben.Get(f.path + "/members?limit=2")).NextCursor.MustGet()

	assert.Equal(t, []string{"Ana", "Ben"}, f.listMemberNames(f.ben, "?limit=2"))
	assert.Equal(t, []string{"Cleo"}, f.listMemberNames(f.ben, "?cursor="+nextCursor))
}

func TestMembersAreSearchedByName(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)

	assert.Equal(t, []string{"Ben"}, f.listMemberNames(f.ana, "?search=bE"))
}

func TestOwnerCanRemoveMemberWhoBlockedThem(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)
	f.ben.BlockUser(f.ana)

	members := apitest.Decode[oapi.CrewMemberPage](f.ana.Get(f.path + "/members")).Items

	require.Len(t, members, 2)
	assert.True(t, members[1].IsHidden)
	assert.Empty(t, members[1].User.DisplayName)
	assert.Empty(t, f.listMemberNames(f.ana, "?search=ben"))
	f.removeMember(f.ben)
}
