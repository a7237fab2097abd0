package api

import (
	"github.com/google/uuid"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/route"
	"paceflock/server/internal/track"
)

func toRouteInput(body oapi.RouteCreate) route.CreateInput {
	input := route.CreateInput{Name: body.Name, IsPublic: getOrZero(body.IsPublic), SessionID: body.SessionID}
	if body.Geometry != nil {
		input.Geometry = &route.GeometryInput{
			Sport:    track.Mode(body.Geometry.Sport),
			Polyline: body.Geometry.Polyline,
			AltM:     mapSlice(getOrZero(body.Geometry.AltM), fromNullable),
		}
	}
	return input
}

func toRoute(view route.View) oapi.Route {
	return oapi.Route{
		ID:         view.ID,
		OwnerID:    view.Owner.ID,
		Owner:      toUserSummary(view.Owner),
		Name:       view.Name,
		Sport:      oapi.Sport(view.Sport),
		Polyline:   view.Polyline,
		DistanceM:  view.DistanceM,
		ElevGainM:  view.ElevGainM,
		IsPublic:   view.IsPublic,
		Saved:      view.IsSaved,
		EntryCount: view.EntryCount,
		OwnTimeS:   toNullable(view.OwnTimeS),
		CrewName:   view.CrewName,
		Details:    toRouteDetails(view),
	}
}

func toRouteDetails(view route.View) *oapi.RouteDetails {
	if view.Details == nil {
		return nil
	}
	details := &oapi.RouteDetails{
		DistanceM:     view.Profile.DistanceM,
		AltM:          mapSlice(view.Profile.AltM, toNullable),
		SharedCrewIds: append([]uuid.UUID{}, view.Details.SharedCrewIDs...),
	}
	if part := view.Details.SharedPart; part != nil {
		details.SharedPart = &oapi.RouteSharedPart{Polyline: part.Polyline, DistanceM: part.DistanceM}
	}
	return details
}

func toRouteMatch(match route.Match) oapi.RouteMatch {
	return oapi.RouteMatch{Route: toRoute(match.Route), TimeS: match.TimeS, IsPosted: match.IsPosted}
}

func toLeaderboard(board *route.Leaderboard) oapi.Leaderboard {
	converted := oapi.Leaderboard{Items: mapSlice(board.TopEntries, toLeaderboardEntry), EntryCount: board.EntryCount}
	converted.OwnEntry.SetNull()
	if board.OwnEntry != nil {
		converted.OwnEntry.Set(toLeaderboardEntry(*board.OwnEntry))
	}
	return converted
}

func toLeaderboardEntry(entry route.RankedEntry) oapi.LeaderboardEntry {
	return oapi.LeaderboardEntry{
		UserID:    entry.User.ID,
		User:      toUserSummary(entry.User),
		SessionID: entry.SessionID,
		TimeS:     entry.TimeS,
		Rank:      entry.Rank,
		PostedAt:  entry.PostedAt,
	}
}
