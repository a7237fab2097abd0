package event_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
)

const laterWeeksQuery = "?includesLaterWeeks=true"

// createBerlinSeries returns the host of a weekly event whose first occurrence is one day away.
func createBerlinSeries(t *testing.T, firstStart string) (*apitest.Server, *apitest.Client) {
	t.Helper()
	startAt, err := time.Parse(time.RFC3339, firstStart)
	require.NoError(t, err)
	server := apitest.NewServer(t)
	server.Clock.Set(startAt.Add(-day))
	host := server.SignUp("Ana")
	createEvent(host, apitest.JSON{"startAt": startAt, "timeZone": "Europe/Berlin", "repeatsWeekly": true})
	return server, host
}

// listScheduledStarts returns the local start times of the host's events that are not cancelled.
func listScheduledStarts(t *testing.T, host *apitest.Client) (starts []string) {
	t.Helper()
	location, err := time.LoadLocation("Europe/Berlin")
	require.NoError(t, err)
	for _, event := range listEvents(host, "/me/events") {
		if event.Status == oapi.EventStatusScheduled {
			starts = append(starts, event.StartAt.In(location).Format("Jan 2 15:04"))
		}
	}
	return starts
}

func advanceWeeks(server *apitest.Server, weekCount int) {
	server.Clock.Advance(time.Duration(weekCount) * 7 * day)
	server.RunPeriodicJob("event.extend_series")
}

func TestSeriesKeepsLocalTimeWhenDaylightSavingEnds(t *testing.T) {
	t.Parallel()
	_, ana := createBerlinSeries(t, "2026-10-17T08:00:00+02:00")

	assert.Equal(t, []string{"Oct 17 08:00", "Oct 24 08:00", "Oct 31 08:00", "Nov 7 08:00"}, listScheduledStarts(t, ana))
}

func TestSeriesReturnsToLocalTimeAfterSkippedHour(t *testing.T) {
	t.Parallel()
	_, ana := createBerlinSeries(t, "2027-03-21T02:30:00+01:00")

	assert.Equal(t, []string{"Mar 21 02:30", "Mar 28 03:30", "Apr 4 02:30", "Apr 11 02:30"}, listScheduledStarts(t, ana))
}

func TestPeriodicJobKeepsFourWeeksAhead(t *testing.T) {
	t.Parallel()
	server, ana := createBerlinSeries(t, "2026-10-17T08:00:00+02:00")

	advanceWeeks(server, 10)
	advanceWeeks(server, 0)

	assert.Equal(t, []string{"Dec 26 08:00", "Jan 2 08:00", "Jan 9 08:00", "Jan 16 08:00"}, listScheduledStarts(t, ana))
}

func TestUpdateOfOneWeekLeavesOtherWeeks(t *testing.T) {
	t.Parallel()
	server, ana := createBerlinSeries(t, "2026-10-17T08:00:00+02:00")

	ana.Patch(getPath(listEvents(ana, "/me/events")[3]), apitest.JSON{"startAt": "2026-11-07T10:00:00+01:00"}).RequireStatus(http.StatusOK)
	advanceWeeks(server, 1)

	assert.Equal(t, []string{"Oct 24 08:00", "Oct 31 08:00", "Nov 7 10:00", "Nov 14 08:00"}, listScheduledStarts(t, ana))
}

func TestUpdateOfLaterWeeksAppliesToExistingAndFutureWeeks(t *testing.T) {
	t.Parallel()
	server, ana := createBerlinSeries(t, "2026-10-03T08:00:00+02:00")
	changes := apitest.JSON{"startAt": "2026-10-16T18:30:00+02:00", "title": "Friday 5K"}

	ana.Patch(getPath(listEvents(ana, "/me/events")[2])+laterWeeksQuery, changes).RequireStatus(http.StatusOK)
	advanceWeeks(server, 1)

	assert.Equal(t, []string{"Oct 10 08:00", "Oct 16 18:30", "Oct 23 18:30", "Oct 30 18:30"}, listScheduledStarts(t, ana))
	assert.Equal(t, []string{"Social 5K", "Friday 5K", "Friday 5K", "Friday 5K"}, listTitles(ana, "/me/events"))
}

func TestCancelOfLaterWeeksEndsSeriesAndNotifiesTheirAttendees(t *testing.T) {
	t.Parallel()
	server, ana := createBerlinSeries(t, "2026-10-03T08:00:00+02:00")
	ben := server.SignUp("Ben")
	occurrences := listEvents(ana, "/me/events")
	attendEvent(occurrences[3], ben)

	ana.Post(getPath(occurrences[2])+"/cancel"+laterWeeksQuery, nil).RequireStatus(http.StatusOK)
	advanceWeeks(server, 1)

	assert.Equal(t, []string{"Oct 10 08:00"}, listScheduledStarts(t, ana))
	assert.Equal(t, []string{"Canceled: Social 5K"}, listNotificationTitles(ben))
}

func TestNearbyListsNextWeekOfSeriesThatIsNotCancelled(t *testing.T) {
	t.Parallel()
	_, ana := createBerlinSeries(t, "2026-10-03T08:00:00+02:00")
	occurrences := listEvents(ana, "/me/events")

	ana.Post(getPath(occurrences[0])+"/cancel", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, occurrences[1:2], listEvents(ana, nearbyPath))
}
