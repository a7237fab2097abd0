package account_test

import (
	"os"
	"path"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
)

const purgeDelay = 14 * 24 * time.Hour

func runPurgeAfter(server *apitest.Server, delay time.Duration) {
	server.Clock.Advance(delay)
	server.RunPeriodicJob("account.purge")
}

func listMediaFiles(t *testing.T, server *apitest.Server) (names []string) {
	t.Helper()
	entries, err := os.ReadDir(server.Config.MediaDirectory)
	require.NoError(t, err)
	for _, entry := range entries {
		names = append(names, entry.Name())
	}
	return names
}

func (f *purgeFixture) buildAnaPattern() string {
	var patterns []string
	for _, value := range f.anaValues {
		patterns = append(patterns, regexp.QuoteMeta(value))
	}
	return strings.Join(patterns, "|")
}

// partitionTables searches every column of every table for Ana's values.
func (f *purgeFixture) partitionTables() (tablesWithAna, tablesWithoutAna []string) {
	var tables []string
	err := f.DB.Table("pg_tables").Where("schemaname = 'public' AND tablename NOT IN ('goose_db_version', 'spatial_ref_sys')").
		Pluck("tablename", &tables).Error
	require.NoError(f.t, err)
	for _, table := range tables {
		var rowCount int64
		require.NoError(f.t, f.DB.Table(table+" AS candidate").Where("candidate::text ~ ?", f.buildAnaPattern()).Count(&rowCount).Error)
		if rowCount > 0 {
			tablesWithAna = append(tablesWithAna, table)
		} else {
			tablesWithoutAna = append(tablesWithoutAna, table)
		}
	}
	return tablesWithAna, tablesWithoutAna
}

// getBenCounts returns each count and rank that Ana's activity changes for Ben.
func (f *purgeFixture) getBenCounts() map[string]int {
	post := apitest.Decode[oapi.FeedPost](f.ben.Get(f.benPostPath))
	leaderboard := apitest.Decode[oapi.Leaderboard](f.ben.Get(f.benRoutePath + "/leaderboard"))
	return map[string]int{
		"cheers":       post.CheerCount,
		"comments":     post.CommentCount,
		"attendees":    apitest.Decode[oapi.Event](f.ben.Get(f.benEventPath)).GoingCount,
		"members":      apitest.Decode[oapi.Crew](f.ben.Get("/crews/" + f.crewID.String())).MemberCount,
		"savedRoutes":  len(apitest.Decode[oapi.RoutePage](f.ben.Get("/routes")).Items),
		"routeEntries": apitest.Decode[oapi.Route](f.ben.Get(f.benRoutePath)).EntryCount,
		"entries":      leaderboard.EntryCount,
		"rank":         leaderboard.OwnEntry.MustGet().Rank,
	}
}

func TestPurgeLeavesNothingInAnyTableOrInMediaDirectory(t *testing.T) {
	f := setUpPurge(t)
	_, unusedTables := f.partitionTables()
	// Only the deletion itself fills these two. A new table fails here until the fixture uses it.
	require.ElementsMatch(t, []string{"account_mails", "deleted_account_tokens"}, unusedTables)
	require.Len(t, listMediaFiles(t, f.Server), 2)

	// Without Redis, the confirmation stays in account_mails until the purge.
	deleteAccount(f.ana.WithServer(f.StartInstance(apitest.WithRedisDown(t))))
	runPurgeAfter(f.Server, purgeDelay)

	tablesWithAna, _ := f.partitionTables()
	assert.Empty(t, tablesWithAna)
	assert.Empty(t, listMediaFiles(t, f.Server))
}

func TestOtherUsersCountsAreCorrectAfterDeletionAndPurge(t *testing.T) {
	f := setUpPurge(t)
	require.Equal(t, map[string]int{
		"cheers": 2, "comments": 2, "attendees": 2, "members": 3, "savedRoutes": 2, "routeEntries": 3, "entries": 3, "rank": 2,
	}, f.getBenCounts())
	expected := map[string]int{
		"cheers": 1, "comments": 1, "attendees": 1, "members": 2, "savedRoutes": 1, "routeEntries": 2, "entries": 2, "rank": 1,
	}

	deleteAccount(f.ana)
	assert.Equal(t, expected, f.getBenCounts(), "after the deletion")

	runPurgeAfter(f.Server, purgeDelay)
	assert.Equal(t, expected, f.getBenCounts(), "after the purge")
}

func TestDeletedUserDisappearsFromOtherUsersViewsAtOnce(t *testing.T) {
	f := setUpPurge(t)
	crewPath := "/crews/" + f.crewID.String()
	endpoints := []string{
		"/feed", f.benPostPath + "/comments", "/notifications", "/public-crews",
		crewPath, crewPath + "/members", crewPath + "/events", crewPath + "/comparison?weekStart=2026-06-08", f.benEventPath + "/attendees",
		"/routes", "/crew-routes", "/nearby-routes?lat=39.74&lng=-105", f.benRoutePath + "/leaderboard",
		"/athletes/" + f.ana.ID.String(), "/athletes/" + f.ana.ID.String() + "/sessions",
	}
	for _, endpoint := range endpoints {
		require.Regexp(t, f.buildAnaPattern(), string(f.ben.Get(endpoint).Body), endpoint)
	}

	deleteAccount(f.ana)

	for _, endpoint := range endpoints {
		assert.NotRegexp(t, f.buildAnaPattern(), string(f.ben.Get(endpoint).Body), endpoint)
	}
}

func TestCrewOutlivesPurgeUnderEarliestMember(t *testing.T) {
	f := setUpPurge(t)

	deleteAccount(f.ana)
	runPurgeAfter(f.Server, purgeDelay)

	assert.Equal(t, f.ben.ID, apitest.Decode[oapi.Crew](f.cleo.Get("/crews/"+f.crewID.String())).OwnerID)
}

func TestPurgeWaitsFourteenDays(t *testing.T) {
	f := setUpMail(t)
	deleteAccount(f.ana)

	runPurgeAfter(f.Server, purgeDelay-time.Second)

	assert.Equal(t, 1, countRows(t, f.Server, "users"))
}

func TestPurgeKeepsNewAccountWithSameEmail(t *testing.T) {
	f := setUpMail(t)
	deleteAccount(f.ana)
	newAccount := f.NewClient(postSignUp(f.Server, f.ana.Email, apitest.Password))

	runPurgeAfter(f.Server, purgeDelay)

	assert.Equal(t, newAccount.ID, f.LogIn(f.ana.Email).ID)
	assert.Equal(t, 1, countRows(t, f.Server, "users"))
}

func TestPurgeDeletesOnlyUploadsUnattachedForOneDay(t *testing.T) {
	f := setUpMail(t)
	avatarURL := f.ana.UploadImage()
	updateMe(f.ana, apitest.JSON{"avatarUrl": avatarURL})
	f.ana.UploadImage()
	f.Clock.Advance(time.Hour)
	recentURL := f.ana.UploadImage()

	runPurgeAfter(f.Server, 23*time.Hour)

	assert.ElementsMatch(t, []string{path.Base(avatarURL), path.Base(recentURL)}, listMediaFiles(t, f.Server))
}
