package seed

import (
	"context"
	"time"

	"paceflock/server/internal/app"
	"paceflock/server/internal/model"
	"paceflock/server/internal/presence"
	"paceflock/server/internal/track"
)

const (
	replayInterval = 5 * time.Second
	// replayDuration is the length of a replayed recording, after which it starts again.
	replayDuration = 90 * time.Minute
)

// liveRecording is a demo athlete who is always out on a route.
type liveRecording struct {
	firstName      string
	routeName      string
	mode           track.Mode
	speedMps       float64
	initialElapsed time.Duration
}

var liveRecordings = []liveRecording{
	{"Jonas", parkAndRiver, track.ModeRun, 3.3, 24 * time.Minute},
	{"Priya", harbourHalf, track.ModeRide, 7.2, 51 * time.Minute},
}

// ReplayPresence sends the updates that the phones of recording demo athletes would, until ctx is
// canceled.
func ReplayPresence(ctx context.Context, application *app.App) error {
	courses, err := loadCourses()
	if err != nil {
		return err
	}
	startedAt := application.Clock.Now()
	for ticks := time.Tick(replayInterval); ; {
		for _, recording := range liveRecordings {
			err := recording.sendUpdate(ctx, application, courses[recording.routeName], application.Clock.Now().Sub(startedAt))
			if err != nil && ctx.Err() == nil {
				application.Logger.WarnContext(ctx, "demo presence not sent", "error", err)
			}
		}
		select {
		case <-ticks:
		case <-ctx.Done():
			return nil
		}
	}
}

func (r liveRecording) sendUpdate(ctx context.Context, application *app.App, course track.Track, uptime time.Duration) error {
	var user model.User
	result := application.DB.WithContext(ctx).Limit(1).Find(&user, "email = ?", formatEmail(r.firstName))
	// The database may have been created without the demo data.
	if result.RowsAffected == 0 {
		return result.Error
	}
	elapsedS := ((r.initialElapsed + uptime) % replayDuration).Seconds()
	point := interpolateCourse(course, elapsedS*r.speedMps)
	return application.Services.Presence.ApplyUpdate(ctx, user.ID, presence.Update{
		Mode: r.mode, ElapsedS: elapsedS, Position: &presence.Position{Lat: point.Lat, Lng: point.Lng},
	})
}
