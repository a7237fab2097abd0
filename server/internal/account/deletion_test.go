package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew/crewtest"
	"paceflock/server/internal/notification/notificationtest"
	"paceflock/server/internal/realtime"
)

func deleteAccount(client *apitest.Client) {
	client.Delete("/me").RequireStatus(http.StatusOK)
}

func countRows(t *testing.T, server *apitest.Server, table string) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, server.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// buildGroupRun describes an event that is still upcoming after a purge.
func buildGroupRun(crewID uuid.UUID, title string) apitest.JSON {
	return apitest.JSON{
		"title": title, "sport": "run", "startAt": "2026-07-04T08:00:00Z", "meetLat": 39.74, "meetLng": -105,
		"targetDistanceM": 5000, "visibility": "crew", "crewId": crewID,
	}
}

// hostEvent creates an event that guest attends, and returns its path.
func hostEvent(host, guest *apitest.Client, body apitest.JSON) string {
	path := "/events/" + apitest.Decode[oapi.Event](host.Post("/events", body)).ID.String()
	guest.Put(path+"/rsvp", oapi.Rsvp{Going: true}).RequireStatus(http.StatusOK)
	return path
}

func TestDeletionSignsOutEveryDevice(t *testing.T) {
	f := setUpMail(t)
	otherDevice := f.LogIn(f.ana.Email)
	socket := otherDevice.Connect()

	deleteAccount(f.ana)

	socket.RequireClose(realtime.CloseUnauthorized)
	f.ana.Get("/me").RequireStatus(http.StatusUnauthorized)
	otherDevice.Get("/me").RequireStatus(http.StatusUnauthorized)
	postLogIn(f.Server, f.ana.Email, apitest.Password).RequireStatus(http.StatusUnauthorized)
}

func TestRefreshReportsDeletion(t *testing.T) {
	f := setUpMail(t)
	refreshTokens := []string{f.ana.RefreshToken, rotateToken(f.Server, f.ana.RefreshToken), f.LogIn(f.ana.Email).RefreshToken}

	deleteAccount(f.ana)

	for _, refreshToken := range refreshTokens {
		postRefresh(f.Server, refreshToken).RequireError(http.StatusUnauthorized, "account_deleted")
	}
}

func TestDeletionRevokesResetCode(t *testing.T) {
	f := setUpMail(t)
	code := f.requestCode()

	deleteAccount(f.ana)

	f.requireCodeRejected(code)
}

func TestDeletionIsConfirmedByMail(t *testing.T) {
	f := setUpMail(t)

	deleteAccount(f.ana)

	message := f.inbox.WaitForMessage()
	assert.Equal(t, f.ana.Email, message.To)
	assert.Equal(t, "Your Paceflock account is deleted", message.Subject)
}

func TestDeletionMailIsSentOnceAfterRedisOutage(t *testing.T) {
	f := setUpMail(t)
	deleteAccount(f.ana.WithServer(f.StartInstance(apitest.WithRedisDown(t))))
	require.Zero(t, f.inbox.CountUnread())

	for range 2 {
		f.Clock.Advance(time.Hour)
		f.RunPeriodicJob("account.enqueue_unsent_mail")
	}

	assert.Equal(t, 1, f.inbox.CountUnread())
}

func TestDeletionCancelsGroupRunWithNotice(t *testing.T) {
	f := setUpMail(t)
	ben := f.SignUp("Ben")
	hostEvent(f.ana, ben, buildGroupRun(crewtest.Create(t, f.DB, ben.ID, f.ana.ID), "Hill repeats"))

	deleteAccount(f.ana)

	inbox := notificationtest.ListInbox(ben)
	require.Len(t, inbox, 1)
	assert.Equal(t, "Canceled: Hill repeats", inbox[0].Title)
}

func TestDeletionMakesCrewmatesReloadFeed(t *testing.T) {
	f := setUpMail(t)
	ben := f.SignUp("Ben")
	crewtest.Create(t, f.DB, ben.ID, f.ana.ID)
	socket := ben.Connect()

	deleteAccount(f.ana)

	assert.Equal(t, "feed.changed", apitest.Receive[apitest.JSON](socket, "feed.changed")["type"])
}

func TestConcurrentDeletionsOfCrewmatesSucceed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for range 5 {
		hosts, cleo := []*apitest.Client{server.SignUp("Ana"), server.SignUp("Ben")}, server.SignUp("Cleo")
		crewID := crewtest.Create(t, server.DB, hosts[0].ID, hosts[1].ID, cleo.ID)
		hostEvent(hosts[0], hosts[1], buildGroupRun(crewID, "Hill repeats"))
		hostEvent(hosts[1], hosts[0], buildGroupRun(crewID, "Long run"))

		statuses := apitest.SendConcurrently(2, func(index int) *apitest.Response { return hosts[index].Delete("/me") })

		require.Equal(t, map[int]int{http.StatusOK: 2}, statuses)
		require.Equal(t, cleo.ID, apitest.Decode[oapi.Crew](cleo.Get("/crews/"+crewID.String())).OwnerID)
	}
}
