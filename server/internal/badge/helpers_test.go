package badge_test

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

// getStart returns 07:00 UTC, dayOffset days after Monday 2026-01-05.
func getStart(dayOffset int) time.Time {
	return time.Date(2026, time.January, 5+dayOffset, 7, 0, 0, 0, time.UTC)
}

func buildTrack(mode track.Mode, distanceM, durationS float64) *tracktest.Builder {
	return tracktest.Start(mode).SetInterval(60).Move(distanceM, durationS)
}

func recordRun(client *apitest.Client, dayOffset int, distanceM, durationS float64) oapi.Session {
	return sessiontest.NewUpload(buildTrack(track.ModeRun, distanceM, durationS), getStart(dayOffset)).Send(client)
}

// recordDays records a short run on each day, and returns the sessions in the same order.
func recordDays(client *apitest.Client, dayOffsets ...int) []oapi.Session {
	sessions := make([]oapi.Session, len(dayOffsets))
	for index, dayOffset := range dayOffsets {
		sessions[index] = recordRun(client, dayOffset, 2000, 720)
	}
	return sessions
}

func deleteSession(client *apitest.Client, id uuid.UUID) {
	client.Delete(sessiontest.GetPath(id)).RequireStatus(http.StatusNoContent)
}

func listBadges(client *apitest.Client) oapi.BadgeList {
	return apitest.Decode[oapi.BadgeList](client.Get("/badges"))
}

func getBadge(client *apitest.Client, key string) oapi.Badge {
	for _, badge := range listBadges(client).Items {
		if badge.Key == key {
			return badge
		}
	}
	panic("no badge has key " + key)
}

// getAwards returns the ID of the earning session for the key of each earned badge.
func getAwards(client *apitest.Client) map[string]uuid.UUID {
	sessionIDByKey := map[string]uuid.UUID{}
	for _, badge := range listBadges(client).Items {
		if !badge.SessionID.IsNull() {
			sessionIDByKey[badge.Key] = badge.SessionID.MustGet()
		}
	}
	return sessionIDByKey
}
