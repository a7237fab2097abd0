package api

import (
	"github.com/oapi-codegen/runtime/types"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/model"
	"paceflock/server/internal/session"
	"paceflock/server/internal/track"
)

func fromTrackPoints(body oapi.TrackPoints) track.Batch {
	return track.Batch{
		TimeMs:           body.T,
		Lat:              body.Lat,
		Lng:              body.Lng,
		AltM:             body.AltM,
		AccuracyM:        body.AccuracyM,
		DistanceM:        body.DistanceM,
		MovingTimeS:      body.MovingTimeS,
		ElevGainM:        body.ElevGainM,
		LineStartIndexes: body.LineStartIndexes,
	}
}

func toTrackPoints(points track.Track) oapi.TrackPoints {
	batch := track.NewBatch(points)
	return oapi.TrackPoints{
		T:                batch.TimeMs,
		Lat:              batch.Lat,
		Lng:              batch.Lng,
		AltM:             batch.AltM,
		AccuracyM:        batch.AccuracyM,
		DistanceM:        batch.DistanceM,
		MovingTimeS:      batch.MovingTimeS,
		ElevGainM:        batch.ElevGainM,
		LineStartIndexes: batch.LineStartIndexes,
	}
}

func fromSessionFinish(body oapi.SessionFinish) session.FinishInput {
	return session.FinishInput{
		EndedAt:    body.EndedAt,
		BatchCount: body.BatchCount,
		Segments: mapSlice(body.Segments, func(segment oapi.SegmentInput) track.Segment {
			return track.Segment{Mode: track.Mode(segment.Mode), StartS: segment.StartS, EndS: segment.EndS}
		}),
		RouteID:      body.RouteID,
		PlannedRunID: body.PlannedRunID,
		Title:        getOrZero(body.Title),
		Source:       model.SessionSource(getOrZero(body.Source)),
	}
}

// toSession builds the owner's view, in which nothing is hidden.
func toSession(summary session.Summary) oapi.Session {
	result := oapi.Session{
		ID:             summary.ID,
		UserID:         summary.UserID,
		Title:          summary.Title,
		State:          oapi.SessionStateFinished,
		Visibility:     oapi.SessionVisibility(summary.Visibility),
		Source:         oapi.SessionSource(summary.Source),
		Sport:          oapi.Sport(summary.Sport),
		StartedAt:      summary.StartedAt,
		EndedAt:        summary.EndedAt,
		LocalStartedAt: summary.LocalStartedAt.Format(localTimeLayout),
		TimeZone:       summary.TimeZone,
		LocalDate:      types.Date{Time: summary.LocalDate},
		DistanceM:      summary.DistanceM,
		MovingTimeS:    summary.MovingTimeS,
		ElevGainM:      summary.ElevGainM,
		AvgPaceSPerKm:  toNullable(summary.AvgPaceSPerKm),
		IsPlausible:    summary.IsPlausible,
		RouteID:        summary.RouteID,
		PlannedRunID:   summary.PlannedRunID,
		Polylines:      summary.Polylines,
		Segments:       mapSlice(summary.Segments, toSegment),
		BestEfforts:    mapSlice(summary.Efforts, toSessionEffort),
	}
	if summary.Rank != nil {
		result.Rank = &oapi.SessionRank{Position: summary.Rank.Position, SessionCount: summary.Rank.SessionCount}
	}
	return result
}

func toSegment(segment model.SessionSegment) oapi.Segment {
	return oapi.Segment{
		Mode:        oapi.Sport(segment.Mode),
		StartS:      segment.StartS,
		EndS:        segment.EndS,
		DistanceM:   segment.DistanceM,
		MovingTimeS: segment.MovingTimeS,
	}
}

func toSessionEffort(effort session.ComparedEffort) oapi.SessionEffort {
	return oapi.SessionEffort{
		Sport:         oapi.Sport(effort.Sport),
		DistanceKey:   oapi.DistanceKey(effort.DistanceKey),
		TimeS:         effort.TimeS,
		PreviousTimeS: toNullable(effort.PreviousTimeS),
		IsNewBest:     effort.IsNewBest(),
		IsCurrentBest: effort.IsCurrentBest,
	}
}

func toSessionTotals(totals session.MonthTotals) oapi.SessionTotals {
	return oapi.SessionTotals{
		Month:        totals.Month.Format(monthLayout),
		Sport:        oapi.Sport(totals.Sport),
		SessionCount: totals.SessionCount,
		DistanceM:    totals.DistanceM,
		MovingTimeS:  totals.MovingTimeS,
		ElevGainM:    totals.ElevGainM,
	}
}

func toBestEffort(best session.PersonalBest) oapi.BestEffort {
	return oapi.BestEffort{
		Sport:         oapi.Sport(best.Sport),
		DistanceKey:   oapi.DistanceKey(best.DistanceKey),
		TimeS:         best.TimeS,
		SessionID:     best.SessionID,
		AchievedAt:    best.AchievedAt,
		LocalDate:     types.Date{Time: best.LocalDate},
		PreviousTimeS: toNullable(best.PreviousTimeS),
	}
}
