package event_test

import (
	"fmt"
	"maps"
	"net/http"
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/notification/notificationtest"
)

const (
	meetLat = 39.74
	meetLng = -104.99
	day     = 24 * time.Hour
)

var (
	// saturdayStart is three days after the test clock's initial time.
	saturdayStart = time.Date(2026, time.June, 13, 9, 0, 0, 0, time.UTC)
	nearbyPath    = fmt.Sprintf("/events?lat=%g&lng=%g", meetLat, meetLng)
)

func buildEventBody(overrides apitest.JSON) apitest.JSON {
	body := apitest.JSON{
		"title": "Social 5K", "sport": "run", "startAt": saturdayStart, "meetLat": meetLat, "meetLng": meetLng,
		"targetDistanceM": 5000, "visibility": "public",
	}
	maps.Copy(body, overrides)
	return body
}

func createEvent(host *apitest.Client, overrides apitest.JSON) oapi.Event {
	return apitest.Decode[oapi.Event](host.Post("/events", buildEventBody(overrides)))
}

func createGroupRun(host *apitest.Client, crewID uuid.UUID) oapi.Event {
	return createEvent(host, apitest.JSON{"crewId": crewID, "visibility": "crew"})
}

func getPath(event oapi.Event) string {
	return "/events/" + event.ID.String()
}

func getCrewPath(crewID uuid.UUID) string {
	return "/crews/" + crewID.String()
}

func getEvent(client *apitest.Client, event oapi.Event) oapi.Event {
	return apitest.Decode[oapi.Event](client.Get(getPath(event)))
}

func sendRsvp(client *apitest.Client, event oapi.Event, isGoing bool) *apitest.Response {
	return client.Put(getPath(event)+"/rsvp", oapi.Rsvp{Going: isGoing})
}

func attendEvent(event oapi.Event, clients ...*apitest.Client) {
	for _, client := range clients {
		sendRsvp(client, event, true).RequireStatus(http.StatusOK)
	}
}

func listEvents(client *apitest.Client, path string) []oapi.Event {
	return apitest.Decode[oapi.EventPage](client.Get(path)).Items
}

func listTitles(client *apitest.Client, path string) (titles []string) {
	for _, event := range listEvents(client, path) {
		titles = append(titles, event.Title)
	}
	return titles
}

func listAttendeeNames(client *apitest.Client, event oapi.Event) (names []string) {
	for _, user := range apitest.Decode[oapi.AttendeePage](client.Get(getPath(event) + "/attendees")).Items {
		names = append(names, user.DisplayName)
	}
	return names
}

func listNotificationTitles(client *apitest.Client) (titles []string) {
	for _, notification := range notificationtest.ListInbox(client) {
		titles = append(titles, notification.Title)
	}
	return titles
}
